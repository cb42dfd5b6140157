import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { useState } from 'react';
import { useRuntime } from '../../hooks/query/useApp';
import { useCanFetch } from '../../hooks/query/useCanFetch';
import {
  type PagedResult,
  usePagedQuery,
} from '../../hooks/query/usePagedQuery';
import { isStale } from '../../hooks/query/useScreenQuery';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { spansRange } from '../../rules/alerts';
import { sameView } from '../../rules/savedViews';
import {
  useAlertListInfiniteQuery,
  type WindowedPage,
} from '../../store/alertsApi';
import type { Alert } from '../../types/alert';
import type { ListView } from '../../types/savedView';
import type { ListControl } from '../views/useListView';

export interface AlertPages extends PagedResult<Alert> {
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
  const { clients } = useRuntime();
  const query = useAlertListInfiniteQuery(view);
  const [leftover, setLeftover] = useState<Leftover>();
  if (leftover && (query.currentData || !sameView(leftover.until, view))) {
    setLeftover(undefined);
  }

  const shown = query.currentData ?? leftover;
  const firstPage = shown?.pages[0];
  const paged = usePagedQuery(
    {
      ...query,
      currentData: shown,
      hasNextPage: shown?.pages.at(-1)?.next !== undefined,
    },
    { staleAfterMs: STALE_AFTER_MS },
  );

  const { window: period, range } = view.filters;

  function leavePeriod() {
    const filters = { ...view.filters, window: undefined };
    setLeftover(shown && { until: { ...view, filters }, pages: shown.pages });
    filter({ window: undefined });
  }

  // A period that passes for the range must move on with it. Any other is named on the screen.
  useOnBecomeTrue(useCanFetch(), () => {
    if (
      period &&
      spansRange(period, range) &&
      isStale(query.fulfilledTimeStamp, STALE_AFTER_MS)
    ) {
      leavePeriod();
    }
  });

  function refresh() {
    if (period && shown) {
      clients.allowLoginAfter(paged.failure);
      leavePeriod();
    } else {
      paged.refresh();
    }
  }

  return { ...paged, firstPage, fetchedAt: firstPage?.asOf, refresh };
}
