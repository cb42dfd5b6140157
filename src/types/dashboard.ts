import type { AlertBand, TimeRange, TimeWindow } from './alert';

/** Alert counts, with the period that they cover. */
export interface AlertTally {
  range: TimeRange;
  window: TimeWindow;
  counts: Record<AlertBand, number>;
}

/** What a tile read, and when by the device's clock. */
export interface Reading<T> {
  value: T;
  at: number;
}
