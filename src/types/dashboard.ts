import type { AlertCounts, TimeRange } from './alert';

export interface AlertTally extends AlertCounts {
  range: TimeRange;
}

/** What a tile read, and when by the server's clock. */
export interface Reading<T> {
  value: T;
  at: number;
}
