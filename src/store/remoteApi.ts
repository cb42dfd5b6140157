import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ServerClock } from '../types/connection';
import type { Failure } from '../types/failure';
import type { IndexerClient } from '../types/indexerClient';
import type { ManagerClient } from '../types/managerClient';
import type { Cursor, Page } from '../types/paging';
import { fromWorkflow } from './fromWorkflow';

/** What the servers said. It is held only in memory, and dropped when the connection changes. */
export const remoteApi = createApi({
  reducerPath: 'remote',
  baseQuery: fakeBaseQuery<Failure>(),
  // Dropping a query that nobody shows is also what cancels its request.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export const fromManager = <Arg, T>(
  read: (manager: ManagerClient, arg: Arg, signal: AbortSignal) => Promise<T>,
) =>
  fromWorkflow<Arg, T>(({ clients }, arg, signal) =>
    clients.withManager((manager, inner) => read(manager, arg, inner), signal),
  );

type IndexerRead<Arg, T> = (
  indexer: IndexerClient,
  arg: Arg,
  signal: AbortSignal,
  clock: ServerClock,
) => Promise<T>;

export const fromIndexer = <Arg, T>(read: IndexerRead<Arg, T>) =>
  fromWorkflow<Arg, T>(({ clients, clock }, arg, signal) =>
    clients.withIndexer(
      (indexer, inner) => read(indexer, arg, inner, clock),
      signal,
    ),
  );

export interface Dated {
  /** On the device's clock. */
  fetchedAt: number;
}

export interface DatedPage<Item> extends Page<Item>, Dated {}

/** `fromIndexer` for one page. RTK Query keeps only the time of a list's latest page. */
export const pageFromIndexer = <Arg, T>(read: IndexerRead<Arg, T>) =>
  fromIndexer<Arg, T & Dated>(async (...given) => ({
    fetchedAt: Date.now(),
    ...(await read(...given)),
  }));

/** The page parameter of a list that a client pages by cursor. */
export interface PageStart {
  from?: Cursor;
}

/** `infiniteQueryOptions` for such a list. A refresh starts again from the first page. */
export const byCursor = {
  initialPageParam: {} as PageStart,
  getNextPageParam: ({ next }: Page<unknown>): PageStart | undefined =>
    next ? { from: next } : undefined,
  refetchCachedPages: false,
};
