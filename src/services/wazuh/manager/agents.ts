import * as v from 'valibot';
import { MANAGER_ID } from '../../../rules/hosts/status';
import type {
  Agent,
  AgentCounts,
  AgentDetail,
  AgentPage,
} from '../../../types/agent';
import type { AgentRange } from '../../../types/managerClient';
import type { Query } from '../http/createHttp';
import { readAccess } from './access';
import {
  AgentRow,
  DetailRow,
  listFields,
  toAgent,
  toAgentDetail,
} from './agentRecord';
import type { ManagerApi } from './api';
import { ManagerRefusal } from './refusals';
import { lacksAgent, mapRows, Rows } from './rows';

const AGENTS = { path: '/agents', subject: 'agents', schema: Rows } as const;

const Summary = v.object({
  connection: v.object({
    active: v.number(),
    disconnected: v.number(),
    pending: v.number(),
    never_connected: v.number(),
    total: v.number(),
  }),
});

export async function readAgentCounts(
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<AgentCounts> {
  const { connection } = await api.get(
    { path: '/agents/summary/status', subject: 'agents', schema: Summary },
    signal,
  );
  if (
    connection.total === 0 &&
    (await readAccess(api, signal)).agents === 'none'
  ) {
    throw new ManagerRefusal({ kind: 'forbidden', subject: 'agents' });
  }
  return connection;
}

function readAgents(api: ManagerApi, query: Query, signal?: AbortSignal) {
  return api.byVersion(
    'agents',
    async version => {
      const requestedAt = Date.now();
      const rows = await api.get(
        { ...AGENTS, query: { ...query, select: listFields(version) } },
        signal,
      );
      // Not the time of arrival: a slow download would make every host look silent for that long.
      const readAt = api.clock.at(requestedAt);
      const items = await mapRows(
        rows,
        AgentRow,
        row => toAgent(row, version, readAt),
        signal,
      );
      return {
        items,
        remaining: Math.max(0, rows.total_affected_items - items.length),
      };
    },
    signal,
  );
}

/** Pages are keyed by id, so agents that come or go meanwhile make no other one repeat or vanish. */
export async function readAgentPage(
  api: ManagerApi,
  { from, limit }: AgentRange,
  signal?: AbortSignal,
): Promise<AgentPage> {
  const q = from ? `id>${from}` : `id!=${MANAGER_ID}`;
  const page = await readAgents(api, { q, sort: 'id', limit }, signal);
  return {
    ...page,
    next: page.remaining > 0 ? page.items.at(-1)?.id : undefined,
  };
}

export async function readLatestDisconnected(
  api: ManagerApi,
  limit: number,
  signal?: AbortSignal,
): Promise<Agent[]> {
  const query = { status: 'disconnected', sort: '-lastKeepAlive', limit };
  return (await readAgents(api, query, signal)).items;
}

export async function readAgent(
  api: ManagerApi,
  id: string,
  signal?: AbortSignal,
): Promise<AgentDetail | null> {
  // An id can come from an indexed document, where it is any text.
  if (!v.is(AgentRow.entries.id, id)) {
    return null;
  }
  return api.byVersion(
    'agents',
    async version => {
      const rows = await api.get(
        { ...AGENTS, query: { agents_list: id } },
        signal,
      );
      if (lacksAgent(rows)) {
        return null;
      }
      const [agent = null] = await mapRows(rows, DetailRow, row =>
        toAgentDetail(row, version, api.clock.now()),
      );
      return agent;
    },
    signal,
  );
}
