import { selectFleet } from '../../store/fleetSlice';
import { prefetchHosts, useFleetReadQuery } from '../../store/hostsApi';
import type { Fleet } from '../../types/fleet';
import { useOnBecomeTrue } from '../ui/useOnBecomeTrue';
import type { QueryResult } from './queryResult';
import { useStoreDispatch, useStoreState } from './useApp';
import { useScreenQuery } from './useScreenQuery';

/** The one copy of the fleet. It grows page by page at first; after that, a refresh updates it in place. */
export function useFleet(notOlderThan?: number): QueryResult<Fleet> {
  const query = useFleetReadQuery();
  const fleet = useStoreState(selectFleet);
  return useScreenQuery(
    { ...query, currentData: fleet, fulfilledTimeStamp: fleet?.fetchedAt },
    // A fleet that is too large to hold cannot be refreshed by its changes.
    fleet?.capped ? 'largeFleet' : 'hosts',
    { keepRunning: true, notOlderThan },
  );
}

/** Reads only the first screen of Hosts each time that `ready` becomes true, so that the tab opens on rows. */
export function usePrefetchHosts(ready: boolean): void {
  const dispatch = useStoreDispatch();
  useOnBecomeTrue(ready, () => dispatch(prefetchHosts()));
}
