import { alertDocument } from '../../dev/environment/alerts';
import { meaningOfEmpty } from '../../src/rules/inbox/intake';
import { writePreferences } from '../../src/services/storage/preferences';
import { dismissUnchecked } from '../../src/services/workflows/inbox/review';
import {
  asksForAlerts,
  asksForUnseen,
  holdNext,
  shiftClock,
  startInbox,
} from './startInbox';
import { burst, cves, host, HOUR } from './support';

const titles = rows => rows.map(({ title }) => title);
const failure = kind => ({ failure: { kind } });
const both = () => ({ alerts: burst(3), findings: cves([1]) });

test('a refresh adds what reaches the thresholds, and follows a change of them', async () => {
  const alert = (level, more) =>
    alertDocument({
      level,
      ruleId: `${level}`,
      description: `L${level}`,
      ...more,
    });
  const { refresh, rows, runtime } = await startInbox({
    alerts: [
      alert(11),
      alert(12),
      alert(15, { timestamp: Date.now() - 23 * HOUR }),
      alert(14, { timestamp: Date.now() - 25 * HOUR }),
    ],
    findings: [
      ...cves([1]),
      ...cves([2], { name: 'curl', severity: 'High' }),
      ...cves([3], { name: 'less', severity: 'Medium' }),
    ],
  });
  await refresh();
  expect(titles(await rows())).toEqual(['L15', 'L12', 'openssl']);

  await runtime.database.write([], db =>
    writePreferences(db, { inboxMinLevel: 7, inboxMinSeverity: 'High' }),
  );
  await refresh();
  expect(titles(await rows())).toEqual([
    'L15',
    'L12',
    'L11',
    'openssl',
    'curl',
  ]);
});

test('an alert dated ahead of the device’s clock is added', async () => {
  const alerts = burst(3, { newestAt: Date.now() + HOUR });
  const { refresh, tally } = await startInbox({ alerts });
  await refresh();
  expect(await tally()).toEqual({ open: 3 });
});

test('a refresh neither repeats nor reopens a reviewed alert', async () => {
  const { refresh, rows, move, tally, indexer } = await startInbox({
    alerts: burst(3),
  });
  await refresh();
  await move((await rows())[0], 'reviewed');
  indexer.state.alerts.push(alertDocument({ level: 12 }));
  await refresh();
  expect(await tally()).toEqual({ open: 1, reviewed: 3 });
});

test('two refreshes at once store each item once, and count what remains exactly', async () => {
  const { refresh, tally, progress } = await startInbox({
    alerts: [...burst(2500), ...burst(1, { host: host(2) })],
    findings: cves([1, 2]),
  });
  await Promise.all([refresh(), refresh()]);
  const { open } = await tally();
  const { remaining } = await progress();
  expect(remaining).toBeGreaterThan(0);
  expect(open + remaining).toBe(2502);

  await Promise.all([refresh(), refresh()]);
  await Promise.all([refresh(), refresh()]);
  expect(await tally()).toEqual({ open: 2502 });
  expect(await progress()).toMatchObject({ remaining: 0 });
});

test('a refresh that is overtaken does not undo what the later one found', async () => {
  const { refresh, progress, indexer } = await startInbox({ alerts: burst(2) });
  const { arrived, release } = holdNext(indexer, asksForUnseen);
  const slow = refresh();
  await arrived;
  indexer.state.alerts.push(...burst(1100, { host: host(2) }));
  await refresh();
  release();
  await slow;
  expect(await progress()).toMatchObject({ remaining: 100 });
});

test.each([
  ['partialResult', ({ indexer }) => (indexer.state.failedShard = true)],
  ['offline', ({ controls }) => controls.set({ network: 'none' })],
  ['storageFull', ({ controls }) => controls.set({ diskFull: true })],
  ['unsupportedVersion', ({ manager }) => (manager.state.version = '5.0.0')],
])('a refresh that fails with %s stores nothing', async (kind, spoil) => {
  const app = await startInbox(both());
  spoil(app);
  await expect(app.refresh()).rejects.toMatchObject(failure(kind));
  expect(await app.tally()).toEqual({});
  expect(await app.progress()).toMatchObject({ alertsCheckedAt: null });
});

test('a refresh fails without an indexer', async () => {
  const { refresh } = await startInbox({ setup: { indexer: false } });
  await expect(refresh()).rejects.toMatchObject(failure('noIndexer'));
});

test('closing the request scope discards the half that has already arrived', async () => {
  const { refresh, tally, indexer, runtime } = await startInbox(both());
  const { arrived, release } = holdNext(indexer, asksForUnseen);
  const running = refresh();
  await arrived;
  runtime.requestScope.close()();
  release();
  await expect(running).rejects.toMatchObject(failure('cancelled'));
  await runtime.clients.withIndexer(client => client.health());
  expect(await tally()).toEqual({});
});

test.each([
  [
    'missingIndex',
    ({ indexer }) => (indexer.state.missingIndex.vulnerabilities = true),
  ],
  ['unsupportedVersion', ({ manager }) => (manager.state.version = '4.7.5')],
])(
  'alerts arrive although vulnerabilities fail with %s',
  async (kind, spoil) => {
    const app = await startInbox(both());
    spoil(app);
    const result = await app.refresh();
    expect(result.skipped).toMatchObject({
      subject: 'vulnerabilities',
      ...failure(kind),
    });
    expect(await app.tally()).toEqual({ open: 3 });
    expect(meaningOfEmpty(result, await app.progress())).toBe('incomplete');
  },
);

test('alerts that could not be read do not count as checked', async () => {
  const { refresh, rows, progress, indexer } = await startInbox(both());
  indexer.faults.always({ status: 500, body: {} }, asksForAlerts);
  expect((await refresh()).skipped).toMatchObject({ subject: 'alerts' });
  expect(titles(await rows())).toEqual(['openssl']);
  expect(await progress()).toMatchObject({ alertsCheckedAt: null });
});

test('an unchecked period outlasts later refreshes, until it is dismissed', async () => {
  const { refresh, progress, runtime } = await startInbox();
  const before = await progress();
  const first = await refresh();
  expect(meaningOfEmpty(first, before)).toBe('outdated');
  expect(meaningOfEmpty(first, await progress())).toBe('clear');

  shiftClock(30 * HOUR);
  const second = await refresh();
  const third = await refresh();
  expect((await progress()).unchecked).toEqual({
    from: first.checkedAt,
    to: second.checkedAt - 24 * HOUR,
  });
  expect(meaningOfEmpty(third, await progress())).toBe('incomplete');

  shiftClock(60 * HOUR);
  const fourth = await refresh();
  expect((await progress()).unchecked).toEqual({
    from: first.checkedAt,
    to: fourth.checkedAt - 24 * HOUR,
  });

  await dismissUnchecked(runtime);
  expect(meaningOfEmpty(fourth, await progress())).toBe('clear');
});
