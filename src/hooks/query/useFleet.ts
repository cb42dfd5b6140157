import { selectFleet } from '../../store/fleetSlice';
import { useFleetReadQuery } from '../../store/hostsApi';
import type { Fleet } from '../../types/fleet';
import type { QueryResult } from './queryResult';
import { useStoreState } from './useApp';
import { useScreenQuery } from './useScreenQuery';

const LARGE_FLEET = 2000;

/** The one copy of the fleet. It grows page by page at first; after that, a refresh replaces it whole. */
export function useFleet(notOlderThan?: number): QueryResult<Fleet> {
  const query = useFleetReadQuery();
  const fleet = useStoreState(selectFleet);

  return useScreenQuery(
    { ...query, currentData: fleet, fulfilledTimeStamp: fleet?.fetchedAt },
    (fleet?.total ?? 0) > LARGE_FLEET ? 'largeFleet' : 'hosts',
    { keepRunning: true, notOlderThan },
  );
}
