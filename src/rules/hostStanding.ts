import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Agent, AgentStatus } from '../types/agent';
import type { Standing } from '../types/fleet';

/** The agent that stands for the manager itself. */
export const MANAGER_ID = '000';

export const AGENT_STATUSES: readonly AgentStatus[] = [
  'disconnected',
  'active',
  'pending',
  'never_connected',
];

/** Agents check in every 20 s, but the manager calls a dead one active for 15 minutes or more. */
const QUIET_AFTER_MS = 5 * millisecondsInMinute;

/** How old the agent's last keep-alive was when it was read, on the server's clock. */
export const silenceOf = ({
  lastKeepAlive,
  readAt,
}: Agent): number | undefined =>
  lastKeepAlive === undefined ? undefined : Math.max(0, readAt - lastKeepAlive);

export function standingOf(agent: Agent): Standing {
  switch (agent.status) {
    case 'active':
      return (silenceOf(agent) ?? 0) > QUIET_AFTER_MS ? 'quiet' : 'active';
    case 'disconnected':
      return (silenceOf(agent) ?? Infinity) <= millisecondsInDay
        ? 'dropped'
        : 'away';
    default:
      return agent.status;
  }
}
