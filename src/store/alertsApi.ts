import { windowEndingAt } from '../rules/time';
import type {
  AlertDetail,
  AlertPage,
  AlertRef,
  TimeWindow,
} from '../types/alert';
import type { ListView } from '../types/savedView';
import { byCursor, fromIndexer, type PageStart, remoteApi } from './remoteApi';

export interface WindowedPage extends AlertPage {
  window: TimeWindow;
  /** Later alerts are not in the list. */
  asOf: number;
}

interface WindowedStart extends PageStart {
  window?: TimeWindow;
}

export const { useAlertListInfiniteQuery, useAlertDetailQuery } =
  remoteApi.injectEndpoints({
    endpoints: build => ({
      // The first page fixes the window and hands it on. As it is no part of the argument, a
      // refresh moves it without dropping the rows that are showing.
      alertList: build.infiniteQuery<
        WindowedPage,
        ListView<'alerts'>,
        WindowedStart
      >({
        infiniteQueryOptions: {
          ...byCursor,
          getNextPageParam: ({ next, window }) =>
            next ? { from: next, window } : undefined,
        },
        queryFn: fromIndexer(
          async (indexer, { queryArg, pageParam }, signal) => {
            const { filters, sort } = queryArg;
            const now = Date.now();
            const window =
              pageParam.window ??
              filters.window ??
              windowEndingAt(now, filters.range);
            const page = await indexer.searchAlerts(
              { ...filters, window },
              sort,
              pageParam.from,
              signal,
            );
            return { ...page, window, asOf: window.endsNow ? now : window.to };
          },
        ),
      }),
      alertDetail: build.query<AlertDetail | null, AlertRef>({
        queryFn: fromIndexer(
          async (indexer, ref, signal) =>
            (await indexer.alert(ref, signal)) ?? null,
        ),
      }),
    }),
  });
