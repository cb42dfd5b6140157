import { SEVERITIES } from '../../../../rules/severity';
import type { Severity, VulnFilter } from '../../../../types/vulnerability';
import type { Dimension, Position } from '../query/groups';
import { PAGE_SIZE } from '../query/paging';
import type { Search } from '../search';
import { candidatesOf, type GroupListing } from './candidates';

/** When the review filter rejects most groups, each request asks for this many times more than the last. */
const WIDENING = 4;
const WIDEST_LOOK = 2000;

/** Nothing about earlier rows is kept, so it is as small on the last page as on the first. */
export interface CursorState {
  tier: number;
  after?: Position;
}

export interface RatedKey<Key> {
  key: Key;
  severity: Severity;
}

interface KeySearch<Key> extends GroupListing<Key> {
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

/** The keys of one page of groups, and the place where the next page starts. */
export async function findKeys<Key>(
  search: Search,
  wanted: KeySearch<Key>,
  start: CursorState = { tier: 0 },
): Promise<{ keys: RatedKey<Key>[]; next?: CursorState }> {
  const { filter, by, screen } = wanted;
  const tiers = tiersOf(filter);
  const candidates = candidatesOf(search, {
    ...wanted,
    by: ordered(by, filter),
  });
  const keys: RatedKey<Key>[] = [];
  const firstSize = screen ? WIDENING * PAGE_SIZE : PAGE_SIZE;
  let size = firstSize;

  for (let { tier, after } = start; tier < tiers.length; ) {
    const severity = tiers[tier];
    const { groups, next } = await candidates({ tier: severity, size, after });
    const inTier = groups.filter(
      ({ value }) => !severity || value === severity,
    );
    const passes =
      inTier.length > 0
        ? await screen?.(inTier.map(({ key }) => key))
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
    if (!next) {
      tier += 1;
      size = firstSize;
    } else if (screen && keys.length < PAGE_SIZE / 2) {
      size = Math.min(WIDEST_LOOK, size * WIDENING);
    }
  }
  return { keys };
}
