import { reaches, SEVERITIES } from '../../../../rules/severity';
import { allAmong } from '../../../../rules/vulnerabilities';
import type { Warned } from '../../../../types/dataWarning';
import type { VulnerabilityReads } from '../../../../types/indexerClient';
import type { Cursor } from '../../../../types/paging';
import type {
  NameRange,
  PackageKey,
  ReportedPackage,
} from '../../../../types/vulnerability';
import { batchesOf } from '../../../../utils/batches';
import {
  aggregateAll,
  BY_NAME,
  DOCUMENTS,
  extreme,
  filtered,
  mapped,
  perFilter,
  sumOf,
  together,
  valuesOf,
} from '../query/aggregations';
import { all, type Clause, either, isOneOf } from '../query/clauses';
import { type Position, someGroups } from '../query/groups';
import { cursorStateOf, pageOf } from '../query/paging';
import { hitLimit } from '../refusals';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import { readPackageCves } from './details';
import { aggregateEach } from './packageGroups';
import { BY_PACKAGE, HIGHEST_SEVERITY, ofPackages, ofSeverity } from './query';

const TOKENS_PER_PAGE = 500;

/** The indexer tests each document against every range of its request. */
const RANGES_PER_REQUEST = 48;

/** Beyond this many CVEs, such as in a kernel, the ids cost too much to fetch after every rescan. */
const MOST_IDS = 100;

/** Sums, because a maximum misses a CVE that is swapped for one dated earlier. */
const CHANGE_TOKEN = mapped(
  together({
    count: DOCUMENTS,
    times: sumOf('t', VULNERABILITY.detectedAt),
    scores: sumOf('s', VULNERABILITY.score),
    critical: filtered('c', ofSeverity('Critical'), DOCUMENTS),
  }),
  ({ count, times, scores, critical }) =>
    [count, times, scores.toFixed(1), critical].join(' '),
);

const inRange = ({ from, to }: NameRange): Clause =>
  all(
    (from || to) && {
      range: { [VULNERABILITY.packageName]: { gte: from, lt: to } },
    },
  );

export const readWholeToken = (
  search: Search,
): Promise<Warned & { changeToken: string }> =>
  aggregateAll(
    search,
    together({ changeToken: filtered('all', all(), CHANGE_TOKEN) }),
  );

export async function readRangeTokens(
  search: Search,
  ranges: NameRange[],
): Promise<string[] | undefined> {
  try {
    const tokens = await Promise.all(
      batchesOf(ranges, RANGES_PER_REQUEST).map(batch =>
        aggregateAll(
          search,
          perFilter(batch.map(inRange), CHANGE_TOKEN),
          inRange({ from: batch[0]?.from ?? '', to: batch.at(-1)?.to }),
        ),
      ),
    );
    return tokens.flat();
  } catch (error) {
    if (!hitLimit('noPatterns', error)) {
      throw error;
    }
    return undefined;
  }
}

export async function readPackageTokens(
  search: Search,
  {
    ranges,
    minSeverity,
    keys,
  }: Parameters<VulnerabilityReads['packageTokens']>[0],
  from?: Cursor,
) {
  const severe = isOneOf(
    VULNERABILITY.severity,
    SEVERITIES.filter(one => reaches(one, minSeverity)),
  );
  const { groups, next } = await someGroups(
    search,
    {
      query: all(
        either(ranges.map(inRange)),
        either([severe, ofPackages(keys)]),
      ),
      by: BY_PACKAGE,
      aggregation: together({
        changeToken: CHANGE_TOKEN,
        severe: filtered('v', severe, DOCUMENTS),
      }),
    },
    TOKENS_PER_PAGE,
    cursorStateOf<Position>(from),
  );
  const isAsked = allAmong(keys);
  return pageOf(
    groups
      .filter(({ key, value }) => value.severe > 0 || isAsked([key]))
      .map(({ key, value: { changeToken } }) => ({ key, changeToken })),
    next,
  );
}

const CONTENTS = together({
  changeToken: CHANGE_TOKEN,
  severity: HIGHEST_SEVERITY,
  detectedUntil: extreme('max', VULNERABILITY.detectedAt),
  cveIds: mapped(
    valuesOf(VULNERABILITY.cveId, MOST_IDS + 1, { name: 'ids', ...BY_NAME }),
    ids => (ids.length > MOST_IDS ? undefined : ids),
  ),
});

async function addCveIds(search: Search, packages: ReportedPackage[]) {
  for (const { key, contents } of packages) {
    const cves = await readPackageCves(search, key);
    contents.cveIds = cves.map(({ cveId }) => cveId);
  }
  const keys = packages.map(({ key }) => key);
  const tokenAfter = await aggregateEach(search, keys, CHANGE_TOKEN);
  for (const one of packages) {
    // If the package changed between the requests, the ids belong to neither token.
    if (tokenAfter(one.key)?.value !== one.contents.changeToken) {
      one.contents = { cveIds: one.contents.cveIds };
    }
  }
}

export async function readPackageContents(
  search: Search,
  keys: PackageKey[],
  inFull: PackageKey[],
): Promise<ReportedPackage[]> {
  const find = await aggregateEach(search, keys, CONTENTS);
  const isWantedInFull = allAmong(inFull);

  const reported = keys.flatMap((key): ReportedPackage[] => {
    const { severity, ...contents } = find(key)?.value ?? {};
    return severity ? [{ key, severity, contents }] : [];
  });

  const large = reported.filter(
    ({ key, contents }) => !contents.cveIds && isWantedInFull([key]),
  );
  if (large.length > 0) {
    await addCveIds(search, large);
  }
  return reported;
}
