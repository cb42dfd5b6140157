import { allClearBy } from '../../src/rules/inbox/intake';
import { shiftClock, startInbox } from './startInbox';
import { burst, cves, HOUR } from './support';

const routine = (hoursAgo = 0) =>
  burst(1, { level: 3, newestAt: Date.now() - hoursAgo * HOUR });
const critical = (hoursAgo = 0) =>
  burst(1, { level: 15, newestAt: Date.now() - hoursAgo * HOUR });

test.each(['unassigned', 'closed'])(
  'an index that is %s before it was read stays named until it is repaired',
  async cause => {
    const inbox = await startInbox({ alerts: routine(30) });
    const { state } = inbox;
    await inbox.refreshAlerts();
    const [unread] = critical();
    state.alerts.push(unread);
    state.broken[unread._index] = cause;

    for (const hours of [25, 49, 50, 240]) {
      shiftClock(hours * HOUR);
      state.alerts.push(...routine());
      expect((await inbox.refreshAlerts()).warnings).toMatchObject([{ cause }]);
    }
    state.broken = {};
    expect((await inbox.refreshAlerts()).warnings).toEqual([]);
    expect(await inbox.tally()).toEqual({ open: 1 });
  },
);

test('an older index that breaks in the middle of a refresh gives its late alert once repaired', async () => {
  const inbox = await startInbox({ alerts: routine() });
  const { state, indexer } = inbox;
  await inbox.refreshAlerts();
  const [late] = critical(100);
  state.alerts.push(late);
  const stop = indexer.faults.always({ delayMs: 0 }, ({ body }) => {
    if (body.includes(`"fixed_interval":"${HOUR}ms"`)) {
      state.broken[late._index] = 'unassigned';
    }
    return false;
  });
  await inbox.refreshAlerts();

  stop();
  state.broken = {};
  await inbox.refreshAlerts();
  expect(await inbox.tally()).toEqual({ open: 1 });
});

test('an alert dated a year ahead hides neither a stall nor what is delivered after it', async () => {
  const inbox = await startInbox({ alerts: [...routine(), ...routine(-8000)] });
  const held = critical(-1);
  await inbox.refreshAlerts();
  shiftClock(400 * HOUR);
  const { newestAlertAt } = await inbox.refreshAlerts();
  expect(allClearBy(newestAlertAt, Date.now())).toBe('stalled');

  inbox.state.alerts.push(...held);
  await inbox.refreshAlerts();
  expect(await inbox.tally()).toEqual({ open: 1 });
});

test('a clock a day ahead loses no alert while the manager cannot correct it', async () => {
  const inbox = await startInbox({ alerts: [...critical(3), ...routine()] });
  shiftClock(24 * HOUR);
  await inbox.manager.stop();
  await inbox.refreshAlerts();
  expect(await inbox.tally()).toEqual({ open: 1 });
});

test('a patched package that is unmarked leaves Open again', async () => {
  const inbox = await startInbox({ findings: cves([1]) });
  await inbox.refreshPackages();
  const { undo } = await inbox.move((await inbox.rows())[0], 'reviewed');
  inbox.state.findings = [];
  await inbox.refreshPackages();
  await inbox.refreshPackages();
  await undo();

  await inbox.refreshPackages();
  expect(await inbox.tally()).toEqual({ gone: 1 });
});

test.each([
  ['4.14.7', ['a', 'b']],
  ['5.0.0', ['old-name']],
])(
  'on %s, packages of the clusters %j are added with a warning',
  async (version, names) => {
    const inbox = await startInbox({
      version,
      findings: names.flatMap(cluster => cves([1], { cluster })),
    });
    expect(await inbox.refreshPackages()).toEqual({
      warnings: [{ kind: 'severalClusters', names }],
    });
    expect(await inbox.tally()).toEqual({ open: 1 });
  },
);
