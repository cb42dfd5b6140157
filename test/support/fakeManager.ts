import { AGENT_STATUSES } from '../../src/rules/hosts/status';
import type { Agent } from '../../src/types/agent';
import type { ManagerClient } from '../../src/types/managerClient';
import { tally } from './fakeIndexer';

const READ_AT = Date.parse('2024-05-01T10:00:10Z');

const agent = (facts: Pick<Agent, 'id' | 'name'> & Partial<Agent>): Agent => ({
  status: 'active',
  osName: 'Ubuntu',
  osPlatform: 'ubuntu',
  version: '4.7.0',
  outdated: true,
  groups: ['default'],
  lastKeepAlive: READ_AT - 10_000,
  readAt: READ_AT,
  ...facts,
});

const CANNED_AGENTS = [
  agent({ id: '001', name: 'web-1', ip: '10.0.0.5' }),
  agent({ id: '002', name: 'web-2', ip: '10.0.0.6' }),
  agent({
    id: '003',
    name: 'db-1',
    ip: '10.0.1.2',
    status: 'disconnected',
    reason: 'silent',
    lastKeepAlive: READ_AT - 7_200_000,
  }),
];

/** A healthy manager with three agents, one of them disconnected and none scanned. */
export const cannedManager = (): ManagerClient => ({
  identify: async () => {},
  login: async () => {},
  version: async () => '4.14.7',
  clusterName: async () => 'wazuh',
  unscannedAgents: async () => 0,
  access: async () => ({
    agents: 'all',
    groups: [],
    inventory: true,
    health: true,
    canWrite: false,
  }),
  daemonStatus: async () => [
    { name: 'wazuh-analysisd', state: 'running', optional: false },
    { name: 'wazuh-maild', state: 'stopped', optional: true },
  ],
  agentCounts: async () => ({
    ...tally(
      AGENT_STATUSES,
      CANNED_AGENTS.map(({ status }) => status),
    ),
    total: CANNED_AGENTS.length,
  }),
  listAgents: async () => ({ items: CANNED_AGENTS, remaining: 0 }),
  latestDisconnected: async () =>
    CANNED_AGENTS.filter(({ status }) => status === 'disconnected'),
  clusterNodes: async () => ({ listed: 1, missing: [], unchecked: false }),
  silentAgents: async () => ({ items: CANNED_AGENTS.slice(2), remaining: 0 }),
  silentCounts: async () => ({ dropped: 1, quiet: 0 }),
  agentChanges: async () => ({
    changed: { items: [], remaining: 0 },
    absentIds: ['003'],
    counts: { active: 2, disconnected: 1 },
    readAt: READ_AT,
  }),
  agentsById: async ids => CANNED_AGENTS.filter(({ id }) => ids.includes(id)),
  agentIds: async () => CANNED_AGENTS.map(({ id }) => id),
  agent: async wanted => CANNED_AGENTS.find(({ id }) => id === wanted) ?? null,
  inventory: async (_, kind) => ({ kind, items: [] }),
});
