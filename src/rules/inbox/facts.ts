import type { Alert, AlertPair, AlertRef } from '../../types/alert';
import type { InboxFacts } from '../../types/inbox';
import type { PackageKey, Severity } from '../../types/vulnerability';
import { excerpt } from '../../utils/text';
import { packageRefKey } from '../vulnerabilities';

/** A description can quote an event's values, which have no limit. */
const LONGEST_TITLE = 200;

export const pairRowKey = ({ ruleId, agentId }: AlertPair): string =>
  JSON.stringify([ruleId, agentId]);

export function alertFacts(alert: Alert): InboxFacts {
  const { docId, index, ruleId, level } = alert;
  const host = alert.agentName ?? alert.agentId;
  return {
    kind: 'alert',
    refKey: docId,
    title: excerpt(alert.description ?? '', LONGEST_TITLE),
    severity: alert.band,
    subject: { alert: { docId, index }, ruleId, level, host },
    rowKey: pairRowKey(alert),
    happenedAt: alert.timestamp,
  };
}

/** For an alert that cannot be read now. It has a row to itself until a refresh meets it. */
export const unreadAlertFacts = (
  { docId, index }: AlertRef,
  now: number,
): InboxFacts => ({
  kind: 'alert',
  refKey: docId,
  title: '',
  severity: null,
  subject: { alert: { docId, index } },
  rowKey: `alert ${docId}`,
  happenedAt: now,
});

export function groupFacts(
  { name, version }: PackageKey,
  severity: Severity | undefined,
  now: number,
): InboxFacts {
  const refKey = packageRefKey({ name, version });
  return {
    kind: 'cveGroup',
    refKey,
    title: name,
    severity: severity ?? null,
    subject: { group: { name, version } },
    rowKey: `group ${refKey}`,
    happenedAt: now,
  };
}
