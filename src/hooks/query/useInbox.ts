import { useMemo } from 'react';
import { allAmong } from '../../rules/vulnerabilities';
import {
  useInboxRefreshQuery,
  useReviewCheckQuery,
  useReviewedGroupsQuery,
} from '../../store/inboxApi';
import type { InboxRefresh } from '../../types/inbox';
import type { PackageKey } from '../../types/vulnerability';
import type { QueryResult } from './queryResult';
import { useClockCorrection } from './useClock';
import { useScreenQuery } from './useScreenQuery';

/** Fills the Inbox. Screens that use it share one refresh, which carries on when the user leaves. */
export const useInboxRefresh = (): QueryResult<InboxRefresh> =>
  useScreenQuery(useInboxRefreshQuery(useClockCorrection()), 'inbox', {
    keepRunning: true,
  });

/** Reopens the reviewed groups that have a new CVE. It carries on when the user opens a detail. */
export const useReviewCheck = (): QueryResult<null> =>
  useScreenQuery(useReviewCheckQuery(), 'inbox', { keepRunning: true });

/** A test of whether all of some groups are reviewed. Absent until the marks have been read. */
export function useReviewed(): ((groups: PackageKey[]) => boolean) | undefined {
  const { data } = useReviewedGroupsQuery();
  return useMemo(() => data && allAmong(data), [data]);
}
