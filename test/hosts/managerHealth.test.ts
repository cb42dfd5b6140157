import { listFleet } from '../../dev/environment/fleet';
import { managerHealth } from '../../src/rules/dashboard/health';
import { filterHosts, prepareHost } from '../../src/rules/hosts/filter';
import { startClients } from '../support/harness';
import { DAY } from './agents';
import { BROKEN, NO_DOCUMENTS } from './fleetReading';

const AGENTS = [
  {},
  { node: 'worker01' },
  { node: 'worker01', status: 'disconnected' },
  { node: 'retired', status: 'disconnected', silentForMs: 9 * DAY },
];

async function start(state, version) {
  const { clients, manager } = await startClients({
    ...NO_DOCUMENTS,
    agents: AGENTS,
    version,
  });
  Object.assign(manager.state, { missingNodes: ['retired'] }, state);
  return {
    manager,
    client: clients.manager,
    policies: manager.state.accounts.readonly.policies,
    health: async () => managerHealth(await clients.manager.daemonStatus()),
  };
}

test('a stopped cluster daemon is a fault only in a cluster, even if the account may not ask which it is', async () => {
  const { manager, policies, health } = await start({
    daemons: { clusterd: 'stopped' },
  });
  const faulty = { verdict: 'faulty', unhealthy: [{ name: 'wazuh-clusterd' }] };
  expect((await health()).verdict).toBe('healthy');
  manager.state.cluster = true;
  expect(await health()).toMatchObject(faulty);
  delete policies['cluster:status'];
  expect(await health()).toMatchObject(faulty);
  manager.faults.once(BROKEN, '/cluster/status');
  await expect(health()).rejects.toThrow('serverError');
});

test.each([
  ['manager:read', true, { verdict: 'faulty' }],
  ['cluster:read', false, { verdict: 'healthy', ownNodeOnly: false }],
  ['group:read', true, { verdict: 'healthy', ownNodeOnly: true }],
])(
  'without cluster:status and %s, hosts on one node and the cluster on: %s, health is %j',
  async (lacking, cluster, expected) => {
    const { policies, health } = await start({
      cluster,
      daemons: { clusterd: 'stopped' },
      agents: listFleet([{ node: 'worker01' }]),
    });
    delete policies['cluster:status'];
    delete policies[lacking];
    expect(await health()).toMatchObject(expected);
  },
);

test('a worker that has left is named with its hosts, and one that was retired long ago is not', async () => {
  const { manager, client } = await start({ cluster: true });
  expect(await client.clusterNodes()).toEqual({
    listed: 2,
    missing: [],
    unchecked: false,
  });
  manager.state.missingNodes.push('worker01');
  expect(await client.clusterNodes()).toEqual({
    listed: 1,
    missing: [{ name: 'worker01', hosts: 2 }],
    unchecked: false,
  });
});

test.each([{}, { 'node:id:node01': 'allow' }])(
  'nodes that the rights %j leave out are not called dead',
  async rights => {
    const { client, policies } = await start({ cluster: true });
    policies['cluster:read'] = rights;
    expect(await client.clusterNodes()).toMatchObject({
      missing: [],
      unchecked: true,
    });
  },
);

test('on Wazuh 5 a daemon that is not ready has its reason, and a later read takes one request', async () => {
  const { manager, health } = await start(
    { daemons: { modulesd: 'notReady', db: 'notReady' } },
    '5.0.0',
  );
  expect(await health()).toMatchObject({
    verdict: 'notReady',
    ownNodeOnly: true,
    unhealthy: [
      { reason: 'vulnerability-detector failed' },
      { reason: 'status endpoint unreachable' },
    ],
  });
  manager.state.daemons = { analysisd: 'stopped' };
  manager.log.length = 0;
  expect(await health()).toMatchObject({ verdict: 'faulty', running: 6 });
  expect(manager.log).toHaveLength(1);
});

test('the Dashboard’s dropped and quiet are the lengths of the lists that they open', async () => {
  const { clients } = await startClients({
    ...NO_DOCUMENTS,
    fleetSize: 900,
    deadNode: 'worker01',
  });
  const hosts = (await clients.manager.listAgents({ limit: 1000 })).items.map(
    prepareHost,
  );
  const [dropped, quiet] = ['dropped', 'quiet'].map(
    status => filterHosts(hosts, { status }).shown.length,
  );
  expect(Math.min(dropped, quiet)).toBeGreaterThan(5);
  expect(await clients.manager.silentCounts()).toEqual({ dropped, quiet });
});
