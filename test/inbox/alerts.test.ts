import { allClearBy } from '../../src/rules/inbox/intake';
import { dismissRemaining } from '../../src/services/workflows/inbox/refreshAlerts';
import { delay } from '../../src/utils/async';
import { asksForUnseen, shiftClock, startInbox } from './startInbox';
import { burst, host, HOUR } from './support';

const ago = hours => ({ newestAt: Date.now() - hours * HOUR });

test('a first refresh adds the last 24 hours, and so does a lower threshold', async () => {
  const inbox = await startInbox({
    alerts: [11, 12].flatMap(level =>
      [-0.5, 23.9, 25.5].flatMap(hours => burst(1, { level, ...ago(hours) })),
    ),
  });
  await inbox.refreshAlerts();
  expect(await inbox.tally()).toEqual({ open: 2 });
  await inbox.refreshAlerts(11);
  expect(await inbox.tally()).toEqual({ open: 4 });
});

test.each([60, 400])(
  'alerts that a stall of %d hours held back are added',
  async hours => {
    const inbox = await startInbox({ alerts: burst(1, { level: 3 }) });
    const held = burst(4, { level: 15, ...ago(-1) });
    await inbox.refreshAlerts();
    shiftClock(hours * HOUR);
    expect(
      allClearBy((await inbox.refreshAlerts()).newestAlertAt, Date.now()),
    ).toBe('stalled');

    inbox.state.alerts.push(...held);
    await inbox.refreshAlerts();
    expect(await inbox.tally()).toEqual({ open: 4 });
  },
);

test('a storm is taken 1,000 at a time, hides no other host, and is counted until it is all in', async () => {
  const inbox = await startInbox({
    alerts: [
      ...burst(2500),
      ...burst(1, { host: host(2), ...ago(20) }),
      ...burst(3, { level: 15, ruleId: '7', ...ago(23) }),
    ],
  });
  await inbox.refreshAlerts();
  expect((await inbox.rows()).map(({ count }) => count)).toEqual([3, 996, 1]);
  expect(await inbox.progress()).toMatchObject({ remaining: 1504 });

  shiftClock(200 * HOUR);
  await inbox.refreshAlerts();
  expect(await inbox.progress()).toMatchObject({ remaining: 504 });
  await dismissRemaining(inbox.runtime);
  await inbox.refreshAlerts();
  expect([await inbox.tally(), (await inbox.progress()).remaining]).toEqual([
    { open: 2000 },
    0,
  ]);
});

test('with nothing new, no alert and no id is sent either way', async () => {
  const inbox = await startInbox({ alerts: burst(300) });
  await inbox.refreshAlerts();
  inbox.indexer.log.length = 0;
  await inbox.refreshAlerts();
  expect([
    inbox.indexer.log.length,
    inbox.indexer.requests(asksForUnseen),
  ]).toEqual([2, []]);
});

test('a refresh that is cut off keeps what it has, and counts the rest', async () => {
  const inbox = await startInbox({ alerts: burst(600) });
  const { indexer } = inbox;
  const heal = indexer.faults.always(
    'drop',
    () => indexer.requests(asksForUnseen).length > 1,
  );
  await expect(inbox.refreshAlerts()).rejects.toThrow('dropped');
  expect([await inbox.tally(), (await inbox.progress()).remaining]).toEqual([
    { open: 250 },
    350,
  ]);

  heal();
  await Promise.all([inbox.refreshAlerts(), inbox.refreshAlerts()]);
  expect([await inbox.tally(), (await inbox.progress()).remaining]).toEqual([
    { open: 600 },
    0,
  ]);
});

test('stored alerts that the indexer has lost do not hide new ones', async () => {
  const inbox = await startInbox({ alerts: burst(3, ago(1.5)) });
  await inbox.refreshAlerts();
  inbox.state.alerts = burst(3, ago(1.6));
  await inbox.refreshAlerts();
  expect(await inbox.tally()).toEqual({ open: 6 });
});

test('a refresh waits for the requests of the screen in front', async () => {
  const inbox = await startInbox();
  let finish;
  const screen = inbox.runtime.clients.withManager(
    () => new Promise(resolve => (finish = resolve)),
  );
  const refresh = inbox.refreshAlerts();
  await delay(100);
  expect(inbox.controls.observed().requests).toEqual([]);

  finish();
  await Promise.all([screen, refresh]);
});

test('closing the request scope ends a refresh, even if it opens again at once', async () => {
  const inbox = await startInbox({ alerts: burst(1) });
  inbox.indexer.faults.once(
    { delayMs: 1 },
    request => asksForUnseen(request) && !inbox.runtime.requestScope.close()(),
  );
  await expect(inbox.refreshAlerts()).rejects.toThrow('cancelled');
  expect(await inbox.tally()).toEqual({});
});

test('a row belongs to one host or device, and names it', async () => {
  const relayed = hostname => ({
    host: { id: '000', name: 'manager' },
    fields: { predecoder: { hostname } },
  });
  const inbox = await startInbox({
    alerts: [
      { host: host(1) },
      { host: { id: '001', name: 'heir' } },
      relayed('fw-1'),
      relayed('fw-2'),
      relayed('Manager.example'),
    ].flatMap((facts, place) => burst(1, { ...facts, ...ago(place) })),
  });
  await inbox.refreshAlerts();
  expect(
    (await inbox.rows()).map(({ subject }) => subject.device ?? subject.host),
  ).toEqual(['host-1', 'heir', 'fw-1', 'fw-2', 'manager']);
});
