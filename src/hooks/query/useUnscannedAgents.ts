import { useUnscannedAgentsQuery } from '../../store/vulnerabilitiesApi';
import type { Warned } from '../../types/dataWarning';
import { alsoOnRefresh, type QueryResult, withWarningsOf } from './queryResult';
import { useCapabilities } from './useApp';
import { useScreenQuery } from './useScreenQuery';

/** Adds a warning to a result about vulnerabilities if agents that it should cover, or the one given, are not scanned. */
export function useUnscannedWarning<T>(
  result: QueryResult<T>,
  agentId?: string,
): QueryResult<T> {
  const skip = useCapabilities().scansEveryAgent;
  const query = useUnscannedAgentsQuery(agentId, { skip });
  const unscanned = useScreenQuery(query, 'inventory', { keepRunning: true });
  if (skip) {
    return result;
  }

  // Without the manager's answer, an empty result could pass for "none".
  const unknown: Warned = {
    warnings:
      unscanned.failure && !result.failure
        ? [{ kind: 'unscannedAgents', count: 0 }]
        : [],
  };
  return {
    ...withWarningsOf(
      alsoOnRefresh(result, unscanned.refresh),
      unscanned.data ?? unknown,
    ),
    fetching: result.fetching || unscanned.fetching,
  };
}
