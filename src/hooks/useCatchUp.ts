import { useRef } from 'react';
import type { Live } from './useLive';
import { useWhen } from './useWhen';

/** Refreshes, once, a list that is older than the count that the user tapped to open it. */
export function useCatchUp(list: Live<unknown>, countedAt?: number): void {
  const handled = useRef<number>(undefined);
  const behind =
    countedAt !== undefined && (list.fetchedAt ?? Infinity) < countedAt;

  useWhen(behind && !list.fetching && handled.current !== countedAt, () => {
    handled.current = countedAt;
    list.refresh();
  });
}
