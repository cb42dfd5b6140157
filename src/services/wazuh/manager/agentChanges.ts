import * as v from 'valibot';
import { CHECKED_IN_WITHIN_MS } from '../../../rules/hosts/status';
import { isAtLeast } from '../../../rules/versions';
import type { Agent, AgentChanges } from '../../../types/agent';
import type { ChangesAfter } from '../../../types/managerClient';
import { failureOf } from '../../../utils/failure';
import type { Query } from '../http/createHttp';
import { statusOf } from './agentRecord';
import { AGENTS, listAgentsOf, NOT_THE_MANAGER } from './agents';
import type { ManagerApi } from './api';
import { itemsOf, listOf, mapRows, Text } from './rows';

/** A drop can be written a little after the time that it bears. */
const OVERLAP_MS = 120_000;
/** Managers before 4.8 refuse a much longer list of ids. */
const IDS_PER_REQUEST = 500;
/** "No such agent", and "no permission", which an account that is limited to groups gets in its place. */
const NOT_LISTED = [1701, 4000];

const StatusCounts = listOf(v.object({ status: Text, count: v.number() }));

export async function readAgentIds(
  api: ManagerApi,
  query: Query,
  signal?: AbortSignal,
): Promise<string[]> {
  const rows = await api.get(
    { ...AGENTS, query: { ...query, select: 'id', limit: 100_000 } },
    signal,
  );
  return mapRows(rows, v.object({ id: Text }), ({ id }) => id ?? '', signal);
}

/** On older managers this takes half as long as the status summary. */
async function countByStatus(api: ManagerApi, signal?: AbortSignal) {
  const rows = await api.get(
    {
      path: '/agents/stats/distinct',
      query: { fields: 'status', q: NOT_THE_MANAGER },
      subject: 'agents',
      schema: StatusCounts,
    },
    signal,
  );
  const counts: AgentChanges['counts'] = {};
  for (const row of itemsOf(rows)) {
    const status = statusOf(row.status);
    counts[status] = (counts[status] ?? 0) + row.count;
  }
  return counts;
}

function changedSince({ since, highestId }: ChangesAfter, version: string) {
  const from = new Date(since - OVERLAP_MS);
  const signs = [
    'status=pending',
    `status=active;lastKeepAlive>${CHECKED_IN_WITHIN_MS / 1000}s`,
    // Each of these two fields silently matches nothing when given the other's form of a time.
    `disconnection_time>${Math.floor(from.getTime() / 1000)}`,
    `dateAdd>${from.toISOString().slice(0, 19)}Z`,
    `id>${highestId}`,
    ...(isAtLeast(version, '4.7') ? ['status_code=1', 'status_code=2'] : []),
  ];
  return `${NOT_THE_MANAGER};(${signs.join()})`;
}

export const readAgentChanges = (
  api: ManagerApi,
  after: ChangesAfter,
  signal?: AbortSignal,
): Promise<AgentChanges> =>
  api.byVersion(
    'agents',
    async version => {
      const requestedAt = Date.now();
      const [changed, counts, absentIds] = await Promise.all([
        listAgentsOf(
          api,
          version,
          { q: changedSince(after, version), sort: 'id', limit: after.limit },
          signal,
        ),
        countByStatus(api, signal),
        readAgentIds(api, { status: 'disconnected,never_connected' }, signal),
      ]);
      return { changed, counts, absentIds, readAt: api.clock.at(requestedAt) };
    },
    signal,
  );

export const readAgentsById = (
  api: ManagerApi,
  ids: string[],
  signal?: AbortSignal,
): Promise<Agent[]> =>
  api.byVersion(
    'agents',
    async version => {
      const lists = Array.from(
        { length: Math.ceil(ids.length / IDS_PER_REQUEST) },
        (_, part) =>
          ids
            .slice(part * IDS_PER_REQUEST, (part + 1) * IDS_PER_REQUEST)
            .join(),
      );
      const parts = await Promise.all(
        lists.map(list =>
          listAgentsOf(
            api,
            version,
            { agents_list: list },
            signal,
            NOT_LISTED,
          ).then(
            page => page.items,
            error => {
              // The whole request is refused when the account may read none of them.
              if (failureOf(error).kind !== 'forbidden') {
                throw error;
              }
              return [];
            },
          ),
        ),
      );
      return parts.flat();
    },
    signal,
  );
