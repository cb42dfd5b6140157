import { hidesData } from '../../rules/failures';
import { isReturningFromRestart } from '../../rules/hosts/status';
import { SEVERITIES } from '../../rules/severity';
import { dayKeyOf, windowEndingAt } from '../../rules/time';
import type { AgentCounts } from '../../types/agent';
import type { ServerClock } from '../../types/connection';
import type { AlertTally, Reading } from '../../types/dashboard';
import type { DayKey, SnapshotValues } from '../../types/history';
import type { IndexerClient } from '../../types/indexerClient';
import type { ManagerClient } from '../../types/managerClient';
import type { Preferences } from '../../types/preferences';
import type { Severity } from '../../types/vulnerability';
import { failureOf } from '../../utils/failure';
import type { Db } from '../storage/database';
import {
  addGroupHistory,
  fillSnapshot,
  hasGroupHistory,
  pruneHistory,
  readSnapshot,
} from '../storage/history';
import { writePreferences } from '../storage/preferences';
import type { Runtime } from './runtime';

const HIGH_LEVEL = 12;
const HOST_NAMES = 10;
const LATEST_DROPS = 20;

/**
 * Fills in one tile's share of the day on which it was read, and asks a server only for what that
 * day still lacks. It rejects only when the database does.
 */
export type Recorder<T> = (
  runtime: Runtime,
  reading: Reading<T>,
  signal?: AbortSignal,
) => Promise<void>;

/** What a server did not give stays unknown, and the next refresh asks again. */
function leaveUnknown(error: unknown): void {
  const { kind } = failureOf(error);
  if (kind === 'storage' || kind === 'storageFull') {
    throw error;
  }
}

/** The earlier of the device's day and the server's. With only one clock to go by, there is none. */
const certainDay = (clock: ServerClock) =>
  clock.lead.current() === undefined
    ? undefined
    : dayKeyOf(Math.min(clock.now(), Date.now()));

function historyOf({ database, clock }: Runtime, date: DayKey) {
  const write = (add: (db: Db) => Promise<void>, signal: AbortSignal) =>
    database.write(
      ['history'],
      async db => {
        await add(db);
        await pruneHistory(db, certainDay(clock));
      },
      signal,
    );

  return {
    write,
    lacks: async (field: keyof SnapshotValues) =>
      ((await database.read(db => readSnapshot(db, date)))?.[field] ?? null) ===
      null,
    fill: (values: SnapshotValues, signal: AbortSignal) =>
      write(db => fillSnapshot(db, date, values), signal),
  };
}

/** Whether the counts were taken while hosts were still returning from a manager restart. */
async function takenMidRestart(
  manager: ManagerClient,
  counts: AgentCounts,
  signal: AbortSignal,
): Promise<boolean> {
  const expected = Math.min(counts.disconnected, LATEST_DROPS);
  if (expected === 0) {
    return false;
  }
  const dropped = await manager.latestDisconnected(expected, signal);
  // With fewer, some have come back in the moment since the count.
  return (
    dropped.length < expected ||
    dropped.some(host => isReturningFromRestart(host, counts))
  );
}

export const recordAgents: Recorder<AgentCounts> = async (
  runtime,
  { value: counts, at },
  outer,
) => {
  const day = historyOf(runtime, dayKeyOf(at));
  await runtime.clients
    .withManager(async (manager, signal) => {
      if (await day.lacks('agentsActive')) {
        const known = {
          agentsActive: counts.active,
          agentsDisconnected: counts.disconnected,
        };
        const doubtful = await takenMidRestart(manager, counts, signal);
        await day.fill(doubtful ? {} : known, signal);
      }
    }, outer)
    .catch(leaveUnknown);
};

export const recordAlerts: Recorder<AlertTally> = async (
  runtime,
  { value: tally, at },
  outer,
) => {
  const day = historyOf(runtime, dayKeyOf(at));
  const period = windowEndingAt(at, '24h');
  await runtime.clients
    .withIndexer(async (indexer, signal) => {
      if (await day.lacks('alertsTotal')) {
        const { bands, warnings } =
          tally.range === '24h'
            ? tally
            : await indexer.alertCounts(period, signal);
        if (warnings?.some(hidesData)) {
          return;
        }
        const from = (level: number) =>
          bands.reduce(
            (sum, { minLevel, count }) => sum + (minLevel >= level ? count : 0),
            0,
          );
        await day.fill(
          { alertsTotal: from(0), alertsHigh: from(HIGH_LEVEL) },
          signal,
        );
      }
      if (await day.lacks('topHosts')) {
        await day.fill(
          { topHosts: await indexer.topHosts(period, signal) },
          signal,
        );
      }
    }, outer)
    .catch(leaveUnknown);
};

/** The first page by severity, which is 50 groups. */
async function mostSevereGroups(indexer: IndexerClient, signal: AbortSignal) {
  const { items, warnings } = await indexer.searchVulns(
    { by: 'package', sort: { field: 'severity', dir: 'desc' } },
    undefined,
    signal,
  );
  if (warnings?.some(hidesData)) {
    return [];
  }
  const groups = items.filter(group => group.by === 'package');
  const keys = groups.map(({ key }) => key);
  const names = await indexer.hostNames(keys, HOST_NAMES, signal);
  return groups.map(({ key, cveCount, hostCount }, place) => ({
    key,
    hostCount,
    cveCount,
    hostNames: names[place] ?? [],
  }));
}

export const recordVulnerabilities: Recorder<Record<Severity, number>> = async (
  runtime,
  { value: counts, at },
  outer,
) => {
  const date = dayKeyOf(at);
  const day = historyOf(runtime, date);
  await runtime.clients
    .withIndexer(async (indexer, signal) => {
      if (await day.lacks('vulnCritical')) {
        const values = {
          vulnCritical: counts.Critical,
          vulnHigh: counts.High,
          vulnMedium: counts.Medium,
          vulnLow: counts.Low,
        };
        await day.fill(values, signal);
      }
      if (
        SEVERITIES.some(severity => counts[severity] > 0) &&
        !(await runtime.database.read(db => hasGroupHistory(db, date)))
      ) {
        const groups = await mostSevereGroups(indexer, signal);
        await day.write(db => addGroupHistory(db, date, groups), signal);
      }
    }, outer)
    .catch(leaveUnknown);
};

/** Stores when each kind of count was last read, for the trend to show in a later launch. */
export const noteRefresh = (
  { requestScope, database }: Runtime,
  times: Pick<Preferences, 'lastRefresh' | 'countsReadAt'>,
) =>
  requestScope.run(signal =>
    database.write(['preferences'], db => writePreferences(db, times), signal),
  );
