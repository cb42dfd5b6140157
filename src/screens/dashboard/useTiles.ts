import { useLive, type Live, type RemoteQuery } from '../../hooks/useLive';
import { sameCause } from '../../rules/sameCause';
import {
  useAgentsTileQuery,
  useAlertsTileQuery,
  useClusterTileQuery,
  useDaemonsTileQuery,
  useFindingsTileQuery,
  useNewestAlertTileQuery,
} from '../../store/dashboardApi';
import type { TimeRange } from '../../types/alert';
import type { Failure } from '../../types/failure';

export interface Tile<T> extends Live<T> {
  /** When the data was read, if it has since failed to refresh. */
  oldSince?: number;
  /** Its failure, unless something higher on the screen already tells of it. */
  untold?: Failure;
}

export type Tiles = ReturnType<typeof useTiles>;

function useTile<T>(query: RemoteQuery<T>, above: Tile<unknown>[]): Tile<T> {
  const live = useLive(query);
  const { data, failure, fetchedAt } = live;
  // The query keeps its error during a retry, so old numbers do not pass for new meanwhile.
  const old = data !== undefined && (failure ?? query.error) !== undefined;
  const told =
    failure &&
    (failure.kind === 'offline' ||
      above.some(tile => tile.failure && sameCause(tile.failure, failure)));

  return {
    ...live,
    oldSince: old ? fetchedAt : undefined,
    untold: told ? undefined : failure,
  };
}

/** The Dashboard's reads. They start together, and each ends by itself. */
export function useTiles(range: TimeRange) {
  const daemons = useTile(useDaemonsTileQuery(), []);
  const cluster = useTile(useClusterTileQuery(), [daemons]);
  const agents = useTile(useAgentsTileQuery(), [daemons]);
  const alerts = useTile(useAlertsTileQuery(range), [daemons, cluster]);
  const findings = useTile(useFindingsTileQuery(), [daemons, cluster, alerts]);
  const newestAlert = useTile(useNewestAlertTileQuery(), [cluster, alerts]);

  return { daemons, cluster, agents, alerts, findings, newestAlert };
}
