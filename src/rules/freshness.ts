import { millisecondsInMinute } from 'date-fns/constants';
import type { EndpointName } from '../types/transport';

interface Freshness {
  /** The server whose state applies to this data. */
  server?: EndpointName;
  /** Minutes after which it reloads when the user returns to it. */
  reloadAfter: number;
  /** Minutes after which it is shown as old. */
  oldAfter: number;
}

const STALE_TIMES = {
  managerStatus: { server: 'manager', reloadAfter: 1, oldAfter: 5 },
  hosts: { server: 'manager', reloadAfter: 1, oldAfter: 5 },
  largeFleet: { server: 'manager', reloadAfter: 5, oldAfter: 5 },
  hostDetails: { reloadAfter: 15, oldAfter: 15 },
  hostHistory: { server: 'indexer', reloadAfter: 5, oldAfter: 60 },
  inventory: { reloadAfter: 5, oldAfter: 60 },
  indexerStatus: { server: 'indexer', reloadAfter: 1, oldAfter: 5 },
  alerts: { server: 'indexer', reloadAfter: 5, oldAfter: 5 },
  alertDetail: { reloadAfter: Infinity, oldAfter: Infinity },
  vulnerabilities: { server: 'indexer', reloadAfter: 1, oldAfter: 30 },
  inbox: { server: 'indexer', reloadAfter: 1, oldAfter: 5 },
} satisfies Record<string, Freshness>;

/** A reload drops all but the first page, so a list that was scrolled further waits this long. */
export const RELOAD_SCROLLED_AFTER = 30;

export type DataKind = keyof typeof STALE_TIMES;

export const freshnessOf = (kind: DataKind): Freshness => STALE_TIMES[kind];

/** A time far in the future counts too, because it means that the clock was set back. */
export const isOlderThan = (
  minutes: number,
  fetchedAt: number | undefined,
  now: number,
): boolean =>
  fetchedAt !== undefined &&
  Math.abs(now - fetchedAt) > minutes * millisecondsInMinute;
