import { useMemo } from 'react';
import type { Page } from '../types/paging';
import {
  useLive,
  type Live,
  type LiveOptions,
  type RemoteQuery,
} from './useLive';
import { useRuntime } from './useRuntime';

/** The state of a list's further pages. */
export interface More {
  loading: boolean;
  /** The list's failure belongs to a further page, so the rows shown are good but not all. */
  failed: boolean;
  load(): void;
  retry(): void;
}

export interface Paged<Item> extends Live<Item[]> {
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

/** `useLive` for an infinite query. */
export function usePaged<Item>(
  query: PagedQuery<Item>,
  options?: LiveOptions,
): Paged<Item> {
  const { link } = useRuntime();
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);
  const extending = query.direction === 'forward';
  const failed = extending && !query.isFetching && query.error !== undefined;

  const live = useLive(
    {
      ...query,
      currentData: items,
      refetch: () => (failed ? query.fetchNextPage() : query.refetch()),
    },
    extending ? { ...options, staleAfterMs: PAGES_KEPT_MS } : options,
  );

  return {
    ...live,
    fetching: live.fetching && !extending,
    refresh() {
      link.allowLoginAfter(live.failure);
      query.refetch();
    },
    more: query.hasNextPage
      ? {
          loading: live.fetching,
          failed,
          load: () => !live.fetching && !live.failure && query.fetchNextPage(),
          retry: live.refresh,
        }
      : undefined,
  };
}
