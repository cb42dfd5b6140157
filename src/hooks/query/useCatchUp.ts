import { useRef } from 'react';
import { useOnBecomeTrue } from '../ui/useOnBecomeTrue';
import type { QueryResult } from './useScreenQuery';

/** Refreshes, once, a list that is older than the count that the user tapped to open it. */
export function useCatchUp(
  list: QueryResult<unknown>,
  countedAt?: number,
): void {
  const handled = useRef<number>(undefined);
  const behind =
    countedAt !== undefined && (list.fetchedAt ?? Infinity) < countedAt;

  useOnBecomeTrue(
    behind && !list.fetching && handled.current !== countedAt,
    () => {
      handled.current = countedAt;
      list.refresh();
    },
  );
}
