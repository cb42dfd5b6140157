import fc from 'fast-check';
import { alertDocument } from '../../../dev/environment/alerts';
import { indexerUnderTest, NOW } from '../indexerUnderTest';
import { alertRow, perBand } from '../tallies';

const HOUR = 3_600_000;
const window = { from: NOW - HOUR, to: NOW };
const NEWEST = { field: 'time', dir: 'desc' };
const SIGNS = String.raw`a*b a?b a.b a+b \d \w \ / "q" 'r' (s) [t-u] {2} <1-9> ^$ |&~ #@ !:= 😀 ß`;

const alert = (id, facts) =>
  alertDocument({ id, timestamp: NOW - 1000, description: 'Plain.', ...facts });

const alerts = [
  alert('refused', {
    description: 'sshd: Login refused for an unknown account.',
  }),
  alert('signs', { description: SIGNS }),
  alert('lookalike', { description: 'aab axb 7 t' }),
  alert('foreign', { description: 'Служба остановлена: 打印程序 ÉCHEC' }),
  alert('long', { description: 'Ab'.repeat(60) }),
  alert('log', {
    fields: { full_log: 'Invalid user guest from 203.0.113.77' },
  }),
  alert('path', { fields: { syscheck: { path: '/etc/ssh/sshd_config' } } }),
  alert('../_all/_doc?x=1#', {
    description: '',
    level: 0,
    groups: ['windows', ' sysmon', 'sysmon'],
  }),
  alert('zoned', { fields: { timestamp: '2026-08-31T04:29:00.250+0530' } }),
  alert('no-agent', { ruleId: '7', fields: { agent: undefined } }),
  alert('ahead', { timestamp: NOW + HOUR / 2, level: 15 }),
  {
    ...alert('demo', { level: 15 }),
    _index: 'wazuh-alerts-4.x-sample-security',
  },
];
const stored = id => alerts.find(({ _id }) => _id === id);

const indexer = indexerUnderTest();
beforeAll(async () => {
  await indexer.load({ alerts });
});

const page = criteria =>
  indexer.client.searchAlerts({ window, ...criteria }, NEWEST);
const idsOf = ({ items }) => items.map(row => row.docId).sort();

describe('the text filter', () => {
  test.each([
    ['login refused', ['refused']],
    ['  LOGIN REFUSED ', ['refused']],
    ['login   refused', ['refused']],
    ['efus', ['refused']],
    ['refused login', []],
    ['login OR plain', []],
    ['rule.level:5', []],
    ['*', ['signs']],
    ['a*b', ['signs']],
    ['a?b', ['signs']],
    ['a.b', ['signs']],
    ['\\d', ['signs']],
    ['<1-9>', ['signs']],
    ['"}}', []],
    ['СЛУЖБА', ['foreign']],
    ['échec', ['foreign']],
    ['打印', ['foreign']],
    ['aB'.repeat(50), ['long']],
    ['User Guest', ['log']],
    ['203.0.113.77', ['log']],
    ['/etc/ssh/sshd_config', ['path']],
  ])('%j finds %j', async (text, ids) => {
    expect(idsOf(await page({ text }))).toEqual(ids);
  });

  test('any piece of a description finds just the descriptions that hold it', async () => {
    const pieces = fc
      .tuple(fc.nat([...SIGNS].length - 1), fc.integer({ min: 2, max: 9 }))
      .map(([start, length]) =>
        [...SIGNS].splice(start, length).join('').trim(),
      );
    const holds =
      text =>
      ({ _source: { rule } }) =>
        rule.description?.toLowerCase().includes(text);
    const listed = idsOf(await page({})).map(stored);

    await fc.assert(
      fc.asyncProperty(pieces, async text => {
        expect(idsOf(await page({ text }))).toEqual(
          listed.filter(holds(text)).map(({ _id }) => _id),
        );
      }),
      { seed: 5, numRuns: 60 },
    );
  });

  test('with expensive queries off, it searches the rest and says so', async () => {
    expect(await page({ text: 'guest' })).not.toHaveProperty(
      'descriptionsSkipped',
    );
    await indexer.limit({ expensiveQueries: false });

    expect(await page({ text: 'guest' })).toMatchObject({
      items: [{ docId: 'log' }],
      descriptionsSkipped: true,
    });
    expect(await page({ minLevel: 3, text: ' ' })).not.toHaveProperty(
      'descriptionsSkipped',
    );
  });
});

describe('one alert', () => {
  test('comes whole, whatever its id holds', async () => {
    const document = stored('../_all/_doc?x=1#');
    expect(await indexer.client.alert(alertRow(document))).toEqual({
      ...alertRow(document),
      level: 0,
      groups: ['windows', 'sysmon'],
      full: document._source,
    });
  });

  test("has the right time when it was written in the manager's zone", async () => {
    const found = await indexer.client.alert(alertRow(stored('zoned')));
    expect(found.timestamp).toBe(Date.parse('2026-08-30T22:59:00.250Z'));
  });

  test.each([
    { docId: 'aged-out' },
    { index: 'wazuh-alerts-4.x-2020.01.01' },
    { index: '../_cluster/settings?' },
  ])('is undefined for %j', async change => {
    const ref = { ...alertRow(stored('refused')), ...change };
    expect(await indexer.client.alert(ref)).toBeUndefined();
  });
});

test('an alert with no agent still forms a pair, and can be asked for', async () => {
  const filter = { window, ruleId: '7' };
  const row = alertRow(stored('no-agent'));
  const wanted = { pairs: [{ ruleId: '7' }], knownIds: [], limit: 10 };

  expect(await indexer.client.alertPairs(filter)).toEqual([
    { newest: row, count: 1 },
  ]);
  expect(await indexer.client.unseenAlerts({ window }, wanted)).toEqual([row]);
});

test("the web dashboard's demo alerts are left out", async () => {
  expect(await page({ minLevel: 15 })).toEqual({ items: [], total: 0 });
});

test("a device whose clock is behind the manager's still sees the newest alerts", async () => {
  const untilNow = { ...window, endsNow: true };

  expect(idsOf(await page({ window: untilNow, minLevel: 15 }))).toEqual([
    'ahead',
  ]);
  expect(perBand(await indexer.client.alertCounts(untilNow)).Critical).toBe(1);
  expect(await indexer.client.newestAlertAt()).toBe(NOW + HOUR / 2);
});

test('a quiet period is zero, not a failure', async () => {
  const quiet = { from: 0, to: 1000 };

  expect(perBand(await indexer.client.alertCounts(quiet))).toEqual({
    Critical: 0,
    High: 0,
    Medium: 0,
    Low: 0,
  });
  expect(await indexer.client.topHosts(quiet)).toEqual([]);
  expect(await indexer.client.alertPairs({ window: quiet })).toEqual([]);
  expect(
    await indexer.client.searchAlerts(
      { window: quiet },
      { field: 'level', dir: 'asc' },
    ),
  ).toEqual({ items: [], total: 0 });
});
