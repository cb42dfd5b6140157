import fc from 'fast-check';
import { bareClients } from '../../dev/bareClients';
import { makeAgent } from '../../dev/environment/agent';
import { listFleet } from '../../dev/environment/fleet';
import { LOGINS } from '../../dev/logins';
import { FLEET_SIZES } from '../../src/services/workflows/fleet';
import { startClients } from '../support/harness';
import { DAY, MINUTE } from './agents';
import { heldFleet, NO_DOCUMENTS } from './fleetReading';

const SIZES = { ...FLEET_SIZES, large: 5 };
const FULL_READ = 'q=id!=000&sort=id';

/** What each event makes of an agent. A drop can be dated long before the last read. */
const EVENTS = {
  drops: () => ({ status: 'disconnected', silentForMs: 15 * MINUTE }),
  droppedLongAgo: () => ({ status: 'disconnected', silentForMs: 2 * DAY }),
  stops: () => ({ status: 'disconnected', statusCode: 3, silentForMs: 0 }),
  isRefused: () => ({ status: 'disconnected', statusCode: 1, silentForMs: 0 }),
  returns: () => ({}),
  starts: () => ({ status: 'pending' }),
  goesQuiet: () => ({ lastKeepAlive: Date.now() - 9 * MINUTE }),
  isEnrolled: () => ({ name: 'new', enrolledAt: Date.now() }),
  isEnrolledUnseen: () => ({
    name: 'spare',
    enrolledAt: Date.now(),
    status: 'never_connected',
  }),
  isDeleted: () => undefined,
};

function happen({ state }, serial, event) {
  const was = state.agents.find(({ id }) => Number(id) === serial);
  const possible = was
    ? event !== 'droppedLongAgo' || was.status === 'active'
    : event.startsWith('isEnrolled');
  const sketch = EVENTS[event]();
  if (possible) {
    state.agents = state.agents
      .filter(agent => agent !== was)
      .concat(
        sketch
          ? makeAgent(
              { name: was?.name, groups: ['web'], ...sketch },
              { serial, version: state.version },
            )
          : [],
      );
  }
}

const statusesOf = ({ hosts }) =>
  hosts.map(
    ({
      attention,
      agent: { id, name, status, reason, lastKeepAlive, disconnectedAt },
    }) => ({
      id,
      name,
      status,
      reason,
      attention,
      disconnectedAt,
      lastKeepAlive:
        attention === 'active' || attention === 'pending'
          ? 'recent'
          : lastKeepAlive,
    }),
  );

test.each([
  ['4.4.5', 'readonly'],
  ['4.14.7', 'oneGroup'],
  ['5.0.0', 'readonly'],
])(
  'on %s, for the %s account, a refresh by changes equals a full read and never needs one',
  async (version, login) => {
    const { manager, device, session, setup } = await startClients({
      ...NO_DOCUMENTS,
      agents: [],
      version,
    });
    manager.state.requestsPerMinute = Infinity;
    const client = () =>
      bareClients(device, setup({ manager: LOGINS.manager[login] }), session)
        .clients.manager;
    const round = fc.uniqueArray(
      fc.tuple(
        fc.integer({ min: 1, max: 18 }),
        fc.constantFrom(...Object.keys(EVENTS)),
      ),
      {
        maxLength: 8,
        selector: ([serial]) => serial,
      },
    );

    await fc.assert(
      fc.asyncProperty(
        fc.array(round, { minLength: 3, maxLength: 3 }),
        async rounds => {
          manager.state.agents = listFleet(
            Array.from({ length: 15 }, (_, place) => ({
              groups: ['web'],
              status: place % 3 ? 'active' : 'disconnected',
            })),
            { version },
          );
          const { read } = heldFleet(client(), SIZES);
          await read();
          for (const events of rounds) {
            events.forEach(([serial, event]) => happen(manager, serial, event));
            manager.log.length = 0;
            const refreshed = await read();
            expect(manager.requests(FULL_READ)).toEqual([]);
            expect(manager.requests('/agents').length).toBeLessThanOrEqual(5);
            expect(statusesOf(refreshed)).toEqual(
              statusesOf(await heldFleet(client()).read()),
            );
          }
        },
      ),
      { seed: 14, numRuns: 25 },
    );
  },
);

async function startLarge(sizes = SIZES) {
  const started = await startClients({
    ...NO_DOCUMENTS,
    agents: Array(12).fill({}),
  });
  const fleet = heldFleet(started.clients.manager, sizes);
  await fleet.read();
  started.manager.log.length = 0;
  return { ...started, ...fleet };
}

test('a host that drops between two of the replies is not left active', async () => {
  const { manager, read } = await startLarge();
  manager.faults.once({ delayMs: 0 }, ({ query }) => {
    const isLast = query.get('select') === 'id';
    if (isLast) {
      happen(manager, 2, 'drops');
    }
    return isLast;
  });
  expect((await read()).hosts[1].agent.status).toBe('disconnected');
});

test('when more has changed than one reply should hold, it reads the pages', async () => {
  const { manager, read } = await startLarge({ ...SIZES, page: 8 });
  manager.state.agents.forEach(({ id }) =>
    happen(manager, Number(id), 'drops'),
  );
  expect((await read()).hosts.map(({ attention }) => attention)).toEqual(
    Array(12).fill('dropped'),
  );
  expect(manager.requests(FULL_READ)).toHaveLength(1);
});

test('a host that appears unexplained, as when a role is widened, leads to a full read', async () => {
  const { manager, read } = await startLarge();
  const [hidden] = manager.state.agents.splice(3, 1);
  await read();
  manager.state.agents.push(hidden);
  expect((await read()).total).toBe(12);
});

test('a role that is narrowed or removed is not taken for hosts that were deleted', async () => {
  const { manager, read, steps } = await startLarge();
  const { policies } = manager.state.accounts.readonly;
  policies['agent:read']['agent:id:002'] = 'deny';
  expect(await read()).toMatchObject({ total: 11, access: { agents: 'some' } });
  delete policies['agent:read'];
  await expect(read()).rejects.toThrow('forbidden');
  expect(
    steps.filter(({ total, access }) => total < 12 && access?.agents === 'all'),
  ).toEqual([]);
});
