import type { TFunction } from 'i18next';
import type { HostChoice, ListView, ViewScreen } from '../types/savedView';
import { joinFacts } from '../utils/format';

/** A host by its name, or by its id where the name is not known. */
export const hostLabel = (
  t: TFunction,
  { agentId, agentName }: HostChoice,
): string | undefined =>
  agentName || (agentId && t('views.hostById', { id: agentId }));

const DESCRIBERS: {
  [Screen in ViewScreen]: (t: TFunction, view: ListView<Screen>) => string;
} = {
  alerts(t, { filters, sort }) {
    const { range, minLevel, maxLevel, ruleId, text } = filters;
    return joinFacts(
      t('alerts.inRange', { range: t(`common.rangeInWords.${range}`) }),
      !!minLevel && t('alerts.level.from', { level: minLevel }),
      maxLevel !== undefined && t('alerts.level.upTo', { level: maxLevel }),
      hostLabel(t, filters),
      ruleId && t('alerts.rule.named', { id: ruleId }),
      text && t('alerts.search.quoted', { text }),
      t(`alerts.sort.${sort.field}.${sort.dir}`),
    );
  },
  vulns(t, { filters, sort }) {
    const { by, severity, review } = filters;
    return joinFacts(
      t(`vulnerabilities.listedBy.${by}`),
      severity && t(`common.severity.${severity}`),
      hostLabel(t, filters),
      review && t(`vulnerabilities.review.${review}`),
      t(`vulnerabilities.sort.${sort.field}.${sort.dir}`),
    );
  },
};

/** `Alerts, last 24 hours · Level 12+ · Newest first` */
export const describeView = <Screen extends ViewScreen>(
  t: TFunction,
  view: ListView<Screen>,
): string => DESCRIBERS[view.screen](t, view);
