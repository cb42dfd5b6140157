import type { AlertBand, AlertRef, TimeWindow } from './alert';
import type { Warned } from './dataWarning';
import type { Preferences } from './preferences';
import type { PackageKey, Severity } from './vulnerability';

export type InboxState = 'open' | 'reviewed';

export interface InboxRef {
  kind: 'alert' | 'cveGroup';
  /** An alert's document id, or `package@version`. */
  refKey: string;
}

/** What an item needs to be shown and opened without a server. */
export type InboxSubject =
  | {
      alert: AlertRef;
      ruleId?: string;
      level?: number;
      host?: string;
      device?: string;
    }
  | { group: PackageKey };

/** A package's CVEs at one moment, as far as they are known. A review is a copy of this. */
export interface PackageContents {
  /** A refresh leaves out the ids of a large package until it is reviewed. */
  cveIds?: string[];
  /** While this stays the same, so do the CVEs. */
  changeToken?: string;
  /** The latest detection among them. */
  detectedUntil?: number;
}

/** The part of an item that describes its alert or package. */
export interface InboxFacts extends InboxRef {
  title: string;
  /** Null when the item was made without the server's record. */
  severity: Severity | AlertBand | null;
  subject: InboxSubject;
  /** Items that share it are shown as one row. */
  rowKey: string;
  /** An alert's own time. For a package, when it was added or reopened. */
  happenedAt: number;
  contents: PackageContents | null;
}

export interface InboxItem extends InboxFacts {
  id: string;
  state: InboxState;
  source: 'auto' | 'manual';
  createdAt: string;
  reviewedAt: string | null;
  reopenedAt: string | null;
  /** What a package's review covers. It stays when the package reopens, to tell which CVEs are new. */
  review: PackageContents | null;
  /** How many refreshes in a row have not found the package. */
  misses: number;
}

/** A package, or the alerts of one rule, host and review: the newest one's facts, at the highest severity. */
export interface InboxRow extends Omit<InboxItem, 'id' | 'source'> {
  count: number;
  /** The arrival number of the last item stored in it, so that later ones are left out of its review. */
  lastArrival: number;
}

export type RowRef = Pick<InboxRow, 'rowKey' | 'reviewedAt' | 'lastArrival'>;

/** The open alerts that were stored when they were counted: all of them, or one rule's. */
export interface OpenAlerts {
  rule?: { id: string; title: string };
  count: number;
  lastArrival: number;
}

/** Change tokens of alert buckets, by `bucketKey`. */
export type BucketTokens = Record<string, string>;

export interface AlertProgress {
  /** When a refresh last came to its end, on the server's clock. */
  checkedAt?: number;
  /** When one last ended with no broken index, or else when the first did. */
  unbrokenAt?: number;
  /** The threshold and the start of the period that are being watched. */
  minLevel: number;
  since: number;
  /** The buckets that have nothing left to add. */
  done: BucketTokens;
  /** The buckets that still have alerts to add, how many those are, and their period. */
  waiting: BucketTokens;
  remaining: number;
  remainingIn?: TimeWindow;
}

export interface PackageProgress {
  minSeverity: Preferences['inboxMinSeverity'];
  /** The token of the whole index, once every range is up to date. */
  changeToken?: string;
  /** Package names are cut into ranges. One has its token once it is up to date. */
  ranges: { from: string; changeToken?: string }[];
}

export interface InboxProgress {
  alerts: AlertProgress | null;
  packages: PackageProgress | null;
}

export interface InboxFilter {
  state: InboxState;
  kind?: InboxRef['kind'];
  limit: number;
}

export interface InboxListing extends InboxFilter {
  rows: InboxRow[];
  /** How many items of each kind are in this state. */
  counts: Record<InboxRef['kind'], number>;
  progress: AlertProgress | null;
}

/** What a refresh of the Inbox's alerts found, besides what it stored. */
export interface AlertCheck extends Warned {
  newestAlertAt?: number;
}
