import type { PackageKey } from './vulnerability';

/** A day on the device's calendar, as `YYYY-MM-DD`. */
export type DayKey = string;

/** One day's totals. Null is what could not be read that day. */
export interface DailySnapshot {
  date: DayKey;
  agentsActive: number | null;
  agentsDisconnected: number | null;
  /** The alerts of the 24 hours before they were read. */
  alertsTotal: number | null;
  /** Those of level 12 and up. */
  alertsHigh: number | null;
  vulnCritical: number | null;
  vulnHigh: number | null;
  vulnMedium: number | null;
  vulnLow: number | null;
  topHosts: string[] | null;
}

export type TrendSubject = 'alerts' | 'vulnerabilities' | 'agents';

export type SnapshotValues = Partial<Omit<DailySnapshot, 'date'>>;

export type SnapshotCount = Exclude<keyof SnapshotValues, 'topHosts'>;

/** What a package group held on one day. */
export interface GroupHistoryRow {
  date: DayKey;
  cveCount: number;
  /** Null in rows from format 1 that had ten hosts or more. */
  hostCount: number | null;
  /** Up to ten, so not a count of its hosts. */
  hostNames: string[];
}

export type GroupSummary = Omit<GroupHistoryRow, 'date'> & { key: PackageKey };
