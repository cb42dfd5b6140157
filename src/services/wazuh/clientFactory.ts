import type {
  ClientFactory,
  Endpoint,
  SessionHolder,
} from '../../types/connection';
import type { ManagerClient } from '../../types/managerClient';
import type { EndpointName } from '../../types/transport';
import { delay } from '../../utils/async';
import { msSince } from '../../utils/clock';
import type { HttpTarget } from './http/adapter';
import { createHttp, type RateLimiter } from './http/createHttp';
import { createIndexerClient } from './indexer/createIndexerClient';
import { createManagerClient } from './manager/createManagerClient';
import { createRateLimiter } from './manager/rateLimiter';

const VERSION_WAIT_MS = 2000;
const VERSION_RETRY_MS = 60_000;

/**
 * Only the manager knows the Wazuh version, but its failure must not hold up the indexer's data:
 * after a short wait the remembered version serves, and the manager is left alone for a while.
 */
function platformVersionOf(manager: ManagerClient, session: SessionHolder) {
  let missedAt = -Infinity;

  return async (signal?: AbortSignal) => {
    if (msSince(missedAt) > VERSION_RETRY_MS) {
      const wait = new AbortController();
      const version = await Promise.race([
        manager.version(signal),
        delay(VERSION_WAIT_MS, wait.signal),
      ]).catch(() => {});
      wait.abort();
      missedAt = version || signal?.aborted ? missedAt : Date.now();
    }
    return session.read().version;
  };
}

export function createClientFactory(
  device: HttpTarget['device'],
): ClientFactory {
  // A manager's budget outlives its clients, so connection tests count against it too.
  const budgets = new Map<string, RateLimiter>();

  return (setup, { session, guardFor, clock, onAnswer }) => {
    const targetOf = (
      endpoint: EndpointName,
      server: Endpoint,
    ): HttpTarget => ({
      endpoint,
      server,
      device,
      onReply({ status, headers }, sentAt) {
        if (endpoint === 'manager') {
          clock.observe(headers.date, sentAt);
        }
        // The indexer's 403 is about one permission. The manager's can be a block on the address.
        if (status === 200 || (status === 403 && endpoint === 'indexer')) {
          onAnswer?.(endpoint);
        }
      },
    });
    const budget = budgets.get(setup.manager.url) ?? createRateLimiter();
    budgets.set(setup.manager.url, budget);

    const manager = createManagerClient({
      http: createHttp(targetOf('manager', setup.manager), budget),
      clock,
      login: setup.manager,
      guard: guardFor('manager'),
      session,
    });
    const indexer =
      setup.indexer &&
      createIndexerClient({
        http: createHttp(targetOf('indexer', setup.indexer)),
        login: setup.indexer,
        guard: guardFor('indexer'),
        session,
        platformVersion: platformVersionOf(manager, session),
      });
    return { manager, indexer };
  };
}
