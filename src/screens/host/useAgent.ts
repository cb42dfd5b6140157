import { useMemo } from 'react';
import { useLive, type Live } from '../../hooks/useLive';
import { useStoreState } from '../../hooks/useStoreState';
import { selectFleet } from '../../store/fleetSlice';
import { useAgentQuery } from '../../store/hostsApi';
import type { AgentDetail } from '../../types/agent';

/** One agent, or null if it is gone. Until the manager answers, its row in the list serves. */
export function useAgent(id: string): Live<AgentDetail | null> {
  const live = useLive(useAgentQuery(id));
  const fleet = useStoreState(selectFleet);
  const listed = useMemo(
    () => fleet?.hosts.find(({ agent }) => agent.id === id)?.agent,
    [fleet, id],
  );

  return live.data === undefined && listed
    ? { ...live, data: listed, fetchedAt: fleet?.fetchedAt }
    : live;
}
