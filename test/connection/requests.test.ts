import fc from 'fast-check';
import { isAllowed } from '../../src/services/wazuh/http/allowList';
import { createHttp } from '../../src/services/wazuh/http/createHttp';
import { createRateLimiter } from '../../src/services/wazuh/manager/rateLimiter';
import { startClients } from '../support/harness';

const small = { fleetSize: 3, alerts: 0, passedSteps: 0 };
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
        'POST /wazuh-a,.opendistro_security/_search',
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
    [{ status: 403, body: 'Forbidden' }, 'signInPage'],
  ])('%j is reported as %s without one', async (fault, kind) => {
    const { clients, manager } = await startClients(small);
    manager.faults.always(fault, '/agents');
    await expect(clients.manager.agentCounts()).rejects.toMatchObject(
      failure(kind),
    );
    expect(manager.log).toHaveLength(2);
  });

  test('each attempt gets 15 seconds and 32 MB', async () => {
    const { clients, device, controls } = await startClients(small);
    const request = jest.spyOn(device.transport, 'request');
    controls.set({ transportFailure: 'timeout' });
    await expect(clients.indexer.health()).rejects.toMatchObject(
      failure('timeout'),
    );
    const limits = { timeoutMs: 15_000, maxBytes: 32 * 2 ** 20 };
    expect(request.mock.calls).toMatchObject([[limits], [limits]]);
  });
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

  test('sends nothing after a 429, for longer each time, until a request succeeds', async () => {
    const pace = createRateLimiter();
    const attempt = jest.fn(async () => ({ status: 429 }));
    for (const waitSeconds of [15, 30, 60, 60]) {
      await expect(pace(attempt)).rejects.toMatchObject({
        failure: { waitSeconds },
      });
      jest.advanceTimersByTime(waitSeconds * 1000 - 1);
      await expect(pace(attempt)).rejects.toMatchObject({
        failure: { waitSeconds: 1 },
      });
      jest.advanceTimersByTime(1);
    }
    expect(attempt).toHaveBeenCalledTimes(4);
    await pace(async () => ({ status: 200 }));
    await expect(pace(attempt)).rejects.toMatchObject({
      failure: { waitSeconds: 15 },
    });
  });
});
