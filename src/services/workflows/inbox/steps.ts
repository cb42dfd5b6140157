import type { IndexerClient } from '../../../types/indexerClient';
import { delay } from '../../../utils/async';
import type { Db } from '../../storage/database';
import type { Runtime } from '../runtime';

/** A server that hangs for another screen must not stop the Inbox. */
const LONGEST_WAIT_MS = 2000;

/** The two kinds of step in a refresh. Each request first lets the screen in front finish its own. */
const stepsOf = (
  { clients, database, requestScope }: Runtime,
  signal?: AbortSignal,
) => ({
  async ask<T>(
    read: (indexer: IndexerClient, inner: AbortSignal) => Promise<T>,
  ): Promise<T> {
    // Queries that start in the same render get a moment to begin.
    await delay(0, signal);
    await clients.whenIdle(LONGEST_WAIT_MS);
    return clients.withIndexer(read, signal);
  },
  store: (write: (db: Db) => Promise<void>) =>
    requestScope.run(inner => database.write(['inbox'], write, inner), signal),
});

export type Steps = ReturnType<typeof stepsOf>;

/** Runs a refresh as one job of the request scope, so that no step of it outlives a change of connection. */
export const inSteps = <T>(
  runtime: Runtime,
  signal: AbortSignal | undefined,
  refresh: (steps: Steps) => Promise<T>,
) =>
  runtime.requestScope.run(inner => refresh(stepsOf(runtime, inner)), signal);
