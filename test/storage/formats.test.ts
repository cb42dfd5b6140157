import { readFile } from 'node:fs/promises';
import { alertDocument } from '../../dev/environment/alerts';
import { createDatabase } from '../../src/services/storage/database';
import { readConnection } from '../../src/services/storage/endpoints';
import {
  readLastGroupHistory,
  readSnapshots,
} from '../../src/services/storage/history';
import { readProgress } from '../../src/services/storage/inbox/progress';
import { readRows } from '../../src/services/storage/inbox/rows';
import { MIGRATIONS } from '../../src/services/storage/migrations';
import { readPreferences } from '../../src/services/storage/preferences';
import { readSavedViews } from '../../src/services/storage/savedViews';
import { shiftClock, startInbox } from '../inbox/startInbox';
import { cveId, cves } from '../inbox/support';
import { startRuntime, testDevice } from '../support/harness';

const TIME = Date.parse('2027-01-05T09:00:00Z');
const OPENSSL = { name: 'openssl', version: '3.0.2' };

async function openFormat(version, ...changes) {
  const { device, controls } = await testDevice();
  await controls.replaceDatabase(
    await readFile(`${__dirname}/fixtures/format-${version}.db`),
  );
  for (const change of changes) {
    await controls.sql(change);
  }
  const database = createDatabase(device);
  await database.open(() => Promise.reject(new Error('Taken for a new one.')));
  return { read: database.read, controls };
}

test('the current format’s fixture has the tables of a new database', async () => {
  const schemaOf = ({ controls }) =>
    controls.sql('SELECT sql FROM sqlite_schema ORDER BY name');
  expect(await schemaOf(await openFormat(MIGRATIONS.length))).toEqual(
    await schemaOf(await startRuntime()),
  );
});

describe('a database of format 1', () => {
  test('keeps its connection, preferences and saved views', async () => {
    const { read } = await openFormat(1);
    expect(await read(readConnection)).toEqual({
      manager: {
        url: 'https://wazuh.example:55000',
        insecure: false,
        pins: ['ab'.repeat(32)],
      },
      indexer: { url: 'https://wazuh.example:9200', insecure: true, pins: [] },
    });
    expect(await read(readPreferences)).toMatchObject({
      defaultRange: '7d',
      appearance: 'dark',
      biometricLock: true,
      inboxMinLevel: 10,
      inboxMinSeverity: 'High',
      hostSort: { field: 'name', dir: 'desc' },
    });
    expect(await read(readSavedViews)).toMatchObject([
      { name: 'Crit 24h', filters: { minLevel: 12 }, sort: { field: 'level' } },
      { name: 'Web CVEs', filters: { by: 'cve', agentId: '001' } },
    ]);
  });

  test('keeps a view of the manager, without the label that stood for its name', async () => {
    const { read } = await openFormat(
      1,
      `UPDATE saved_views SET filters = '{"agentId":"000","agentName":"The manager itself"}'`,
    );
    const [{ filters }] = await read(readSavedViews);
    expect(filters).toEqual({ agentId: '000' });
  });

  test('keeps its history, with what was unknown', async () => {
    const { read } = await openFormat(1);
    expect(
      await read(db => readSnapshots(db, '2027-01-01', '2027-01-31')),
    ).toMatchObject([
      { date: '2027-01-04', agentsActive: 3, alertsTotal: null },
      { alertsTotal: 900, vulnLow: 7, topHosts: ['web-1', '東京-db'] },
    ]);
    expect(
      await read(db => readLastGroupHistory(db, OPENSSL, '2027-01-07')),
    ).toEqual({
      date: '2027-01-05',
      cveCount: 2,
      hostCount: 1,
      hostNames: ['web-1'],
    });
  });

  test('keeps its Inbox and what each review covers', async () => {
    const { read } = await openFormat(1);
    const rows = state => read(db => readRows(db, { state, limit: 9 }));

    expect(await rows('open')).toMatchObject([
      { title: 'Rootkit found', count: 2, subject: { alert: { docId: 'a' } } },
      { refKey: 'd', severity: null },
    ]);
    expect(await rows('reviewed')).toMatchObject([
      { refKey: 'c' },
      { title: 'Viewer', review: { detectedUntil: TIME } },
      {
        title: 'openssl',
        review: { cveIds: ['CVE-2026-900001', 'CVE-2026-900002'] },
      },
    ]);
    expect((await read(readProgress)).alerts).toMatchObject({
      checkedAt: TIME,
      remaining: 40,
      since: Date.parse('2027-01-02'),
    });
  });

  test('keeps its reviews through a refresh, which names its untitled alert and covers its unchecked period', async () => {
    shiftClock(TIME + 3_600_000 - Date.now());
    const alert = (id, timestamp) =>
      alertDocument({
        id,
        timestamp,
        ruleId: '510',
        level: 12,
        description: 'Rootkit found',
      });
    const inbox = await startInbox({
      alerts: [
        alert('a', TIME),
        alert('unchecked', Date.parse('2027-01-03')),
        alertDocument({ id: 'd', timestamp: TIME }),
      ],
      findings: [
        ...cves([1, 2], { detectedAt: TIME + 1 }),
        ...cves([3], { name: 'Viewer', version: '', detectedAt: TIME }),
      ],
    });
    await inbox.controls.replaceDatabase(
      await readFile(`${__dirname}/fixtures/format-1.db`),
    );
    await inbox.restart();
    inbox.runtime.clients.connect(inbox.setup());
    await Promise.all([inbox.refreshAlerts(10), inbox.refreshPackages('High')]);

    expect(await inbox.rows()).toMatchObject([
      { title: 'Rootkit found', count: 3 },
      { refKey: 'd', severity: 'Low' },
    ]);
    expect(await inbox.rows('reviewed')).toMatchObject([
      { refKey: 'c' },
      { review: { cveIds: [cveId(3)] } },
      { title: 'openssl' },
    ]);
  });
});
