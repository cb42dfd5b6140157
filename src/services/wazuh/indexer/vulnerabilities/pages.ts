import { allAmong } from '../../../../rules/vulnerabilities';
import type { Cursor, Page } from '../../../../types/paging';
import type {
  PackageKey,
  VulnFilter,
  VulnGroup,
} from '../../../../types/vulnerability';
import { all, type Clause, is } from '../query/clauses';
import type { Dimension } from '../query/groups';
import { cursorStateOf, firstFilledPage, pageOf } from '../query/paging';
import type { Search } from '../search';
import { countCves, packagesOf } from './cveGroups';
import { type CursorState, findKeys, type RatedKey } from './keys';
import { countPackages } from './packageGroups';
import { BY_CVE, BY_PACKAGE, ofPackages, ofSeverity } from './query';

/** What differs between the list by package and the list by CVE. */
interface Mode<Key> {
  by: Dimension<Key>;
  packagesOf(search: Search, keys: Key[]): Promise<(key: Key) => PackageKey[]>;
  count(
    search: Search,
    keys: RatedKey<Key>[],
    scope: Clause,
  ): Promise<VulnGroup[]>;
}

const PACKAGES: Mode<PackageKey> = {
  by: BY_PACKAGE,
  packagesOf: async () => key => [key],
  count: countPackages,
};

const CVES: Mode<string> = { by: BY_CVE, packagesOf, count: countCves };

/** Keys first and counts after: exact counts for more than a page would pass the bucket limit. */
async function readPage<Key>(
  search: Search,
  mode: Mode<Key>,
  filter: VulnFilter,
  from?: Cursor,
) {
  const { severity, agentId, review, reviewed = [] } = filter;
  const scope = all(
    severity && ofSeverity(severity),
    agentId && is(search.schema.agent.id, agentId),
  );

  // A row is reviewed when all its packages are.
  async function screen(keys: Key[]) {
    const isReviewed = allAmong(reviewed);
    const packages = await mode.packagesOf(search, keys);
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
  return pageOf(
    keys.length > 0 ? await mode.count(search, keys, scope) : [],
    next,
  );
}

export const readVulnPage = (
  search: Search,
  filter: VulnFilter,
  from?: Cursor,
): Promise<Page<VulnGroup>> =>
  firstFilledPage(
    cursor =>
      filter.by === 'package'
        ? readPage(search, PACKAGES, filter, cursor)
        : readPage(search, CVES, filter, cursor),
    from,
  );
