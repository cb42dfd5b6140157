import * as v from 'valibot';
import type { Aggregation, Search } from '../api';

const Hit = v.object({
  _index: v.string(),
  _id: v.string(),
  _source: v.optional(v.record(v.string(), v.unknown()), {}),
  sort: v.optional(v.array(v.number()), []),
});

export type Hit = v.InferOutput<typeof Hit>;

/** A trimmed reply with no hits lacks the key altogether. */
export const HITS: Aggregation<Hit[]> = {
  keep: Object.keys(Hit.entries).map(name => `hits.hits.${name}`),
  read: v.pipe(
    v.object({
      hits: v.optional(v.object({ hits: v.optional(v.array(Hit)) })),
    }),
    v.transform(({ hits }) => hits?.hits ?? []),
  ),
};

/** Needs `track_total_hits` in the search. */
export const TOTAL: Aggregation<number> = {
  keep: ['hits.total.value'],
  read: v.pipe(
    v.object({ hits: v.object({ total: v.object({ value: v.number() }) }) }),
    v.transform(({ hits }) => hits.total.value),
  ),
};

export const findHits = (search: Search, body: object) => search(body, HITS);

export const valueAt = ({ _source }: Hit, field: string): unknown =>
  field
    .split('.')
    .reduce<unknown>(
      (parent, step) => (parent as Record<string, unknown> | undefined)?.[step],
      _source,
    );

/** One odd document must not spoil a page, so anything but text or a number counts as absent. */
export function textAt(hit: Hit, field: string): string | undefined {
  const value = valueAt(hit, field);
  return typeof value === 'string' || typeof value === 'number'
    ? String(value)
    : undefined;
}
