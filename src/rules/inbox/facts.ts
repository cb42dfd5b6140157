import type { Alert } from '../../types/alert';
import type { InboxFacts, PackageContents } from '../../types/inbox';
import type { PackageKey, Severity } from '../../types/vulnerability';
import { excerpt } from '../../utils/text';
import { packageRefKey } from '../vulnerabilities';

/** A description can quote an event's values, which have no limit. */
const LONGEST_TITLE = 200;

export function alertFacts(alert: Alert): InboxFacts {
  const { docId, index, ruleId, level, agentId, device } = alert;
  const host = alert.agentName ?? agentId;
  return {
    kind: 'alert',
    refKey: docId,
    title: excerpt(alert.description ?? '', LONGEST_TITLE),
    severity: alert.band,
    subject: { alert: { docId, index }, ruleId, level, host, device },
    rowKey: JSON.stringify([ruleId, agentId, host, device]),
    happenedAt: alert.timestamp,
    contents: null,
  };
}

export function groupFacts(
  { name, version }: PackageKey,
  severity: Severity | undefined,
  now: number,
  contents: PackageContents | null = null,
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
    contents,
  };
}
