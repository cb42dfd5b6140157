import type { QueryResult } from '../../hooks/query/queryResult';
import { useClockCorrection } from '../../hooks/query/useClock';
import {
  type RemoteQuery,
  useScreenQuery,
} from '../../hooks/query/useScreenQuery';
import { sameCause } from '../../rules/failures';
import {
  useAgentsTileQuery,
  useAlertsTileQuery,
  useClusterTileQuery,
  useDaemonsTileQuery,
  useNewestAlertTileQuery,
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
  return { daemons, cluster, agents, alerts, vulnerabilities, newestAlert };
}
