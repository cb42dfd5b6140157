import { millisecondsInMinute } from 'date-fns/constants';
import type { Agent, AgentCounts } from '../types/agent';

/** A host that is not back by then is really down. */
const RETURN_WITHIN_MS = 10 * millisecondsInMinute;

/**
 * Whether this disconnected host only looks it: a starting manager marks every agent so, until
 * each checks in again. Before 4.7 it gives no reason, and the only sign is that most are gone.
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
