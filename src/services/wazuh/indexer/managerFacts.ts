import type { SessionHolder } from '../../../types/connection';
import type { ManagerClient } from '../../../types/managerClient';
import { delay } from '../../../utils/async';
import { msSince } from '../../../utils/clock';

const WAIT_MS = 2000;
const RETRY_AFTER_MS = 60_000;

export type ManagerFacts = ReturnType<typeof createManagerFacts>;

/**
 * What only the manager knows about the indexer's data. Its failure must not hold up that data: after
 * a short wait the remembered value is used, and the manager is not asked again for a while.
 */
export function createManagerFacts(
  manager: Pick<ManagerClient, 'version' | 'clusterName'>,
  session: SessionHolder,
) {
  function remembered(
    fact: 'version' | 'cluster',
    ask: (signal?: AbortSignal) => Promise<unknown>,
  ) {
    let missedAt = -Infinity;

    return async (signal?: AbortSignal) => {
      if (msSince(missedAt) > RETRY_AFTER_MS) {
        const wait = new AbortController();
        const answer = await Promise.race([
          ask(signal),
          delay(WAIT_MS, wait.signal),
        ]).catch(() => {});
        wait.abort();
        missedAt = answer || signal?.aborted ? missedAt : Date.now();
      }
      return session.read()[fact];
    };
  }

  return {
    assumed: session.read,
    version: remembered('version', manager.version),
    cluster: remembered('cluster', manager.clusterName),
  };
}
