import type { Route } from '../src/services/http/adapter';
import { createClientFactory } from '../src/services/workflows/clientFactory';
import { createLoginGuards } from '../src/services/workflows/loginGuards';
import { sessionHolder } from '../src/services/workflows/sessionHolder';
import type { Setup } from '../src/types/connection';

/** The app's real clients, with no database, keychain or gate around them. */
export function bareClients(
  device: Route['device'],
  setup: Setup,
  session = sessionHolder(),
) {
  const { guardFor } = createLoginGuards();
  const clients = createClientFactory(device)(setup, session, guardFor);
  return { clients, session };
}
