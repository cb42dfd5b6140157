import fc from 'fast-check';
import { bareClients } from '../../dev/bareClients';
import { makeAgent } from '../../dev/environment/agent';
import { LOGINS } from '../../dev/logins';
import { isGone } from '../../src/rules/hosts/merge';
import { findOutages } from '../../src/rules/hosts/outages';
import {
  isStaleFleet,
  needsFullRead,
  readFirstScreen,
  rereadFleet,
} from '../../src/services/workflows/fleet';
import { startClients } from '../support/harness';
import { DAY, MINUTE, valuesOf } from './agents';
import { BROKEN, heldFleet, NO_DOCUMENTS, SMALL } from './fleetReading';

const idsOn = manager => manager.state.agents.map(({ id }) => id);
const start = options => startClients({ ...NO_DOCUMENTS, ...options });

function passTime(ms) {
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + ms);
}
afterEach(() => jest.restoreAllMocks());

test('the latest drops show after one reply, outages before the pages, and ten thousand hosts in the end', async () => {
  const { clients, manager } = await start({
    fleetSize: 10_000,
    deadNode: 'worker01',
  });
  manager.state.agents.push(
    makeAgent({ id: '99999', status: 'disconnected', silentForMs: MINUTE }),
  );
  await clients.manager.version();
  manager.log.length = 0;
  const releaseFirstPage = manager.faults.hold('limit=50&');
  const releasePages = manager.faults.hold('sort=id&limit=4000');
  const { held, read } = heldFleet(clients.manager);
  const when = wanted =>
    new Promise(resolve =>
      held.subscribe(fleet => wanted(fleet) && resolve(fleet)),
    );

  const done = read();
  expect(valuesOf((await when(Boolean)).hosts)).toContain('99999');
  releaseFirstPage();
  const early = await when(fleet => fleet.silentKnown);
  expect(early).toMatchObject({ whole: false, total: 10_001 });
  expect(findOutages(early)[0].shared).toMatchObject([{ value: 'worker01' }]);
  releasePages();

  expect(valuesOf((await done).hosts)).toEqual(idsOn(manager));
  expect(manager.log.length).toBeLessThanOrEqual(8);
});

test('a first screen takes two requests, and a later one does not take on its age', async () => {
  const { clients, manager } = await start({ fleetSize: 600 });
  const { held } = heldFleet();
  await readFirstScreen(clients.manager, { held });
  expect(manager.requests('/agents')).toHaveLength(2);
  expect(held.current()).toMatchObject({ whole: false, total: 600 });

  passTime(10 * MINUTE);
  expect(isStaleFleet(held.current())).toBe(true);
  await readFirstScreen(clients.manager, { held });
  expect(isStaleFleet(held.current())).toBe(false);
});

test('hosts that come and go between pages cause no repeat and no loss', async () => {
  const { manager, device, session, setup } = await start({ agents: [] });
  manager.state.requestsPerMinute = Infinity;
  const serials = fc.uniqueArray(fc.integer({ min: 980, max: 1020 }), {
    minLength: 5,
    maxLength: 35,
    size: 'max',
  });
  const enrol = enrolled => {
    manager.state.agents = enrolled.map(serial =>
      makeAgent(
        {
          status: serial % 3 ? 'active' : 'disconnected',
          silentForMs: DAY - serial * MINUTE,
        },
        { serial },
      ),
    );
  };

  await fc.assert(
    fc.asyncProperty(
      fc.array(serials, { minLength: 8, maxLength: 8 }),
      async fleets => {
        // The reference: each page is the lowest ids past the last one, in the fleet of that moment.
        const expected = [];
        for (const enrolled of fleets.slice(1)) {
          const left = enrolled
            .filter(serial => serial > (expected.at(-1) ?? 0))
            .sort((a, b) => a - b);
          expected.push(...left.splice(0, SMALL.page));
          if (left.length === 0) {
            break;
          }
        }

        let turn = 0;
        const client = bareClients(device, setup(), session).clients.manager;
        const listAgents = (...given) => {
          enrol(fleets[turn++]);
          return client.listAgents(...given);
        };
        const { steps, read } = heldFleet(
          { ...client, listAgents },
          { ...SMALL, large: Infinity },
        );
        const fleet = await read();

        expect(valuesOf(fleet.hosts).map(Number)).toEqual(expected);
        expect(fleet).toMatchObject({ whole: true, total: expected.length });
        for (const step of steps.map(({ hosts }) =>
          valuesOf(hosts).map(Number),
        )) {
          expect(step).toEqual([...new Set(step)].sort((a, b) => a - b));
        }
      },
    ),
    { seed: 4, numRuns: 30 },
  );
});

test('a read that failed keeps what it has however long ago, and Retry ends with every status current', async () => {
  const { clients, manager } = await start({ fleetSize: 20 });
  manager.faults.once(
    { status: 500, body: { title: 'Timeout', error: 3021 } },
    'id>016',
  );
  const { held, read } = heldFleet(clients.manager, SMALL);
  await expect(read()).rejects.toMatchObject({
    failure: { kind: 'serverTimeout' },
  });
  expect(held.current()).toMatchObject({ whole: false, next: { read: 16 } });

  passTime(6 * MINUTE);
  manager.state.agents[0] = makeAgent({ status: 'disconnected' });
  manager.log.length = 0;
  const fleet = await read();

  expect(valuesOf(fleet.hosts)).toEqual(idsOn(manager));
  expect(fleet.hosts[0].agent.status).toBe('disconnected');
  expect(isStaleFleet(fleet)).toBe(false);
  expect(manager.requests('q=id>016')[0].query.get('limit')).toBe('2');
  expect(manager.requests('q=id!=000&sort')).toEqual([]);
});

test('so does the Retry of a small fleet whose refresh failed part of the way', async () => {
  const { clients, manager } = await start({ fleetSize: 20 });
  const { read } = heldFleet(clients.manager, { ...SMALL, large: Infinity });
  await read();
  manager.faults.once(BROKEN, 'id>008');
  await expect(read()).rejects.toThrow('serverError');
  manager.state.agents[0] = makeAgent({ status: 'disconnected' });
  expect((await read()).hosts[0].agent.status).toBe('disconnected');
});

test('a refresh by changes keeps the age of what it cannot see, until a full read renews that', async () => {
  const { clients, manager } = await start({ fleetSize: 20 });
  const { held, read } = heldFleet(clients.manager, SMALL);
  const { describedAt } = await read();
  manager.state.agents[0].ip = '10.9.9.9';
  expect(needsFullRead(await read())).toBe(false);

  passTime(16 * MINUTE);
  const fleet = await read();
  expect([
    fleet.describedAt,
    fleet.hosts[0].agent.ip,
    needsFullRead(fleet),
  ]).toEqual([describedAt, '10.0.0.5', true]);
  await rereadFleet(clients.manager, { held, sizes: SMALL });
  expect([
    held.current().hosts[0].agent.ip,
    needsFullRead(held.current()),
  ]).toEqual(['10.9.9.9', false]);
});

test.each([
  [14, true],
  [16, false],
])(
  'with room for 14 hosts, a fleet of %i is whole: %s',
  async (size, whole) => {
    const { clients } = await start({ agents: Array(size).fill({}) });
    const { read } = heldFleet(clients.manager, { ...SMALL, most: 14 });
    for (const fleet of [await read(), await read()]) {
      expect(fleet).toMatchObject({
        whole,
        capped: !whole,
        total: size,
        next: undefined,
      });
      expect(fleet.hosts).toHaveLength(14);
    }
  },
);

test('the list shows without the policies, the summary and the latest drops, and then calls no host gone', async () => {
  const { clients, manager } = await start({ fleetSize: 20 });
  manager.state.agents.splice(6, 1);
  const mend = manager.faults.always(
    BROKEN,
    /policies|summary|status=disconnected/,
  );
  const fleet = await heldFleet(clients.manager, SMALL).read();
  expect(fleet).toMatchObject({ whole: true, total: 19, access: null });
  expect(isGone(fleet, { id: '007' }, Date.now())).toBe(false);

  mend();
  const known = await heldFleet(clients.manager).read();
  const gone = [{ id: '007' }, { id: '003', name: 'old-db' }];
  const links = [
    ...gone,
    { id: '003', name: 'db-1' },
    { id: '000' },
    { id: '5000' },
  ];
  expect(links.filter(link => isGone(known, link, Date.now()))).toEqual(gone);
  expect(
    links.filter(link => isGone(known, link, Date.now() + 6 * MINUTE)),
  ).toEqual([]);
});

test('an account with no role is refused, and not shown an empty fleet', async () => {
  const { clients } = await start({
    setup: { manager: LOGINS.manager.noRole },
  });
  const { steps, read } = heldFleet(clients.manager);
  await expect(read()).rejects.toMatchObject({
    failure: { kind: 'forbidden', subject: 'agents' },
  });
  expect(steps).toEqual([]);
});
