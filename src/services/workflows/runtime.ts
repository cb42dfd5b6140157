import type { ClientFactory } from '../../types/connection';
import type { DeviceServices } from '../../types/device';
import { createServerClock } from '../../utils/clock';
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
  const secrets = createSecrets(device);
  const requestScope = createRequestScope(device);

  const clock = createServerClock();
  return {
    device,
    clock,
    createClients,
    secrets,
    requestScope,
    database: createDatabase(device),
    clients: createClientHolder(createClients, secrets, requestScope, clock),
  };
}
