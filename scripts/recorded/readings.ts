import { managerHealth } from '../../src/rules/dashboard/health';
import type { ManagerClient } from '../../src/types/managerClient';

export type Read = (client: ManagerClient) => Promise<unknown>;

/** The recorded replies that the client gets, what it is asked, and part of its result or failure. */
export type Reading = [
  replies: string | string[],
  read: Read,
  expected: unknown,
];

const login: Read = client => client.login();
const access: Read = client => client.access();
const counts: Read = client => client.agentCounts();
const page: Read = client => client.listAgents({ limit: 500 });

const byId: Read = async client => {
  const { items } = await client.listAgents({ limit: 500 });
  return Object.fromEntries(items.map(agent => [agent.id, agent]));
};

export const daemons: Read = async client => {
  const all = await client.daemonStatus();
  const faulty = all.filter(
    ({ state, optional }) =>
      state !== 'running' && !(optional && state === 'stopped'),
  );
  return { count: all.length, faulty: faulty.map(({ state }) => state).join() };
};

const COUNTS = {
  active: 24,
  disconnected: 7,
  pending: 2,
  never_connected: 3,
  total: 36,
};

const FROM_4_14: Reading[] = [
  ['auth: no token', client => client.identify(), undefined],
  ['auth: login', login, undefined],
  ['auth: wrong password', login, { kind: 'credentialsRejected' }],
  ['auth: malformed token', page, { kind: 'credentialsRejected' }],
  ['limits: blocked: wrong password', login, { kind: 'addressBlocked' }],
  ['limits: rate limited', page, { kind: 'rateLimited' }],
  ['limits: rate limited: login', login, { kind: 'rateLimited' }],
  ['manager: API root', client => client.version(), '4.14.7'],

  ['manager: /manager/status', daemons, { count: 16, faulty: '' }],
  ['cluster: /manager/status', daemons, { count: 16, faulty: '' }],
  ['cluster: least: /manager/status', daemons, { kind: 'forbidden' }],
  [
    'manager-unhealthy: logcollector failed: daemon status',
    daemons,
    { faulty: 'failed' },
  ],
  [
    'manager-unhealthy: analysisd stopped: login',
    login,
    { daemons: [{ name: 'wazuh-analysisd', state: 'stopped' }] },
  ],
  [
    'manager-unhealthy: manager restarting: agents',
    page,
    { kind: 'daemonsDown', daemons: { length: 5 } },
  ],
  [
    'manager-unhealthy: database slower than the request timeout',
    page,
    { kind: 'serverTimeout' },
  ],

  [
    'rbac: readonly: /security/users/me/policies',
    access,
    { agents: 'all', inventory: true, health: true, canWrite: false },
  ],
  [
    'rbac: one-group: /security/users/me/policies',
    access,
    { agents: 'some', groups: ['web'], health: false },
  ],
  [
    [
      'rbac: no-permissions: /agents/summary/status',
      'rbac: no-permissions: /security/users/me/policies',
    ],
    counts,
    { kind: 'forbidden' },
  ],

  ['summaries-groups: status summary', counts, COUNTS],
  ['agents: list page for a client', page, { remaining: 31, next: '015' }],
  [
    'agents: every agent, every field',
    byId,
    {
      '001': { name: 'web-1', groups: ['default', 'web'], outdated: false },
      '003': { reason: 'silent', version: '4.10.1', outdated: true },
      '007': { status: 'disconnected', reason: 'stopped' },
      '011': { ip: '2001:db8::42' },
      '012': { ip: undefined, node: undefined, lastKeepAlive: undefined },
      '10234': { name: 'node-10234' },
    },
  ],
  [
    'agents: agent 000',
    client => client.agent('000'),
    { status: 'active', lastKeepAlive: undefined },
  ],
  ['agents: unknown id', client => client.agent('777'), null],

  [
    'syscollector: Linux os',
    client => client.inventory('001', 'os'),
    { items: [{ name: 'Ubuntu', kernel: 'Linux 6.8.0-51-generic' }] },
  ],
  [
    'syscollector: Windows os',
    client => client.inventory('008', 'os'),
    { items: [{ build: '20348.3091', kernel: undefined }] },
  ],
  [
    'syscollector: Linux hardware',
    client => client.inventory('001', 'hardware'),
    { items: [{ cores: 4, boardSerial: undefined }] },
  ],
  [
    'syscollector: Linux packages',
    client => client.inventory('001', 'packages'),
    { items: { length: 6, 0: { name: 'openssl', location: undefined } } },
  ],
  [
    'syscollector: Linux ports',
    client => client.inventory('001', 'ports'),
    { items: { length: 4, 0: { local: { port: 22 }, remote: undefined } } },
  ],
  [
    'syscollector: Windows processes',
    client => client.inventory('008', 'processes'),
    { items: [{ pid: 4 }, { name: 'lsass.exe' }] },
  ],
  [
    'syscollector: never connected os',
    client => client.inventory('012', 'os'),
    { items: [] },
  ],
  [
    'syscollector: connected, no scan yet',
    client => client.inventory('002', 'packages'),
    { items: [] },
  ],
  [
    'rbac: no-permissions: /syscollector/001/os?select=scan.time',
    client => client.inventory('001', 'os'),
    { kind: 'forbidden', subject: 'inventory' },
  ],
];

const FROM_5_0: Reading[] = [
  ['auth-rbac: no token', client => client.identify(), undefined],
  ['auth-rbac: login', login, undefined],
  ['manager-cluster: /', client => client.version(), '5.0.0'],
  [
    'auth-rbac: readonly: /security/users/me/policies',
    access,
    { agents: 'all', health: true, canWrite: false },
  ],
  [
    [
      'manager-cluster: /cluster/local/info',
      'manager-cluster: /cluster/node01/status',
    ],
    async client => managerHealth(await client.daemonStatus()),
    {
      verdict: 'notReady',
      running: 4,
      unhealthy: [
        { name: 'wazuh-manager-analysisd', reason: undefined },
        { reason: 'vulnerability-detector failed' },
        { name: 'wazuh-manager-db', state: 'notReady' },
      ],
    },
  ],
  ['manager-cluster: analysisd stopped: login', login, undefined],
  [
    'manager-cluster: analysisd stopped: node status',
    daemons,
    { faulty: 'stopped,notReady,notReady' },
  ],
  [
    'manager-cluster: analysisd stopped: /cluster/local/info',
    daemons,
    { kind: 'daemonsDown' },
  ],
  ['limits: over the limit: login', login, { kind: 'rateLimited' }],
  ['agents: status summary', counts, COUNTS],
  [
    'agents: every field',
    byId,
    { '003': { version: '4.10.1', outdated: true } },
  ],
  ['agents: agent 000', client => client.agent('000'), null],
];

export const READINGS = {
  '4.14': FROM_4_14,
  '5.0': FROM_5_0,
};
