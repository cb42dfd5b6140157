import { SEVERITIES } from '../../rules/severity';
import type { Severity, VulnFilter } from '../../types/vulnerability';
import type { Search } from './api';
import { all, type Clause } from './clauses';
import { HIGHEST_SEVERITY, ofSeverity } from './findingQuery';
import {
  type Batch,
  type Dimension,
  type Position,
  someGroups,
} from './groups';
import { mapped, NO_MEASURE } from './measures';
import { PAGE_SIZE } from './paging';

/** Where few groups belong on the page, each look takes in this many times more than the last. */
const WIDENING = 4;
const WIDEST_LOOK = 2000;

/** Nothing about earlier rows is kept, so it is as small on the last page as on the first. */
export interface Place {
  tier: number;
  after?: Position;
}

export interface RatedKey<Key> {
  key: Key;
  severity: Severity;
}

export interface KeySearch<Key> {
  filter: VulnFilter;
  scope: Clause;
  by: Dimension<Key>;
  /** Gives the test that these keys must pass on the device. */
  screen?(keys: Key[]): Promise<(key: Key) => boolean>;
}

/** The list runs through these in turn, by name within each. Undefined takes every severity. */
function tiersOf({ sort, severity }: VulnFilter): (Severity | undefined)[] {
  if (severity || sort.field === 'name') {
    return [severity];
  }
  return sort.dir === 'desc' ? [...SEVERITIES] : [...SEVERITIES].reverse();
}

function ordered<Key>(
  by: Dimension<Key>,
  { sort }: VulnFilter,
): Dimension<Key> {
  const order = sort.field === 'name' ? sort.dir : undefined;
  const sources = Object.entries(by.sources).map(([name, source]) => [
    name,
    { ...source, order },
  ]);
  return { ...by, sources: Object.fromEntries(sources) };
}

/** Each call gives the next groups that may belong to a tier, with their highest severity. */
function candidatesOf<Key>(search: Search, wanted: KeySearch<Key>) {
  const { filter, scope, screen } = wanted;
  const by = ordered(wanted.by, filter);
  let size = PAGE_SIZE;
  let everyGroup: Batch<Key, Severity> | undefined;
  const widen = () => (size = Math.min(WIDEST_LOOK, size * WIDENING));

  return async (tier?: Severity, after?: Position) => {
    // Nothing in scope outranks this tier, so one finding of it settles a group's severity.
    if (tier && (filter.severity || tier === SEVERITIES[0])) {
      const query = all(scope, ofSeverity(tier));
      const measure = mapped(NO_MEASURE, () => tier);
      return someGroups(
        search,
        { query, by, measure },
        screen ? widen() : PAGE_SIZE,
        after,
      );
    }
    const rated = { query: scope, by, measure: HIGHEST_SEVERITY };
    const batch =
      everyGroup ?? (await someGroups(search, rated, widen(), after));
    everyGroup = after || batch.next ? undefined : batch;
    return batch;
  };
}

/** The keys of one page of groups, and the place where the next page starts. */
export async function findKeys<Key>(
  search: Search,
  wanted: KeySearch<Key>,
  start: Place = { tier: 0 },
): Promise<{ keys: RatedKey<Key>[]; next?: Place }> {
  const tiers = tiersOf(wanted.filter);
  const candidates = candidatesOf(search, wanted);
  const keys: RatedKey<Key>[] = [];

  for (let { tier, after } = start; tier < tiers.length; ) {
    const severity = tiers[tier];
    const { groups, next } = await candidates(severity, after);
    const inTier = groups.filter(
      ({ value }) => !severity || value === severity,
    );
    const passes =
      inTier.length > 0
        ? await wanted.screen?.(inTier.map(({ key }) => key))
        : undefined;

    for (const { key, value, position } of inTier) {
      if (!passes || passes(key)) {
        keys.push({ key, severity: value });
      }
      if (keys.length === PAGE_SIZE) {
        return { keys, next: { tier, after: position } };
      }
    }
    after = next;
    tier += next ? 0 : 1;
  }
  return { keys };
}
