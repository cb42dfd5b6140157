import { readGroupReviews } from '../services/storage/groupReviews';
import {
  countOpen,
  readStanding,
  type Standing,
} from '../services/storage/inboxItems';
import { readProgress } from '../services/storage/inboxProgress';
import { readRows } from '../services/storage/inboxRows';
import { checkReviews } from '../services/workflows/checkReviews';
import { refreshInbox } from '../services/workflows/refreshInbox';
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
  useStandingQuery,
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
    standing: build.query<Standing, InboxRef>({
      queryFn: fromDatabase(readStanding),
      providesTags: ['inbox'],
    }),
  }),
});

export const { useInboxRefreshQuery, useReviewCheckQuery } =
  remoteApi.injectEndpoints({
    endpoints: build => ({
      inboxRefresh: build.query<InboxRefresh, void>({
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
