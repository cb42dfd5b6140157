import fc from 'fast-check';
import { isAllowed } from '../../src/services/wazuh/http/allowList';
import { createHttp } from '../../src/services/wazuh/http/createHttp';
import { createRateLimiter } from '../../src/services/wazuh/manager/rateLimiter';
import { startClients, startConnected } from '../support/harness';

const small = { fleetSize: 3, alerts: 0, findings: 0 };
const failure = kind => ({ failure: { kind } });

describe('the allow-list', () => {
  test('keeps everything else from reaching the server', async () => {
    const { device, setup, manager, indexer } = await startClients(small);
    const refused = {
      manager: [
        'DELETE /agents',
        'PUT /agents',
        'POST /agents',
        'PUT /manager/restart',
        'GET /agents/001/key',
        'GET /manager/configuration',
        'POST /security/user/authenticate/run_as',
        'GET /cluster/../status',
        'GET /agents?x=1',
      ],
      indexer: [
        'DELETE /wazuh-alerts-*',
        'POST /wazuh-alerts-*/_delete_by_query',
        'POST /_bulk',
        'POST /wazuh-a/_doc/_search',
      ],
    };
    for (const [endpoint, requests] of Object.entries(refused)) {
      const { send } = createHttp({
        endpoint,
        server: setup()[endpoint],
        device,
      });
      for (const [method, path] of requests.map(line => line.split(' '))) {
        await expect(send({ method, path })).rejects.toMatchObject(
          failure('notAllowed'),
        );
      }
    }
    expect([...manager.log, ...indexer.log]).toEqual([]);
  });

  test('lets no name from a server leave its place in a path', () => {
    const piece = fc.constantFrom(
      '001',
      'a',
      '.',
      '..',
      '/',
      '\\',
      '?',
      '#',
      '%2e',
      '%2F',
      ';',
      '\n',
      ' ',
      '*',
      ',',
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 4 }), pieces => {
        const name = pieces.join('');
        const places = [
          ['manager', 'GET', `/syscollector/${name}/os`, 3],
          ['manager', 'GET', `/cluster/${name}/status`, 3],
          ['indexer', 'POST', `/wazuh-${name}/_search`, 2],
        ].filter(([endpoint, method, path]) =>
          isAllowed(endpoint, method, path),
        );
        for (const [, , path, depth] of places) {
          expect(new URL(path, 'https://server').pathname).toBe(path);
          expect(decodeURIComponent(path).match(/\//g)).toHaveLength(depth);
        }
      }),
      { seed: 7, numRuns: 2000 },
    );
  });
});

describe('retries', () => {
  test.each([
    'drop',
    'cutOff',
    { status: 502, body: '' },
    { status: 503, body: '' },
    { status: 504, body: '' },
  ])('%j is tried once more, and only once', async fault => {
    const { clients, indexer } = await startClients(small);
    indexer.faults.always(fault);
    await expect(clients.indexer.health()).rejects.toMatchObject(
      failure(fault.status ? 'gateway' : 'dropped'),
    );
    expect(indexer.log).toHaveLength(2);

    indexer.faults.clear();
    indexer.faults.once(fault);
    await expect(clients.indexer.health()).resolves.toMatchObject({
      status: 'green',
    });
  });

  test.each([
    ['malformed', 'malformed'],
    [
      { status: 200, body: { data: { connection: { total: 3 } } } },
      'malformed',
    ],
    [{ status: 400, body: { title: 'Bad Request' } }, 'serverError'],
    [{ status: 500, body: { error: 3021 } }, 'serverTimeout'],
    [{ status: 403, body: { error: 4000 } }, 'forbidden'],
    [{ status: 403, body: '' }, 'forbidden'],
    [{ status: 403, body: 'Forbidden' }, 'signInPage'],
  ])('%j is reported as %s without one', async (fault, kind) => {
    const { clients, manager } = await startClients(small);
    manager.faults.always(fault, '/agents');
    await expect(clients.manager.agentCounts()).rejects.toMatchObject(
      failure(kind),
    );
    expect(manager.log).toHaveLength(2);
  });

  test('each attempt gets 15 seconds of silence, 5 minutes and 32 MB', async () => {
    const { clients, device, controls } = await startClients(small);
    const request = jest.spyOn(device.transport, 'request');
    controls.set({ transportFailure: 'timeout' });
    await expect(clients.indexer.health()).rejects.toMatchObject(
      failure('timeout'),
    );
    const limits = {
      timeoutMs: 15_000,
      ceilingMs: 300_000,
      maxBytes: 32 * 2 ** 20,
    };
    expect(request.mock.calls).toMatchObject([[limits], [limits]]);
  });
});

test.each([
  [400, { error: 3022 }, { kind: 'nodeMissing' }],
  [
    500,
    { error: 3012, dapi_errors: { node01: {} } },
    { kind: 'clusterStopped', node: 'node01' },
  ],
])(
  '%i %j is about a node, and leaves the manager in use',
  async (status, body, expected) => {
    const { runtime, manager } = await startConnected(small);
    manager.faults.always({ status, body }, '/agents');

    await expect(
      runtime.clients.withManager(client => client.agentCounts()),
    ).rejects.toMatchObject({ failure: expected });
    expect(runtime.clients.failureAt('manager')).toBeUndefined();
  },
);

test('a reply that reached the ceiling is not asked for again', async () => {
  const { clients, controls } = await startClients(small);
  controls.set({ transportFailure: 'too_slow' });
  await expect(clients.indexer.health()).rejects.toMatchObject(
    failure('tooSlow'),
  );
  expect(controls.observed().requests).toHaveLength(1);
});

test('time spent behind other requests does not count', async () => {
  const { clients, device, indexer } = await startClients(small);
  const { request } = device.transport;
  const inFlight = [0];
  device.transport.request = details => {
    inFlight.push(inFlight.at(-1) + 1);
    return request({ ...details, timeoutMs: 1000 }).finally(() =>
      inFlight.push(inFlight.at(-1) - 1),
    );
  };
  indexer.faults.always({ delayMs: 200 });

  await Promise.all(
    Array.from({ length: 100 }, () => clients.indexer.health()),
  );

  expect([indexer.log.length, Math.max(...inFlight)]).toEqual([100, 16]);
});

test('a reply corrects a system that wrongly reports no network', async () => {
  const { clients, device, controls } = await startClients(small);
  controls.set({ network: 'none' });
  await expect(clients.indexer.health()).rejects.toMatchObject(
    failure('offline'),
  );
  expect(device.network.current()).toBe('none');

  controls.set({ networkMisreported: true });
  await clients.indexer.health();
  expect(device.network.current()).toBe('other');
});

describe("the manager's request budget", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('stays under 60 in any minute, and loses no request', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.nat(80), fc.nat(70_000)), { maxLength: 5 }),
        async bursts => {
          const pace = createRateLimiter();
          const times = [];
          for (const [size, gap] of bursts) {
            for (let each = 0; each < size; each++) {
              pace(async () => ({ status: 200, at: times.push(Date.now()) }));
            }
            await jest.advanceTimersByTimeAsync(gap);
          }
          await jest.runAllTimersAsync();
          expect(times).toHaveLength(
            bursts.reduce((sum, [size]) => sum + size, 0),
          );
          expect(
            times.filter((time, place) => times[place + 59] < time + 60_000),
          ).toEqual([]);
        },
      ),
      { seed: 5, numRuns: 15 },
    ));

  test('after a 429, waiting as told works at once and never exceeds the window, however often the user retried', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 60_000 }),
        fc.array(fc.nat(14_000), { maxLength: 4 }),
        async (leftMs, gaps) => {
          const pace = createRateLimiter();
          const refusedAt = Date.now();
          const attempt = async () => ({
            status: Date.now() < refusedAt + leftMs ? 429 : 200,
            headers: {},
            body: '',
          });
          const toldToWait = () =>
            pace(attempt).then(
              () => 0,
              error => error.failure.waitSeconds * 1000,
            );

          let wait = await toldToWait();
          for (const gap of gaps) {
            jest.advanceTimersByTime(gap);
            wait = await toldToWait();
          }
          jest.advanceTimersByTime(wait);

          expect(await toldToWait()).toBe(0);
          expect(Date.now() - refusedAt).toBeLessThan(61_000);
        },
      ),
      { seed: 5 },
    ));

  test('sends nothing just after a 429, and believes a proxy’s Retry-After', async () => {
    const pace = createRateLimiter();
    const attempt = jest.fn(async () => ({
      status: 429,
      headers: { 'retry-after': '90' },
      body: '',
    }));
    for (const waitSeconds of [90, 81]) {
      await expect(pace(attempt)).rejects.toMatchObject({
        failure: { waitSeconds },
      });
      jest.advanceTimersByTime(9000);
    }
    expect(attempt).toHaveBeenCalledTimes(1);
  });
});
