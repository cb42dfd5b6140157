import * as v from 'valibot';
import type { IndexedDocument } from '../../opensearch/mapping';
import {
  Composite,
  composite,
  type Fill,
  Ranges,
  ranges,
  Terms,
  terms,
} from './buckets';
import { Field, type Reader } from './fields';
import { HitOptions, topHits } from './hits';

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

const BucketStats = v.strictObject({
  buckets_path: v.pipe(v.string(), v.endsWith(COUNT_PATH)),
});

const Sibling = v.object({ buckets: v.array(v.unknown()) });

/** Checks aggregations and turns each into a function of the matching documents. */
export const Aggregations: v.GenericSchema<
  unknown,
  Record<string, Aggregate>
> = v.record(
  v.string(),
  v.union([
    form('terms', Terms, terms),
    form('range', Ranges, ranges),
    form('composite', Composite, composite),
    form('max', Metric, extreme(Math.max)),
    form('min', Metric, extreme(Math.min)),
    form('top_hits', HitOptions, (options, documents) => ({
      hits: { hits: topHits(documents, options) },
    })),
    form('stats_bucket', BucketStats, (options, _all, _fill, siblings) => {
      const sibling = siblings[options.buckets_path.replace(COUNT_PATH, '')];
      return { count: v.parse(Sibling, sibling).buckets.length };
    }),
  ]),
);
