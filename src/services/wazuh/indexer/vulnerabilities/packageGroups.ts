import { SEVERITIES } from '../../../../rules/severity';
import { packageRefKey } from '../../../../rules/vulnerabilities';
import type {
  GroupFingerprint,
  PackageGroup,
  PackageKey,
  RatedPackage,
  Severity,
} from '../../../../types/vulnerability';
import {
  type Aggregation,
  BY_NAME,
  DOCUMENTS,
  extreme,
  known,
  NO_AGGREGATION,
  together,
  valuesOf,
} from '../query/aggregations';
import { type Clause, isOneOf } from '../query/clauses';
import { countEach } from '../query/distinctCounts';
import { allGroups } from '../query/groups';
import { inParts } from '../query/paging';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import { BY_PACKAGE, HIGHEST_SEVERITY, ofPackages } from './query';

const KEYS_PER_REQUEST = 2000;

const counting = ({ schema }: Search) => ({
  documentsOf: (items: { key: PackageKey }[]) =>
    ofPackages(items.map(({ key }) => key)),
  fields: { cves: VULNERABILITY.cveId, hosts: schema.agent.id },
});

const FINGERPRINT = together({
  findings: DOCUMENTS,
  lastDetectedAt: extreme('max', VULNERABILITY.detectedAt),
});

function finderIn<Found extends { key: PackageKey }>(groups: Found[]) {
  const byKey = new Map(groups.map(group => [packageRefKey(group.key), group]));
  return (key: PackageKey) => byKey.get(packageRefKey(key));
}

const toGroup = (
  { key, severity }: RatedPackage,
  counts: Record<'cves' | 'hosts', number>,
): PackageGroup => ({
  by: 'package',
  key,
  severity,
  cveCount: counts.cves,
  hostCount: counts.hosts,
});

/** Counts each package's findings within the scope. One that has none any more is left out. */
export async function countPackages(
  search: Search,
  packages: RatedPackage[],
  scope: Clause,
): Promise<PackageGroup[]> {
  const counted = await countEach(search, packages, {
    ...counting(search),
    scope,
    aggregation: NO_AGGREGATION,
  });
  return counted.map(({ item, counts }) => toGroup(item, counts));
}

export async function readPackageGroup(
  search: Search,
  key: PackageKey,
): Promise<PackageGroup | undefined> {
  const [found] = await countEach(search, [{ key }], {
    ...counting(search),
    aggregation: HIGHEST_SEVERITY,
  });
  return found && toGroup({ key, severity: found.value }, found.counts);
}

const aggregateEach = async <Value>(
  search: Search,
  keys: PackageKey[],
  aggregation: Aggregation<Value>,
) =>
  finderIn(
    await inParts(keys, KEYS_PER_REQUEST, part =>
      allGroups(search, {
        query: ofPackages(part),
        by: BY_PACKAGE,
        aggregation,
      }),
    ),
  );

export async function readHostNames(
  search: Search,
  keys: PackageKey[],
  limit: number,
): Promise<string[][]> {
  const names = valuesOf(search.schema.agent.name, limit, BY_NAME);
  const find = await aggregateEach(search, keys, names);
  return keys.map(key => find(key)?.value ?? []);
}

export async function readGroupFingerprints(
  search: Search,
  keys: PackageKey[],
): Promise<GroupFingerprint[]> {
  const find = await aggregateEach(search, keys, FINGERPRINT);
  return keys.flatMap(key => {
    const found = find(key);
    return found ? [{ key, ...found.value }] : [];
  });
}

export async function readSevereGroups(
  search: Search,
  atLeast: Severity,
): Promise<RatedPackage[]> {
  const severe = SEVERITIES.slice(0, SEVERITIES.indexOf(atLeast) + 1);
  const groups = await allGroups(search, {
    query: isOneOf(VULNERABILITY.severity, severe),
    by: BY_PACKAGE,
    aggregation: severe.length === 1 ? known(atLeast) : HIGHEST_SEVERITY,
  });
  return groups.map(({ key, value }) => ({ key, severity: value }));
}
