import { SEVERITIES } from '../../../../rules/severity';
import type { Severity, VulnFilter } from '../../../../types/vulnerability';
import { DOCUMENTS, filtered, known } from '../query/aggregations';
import { all, type Clause, either, isOneOf } from '../query/clauses';
import {
  type Batch,
  type Dimension,
  GROUPS_PER_REQUEST,
  type Position,
  someGroups,
} from '../query/groups';
import { PAGE_SIZE } from '../query/paging';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import { HIGHEST_SEVERITY, ofSeverity } from './query';

/** The size of the first request: all groups of a typical host, or enough to fill a page. */
const FIRST_LOOK = 4 * PAGE_SIZE;

export interface GroupListing<Key> {
  filter: VulnFilter;
  /** The findings that the filter chooses. */
  scope: Clause;
  by: Dimension<Key>;
}

interface Look {
  tier?: Severity;
  size: number;
  after?: Position;
}

/**
 * Finds the groups whose highest severity is exactly `tier`, which no query can filter on. The indexer
 * examines thousands of groups, sorts those with nothing more severe to the front, and returns only those.
 */
async function sift<Key>(
  search: Search,
  { scope, by }: GroupListing<Key>,
  { tier, size, after }: Look & { tier: Severity },
): Promise<Batch<Key, Severity>> {
  const higher = isOneOf(
    VULNERABILITY.severity,
    SEVERITIES.slice(0, SEVERITIES.indexOf(tier)),
  );
  const above = filtered('above', higher, DOCUMENTS);
  // Equal buckets keep their order, which is by name.
  const front = { bucket_sort: { sort: ['above>_count'], size } };
  const { groups, next, end } = await someGroups(
    search,
    {
      query: all(scope, either([higher, ofSeverity(tier)])),
      by,
      aggregation: { ...above, aggs: { ...above.aggs, front } },
    },
    GROUPS_PER_REQUEST,
    after,
  );

  const inTier = groups.filter(group => group.value === 0);
  const mayGoOn = next || groups.length === size;
  return {
    groups: inTier.map(group => ({ ...group, value: tier })),
    next: inTier[size - 1]?.position ?? (mayGoOn ? end : undefined),
  };
}

/** For one page: each call gives the next groups that may be in a tier, with their highest severity. */
export function candidatesOf<Key>(search: Search, listing: GroupListing<Key>) {
  const { filter, scope, by } = listing;
  const rated = { query: scope, by, aggregation: HIGHEST_SEVERITY };
  let isLong = false;
  let everyGroup: Batch<Key, Severity> | undefined;

  return async ({ tier, size, after }: Look): Promise<Batch<Key, Severity>> => {
    if (!tier) {
      return someGroups(search, rated, size, after);
    }
    // Nothing in scope is more severe than this tier, so every matching group has this severity.
    if (filter.severity || tier === SEVERITIES[0]) {
      const query = all(scope, ofSeverity(tier));
      return someGroups(
        search,
        { query, by, aggregation: known(tier) },
        size,
        after,
      );
    }
    if (isLong) {
      return sift(search, listing, { tier, size, after });
    }
    const batch =
      everyGroup ?? (await someGroups(search, rated, FIRST_LOOK, after));
    isLong = batch.next !== undefined;
    everyGroup = after || isLong ? undefined : batch;
    return batch;
  };
}
