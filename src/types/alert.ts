import type { Warned } from './dataWarning';
import type { Page, Sort } from './paging';

export type TimeRange = '1h' | '24h' | '7d' | '30d';

/** Epoch milliseconds, both ends included. */
export interface TimeWindow {
  from: number;
  to: number;
  /** `to` is the present. A node's clock may be ahead of it, so alerts dated somewhat later count too. */
  endsNow?: boolean;
  /** It is the period of a Dashboard count, and stands for that count's range. */
  counted?: boolean;
}

export type AlertBand =
  | 'Critical'
  | 'High'
  | 'Medium'
  | 'Low'
  | 'Informational';

/** The levels that a band covers. The highest band has no upper level. */
export interface BandRange {
  band: AlertBand;
  minLevel: number;
  maxLevel?: number;
}

export interface AlertCounts extends Warned {
  /** Each band that the server has, most severe first. */
  bands: (BandRange & { count: number })[];
  /** A period that holds exactly these alerts. */
  window: TimeWindow;
}

export interface AlertRef {
  docId: string;
  index: string;
}

export interface Alert extends AlertRef {
  timestamp: number;
  ruleId?: string;
  band: AlertBand;
  /** Absent where the server's levels are words. */
  level?: number;
  description?: string;
  agentId?: string;
  agentName?: string;
}

export interface AlertDetail extends Alert {
  groups: string[];
  full: Record<string, unknown>;
}

/** Where levels are words, `minLevel` and `maxLevel` stand for the bands that they fall in. */
export interface AlertCriteria {
  minLevel?: number;
  maxLevel?: number;
  agentId?: string;
  ruleId?: string;
  text?: string;
}

export interface AlertFilter extends AlertCriteria {
  window: TimeWindow;
}

export type AlertSort = Sort<'time' | 'level'>;

/** The ways in which an indexer can force a narrower text search, by their cause. */
export type NarrowSearch = 'longText' | 'tooManyFields' | 'noPatterns';

export interface AlertPage extends Page<Alert> {
  /** The exact number of matches. Only the first page has it. */
  total?: number;
  /** Present when the text was looked for less widely than usual. */
  narrowed?: NarrowSearch;
}

/** One rule firing on one host. */
export type AlertPair = Pick<Alert, 'ruleId' | 'agentId'>;

export interface AlertPairTally {
  newest: Alert;
  count: number;
}
