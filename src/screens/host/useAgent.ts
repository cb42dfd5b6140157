import { useMemo } from 'react';
import { useLive, type Live } from '../../hooks/useLive';
import { useStoreState } from '../../hooks/useStoreState';
import { useWhen } from '../../hooks/useWhen';
import { MANAGER_ID } from '../../rules/hostStanding';
import { selectFleet } from '../../store/fleetSlice';
import { useAgentQuery } from '../../store/hostsApi';
import type { AgentDetail } from '../../types/agent';

/** One agent, or null if it is gone. Its row in the list serves whenever that is newer, so the two agree. */
export function useAgent(id: string): Live<AgentDetail | null> {
  const query = useAgentQuery(id);
  const live = useLive(query);
  const fleet = useStoreState(selectFleet);
  const listed = useMemo(
    () => fleet?.hosts.find(({ agent }) => agent.id === id)?.agent,
    [fleet, id],
  );

  const unlisted =
    id !== MANAGER_ID &&
    fleet?.whole &&
    !listed &&
    fleet.fetchedAt > (live.fetchedAt ?? Infinity);
  useWhen(unlisted === true, query.refetch);

  const newer =
    listed && live.data !== null && listed.readAt > (live.data?.readAt ?? 0);
  return newer
    ? {
        ...live,
        data: { ...live.data, ...listed },
        fetchedAt: fleet?.fetchedAt,
      }
    : live;
}
