import * as v from 'valibot';
import type { IndexedDocument } from '../../opensearch/mapping';
import {
  compareValues,
  Direction,
  Field,
  type Reader,
  Scalar,
  soleEntry,
  type Value,
} from './fields';

/** Counts a bucket's documents and runs its own aggregations. */
export type Fill = (documents: IndexedDocument[]) => object;

const Size = v.pipe(v.number(), v.integer(), v.minValue(1));

function groupByValues(documents: IndexedDocument[], readers: Reader[]) {
  const groups = new Map<
    string,
    { key: Value[]; members: IndexedDocument[] }
  >();
  for (const document of documents) {
    const key = readers.map(read => read(document));
    const name = JSON.stringify(key);
    const group = groups.get(name) ?? { key, members: [] };
    group.members.push(document);
    groups.set(name, group);
  }
  return Array.from(groups.values());
}

export const Terms = v.strictObject({
  field: Field,
  size: Size,
  shard_size: v.optional(Size),
  min_doc_count: v.optional(Size, 1),
  order: v.optional(v.strictObject({ _key: v.literal('asc') })),
});

export function terms(
  { field, size, order, min_doc_count: fewest }: v.InferOutput<typeof Terms>,
  documents: IndexedDocument[],
  fill: Fill,
) {
  const buckets = groupByValues(documents, [field])
    .filter(({ key, members }) => key[0] !== null && members.length >= fewest)
    .sort(
      (a, b) =>
        (order ? 0 : b.members.length - a.members.length) ||
        compareValues(a.key, b.key, [1]),
    )
    .slice(0, size)
    .map(({ key, members }) => ({ key: key[0], ...fill(members) }));
  return { buckets };
}

const Milliseconds = v.pipe(
  v.string(),
  v.regex(/^\d+ms$/),
  v.transform(text => parseInt(text, 10)),
);

export const DateHistogram = v.strictObject({
  field: Field,
  fixed_interval: Milliseconds,
  offset: v.optional(Milliseconds, '0ms'),
  min_doc_count: v.literal(1),
});

export function dateHistogram(
  {
    field,
    fixed_interval: length,
    offset,
  }: v.InferOutput<typeof DateHistogram>,
  documents: IndexedDocument[],
  fill: Fill,
) {
  const startOf: Reader = document => {
    const time = field(document);
    return time === null
      ? null
      : Math.floor((Number(time) - offset) / length) * length + offset;
  };
  return terms(
    {
      field: startOf,
      size: Infinity,
      min_doc_count: 1,
      order: { _key: 'asc' },
    },
    documents,
    fill,
  );
}

const Source = v.strictObject({
  terms: v.strictObject({
    field: Field,
    order: v.optional(Direction, 'asc'),
    missing_bucket: v.optional(v.boolean(), false),
  }),
});

export const Composite = v.strictObject({
  size: Size,
  sources: v.array(soleEntry(v.string(), Source)),
  after: v.optional(v.record(v.string(), v.nullable(Scalar))),
});

export function composite(
  { size, sources, after }: v.InferOutput<typeof Composite>,
  documents: IndexedDocument[],
  fill: Fill,
) {
  const parts = sources.map(([name, source]) => ({ name, ...source.terms }));
  const signs = parts.map(part => part.order);
  const readers = parts.map(part => part.field);
  const start = after && parts.map(part => after[part.name] ?? null);

  const buckets = groupByValues(documents, readers)
    .filter(({ key }) =>
      parts.every((part, place) => part.missing_bucket || key[place] !== null),
    )
    .filter(({ key }) => !start || compareValues(key, start, signs) > 0)
    .sort((a, b) => compareValues(a.key, b.key, signs))
    .slice(0, size)
    .map(({ key, members }) => ({
      key: Object.fromEntries(
        parts.map((part, place) => [part.name, key[place]]),
      ),
      ...fill(members),
    }));
  return { after_key: buckets.at(-1)?.key, buckets };
}
