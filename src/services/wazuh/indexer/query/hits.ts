import * as v from 'valibot';
import type { Search } from '../search';
import type { Aggregation } from './aggregations';

const Hit = v.object({
  _index: v.string(),
  _id: v.string(),
  _source: v.optional(v.record(v.string(), v.unknown()), {}),
  sort: v.optional(v.array(v.number()), []),
});

export type Hit = v.InferOutput<typeof Hit>;
export type Source = Pick<Hit, '_source'>;

/** A trimmed reply with no hits lacks the key altogether. */
const hitsOf = <Entries extends v.ObjectEntries>(
  hit: v.ObjectSchema<Entries, undefined>,
) => ({
  keep: Object.keys(hit.entries).map(name => `hits.hits.${name}`),
  read: v.pipe(
    v.object({
      hits: v.optional(v.object({ hits: v.optional(v.array(v.unknown())) })),
    }),
    v.transform(({ hits }): unknown => hits?.hits ?? []),
    v.array(hit) as v.GenericSchema<unknown, v.InferOutput<typeof hit>[]>,
  ),
});

export const HITS: Aggregation<Hit[]> = hitsOf(Hit);

/** Hits without their index and id, which can be half of a reply. */
export const SOURCES: Aggregation<Source[]> = hitsOf(
  v.object({ _source: Hit.entries._source }),
);

/** Needs `track_total_hits` in the search. */
export const TOTAL: Aggregation<number> = {
  keep: ['hits.total.value'],
  read: v.pipe(
    v.object({ hits: v.object({ total: v.object({ value: v.number() }) }) }),
    v.transform(({ hits }) => hits.total.value),
  ),
};

export const findHits = (search: Search, body: Parameters<Search>[0]) =>
  search(body, HITS);

function valuesUnder(parent: unknown, path: string): unknown[] {
  if (Array.isArray(parent)) {
    return parent.flatMap(item => valuesUnder(item, path));
  }
  if (path === '') {
    return [parent];
  }
  // The indexer reads `{"rule.id": 1}` like `{"rule": {"id": 1}}`.
  return Object.entries(typeof parent === 'object' ? parent ?? {} : {}).flatMap(
    ([key, child]) =>
      `${path}.`.startsWith(`${key}.`)
        ? valuesUnder(child, path.slice(key.length + 1))
        : [],
  );
}

/** A field's values, of which any field can have several. All but text and numbers are left out. */
export const textsAt = ({ _source }: Source, field: string): string[] =>
  valuesUnder(_source, field)
    .filter(value => typeof value === 'string' || typeof value === 'number')
    .map(String);

export const textAt = (hit: Source, field: string): string | undefined =>
  textsAt(hit, field)[0];
