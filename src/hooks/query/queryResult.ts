import { distinctWarnings } from '../../rules/failures';
import { queryFailure } from '../../store/fromWorkflow';
import type { DataWarning, Warned } from '../../types/dataWarning';
import type { Failure } from '../../types/failure';

/** What a screen needs to show a read. With neither data nor failure, it is loading. */
export interface QueryResult<T> extends Warned {
  /** The last answer for the current argument. It stays when a refresh fails. */
  data?: T;
  /** When its oldest part was read, on the server's clock. */
  fetchedAt?: number;
  /** The data is past its stale time, or could not be refreshed. */
  old: boolean;
  /** Where there is data, it stays during a retry, until new data arrives. */
  failure?: Failure;
  fetching: boolean;
  /** For the user's own taps and pulls only: it lets a rejected login be tried again. */
  refresh(): void;
  /** Present while a list has further pages. */
  more?: MorePages;
}

export interface MorePages {
  loading: boolean;
  /** The result's failure belongs to a further page, so the rows shown are good but not all. */
  failed: boolean;
  load(): void;
  retry(): void;
}

/** The same read, with data that was derived from its own. */
export const withData = <T>(
  result: QueryResult<unknown>,
  data: T | undefined,
): QueryResult<T> => ({ ...result, data });

export const warningsOf = (parts: readonly unknown[] = []): DataWarning[] =>
  distinctWarnings(
    parts.flatMap(part => (part as Warned | null)?.warnings ?? []),
  );

/** The same read, with the warnings of others too. */
export const withWarningsOf = <Result extends Warned>(
  result: Result,
  ...others: Warned[]
): Result => ({
  ...result,
  warnings: warningsOf([result, ...others]),
});

/** The same read, whose refresh also does these. */
export const alsoOnRefresh = <T>(
  result: QueryResult<T>,
  ...actions: ((() => void) | undefined)[]
): QueryResult<T> => ({
  ...result,
  refresh: () => [result.refresh, ...actions].forEach(act => act?.()),
});

/** The first result's data, as old as the oldest of them all. It fails, loads and refreshes with each. */
export function joinResults<T>(
  first: QueryResult<T>,
  ...others: QueryResult<unknown>[]
): QueryResult<T> {
  const all = [first, ...others];
  const times = all.flatMap(({ fetchedAt }) => fetchedAt ?? []);
  return {
    ...alsoOnRefresh(first, ...others.map(({ refresh }) => refresh)),
    fetchedAt: times.length > 0 ? Math.min(...times) : undefined,
    warnings: warningsOf(all),
    old: all.some(({ old }) => old),
    failure: all.find(({ failure }) => failure)?.failure,
    fetching: all.some(({ fetching }) => fetching),
  };
}

/** The part of an RTK Query hook's result that the app uses. */
export interface StoreQuery<T> {
  currentData?: T;
  error?: Parameters<typeof queryFailure>[0];
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
  requestId?: string;
  isFetching: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

/** A read of the database. It reloads after every write, so it is never old. */
export const storedResult = <T>(query: StoreQuery<T>): QueryResult<T> => ({
  data: query.currentData,
  old: false,
  failure: query.error && queryFailure(query.error),
  fetching: query.isFetching,
  refresh: query.refetch,
});
