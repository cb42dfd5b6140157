import { useEffect, useState } from 'react';
import { usualAlertView } from '../../components/alerts/AlertList';
import { USUAL_VULN_VIEW } from '../../components/vulnerabilities/useVulnPages';
import { useRuntime, useStoreState } from '../../hooks/query/useApp';
import { useCanFetch } from '../../hooks/query/useCanFetch';
import { useClockCorrection } from '../../hooks/query/useClock';
import { usePrefetchHosts } from '../../hooks/query/useFleet';
import { usePreferences } from '../../hooks/query/usePreferences';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { freshnessOf, isOlderThan } from '../../rules/freshness';
import { useAlertListInfiniteQuery } from '../../store/alertsApi';
import { useVulnListInfiniteQuery } from '../../store/vulnerabilitiesApi';
import { delay } from '../../utils/async';

/** Whatever the user asked for goes first, unless it hangs. */
const LONGEST_WAIT_MS = 5000;

/** True from the moment that the tiles are in and no other request is running, until the app is left. */
function useIdleOncePerVisit(tilesIn: boolean): boolean {
  const { clients } = useRuntime();
  const away = useStoreState(({ status }) => status.presence === 'background');
  const [ready, setReady] = useState(false);
  const waiting = useCanFetch() && tilesIn && !ready;
  useOnBecomeTrue(away, () => setReady(false));

  useEffect(() => {
    const left = new AbortController();
    if (waiting) {
      // Tiles that reload on a return get a moment to begin.
      delay(0, left.signal)
        .then(() => clients.whenIdle(LONGEST_WAIT_MS))
        .then(
          () => setReady(!left.signal.aborted),
          () => {},
        );
    }
    return () => left.abort();
  }, [clients, waiting]);
  return ready;
}

/** Fetches the first screens of the three lists, so that a tap on their tabs shows rows at once. */
export function usePrefetch(tilesIn: boolean): void {
  const ready = useIdleOncePerVisit(tilesIn);
  usePrefetchHosts(ready);
  // The subscriptions stay, because they are what keeps the rows in the store.
  const [started, setStarted] = useState(false);
  const options = { skip: !started };
  const view = usualAlertView(usePreferences().defaultRange);
  const lists = {
    alerts: useAlertListInfiniteQuery(
      { ...view, clockCorrection: useClockCorrection() },
      options,
    ),
    vulnerabilities: useVulnListInfiniteQuery(
      { ...USUAL_VULN_VIEW.filters, sort: USUAL_VULN_VIEW.sort },
      options,
    ),
  };

  useOnBecomeTrue(ready, () => {
    setStarted(true);
    for (const kind of started
      ? (['alerts', 'vulnerabilities'] as const)
      : []) {
      const [first, second] = lists[kind].currentData?.pages ?? [];
      // Reloading a list that was scrolled further would lose the user's place in it.
      if (
        !second &&
        isOlderThan(
          freshnessOf(kind).reloadAfter,
          first?.fetchedAt ?? 0,
          Date.now(),
        )
      ) {
        lists[kind].refetch();
      }
    }
  });
}
