import { useMemo } from 'react';
import { allAmong } from '../rules/reviewedRows';
import { useReviewedGroupsQuery } from '../store/inboxApi';
import type { PackageKey } from '../types/vulnerability';

/** A test of whether all of some groups are reviewed. Absent until the marks have been read. */
export function useReviewed(): ((groups: PackageKey[]) => boolean) | undefined {
  const { data } = useReviewedGroupsQuery();
  return useMemo(() => data && allAmong(data), [data]);
}
