import type { Warned } from '../types/dataWarning';
import type {
  AffectedHost,
  Cve,
  CveDetail,
  PackageGroup,
  PackageKey,
  VulnFilter,
  VulnGroup,
} from '../types/vulnerability';
import {
  byCursor,
  type DatedPage,
  fromIndexer,
  fromManager,
  pageFromIndexer,
  type PageStart,
  remoteApi,
} from './remoteApi';

export const {
  useUnscannedAgentsQuery,
  useVulnListInfiniteQuery,
  usePackageGroupQuery,
  usePackageCvesInfiniteQuery,
  useCveDetailQuery,
  useAffectedHostsInfiniteQuery,
} = remoteApi.injectEndpoints({
  endpoints: build => ({
    unscannedAgents: build.query<Warned, string | undefined>({
      queryFn: fromManager(async (manager, id, signal) => {
        const count = await manager.unscannedAgents(id, signal);
        return count > 0
          ? { warnings: [{ kind: 'unscannedAgents' as const, count }] }
          : {};
      }),
    }),
    vulnList: build.infiniteQuery<DatedPage<VulnGroup>, VulnFilter, PageStart>({
      infiniteQueryOptions: byCursor,
      queryFn: pageFromIndexer((indexer, { queryArg, pageParam }, signal) =>
        indexer.searchVulns(queryArg, pageParam.from, signal),
      ),
    }),
    packageGroup: build.query<PackageGroup | null, PackageKey>({
      queryFn: fromIndexer(
        async (indexer, key, signal) =>
          (await indexer.packageGroup(key, signal)) ?? null,
      ),
    }),
    packageCves: build.infiniteQuery<DatedPage<Cve>, PackageKey, PageStart>({
      infiniteQueryOptions: byCursor,
      queryFn: pageFromIndexer((indexer, { queryArg, pageParam }, signal) =>
        indexer.packageCves(queryArg, pageParam.from, signal),
      ),
    }),
    cveDetail: build.query<CveDetail | null, string>({
      queryFn: fromIndexer(
        async (indexer, cveId, signal) =>
          (await indexer.cve(cveId, signal)) ?? null,
      ),
    }),
    affectedHosts: build.infiniteQuery<
      DatedPage<AffectedHost>,
      { key: PackageKey } | { cveId: string },
      PageStart
    >({
      infiniteQueryOptions: byCursor,
      queryFn: pageFromIndexer((indexer, { queryArg, pageParam }, signal) =>
        indexer.affectedHosts(queryArg, pageParam.from, signal),
      ),
    }),
  }),
});
