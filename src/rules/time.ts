import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { TimeRange, TimeWindow } from '../types/alert';
import type { DayKey } from '../types/history';

export const TIME_RANGES: readonly TimeRange[] = ['1h', '24h', '7d', '30d'];

const HOURS: Record<TimeRange, number> = {
  '1h': 1,
  '24h': 24,
  '7d': 7 * 24,
  '30d': 30 * 24,
};

export const windowEndingAt = (now: number, range: TimeRange): TimeWindow => ({
  from: now - hoursToMilliseconds(HOURS[range]),
  to: now,
  endsNow: true,
});

export const dayKeyOf = (time: number | Date): DayKey =>
  lightFormat(time, 'yyyy-MM-dd');

/** A time within that local day. Noon, because a clock change can skip midnight. */
export const noonOf = (day: DayKey): number =>
  parseISO(`${day}T12:00`).getTime();

/** By the calendar, since a day can have 23 or 25 hours. */
export const daysBefore = (day: DayKey, days: number): DayKey =>
  dayKeyOf(subDays(noonOf(day), days));

/** The shortest period that holds them all. */
export const spanOf = (periods: TimeWindow[]): TimeWindow => ({
  from: periods.reduce((first, { from }) => Math.min(first, from), Infinity),
  to: periods.reduce((last, { to }) => Math.max(last, to), -Infinity),
});

/** The shortest range, from `shortest` up, that reaches back to this time. Undefined if none does. */
export const rangeReaching = (
  time: number,
  now: number,
  shortest: TimeRange,
): TimeRange | undefined =>
  TIME_RANGES.slice(TIME_RANGES.indexOf(shortest)).find(
    range => windowEndingAt(now, range).from <= time,
  );
