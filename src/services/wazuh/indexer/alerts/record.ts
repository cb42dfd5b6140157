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
  ...alert.device,
];

const valuesAt = (hit: Hit, fields: string[]) =>
  // Windows writes a dash for "none".
  Array.from(
    new Set(
      fields.flatMap(field => textsAt(hit, field)).map(text => text.trim()),
    ),
  ).filter(text => text && text !== '-');

/** Whether two names are the same but for case and domain. */
function sameMachine(one: string, other = '') {
  const [shorter = '', longer = ''] = [one, other]
    .map(name => `${name.toLowerCase()}.`)
    .sort();
  return longer.startsWith(shorter);
}

export function toAlert({ alert, agent, levels }: Schema, hit: Hit): Alert {
  const timestamp = hit.sort.at(-1);
  if (timestamp === undefined) {
    throw new FailureError({ kind: 'malformed', endpoint: 'indexer' });
  }
  const agentName = textAt(hit, agent.name);
  return {
    docId: hit._id,
    index: hit._index,
    timestamp,
    ...levels.read(hit),
    ruleId: textAt(hit, alert.ruleId),
    description: textAt(hit, alert.description),
    agentId: textAt(hit, agent.id),
    agentName,
    device: valuesAt(hit, alert.device).find(
      name => !sameMachine(name, agentName),
    ),
  };
}

function evidenceOf(
  { alert: { evidence, techniques } }: Schema,
  hit: Hit,
): AlertDetail['evidence'] {
  // Windows events double their backslashes.
  const paths = (fields: string[]) =>
    valuesAt(hit, fields).map(path => path.replaceAll('\\\\', '\\'));
  return {
    log: valuesAt(hit, evidence.log).slice(0, 1),
    source: valuesAt(hit, evidence.source),
    destination: valuesAt(hit, evidence.destination),
    user: valuesAt(hit, evidence.user),
    program: paths(evidence.program),
    file: paths(evidence.file),
    technique: techniques.flatMap(({ id, name }) =>
      textsAt(hit, id).map((code, place) =>
        `${code} ${textsAt(hit, name)[place] ?? ''}`.trim(),
      ),
    ),
  };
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
      groups: valuesAt(hit, search.schema.alert.groups),
      evidence: evidenceOf(search.schema, hit),
      full: hit._source,
    }
  );
}
