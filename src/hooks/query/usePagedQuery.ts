import { useMemo } from 'react';
import type { Page } from '../../types/paging';
import { useRuntime } from './useApp';
import {
  type QueryOptions,
  type QueryResult,
  type RemoteQuery,
  useScreenQuery,
} from './useScreenQuery';

/** The state of a list's further pages. */
export interface More {
  loading: boolean;
  /** The list's failure belongs to a further page, so the rows shown are good but not all. */
  failed: boolean;
  load(): void;
  retry(): void;
}

export interface PagedResult<Item> extends QueryResult<Item[]> {
  /** Absent once the last page is in. */
  more?: More;
}

interface PagedQuery<Item> extends RemoteQuery<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  direction?: 'forward' | 'backward';
  fetchNextPage(): unknown;
}

/** A reload drops all but the first page, so coming back from a detail must not cause one. */
const PAGES_KEPT_MS = 30 * 60_000;

/** `useScreenQuery` for an infinite query. */
export function usePagedQuery<Item>(
  query: PagedQuery<Item>,
  options?: QueryOptions,
): PagedResult<Item> {
  const { clients } = useRuntime();
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const extending = query.direction === 'forward';
  const failed = extending && !query.isFetching && query.error !== undefined;

  const result = useScreenQuery(
    {
      ...query,
      currentData: items,
      refetch: () => (failed ? query.fetchNextPage() : query.refetch()),
    },
    extending ? { ...options, staleAfterMs: PAGES_KEPT_MS } : options,
  );

  return {
    ...result,
    fetching: result.fetching && !extending,
    refresh() {
      clients.allowLoginAfter(result.failure);
      query.refetch();
    },
    more: query.hasNextPage
      ? {
          loading: result.fetching,
          failed,
          load: () =>
            !result.fetching && !result.failure && query.fetchNextPage(),
          retry: result.refresh,
        }
      : undefined,
  };
}
