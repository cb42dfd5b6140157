import { useMemo, useState } from 'react';
import {
  type QueryResult,
  storedResult,
  withData,
} from '../../hooks/query/queryResult';
import { useCanFetch } from '../../hooks/query/useCanFetch';
import { useReviewed } from '../../hooks/query/useInbox';
import { usePagedQuery } from '../../hooks/query/useScreenQuery';
import { useUnscannedWarning } from '../../hooks/query/useUnscannedAgents';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { admitsRows, packagesIn } from '../../rules/vulnerabilities';
import { useReviewedGroupsQuery } from '../../store/inboxApi';
import { useVulnListInfiniteQuery } from '../../store/vulnerabilitiesApi';
import type { ListView } from '../../types/savedView';
import type {
  PackageKey,
  VulnCriteria,
  VulnGroup,
} from '../../types/vulnerability';

/**
 * The reviewed groups to search with. A search starts again when they change, so they follow the
 * stored ones only when that can add rows: working down the list never loses the user's place.
 */
function useMarksToSearchWith(
  review: VulnCriteria['review'],
  stored?: PackageKey[],
): PackageKey[] | undefined {
  const [held, setHeld] = useState({ review, marks: stored });
  const outdated = useMemo(
    () =>
      held.review !== review ||
      (review && stored
        ? !held.marks || admitsRows(review, held.marks, stored)
        : false),
    [held, review, stored],
  );
  if (outdated) {
    setHeld({ review, marks: stored });
  }
  return review && held.marks;
}

export function useVulnPages(
  { filters, sort }: ListView<'vulns'>,
  countedAt?: number,
): QueryResult<VulnGroup[]> {
  const { by, severity, agentId, review } = filters;
  const marks = useReviewedGroupsQuery();
  const isReviewed = useReviewed();
  const reviewed = useMarksToSearchWith(review, marks.data);
  const waiting = review !== undefined && !reviewed;
  const query = useVulnListInfiniteQuery(
    { by, severity, agentId, review, reviewed, sort },
    { skip: waiting },
  );
  const paged = usePagedQuery(query, 'vulnerabilities', {
    notOlderThan: countedAt,
  });

  const data = useMemo(
    () =>
      review
        ? paged.data?.filter(
            row => isReviewed?.(packagesIn(row)) === (review === 'reviewed'),
          )
        : paged.data,
    [paged.data, review, isReviewed],
  );
  // With no row left there is no end of the list to scroll to.
  useOnBecomeTrue(
    useCanFetch() && data?.length === 0 && paged.more?.loading === false,
    () => paged.more?.load(),
  );

  return useUnscannedWarning(
    withData(waiting ? storedResult(marks) : paged, data),
    agentId,
  );
}
