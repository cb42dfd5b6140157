import type { ManagerClient } from '../../../types/managerClient';
import { identify } from '../http/identify';
import { readAccess } from './access';
import {
  readAgent,
  readAgentCounts,
  readAgentPage,
  readLatestDisconnected,
} from './agents';
import { createManagerApi } from './api';
import { readDaemons } from './daemons';
import { countUnscannedAgents, createClusterName } from './install';
import { readInventory } from './inventory';
import type { ManagerOptions } from './tokens';

export function createManagerClient(options: ManagerOptions): ManagerClient {
  const api = createManagerApi(options);

  return {
    identify: signal => identify(options.http, signal),
    login: async signal => {
      await api.signIn(signal);
    },
    version: api.version,
    clusterName: createClusterName(api),
    unscannedAgents: (id, signal) => countUnscannedAgents(api, id, signal),
    access: signal => readAccess(api, signal),
    daemonStatus: signal => readDaemons(api, signal),
    agentCounts: signal => readAgentCounts(api, signal),
    listAgents: (range, signal) => readAgentPage(api, range, signal),
    latestDisconnected: (limit, signal) =>
      readLatestDisconnected(api, limit, signal),
    agent: (id, signal) => readAgent(api, id, signal),
    inventory: (id, kind, signal) => readInventory(api, id, kind, signal),
  };
}
