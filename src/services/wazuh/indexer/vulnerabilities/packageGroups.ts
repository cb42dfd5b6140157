import { packageRefKey } from '../../../../rules/vulnerabilities';
import type {
  PackageGroup,
  PackageKey,
  RatedPackage,
} from '../../../../types/vulnerability';
import { type Aggregation, NO_AGGREGATION } from '../query/aggregations';
import type { Clause } from '../query/clauses';
import { countEach } from '../query/distinctCounts';
import { allGroups } from '../query/groups';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import { BY_PACKAGE, ofPackages } from './query';

/** Counts each package's findings within the scope. One that has none any more is left out. */
export async function countPackages(
  search: Search,
  packages: RatedPackage[],
  scope: Clause,
): Promise<PackageGroup[]> {
  const counted = await countEach(search, packages, {
    documentsOf: some => ofPackages(some.map(({ key }) => key)),
    fields: { cves: VULNERABILITY.cveId, hosts: search.schema.agent.id },
    scope,
    aggregation: NO_AGGREGATION,
  });
  return counted.map(({ item, counts }) => ({
    by: 'package',
    ...item,
    cveCount: counts.cves,
    hostCount: counts.hosts,
  }));
}

/** Aggregates each package's findings, and gives the function that looks up a package's result. */
export async function aggregateEach<Value>(
  search: Search,
  keys: PackageKey[],
  aggregation: Aggregation<Value>,
) {
  const groups = await allGroups(search, {
    query: ofPackages(keys),
    by: BY_PACKAGE,
    aggregation,
  });
  const byKey = new Map(groups.map(group => [packageRefKey(group.key), group]));
  return (key: PackageKey) => byKey.get(packageRefKey(key));
}
