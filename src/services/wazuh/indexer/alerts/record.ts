import * as v from 'valibot';
import type { Alert, AlertDetail, AlertRef } from '../../../../types/alert';
import { FailureError } from '../../../../utils/failure';
import type { Search } from '../api';
import { all, hasId, is } from '../query/clauses';
import { findHits, type Hit, textAt, valueAt } from '../query/hits';
import { ALERT } from '../schema';
import { NEWEST_FIRST } from './query';

/** What a row needs of an alert. Its time comes with the sort values. */
export const ROW_FIELDS = [
  ALERT.ruleId,
  ALERT.level,
  ALERT.description,
  ALERT.agentId,
  ALERT.agentName,
];

export function toAlert(hit: Hit): Alert {
  const timestamp = hit.sort.at(-1);
  const level = Number(valueAt(hit, ALERT.level) ?? 0);
  if (timestamp === undefined || Number.isNaN(level)) {
    throw new FailureError({ kind: 'malformed', endpoint: 'indexer' });
  }
  return {
    docId: hit._id,
    index: hit._index,
    timestamp,
    level,
    ruleId: textAt(hit, ALERT.ruleId),
    description: textAt(hit, ALERT.description),
    agentId: textAt(hit, ALERT.agentId),
    agentName: textAt(hit, ALERT.agentName),
  };
}

/** Rule files list groups with stray spaces, and sometimes twice. */
function groupsOf(hit: Hit): string[] {
  const names = [valueAt(hit, ALERT.groups)]
    .flat()
    .filter(name => v.is(v.string(), name))
    .map(name => name.trim());
  return Array.from(new Set(names)).filter(Boolean);
}

/** The index and the id came from a server, so they go in the body and never in the path. */
export async function readAlert(
  search: Search,
  { docId, index }: AlertRef,
): Promise<AlertDetail | undefined> {
  const [hit] = await findHits(search, {
    size: 1,
    query: all(is('_index', index), hasId([docId])),
    sort: NEWEST_FIRST,
  });
  return hit && { ...toAlert(hit), groups: groupsOf(hit), full: hit._source };
}
