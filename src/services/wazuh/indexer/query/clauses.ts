import type { HostChoice } from '../../../../types/savedView';
import type { Schema } from '../schema';

/** A condition in OpenSearch's query language. */
export type Clause = object;

/** Every one of the clauses that is given. */
export const all = (
  ...clauses: (Clause | false | '' | undefined)[]
): Clause => ({
  bool: { filter: clauses.filter(Boolean) },
});

export const either = (clauses: Clause[]): Clause => ({
  bool: { should: clauses, minimum_should_match: 1 },
});

export const not = (clause: Clause): Clause => ({
  bool: { must_not: [clause] },
});

export const is = (field: string, value: string): Clause => ({
  term: { [field]: value },
});

export const has = (field: string): Clause => ({ exists: { field } });

export const hasId = (values: string[]): Clause => ({ ids: { values } });

/** Any number of values in one clause. A blank among them also matches where the field is absent. */
export function isOneOf(
  field: string,
  values: readonly (string | undefined)[],
): Clause {
  const distinct = new Set(values.map(value => value ?? ''));
  const listed = { terms: { [field]: Array.from(distinct) } };
  return distinct.has('') ? either([listed, not(has(field))]) : listed;
}

/** An id alone can stand for several machines: ids are given out again, and every manager node is agent 000. */
export const ofHost = ({ agent }: Schema, { agentId, agentName }: HostChoice) =>
  agentId &&
  all(is(agent.id, agentId), agentName && hasPhrase([agent.name], agentName));

export const isInAnyCase = (field: string, value: string): Clause => ({
  term: { [field]: { value, case_insensitive: true } },
});

/** A whole value, or a run of words in a text field. Fields of a type that cannot hold it are skipped. */
export const hasPhrase = (fields: string[], query: string): Clause => ({
  multi_match: { query, type: 'phrase', lenient: true, fields },
});
