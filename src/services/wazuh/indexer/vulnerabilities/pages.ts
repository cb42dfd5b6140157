import { allAmong, isCveId } from '../../../../rules/vulnerabilities';
import type { Cursor } from '../../../../types/paging';
import type {
  PackageKey,
  RatedPackage,
  VulnFilter,
  VulnGroup,
  VulnPage,
} from '../../../../types/vulnerability';
import {
  all,
  type Clause,
  either,
  is,
  isInAnyCase,
  ofHost,
} from '../query/clauses';
import type { Dimension } from '../query/groups';
import { TOTAL } from '../query/hits';
import { cursorStateOf, firstFilledPage, pageOf } from '../query/paging';
import { literalPattern } from '../query/pattern';
import { hitLimit } from '../refusals';
import { VULNERABILITY } from '../schema';
import type { Search } from '../search';
import { countCves, packagesOf } from './cveGroups';
import { type CursorState, findKeys, type RatedKey } from './keys';
import { countPackages } from './packageGroups';
import { BY_CVE, BY_PACKAGE, ofPackages, ofSeverity } from './query';

/** What differs between the list by package and the list by CVE. */
interface Mode<Key> {
  by: Dimension<Key>;
  packagesOf(
    search: Search,
    keys: Key[],
    scope: Clause,
  ): Promise<(key: Key) => PackageKey[]>;
  count(
    search: Search,
    keys: RatedKey<Key>[],
    scope: Clause,
  ): Promise<VulnGroup[]>;
  onKeys?(keys: RatedKey<Key>[]): void;
}

const PACKAGES: Mode<PackageKey> = {
  by: BY_PACKAGE,
  packagesOf: async () => key => [key],
  count: countPackages,
};

const CVES: Mode<string> = { by: BY_CVE, packagesOf, count: countCves };

/** A whole CVE id matches only itself, so that CVE-2021-4428 does not find CVE-2021-44280. */
function named(text: string, wholeValuesOnly: boolean): Clause {
  const { cveId, packageName } = VULNERABILITY;
  if (isCveId(text)) {
    return is(cveId, text);
  }
  const fields = /^(CVE-|\d{4})[\d-]*$/.test(text)
    ? [cveId, packageName]
    : [packageName];
  return either(
    fields.map(field =>
      wholeValuesOnly
        ? isInAnyCase(field, text)
        : { regexp: { [field]: `.*${literalPattern(text)}.*` } },
    ),
  );
}

/** Keys first and counts after: exact counts for more than a page would pass the bucket limit. */
async function readPage<Key>(
  search: Search,
  mode: Mode<Key>,
  filter: VulnFilter,
  scope: Clause,
  from?: Cursor,
): Promise<VulnPage> {
  const { review, reviewed = [] } = filter;

  // A row is reviewed when all its packages are.
  async function screen(keys: Key[]) {
    const isReviewed = allAmong(reviewed);
    const packages = await mode.packagesOf(search, keys, scope);
    return (key: Key) => isReviewed(packages(key)) === (review === 'reviewed');
  }

  const { keys, next } = await findKeys(
    search,
    {
      filter,
      scope: review === 'reviewed' ? all(scope, ofPackages(reviewed)) : scope,
      by: mode.by,
      screen: review && screen,
    },
    cursorStateOf<CursorState>(from),
  );
  if (keys.length === 0) {
    return pageOf([], next);
  }
  const [items, findings] = await Promise.all([
    mode.count(search, keys, scope),
    from || review
      ? undefined
      : search({ query: scope, track_total_hits: true }, TOTAL),
    search.confirmed().then(right => right && mode.onKeys?.(keys)),
  ]);
  return { ...pageOf(items, next), findings };
}

export function readVulnPage(
  search: Search,
  filter: VulnFilter,
  from?: Cursor,
  onNames?: (packages: RatedPackage[]) => void,
): Promise<VulnPage> {
  const { by, severity, text } = filter;

  function read(wholeValuesOnly: boolean) {
    const scope = all(
      severity && ofSeverity(severity),
      ofHost(search.schema, filter),
      text && named(text, wholeValuesOnly),
    );
    return firstFilledPage(
      cursor =>
        by === 'package'
          ? readPage(
              search,
              { ...PACKAGES, onKeys: onNames },
              filter,
              scope,
              cursor,
            )
          : readPage(search, CVES, filter, scope, cursor),
      from,
    );
  }

  return read(false).catch(async error => {
    if (!hitLimit('noPatterns', error)) {
      throw error;
    }
    return { ...(await read(true)), wholeValuesOnly: true };
  });
}
