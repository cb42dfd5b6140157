import { createClientFactory } from '../src/services/wazuh/clientFactory';
import type { HttpTarget } from '../src/services/wazuh/http/adapter';
import { createLoginGuards, sessionHolder } from '../src/services/wazuh/logins';
import type { ConnectionWithSecrets } from '../src/types/connection';
import { createServerClock } from '../src/utils/clock';

/** The app's real clients, with no database, keychain or request scope around them. */
export function bareClients(
  device: HttpTarget['device'],
  setup: ConnectionWithSecrets,
  session = sessionHolder(),
) {
  const { guardFor } = createLoginGuards();
  const clock = createServerClock();
  const clients = createClientFactory(device)(setup, {
    session,
    guardFor,
    clock,
  });
  return { clients, session, clock };
}
