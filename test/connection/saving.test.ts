import { readFile } from 'node:fs/promises';
import { LOGINS } from '../../dev/logins';
import { startStandIns } from '../../dev/servers/startStandIns';
import { loadConnection } from '../../src/services/workflows/connection/load';
import { refreshAlerts } from '../../src/services/workflows/inbox/refreshAlerts';
import {
  mayMixInstalls,
  saveConnection,
} from '../../src/services/workflows/connection/save';
import { forThisTest } from '../support/cleanUp';
import { startConnected } from '../support/harness';

const small = { fleetSize: 3, alerts: 0, findings: 0 };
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

test('a repair of the indexer alone keeps the manager’s token', async () => {
  const { runtime, setup, manager } = await startConnected(small);
  await count(runtime);
  await saveConnection(runtime, setup({ indexer: LOGINS.indexer.searchOnly }));
  await count(runtime);
  expect(manager.requests('/authenticate')).toHaveLength(1);
});

describe('another address', () => {
  const ELSEWHERE = { indexer: { url: 'https://127.0.0.1:1' } };
  const TABLES = [
    'inbox_items',
    'inbox_progress',
    'daily_snapshots',
    'group_history',
  ];

  async function startWithData() {
    const app = await startConnected({ ...small, alerts: 300, findings: 100 });
    expect(await mayMixInstalls(app.runtime, app.setup(ELSEWHERE))).toBe(false);
    await refreshAlerts(app.runtime, 3);
    for (const statement of [
      "INSERT INTO daily_snapshots (date) VALUES ('2027-01-01')",
      "INSERT INTO group_history (date, package_name, package_version, cve_count, host_names) VALUES ('2027-01-01', 'xz', '5', 1, '[]')",
      `INSERT INTO saved_views VALUES ('1', 'alerts', 'Web', '{"range":"7d","agentId":"001","agentName":"web-1"}', '{}', '')`,
      `UPDATE preferences SET appearance = 'dark', last_refresh = '2027-01-01', counts_read_at = '{"alerts":1}'`,
    ]) {
      await app.controls.sql(statement);
    }
    const stored = () =>
      Promise.all(
        TABLES.map(table => app.controls.sql(`SELECT * FROM ${table}`)),
      );
    return { ...app, stored };
  }

  test('raises the question only where data could be mixed', async () => {
    const { runtime, setup, manager } = await startWithData();
    expect(await mayMixInstalls(runtime, setup(ELSEWHERE))).toBe(true);
    expect(
      await mayMixInstalls(
        runtime,
        setup({ manager: { url: `${manager.url}/api` }, indexer: false }),
      ),
    ).toBe(false);

    await saveConnection(runtime, setup({ indexer: false }));
    expect(await mayMixInstalls(runtime, setup(ELSEWHERE))).toBe(true);
  });

  test('of a different Wazuh erases what was the old one’s, but only if the save succeeds', async () => {
    const { runtime, setup, controls, stored } = await startWithData();
    const before = await stored();
    expect(before.map(rows => rows.length > 0)).toEqual(TABLES.map(() => true));
    const save = () =>
      saveConnection(runtime, setup(ELSEWHERE), undefined, 'different');

    controls.set({ diskFull: true });
    await expect(save()).rejects.toMatchObject({
      failure: { kind: 'storageFull' },
    });
    expect(await stored()).toEqual(before);

    controls.set({ diskFull: false });
    await save();
    expect((await stored()).flat()).toEqual([]);
    expect(await controls.sql('SELECT name, filters FROM saved_views')).toEqual(
      [['Web', '{"range":"7d"}']],
    );
    expect(
      await controls.sql(
        'SELECT appearance, last_refresh, counts_read_at FROM preferences',
      ),
    ).toEqual([['dark', null, '{}']]);
  });
});

test('the database and keychain of version 1.0 open with no login asked', async () => {
  const { runtime, relaunch, controls, manager, indexer, certificates } =
    await startConnected(small);
  await count(runtime);
  const { token } = JSON.parse(
    controls.keychainItems()[`session ${manager.url}`],
  );

  await controls.replaceDatabase(
    await readFile(`${__dirname}/../storage/fixtures/format-1.db`),
  );
  const pins = JSON.stringify([certificates.trusted.sha256]);
  await controls.sql(
    "UPDATE endpoints SET url = ?, pins = ? WHERE name = 'manager'",
    [manager.url, pins],
  );
  await controls.sql("UPDATE endpoints SET url = ? WHERE name = 'indexer'", [
    indexer.url,
  ]);
  await controls.replaceKeychain({
    [`manager ${manager.url}`]: JSON.stringify({
      ...LOGINS.manager.readonly,
      headers: [{ name: 'X-Access', value: 'kept' }],
    }),
    [`indexer ${indexer.url}`]: JSON.stringify({
      ...LOGINS.indexer.readonly,
      headers: [],
    }),
    [`session ${manager.url}`]: JSON.stringify({
      token: { value: token.value, refreshAt: token.refreshAt },
      version: '4.14.7',
    }),
  });

  const upgraded = await relaunch();

  expect(await count(upgraded)).toMatchObject({ total: 3 });
  expect(
    await upgraded.clients.withIndexer(client => client.health()),
  ).toMatchObject({ status: 'green' });
  expect(manager.log.at(-1).headers['x-access']).toBe('kept');
  expect(manager.requests('/authenticate')).toHaveLength(1);
});
