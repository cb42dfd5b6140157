import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';
import type { AlertDetail } from '../../types/alert';
import { joinFacts } from '../../utils/format';

export const EVIDENCE_ROWS = [
  'source',
  'destination',
  'user',
  'program',
  'file',
  'technique',
] as const;

/** An alert as plain text for a hand-over. The time has its offset, as the reader may be in another zone. */
export function alertSummary(t: TFunction, alert: AlertDetail): string {
  const {
    description,
    band,
    level,
    timestamp,
    agentName,
    agentId,
    device,
    ruleId,
    evidence,
  } = alert;
  const facts = [
    [
      t('alerts.detail.level'),
      joinFacts(t(`common.severity.${band}`), level?.toString()),
    ],
    [t('alerts.detail.time'), formatISO(timestamp)],
    [t('alerts.detail.device'), device],
    [t('alerts.detail.agent'), joinFacts(agentName, agentId)],
    [t('alerts.rule.label'), ruleId],
    ...[...EVIDENCE_ROWS, 'log' as const].map(kind => [
      t(`alerts.evidence.${kind}`),
      evidence[kind].join(', '),
    ]),
  ];
  return [
    description ?? t('alerts.noDescription'),
    ...facts.filter(([, value]) => value).map(fact => fact.join(': ')),
  ].join('\n');
}
