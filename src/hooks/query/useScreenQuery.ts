import { useIsFocused } from '@react-navigation/native';
import { queryFailure } from '../../store/fromWorkflow';
import { remoteApi } from '../../store/remoteApi';
import type { Failure } from '../../types/failure';
import { msSince } from '../../utils/clock';
import { useOnBecomeTrue } from '../ui/useOnBecomeTrue';
import { useRuntime, useStoreDispatch, useStoreState } from './useApp';
import { useCanFetch } from './useCanFetch';

const OFFLINE: Failure = { kind: 'offline' };

/** What a screen needs to show a read from a server. With neither data nor failure, it is loading. */
export interface QueryResult<T> {
  /** The last answer for the current argument. It stays when a refresh fails. */
  data?: T;
  fetchedAt?: number;
  failure?: Failure;
  fetching: boolean;
  /** For the user's own taps and pulls only: it lets a rejected login be tried again. */
  refresh(): void;
}

export interface RemoteQuery<T> {
  currentData?: T;
  error?: Parameters<typeof queryFailure>[0];
  fulfilledTimeStamp?: number;
  requestId?: string;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

export interface QueryOptions {
  /** Data older than this is reloaded when the user returns to the screen or the app. */
  staleAfterMs?: number;
  /** Lets the request finish after the user has left the screen, because more depends on it. */
  keepRunning?: boolean;
}

export const isStale = (fetchedAt: number | undefined, afterMs: number) =>
  fetchedAt !== undefined && msSince(fetchedAt) > afterMs;

/**
 * Gives a `remoteApi` query the life that every screen wants. It reloads when the user or the network
 * returns and its data is stale or failed, is cancelled when the user leaves, and never polls.
 */
export function useScreenQuery<T>(
  query: RemoteQuery<T>,
  { staleAfterMs = 60_000, keepRunning = false }: QueryOptions = {},
): QueryResult<T> {
  const { clients } = useRuntime();
  const dispatch = useStoreDispatch();
  const offline = useStoreState(({ status }) => status.network === 'none');
  const focused = useIsFocused();
  const canFetch = useCanFetch();

  const { isFetching, isUninitialized, fulfilledTimeStamp: fetchedAt } = query;
  const idle = !isFetching && !isUninitialized;
  const outcome = idle && query.error ? queryFailure(query.error) : undefined;
  const interrupted =
    outcome?.kind === 'cancelled' || outcome?.kind === 'offline';
  const failure = interrupted ? undefined : outcome;

  useOnBecomeTrue(canFetch && interrupted, query.refetch);
  useOnBecomeTrue(canFetch, () => {
    const stale = isStale(fetchedAt, staleAfterMs);
    if (idle && !interrupted && (failure || stale)) {
      query.refetch();
    }
  });
  // Only at the moment of leaving: a later request may be another screen's, for the same query.
  useOnBecomeTrue(!focused && !keepRunning, () => {
    dispatch(remoteApi.util.getRunningQueriesThunk())
      .find(({ requestId }) => requestId === query.requestId)
      ?.abort();
  });

  return {
    data: query.currentData,
    fetchedAt,
    failure: offline ? OFFLINE : failure,
    fetching: isFetching,
    refresh() {
      clients.allowLoginAfter(failure);
      if (idle) {
        query.refetch();
      }
    },
  };
}
