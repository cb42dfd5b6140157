import type { QueryResult } from '../../hooks/query/queryResult';
import { useClockCorrection } from '../../hooks/query/useClock';
import {
  type RemoteQuery,
  useScreenQuery,
} from '../../hooks/query/useScreenQuery';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { sameCause } from '../../rules/failures';
import {
  useAccessQuery,
  useAgentsTileQuery,
  useAlertsTileQuery,
  useClusterNodesQuery,
  useClusterTileQuery,
  useDaemonsTileQuery,
  useNewestAlertTileQuery,
  useSilentCountsQuery,
  useVulnerabilitiesTileQuery,
} from '../../store/dashboardApi';
import type { TimeRange } from '../../types/alert';
import type { Failure } from '../../types/failure';
import type { EndpointName } from '../../types/transport';

export interface Tile<T> extends QueryResult<T> {
  /** Its failure, unless a tile above it already shows the same one. */
  unexplained?: Failure;
}

export type Tiles = ReturnType<typeof useTiles>;

function useTile<T>(
  query: RemoteQuery<T>,
  server: EndpointName,
  above: Tile<unknown>[],
): Tile<T> {
  const result = useScreenQuery(query, `${server}Status`);
  const { failure } = result;
  const explained =
    failure &&
    (failure.kind === 'offline' ||
      above.some(tile => tile.failure && sameCause(tile.failure, failure)));
  return { ...result, unexplained: explained ? undefined : failure };
}

/** The manager answers one request at a time, so a figure that only adds to a tile is read after it, each time. */
function useFollowUp<T>(
  query: RemoteQuery<T>,
  { fetchedAt, fetching }: Tile<unknown>,
): QueryResult<T> {
  const result = useScreenQuery(query, 'managerStatus', {
    notOlderThan: fetchedAt,
  });
  useOnBecomeTrue(
    !fetching,
    () => query.error && !query.isUninitialized && query.refetch(),
  );
  return result;
}

/** The Dashboard's reads. They start together, and each ends by itself. */
export function useTiles(range: TimeRange) {
  const period = { range, clockCorrection: useClockCorrection() };
  const daemons = useTile(useDaemonsTileQuery(), 'manager', []);
  const cluster = useTile(useClusterTileQuery(), 'indexer', [daemons]);
  const agents = useTile(useAgentsTileQuery(), 'manager', [daemons]);
  const alerts = useTile(useAlertsTileQuery(period), 'indexer', [
    daemons,
    cluster,
  ]);
  const vulnerabilities = useTile(useVulnerabilitiesTileQuery(), 'indexer', [
    daemons,
    cluster,
    alerts,
  ]);
  const newestAlert = useTile(useNewestAlertTileQuery(), 'indexer', [
    cluster,
    alerts,
  ]);
  const clustered = daemons.data?.some(
    ({ joinsNodes, state }) => joinsNodes && state === 'running',
  );
  const nodes = useFollowUp(
    useClusterNodesQuery(undefined, { skip: !clustered }),
    daemons,
  );
  const silent = useFollowUp(
    useSilentCountsQuery(undefined, { skip: !agents.data }),
    agents,
  );
  const access = useFollowUp(
    useAccessQuery(undefined, { skip: !agents.data }),
    agents,
  );
  return {
    daemons: { ...daemons, nodes: clustered ? nodes : undefined },
    cluster,
    agents: { ...agents, silent, access },
    alerts,
    vulnerabilities,
    newestAlert,
  };
}
