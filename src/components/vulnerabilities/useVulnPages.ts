import { useMemo, useState } from 'react';
import { storedResult, withData } from '../../hooks/query/queryResult';
import { useStoreState } from '../../hooks/query/useApp';
import { useCanFetch } from '../../hooks/query/useCanFetch';
import { useReviewed } from '../../hooks/query/useInbox';
import { usePagedQuery } from '../../hooks/query/useScreenQuery';
import { useUnscannedWarning } from '../../hooks/query/useUnscannedAgents';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import {
  admitsRows,
  packagesIn,
  vulnRowKey,
} from '../../rules/vulnerabilities';
import { useReviewedGroupsQuery } from '../../store/inboxApi';
import { useVulnListInfiniteQuery } from '../../store/vulnerabilitiesApi';
import type { ListView } from '../../types/savedView';
import type {
  PackageKey,
  RatedPackage,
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

/** A package whose counts have not arrived yet has none. */
export type VulnRow = VulnGroup | (RatedPackage & { by: 'package' });

export const USUAL_VULN_VIEW: ListView<'vulns'> = {
  screen: 'vulns',
  filters: { by: 'package' },
  sort: { field: 'severity', dir: 'desc' },
};

export function useVulnPages(
  { filters, sort }: ListView<'vulns'>,
  countedAt?: number,
) {
  const { agentId, review } = filters;
  const marks = useReviewedGroupsQuery();
  const isReviewed = useReviewed();
  const reviewed = useMarksToSearchWith(review, marks.data);
  const waiting = review !== undefined && !reviewed;
  const query = useVulnListInfiniteQuery(
    { ...filters, reviewed, sort },
    { skip: waiting },
  );
  const paged = usePagedQuery(query, 'vulnerabilities', {
    notOlderThan: countedAt,
  });

  const uncounted = useStoreState(({ lists }) =>
    query.isFetching && lists.uncounted?.filter === query.originalArgs
      ? lists.uncounted?.packages
      : undefined,
  );
  const data = useMemo((): VulnRow[] | undefined => {
    // A group whose severity changes between two pages comes up in both.
    const listed = new Set<string>();
    const rows = paged.data?.filter(
      row =>
        listed.size < listed.add(vulnRowKey(row)).size &&
        (!review || isReviewed?.(packagesIn(row)) === (review === 'reviewed')),
    );
    return rows ?? uncounted?.map(one => ({ by: 'package', ...one }));
  }, [paged.data, uncounted, review, isReviewed]);
  // With no row left there is no end of the list to scroll to.
  useOnBecomeTrue(
    useCanFetch() && data?.length === 0 && paged.more?.loading === false,
    () => paged.more?.load(),
  );

  return {
    rows: useUnscannedWarning(
      withData(waiting ? storedResult(marks) : paged, data),
      agentId,
    ),
    firstPage: query.currentData?.pages[0],
  };
}
