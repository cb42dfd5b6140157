import { jwtDecode } from 'jwt-decode';
import { seedFleet } from '../../dev/environment/fleet';
import { LOGINS } from '../../dev/logins';
import { createManagerStandIn, LOGIN_PATH } from '../../dev/servers/manager';

function managerWith(initial = {}, account = LOGINS.manager.readonly) {
  const manager = createManagerStandIn({ agents: seedFleet(), ...initial });
  const ask = (method, target, authorization) => {
    const { pathname: path, searchParams: query } = new URL(
      target,
      'https://manager',
    );
    return manager.handle({
      method,
      path,
      query,
      headers: { authorization },
      body: '',
    });
  };
  const logIn = ({ username, password } = account, encoding = 'latin1') => {
    const basic = Buffer.from(`${username}:${password}`, encoding);
    return ask('POST', LOGIN_PATH, `Basic ${basic.toString('base64')}`);
  };
  const { token } = logIn().body.data;
  const get = target => ask('GET', target, `Bearer ${token}`);
  const items = target => get(target).body.data.affected_items;
  return { ...manager, logIn, token, get, items };
}

afterEach(() => jest.useRealTimers());

test('a seeded fleet repeats itself, and has every status and reason', () => {
  const fleet = seedFleet({ size: 2000, now: 1e12 });
  const distinct = field => new Set(fleet.map(agent => agent[field])).size;
  expect(seedFleet({ size: 2000, now: 1e12 })).toEqual(fleet);
  expect(['id', 'name', 'status', 'statusCode'].map(distinct)).toEqual([
    2000, 2000, 4, 6,
  ]);
  expect(seedFleet().at(-1).id).toHaveLength(4);
});

test('lists agent 000 but leaves it out of the summary', () => {
  const { get, items } = managerWith();
  expect(items('/agents')).toHaveLength(49);
  expect(get('/agents/summary/status').body.data.connection.total).toBe(48);
  expect(items('/agents?q=id!=000;id<4&select=name&sort=-id&offset=1')).toEqual(
    [
      { id: '002', name: 'web-2' },
      { id: '001', name: 'web-1' },
    ],
  );
});

test('keep-alives of active hosts follow the clock, and others stay', () => {
  jest.useFakeTimers();
  const { items } = managerWith();
  const times = () =>
    items('/agents?agents_list=001,003').map(agent =>
      Date.parse(agent.lastKeepAlive),
    );
  const [active, disconnected] = times();
  jest.advanceTimersByTime(600_000);
  expect(times()).toEqual([active + 600_000, disconnected]);
});

test('a token lasts from nbf to exp, on the clock of the date header', () => {
  jest.useFakeTimers();
  const { get, token } = managerWith({
    clockOffsetMs: 7_200_000,
    tokenLifetimeSeconds: 30,
  });
  const { nbf, exp } = jwtDecode(token);
  expect(nbf).toBe(Math.floor(Date.now() / 1000) + 7200);
  expect(Date.parse(get('/').headers.date)).toBe(nbf * 1000);
  expect([exp - nbf, get('/').status]).toEqual([30, 200]);
  jest.advanceTimersByTime(30_000);
  expect(get('/').status).toBe(401);
});

test('reads a login as Latin-1, and blocks after fifty failures', () => {
  const { logIn, get } = managerWith({}, LOGINS.manager.accented);
  for (let attempt = 0; attempt < 50; attempt++) {
    expect(logIn(LOGINS.manager.accented, 'utf8').status).toBe(401);
  }
  expect(logIn().body.error).toBe(6000);
  expect(get('/').status).toBe(200);
});

test('refuses request 301 of a minute', () => {
  jest.useFakeTimers();
  const { get } = managerWith();
  const statuses = Array.from({ length: 300 }, () => get('/').status);
  expect(statuses.indexOf(429)).toBe(299);
  jest.advanceTimersByTime(60_000);
  expect(get('/').status).toBe(200);
});

test.each([
  ['4.6.0', '/agents?select=status_code', 400],
  ['4.7.0', '/agents?select=status_code', 200],
  ['4.14.7', '/syscollector/001/os?limit=1', 400],
  ['4.14.7', '/syscollector/004/os?select=sysname', 400],
  ['4.14.7', '/cluster/local/info', 400],
  ['5.0.0', '/agents?select=node_name', 400],
  ['5.0.0', '/manager/status', 404],
  ['5.0.0', '/cluster/node01/status', 200],
])('version %s answers %s with %i', (version, target, status) => {
  expect(managerWith({ version }).get(target).status).toBe(status);
});

test('inventory can be long, not scanned or without a database', () => {
  const { get, items } = managerWith();
  expect(items('/syscollector/001/packages')).toHaveLength(500);
  expect(items('/syscollector/001/packages?offset=1000')).toHaveLength(212);
  expect(items('/syscollector/006/packages')).toEqual([]);
  expect(get('/syscollector/008/packages').body.error).toBe(2007);
});

test('an account sees only what its role allows', () => {
  const { get, items } = managerWith({}, LOGINS.manager.oneGroup);
  const groups = new Set(items('/agents').map(({ group }) => group.join()));
  expect(groups).toEqual(new Set(['default,web']));
  expect(get('/agents?agents_list=003').status).toBe(403);
  expect(managerWith({}, LOGINS.manager.noRole).items('/agents')).toEqual([]);
});
