import fc from 'fast-check';
import { bareClients } from '../../dev/bareClients';
import { makeAgent } from '../../dev/environment/agent';
import { LOGINS } from '../../dev/logins';
import { findOutages } from '../../src/rules/hosts/outages';
import { FLEET_SIZES, readFleet } from '../../src/services/workflows/fleet';
import { startClients } from '../support/harness';
import { DAY, MINUTE, valuesOf } from './agents';

const SMALL = {
  ...FLEET_SIZES,
  latestDrops: 3,
  firstPage: 4,
  page: 8,
  smallestPage: 1,
};

const idsOn = manager => manager.state.agents.map(({ id }) => id);

function reading(client, options = {}) {
  const steps = [];
  return {
    steps,
    done: readFleet(client, {
      onProgress: step => steps.push(step),
      ...options,
    }),
  };
}

test('ten thousand hosts take at most ten requests, and the latest drop is on the first screen', async () => {
  const { clients, manager } = await startClients({
    fleetSize: 10_000,
    alerts: 0,
    findings: 0,
  });
  manager.state.agents.push(
    makeAgent({ id: '99999', status: 'disconnected', silentForMs: MINUTE }),
  );
  const { steps, done } = reading(clients.manager);
  const fleet = await done;

  expect(valuesOf(fleet.hosts)).toEqual(idsOn(manager));
  expect(fleet).toMatchObject({
    whole: true,
    total: 10_001,
    counts: { total: 10_001 },
  });
  expect(manager.log.length).toBeLessThanOrEqual(10);
  expect(steps[0]).toMatchObject({ whole: false, total: 10_001 });
  expect(valuesOf(steps[0].hosts)).toContain('99999');
});

test('hosts that come and go between pages cause no repeat and no loss', async () => {
  const { manager, device, session, setup } = await startClients({
    agents: [],
    alerts: 0,
    findings: 0,
  });
  manager.state.requestsPerMinute = Infinity;
  const serials = fc.uniqueArray(fc.integer({ min: 980, max: 1020 }), {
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
        for (const [turn, enrolled] of fleets.entries()) {
          const left = enrolled
            .filter(serial => serial > (expected.at(-1) ?? 0))
            .sort((a, b) => a - b);
          expected.push(...left.splice(0, turn < 2 ? 4 : 8));
          if (left.length === 0) {
            break;
          }
        }

        const steps = [];
        enrol(fleets[0]);
        const client = bareClients(device, setup(), session).clients.manager;
        const fleet = await readFleet(client, {
          sizes: SMALL,
          onProgress: step =>
            enrol(fleets[steps.push(valuesOf(step.hosts).map(Number))]),
        });

        expect(steps.at(-1)).toEqual(expected);
        expect(fleet).toMatchObject({ whole: true, total: expected.length });
        steps.forEach(step =>
          expect(step).toEqual([...new Set(step)].sort((a, b) => a - b)),
        );
      },
    ),
    { seed: 4, numRuns: 40 },
  );
});

test('a read that failed goes on from where it stopped, unless its rows have aged', async () => {
  const { clients, manager } = await startClients({ fleetSize: 20 });
  manager.faults.once(
    { status: 500, body: { title: 'Timeout', error: 3021 } },
    'id>008',
  );
  const { steps, done } = reading(clients.manager, { sizes: SMALL });
  await expect(done).rejects.toMatchObject({
    failure: { kind: 'serverTimeout' },
  });
  const resume = steps.at(-1);
  expect(resume).toMatchObject({ whole: false, next: { read: 8 } });

  manager.log.length = 0;
  const fleet = await reading(clients.manager, { sizes: SMALL, resume }).done;
  expect(valuesOf(fleet.hosts)).toEqual(idsOn(manager));
  expect(Object.fromEntries(manager.log[0].query)).toMatchObject({
    q: 'id>008',
    limit: '2',
  });
  expect(manager.requests('id!=000')).toHaveLength(0);

  await reading(clients.manager, {
    resume: { ...resume, fetchedAt: Date.now() - DAY },
  }).done;
  expect(manager.requests('id!=000')).toHaveLength(1);
});

test.each([
  [14, true],
  [15, false],
])(
  'with room for 14 hosts, a fleet of %i is whole: %s',
  async (fleetSize, whole) => {
    const { clients } = await startClients({ fleetSize });
    const fleet = await reading(clients.manager, {
      sizes: { ...SMALL, most: 14 },
    }).done;

    expect(fleet).toMatchObject({ whole, total: fleetSize, next: undefined });
    expect(fleet.hosts).toHaveLength(14);
  },
);

test.each([
  [[30, 30, 30], 3, 3],
  [[30, 30, 30, 90, 91], 3, 3],
  [[30, 30, 30, 31, 32], undefined, 5],
])(
  'drops %j minutes ago count as %s on the first screen and %i in the end',
  async (minutes, first, last) => {
    const dropped = minutes.map(ago => ({
      status: 'disconnected',
      silentForMs: ago * MINUTE,
    }));
    const { clients } = await startClients({
      agents: [...Array(6).fill({}), ...dropped],
    });
    const { steps, done } = reading(clients.manager, {
      sizes: { ...SMALL, latestDrops: 4 },
    });

    expect(findOutages(await done)[0].ids.size).toBe(last);
    expect(findOutages(steps[0])[0]?.ids.size).toBe(first);
  },
);

test('an account with no role is refused, and not shown an empty fleet', async () => {
  const { clients } = await startClients({
    setup: { manager: LOGINS.manager.noRole },
  });
  const { steps, done } = reading(clients.manager);

  await expect(done).rejects.toMatchObject({
    failure: { kind: 'forbidden', subject: 'agents' },
  });
  expect(steps).toEqual([]);
});
