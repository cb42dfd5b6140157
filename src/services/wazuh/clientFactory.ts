import type { ClientFactory, Endpoint } from '../../types/connection';
import type { EndpointName } from '../../types/transport';
import type { HttpTarget } from './http/adapter';
import { createHttp, type RateLimiter } from './http/createHttp';
import { createIndexerClient } from './indexer/createIndexerClient';
import { createManagerFacts } from './indexer/managerFacts';
import { createManagerClient } from './manager/createManagerClient';
import { createRateLimiter } from './manager/rateLimiter';

export function createClientFactory(
  device: HttpTarget['device'],
): ClientFactory {
  // A manager's budget outlives its clients, so connection tests count against it too.
  const budgets = new Map<string, RateLimiter>();

  return (setup, { session, guardFor, clock, onAnswer, onWait }) => {
    const targetOf = (
      endpoint: EndpointName,
      server: Endpoint,
    ): HttpTarget => ({
      endpoint,
      server,
      device,
      onWait,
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
        clock,
        manager: createManagerFacts(manager, session),
        indices: setup.indexer.indices,
      });
    return { manager, indexer };
  };
}
