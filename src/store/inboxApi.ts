import type { Db } from '../services/storage/database';
import {
  countOpen,
  countReviewedAlertsBefore,
  readItem,
} from '../services/storage/inbox/items';
import { readReviewedPackages } from '../services/storage/inbox/packages';
import {
  readListing,
  readOpenAlerts,
  readRowAlerts,
} from '../services/storage/inbox/rows';
import { refreshAlerts } from '../services/workflows/inbox/refreshAlerts';
import { refreshPackages } from '../services/workflows/inbox/refreshPackages';
import type { Warned } from '../types/dataWarning';
import type { AlertCheck, OpenAlerts, PackageProgress } from '../types/inbox';
import type { PackageKey } from '../types/vulnerability';
import { fromWorkflow } from './fromWorkflow';
import { fromDatabase, localApi } from './localApi';
import { remoteApi } from './remoteApi';

export const {
  useInboxListingQuery,
  useRowAlertsQuery,
  useOpenAlertsQuery,
  useOpenCountQuery,
  useOldReviewedAlertsQuery,
  useReviewedGroupsQuery,
  useInboxItemQuery,
} = localApi.injectEndpoints({
  endpoints: build => {
    const reading = <T, Arg = void>(read: (db: Db, arg: Arg) => Promise<T>) =>
      build.query<T, Arg>({
        queryFn: fromDatabase(read),
        providesTags: ['inbox'],
      });
    return {
      inboxListing: reading(readListing),
      rowAlerts: reading(readRowAlerts),
      openAlerts: reading<OpenAlerts[]>(readOpenAlerts),
      openCount: reading<number>(countOpen),
      oldReviewedAlerts: reading(countReviewedAlertsBefore),
      reviewedGroups: reading<PackageKey[]>(readReviewedPackages),
      inboxItem: reading(readItem),
    };
  },
});

/** The thresholds are the arguments, and a result goes as soon as its threshold is changed. */
export const { useAlertRefreshQuery, usePackageRefreshQuery } =
  remoteApi.injectEndpoints({
    endpoints: build => ({
      alertRefresh: build.query<AlertCheck, number>({
        queryFn: fromWorkflow(refreshAlerts),
        keepUnusedDataFor: 0,
      }),
      packageRefresh: build.query<Warned, PackageProgress['minSeverity']>({
        queryFn: fromWorkflow(refreshPackages),
        keepUnusedDataFor: 0,
      }),
    }),
  });
