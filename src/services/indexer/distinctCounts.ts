import * as v from 'valibot';
import type { Measure, Search } from './api';
import { allGroups, type Grouping } from './groups';
import { aggregation, NO_MEASURE, together } from './measures';
import { PAGE_SIZE } from './paging';
import { ranInto } from './refusals';

/** Beyond any real count, so that the indexer refuses a list that is too long and never cuts it. */
const EVERY_VALUE = 1_000_000;

/**
 * The indexer lists the values, counts the list and sends only the count. Its `cardinality`
 * aggregation is an estimate, which runs about 1% low on a kernel's CVEs.
 */
function distinct(name: string, field: string): Measure<number> {
  const list = `_${name}`;
  const count = aggregation(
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

/** Pages through the values and counts them here. Gives the count for a group's key. */
async function countOnDevice<Key>(
  search: Search,
  { query, by }: Grouping<Key, unknown>,
  field: string,
) {
  const pairs = await allGroups(search, {
    query,
    by: { ...by, sources: { ...by.sources, counted: { field } } },
    measure: NO_MEASURE,
  });
  const counts = new Map<string, number>();
  for (const id of pairs.map(pair => JSON.stringify(pair.key))) {
    counts.set(id, (counts.get(id) ?? 0) + 1);
  }
  return (key: Key) => counts.get(JSON.stringify(key)) ?? 0;
}

/** About a page of groups, each with the exact number of different values in each of the fields. */
export async function countedGroups<Key, Value, Name extends string>(
  search: Search,
  grouping: Grouping<Key, Value>,
  fields: Record<Name, string>,
): Promise<{ key: Key; value: Value; counts: Record<Name, number> }[]> {
  const names = Object.keys(fields) as Name[];
  const byName = <T>(make: (name: Name, index: number) => T) =>
    Object.fromEntries(
      names.map((name, index) => [name, make(name, index)]),
    ) as Record<Name, T>;
  const measure = together({
    value: grouping.measure,
    counts: together<Record<Name, number>>(
      byName(name => distinct(name, fields[name])),
    ),
  });

  try {
    const groups = await allGroups(
      search,
      { ...grouping, measure },
      2 * PAGE_SIZE,
    );
    return groups.map(({ key, value }) => ({ key, ...value }));
  } catch (error) {
    if (!ranInto('buckets', error)) {
      throw error;
    }
  }

  // One group alone has more values than the cluster allows buckets.
  const [groups, counters] = await Promise.all([
    allGroups(search, grouping),
    Promise.all(
      names.map(name => countOnDevice(search, grouping, fields[name])),
    ),
  ]);
  return groups.map(({ key, value }) => ({
    key,
    value,
    counts: byName((_name, index) => counters[index]!(key)),
  }));
}
