import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Agent, AgentCounts, AgentStatus } from '../../types/agent';
import type { AttentionGroup, Host } from '../../types/fleet';

/** The agent that stands for the manager itself. */
export const MANAGER_ID = '000';

export const AGENT_STATUSES: readonly AgentStatus[] = [
  'disconnected',
  'active',
  'pending',
  'never_connected',
];

/** Agents check in every 20 s, but the manager calls a dead one active for 15 minutes or more. */
export const QUIET_AFTER_MS = 5 * millisecondsInMinute;

/** A healthy agent's keep-alive is never older than this, even through a worker node. */
export const CHECKED_IN_WITHIN_MS = millisecondsInMinute;

/** How long a disconnected host counts as having just dropped. */
export const DROPPED_FOR_MS = millisecondsInDay;

export const isAbsent = (status: Agent['status']): boolean =>
  status === 'disconnected' || status === 'never_connected';

export const isSilent = ({ attention }: Host): boolean =>
  attention === 'dropped' || attention === 'quiet';

/** The age of the agent's last known keep-alive: at `now` if given, and otherwise when it was read. */
export const silenceOf = (
  { lastKeepAlive, readAt }: Agent,
  now = readAt,
): number | undefined =>
  lastKeepAlive === undefined
    ? undefined
    : Math.max(lastKeepAlive, readAt, now) - lastKeepAlive;

export function attentionGroupOf(agent: Agent): AttentionGroup {
  switch (agent.status) {
    case 'active':
      return (silenceOf(agent) ?? 0) > QUIET_AFTER_MS ? 'quiet' : 'active';
    case 'disconnected':
      return (silenceOf(agent) ?? Infinity) <= DROPPED_FOR_MS
        ? 'dropped'
        : 'away';
    default:
      return agent.status;
  }
}

/** A host that is not back by then is really down. */
const RETURN_WITHIN_MS = 10 * millisecondsInMinute;

/**
 * Whether a host is disconnected only because the manager restarted, which marks every agent so until it
 * checks in again. Managers before 4.7 give no reason, so there it is assumed when most agents are
 * disconnected.
 */
export function isReturningFromRestart(
  { reason, disconnectedAt, lastKeepAlive = 0, readAt }: Agent,
  { active, disconnected }: AgentCounts,
): boolean {
  return (
    (reason ? reason === 'managerRestarted' : disconnected > active) &&
    readAt - (disconnectedAt ?? lastKeepAlive) < RETURN_WITHIN_MS
  );
}
