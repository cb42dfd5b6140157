import type { ManagerClient } from '../../../types/managerClient';
import { identify } from '../http/identify';
import { readAccess } from './access';
import { readAgentChanges, readAgentIds, readAgentsById } from './agentChanges';
import {
  NOT_THE_MANAGER,
  readAgent,
  readAgentCounts,
  readAgentPage,
  readLatestDisconnected,
  readSilentAgents,
  readSilentCounts,
} from './agents';
import { createManagerApi } from './api';
import { readDaemons } from './daemons';
import { countUnscannedAgents, createClusterName } from './install';
import { readInventory } from './inventory';
import { readClusterNodes } from './nodes';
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
    clusterNodes: signal => readClusterNodes(api, signal),
    silentAgents: (limit, signal) => readSilentAgents(api, limit, signal),
    silentCounts: signal => readSilentCounts(api, signal),
    agentChanges: (after, signal) => readAgentChanges(api, after, signal),
    agentsById: (ids, signal) => readAgentsById(api, ids, signal),
    agentIds: signal => readAgentIds(api, { q: NOT_THE_MANAGER }, signal),
    agent: (id, signal) => readAgent(api, id, signal),
    inventory: (id, kind, signal) => readInventory(api, id, kind, signal),
  };
}
