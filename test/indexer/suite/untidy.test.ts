import { MANAGER_NAME } from '../../../dev/environment/agent';
import { alertDocument } from '../../../dev/environment/alerts';
import { windowEndingAt } from '../../../src/rules/time';
import { cleanUp } from '../../support/cleanUp';
import { finding } from '../findingsUnderTest';
import { ON_5, stored, testOn } from '../generation';
import { failureOf, HOSTS, indexerUnderTest, NOW } from '../indexerUnderTest';
import { alertRow, perBand } from '../tallies';

const DAY = 86_400_000;
const NEWEST = { field: 'time', dir: 'desc' };
const FAULTS = ['unassigned', 'noTemplate', 'closed', 'blocked'];
const day = windowEndingAt(NOW, '24h');

const alert = facts =>
  alertDocument({ timestamp: NOW - 1000, level: 15, ...facts });
const sound = alert({ id: 'sound' });
const indexer = indexerUnderTest();
const list = (window = day, client = indexer.client) =>
  client.searchAlerts({ window }, NEWEST);

/** An alert of that many days ago, in an index of its own. */
const earlier = days => {
  const document = stored(
    alert({ timestamp: NOW - days * DAY, host: HOSTS[1] }),
  );
  return ON_5
    ? { ...document, _index: `wazuh-findings-v5-restored-${days}` }
    : document;
};

beforeAll(() => indexer.load({ alerts: [sound], findings: [finding()] }));

/** Makes a change that the end of the test takes back. */
async function addBroken(fault, document) {
  await indexer.addBroken(fault, document);
  cleanUp(() => indexer.deleteIndex(document._index));
}

beforeEach(() => {
  indexer.client = indexer.connect();
});

describe.each(FAULTS)('an alert index with the fault %s', fault => {
  testOn(4)('changes nothing while it is outside the period', async () => {
    const { client } = indexer;
    await addBroken(fault, earlier(200));
    const quiet = { from: NOW - 9 * DAY, to: NOW - 8 * DAY };

    expect(await list()).toEqual({ items: [alertRow(sound)], total: 1 });
    expect((await client.alertCounts(day)).warnings).toBeUndefined();
    expect(await client.topHosts(day)).toEqual(['web-1']);
    expect(await client.topHosts(quiet)).toEqual([]);
    expect(await client.newestAlertAt()).toBe(NOW - 1000);
    expect(await client.holds('alerts')).toBe(true);

    await indexer.deleteIndex(earlier(200)._index);
    expect((await list()).total).toBe(1);
  });

  test('is named when it is inside the period, beside what can be read', async () => {
    const { client } = indexer;
    const week = windowEndingAt(NOW, '7d');
    const warning = {
      kind: 'brokenIndex',
      index: earlier(3)._index,
      cause: fault,
      others: 0,
    };
    await addBroken(fault, earlier(3));

    expect(await failureOf(client.topHosts(week))).toMatchObject(warning);
    expect(await client.alert(alertRow(sound))).toMatchObject({
      docId: 'sound',
    });
    const page = await list(week);
    const counts = await client.alertCounts(week);
    // An index without the template can be listed and counted. Only grouping fails.
    expect([
      page.total,
      perBand(counts).Critical,
      page.warnings,
      counts.warnings,
    ]).toEqual(
      fault === 'noTemplate'
        ? [2, 2, undefined, undefined]
        : [1, 1, [warning], [warning]],
    );
  });
});

testOn(4)(
  'many closed old indices cost a few requests, and do not hide a recent one',
  async () => {
    for (const days of [2, 9, 10, 11, 40, 41, 90, 300, 700]) {
      await addBroken('closed', earlier(days));
    }
    indexer.requests.length = 0;

    expect((await list()).warnings).toBeUndefined();
    expect(indexer.requests.length).toBeLessThanOrEqual(4);
    expect((await list(windowEndingAt(NOW, '7d'))).warnings).toMatchObject([
      { index: earlier(2)._index },
    ]);
  },
);

test('records in another format are counted, and never listed as alerts', async () => {
  const at = new Date(NOW - 5000).toISOString();
  const _index = earlier(5)._index;
  const wazuh = { cluster: { name: 'wazuh' } };
  await indexer.add({
    documents: [
      {
        _index,
        _id: 'flat',
        _source: {
          ...(!ON_5 && { timestamp: at }),
          '@timestamp': at,
          wazuh,
          message: 'rule_level=15',
        },
      },
      {
        _index,
        _id: 'unparsed',
        _source: { '@timestamp': at, wazuh, message: '{"rule":{"level":15}}' },
      },
    ],
  });
  cleanUp(() => indexer.deleteIndex(_index));
  const warnings = [{ kind: 'foreignFormat', count: 2 }];
  const counts = await indexer.client.alertCounts(day);

  expect(await list()).toEqual({
    items: [alertRow(sound)],
    total: 1,
    warnings,
  });
  expect(
    await indexer.client.searchAlerts(
      { window: day, minLevel: 12, text: 'x-ray' },
      NEWEST,
    ),
  ).toMatchObject({ total: 0, warnings });
  expect(counts).toMatchObject({ warnings });
  expect(counts.bands.reduce((sum, { count }) => sum + count, 0)).toBe(1);
  expect(await failureOf(indexer.client.holds('alerts'))).toMatchObject(
    warnings[0],
  );
});

test('an alert with several levels is listed at the highest', async () => {
  const odd = alert({ id: 'odd', timestamp: NOW - 500 });
  odd._source.rule.level = [12, 13];
  await indexer.add({ alerts: [odd] });
  cleanUp(() => indexer.remove([odd]));

  const { items } = await list();
  expect(items.map(({ band, level }) => [band, level])).toEqual([
    ['High', ON_5 ? undefined : 13],
    ['Critical', ON_5 ? undefined : 15],
  ]);
});

testOn(4)(
  'alerts under another prefix are read through the user’s pattern',
  async () => {
    const _index = 'siem-wazuh-2026.08.30';
    await indexer.add({
      documents: [{ ...alert({ id: 'elsewhere' }), _index }],
    });
    cleanUp(() => indexer.deleteIndex(_index));

    const { items } = await list(
      day,
      indexer.connect({ indices: { alerts: 'siem-*' } }),
    );
    expect(items).toMatchObject([{ docId: 'elsewhere' }]);
  },
);

test('the generation is found on the indexer when the manager has never answered', async () => {
  expect(
    (await list(day, indexer.connect({ version: null, cluster: null }))).items,
  ).toEqual([alertRow(sound)]);
});

describe('with vulnerabilities of another cluster on the indexer', () => {
  const stale = ['CVE-2020-1', 'CVE-2020-2'].map(cveId =>
    finding({ cveId, name: 'patched', cluster: 'Sample-Lab' }),
  );
  beforeAll(() => indexer.add({ findings: stale }));
  afterAll(() => indexer.remove(stale));

  test('only this manager’s are read', async () => {
    const counts = await indexer.client.vulnerabilityCounts();
    expect([counts.Critical, counts.warnings]).toEqual([1, undefined]);
  });

  test('a manager whose name has "sample-" in it gets its own', async () => {
    expect(
      (await indexer.connect({ cluster: 'Sample-Lab' }).vulnerabilityCounts())
        .Critical,
    ).toBe(2);
  });

  test('all are read, with a warning, if the manager does not tell its name', async () => {
    expect(
      await indexer.connect({ cluster: null }).vulnerabilityCounts(),
    ).toMatchObject({
      Critical: 3,
      warnings: [
        {
          kind: 'severalClusters',
          names: ['Sample-Lab', ON_5 ? 'wazuh' : MANAGER_NAME],
        },
      ],
    });
  });
});

describe.each(FAULTS)('a vulnerability index with the fault %s', fault => {
  const document = finding({ cluster: 'other' });

  testOn(4)('matters only to the manager that owns it', async () => {
    await addBroken(fault, document);

    expect(await indexer.client.vulnerabilityCounts()).toEqual({
      Critical: 1,
      High: 0,
      Medium: 0,
      Low: 0,
      Unrated: 0,
    });
    expect(
      (await indexer.connect({ cluster: 'other' }).vulnerabilityCounts())
        .warnings,
    ).toMatchObject([{ index: document._index, cause: fault }]);
  });
});
