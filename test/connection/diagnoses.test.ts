import { LOGINS } from '../../dev/logins';
import { diagnostics } from '../../src/screens/connection/diagnostics';
import { testConnection } from '../../src/services/workflows/connection/testConnection';
import { startConnected } from '../support/harness';
import { bench, t } from './bench';

const withLogin = server =>
  server.log.filter(({ headers }) => headers.authorization);
const html = { 'content-type': 'text/html' };

test('a sound connection passes every step, and stores nothing', async () => {
  const { check, controls } = await bench();
  expect(await check('manager')).toMatchObject({
    passed: [
      'reach',
      'certificate',
      'service',
      'signIn',
      'version',
      'read',
      'data',
    ],
    notes: [],
    report: { failure: undefined, running: false },
  });
  expect((await check('indexer')).report.passedSteps.at(-1)).toEqual({
    step: 'data',
    found: ['alerts', 'vulnerabilities'],
    unread: [],
  });
  expect(await controls.keychainItems()).toEqual({});
});

test('accented passwords go out in the encoding that each server decodes', async () => {
  const { check } = await bench();
  expect((await check('manager', LOGINS.manager.accented)).passed).toContain(
    'data',
  );
  expect((await check('indexer', LOGINS.indexer.accented)).passed).toContain(
    'data',
  );
});

test('a proxy gets its sub-path and its headers on every request', async () => {
  const { check, manager, indexer } = await bench({
    manager: { subPath: '/Wazuh/api' },
  });
  const { passed } = await check('manager', {
    headers: [{ name: 'X-Access', value: 'a b=c' }],
  });
  await check('indexer');
  expect(passed).toContain('data');
  expect(
    new Set(manager.log.map(({ headers }) => headers['x-access'])),
  ).toEqual(new Set(['a b=c']));
  expect(indexer.log.some(({ headers }) => headers['x-access'])).toBe(false);
});

test.each([
  [{ transportFailure: 'dns' }, 'Name not found', /spelling/],
  [{ transportFailure: 'timeout' }, 'Timed out', /firewall/],
  [
    { transportFailure: 'timeout', network: 'cellular' },
    'Timed out',
    /Is your VPN on\?/,
  ],
  [
    { transportFailure: 'local_network_denied' },
    'Local network access is off',
    /system settings/,
  ],
  [
    { transportFailure: 'bad_name' },
    'Android cannot use this name',
    /underscore.*IP address/,
  ],
  [{ network: 'none' }, 'You are offline', /no network/],
])(
  'a device in the state %j is told "%s"',
  async (conditions, title, remedy) => {
    const { check, controls } = await bench();
    controls.set(conditions);
    expect(await check('manager')).toMatchObject({
      passed: [],
      title,
      body: expect.stringMatching(remedy),
    });
  },
);

test('a refusal names the port, the service and the loopback default, the likeliest first', async () => {
  const { check, stop, setup } = await bench();
  await stop();
  expect(await check('manager')).toMatchObject({
    title: 'Connection refused',
    body: expect.stringMatching(/55000.*Wazuh 5/),
  });
  expect((await check('indexer')).body).toMatch(
    /127\.0\.0\.1.*wazuh-indexer is running/,
  );
  expect((await check('indexer', {}, { saved: setup() })).body).toMatch(
    /^Check that wazuh-indexer is running.*9200.*127\.0\.0\.1/,
  );
});

test.each([
  [
    'selfSigned',
    /self-signed\. It was issued for localhost, not 127\.0\.0\.1\. That is usual on a stock install/,
  ],
  ['expired', /expired on/],
  ['wrongName', /issued for .*, not 127\.0\.0\.1/],
])(
  'a %s certificate is explained, gets no request, and works once pinned',
  async (certificate, why) => {
    const { check, manager, certificates } = await bench({
      manager: { certificate },
    });
    expect(
      await check('manager', {
        headers: [{ name: 'X-Access', value: 'secret' }],
      }),
    ).toMatchObject({
      passed: ['reach'],
      title: 'Untrusted certificate',
      body: expect.stringMatching(why),
    });
    expect(manager.log).toEqual([]);
    expect(
      (await check('manager', { pins: [certificates[certificate].sha256] }))
        .passed,
    ).toContain('data');
  },
);

test('a changed certificate stops requests, even one that the system would trust', async () => {
  const { check, manager, certificates } = await bench();
  const pins = [certificates.selfSigned.sha256];
  const { title, report } = await check('manager', { pins });
  expect(title).toBe('Certificate changed');
  expect(report.failure.certificate.sha256).toBe(certificates.trusted.sha256);
  expect(manager.log).toEqual([]);
});

test('http on a TLS port, and https on a plain one, are told apart', async () => {
  const { check, manager, indexer } = await bench({
    indexer: { plainHttp: true },
  });
  expect(
    (await check('manager', { url: manager.url.replace('https', 'http') }))
      .title,
  ).toBe('This port expects https');
  expect(
    (await check('indexer', { url: indexer.url.replace('http', 'https') }))
      .title,
  ).toBe('This port does not speak https');
  expect((await check('indexer')).report.passedSteps).toContainEqual({
    step: 'certificate',
    protection: 'plain',
  });
});

test('swapped addresses are recognised before any password is sent', async () => {
  const { check, manager, indexer } = await bench();
  expect(await check('manager', { url: indexer.url })).toMatchObject({
    passed: ['reach', 'certificate'],
    title: 'This is the indexer’s address',
  });
  expect((await check('indexer', { url: manager.url })).title).toBe(
    'This is the manager’s address',
  );
  expect([...withLogin(manager), ...withLogin(indexer)]).toEqual([]);
});

test('testing the indexer never signs in to a manager address that was not checked', async () => {
  const { check, manager } = await bench();
  expect((await check('indexer')).passed).toContain('data');
  expect(manager.log).toEqual([]);
});

test.each([
  [
    'This is the web dashboard',
    {
      status: 302,
      headers: { location: '/app/login?', 'osd-name': 'wazuh' },
      body: '',
    },
  ],
  [
    'This is the web dashboard',
    {
      status: 401,
      headers: { 'osd-name': 'wazuh' },
      body: { statusCode: 401 },
    },
  ],
  [
    'Redirected elsewhere',
    {
      status: 302,
      headers: { location: 'https://sso.example/in?token=abc' },
      body: '',
    },
  ],
  [
    'A web page or proxy answered',
    { status: 200, headers: html, body: '<form>Sign in</form>' },
  ],
  [
    'A proxy wants its own login',
    {
      status: 401,
      headers: { ...html, 'www-authenticate': 'Basic realm="Wazuh"' },
      body: '<h1>401 Authorization Required</h1>',
    },
  ],
  [
    'A web page or proxy answered',
    { status: 401, body: { title: 'Unauthorized', detail: 'Missing API key' } },
  ],
  [
    'A web page or proxy answered',
    {
      status: 401,
      body: {
        type: 'about:blank',
        status: 401,
        title: 'Unauthorized',
        detail: 'No authorization token provided',
      },
    },
  ],
  [
    'Client certificate rejected',
    { status: 400, headers: html, body: 'The SSL certificate error' },
  ],
  [
    'A proxy wants its own login',
    {
      status: 401,
      headers: { 'www-authenticate': 'Basic realm="Staff"' },
      body: '',
    },
  ],
  [
    'A web page or proxy answered',
    { status: 403, body: { message: 'Forbidden' } },
  ],
  [
    'This port expects https',
    {
      status: 400,
      headers: html,
      body: 'The plain HTTP request was sent to HTTPS port',
    },
  ],
  [
    'Client certificate required',
    {
      status: 400,
      headers: html,
      body: 'No required SSL certificate was sent',
    },
  ],
  [
    'The proxy cannot reach the manager',
    { status: 502, headers: html, body: 'Bad Gateway' },
  ],
  [
    'The proxy cannot reach the manager',
    { status: 530, body: 'error code: 1033' },
  ],
  ['A web page or proxy answered', { status: 401, body: 'Unauthorized' }],
  [
    'Not a Wazuh manager',
    { status: 404, body: { title: 'Not Found', detail: '404: Not Found' } },
  ],
  ['Not a Wazuh manager', { status: 200, body: { hello: 'world' } }],
])(
  '"%s" is said of a stranger, which gets no password (%#)',
  async (title, reply) => {
    const { check, manager } = await bench();
    manager.faults.always(reply);
    const result = await check('manager');
    expect(result.title).toBe(title);
    expect(result.body).not.toContain('token=abc');
    expect(withLogin(manager)).toEqual([]);
  },
);

test.each([
  [
    { reject: 'everything' },
    'Credentials rejected',
    /separate from web dashboard users/,
  ],
  [{ addressBlocked: true }, 'This address is blocked', /5 minutes/],
  [
    { requestsPerMinute: 0 },
    'Too many requests',
    /all its users share.*Try again in 60 s/,
  ],
  [
    { requestsPerMinute: 0, version: '5.0.0' },
    'Too many requests',
    /for your network address/,
  ],
  [
    { addressBlocked: true, version: '4.4.0' },
    'This address is blocked',
    /5 minutes/,
  ],
  [
    { daemons: { analysisd: 'stopped', db: 'failed' } },
    'Manager daemons are down',
    /wazuh-analysisd is stopped\. wazuh-db is in a failed state/,
  ],
  [{ timingOut: true }, 'The manager is too busy', /Try again/],
])('a manager in the state %j gives "%s"', async (state, title, remedy) => {
  const { check, manager } = await bench();
  Object.assign(manager.state, state);
  expect(await check('manager')).toMatchObject({
    title,
    body: expect.stringMatching(remedy),
  });
  expect(manager.requests('/authenticate').length).toBeLessThanOrEqual(1);
});

test('a manager from before the POST login is too old', async () => {
  const { check, manager } = await bench();
  manager.faults.always(
    { status: 405, body: { title: 'Method Not Allowed' } },
    '/authenticate',
  );
  expect((await check('manager')).title).toBe('This Wazuh is too old');
});

test('an account without rights fails, although the manager answers it with 200', async () => {
  const { check } = await bench();
  expect((await check('manager', LOGINS.manager.noRole)).title).toBe(
    'No permission to read agents',
  );
  expect((await check('indexer', LOGINS.indexer.noRole)).title).toBe(
    'No permission to read alerts',
  );
  expect((await check('indexer', { password: 'wrong' })).title).toBe(
    'Credentials rejected',
  );
});

test.each([
  [
    'manager',
    LOGINS.manager.administrator,
    {},
    ['This account can make changes'],
  ],
  [
    'manager',
    LOGINS.manager.oneGroup,
    {},
    [
      'This account sees only some hosts',
      'No permission to read inventory',
      'No permission to read health',
    ],
  ],
  ['manager', {}, { version: '5.0.0' }, []],
  [
    'manager',
    {},
    { daemons: { logcollector: 'failed' } },
    ['Not every daemon is ready'],
  ],
  ['manager', {}, { version: '4.4.0' }, ['This Wazuh is too old']],
  [
    'indexer',
    LOGINS.indexer.searchOnly,
    {},
    ['No permission to read cluster health'],
  ],
  [
    'indexer',
    {},
    { missingIndex: { alerts: true, vulnerabilities: true } },
    ['No alerts index', 'No vulnerability index'],
  ],
])('the %s passes with a note (%#)', async (name, login, state, notes) => {
  const servers = await bench();
  Object.assign(servers[name].state, state);
  expect(await servers.check(name, login)).toMatchObject({
    notes,
    report: { failure: undefined },
  });
});

test('a saved token cannot pass a wrong password', async () => {
  const { runtime, setup } = await startConnected({
    fleetSize: 3,
    alerts: 0,
    findings: 0,
  });
  await runtime.clients.withManager(manager => manager.agentCounts());
  const report = await testConnection(
    runtime,
    setup({ manager: { password: 'wrong' } }),
  ).run('manager', () => {});
  expect(report.failure.kind).toBe('credentialsRejected');
  await expect(
    runtime.clients.withManager(manager => manager.agentCounts()),
  ).resolves.toMatchObject({ total: 3 });
});

test('diagnostics hold the steps and no secret', async () => {
  const { runtime, setup, manager } = await bench();
  const values = setup({
    manager: { headers: [{ name: 'X-Access', value: 'proxy-secret' }] },
    indexer: { password: 'mistyped' },
  });
  const { run, session } = testConnection(runtime, values);
  const text = diagnostics(t, 'ios', values, {
    manager: await run('manager', () => {}),
    indexer: await run('indexer', () => {}),
  });

  expect(text).toContain(`Manager: ${manager.url}\n  passed: Reached in`);
  expect(text).toMatch(
    /FAILED: Credentials rejected.*\n {2}not run: Check permissions/,
  );
  for (const secret of [
    'proxy-secret',
    'mistyped',
    ...Object.values(LOGINS.manager.readonly),
    session().token.value,
  ]) {
    expect(text).not.toContain(secret);
  }
});
