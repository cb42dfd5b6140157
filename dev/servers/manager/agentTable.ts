import { isAtLeast } from '../../../src/rules/versions';
import { type FleetAgent, MANAGER_NAME } from '../../environment/agent';
import { familyOf, kernelName, versionParts } from '../../environment/systems';
import type { Table } from './listing';
import { isFive, type ManagerState, reportedTime } from './state';

type Reader = (agent: FleetAgent) => ReturnType<Table<FleetAgent>['read']>;

const CHECKSUM = '9b1f0c6e5d2a47388c3e7a10f4d5b962';
const END_OF_TIME = '9999-12-31T23:59:59+00:00';
const TIMES = ['lastKeepAlive', 'dateAdd', 'disconnection_time'];

const COMMON: Record<string, Reader> = {
  id: ({ id }) => id,
  name: ({ name }) => name,
  ip: ({ ip }) => ip,
  registerIP: ({ ip, version }) => (version ? 'any' : ip),
  status: ({ status }) => status,
  group: ({ groups }) => groups,
  dateAdd: ({ enrolledAt }) => enrolledAt,
  disconnection_time: ({ disconnectedAt }) => disconnectedAt,
  'os.name': ({ os }) => os?.name,
  'os.version': ({ os }) => os?.version,
  'os.platform': ({ os }) => os?.platform,
  'os.arch': ({ os }) => os?.arch,
  'os.major': ({ os }) => versionParts(os).major,
  'os.minor': ({ os }) => versionParts(os).minor,
};

const FROM_4_7: Record<string, Reader> = {
  status_code: ({ statusCode }) => statusCode,
};

const ONLY_4: Record<string, Reader> = {
  version: ({ version }) => version && `Wazuh v${version}`,
  manager: ({ version }) => version && MANAGER_NAME,
  node_name: ({ node }) => node,
  group_config_status: ({ synced }) => (synced ? 'synced' : 'not synced'),
  configSum: ({ groups }) => groups && CHECKSUM,
  mergedSum: ({ groups }) => groups && CHECKSUM,
  'os.codename': ({ os }) => os?.codename,
  'os.build': ({ os }) => versionParts(os).build,
  'os.uname': ({ os, name }) =>
    os?.kernel
      ? [kernelName(os), name, os.kernel, '#1 SMP', os.arch].join(' |')
      : os?.name,
};

const ONLY_5: Record<string, Reader> = {
  version: ({ version }) => version && `v${version}`,
  'os.type': ({ os }) => os && familyOf(os),
};

/** The agent fields of the manager's version, as of now. */
export function agentTable(state: ManagerState): Table<FleetAgent> {
  const now = Date.now();
  const readers: Record<string, Reader> = {
    ...COMMON,
    ...(isAtLeast(state.version, '4.7') && FROM_4_7),
    ...(isFive(state) ? ONLY_5 : ONLY_4),
    lastKeepAlive: ({ lastKeepAlive, silentForMs }) =>
      lastKeepAlive ??
      (silentForMs === undefined ? undefined : now - silentForMs),
  };
  const neverSilent = (agent: FleetAgent, field: string) =>
    field === 'lastKeepAlive' && agent.id === '000';

  return {
    fields: Object.keys(readers),
    key: 'id',
    read(agent, field) {
      if (neverSilent(agent, field)) {
        return END_OF_TIME;
      }
      const value = readers[field]!(agent);
      return typeof value === 'number' && TIMES.includes(field)
        ? reportedTime(state, value)
        : value;
    },
    rank(agent, field) {
      if (neverSilent(agent, field)) {
        return Infinity;
      }
      return field === 'id' ? Number(agent.id) : readers[field]!(agent);
    },
  };
}
