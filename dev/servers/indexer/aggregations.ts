import * as v from 'valibot';
import type { IndexedDocument } from '../../opensearch/mapping';
import {
  Composite,
  composite,
  DateHistogram,
  dateHistogram,
  type Fill,
  Terms,
  terms,
} from './buckets';
import { Field, type Reader } from './fields';
import { HitOptions, topHits } from './hits';
import { Query } from './query';

type Results = Record<string, object>;

/** `onBucket` hears of every bucket, even one that the reply goes on to leave out. */
type Aggregate = (
  documents: IndexedDocument[],
  onBucket: () => void,
  siblings: Results,
) => object;

export function aggregate(
  aggregates: Record<string, Aggregate>,
  documents: IndexedDocument[],
  onBucket: () => void,
): Results {
  const results: Results = {};
  for (const [name, run] of Object.entries(aggregates)) {
    results[name] = run(documents, onBucket, results);
  }
  return results;
}

function form<Options>(
  name: string,
  schema: v.GenericSchema<unknown, Options>,
  run: (
    options: Options,
    documents: IndexedDocument[],
    fill: Fill,
    siblings: Results,
  ) => object,
): v.GenericSchema<unknown, Aggregate> {
  return v.pipe(
    v.record(v.picklist([name, 'aggs']), v.unknown()),
    v.transform((given): unknown => [given[name], given.aggs ?? {}]),
    v.tuple([schema, v.lazy(() => Aggregations)]),
    v.transform(
      ([options, children]): Aggregate =>
        (documents, onBucket, siblings) => {
          const fill: Fill = members => {
            onBucket();
            return {
              doc_count: members.length,
              ...aggregate(children, members, onBucket),
            };
          };
          return run(options, documents, fill, siblings);
        },
    ),
  );
}

const extreme =
  (choose: (a: number, b: number) => number) =>
  ({ field }: { field: Reader }, documents: IndexedDocument[]) => {
    const values = documents.map(field).filter(one => typeof one === 'number');
    return {
      value: values.length > 0 ? values.reduce((a, b) => choose(a, b)) : null,
    };
  };

const Metric = v.strictObject({ field: Field });

const COUNT_PATH = '>_count';

/** The name of the aggregation in a path to its count. */
const CountOf = v.pipe(
  v.string(),
  v.endsWith(COUNT_PATH),
  v.transform(path => path.replace(COUNT_PATH, '')),
);

const BucketStats = v.strictObject({ buckets_path: CountOf });

const Buckets = v.looseObject({
  buckets: v.array(v.record(v.string(), v.unknown())),
});

const Counted = v.object({ doc_count: v.number() });

const CompositeForm = form('composite', Composite, composite);

const BucketSort = v.strictObject({
  bucket_sort: v.strictObject({
    sort: v.strictTuple([CountOf]),
    size: v.number(),
  }),
});

/** A composite whose buckets are then sorted by a count and cut. Its `after_key` stays as it was. */
const SortedComposite = v.pipe(
  v.looseObject({ aggs: v.looseObject({ front: v.unknown() }) }),
  v.transform(({ aggs: { front, ...aggs }, ...rest }): unknown => [
    { ...rest, aggs },
    front,
  ]),
  v.tuple([CompositeForm, BucketSort]),
  v.transform(
    ([
        run,
        {
          bucket_sort: { sort, size },
        },
      ]): Aggregate =>
      (...given) => {
        const result = v.parse(Buckets, run(...given));
        const count = (bucket: Record<string, unknown>) =>
          v.parse(Counted, bucket[sort[0]]).doc_count;
        const buckets = result.buckets.sort((a, b) => count(a) - count(b));
        return { ...result, buckets: buckets.slice(0, size) };
      },
  ),
);

/** Checks aggregations and turns each into a function of the matching documents. */
export const Aggregations: v.GenericSchema<
  unknown,
  Record<string, Aggregate>
> = v.record(
  v.string(),
  v.union([
    form('terms', Terms, terms),
    form('date_histogram', DateHistogram, dateHistogram),
    CompositeForm,
    SortedComposite,
    form('filter', Query, (matches, documents, fill) =>
      fill(documents.filter(matches)),
    ),
    form(
      'filters',
      v.strictObject({ filters: v.array(Query) }),
      ({ filters }, documents, fill) => ({
        buckets: filters.map(matches => fill(documents.filter(matches))),
      }),
    ),
    form('max', Metric, extreme(Math.max)),
    form('min', Metric, extreme(Math.min)),
    form('cardinality', Metric, ({ field }, documents) => ({
      value: new Set(documents.map(field).filter(one => one !== null)).size,
    })),
    form('sum', Metric, ({ field }, documents) => {
      // Sorted, so that the rounding does not depend on the order of the documents.
      const values = Float64Array.from(documents, document =>
        Number(field(document)),
      ).sort();
      return { value: values.reduce((sum, value) => sum + value, 0) };
    }),
    form('top_hits', HitOptions, (options, documents) => ({
      hits: { hits: topHits(documents, options) },
    })),
    form('stats_bucket', BucketStats, (options, _all, _fill, siblings) => {
      const sibling = siblings[options.buckets_path];
      return { count: v.parse(Buckets, sibling).buckets.length };
    }),
  ]),
);
