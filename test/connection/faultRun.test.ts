import fc from 'fast-check';
import { windowEndingAt } from '../../src/rules/time';
import { loadConnection } from '../../src/services/workflows/connection/load';
import { FLEET_SIZES, readFleet } from '../../src/services/workflows/fleet';
import { refreshAlerts } from '../../src/services/workflows/inbox/refreshAlerts';
import { refreshPackages } from '../../src/services/workflows/inbox/refreshPackages';
import { failureOf } from '../../src/utils/failure';
import { watched } from '../../src/utils/watched';
import { startConnected } from '../support/harness';

const FAULTS = [
  'drop',
  'stall',
  'stallBody',
  'cutOff',
  'malformed',
  { status: 200, body: {} },
  { status: 200, body: '' },
  { status: 200, headers: { 'content-type': 'text/html' }, body: '<p>Sign in' },
  ...[401, 429, 500, 502, 503, 504].map(status => ({ status, body: '' })),
];
const SOUND = { delayMs: 0 };

/** What a server does with each of its next requests. */
const schedule = fc.array(
  fc.oneof(
    { arbitrary: fc.constant(SOUND), weight: 3 },
    { arbitrary: fc.constantFrom(...FAULTS), weight: 1 },
  ),
  { minLength: 25, maxLength: 25 },
);

const period = windowEndingAt(Date.now(), '30d');

async function allPages(read, from) {
  const { items, next } = await read(from);
  return next ? [...items, ...(await allPages(read, next))] : items;
}

const MANAGER_READS = [
  (manager, signal) => manager.agentCounts(signal),
  (manager, signal) => manager.daemonStatus(signal),
  async (manager, signal) =>
    (await manager.inventory('001', 'ports', signal)).items,
  async (manager, signal) => {
    const sizes = { ...FLEET_SIZES, page: 40 };
    const fleet = await readFleet(
      manager,
      { sizes, held: watched(undefined) },
      signal,
    );
    return [fleet.whole, fleet.total, fleet.hosts.map(({ serial }) => serial)];
  },
];

const INDEXER_READS = [
  (indexer, signal) => indexer.health(signal),
  (indexer, signal) => indexer.alertCounts(period, signal),
  (indexer, signal) => indexer.vulnerabilityCounts(signal),
  (indexer, signal) =>
    allPages(from =>
      indexer.searchAlerts(
        { window: period },
        { field: 'time', dir: 'desc' },
        from,
        signal,
      ),
    ),
  (indexer, signal) =>
    allPages(from =>
      indexer.searchVulns(
        { by: 'package', sort: { field: 'severity', dir: 'desc' } },
        from,
        signal,
      ),
    ),
];

async function refreshInbox(runtime) {
  await refreshAlerts(runtime, 12);
  await refreshPackages(runtime, 'Critical');
}

const readAll = ({ clients }) => [
  ...MANAGER_READS.map(read => clients.withManager(read)),
  ...INDEXER_READS.map(read => clients.withIndexer(read)),
];

test('under seeded faults every read ends in the right answer or a named failure, and nothing stored is lost', async () => {
  const { runtime, relaunch, device, controls, manager, indexer, setup } =
    await startConnected({ fleetSize: 120, alerts: 120, findings: 150 });
  manager.state.requestsPerMinute = Infinity;
  const truth = await Promise.all(readAll(runtime));
  await refreshInbox(runtime);
  await controls.sql(
    "UPDATE inbox_items SET state = 'reviewed' WHERE kind = 'alert'",
  );
  const inbox = () =>
    controls.sql('SELECT ref_key, state FROM inbox_items ORDER BY 1');
  const stored = await inbox();
  expect(stored.length).toBeGreaterThan(0);

  // A stall ends after a moment here, not after 15 seconds.
  const { request } = device.transport;
  device.transport.request = details => request({ ...details, timeoutMs: 250 });

  const endings = new Set();
  for (const faults of fc.sample(fc.tuple(schedule, schedule), {
    seed: 2027,
    numRuns: 30,
  })) {
    [manager, indexer].forEach((server, place) => {
      server.faults.clear();
      faults[place].forEach(fault => server.faults.once(fault));
    });
    const app = await relaunch();
    const outcomes = await Promise.allSettled([
      ...readAll(app),
      refreshInbox(app),
    ]);

    const answers = outcomes.map((outcome, place) =>
      outcome.status === 'fulfilled' ? outcome.value : truth[place],
    );
    expect(answers).toEqual([...truth, undefined]);
    expect(await inbox()).toEqual(stored);
    expect(await loadConnection(app)).toEqual(setup());
    outcomes.forEach(({ reason }) =>
      endings.add(reason ? failureOf(reason).kind : 'answered'),
    );
  }
  const expected = [
    'answered',
    'credentialsRejected',
    'malformed',
    'rateLimited',
    'serverError',
    'signInPage',
  ];
  const afterTwoInARow = [
    'dropped',
    'gateway',
    'timeout',
    'stalled',
    'severalNodes',
  ];
  expect(
    [...endings].filter(kind => !afterTwoInARow.includes(kind)).sort(),
  ).toEqual(expected);

  device.transport.request = request;
  manager.faults.clear();
  indexer.faults.clear();
  expect(await Promise.all(readAll(await relaunch()))).toEqual(truth);
}, 120_000);
