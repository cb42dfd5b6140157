import type { Page } from '../types/paging';
import type {
  AffectedHost,
  Cve,
  CveDetail,
  PackageGroup,
  PackageKey,
  VulnFilter,
  VulnGroup,
} from '../types/vulnerability';
import { byCursor, fromIndexer, remoteApi, type PageStart } from './remoteApi';

export const {
  useVulnListInfiniteQuery,
  usePackageGroupQuery,
  usePackageCvesInfiniteQuery,
  useCveDetailQuery,
  useAffectedHostsInfiniteQuery,
} = remoteApi.injectEndpoints({
  endpoints: build => ({
    vulnList: build.infiniteQuery<Page<VulnGroup>, VulnFilter, PageStart>({
      infiniteQueryOptions: byCursor,
      queryFn: fromIndexer((indexer, { queryArg, pageParam }, signal) =>
        indexer.searchVulns(queryArg, pageParam.from, signal),
      ),
    }),
    packageGroup: build.query<PackageGroup | null, PackageKey>({
      queryFn: fromIndexer(
        async (indexer, key, signal) =>
          (await indexer.packageGroup(key, signal)) ?? null,
      ),
    }),
    packageCves: build.infiniteQuery<Page<Cve>, PackageKey, PageStart>({
      infiniteQueryOptions: byCursor,
      queryFn: fromIndexer((indexer, { queryArg, pageParam }, signal) =>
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
      Page<AffectedHost>,
      { key: PackageKey } | { cveId: string },
      PageStart
    >({
      infiniteQueryOptions: byCursor,
      queryFn: fromIndexer((indexer, { queryArg, pageParam }, signal) =>
        indexer.affectedHosts(queryArg, pageParam.from, signal),
      ),
    }),
  }),
});
