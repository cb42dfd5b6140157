import { millisecondsInMinute } from 'date-fns/constants';
import { selectFleet } from '../../store/fleetSlice';
import { useFleetReadQuery } from '../../store/hostsApi';
import type { Fleet } from '../../types/fleet';
import { useStoreState } from './useApp';
import { type QueryResult, useScreenQuery } from './useScreenQuery';

const LARGE_FLEET = 2000;

/** The one copy of the fleet. It grows page by page at first; after that, a refresh replaces it whole. */
export function useFleet(): QueryResult<Fleet> {
  const query = useFleetReadQuery();
  const fleet = useStoreState(selectFleet);
  const minutes = (fleet?.total ?? 0) > LARGE_FLEET ? 5 : 1;

  return useScreenQuery(
    { ...query, currentData: fleet, fulfilledTimeStamp: fleet?.fetchedAt },
    { staleAfterMs: minutes * millisecondsInMinute, keepRunning: true },
  );
}
