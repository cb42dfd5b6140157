import { useMemo, useState } from 'react';
import { useStoreState } from '../../hooks/query/useApp';
import { useClockCorrection } from '../../hooks/query/useClock';
import { usePagedQuery } from '../../hooks/query/useScreenQuery';
import { sameView } from '../../rules/savedViews';
import {
  useAlertListInfiniteQuery,
  type WindowedPage,
} from '../../store/alertsApi';
import type { ListView } from '../../types/savedView';
import type { ListControl } from '../views/useListView';

/** Leaving a count's period starts another query. The old rows stay until that one has answered. */
interface PreviousPages {
  until: ListView<'alerts'>;
  pages: WindowedPage[];
}

/**
 * The rows of an alert list, and its control. A list opened from a Dashboard count keeps that
 * count's exact period. Any new query, by a refresh or by another filter, runs to now.
 */
export function useAlertPages(control: ListControl<'alerts'>) {
  const { view } = control;
  const { window: period } = view.filters;
  const counted = period?.counted ? period : undefined;
  const serverLead = useStoreState(({ clock }) => clock.serverLead);
  const query = useAlertListInfiniteQuery({
    ...view,
    clockCorrection: useClockCorrection(),
  });

  const [previous, setPrevious] = useState<PreviousPages>();
  if (previous && (query.currentData || !sameView(previous.until, view))) {
    setPrevious(undefined);
  }

  const fetched = (query.currentData ?? previous)?.pages;
  // Rows that end where a count did are as old as that count.
  const pages = useMemo(
    () =>
      counted
        ? fetched?.map(page => ({
            ...page,
            fetchedAt: Math.min(page.fetchedAt, counted.to - serverLead),
          }))
        : fetched,
    [fetched, counted, serverLead],
  );

  const runToNow = () => counted && control.filter({ window: undefined });

  function refetch() {
    if (counted && pages) {
      const filters = { ...view.filters, window: undefined };
      setPrevious({ until: { ...view, filters }, pages });
      runToNow();
    } else {
      query.refetch();
    }
  }

  return {
    alerts: usePagedQuery(
      { ...query, currentData: pages && { pages }, refetch },
      'alerts',
    ),
    /** It has the total, and the period that the rows cover. */
    firstPage: pages?.[0],
    control: {
      ...control,
      filter(changes) {
        runToNow();
        control.filter(changes);
      },
      sortBy(sort) {
        runToNow();
        control.sortBy(sort);
      },
    } satisfies ListControl<'alerts'>,
    /** A period that the user chose, which the screen names. */
    namedPeriod: counted ? undefined : period,
  };
}
