import { alertDocument } from '../../dev/environment/alerts';
import { alertFacts } from '../../src/rules/inbox/facts';
import { meaningOfEmpty } from '../../src/rules/inbox/intake';
import { addItems } from '../../src/services/storage/inbox/items';
import { asksForUnseen, holdNext, startInbox } from './startInbox';
import { burst, cves, host, HOUR } from './support';

test('a storm hides no other host’s alert, and each refresh takes 1,000 more', async () => {
  const { refresh, rows, move, tally, progress } = await startInbox({
    alerts: [
      ...burst(20_000),
      ...burst(1, { host: host(2), newestAt: Date.now() - 23 * HOUR }),
    ],
    findings: Array.from({ length: 2000 }, (_, number) =>
      cves([number], { name: `package-${number}` }),
    ).flat(),
  });

  const result = await refresh();
  const [noisy, quiet] = await rows();
  expect(noisy).toMatchObject({ count: 1001, subject: { host: 'web-1' } });
  expect(quiet).toMatchObject({ count: 1, subject: { host: 'host-2' } });
  expect(await tally()).toEqual({ open: 3002 });
  expect(await progress()).toMatchObject({ remaining: 18_999 });
  expect(meaningOfEmpty(result, await progress())).toBe('incomplete');

  await move(noisy, 'reviewed');
  await refresh();
  expect(await tally()).toEqual({ open: 3001, reviewed: 1001 });
  expect(await progress()).toMatchObject({ remaining: 17_999 });
});

test.each([
  [1001, 0],
  [1002, 1],
])('of %d alerts in one millisecond, %d remain', async (count, remaining) => {
  const alerts = burst(count, { timestamp: Date.now() - HOUR });
  const { refresh, tally, progress } = await startInbox({ alerts });
  await refresh();
  expect(await tally()).toEqual({ open: 1001 });
  expect(await progress()).toMatchObject({ remaining });
});

test('alerts that arrive during a refresh do not disturb its count', async () => {
  const { refresh, tally, progress, indexer } = await startInbox({
    alerts: [...burst(1200), alertDocument({ level: 12, host: host(2) })],
  });
  const { arrived, release } = holdNext(indexer, asksForUnseen);
  const running = refresh();
  await arrived;
  indexer.state.alerts.push(...burst(50, { newestAt: Date.now() - HOUR / 2 }));
  release();
  await running;
  expect((await tally()).open + (await progress()).remaining).toBe(1201);

  await refresh();
  expect(await tally()).toEqual({ open: 1251 });
});

test('stored ids are sent only when an older alert is missing', async () => {
  const stored = burst(300);
  const { refresh, tally, indexer } = await startInbox({ alerts: stored });
  const refreshWith = async alerts => {
    indexer.state.alerts.push(...alerts);
    indexer.log.length = 0;
    await refresh();
    return indexer.requests(({ body }) => body.includes(stored[9]._id));
  };
  await refresh();

  expect(await refreshWith([])).toEqual([]);
  expect(indexer.requests(asksForUnseen)).toEqual([]);

  expect(await refreshWith(burst(5, { newestAt: Date.now() }))).toEqual([]);
  expect(await tally()).toEqual({ open: 305 });

  const indexedLate = burst(1, { newestAt: Date.now() - 9 * HOUR });
  expect(await refreshWith(indexedLate)).toHaveLength(1);
  expect(await tally()).toEqual({ open: 306 });
});

test('stored alerts that the indexer has lost do not hide new ones', async () => {
  const { refresh, tally, indexer } = await startInbox({ alerts: burst(5) });
  await refresh();
  indexer.state.alerts = burst(3, { newestAt: Date.now() });
  await refresh();
  expect(await tally()).toEqual({ open: 8 });
});

test('a row with more items than SQLite has variables is reviewed and undone', async () => {
  const { runtime, rows, move, tally } = await startInbox();
  const facts = Array.from({ length: 33_000 }, (_, timestamp) =>
    alertFacts({
      docId: `${timestamp}`,
      index: 'alerts',
      level: 12,
      timestamp,
    }),
  );
  await runtime.database.write([], db => addItems(db, facts, 'auto'));

  const [row] = await rows();
  expect(row).toMatchObject({ count: 33_000, refKey: '32999' });
  const { undo } = await move(row, 'reviewed');
  expect(await tally()).toEqual({ reviewed: 33_000 });
  await undo();
  expect(await tally()).toEqual({ open: 33_000 });
});
