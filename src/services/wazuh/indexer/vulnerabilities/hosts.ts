import type { VulnerabilityReads } from '../../../../types/indexerClient';
import type { Cursor, Page } from '../../../../types/paging';
import type { AffectedHost, PackageKey } from '../../../../types/vulnerability';
import { BY_NAME, NO_AGGREGATION, valuesOf } from '../query/aggregations';
import {
  allGroups,
  type Grouping,
  type Position,
  someGroups,
  textOf,
} from '../query/groups';
import { cursorStateOf, PAGE_SIZE, pageOf } from '../query/paging';
import type { Search } from '../search';
import { aggregateEach } from './packageGroups';
import { ofCves, ofPackages } from './query';

type Affecting = Parameters<VulnerabilityReads['affectedHosts']>[0];

const hostsWith = (
  { schema }: Search,
  of: Affecting,
): Grouping<AffectedHost, unknown> => ({
  query: 'key' in of ? ofPackages([of.key]) : ofCves([of.cveId]),
  by: {
    sources: {
      id: { field: schema.agent.id },
      name: { field: schema.agent.name, missing_bucket: true },
    },
    keyAt: ({ id, name }) => ({ id: String(id), name: textOf(name) }),
  },
  aggregation: NO_AGGREGATION,
});

export async function readAffectedHosts(
  search: Search,
  of: Affecting,
  from?: Cursor,
): Promise<Page<AffectedHost>> {
  const { groups, next } = await someGroups(
    search,
    hostsWith(search, of),
    PAGE_SIZE,
    cursorStateOf<Position>(from),
  );
  return pageOf(
    groups.map(({ key }) => key),
    next,
  );
}

export const readEveryAffectedHost = async (search: Search, of: Affecting) =>
  (await allGroups(search, hostsWith(search, of))).map(({ key }) => key);

export async function readHostNames(
  search: Search,
  keys: PackageKey[],
  limit: number,
): Promise<string[][]> {
  const find = await aggregateEach(
    search,
    keys,
    valuesOf(search.schema.agent.name, limit, BY_NAME),
  );
  return keys.map(key => find(key)?.value ?? []);
}
