import {
  type QueryResult,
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

export interface Tile<T> extends QueryResult<T> {
  /** When the data was read, if it has since failed to refresh. */
  oldSince?: number;
  /** Its failure, unless a tile above it already shows the same one. */
  unexplained?: Failure;
}

export type Tiles = ReturnType<typeof useTiles>;

function useTile<T>(query: RemoteQuery<T>, above: Tile<unknown>[]): Tile<T> {
  const result = useScreenQuery(query);
  const { data, failure, fetchedAt } = result;
  // The query keeps its error during a retry, so old numbers do not pass for new meanwhile.
  const old = data !== undefined && (failure ?? query.error) !== undefined;
  const told =
    failure &&
    (failure.kind === 'offline' ||
      above.some(tile => tile.failure && sameCause(tile.failure, failure)));

  return {
    ...result,
    oldSince: old ? fetchedAt : undefined,
    unexplained: told ? undefined : failure,
  };
}

/** The Dashboard's reads. They start together, and each ends by itself. */
export function useTiles(range: TimeRange) {
  const daemons = useTile(useDaemonsTileQuery(), []);
  const cluster = useTile(useClusterTileQuery(), [daemons]);
  const agents = useTile(useAgentsTileQuery(), [daemons]);
  const alerts = useTile(useAlertsTileQuery(range), [daemons, cluster]);
  const findings = useTile(useVulnerabilitiesTileQuery(), [
    daemons,
    cluster,
    alerts,
  ]);
  const newestAlert = useTile(useNewestAlertTileQuery(), [cluster, alerts]);

  return { daemons, cluster, agents, alerts, findings, newestAlert };
}
