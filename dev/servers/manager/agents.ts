import { type FleetAgent, MANAGER_AGENT } from '../../environment/agent';
import type { StandInReply } from '../exchange';
import { permitted } from './accounts';
import { agentTable } from './agentTable';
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

/** Asking for an agent by id is refused, where a list would only leave it out. */
export function namedAgent(call: Call, action: string, id: string) {
  if (!/^\d{3,}$/.test(id)) {
    throw new Refusal(400, `'${id}' is not an agent ID`);
  }
  const agent = enrolled(call.state).find(candidate => candidate.id === id);
  if (!permitted(call.account, action)(agent ?? { id })) {
    throw forbidden('agent:id');
  }
  return agent;
}

function idCondition(text: string): (id: number) => boolean {
  const [, operator, digits] = /^id(!=|=|<|>)(\d+)$/.exec(text) ?? [];
  const limit = Number(digits);
  switch (operator) {
    case '!=':
      return id => id !== limit;
    case '=':
      return id => id === limit;
    case '<':
      return id => id < limit;
    case '>':
      return id => id > limit;
    default:
      throw /.[=<>~]./.test(text)
        ? new Refusal(501, `The stand-in compares only ids, not ${text}`)
        : nodeRefusal(
            400,
            1407,
            `Query does not match expected format: ${text}`,
          );
  }
}

export function listAgents(call: Call): StandInReply {
  const { query, state } = call;
  allowOnly(query, [...PAGING, 'status', 'agents_list', 'q']);
  const statuses = listOf(query, 'status').map(status => status.toLowerCase());
  const unknown = statuses.find(status => !STATUSES.includes(status));
  if (unknown !== undefined) {
    throw new Refusal(400, `'${unknown}' is not one of ${STATUSES}`);
  }
  const q = query.get('q');
  const conditions = q ? q.split(';').map(idCondition) : [];

  const ids = listOf(query, 'agents_list');
  const named = ids.map(id => namedAgent(call, 'agent:read', id));
  const rows = (ids.length ? named.filter(agent => !!agent) : readable(call))
    .filter(({ status }) => !statuses.length || statuses.includes(status))
    .filter(({ id }) => conditions.every(holds => holds(Number(id))))
    .sort((left, right) => Number(left.id) - Number(right.id));

  return listReply(
    pageOf(rows, agentTable(state), query),
    rows.length,
    missingAgents(ids.filter((_, index) => !named[index])),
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
  allowOnly(call.query, ['fields']);
  const field = call.query.get('fields')!;
  const { read } = agentTable(call.state);
  const values = readable(call).map(agent => read(agent, field) ?? 'N/A');
  return listReply(
    Array.from(new Set(values), value => ({
      [field]: value,
      count: values.filter(other => other === value).length,
    })),
  );
}
