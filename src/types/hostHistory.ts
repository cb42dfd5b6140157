import type { AbsenceReason, HostRef } from './agent';
import type { TimeWindow } from './alert';
import type { Warned } from './dataWarning';
import type { Failure } from './failure';

export type HistoryRange = '7d' | '30d';

/** One time that a host was disconnected. Times are epoch milliseconds. */
export interface Absence {
  /** Its last keep-alive, which is when the absence began. Alerts do not tell it. */
  lastSeen?: number;
  /** The first and the last moment at which it is known to have been disconnected. */
  noticedAt: number;
  stillDownAt: number;
  reason?: AbsenceReason;
  /** The first sign of life after it. The return itself is recorded nowhere. */
  backBy?: number;
}

/** All that the indexer holds about one host's connection. Two records can be of the same absence. */
export interface ConnectionRecords extends Warned {
  period: TimeWindow;
  absences: Absence[];
  /** When its agent started. */
  starts: number[];
  /** Moments at which it sent an alert, or was listed as active. */
  signsOfLife: number[];
  managerStarts: number[];
  /** Some records could not be read, so there may have been more absences. */
  incomplete: boolean;
  /** Why the status snapshots were left out, if they were. */
  withoutSnapshots?: Failure;
}

export interface DropCounts extends Warned {
  /** Every host that went silent in the period. Clean stops are not counted. */
  hosts: (HostRef & { drops: number })[];
}

/** Alerts of a host with the same name under another ID. */
export interface OtherEnrolment {
  id: string;
  alerts: number;
}

export interface HostHistoryReads {
  /** Rejects when none of the sources can be read. */
  connectionRecords(
    host: HostRef,
    period: TimeWindow,
    signal?: AbortSignal,
  ): Promise<ConnectionRecords>;
  dropCounts(period: TimeWindow, signal?: AbortSignal): Promise<DropCounts>;
  otherEnrolments(
    host: HostRef,
    period: TimeWindow,
    signal?: AbortSignal,
  ): Promise<OtherEnrolment[]>;
}
