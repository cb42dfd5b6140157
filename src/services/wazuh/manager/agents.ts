import * as v from 'valibot';
import {
  DROPPED_FOR_MS,
  MANAGER_ID,
  QUIET_AFTER_MS,
} from '../../../rules/hosts/status';
import type {
  Agent,
  AgentCounts,
  AgentDetail,
  AgentPage,
  SilentCounts,
} from '../../../types/agent';
import type { AgentRange } from '../../../types/managerClient';
import { mapInSlices } from '../../../utils/async';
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
import { itemsOf, lacksAgent, mapRows, Rows } from './rows';

export const AGENTS = {
  path: '/agents',
  subject: 'agents',
  schema: Rows,
} as const;

export const NOT_THE_MANAGER = `id!=${MANAGER_ID}`;

/** With an age, `<` means "newer than" and `>` means "older than". */
export const SEEN_IN_LAST_DAY = `lastKeepAlive<${DROPPED_FOR_MS / 1000}s`;
const DROPPED = `status=disconnected;${SEEN_IN_LAST_DAY}`;
const QUIET = `status=active;lastKeepAlive>${QUIET_AFTER_MS / 1000}s`;

const Summary = v.object({
  connection: v.object({
    active: v.number(),
    disconnected: v.number(),
    pending: v.number(),
    never_connected: v.number(),
    total: v.number(),
  }),
});

/** An account without rights is answered as if there were no agents. */
async function requireAgentAccess(api: ManagerApi, signal?: AbortSignal) {
  if ((await readAccess(api, signal)).agents === 'none') {
    throw new ManagerRefusal({ kind: 'forbidden', subject: 'agents' });
  }
}

export async function readAgentCounts(
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<AgentCounts> {
  const { connection } = await api.get(
    { path: '/agents/summary/status', subject: 'agents', schema: Summary },
    signal,
  );
  if (connection.total === 0) {
    await requireAgentAccess(api, signal);
  }
  return connection;
}

/** Lists agents from a manager of this version. `gone` are the errors that only mean an agent is not listed. */
export async function listAgentsOf(
  api: ManagerApi,
  version: string,
  query: Query,
  signal?: AbortSignal,
  gone: number[] = [],
): Promise<AgentPage> {
  const requestedAt = Date.now();
  const rows = await api.get(
    { ...AGENTS, query: { ...query, select: listFields(version) } },
    signal,
  );
  // Not the time of arrival: a slow download would make every host look silent for that long.
  const readAt = api.clock.at(requestedAt);
  const failed = rows.failed_items.filter(
    ({ error }) => !gone.includes(error.code),
  );
  const agents = await mapInSlices(
    itemsOf({ ...rows, failed_items: failed }),
    row => {
      const checked = v.safeParse(AgentRow, row);
      return checked.success
        ? toAgent(checked.output, version, readAt)
        : undefined;
    },
    signal,
  );
  const items = agents.filter(agent => agent !== undefined);
  if (items.length === 0 && agents.length > 0) {
    throw new ManagerRefusal({ kind: 'malformed' });
  }
  return {
    items,
    unreadable: agents.length - items.length,
    remaining: Math.max(0, rows.total_affected_items - agents.length),
  };
}

const readAgents = (api: ManagerApi, query: Query, signal?: AbortSignal) =>
  api.byVersion(
    'agents',
    version => listAgentsOf(api, version, query, signal),
    signal,
  );

export async function countAgents(
  api: ManagerApi,
  condition: string,
  signal?: AbortSignal,
): Promise<number> {
  const query = {
    q: `${NOT_THE_MANAGER};${condition}`,
    select: 'id',
    limit: 1,
  };
  return (await api.get({ ...AGENTS, query }, signal)).total_affected_items;
}

export async function readSilentCounts(
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<SilentCounts> {
  const [dropped, quiet] = await Promise.all([
    countAgents(api, DROPPED, signal),
    countAgents(api, QUIET, signal),
  ]);
  return { dropped, quiet };
}

export const readSilentAgents = (
  api: ManagerApi,
  limit: number,
  signal?: AbortSignal,
): Promise<AgentPage> =>
  readAgents(
    api,
    { q: `${NOT_THE_MANAGER};(${DROPPED},${QUIET})`, limit },
    signal,
  );

/** Pages are keyed by id, so agents that come or go meanwhile make no other one repeat or vanish. */
export async function readAgentPage(
  api: ManagerApi,
  { from, limit }: AgentRange,
  signal?: AbortSignal,
): Promise<AgentPage> {
  const q = from ? `id>${from}` : NOT_THE_MANAGER;
  const page = await readAgents(api, { q, sort: 'id', limit }, signal);
  if (!from && page.items.length === 0) {
    await requireAgentAccess(api, signal);
  }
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
      const requestedAt = Date.now();
      const rows = await api.get(
        { ...AGENTS, query: { agents_list: id } },
        signal,
      );
      if (lacksAgent(rows)) {
        return null;
      }
      const [agent = null] = await mapRows(rows, DetailRow, row =>
        toAgentDetail(row, version, api.clock.at(requestedAt)),
      );
      return agent;
    },
    signal,
  );
}
