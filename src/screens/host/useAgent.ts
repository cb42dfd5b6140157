import { useMemo } from 'react';
import { useStoreState } from '../../hooks/query/useApp';
import {
  type QueryResult,
  useScreenQuery,
} from '../../hooks/query/useScreenQuery';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { MANAGER_ID } from '../../rules/hosts/status';
import { selectFleet } from '../../store/fleetSlice';
import { useAgentQuery } from '../../store/hostsApi';
import type { AgentDetail } from '../../types/agent';

/** One agent, or null if it is gone. Its row in the list serves whenever that is newer, so the two agree. */
export function useAgent(id: string): QueryResult<AgentDetail | null> {
  const query = useAgentQuery(id);
  const result = useScreenQuery(query);
  const fleet = useStoreState(selectFleet);
  const listed = useMemo(
    () => fleet?.hosts.find(({ agent }) => agent.id === id)?.agent,
    [fleet, id],
  );

  const unlisted =
    id !== MANAGER_ID &&
    fleet?.whole &&
    !listed &&
    fleet.fetchedAt > (result.fetchedAt ?? Infinity);
  useOnBecomeTrue(unlisted === true, query.refetch);

  const newer =
    listed &&
    result.data !== null &&
    listed.readAt > (result.data?.readAt ?? 0);
  return newer
    ? {
        ...result,
        data: { ...result.data, ...listed },
        fetchedAt: fleet?.fetchedAt,
      }
    : result;
}
