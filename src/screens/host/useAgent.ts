import { useEffect, useRef } from 'react';
import type { QueryResult } from '../../hooks/query/queryResult';
import { useStoreDispatch, useStoreState } from '../../hooks/query/useApp';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { prepareHost } from '../../rules/hosts/filter';
import { hostById, isSameHost, withHosts } from '../../rules/hosts/merge';
import { MANAGER_ID } from '../../rules/hosts/status';
import { fleetChanged, selectFleet } from '../../store/fleetSlice';
import { queryFailure } from '../../store/fromWorkflow';
import { useAgentQuery } from '../../store/hostsApi';
import type { AgentDetail, HostLink, HostRef } from '../../types/agent';

export interface AgentResult extends QueryResult<AgentDetail | null> {
  /** The host that has this id now, where that is another. */
  successor?: HostRef;
  /** The account may not read it, which is also what one that is limited to groups is told of a deleted host. */
  refused?: boolean;
}

/**
 * One host's agent, or null if it is gone. Whichever is newer of its own read and its row in the list
 * serves both, so the two agree.
 */
export function useAgent(link: HostLink): AgentResult {
  const { id } = link;
  const dispatch = useStoreDispatch();
  const query = useAgentQuery(id, { refetchOnMountOrArgChange: true });
  const fleet = useStoreState(selectFleet);
  const serverLead = useStoreState(({ clock }) => clock.serverLead);

  const own = query.currentData;
  const listed = fleet && hostById(fleet.hosts, id)?.agent;
  const askedAt = query.startedTimeStamp ?? 0;
  const listIsNewer =
    listed !== undefined &&
    (own === undefined ||
      listed.readAt > (own?.readAt ?? askedAt + serverLead));
  const listedSince = fleet !== undefined && fleet.fetchedAt > askedAt;
  const refused =
    query.error !== undefined && queryFailure(query.error).kind === 'forbidden';
  const settled = id !== MANAGER_ID && !query.isFetching;

  useOnBecomeTrue(
    settled &&
      listedSince &&
      (listed ? own === null : fleet.whole && Boolean(own)),
    query.refetch,
  );
  const appliedRequest = useRef<string>(undefined);
  useEffect(() => {
    if (!fleet || !settled) {
      return;
    }
    // Only a new reply adds a row, or it would put back one that a refresh has removed since.
    const isNew = appliedRequest.current !== query.requestId;
    appliedRequest.current = query.requestId;
    if (refused || own === null) {
      if (listed && listed.readAt <= askedAt + serverLead) {
        dispatch(
          fleetChanged(withHosts(fleet, [], ({ agent }) => agent === listed)),
        );
      }
    } else if (
      own &&
      (listed
        ? own.readAt > listed.readAt
        : isNew && !listedSince && !query.error)
    ) {
      dispatch(fleetChanged(withHosts(fleet, [prepareHost(own)])));
    }
  }, [
    askedAt,
    dispatch,
    fleet,
    listed,
    listedSince,
    own,
    query.error,
    query.requestId,
    refused,
    serverLead,
    settled,
  ]);

  const result = useScreenQuery<AgentDetail | null>(
    listIsNewer
      ? {
          ...query,
          currentData:
            own?.name === listed.name ? { ...own, ...listed } : listed,
          fulfilledTimeStamp: listed.readAt - serverLead,
        }
      : query,
    'hosts',
  );
  if (refused && id !== MANAGER_ID) {
    return { ...result, data: null, failure: undefined, refused };
  }
  const agent = result.data;
  if (!agent || isSameHost(agent, link)) {
    return result;
  }
  // An old row under another name may itself be the host that is gone.
  return own
    ? { ...result, data: null, successor: { id, name: agent.name } }
    : { ...result, data: undefined };
}
