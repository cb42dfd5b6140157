import { reaches, SEVERITIES } from '../../../../rules/severity';
import { allAmong } from '../../../../rules/vulnerabilities';
import type { VulnerabilityReads } from '../../../../types/indexerClient';
import type { Cursor } from '../../../../types/paging';
import type {
  NameRange,
  PackageKey,
  ReportedPackage,
} from '../../../../types/vulnerability';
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

export async function readChangeTokens(
  search: Search,
  ranges: NameRange[],
): Promise<{ whole: string; each?: string[] }> {
  try {
    const [whole = '', ...each] = await aggregateAll(
      search,
      perFilter([all(), ...ranges.map(inRange)], CHANGE_TOKEN),
    );
    return { whole, each };
  } catch (error) {
    if (!hitLimit('noPatterns', error) || ranges.length === 0) {
      throw error;
    }
    return { whole: (await readChangeTokens(search, [])).whole };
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

  for (const large of reported.filter(
    ({ key, contents }) => !contents.cveIds && isWantedInFull([key]),
  )) {
    const query = ofPackages([large.key]);
    const cveIds = (await readPackageCves(search, large.key)).map(
      ({ cveId }) => cveId,
    );
    const [tokenAfter] = await aggregateAll(
      search,
      perFilter([all()], CHANGE_TOKEN),
      query,
    );
    // If the package changed between the requests, the ids belong to neither token.
    large.contents =
      tokenAfter === large.contents.changeToken
        ? { ...large.contents, cveIds }
        : { cveIds };
  }
  return reported;
}
