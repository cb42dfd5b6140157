import type { TFunction } from 'i18next';
import { shortRuleId } from '../rules/alerts';
import { MANAGER_ID } from '../rules/hosts/status';
import { bandOf } from '../rules/severity';
import type { Capabilities } from '../rules/versions';
import type { AlertCriteria } from '../types/alert';
import type { HostChoice, ListView, ViewScreen } from '../types/savedView';
import { joinFacts } from '../utils/format';

/** A host by its name, or by its id where the name is not known. */
export const hostLabel = (
  t: TFunction,
  { agentId, agentName }: HostChoice,
): string | undefined =>
  agentName ||
  (agentId === MANAGER_ID
    ? t('hosts.picker.manager')
    : agentId && t('views.hostById', { id: agentId }));

export const ruleLabel = (t: TFunction, ruleId: string): string =>
  t('alerts.rule.named', { id: shortRuleId(ruleId) });

/** A bound on the level: `Level 12+`, or `High and above` where levels are words. */
export const levelLabel = (
  t: TFunction,
  bound: 'from' | 'upTo',
  level: number,
  { numbered, bands }: Capabilities,
): string =>
  numbered
    ? t(`alerts.level.${bound}`, { level })
    : t(`alerts.band.${bound}`, {
        band: t(`common.severity.${bandOf(level, bands)}`),
      });

/** The filters that are set from an alert's detail, each with the change that removes it. */
export function pivotFilters(
  t: TFunction,
  filters: AlertCriteria,
): { label: string; off: AlertCriteria }[] {
  const { hiddenRules = [] } = filters;
  return [
    ...(['address', 'user', 'device'] as const).flatMap(name => {
      const value = filters[name];
      return value
        ? [
            {
              label: t(`alerts.filter.${name}`, { value }),
              off: { [name]: undefined },
            },
          ]
        : [];
    }),
    ...hiddenRules.map(id => ({
      label: t('alerts.filter.hidden', { id: shortRuleId(id) }),
      off: {
        hiddenRules:
          hiddenRules.length > 1
            ? hiddenRules.filter(other => other !== id)
            : undefined,
      },
    })),
  ];
}

const DESCRIBERS: {
  [Screen in ViewScreen]: (
    t: TFunction,
    view: ListView<Screen>,
    capabilities: Capabilities,
  ) => string;
} = {
  alerts(t, { filters, sort }, capabilities) {
    const { range, minLevel, maxLevel, ruleId, text } = filters;
    return joinFacts(
      t('alerts.inRange', { range: t(`common.rangeInWords.${range}`) }),
      !!minLevel && levelLabel(t, 'from', minLevel, capabilities),
      maxLevel !== undefined && levelLabel(t, 'upTo', maxLevel, capabilities),
      hostLabel(t, filters),
      ruleId && ruleLabel(t, ruleId),
      ...pivotFilters(t, filters).map(({ label }) => label),
      text && t('views.quoted', { text }),
      t(`alerts.sort.${sort.field}.${sort.dir}`),
    );
  },
  vulns(t, { filters, sort }) {
    const { by, severity, review, text } = filters;
    return joinFacts(
      t(`vulnerabilities.listedBy.${by}`),
      severity && t(`common.severity.${severity}`),
      hostLabel(t, filters),
      text && t('views.quoted', { text }),
      review && t(`vulnerabilities.review.${review}`),
      t(`vulnerabilities.sort.${sort.field}.${sort.dir}`),
    );
  },
};

/** `Alerts, last 24 hours · Level 12+ · Newest first` */
export const describeView = <Screen extends ViewScreen>(
  t: TFunction,
  view: ListView<Screen>,
  capabilities: Capabilities,
): string => DESCRIBERS[view.screen](t, view, capabilities);
