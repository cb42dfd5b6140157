import { startServer } from '../../dev/servers/server';
import { createManagerStandIn } from '../../dev/servers/manager';
import { saveConnection } from '../../src/services/workflows/connection/save';
import { forThisTest } from '../support/cleanUp';
import { startClients, startConnected } from '../support/harness';

const small = { fleetSize: 3, alerts: 0, findings: 0 };
const rejected = { failure: { kind: 'credentialsRejected' } };
const logins = manager => manager.requests('/authenticate').length;
const count = runtime =>
  runtime.clients.withManager((manager, signal) => manager.agentCounts(signal));

function moveClock(ms) {
  const time = Date.now() + ms;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

afterEach(() => jest.restoreAllMocks());

test('twenty parallel requests with an expired token cause exactly one login', async () => {
  const { clients, manager } = await startClients(small);
  await clients.manager.login();
  manager.expireTokens();
  const counts = await Promise.all(
    Array.from({ length: 20 }, () => clients.manager.agentCounts()),
  );
  expect(counts.map(({ total }) => total)).toEqual(Array(20).fill(3));
  expect(logins(manager)).toBe(2);
});

test.each([0, 86_400_000, -86_400_000])(
  'a token is replaced a minute early, with the clocks %d ms apart',
  async offset => {
    const { clients, manager } = await startClients(small);
    manager.state.clockOffsetMs = offset;
    moveClock(0);
    await clients.manager.agentCounts();
    moveClock(839_000);
    await clients.manager.agentCounts();
    expect(logins(manager)).toBe(1);
    moveClock(2000);
    await clients.manager.agentCounts();
    expect(logins(manager)).toBe(2);
    expect(manager.requests('/agents')).toHaveLength(3);
  },
);

test.each([
  { status: 403, body: { error: 6000 } },
  { status: 401, body: { title: 'Unauthorized' } },
  { status: 500, body: { error: 1000 } },
])('a token whose early renewal gets %j is used to its end', async refusal => {
  const { clients, manager } = await startClients(small);
  await clients.manager.login();
  manager.faults.always(refusal, '/authenticate');

  moveClock(850_000);
  await expect(clients.manager.agentCounts()).resolves.toMatchObject({
    total: 3,
  });
  await expect(clients.manager.agentCounts()).resolves.toMatchObject({
    total: 3,
  });
  expect(logins(manager)).toBe(2);

  moveClock(60_000);
  await expect(clients.manager.agentCounts()).rejects.toMatchObject({
    failure: { endpoint: 'manager' },
  });
});

test('nodes behind a load balancer are not called a wrong password, and are then left alone', async () => {
  const nodes = [createManagerStandIn(), createManagerStandIn()];
  let turn = 0;
  const balancer = await forThisTest(
    startServer(request => nodes[turn++ % 2].handle(request)),
  );
  const { runtime, setup } = await startConnected(small);
  await saveConnection(runtime, setup({ manager: { url: balancer.url } }));
  const severalNodes = {
    failure: { kind: 'severalNodes', endpoint: 'manager' },
  };

  await expect(count(runtime)).rejects.toMatchObject(severalNodes);
  const sent = turn;
  await expect(count(runtime)).rejects.toMatchObject(severalNodes);
  expect(turn).toBe(sent);

  nodes[1] = nodes[0];
  runtime.clients.allowLoginAfter(severalNodes.failure);
  await expect(count(runtime)).resolves.toMatchObject({ total: 0 });
});

test('a second 401 on one path alone is not taken for a load balancer', async () => {
  const { runtime, manager } = await startConnected(small);
  manager.faults.always({ status: 401, body: '' }, '/agents');
  await expect(count(runtime)).rejects.toMatchObject(rejected);
});

test('the token is reused after a relaunch', async () => {
  const { runtime, relaunch, manager } = await startConnected(small);
  await count(runtime);
  await count(await relaunch());
  expect(logins(manager)).toBe(1);
});

test('a second 401 stops all attempts until the user acts, and erases nothing', async () => {
  const { runtime, manager, controls } = await startConnected(small);
  await count(runtime);
  manager.state.reject = 'tokens';
  await expect(count(runtime)).rejects.toMatchObject(rejected);
  const sent = manager.log.length;

  manager.state.reject = undefined;
  await expect(count(runtime)).rejects.toMatchObject(rejected);
  await runtime.clients.withIndexer(indexer => indexer.holds('alerts'));
  expect(manager.log).toHaveLength(sent);
  expect(Object.keys(await controls.keychainItems())).toHaveLength(3);

  runtime.clients.allowLoginAfter({
    kind: 'credentialsRejected',
    endpoint: 'manager',
  });
  await expect(count(runtime)).resolves.toMatchObject({ total: 3 });
});

test('a login that the indexer rejects costs one attempt for each retry, and the manager goes on', async () => {
  const { runtime, indexer } = await startConnected(small);
  indexer.state.rejectLogins = true;
  for (let attempt = 0; attempt < 3; attempt++) {
    await expect(
      runtime.clients.withIndexer(client => client.health()),
    ).rejects.toMatchObject(rejected);
  }
  expect(indexer.log).toHaveLength(1);

  const retrySeven = endpoint => {
    runtime.clients.allowLoginAfter({ kind: 'credentialsRejected', endpoint });
    return Promise.allSettled(
      Array.from({ length: 7 }, () =>
        runtime.clients.withIndexer(client => client.health()),
      ),
    );
  };
  await retrySeven('manager');
  expect(indexer.log).toHaveLength(1);
  await retrySeven('indexer');
  expect(indexer.log).toHaveLength(2);
  indexer.state.rejectLogins = false;
  await retrySeven('indexer');
  expect(indexer.log).toHaveLength(9);
  await expect(count(runtime)).resolves.toMatchObject({ total: 3 });
});

test.each(['launch', 'return'])(
  'a changed indexer password costs one failed login at %s',
  async moment => {
    const { runtime, indexer } = await startConnected(small);
    const readSeven = () =>
      Promise.allSettled(
        Array.from({ length: 7 }, () =>
          runtime.clients.withIndexer(client => client.health()),
        ),
      );
    if (moment === 'return') {
      await readSeven();
      runtime.clients.doubtLogins();
    }
    indexer.state.rejectLogins = true;
    indexer.log.length = 0;

    expect(await readSeven()).toMatchObject(
      Array(7).fill({ reason: rejected }),
    );
    expect(indexer.log).toHaveLength(1);
  },
);

test.each(['timeout', 'unreachable'])(
  'requests behind the first share its failure: %s',
  async kind => {
    const { clients, controls } = await startClients(small);
    controls.set({ transportFailure: kind });
    const outcomes = await Promise.allSettled(
      Array.from({ length: 7 }, () => clients.indexer.health()),
    );

    expect(outcomes).toMatchObject(
      Array(7).fill({ reason: { failure: { kind } } }),
    );
    expect(controls.observed().requests).toHaveLength(2);
  },
);

test('one caller leaving does not cancel the login that another waits for', async () => {
  const { clients, manager } = await startClients(small);
  const leaver = new AbortController();
  const left = clients.manager.agentCounts(leaver.signal);
  const stayed = clients.manager.agentCounts();
  leaver.abort();
  await expect(left).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
  await expect(stayed).resolves.toMatchObject({ total: 3 });
  expect(logins(manager)).toBe(1);
});

test('an upgrade of the manager is noticed, and the read is made again in its new form', async () => {
  const { clients, manager } = await startClients(small);
  expect(await clients.manager.daemonStatus()).toHaveLength(16);
  manager.state.version = '5.0.0';
  moveClock(11 * 60_000);
  expect(await clients.manager.daemonStatus()).toContainEqual(
    expect.objectContaining({ name: 'wazuh-manager-db' }),
  );
});

test('a manager that never answers does not keep the indexer from being read', async () => {
  const { runtime, manager } = await startConnected({ ...small, alerts: 5 });
  manager.faults.always('stall');
  await expect(
    runtime.clients.withIndexer((indexer, signal) =>
      indexer.holds('alerts', signal),
    ),
  ).resolves.toBe(true);
});
