import * as v from 'valibot';
import type { Search } from '../search';
import type { Clause } from './clauses';

/** An aggregation's definition, the reply paths that it needs, and the schema that reads its result. */
export interface Aggregation<Value> {
  aggs?: object;
  /** The paths of the reply to send. A stock indexer does not compress, so every byte counts. */
  keep: string[];
  read: v.GenericSchema<unknown, Value>;
}

export const NO_AGGREGATION: Aggregation<unknown> = {
  keep: [],
  read: v.unknown(),
};

/** The number of documents in a group. */
export const DOCUMENTS: Aggregation<number> = {
  keep: ['doc_count'],
  read: v.pipe(
    v.object({ doc_count: v.number() }),
    v.transform(bucket => bucket.doc_count),
  ),
};

/** Defines one aggregation. Its name is repeated in every bucket of a reply, so keep it short. */
export const namedAggregation = <Value>(
  name: string,
  definition: object,
  keep: string[],
  result: v.GenericSchema<unknown, Value>,
): Aggregation<Value> => ({
  aggs: { [name]: definition },
  keep: keep.map(path => `${name}.${path}`),
  read: v.pipe(
    v.object({ [name]: v.optional(v.unknown()) }),
    v.transform((results): unknown => results[name]),
    result,
  ),
});

export const mapped = <From, To>(
  aggregation: Aggregation<From>,
  change: (value: From) => To,
): Aggregation<To> => ({
  ...aggregation,
  read: v.pipe(aggregation.read, v.transform(change)),
});

/** A constant in place of an aggregation, for a value that the query already determines. */
export const known = <Value>(value: Value) =>
  mapped(NO_AGGREGATION, () => value);

/** Combines aggregations into one request. Each result is read into the key that it has here. */
export function together<Values extends object>(aggregations: {
  [Key in keyof Values]: Aggregation<Values[Key]>;
}): Aggregation<Values> {
  const parts = Object.entries<Aggregation<unknown>>(aggregations);
  const byKey = <T>(make: (part: Aggregation<unknown>) => T) =>
    Object.fromEntries(parts.map(([key, part]) => [key, make(part)]));
  return {
    aggs: Object.assign({}, ...parts.map(([, part]) => part.aggs)),
    keep: parts.flatMap(([, part]) => part.keep),
    read: v.pipe(
      v.unknown(),
      v.transform(results => byKey(() => results)),
      v.object(byKey(part => part.read)),
      v.transform(values => values as Values),
    ),
  };
}

/** Undefined when no document has the field. */
export const extreme = (end: 'min' | 'max', field: string) =>
  namedAggregation(
    end,
    { [end]: { field } },
    ['value'],
    v.pipe(
      v.object({ value: v.nullable(v.number()) }),
      v.transform(({ value }) => value ?? undefined),
    ),
  );

/** A trimmed reply leaves out an aggregation that has no buckets. */
export const bucketsOf = <Bucket>(bucket: v.GenericSchema<unknown, Bucket>) =>
  v.pipe(
    v.optional(v.object({ buckets: v.array(bucket) }), { buckets: [] }),
    v.transform(({ buckets }) => buckets),
  );

export const BY_NAME = { order: { _key: 'asc' } };

/** Up to `size` values of a field, the commonest first unless the options say otherwise. */
export const valuesOf = (
  field: string,
  size: number,
  {
    name = 'of',
    ...options
  }: { name?: string; order?: object; shard_size?: number } = {},
) =>
  mapped(
    namedAggregation(
      name,
      { terms: { field, size, ...options } },
      ['buckets.key'],
      bucketsOf(v.object({ key: v.string() })),
    ),
    buckets => buckets.map(bucket => bucket.key),
  );

/** Places an aggregation at the top level of a search. */
export const ofAllMatches = <Value>({
  aggs,
  keep,
  read,
}: Aggregation<Value>): Aggregation<Value> => ({
  aggs,
  keep: keep.map(path => `aggregations.${path}`),
  read: v.pipe(
    v.object({ aggregations: v.optional(v.unknown(), {}) }),
    v.transform(reply => reply.aggregations),
    read,
  ),
});

export const aggregateAll = <Value>(
  search: Search,
  aggregation: Aggregation<Value>,
  query?: Clause,
): Promise<Value> => search({ query }, ofAllMatches(aggregation));

/** One result for each filter, in their order. The filters have no names, which keeps the reply small. */
export const perFilter = <Value>(
  filters: Clause[],
  { aggs, keep, read }: Aggregation<Value>,
) =>
  namedAggregation(
    'each',
    { filters: { filters }, aggs },
    keep.map(path => `buckets.${path}`),
    v.pipe(bucketsOf(read), v.length(filters.length)),
  );

/** An aggregation over only the documents that pass a filter. */
export const filtered = <Value>(
  name: string,
  filter: Clause,
  { aggs, keep, read }: Aggregation<Value>,
) => namedAggregation(name, { filter, aggs }, [...keep, 'doc_count'], read);

export const NUMERIC_KEY: Aggregation<number> = {
  keep: ['key'],
  read: v.pipe(
    v.object({ key: v.number() }),
    v.transform(bucket => bucket.key),
  ),
};

export const sumOf = (name: string, field: string) =>
  mapped(
    namedAggregation(
      name,
      { sum: { field } },
      ['value'],
      v.object({ value: v.number() }),
    ),
    ({ value }) => value,
  );

/** One result for each interval that has documents. One of the intervals starts at `origin`. */
export const perInterval = <Value>(
  field: string,
  intervalMs: number,
  { aggs, keep, read }: Aggregation<Value>,
  origin = 0,
) =>
  namedAggregation(
    'by',
    {
      date_histogram: {
        field,
        fixed_interval: `${intervalMs}ms`,
        offset: `${origin % intervalMs}ms`,
        min_doc_count: 1,
      },
      aggs,
    },
    keep.map(path => `buckets.${path}`),
    bucketsOf(read),
  );
