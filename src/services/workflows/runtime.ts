import type { ClientFactory } from '../../types/connection';
import type { DeviceServices } from '../../types/device';
import { createDatabase } from '../storage/database';
import { createSecrets } from '../storage/secrets';
import { createClientHolder } from '../wazuh/clients';
import { createRequestScope } from '../wazuh/requestScope';

/** The services of one running app. Every workflow takes it as its first argument. */
export type Runtime = ReturnType<typeof createRuntime>;

export function createRuntime(
  device: DeviceServices,
  createClients: ClientFactory,
) {
  const secrets = createSecrets(device.keychain);
  const requestScope = createRequestScope();

  return {
    device,
    createClients,
    secrets,
    requestScope,
    database: createDatabase(device.databaseFile),
    clients: createClientHolder(createClients, secrets, requestScope),
  };
}
