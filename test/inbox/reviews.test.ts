import { alertFacts, groupFacts } from '../../src/rules/inbox/facts';
import { addItems } from '../../src/services/storage/inbox/items';
import { readOpenAlerts } from '../../src/services/storage/inbox/rows';
import { delay } from '../../src/utils/async';
import { startInbox } from './startInbox';
import { burst, cves, host, OPENSSL } from './support';

async function withAlerts(...bursts) {
  const inbox = await startInbox();
  const arrive = (...more) => {
    inbox.state.alerts.push(...more.flat());
    return inbox.refreshAlerts();
  };
  await arrive(...bursts);
  return { ...inbox, arrive };
}

test('a review leaves out later alerts, and unmarking undoes that review alone', async () => {
  const { rows, move, arrive, tally } = await withAlerts(burst(3));
  const [shown] = await rows();
  await arrive(burst(2));
  await move(shown, 'reviewed');
  expect(await tally()).toEqual({ open: 2, reviewed: 3 });

  await delay(2);
  await move((await rows())[0], 'reviewed');
  const [latest, first] = await rows('reviewed');
  expect([latest.count, first.count]).toEqual([2, 3]);
  const { undo } = await move(latest, 'open');
  expect(await tally()).toEqual({ open: 2, reviewed: 3 });
  await undo();
  expect(await rows('reviewed')).toEqual([latest, first]);
});

test('a rule on all hosts, or all open alerts, is one change of just what was counted', async () => {
  const inbox = await withAlerts(
    burst(2),
    burst(3, { host: host(2) }),
    burst(1, { ruleId: '7' }),
  );
  inbox.state.findings = cves([1]);
  await inbox.refreshPackages();
  const [all, noisy] = await inbox.read(readOpenAlerts);
  await inbox.arrive(burst(1));

  const change = await inbox.move(noisy, 'reviewed');
  expect([noisy.count, change.count]).toEqual([5, 5]);
  await change.undo();
  expect([all.count, (await inbox.move(all, 'reviewed')).count]).toEqual([
    6, 6,
  ]);
  expect((await inbox.rows()).map(({ kind }) => kind)).toEqual([
    'alert',
    'cveGroup',
  ]);
});

test('a row with more items than SQLite has variables is reviewed and undone', async () => {
  const { runtime, rows, move, tally } = await startInbox();
  const facts = Array.from({ length: 33_000 }, (_, n) =>
    alertFacts({ docId: `a${n}`, index: 'i', band: 'High', timestamp: n }),
  );
  await runtime.database.write([], db => addItems(db, facts, 'auto', 0));

  const { undo } = await move((await rows())[0], 'reviewed');
  expect(await tally()).toEqual({ reviewed: 33_000 });
  await undo();
  expect(await tally()).toEqual({ open: 33_000 });
});

test('Undo takes an item that was added by hand out again', async () => {
  const { move, tally } = await startInbox();
  const { undo } = await move(groupFacts(OPENSSL, 'Low', 0), 'reviewed');
  await undo();
  expect(await tally()).toEqual({});
});

test('a review on a full disk fails and changes nothing', async () => {
  const { rows, move, tally, controls } = await withAlerts(burst(2));
  controls.set({ diskFull: true });
  await expect(move((await rows())[0], 'reviewed')).rejects.toThrow(
    'storageFull',
  );
  expect(await tally()).toEqual({ open: 2 });
});
