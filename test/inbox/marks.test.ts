import fc from 'fast-check';
import { alertDocument } from '../../dev/environment/alerts';
import { groupFacts, unreadAlertFacts } from '../../src/rules/inbox/facts';
import { readGroupReviews } from '../../src/services/storage/inbox/groupReviews';
import { startInbox } from './startInbox';
import { burst, cves, host, HOUR, OPENSSL } from './support';

const unread = ({ _id, _index }) =>
  unreadAlertFacts({ docId: _id, index: _index }, Date.now());

test('alerts of one rule and host share a row, which shows the newest', async () => {
  const alerts = [
    ...burst(3, { newestAt: Date.now() }),
    ...burst(2, { host: host(2) }),
    ...burst(1, { ruleId: '7', newestAt: Date.now() - 2 * HOUR }),
  ];
  const { refresh, rows } = await startInbox({ alerts });
  await refresh();
  expect((await rows()).map(({ refKey, count }) => [refKey, count])).toEqual([
    [alerts[0]._id, 3],
    [alerts[3]._id, 2],
    [alerts[5]._id, 1],
  ]);
  expect(await rows('open', 2)).toEqual((await rows()).slice(0, 2));
});

test('a row’s review leaves out the alerts that were stored after it was read', async () => {
  const { refresh, rows, move, tally, indexer } = await startInbox({
    alerts: burst(3),
  });
  await refresh();
  const [drawn] = await rows();
  indexer.state.alerts.push(
    alertDocument({ level: 12 }),
    alertDocument({ level: 12, timestamp: Date.now() - 5 * HOUR }),
  );
  await refresh();
  expect(await move(drawn, 'reviewed')).toMatchObject({ count: 3 });
  expect(await tally()).toEqual({ open: 2, reviewed: 3 });
});

test('Undo restores exactly what an action changed', async () => {
  const alerts = burst(4);
  const { refresh, rows, move, controls } = await startInbox({
    alerts,
    findings: cves([1, 2]),
  });
  const everything = () => controls.sql('SELECT * FROM inbox_items');
  const singles = [
    ...alerts.map(unread),
    unread(alertDocument()),
    groupFacts(OPENSSL, 'Critical', 0),
    groupFacts({ name: 'gone' }, undefined, 0),
  ];
  await refresh();

  await fc.assert(
    fc.asyncProperty(
      fc.nat(1000),
      fc.constantFrom('open', 'reviewed'),
      fc.boolean(),
      async (pick, state, keep) => {
        const targets = [
          ...singles,
          ...(await rows()),
          ...(await rows('reviewed')),
        ];
        const target = targets[pick % targets.length];
        const before = await everything();
        const { count, undo } = await move(target, state);
        const changed = (await everything()).filter(
          (item, place) => `${item}` !== `${before[place]}`,
        );
        expect(changed).toHaveLength(count);
        await undo();
        expect(await everything()).toEqual(before);
        if (keep) {
          await move(target, state);
        }
      },
    ),
    { seed: 6, numRuns: 80 },
  );
});

test('an alert reviewed unread gets its facts from the next refresh, and stays reviewed', async () => {
  const alerts = burst(3, { description: 'Rootkit found' });
  const { refresh, rows, move, tally } = await startInbox({ alerts });
  await move(unread(alerts[1]), 'reviewed');
  expect(await rows('reviewed')).toMatchObject([{ title: '', severity: null }]);

  await refresh();
  expect(await tally()).toEqual({ open: 2, reviewed: 1 });
  expect(await rows('reviewed')).toMatchObject([
    { title: 'Rootkit found', severity: 'High' },
  ]);
});

test('an item that the indexer no longer has keeps its facts through a review', async () => {
  const alerts = burst(1, { description: 'Rootkit found' });
  const { refresh, rows, move, indexer } = await startInbox({
    alerts,
    findings: cves([1]),
  });
  await refresh();
  Object.assign(indexer.state, { alerts: [], findings: [] });
  await refresh();
  await move(groupFacts(OPENSSL, undefined, Date.now()), 'reviewed');
  await move(unread(alerts[0]), 'reviewed');
  await refresh();
  expect(await rows('reviewed')).toMatchObject([
    { title: 'Rootkit found', severity: 'High' },
    { title: 'openssl', severity: 'Critical' },
  ]);
});

test('package names and versions stay text, and apart', async () => {
  const groups = [
    { name: 'a@b', version: 'c' },
    { name: 'a', version: 'b@c' },
    { name: '007' },
    { name: `'); DROP TABLE inbox_items; -- "\\`, version: '{"a":1}' },
    { name: '微信 🛡', version: '1.0' },
  ];
  const { move, runtime } = await startInbox();
  for (const group of groups) {
    await move(groupFacts(group, 'Low', 0), 'reviewed');
  }
  const reviews = await runtime.database.read(readGroupReviews);
  expect(new Set(reviews.map(({ group }) => group))).toEqual(new Set(groups));
});

test('a review on a full disk fails and changes nothing', async () => {
  const { refresh, rows, move, tally, controls } = await startInbox({
    alerts: burst(2),
  });
  await refresh();
  controls.set({ diskFull: true });
  await expect(move((await rows())[0], 'reviewed')).rejects.toMatchObject({
    failure: { kind: 'storageFull' },
  });
  expect(await tally()).toEqual({ open: 2 });
});
