import { STATUS_CODE } from '../../dev/environment/agent';
import { alertDocument } from '../../dev/environment/alerts';
import { vulnerabilityDocument } from '../../dev/environment/findings';
import {
  dayKeyOf,
  daysBefore,
  noonOf,
  windowEndingAt,
} from '../../src/rules/time';
import {
  readLastGroupHistory,
  readSnapshot,
} from '../../src/services/storage/history';
import {
  recordAgents,
  recordAlerts,
  recordVulnerabilities,
} from '../../src/services/workflows/history';
import { startConnected } from '../support/harness';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const NOW = Date.now();
const TODAY = dayKeyOf(NOW);

const times = (length, make) => Array.from({ length }, (_, n) => make(n));
const host = n => ({ id: String(100 + n), name: `host-${n}` });

async function start(options = {}) {
  const app = await startConnected({
    agents: [{}, {}],
    alerts: [],
    findings: [],
    ...options,
  });
  const { runtime } = app;
  const { clients, database } = runtime;

  /** Reads as the tiles do, and gives the function that records it. */
  async function read(range = '24h') {
    const [agents, alerts, findings] = await Promise.all([
      clients.withManager(manager => manager.agentCounts()),
      clients.withIndexer(async indexer => ({
        range,
        ...(await indexer.alertCounts(windowEndingAt(NOW, range))),
      })),
      clients.withIndexer(indexer => indexer.vulnerabilityCounts()),
    ]);
    return (at = NOW) =>
      Promise.all([
        recordAgents(runtime, { value: agents, at }),
        recordAlerts(runtime, { value: alerts, at }),
        recordVulnerabilities(runtime, { value: findings, at }),
      ]);
  }

  return {
    ...app,
    read,
    refresh: async ({ range, at } = {}) => (await read(range))(at),
    snapshot: (date = TODAY) => database.read(db => readSnapshot(db, date)),
    lastOf: key => database.read(db => readLastGroupHistory(db, key, TODAY)),
    sent: () => app.manager.log.length + app.indexer.log.length,
  };
}

test.each(['1h', '24h', '30d'])(
  'alert totals cover 24 hours when the range is %s',
  async range => {
    const recent = [0, 6, 11, 12, 15, 16].flatMap((level, n) =>
      times(n + 1, () =>
        alertDocument({ level, host: host(n), timestamp: NOW - 23 * HOUR }),
      ),
    );
    const older = times(9, () =>
      alertDocument({ level: 12, host: host(9), timestamp: NOW - 25 * HOUR }),
    );
    const { refresh, snapshot } = await start({
      agents: [{}, {}, { status: 'disconnected' }, { status: 'pending' }],
      alerts: [...recent, ...older],
      findings: ['Critical', 'High', 'High', 'Low', '-'].map((severity, n) =>
        vulnerabilityDocument({ severity, cveId: `CVE-2026-${n}` }),
      ),
    });
    await refresh({ range });

    expect(await snapshot()).toEqual({
      date: TODAY,
      agentsActive: 2,
      agentsDisconnected: 1,
      alertsTotal: 21,
      alertsHigh: 15,
      vulnCritical: 1,
      vulnHigh: 2,
      vulnMedium: 0,
      vulnLow: 1,
      topHosts: ['host-5', 'host-4', 'host-3', 'host-2', 'host-1'],
    });
  },
);

test.each([
  ['with findings', [vulnerabilityDocument()]],
  ['with none', []],
])(
  'a complete day %s keeps its first values and costs no request',
  async (_, findings) => {
    const app = await start({
      findings,
      agents: [{}, { status: 'disconnected' }],
    });
    await app.refresh();
    const first = await app.snapshot();

    app.indexer.state.alerts.push(alertDocument());
    const record = await app.read('7d');
    const sent = app.sent();
    await record();
    expect(app.sent()).toBe(sent);
    expect(await app.snapshot()).toEqual(first);

    const tomorrow = daysBefore(TODAY, -1);
    app.indexer.state.alerts = [
      alertDocument({ timestamp: noonOf(tomorrow) - HOUR }),
    ];
    await record(noonOf(tomorrow));
    expect(await app.snapshot(tomorrow)).toMatchObject({ alertsTotal: 1 });
  },
);

test('what could not be read is unknown until a later refresh fills it in', async () => {
  const app = await start({
    alerts: [alertDocument()],
    findings: [vulnerabilityDocument({ version: '3' })],
  });
  const key = { name: 'openssl', version: '3' };
  const record = await app.read('7d');
  app.indexer.state.failedShard = true;
  await record();
  expect(await app.snapshot()).toMatchObject({
    agentsActive: 2,
    vulnCritical: 1,
    alertsTotal: null,
    alertsHigh: null,
    topHosts: null,
  });
  expect(await app.lastOf(key)).toBeNull();

  app.indexer.state.failedShard = false;
  app.manager.state.agents.pop();
  await app.refresh();
  expect(await app.snapshot()).toMatchObject({
    agentsActive: 2,
    alertsTotal: 1,
    alertsHigh: 0,
    topHosts: ['web-1'],
  });
  expect(await app.lastOf(key)).toEqual({
    date: TODAY,
    cveCount: 1,
    hostCount: 1,
    hostNames: ['web-1'],
  });
});

describe('agent counts', () => {
  const down = (statusCode, markedAgo, heardAgo = markedAgo) => ({
    status: 'disconnected',
    statusCode,
    disconnectedAt: NOW - markedAgo,
    lastKeepAlive: NOW - heardAgo,
  });
  const { managerRestarted, shutDown, keepAlivesStopped } = STATUS_CODE;
  const justReset = down(managerRestarted, MINUTE);
  const neverBack = down(managerRestarted, 72 * HOUR);

  test.each([
    ['just after a restart', [justReset, justReset, neverBack], {}, null],
    ['while only some hosts are back', [{}, {}, justReset], {}, null],
    [
      'after a restart that ended a long outage',
      [down(managerRestarted, MINUTE, 5 * HOUR)],
      {},
      null,
    ],
    [
      'after a restart, on a wrong clock',
      [justReset],
      { clockOffsetMs: -3 * HOUR },
      null,
    ],
    [
      'after a restart of a manager that gives no reasons',
      [justReset],
      { version: '4.6.0' },
      null,
    ],
    [
      'for a small fleet that is really down',
      [down(shutDown, MINUTE), down(keepAlivesStopped, MINUTE, 16 * MINUTE)],
      {},
      2,
    ],
    ['for hosts that never came back', [neverBack, neverBack], {}, 2],
    [
      'for one fresh drop with no reason given',
      [{}, {}, down(shutDown, MINUTE)],
      { version: '4.6.0' },
      1,
    ],
  ])('%s', async (_, agents, state, agentsDisconnected) => {
    const { runtime, manager, snapshot } = await start({ agents });
    Object.assign(manager.state, state);
    const value = await runtime.clients.withManager(client =>
      client.agentCounts(),
    );
    await recordAgents(runtime, { value, at: NOW });
    expect(await snapshot()).toMatchObject({ agentsDisconnected });
  });

  test('stay unknown if the hosts return just after the count, and are filled in later', async () => {
    const app = await start({ agents: [justReset] });
    const record = await app.read();
    app.manager.state.agents[0].status = 'active';
    await record();
    expect(await app.snapshot()).toMatchObject({ agentsActive: null });

    await app.refresh();
    expect(await app.snapshot()).toMatchObject({
      agentsActive: 1,
      agentsDisconnected: 0,
    });
  });
});

test('group history has the 50 most severe groups, with up to ten hosts each', async () => {
  const app = await start({
    findings: [
      vulnerabilityDocument({ name: 'aaa', version: '1', severity: 'Low' }),
      ...times(49, n =>
        vulnerabilityDocument({ name: `lib${n}`, severity: 'High' }),
      ),
      ...times(12, n =>
        vulnerabilityDocument({
          name: 'zz@scope',
          version: '',
          host: host(n),
          cveId: `CVE-2026-${n % 3}`,
        }),
      ),
    ],
  });
  await Promise.all([app.refresh(), app.refresh()]);

  expect(await app.controls.sql('SELECT count(*) FROM group_history')).toEqual([
    [50],
  ]);
  expect(await app.lastOf({ name: 'aaa', version: '1' })).toBeNull();
  const { cveCount, hostNames } = await app.lastOf({ name: 'zz@scope' });
  expect([cveCount, hostNames.length]).toEqual([3, 10]);
});

test('a group is compared with the latest day before today', async () => {
  const app = await start({
    findings: [vulnerabilityDocument({ version: '' })],
  });
  for (const age of [5, 2, 0]) {
    await app.refresh({ at: noonOf(daysBefore(TODAY, age)) });
  }
  const { date } = await app.lastOf({ name: 'openssl' });
  expect(date).toBe(daysBefore(TODAY, 2));
});

test('both histories are cut at 365 days', async () => {
  const app = await start({ findings: [vulnerabilityDocument()] });
  for (const age of [365, 364, 0]) {
    await app.refresh({ at: noonOf(daysBefore(TODAY, age)) });
  }
  for (const table of ['daily_snapshots', 'group_history']) {
    expect(
      await app.controls.sql(`SELECT date FROM ${table} ORDER BY date`),
    ).toEqual([[daysBefore(TODAY, 364)], [TODAY]]);
  }
});

test('a clock a year ahead erases nothing while the manager is down, and the cap still holds', async () => {
  const app = await start();
  const days = () => app.controls.sql('SELECT count(*) FROM daily_snapshots');
  const addDays = (from, length) =>
    app.controls.sql(
      `INSERT INTO daily_snapshots (date) VALUES ${times(
        length,
        n => `('${daysBefore(TODAY, from + n)}')`,
      )}`,
    );
  await app.manager.stop();
  const record = daysAhead =>
    recordVulnerabilities(app.runtime, {
      value: { Critical: 0, High: 0, Medium: 0, Low: 0 },
      at: noonOf(daysBefore(TODAY, -daysAhead)),
    });

  await addDays(1, 300);
  await record(365);
  expect(await days()).toEqual([[301]]);

  await addDays(301, 64);
  await record(366);
  expect(await days()).toEqual([[365]]);
});

test('a full disk is reported, and the next refresh writes the day', async () => {
  const app = await start();
  const value = await app.runtime.clients.withManager(manager =>
    manager.agentCounts(),
  );
  app.controls.set({ diskFull: true });
  await expect(
    recordAgents(app.runtime, { value, at: NOW }),
  ).rejects.toMatchObject({ failure: { kind: 'storageFull' } });
  expect(await app.snapshot()).toBeUndefined();

  app.controls.set({ diskFull: false });
  await app.refresh();
  expect(await app.snapshot()).toMatchObject({ agentsActive: 2 });
});

test('a reply that comes after the request scope has closed writes nothing', async () => {
  const app = await start({
    alerts: [alertDocument()],
    findings: [vulnerabilityDocument()],
  });
  const record = await app.read('7d');
  const release = app.indexer.faults.hold(() => {
    app.runtime.requestScope.close();
    return true;
  });
  await record();
  release();

  expect(
    await app.controls.sql(
      'SELECT * FROM daily_snapshots WHERE alerts_total NOTNULL',
    ),
  ).toEqual([]);
  expect(await app.controls.sql('SELECT * FROM group_history')).toEqual([]);
});
