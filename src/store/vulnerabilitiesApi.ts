import { readPackageAndFollow } from '../services/workflows/inbox/onePackage';
import type { Warned } from '../types/dataWarning';
import type {
  AffectedHost,
  CveDetail,
  PackageDetail,
  PackageKey,
  RatedPackage,
  VulnFilter,
  VulnPage,
} from '../types/vulnerability';
import { fromWorkflow } from './fromWorkflow';
import { listsChanged } from './listsSlice';
import {
  byCursor,
  type Dated,
  type DatedPage,
  fromIndexer,
  fromManager,
  pageFromIndexer,
  type PageStart,
  remoteApi,
} from './remoteApi';

export interface DatedVulnPage extends VulnPage, Dated {}

export const {
  useUnscannedAgentsQuery,
  useVulnListInfiniteQuery,
  usePackageGroupQuery,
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
    vulnList: build.infiniteQuery<DatedVulnPage, VulnFilter, PageStart>({
      infiniteQueryOptions: byCursor,
      queryFn({ queryArg: filter, pageParam: { from } }, api) {
        const show = (packages: RatedPackage[]) =>
          api.dispatch(listsChanged({ uncounted: { filter, packages } }));
        return pageFromIndexer((indexer, _, signal) =>
          indexer.searchVulns(filter, from, signal, from ? undefined : show),
        )(undefined, api);
      },
    }),
    packageGroup: build.query<PackageDetail | null, PackageKey>({
      queryFn: fromWorkflow(readPackageAndFollow),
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
