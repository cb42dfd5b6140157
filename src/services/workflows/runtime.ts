import type { ClientFactory } from '../../types/connection';
import type { DeviceServices } from '../../types/device';
import { createDatabase } from '../storage/database';
import { createSecrets } from '../storage/secrets';
import { createGate } from './gate';
import { createLink } from './link';

/** The services of one running app. Every workflow takes it as its first argument. */
export type Runtime = ReturnType<typeof createRuntime>;

export function createRuntime(
  device: DeviceServices,
  createClients: ClientFactory,
) {
  const secrets = createSecrets(device.keychain);
  const gate = createGate();

  return {
    device,
    createClients,
    secrets,
    gate,
    database: createDatabase(device.databaseFile),
    link: createLink(createClients, secrets, gate),
  };
}
