import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useState } from 'react';
import { sameView } from '../rules/savedViews';
import {
  useAlertListInfiniteQuery,
  type WindowedPage,
} from '../store/alertsApi';
import type { Alert } from '../types/alert';
import type { ListView } from '../types/savedView';
import type { ListControl } from './useListView';
import { usePaged, type Paged } from './usePaged';
import { useRuntime } from './useRuntime';

export interface AlertPages extends Paged<Alert> {
  /** It has the total, and the period that the rows cover. */
  firstPage?: WindowedPage;
}

/** Refreshing an exact period starts another query. Its rows stay until that one has answered. */
interface Leftover {
  until: ListView<'alerts'>;
  pages: WindowedPage[];
}

/** A reload can replace every row, so reading one alert for a while must not cause one. */
const STALE_AFTER_MS = minutesToMilliseconds(5);

export function useAlertPages({
  view,
  filter,
}: ListControl<'alerts'>): AlertPages {
  const { link } = useRuntime();
  const query = useAlertListInfiniteQuery(view);
  const [leftover, setLeftover] = useState<Leftover>();
  if (leftover && (query.currentData || !sameView(leftover.until, view))) {
    setLeftover(undefined);
  }

  const shown = query.currentData ?? leftover;
  const firstPage = shown?.pages[0];
  const paged = usePaged(
    {
      ...query,
      currentData: shown,
      hasNextPage: shown?.pages.at(-1)?.next !== undefined,
    },
    { staleAfterMs: STALE_AFTER_MS },
  );

  function refresh() {
    if (!view.filters.window || !shown) {
      paged.refresh();
      return;
    }
    const filters = { ...view.filters, window: undefined };
    link.allowLoginAfter(paged.failure);
    setLeftover({ until: { ...view, filters }, pages: shown.pages });
    filter({ window: undefined });
  }

  return { ...paged, firstPage, fetchedAt: firstPage?.asOf, refresh };
}
