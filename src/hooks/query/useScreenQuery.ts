import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import {
  type DataKind,
  freshnessOf,
  isOlderThan,
  RELOAD_SCROLLED_AFTER,
} from '../../rules/freshness';
import { queryFailure } from '../../store/fromWorkflow';
import { type DatedPage, remoteApi } from '../../store/remoteApi';
import type { Failure } from '../../types/failure';
import { useOnBecomeTrue } from '../ui/useOnBecomeTrue';
import {
  type QueryResult,
  type StoreQuery,
  warningsOf,
  withWarningsOf,
} from './queryResult';
import { useRuntime, useStoreDispatch, useStoreState } from './useApp';
import { useCanFetch } from './useCanFetch';

const OFFLINE: Failure = { kind: 'offline' };

export interface QueryOptions {
  /** Lets the request finish after the user has left the screen, because more depends on it. */
  keepRunning?: boolean;
  /** Reloads once if the data is from before this time, such as that of the count that opened a list. */
  notOlderThan?: number;
}

/** The optional parts are those of an infinite query. */
export interface RemoteQuery<T> extends StoreQuery<T> {
  hasNextPage?: boolean;
  direction?: 'forward' | 'backward';
  fetchNextPage?(): unknown;
}

/**
 * Turns a `remoteApi` query into a screen's result. It reloads when the user or the network returns
 * and its data is stale or failed, is cancelled when the user leaves, and never polls.
 */
export function useScreenQuery<T>(
  query: RemoteQuery<T>,
  kind: DataKind,
  { keepRunning = false, notOlderThan = 0 }: QueryOptions = {},
): QueryResult<T> {
  const { clients } = useRuntime();
  const dispatch = useStoreDispatch();
  const { server, reloadAfter, oldAfter } = freshnessOf(kind);
  const { deviceTime, serverLead } = useStoreState(state => state.clock);
  const { network, networkChangedAt, serverFailures } = useStoreState(
    state => state.status,
  );
  const focused = useIsFocused();
  const canFetch = useCanFetch();

  const { currentData: data, fulfilledTimeStamp: readAt, isFetching } = query;
  const fetchedAt = readAt === undefined ? undefined : readAt + serverLead;
  const idle = !isFetching && !query.isUninitialized;
  const paging = query.direction === 'forward';
  const error = query.error && queryFailure(query.error);
  const interrupted = error?.kind === 'cancelled' || error?.kind === 'offline';
  const lastFailure =
    (server && serverFailures[server]) ?? (interrupted ? undefined : error);
  const shownFailure =
    idle || (data !== undefined && !paging) ? lastFailure : undefined;
  const failure = network === 'none' ? OFFLINE : shownFailure;
  const pageFailed = paging && idle && error !== undefined;

  const running = () =>
    dispatch(remoteApi.util.getRunningQueriesThunk()).find(
      ({ requestId }) => requestId === query.requestId,
    );
  const reloading = useRef(false);
  const tryAgain = () =>
    pageFailed && !reloading.current
      ? query.fetchNextPage?.()
      : query.refetch();

  function reloadIfNeeded() {
    const staleAfter = paging ? RELOAD_SCROLLED_AFTER : reloadAfter;
    if (idle && isOlderThan(staleAfter, readAt, Date.now())) {
      query.refetch();
    } else if (idle && (interrupted || lastFailure)) {
      tryAgain();
    }
  }

  const failedOnAnotherNetwork =
    lastFailure !== undefined &&
    (query.startedTimeStamp ?? 0) < networkChangedAt;
  useOnBecomeTrue(canFetch, reloadIfNeeded);
  useOnBecomeTrue(
    canFetch && idle && (interrupted || failedOnAnotherNetwork),
    reloadIfNeeded,
  );

  const caughtUpWith = useRef(0);
  useOnBecomeTrue(
    idle &&
      (fetchedAt ?? Infinity) < notOlderThan &&
      caughtUpWith.current !== notOlderThan,
    () => {
      caughtUpWith.current = notOlderThan;
      query.refetch();
    },
  );

  // Only at the moment of leaving: a later request may be another screen's, for the same query.
  useOnBecomeTrue(!focused && !keepRunning, () => running()?.abort());

  const byUser = (act: () => unknown) => () => {
    clients.allowLoginAfter(failure);
    act();
  };

  // RTK Query ignores a reload while a further page is loading, so that page is cancelled first.
  async function reload() {
    const page = paging ? running() : undefined;
    if (page) {
      reloading.current = true;
      page.abort();
      await page;
      reloading.current = false;
    }
    if (!query.isUninitialized) {
      query.refetch();
    }
  }

  return {
    data,
    warnings: warningsOf([data]),
    fetchedAt,
    old:
      data !== undefined &&
      ((failure !== undefined && !pageFailed) ||
        isOlderThan(oldAfter, readAt, deviceTime)),
    failure,
    fetching: isFetching && !paging,
    refresh: byUser(reload),
    more: query.hasNextPage
      ? {
          loading: isFetching,
          failed: pageFailed,
          load: () => idle && !failure && query.fetchNextPage?.(),
          retry: byUser(tryAgain),
        }
      : undefined,
  };
}

/** `useScreenQuery` for an infinite query. The list is as old as its first page. */
export function usePagedQuery<Item>(
  query: RemoteQuery<{ pages: DatedPage<Item>[] }>,
  kind: DataKind,
  options?: QueryOptions,
): QueryResult<Item[]> {
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  const result = useScreenQuery(
    {
      ...query,
      currentData: items,
      fulfilledTimeStamp: pages?.[0]?.fetchedAt,
      hasNextPage: pages?.at(-1)?.next !== undefined,
    },
    kind,
    options,
  );
  return withWarningsOf(result, ...(pages ?? []));
}
