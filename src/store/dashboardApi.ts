import { windowEndingAt } from '../rules/time';
import type { ManagerAccess } from '../types/access';
import type { AgentCounts, SilentCounts } from '../types/agent';
import type { TimeRange } from '../types/alert';
import type { AlertTally } from '../types/dashboard';
import type { ClusterNodes, Daemon, IndexerHealth } from '../types/health';
import type { VulnerabilityCounts } from '../types/vulnerability';
import { fromIndexer, fromManager, remoteApi } from './remoteApi';

export const {
  useDaemonsTileQuery,
  useClusterTileQuery,
  useNewestAlertTileQuery,
  useAgentsTileQuery,
  useClusterNodesQuery,
  useSilentCountsQuery,
  useAccessQuery,
  useAlertsTileQuery,
  useVulnerabilitiesTileQuery,
} = remoteApi.injectEndpoints({
  endpoints: build => ({
    daemonsTile: build.query<Daemon[], void>({
      queryFn: fromManager((manager, _, signal) =>
        manager.daemonStatus(signal),
      ),
    }),
    clusterTile: build.query<IndexerHealth, void>({
      queryFn: fromIndexer((indexer, _, signal) => indexer.health(signal)),
    }),
    newestAlertTile: build.query<number | null, void>({
      queryFn: fromIndexer(
        async (indexer, _, signal) =>
          (await indexer.newestAlertAt(signal)) ?? null,
      ),
    }),
    agentsTile: build.query<AgentCounts, void>({
      queryFn: fromManager((manager, _, signal) => manager.agentCounts(signal)),
    }),
    clusterNodes: build.query<ClusterNodes, void>({
      queryFn: fromManager((manager, _, signal) =>
        manager.clusterNodes(signal),
      ),
    }),
    silentCounts: build.query<SilentCounts, void>({
      queryFn: fromManager((manager, _, signal) =>
        manager.silentCounts(signal),
      ),
    }),
    access: build.query<ManagerAccess, void>({
      queryFn: fromManager((manager, _, signal) => manager.access(signal)),
    }),
    alertsTile: build.query<
      AlertTally,
      { range: TimeRange; clockCorrection: number }
    >({
      queryFn: fromIndexer(async (indexer, { range }, signal, clock) => ({
        range,
        ...(await indexer.alertCounts(
          windowEndingAt(clock.now(), range),
          signal,
        )),
      })),
    }),
    vulnerabilitiesTile: build.query<VulnerabilityCounts, void>({
      queryFn: fromIndexer((indexer, _, signal) =>
        indexer.vulnerabilityCounts(signal),
      ),
    }),
  }),
});
