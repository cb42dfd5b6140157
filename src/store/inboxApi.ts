import { readGroupReviews } from '../services/storage/inbox/groupReviews';
import {
  countOpen,
  readReviewStatus,
  type ReviewStatus,
} from '../services/storage/inbox/items';
import { readProgress } from '../services/storage/inbox/progress';
import { readRows } from '../services/storage/inbox/rows';
import { checkReviews } from '../services/workflows/inbox/checkReviews';
import { refreshInbox } from '../services/workflows/inbox/refreshInbox';
import type {
  InboxListing,
  InboxRef,
  InboxRefresh,
  InboxState,
} from '../types/inbox';
import type { PackageKey } from '../types/vulnerability';
import { fromWorkflow } from './fromWorkflow';
import { fromDatabase, localApi } from './localApi';
import { remoteApi } from './remoteApi';

export const {
  useInboxListingQuery,
  useOpenCountQuery,
  useReviewedGroupsQuery,
  useReviewStatusQuery,
} = localApi.injectEndpoints({
  endpoints: build => ({
    inboxListing: build.query<
      InboxListing,
      { state: InboxState; limit: number }
    >({
      queryFn: fromDatabase(async (db, { state, limit }) => ({
        state,
        rows: await readRows(db, state, limit),
        progress: await readProgress(db),
      })),
      providesTags: ['inbox'],
    }),
    openCount: build.query<number, void>({
      queryFn: fromDatabase(countOpen),
      providesTags: ['inbox'],
    }),
    reviewedGroups: build.query<PackageKey[], void>({
      queryFn: fromDatabase(async db =>
        (await readGroupReviews(db)).map(({ group }) => group),
      ),
      providesTags: ['inbox'],
    }),
    reviewStatus: build.query<ReviewStatus, InboxRef>({
      queryFn: fromDatabase(readReviewStatus),
      providesTags: ['inbox'],
    }),
  }),
});

export const { useInboxRefreshQuery, useReviewCheckQuery } =
  remoteApi.injectEndpoints({
    endpoints: build => ({
      inboxRefresh: build.query<InboxRefresh, number>({
        queryFn: fromWorkflow((runtime, _, signal) =>
          refreshInbox(runtime, signal),
        ),
      }),
      reviewCheck: build.query<null, void>({
        queryFn: fromWorkflow<void, null>((runtime, _, signal) =>
          checkReviews(runtime, signal).then(() => null),
        ),
      }),
    }),
  });
