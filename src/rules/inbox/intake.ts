import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { AlertBucket } from '../../types/alert';
import type { AlertProgress, BucketTokens } from '../../types/inbox';

/** The most alerts that one refresh adds. */
export const INTAKE_LIMIT = 1000;

/** How far back a late arrival is still noticed. */
const WATCHED_MS = 7 * millisecondsInDay;

export const bucketKey = ({ minLevel, from, to }: AlertBucket): string =>
  `${minLevel} ${from} ${to}`;

export const bucketStart = (key: string): number => Number(key.split(' ')[1]);

export const tokensOf = (buckets: AlertBucket[]): BucketTokens =>
  Object.fromEntries(
    buckets.map(bucket => [bucketKey(bucket), bucket.changeToken]),
  );

export const isAmong = (
  tokens: BucketTokens | undefined,
  bucket: AlertBucket,
): boolean => tokens?.[bucketKey(bucket)] === bucket.changeToken;

/** Whether a day's hours hold as many alerts as it does. They are read later, when an index may have broken. */
export const addsUp = (day: AlertBucket, hours: AlertBucket[]): boolean =>
  hours
    .filter(
      ({ minLevel, from }) =>
        minLevel === day.minLevel && from >= day.from && from <= day.to,
    )
    .reduce((sum, { count }) => sum + count, 0) === day.count;

/** A week before the latest alert. It moves in whole days from `previous`, so that buckets keep their bounds. */
export function watchStart(latestAt: number, previous?: number): number {
  const start = Math.floor(latestAt) - WATCHED_MS;
  const origin = previous ?? start;
  return (
    origin +
    Math.floor((start - origin) / millisecondsInDay) * millisecondsInDay
  );
}

/** A first refresh, or one with a lower threshold, adds only the last 24 hours of what was not watched before. */
export const isBacklog = (
  bucket: AlertBucket,
  before: AlertProgress | null,
  now: number,
): boolean =>
  bucket.to < now - millisecondsInDay &&
  !(
    before &&
    bucket.from >= before.since &&
    (bucket.maxLevel ?? Infinity) >= before.minLevel
  );

const PACKAGES_PER_RANGE = 12;
const MOST_RANGES = 256;

/** Where to cut these names into ranges. The cuts are ASCII, where JavaScript and the indexer sort alike. */
export function rangeStarts(names: string[]): string[] {
  const sorted = Array.from(new Set(names))
    .filter(name => /^[ -~]+$/.test(name))
    .sort();
  const size = Math.max(
    PACKAGES_PER_RANGE * (sorted.length / names.length),
    sorted.length / MOST_RANGES,
  );
  return [
    '',
    ...sorted.filter((_, place) => place > 0 && place % Math.ceil(size) === 0),
  ];
}

/** What it means that no item is open after a complete check, going by the age of the newest alert. */
export function allClearBy(
  newestAlertAt: number,
  now: number,
): 'clear' | 'clearButQuiet' | 'stalled' {
  const age = now - newestAlertAt;
  if (age > millisecondsInDay) {
    return 'stalled';
  }
  return age > millisecondsInHour ? 'clearButQuiet' : 'clear';
}
