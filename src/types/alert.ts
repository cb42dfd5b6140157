import type { Warned } from './dataWarning';
import type { Page, Sort } from './paging';
import type { HostChoice } from './savedView';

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
  /** The machine that wrote the log line, where the agent or the manager only relayed it. */
  device?: string;
}

export type EvidenceKind =
  | 'log'
  | 'source'
  | 'destination'
  | 'user'
  | 'program'
  | 'file'
  | 'technique';

export interface AlertDetail extends Alert {
  groups: string[];
  /** The values that an operator looks for first, whichever fields the event has them in. */
  evidence: Record<EvidenceKind, string[]>;
  full: Record<string, unknown>;
}

/** Where levels are words, `minLevel` and `maxLevel` stand for the bands that they fall in. */
export interface AlertCriteria extends HostChoice {
  minLevel?: number;
  maxLevel?: number;
  device?: string;
  ruleId?: string;
  hiddenRules?: string[];
  /** As the source or the destination. */
  address?: string;
  user?: string;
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

/** The alerts of one level in one period. Where levels are words, of one band. */
export interface AlertBucket extends BandRange, TimeWindow {
  count: number;
  /** While this stays the same, so do the alerts. */
  changeToken: string;
}
