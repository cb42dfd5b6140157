import fc from 'fast-check';
import { alertDocument } from '../../../dev/environment/alerts';
import { windowEndingAt } from '../../../src/rules/time';
import { tidyPasted } from '../../../src/utils/text';
import { ON_5, rule, stored } from '../generation';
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
    fields: {
      full_log: 'Invalid user guest from 203.0.113.77',
      data: { srcuser: 'guest' },
    },
  }),
  alert('office', {
    fields: {
      data: {
        office365: { ClientIP: '198.51.100.77', UserId: 'kim@corp.example' },
      },
    },
  }),
  alert('sysmon', {
    host: { id: '002', name: 'DC01' },
    fields: {
      data: {
        win: {
          system: {
            eventID: '4732',
            message: 'An account failed\r\n\tto log on. From 198.51.100.78',
          },
          eventdata: {
            destinationIp: '198.51.100.77',
            subjectUserName: 'J.Doe',
            image: String.raw`C:\\Temp\\AddAdm.exe`,
          },
        },
      },
    },
  }),
  alert('ids', {
    fields: { data: { src_ip: '192.0.2.7', dest_ip: '192.0.2.9' } },
  }),
  alert('cloud', {
    fields: {
      data: {
        aws: {
          sourceIPAddress: '192.0.2.70',
          userIdentity: { userName: 'Deployment-Robot-Of-Billing' },
        },
      },
    },
  }),
  alert('firewall', {
    fields: { predecoder: { hostname: 'FW-Edge', program_name: 'filterlog' } },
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
];
const demo = {
  ...alert('demo', { level: 15 }),
  _index: 'wazuh-alerts-4.x-sample-security',
};
const byId = id => alerts.find(({ _id }) => _id === id);

const indexer = indexerUnderTest();
beforeAll(async () => {
  await indexer.load({ alerts, documents: [demo] });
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
    // Wazuh 5 does not index the raw log.
    ['User Guest', ON_5 ? [] : ['log']],
    ['203.0.113.77', ON_5 ? [] : ['log']],
    ['198.51.100.77', ['office', 'sysmon']],
    ['198.51.100.7', []],
    ['192.0.2.7', ['ids']],
    ['192.0.2.9', ['ids']],
    ['192.0.2.70', ['cloud']],
    ['deployment-robot-of-billing', ['cloud']],
    ['j.doe', ['sysmon']],
    ['doe', ['sysmon']],
    ['dc01', ['sysmon']],
    ['fw-edge', ['firewall']],
    ['FILTERLOG', ['firewall']],
    ['kim', ['office']],
    ['addadm.exe', ['sysmon']],
    [String.raw`c:\temp\addadm`, ['sysmon']],
    ['4732', ['sysmon']],
    ['473', []],
    ['account failed to log on', ['sysmon']],
    ['\u200bAccount\u00a0failed to\u202flog\u200b on\u00a0', ['sysmon']],
    ['/etc/ssh/sshd_config', ['path']],
  ])('%j finds %j', async (text, ids) => {
    expect(idsOf(await page({ text: tidyPasted(text) }))).toEqual(ids);
  });

  test('any piece of a description finds just the descriptions that hold it', async () => {
    const pieces = fc
      .tuple(fc.nat([...SIGNS].length - 1), fc.integer({ min: 2, max: 9 }))
      .map(([start, length]) =>
        [...SIGNS].splice(start, length).join('').trim(),
      )
      .filter(text => text.length > 2);
    const holds =
      text =>
      ({ _source }) =>
        _source.rule.description?.toLowerCase().includes(text);
    const listed = idsOf(await page({})).map(byId);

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
    expect((await page({ text: 'guest' })).narrowed).toBeUndefined();
    await indexer.limit({ expensiveQueries: false });

    expect(await page({ text: 'guest' })).toMatchObject({
      items: [{ docId: 'log' }],
      narrowed: 'noPatterns',
    });
    expect((await page({ minLevel: 3, text: ' ' })).narrowed).toBeUndefined();
  });

  test('a long text over many days must match a name whole, and says so', async () => {
    const month = windowEndingAt(NOW, '30d');
    expect(
      await page({ window: month, text: 'Deployment-Robot-Of-Billing' }),
    ).toMatchObject({
      items: [{ docId: 'cloud' }],
      narrowed: 'longText',
    });
  });
});

describe('one alert', () => {
  test('comes whole, whatever its id holds', async () => {
    const document = byId('../_all/_doc?x=1#');
    expect(await indexer.client.alert(alertRow(document))).toEqual({
      ...alertRow(document),
      groups: ['windows', 'sysmon'],
      evidence: expect.objectContaining({ log: [], source: [] }),
      full: stored(document)._source,
    });
  });

  test("has the right time when it was written in the manager's zone", async () => {
    const found = await indexer.client.alert(alertRow(byId('zoned')));
    expect(found.timestamp).toBe(Date.parse('2026-08-30T22:59:00.250Z'));
  });

  test.each([
    { docId: 'aged-out' },
    { index: 'wazuh-alerts-4.x-2020.01.01' },
    { index: '../_cluster/settings?' },
  ])('is undefined for %j', async change => {
    const ref = { ...alertRow(byId('refused')), ...change };
    expect(await indexer.client.alert(ref)).toBeUndefined();
  });
});

test('an alert’s evidence is found whichever fields hold it', async () => {
  expect(
    (await indexer.client.alert(alertRow(byId('sysmon')))).evidence,
  ).toEqual({
    log: [expect.stringMatching(/^An account failed/)],
    source: [],
    destination: ['198.51.100.77'],
    user: ['J.Doe'],
    program: [String.raw`C:\Temp\AddAdm.exe`],
    file: [],
    technique: ['T1078 Valid Accounts'],
  });
});

test.each([
  [{ address: '198.51.100.77' }, ['office', 'sysmon']],
  [{ address: '192.0.2.7' }, ['ids']],
  [{ address: 'not an address' }, []],
  [{ user: 'j.doe' }, ['sysmon']],
  [{ user: 'j' }, []],
  [{ device: 'FW-Edge' }, ['firewall']],
  [{ hiddenRules: [rule('100101')] }, ['no-agent']],
  [{ agentId: '002', agentName: 'DC01' }, ['sysmon']],
  [{ agentId: '002', agentName: 'heir' }, []],
])('the filter %j finds %j', async (criteria, ids) => {
  expect(idsOf(await page(criteria))).toEqual(ids);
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

  expect(perBand(await indexer.client.alertCounts(quiet))).toMatchObject({
    Critical: 0,
    High: 0,
    Medium: 0,
    Low: 0,
  });
  expect(await indexer.client.topHosts(quiet)).toEqual([]);
  expect(
    await indexer.client.searchAlerts(
      { window: quiet },
      { field: 'level', dir: 'asc' },
    ),
  ).toEqual({ items: [], total: 0 });
});
