import { useMemo } from 'react';
import type { QueryResult } from '../../hooks/query/queryResult';
import { useStoreState } from '../../hooks/query/useApp';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { MANAGER_ID } from '../../rules/hosts/status';
import { selectFleet } from '../../store/fleetSlice';
import { useAgentQuery } from '../../store/hostsApi';
import type { AgentDetail } from '../../types/agent';

/** One agent, or null if it is gone. Its row in the list serves whenever that is newer, so the two agree. */
export function useAgent(id: string): QueryResult<AgentDetail | null> {
  const query = useAgentQuery(id);
  const fleet = useStoreState(selectFleet);
  const listed = useMemo(
    () => fleet?.hosts.find(({ agent }) => agent.id === id)?.agent,
    [fleet, id],
  );

  const unlisted =
    id !== MANAGER_ID &&
    fleet?.whole &&
    !listed &&
    fleet.fetchedAt > (query.fulfilledTimeStamp ?? Infinity);
  useOnBecomeTrue(unlisted === true, query.refetch);

  const own = query.currentData;
  const listIsNewer =
    listed && own !== null && listed.readAt > (own?.readAt ?? 0);
  return useScreenQuery(
    listIsNewer
      ? {
          ...query,
          currentData: { ...own, ...listed },
          fulfilledTimeStamp: fleet?.fetchedAt,
        }
      : query,
    'hosts',
  );
}
