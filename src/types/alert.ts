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

export type AlertBand = 'Critical' | 'High' | 'Medium' | 'Low';

/** The levels that a band covers. The highest band has no upper level. */
export interface BandRange {
  band: AlertBand;
  minLevel: number;
  maxLevel?: number;
}

export interface AlertCounts {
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

export interface AlertPage extends Page<Alert> {
  /** The exact number of matches. Only the first page has it. */
  total?: number;
  /** The indexer forbids expensive queries, so the text was not looked for inside descriptions. */
  descriptionsSkipped?: boolean;
}

/** One rule firing on one host. */
export type AlertPair = Pick<Alert, 'ruleId' | 'agentId'>;

export interface AlertPairTally {
  newest: Alert;
  count: number;
}
