import { windowEndingAt } from '../rules/time';
import type {
  AlertDetail,
  AlertPage,
  AlertRef,
  TimeWindow,
} from '../types/alert';
import type { ListView } from '../types/savedView';
import {
  byCursor,
  type Dated,
  fromIndexer,
  pageFromIndexer,
  type PageStart,
  remoteApi,
} from './remoteApi';

export interface WindowedPage extends AlertPage, Dated {
  window: TimeWindow;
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
        ListView<'alerts'> & { clockCorrection: number },
        WindowedStart
      >({
        infiniteQueryOptions: {
          ...byCursor,
          getNextPageParam: ({ next, window }) =>
            next ? { from: next, window } : undefined,
        },
        queryFn: pageFromIndexer(
          async (indexer, { queryArg, pageParam }, signal, clock) => {
            const { filters, sort } = queryArg;
            const window =
              pageParam.window ??
              filters.window ??
              windowEndingAt(clock.now(), filters.range);
            const page = await indexer.searchAlerts(
              { ...filters, window },
              sort,
              pageParam.from,
              signal,
            );
            return { ...page, window };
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
