import { reaches, SEVERITIES } from '../../../../rules/severity';
import type {
  Cve,
  CveDetail,
  PackageDetail,
  PackageKey,
  Remedy,
} from '../../../../types/vulnerability';
import { naturalKey, orderBy } from '../../../../utils/naturalOrder';
import {
  DOCUMENTS,
  filtered,
  mapped,
  together,
  valuesOf,
} from '../query/aggregations';
import { type Clause, has, not } from '../query/clauses';
import { countEach, EVERY_VALUE } from '../query/distinctCounts';
import { allGroups, type Dimension } from '../query/groups';
import { findHits, type Hit, textAt } from '../query/hits';
import { hitLimit } from '../refusals';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import {
  BY_CVE,
  BY_PACKAGE,
  CVE_RATING,
  ofCves,
  ofPackages,
  toScore,
} from './query';

/** The conditions that name a fix. "Less than or equal to X" does not. */
const FIXED_IN = /^(?:Package less than (?!or equal to )|Fixed in )(.+)$/;

/** In Debian's versions a tilde sorts before everything, even the end. */
const versionKey = (version: string) =>
  naturalKey(`${version.replaceAll('~', '\0')}\x01`);

const REMEDY = mapped(
  together({
    conditions: valuesOf(VULNERABILITY.condition, 1000, { name: 'if' }),
    unstated: filtered('none', not(has(VULNERABILITY.condition)), DOCUMENTS),
    types: valuesOf(VULNERABILITY.packageType, 5, { name: 'as' }),
    paths: valuesOf(VULNERABILITY.packagePath, 5, { name: 'at' }),
  }),
  ({ conditions, unstated, types, paths }): Remedy => {
    const fixes = conditions.flatMap(text => FIXED_IN.exec(text)?.[1] ?? []);
    return {
      fixedIn: orderBy(fixes, versionKey).at(-1),
      unfixed: unstated > 0 || fixes.length < conditions.length,
      types: types.filter(type => type.trim()),
      paths: paths.filter(path => path.trim()),
    };
  },
);

const advisoryOf = (hit?: Hit) =>
  hit &&
  VULNERABILITY.advisories.flatMap(
    field => textAt(hit, field)?.match(/https?:\/\/[^\s,]+/) ?? [],
  )[0];

const BY_RATING: Dimension<Omit<Cve, 'cveId'>> = {
  sources: {
    score: { field: VULNERABILITY.score, missing_bucket: true },
    word: { field: VULNERABILITY.severity, missing_bucket: true },
  },
  keyAt: ({ score, word }) => ({
    score: toScore(score),
    severity: SEVERITIES.find(one => one === word) ?? 'Unrated',
  }),
};

/** Listing the ids under their ratings takes a third of the bytes of rating each id. */
async function ratedIds(search: Search, query: Clause): Promise<Cve[]> {
  try {
    const aggregation = valuesOf(VULNERABILITY.cveId, EVERY_VALUE);
    const groups = await allGroups(
      search,
      { query, by: BY_RATING, aggregation },
      500,
    );
    return groups.flatMap(({ key, value }) =>
      value.map(cveId => ({ cveId, ...key })),
    );
  } catch (error) {
    if (!hitLimit('buckets', error)) {
      throw error;
    }
    const groups = await allGroups(search, {
      query,
      by: BY_CVE,
      aggregation: CVE_RATING,
    });
    return groups.map(({ key: cveId, value }) => ({ cveId, ...value }));
  }
}

/** Every CVE of a package, highest score first. One that hosts rate differently is listed at its highest. */
export async function readPackageCves(
  search: Search,
  key: PackageKey,
): Promise<Cve[]> {
  const cves = new Map<string, Cve>();
  for (const cve of orderBy(
    await ratedIds(search, ofPackages([key])),
    ({ score }) => score ?? -1,
  )) {
    const { severity = cve.severity } = cves.get(cve.cveId) ?? {};
    cves.set(
      cve.cveId,
      reaches(cve.severity, severity) ? cve : { ...cve, severity },
    );
  }
  return orderBy(
    orderBy(Array.from(cves.values()), ({ cveId }) => cveId),
    ({ score }) => score,
    'desc',
  );
}

export async function readPackageDetail(
  search: Search,
  key: PackageKey,
): Promise<PackageDetail | undefined> {
  const [cves, [found], [worst]] = await Promise.all([
    readPackageCves(search, key),
    countEach(search, [key], {
      documentsOf: ofPackages,
      fields: { hosts: search.schema.agent.id },
      aggregation: REMEDY,
    }),
    findHits(search, {
      size: 1,
      query: ofPackages([key]),
      sort: [
        {
          [VULNERABILITY.score]: {
            order: 'desc',
            missing: -1,
            unmapped_type: 'long',
          },
        },
      ],
      _source: VULNERABILITY.advisories,
    }),
  ]);
  const severity = SEVERITIES.find(one =>
    cves.some(cve => cve.severity === one),
  );
  return (
    found &&
    severity && {
      by: 'package',
      key,
      severity,
      cves,
      cveCount: cves.length,
      hostCount: found.counts.hosts,
      remedy: found.value,
      advisory: advisoryOf(worst),
    }
  );
}

export async function readCveDetail(
  search: Search,
  cveId: string,
): Promise<CveDetail | undefined> {
  const query = ofCves([cveId]);
  const [packages, [found], [hit]] = await Promise.all([
    allGroups(search, { query, by: BY_PACKAGE, aggregation: REMEDY }),
    countEach(search, [cveId], {
      documentsOf: ofCves,
      fields: { hosts: search.schema.agent.id },
      aggregation: CVE_RATING,
    }),
    findHits(search, {
      size: 1,
      query,
      _source: [VULNERABILITY.description, ...VULNERABILITY.advisories],
    }),
  ]);
  return (
    found && {
      by: 'cve',
      cveId,
      ...found.value,
      packages: packages.map(({ key, value: remedy }) => ({ ...key, remedy })),
      hostCount: found.counts.hosts,
      description: hit && textAt(hit, VULNERABILITY.description),
      advisory: advisoryOf(hit),
    }
  );
}
