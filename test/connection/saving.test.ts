import { LOGINS } from '../../dev/logins';
import { startStandIns } from '../../dev/servers/startStandIns';
import { loadConnection } from '../../src/services/workflows/connection/load';
import { saveConnection } from '../../src/services/workflows/connection/save';
import { forThisTest } from '../support/cleanUp';
import { startConnected } from '../support/harness';

const small = { fleetSize: 3, alerts: 0, passedSteps: 0 };
const count = runtime =>
  runtime.clients.withManager((manager, signal) => manager.agentCounts(signal));

test('turning "Allow insecure" off holds from the very next request', async () => {
  const { runtime, setup } = await startConnected({
    ...small,
    manager: { certificate: 'selfSigned' },
    setup: { manager: { insecure: true } },
  });
  await count(runtime);
  await saveConnection(runtime, setup());
  await expect(count(runtime)).rejects.toMatchObject({
    failure: { kind: 'untrustedCertificate' },
  });
});

test('a move to other servers cancels requests, takes no token along and leaves no secret behind', async () => {
  const { runtime, manager, controls } = await startConnected(small);
  const next = await forThisTest(startStandIns({ ...small, fleetSize: 5 }));
  await count(runtime);
  await controls.sql(
    "INSERT INTO daily_snapshots (date) VALUES ('2027-01-01')",
  );
  manager.faults.always('stall');
  const underWay = count(runtime).catch(error => error.failure.kind);

  await saveConnection(
    runtime,
    next.setup({ manager: LOGINS.manager.administrator, indexer: false }),
  );

  expect(await underWay).toBe('cancelled');
  expect(await count(runtime)).toMatchObject({ total: 5 });
  expect(next.manager.log[0].path).toBe('/security/user/authenticate');
  expect(Object.keys(await controls.keychainItems()).sort()).toEqual([
    `manager ${next.manager.url}`,
    `session ${next.manager.url}`,
  ]);
  expect(await controls.sql('SELECT date FROM daily_snapshots')).toEqual([
    ['2027-01-01'],
  ]);
});

test.each([
  ['another server', { url: 'https://127.0.0.1:1' }],
  ['another login', LOGINS.manager.administrator],
])(
  'a save of %s on a full disk leaves the old connection as it was',
  async (_, change) => {
    const { runtime, setup, controls, relaunch } = await startConnected(small);
    const before = await controls.keychainItems();
    controls.set({ diskFull: true });
    await expect(
      saveConnection(runtime, setup({ manager: change })),
    ).rejects.toMatchObject({ failure: { kind: 'storageFull' } });

    expect(await controls.keychainItems()).toEqual(before);
    expect(await count(runtime)).toMatchObject({ total: 3 });
    expect(await loadConnection(await relaunch())).toEqual(setup());
  },
);
