import type { ManagerClient } from '../../types/managerClient';
import { identify } from '../http/identify';
import { readAccess } from './access';
import { readAgentCounts } from './agents';
import { createManagerApi } from './api';
import { readDaemons } from './daemons';
import type { ManagerOptions } from './tokens';

export function createManagerClient(options: ManagerOptions): ManagerClient {
  const api = createManagerApi(options);

  return {
    identify: signal => identify(options.http, signal),
    login: async signal => {
      await api.signIn(signal);
    },
    version: api.version,
    access: signal => readAccess(api, signal),
    daemonStatus: signal => readDaemons(api, signal),
    agentCounts: signal => readAgentCounts(api, signal),
  };
}
