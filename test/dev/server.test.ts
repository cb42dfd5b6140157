import { startServer } from '../../dev/servers/server';
import { forThisTest } from '../support/cleanUp';
import { exchange } from '../support/exchange';

const echo = options =>
  forThisTest(
    startServer(({ path }) => ({ status: 200, body: { path } }), options),
  );

test('logs each request, and serves only below its sub-path', async () => {
  const { url, log } = await echo({ subPath: '/wazuh', plainHttp: true });
  const request = { method: 'POST', headers: { 'X-Team': 'blue' }, body: '塔' };

  expect(await exchange(`${url}/a?q=id%3E1`, request)).toMatchObject({
    body: '{"path":"/a"}',
  });
  expect(log[0]).toMatchObject({ ...request, headers: { 'x-team': 'blue' } });
  expect(log[0].query.get('q')).toBe('id>1');
  expect(await exchange(`${url}-other/a`)).toMatchObject({ status: 404 });
});

test('changes its certificate while it runs', async () => {
  const server = await echo();
  expect(await exchange(server.url)).toMatchObject({ status: 200 });
  server.setCertificate('selfSigned');
  expect(await exchange(server.url)).toMatchObject({ failure: 'untrusted' });
  await server.stop();
  expect(await exchange(server.url)).toMatchObject({ failure: 'refused' });
});

test('can demand a client certificate', async () => {
  const { url } = await echo({ clientCertificate: 'required' });
  expect(await exchange(url)).toMatchObject({ failure: 'client_certificate' });
});

test.each([
  ['drop', { failure: 'dropped' }, {}],
  ['cutOff', { failure: 'dropped' }, {}],
  ['stall', { failure: 'timeout' }, { timeoutMs: 300 }],
  ['stallBody', { failure: 'stalled' }, { timeoutMs: 300 }],
  ['malformed', { status: 200, body: '{"path":' }, {}],
  [{ status: 502, body: 'No' }, { status: 502, body: 'No' }, {}],
])(
  'the fault %j hits only matching requests',
  async (fault, outcome, limits) => {
    const { url, faults } = await echo();
    faults.always(fault, 'q=id>7');
    expect(await exchange(`${url}/list?q=id%3E7`, limits)).toMatchObject(
      outcome,
    );
    expect(await exchange(`${url}/list`)).toMatchObject({
      body: '{"path":"/list"}',
    });
  },
);

test('queued faults are used once each, in order', async () => {
  const { url, faults } = await echo();
  faults.once({ status: 429, body: '' });
  faults.once({ status: 503, body: '' });
  for (const status of [429, 503, 200]) {
    expect(await exchange(url)).toMatchObject({ status });
  }
});

test('a held request is answered on release', async () => {
  const { url, faults } = await echo();
  const release = faults.hold('/slow');
  const slow = exchange(`${url}/slow`);
  expect((await Promise.race([slow, exchange(`${url}/quick`)])).body).toContain(
    'quick',
  );
  release();
  expect((await slow).body).toContain('slow');
});
