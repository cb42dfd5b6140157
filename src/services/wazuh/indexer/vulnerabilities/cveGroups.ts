import type { CveGroup, PackageKey } from '../../../../types/vulnerability';
import { NO_AGGREGATION } from '../query/aggregations';
import { all, type Clause } from '../query/clauses';
import { countEach } from '../query/distinctCounts';
import { allGroups } from '../query/groups';
import type { Search } from '../search';
import type { RatedKey } from './keys';
import { BY_CVE, BY_PACKAGE, HIGHEST_SCORE, ofCves } from './query';

/** The packages of each CVE, within the scope. */
export async function packagesOf(
  search: Search,
  cveIds: string[],
  scope: Clause,
) {
  const pairs = await allGroups(search, {
    query: all(scope, ofCves(cveIds)),
    by: { ...BY_CVE, sources: { ...BY_CVE.sources, ...BY_PACKAGE.sources } },
    aggregation: NO_AGGREGATION,
  });
  const packages = new Map<string, PackageKey[]>(cveIds.map(id => [id, []]));
  for (const { key, position } of pairs) {
    packages.get(key)?.push(BY_PACKAGE.keyAt(position));
  }
  return (cveId: string) => packages.get(cveId) ?? [];
}

/** Counts each CVE's packages and hosts within the scope. One that has none any more is left out. */
export async function countCves(
  search: Search,
  cves: RatedKey<string>[],
  scope: Clause,
): Promise<CveGroup[]> {
  const idsOf = (some: RatedKey<string>[]) => some.map(({ key }) => key);
  const [packages, counted] = await Promise.all([
    packagesOf(search, idsOf(cves), scope),
    countEach(search, cves, {
      documentsOf: some => ofCves(idsOf(some)),
      fields: { hosts: search.schema.agent.id },
      scope,
      aggregation: HIGHEST_SCORE,
    }),
  ]);
  return counted.map(
    ({ item: { key: cveId, severity }, value: score, counts }) => ({
      by: 'cve',
      cveId,
      severity,
      score,
      packages: packages(cveId),
      hostCount: counts.hosts,
    }),
  );
}
