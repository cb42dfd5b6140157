import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { TimeRange, TimeWindow } from '../types/alert';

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
