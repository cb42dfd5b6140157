import type { Alert, AlertDetail, AlertRef } from '../../../../types/alert';
import { FailureError } from '../../../../utils/failure';
import { all, hasId, is } from '../query/clauses';
import { findHits, type Hit, textAt, textsAt } from '../query/hits';
import type { Schema } from '../schema';
import type { Search } from '../search';
import { byTime } from './query';

/** What a row needs of an alert. Its time comes with the sort values. */
export const rowFields = ({ alert, agent, levels }: Schema) => [
  alert.ruleId,
  ...levels.fields,
  alert.description,
  agent.id,
  agent.name,
];

export function toAlert({ alert, agent, levels }: Schema, hit: Hit): Alert {
  const timestamp = hit.sort.at(-1);
  if (timestamp === undefined) {
    throw new FailureError({ kind: 'malformed', endpoint: 'indexer' });
  }
  return {
    docId: hit._id,
    index: hit._index,
    timestamp,
    ...levels.read(hit),
    ruleId: textAt(hit, alert.ruleId),
    description: textAt(hit, alert.description),
    agentId: textAt(hit, agent.id),
    agentName: textAt(hit, agent.name),
  };
}

/** Rule files list groups with stray spaces, and sometimes twice. */
function groupsOf({ alert }: Schema, hit: Hit): string[] {
  const names = alert.groups
    .flatMap(field => textsAt(hit, field))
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
    sort: byTime(search.schema),
  });
  return (
    hit && {
      ...toAlert(search.schema, hit),
      groups: groupsOf(search.schema, hit),
      full: hit._source,
    }
  );
}
