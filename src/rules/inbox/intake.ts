import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Alert, AlertPairTally, TimeWindow } from '../../types/alert';
import type { InboxProgress, InboxRefresh } from '../../types/inbox';
import { pairRowKey } from './facts';

/** How many alerts a refresh takes beyond the newest of each rule and host. */
export const INTAKE_LIMIT = 1000;

/** An alert is usually indexed well within this time. */
const INDEXING_LAG_MS = minutesToMilliseconds(5);

/** How many alerts of a window are stored, by row key. */
export type StoredCounts = ReadonlyMap<string, number>;

/**
 * The pairs whose count is not met exactly by what is stored and taken. One with too many has lost
 * alerts on the indexer, and its count then proves nothing about the rest.
 */
export function incompletePairs(
  pairs: AlertPairTally[],
  stored: StoredCounts,
  taken: Alert[],
): AlertPairTally[] {
  const held = new Map(stored);
  for (const key of taken.map(pairRowKey)) {
    held.set(key, (held.get(key) ?? 0) + 1);
  }
  return pairs.filter(
    ({ newest, count }) => held.get(pairRowKey(newest)) !== count,
  );
}

export const countMissing = (
  pairs: AlertPairTally[],
  stored: StoredCounts,
): number =>
  pairs.reduce(
    (sum, { newest, count }) =>
      sum + Math.max(0, count - (stored.get(pairRowKey(newest)) ?? 0)),
    0,
  );

/**
 * The times from which to look for missing alerts, in turn. After a refresh that left nothing out
 * they are nearly always recent, and looking only there saves sending a whole day's ids.
 */
export function searchStarts(
  { alertsCheckedAt, remaining }: InboxProgress,
  { from }: TimeWindow,
): number[] {
  const recent = (alertsCheckedAt ?? from) - INDEXING_LAG_MS;
  return remaining === 0 && recent > from ? [recent, from] : [from];
}

/** The unchecked period after a refresh of this window. A second gap extends the first. */
export function uncheckedAfter(
  { alertsCheckedAt, unchecked }: InboxProgress,
  { from }: TimeWindow,
): TimeWindow | null {
  return alertsCheckedAt !== null && alertsCheckedAt < from
    ? { from: Math.min(alertsCheckedAt, unchecked?.from ?? Infinity), to: from }
    : unchecked;
}

/**
 * What it means that no item is open, after a refresh that succeeded. `progress` is what was read
 * together with the list, so a list from before the refresh is known to be `outdated`.
 */
export function meaningOfEmpty(
  { checkedAt, skipped }: InboxRefresh,
  { alertsCheckedAt, remaining, unchecked }: InboxProgress,
): 'clear' | 'incomplete' | 'outdated' {
  if (skipped || unchecked || remaining > 0) {
    return 'incomplete';
  }
  return (alertsCheckedAt ?? -Infinity) < checkedAt ? 'outdated' : 'clear';
}
