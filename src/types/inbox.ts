import type { AlertBand, AlertRef, TimeWindow } from './alert';
import type { Failure } from './failure';
import type { PackageKey, Severity } from './vulnerability';

export type InboxState = 'open' | 'reviewed';

export interface InboxRef {
  kind: 'alert' | 'cveGroup';
  /** An alert's document id, or `package@version`. */
  refKey: string;
}

/** What an item needs to be shown and opened without a server. */
export type InboxSubject =
  | { alert: AlertRef; ruleId?: string; level?: number; host?: string }
  | { group: PackageKey };

/** The part of an item that describes its alert or group. */
export interface InboxFacts extends InboxRef {
  title: string;
  /** Null when the item was made without the server's record. */
  severity: Severity | AlertBand | null;
  subject: InboxSubject;
  /** Items that share it are shown as one row. */
  rowKey: string;
  /** An alert's own time. For a group, when it was added, rated anew or reopened. */
  happenedAt: number;
}

export interface InboxItem extends InboxFacts {
  id: string;
  state: InboxState;
  source: 'auto' | 'manual';
  createdAt: string;
  reviewedAt: string | null;
  /** When a new CVE ended the group's review. */
  reopenedAt: string | null;
}

/** A group, or the alerts of one rule and host: the newest one's facts, at the highest severity. */
export interface InboxRow extends Omit<InboxItem, 'id' | 'source'> {
  count: number;
  /** The arrival number of the last item stored in it, so that later ones are left out of its review. */
  lastArrival: number;
}

/** What a group's review covers. */
export interface Coverage {
  /** Null until they have been fetched. Meanwhile `coversUntil` stands for them. */
  cveIds: string[] | null;
  coversUntil: number | null;
  /** The group's stamp when its CVEs were last compared. */
  stamp: string | null;
}

/** What the refreshes so far have established. */
export interface InboxProgress {
  alertsCheckedAt: number | null;
  /** The level from which that refresh took alerts. */
  minLevel: number | null;
  /** How many alerts it had to leave out. */
  remaining: number;
  /** A period that no refresh looked at. It stays until the user dismisses it. */
  unchecked: TimeWindow | null;
  /** The latest detection that the indexer held at the last refresh of vulnerabilities. */
  findingsUntil: number | null;
}

export interface InboxListing {
  state: InboxState;
  rows: InboxRow[];
  progress: InboxProgress;
}

export interface InboxRefresh {
  checkedAt: number;
  /** The half that could not be read. The other one was stored. */
  skipped?: { subject: 'alerts' | 'vulnerabilities'; failure: Failure };
}
