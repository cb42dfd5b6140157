import type { Cursor, Page } from '../../../../types/paging';
import type {
  AffectedHost,
  Cve,
  DetectedCve,
  PackageKey,
} from '../../../../types/vulnerability';
import { extreme, NO_AGGREGATION, valuesOf } from '../query/aggregations';
import { all } from '../query/clauses';
import {
  allGroups,
  type Dimension,
  type Position,
  someGroups,
} from '../query/groups';
import {
  cursorStateOf,
  firstFilledPage,
  PAGE_SIZE,
  pageOf,
} from '../query/paging';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import { BY_CVE, CVE_RATING, ofCves, ofPackages, toScore } from './query';

const BY_SCORE: Dimension<string> = {
  ...BY_CVE,
  sources: {
    score: { field: VULNERABILITY.score, order: 'desc', missing_bucket: true },
    ...BY_CVE.sources,
  },
};

const byHost = ({ schema }: Search): Dimension<string> => ({
  sources: { agent: { field: schema.agent.id } },
  keyAt: ({ agent }) => String(agent),
});

async function cvesByScore(search: Search, key: PackageKey, from?: Cursor) {
  const query = ofPackages([key]);
  const { groups, next } = await someGroups(
    search,
    { query, by: BY_SCORE, aggregation: NO_AGGREGATION },
    PAGE_SIZE,
    cursorStateOf<Position>(from),
  );
  const ratings = await allGroups(search, {
    query: all(query, ofCves(groups.map(group => group.key))),
    by: BY_CVE,
    aggregation: CVE_RATING,
  });
  // A CVE with several scores comes up at each of them, and is listed at the highest.
  const cves = groups.flatMap(({ key: cveId, position }) => {
    const rating = ratings.find(one => one.key === cveId)?.value;
    return rating && rating.score === toScore(position.score)
      ? [{ cveId, ...rating }]
      : [];
  });
  return pageOf(cves, next);
}

export const readPackageCves = (
  search: Search,
  key: PackageKey,
  from?: Cursor,
): Promise<Page<Cve>> =>
  firstFilledPage(cursor => cvesByScore(search, key, cursor), from);

/** A host is its agent id, so one that was renamed is listed once. */
export async function readAffectedHosts(
  search: Search,
  of: { key: PackageKey } | { cveId: string },
  from?: Cursor,
): Promise<Page<AffectedHost>> {
  const { groups, next } = await someGroups(
    search,
    {
      query: 'key' in of ? ofPackages([of.key]) : ofCves([of.cveId]),
      by: byHost(search),
      aggregation: valuesOf(search.schema.agent.name, 1),
    },
    PAGE_SIZE,
    cursorStateOf<Position>(from),
  );
  return pageOf(
    groups.map(({ key: id, value: [name] }) => ({ id, name })),
    next,
  );
}

export async function readGroupCves(
  search: Search,
  key: PackageKey,
): Promise<DetectedCve[]> {
  const cves = await allGroups(search, {
    query: ofPackages([key]),
    by: BY_CVE,
    aggregation: extreme('min', VULNERABILITY.detectedAt),
  });
  return cves.map(cve => ({ cveId: cve.key, firstDetectedAt: cve.value }));
}
