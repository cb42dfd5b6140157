import * as v from 'valibot';
import { hitLimit } from '../refusals';
import type { Search } from '../search';
import {
  aggregateAll,
  type Aggregation,
  DOCUMENTS,
  known,
  namedAggregation,
  NO_AGGREGATION,
  perFilter,
  together,
} from './aggregations';
import { all, type Clause } from './clauses';
import { allGroups } from './groups';
import { inParts } from './paging';

/** Larger than any real count, so that the indexer fails on too many buckets instead of truncating. */
export const EVERY_VALUE = 1_000_000;

/**
 * The indexer lists the values, counts the list and sends only the count. Its `cardinality`
 * aggregation is an estimate, which runs about 1% low on a kernel's CVEs.
 */
function distinct(name: string, field: string): Aggregation<number> {
  const list = `_${name}`;
  const count = namedAggregation(
    name,
    { stats_bucket: { buckets_path: `${list}>_count` } },
    ['count'],
    v.pipe(
      v.object({ count: v.number() }),
      v.transform(stats => stats.count),
    ),
  );
  const listing = { [list]: { terms: { field, size: EVERY_VALUE } } };
  return { ...count, aggs: { ...listing, ...count.aggs } };
}

/** Pages through the values and counts them here. */
async function countOnDevice(search: Search, query: Clause, field: string) {
  const by = { sources: { counted: { field } }, keyAt: () => undefined };
  return (await allGroups(search, { query, by, aggregation: NO_AGGREGATION }))
    .length;
}

interface Counting<Item, Value, Name extends string> {
  /** The documents of some of the items. It has to be exact for a single one. */
  documentsOf(items: Item[]): Clause;
  scope?: Clause;
  aggregation: Aggregation<Value>;
  /** The fields whose different values are counted. */
  fields: Record<Name, string>;
}

interface Counted<Item, Value, Name extends string> {
  item: Item;
  value: Value;
  counts: Record<Name, number>;
}

/** Exact counts for up to a page of items, in their order. One that has no documents is left out. */
export async function countEach<Item, Value, Name extends string>(
  search: Search,
  items: Item[],
  counting: Counting<NoInfer<Item>, Value, Name>,
): Promise<Counted<Item, Value, Name>[]> {
  const { documentsOf, scope, aggregation, fields } = counting;
  const query = all(scope, documentsOf(items));

  async function ask(counts: [string, Aggregation<number>][]) {
    const ofOne = together({
      documents: DOCUMENTS,
      value: aggregation,
      counts: together(Object.fromEntries(counts)) as Aggregation<
        Record<Name, number>
      >,
    });
    const each = perFilter(
      items.map(item => documentsOf([item])),
      ofOne,
    );
    const buckets = await aggregateAll(search, each, query);
    return items.flatMap((item, place) => {
      const bucket = buckets[place];
      return bucket?.documents ? [{ item, ...bucket }] : [];
    });
  }

  const named = Object.entries<string>(fields);
  try {
    return await ask(
      named.map(([name, field]) => [name, distinct(name, field)]),
    );
  } catch (error) {
    if (!hitLimit('buckets', error)) {
      throw error;
    }
  }
  if (items.length > 1) {
    return inParts(items, Math.ceil(items.length / 2), part =>
      countEach(search, part, counting),
    );
  }
  // One item alone has more values than the cluster allows buckets.
  return ask(
    await Promise.all(
      named.map(
        async ([name, field]): Promise<[string, Aggregation<number>]> => [
          name,
          known(await countOnDevice(search, query, field)),
        ],
      ),
    ),
  );
}
