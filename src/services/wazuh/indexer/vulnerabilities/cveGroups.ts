import type {
  CveDetail,
  CveGroup,
  PackageKey,
  Severity,
} from '../../../../types/vulnerability';
import { NO_AGGREGATION } from '../query/aggregations';
import type { Clause } from '../query/clauses';
import { countEach } from '../query/distinctCounts';
import { allGroups } from '../query/groups';
import { findHits, textAt } from '../query/hits';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import { BY_CVE, BY_PACKAGE, CVE_RATING, HIGHEST_SCORE, ofCves } from './query';

const counting = ({ schema }: Search) => ({
  documentsOf: (items: { key: string }[]) =>
    ofCves(items.map(({ key }) => key)),
  fields: { hosts: schema.agent.id },
});

/** Every package of each CVE, on any host. */
export async function packagesOf(search: Search, cveIds: string[]) {
  const pairs = await allGroups(search, {
    query: ofCves(cveIds),
    by: { ...BY_CVE, sources: { ...BY_CVE.sources, ...BY_PACKAGE.sources } },
    aggregation: NO_AGGREGATION,
  });
  const packages = new Map<string, PackageKey[]>(cveIds.map(id => [id, []]));
  for (const { key, position } of pairs) {
    packages.get(key)?.push(BY_PACKAGE.keyAt(position));
  }
  return (cveId: string) => packages.get(cveId) ?? [];
}

/** Counts each CVE's hosts within the scope. One that has none any more is left out. */
export async function countCves(
  search: Search,
  cves: { key: string; severity: Severity }[],
  scope: Clause,
): Promise<CveGroup[]> {
  const cveIds = cves.map(({ key }) => key);
  const [packages, counted] = await Promise.all([
    packagesOf(search, cveIds),
    countEach(search, cves, {
      ...counting(search),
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

export async function readCve(
  search: Search,
  cveId: string,
): Promise<CveDetail | undefined> {
  const query = ofCves([cveId]);
  const [packages, [found], [hit]] = await Promise.all([
    packagesOf(search, [cveId]),
    countEach(search, [{ key: cveId }], {
      ...counting(search),
      aggregation: CVE_RATING,
    }),
    findHits(search, { size: 1, query, _source: [VULNERABILITY.description] }),
  ]);
  return (
    found && {
      by: 'cve',
      cveId,
      ...found.value,
      packages: packages(cveId),
      hostCount: found.counts.hosts,
      description: hit && textAt(hit, VULNERABILITY.description),
    }
  );
}
