import * as v from 'valibot';
import { hitLimit } from '../refusals';
import type { Search } from '../search';
import {
  aggregateAll,
  type Aggregation,
  bucketsOf,
  namedAggregation,
  together,
} from './aggregations';
import type { Clause } from './clauses';

export const GROUPS_PER_REQUEST = 5000;

const Position = v.record(
  v.string(),
  v.nullable(v.union([v.string(), v.number()])),
);

/** A group's values, which are also its place in the order of all groups. */
export type Position = v.InferOutput<typeof Position>;

const POSITION: Aggregation<Position> = {
  keep: ['key'],
  read: v.pipe(
    v.object({ key: Position }),
    v.transform(bucket => bucket.key),
  ),
};

const END: Aggregation<Position | undefined> = {
  keep: ['after_key'],
  read: v.pipe(
    v.optional(v.object({ after_key: Position })),
    v.transform(result => result?.after_key),
  ),
};

interface Source {
  field: string;
  order?: 'asc' | 'desc';
  /** Documents that lack the field form a group too. */
  missing_bucket?: true;
}

/** The fields that documents are grouped by, in the order that sorts the groups. */
export interface Dimension<Key> {
  sources: Record<string, Source>;
  keyAt(position: Position): Key;
}

export interface Grouping<Key, Value> {
  query: Clause;
  by: Dimension<Key>;
  aggregation: Aggregation<Value>;
}

export interface Group<Key, Value> {
  key: Key;
  value: Value;
  position: Position;
}

export interface Batch<Key, Value> {
  groups: Group<Key, Value>[];
  /** Absent when there are no more. */
  next?: Position;
  /** The last group that the indexer examined, even if a `bucket_sort` then dropped it. */
  end?: Position;
}

export const textOf = (value: Position[string] | undefined) =>
  value ? String(value) : undefined;

/** The groups after a position: `size` of them, or fewer if the cluster's bucket limit demands it. */
export async function someGroups<Key, Value>(
  search: Search,
  grouping: Grouping<Key, Value>,
  size: number,
  after?: Position,
): Promise<Batch<Key, Value>> {
  const { query, by, aggregation } = grouping;
  const sources = Object.entries(by.sources).map(([name, terms]) => ({
    [name]: { terms },
  }));
  const bucket = together({ position: POSITION, value: aggregation });
  const reply = together({
    end: END,
    buckets: {
      keep: bucket.keep.map(path => `buckets.${path}`),
      read: bucketsOf(bucket.read),
    },
  });
  const composite = namedAggregation(
    'by',
    { composite: { size, sources, after }, aggs: bucket.aggs },
    reply.keep,
    reply.read,
  );

  try {
    const { buckets, end } = await aggregateAll(search, composite, query);
    return {
      groups: buckets.map(({ position, value }) => ({
        key: by.keyAt(position),
        value,
        position,
      })),
      next: buckets[size - 1]?.position,
      end,
    };
  } catch (error) {
    if (hitLimit('buckets', error) && size > 1) {
      return someGroups(search, grouping, Math.ceil(size / 2), after);
    }
    throw error;
  }
}

export async function allGroups<Key, Value>(
  search: Search,
  grouping: Grouping<Key, Value>,
  size = GROUPS_PER_REQUEST,
): Promise<Group<Key, Value>[]> {
  let batch = await someGroups(search, grouping, size);
  const found = [batch.groups];
  while (batch.next) {
    batch = await someGroups(search, grouping, batch.groups.length, batch.next);
    found.push(batch.groups);
  }
  return found.flat();
}
