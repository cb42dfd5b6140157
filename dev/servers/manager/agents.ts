import { type FleetAgent, MANAGER_AGENT } from '../../environment/agent';
import type { StandInReply } from '../exchange';
import { permitted } from './accounts';
import { agentTable } from './agentTable';
import { agentCondition } from './conditions';
import { allowOnly, listOf, pageOf, PAGING } from './listing';
import {
  dataReply,
  forbidden,
  listReply,
  missingAgents,
  nodeRefusal,
  Refusal,
} from './replies';
import { type Call, isFive, type ManagerState } from './state';

const STATUSES = ['active', 'disconnected', 'never_connected', 'pending'];

function enrolled(state: ManagerState): FleetAgent[] {
  if (state.timingOut) {
    throw nodeRefusal(500, 3021, 'Timeout executing API request');
  }
  const itself: FleetAgent = { ...MANAGER_AGENT, version: state.version };
  return isFive(state) ? state.agents : [itself].concat(state.agents);
}

const readable = ({ state, account }: Call) =>
  enrolled(state).filter(permitted(account, 'agent:read'));

/** Asking only for agents that the account may not read is refused, where a list would leave them out. */
export function namedAgents(call: Call, action: string, ids: string[]) {
  const odd = ids.find(id => !/^\d{3,}$/.test(id));
  if (odd !== undefined) {
    throw new Refusal(400, `'${odd}' is not an agent ID`);
  }
  const wanted = new Set(ids);
  const found = new Map(
    enrolled(call.state)
      .filter(({ id }) => wanted.has(id))
      .map(agent => [agent.id, agent]),
  );
  const mayRead = permitted(call.account, action);
  const allowed = ids.filter(id => mayRead(found.get(id) ?? { id }));
  if (allowed.length === 0) {
    throw forbidden('agent:id');
  }
  return {
    agents: allowed.flatMap(id => found.get(id) ?? []),
    failed: [
      missingAgents(allowed.filter(id => !found.has(id))),
      {
        code: 4000,
        message: 'Permission denied: Resource type: agent:id',
        ids: ids.filter(id => !allowed.includes(id)),
      },
    ],
  };
}

export function listAgents(call: Call): StandInReply {
  const { query, state } = call;
  allowOnly(query, [...PAGING, 'status', 'agents_list', 'q']);
  const statuses = listOf(query, 'status').map(status => status.toLowerCase());
  const unknown = statuses.find(status => !STATUSES.includes(status));
  if (unknown !== undefined) {
    throw new Refusal(400, `'${unknown}' is not one of ${STATUSES}`);
  }
  const ids = listOf(query, 'agents_list');
  const { agents, failed } = ids.length
    ? namedAgents(call, 'agent:read', ids)
    : { agents: readable(call), failed: [] };
  const rows = agents
    .filter(({ status }) => !statuses.length || statuses.includes(status))
    .filter(agentCondition(call))
    .sort((left, right) => Number(left.id) - Number(right.id));

  return listReply(
    pageOf(rows, agentTable(state), query),
    rows.length,
    ...failed,
  );
}

export function summariseAgents(call: Call): StandInReply {
  allowOnly(call.query);
  const agents = readable(call).filter(({ id }) => id !== MANAGER_AGENT.id);
  const total = agents.length;
  const synced = agents.filter(agent => agent.synced).length;
  const counts = STATUSES.map(status => [
    status,
    agents.filter(agent => agent.status === status).length,
  ]);
  return dataReply({
    connection: { ...Object.fromEntries(counts), total },
    ...(!isFive(call.state) && {
      configuration: { synced, not_synced: total - synced, total },
    }),
  });
}

export function distinctAgentValues(call: Call): StandInReply {
  allowOnly(call.query, ['fields', 'q']);
  const fields = listOf(call.query, 'fields');
  const { read } = agentTable(call.state);
  const agents = readable(call).filter(agentCondition(call));
  const groups = new Map<string, { count: number }>();
  for (const agent of agents) {
    const values = fields.map(field => [field, read(agent, field) ?? 'N/A']);
    const group = groups.get(values.join()) ?? {
      ...Object.fromEntries(values),
      count: 0,
    };
    group.count += 1;
    groups.set(values.join(), group);
  }
  return listReply(
    [...groups.values()],
    isFive(call.state) ? groups.size : agents.length,
  );
}
