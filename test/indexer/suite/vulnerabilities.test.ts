import fc from 'fast-check';
import { tidyVulnText } from '../../../src/rules/vulnerabilities';
import { finding, FINDINGS, RESCORED, WIDESPREAD } from '../findingsUnderTest';
import { ON_5 } from '../generation';
import { everyRow, HOSTS, indexerUnderTest } from '../indexerUnderTest';
import {
  countBy,
  cveGroups,
  cveOf,
  distinct,
  findingRow,
  groupBy,
  nameOf,
  packageGroups,
  sortBy,
  vulnRows,
} from '../tallies';

const indexer = indexerUnderTest();
beforeAll(async () => {
  await indexer.load({ findings: FINDINGS });
});

const rows = FINDINGS.map(findingRow);
const keys = distinct(rows, row => row.key);
const rowsOf = key =>
  rows.filter(
    row => row.key.name === key.name && row.key.version === key.version,
  );
const GONE = { name: 'uninstalled', version: '1' };
const SOME_KEYS = [
  keys[0],
  WIDESPREAD,
  RESCORED,
  { name: 'a', version: 'b@c' },
  { name: 'a@b' },
];

test('findings are counted by severity, the unrated too', async () => {
  expect(await indexer.client.vulnerabilityCounts()).toEqual(
    countBy(rows, row => row.severity),
  );
});

test('every count is exact under any combination of filters', async () => {
  const maybe = (...values) => fc.constantFrom(undefined, ...values);
  const filters = fc.record({
    by: fc.constantFrom('package', 'cve'),
    sort: fc.record({
      field: fc.constantFrom('severity', 'name'),
      dir: fc.constantFrom('asc', 'desc'),
    }),
    severity: maybe('Critical', 'Medium', 'Unrated'),
    host: fc.constantFrom(...HOSTS.slice(0, 4)),
    text: maybe('LINUX', 'a@', 'CVE-2020-1000', 'e'),
    review: maybe('reviewed', 'unreviewed'),
  });

  await fc.assert(
    fc.asyncProperty(filters, async ({ host, ...criteria }) => {
      const filter = {
        ...criteria,
        agentId: host.id,
        agentName: host.name,
        reviewed: keys.filter((_, place) => place % 2),
      };
      expect(
        await everyRow(from => indexer.client.searchVulns(filter, from)),
      ).toEqual(vulnRows(rows, filter));
    }),
    { seed: 15, numRuns: 40, endOnFailure: true },
  );
});

test('a first page counts its findings, and gives its names before their counts', async () => {
  const filter = {
    by: 'package',
    severity: 'Critical',
    sort: { field: 'name', dir: 'asc' },
  };
  const onNames = jest.fn();
  const { items, findings } = await indexer.client.searchVulns(
    filter,
    undefined,
    undefined,
    onNames,
  );

  expect(findings).toBe(countBy(rows, row => row.severity).Critical);
  expect(onNames.mock.calls).toEqual([
    [items.map(({ key, severity }) => ({ key, severity }))],
  ]);
});

test('each range of names has a change token, which starts with its count', async () => {
  const ranges = ['', 'a', 'c', 'l', 'o', 't', 'w'].map(
    (from, place, starts) => ({ from, to: starts[place + 1] }),
  );
  const { changeToken: whole } = await indexer.client.wholeToken();
  const each = await indexer.client.rangeTokens(ranges);

  expect([whole, ...each].map(token => parseInt(token, 10))).toEqual(
    [{ from: '' }, ...ranges].map(
      ({ from, to }) =>
        FINDINGS.filter(
          ({
            _source: {
              package: { name },
            },
          }) => name >= from && !(name >= to),
        ).length,
    ),
  );
});

test('a CVE is found by its id as pasted, and with patterns off a package by its whole name', async () => {
  const { cveId } = rows[0];
  const find = (by, typed) =>
    indexer.client.searchVulns({
      by,
      text: tidyVulnText(typed),
      sort: { field: 'name', dir: 'asc' },
    });

  for (const typed of [
    ` (${cveId.toLowerCase().replaceAll('-', '\u2011')}),\u00a0`,
    cveId.replaceAll('-', ' – '),
    cveId.slice(4),
  ]) {
    expect((await find('cve', typed)).items).toMatchObject([{ cveId }]);
  }
  expect((await find('cve', cveId.slice(0, -1))).items).toEqual([]);

  await indexer.limit({ expensiveQueries: false });
  expect(await find('package', 'WideSpread')).toMatchObject({
    items: [{ key: WIDESPREAD }],
    wholeValuesOnly: true,
  });
});

describe.each(['package', 'cve'])('the list by %s', by => {
  const reviewed = keys.filter((_, index) => index % 3 === 0);

  test.each([
    ['severity', 'desc', {}],
    ['severity', 'asc', {}],
    ['name', 'asc', {}],
    ['name', 'desc', {}],
    ['severity', 'asc', { severity: 'High' }],
    ['name', 'desc', { severity: 'Unrated' }],
    ['severity', 'desc', { agentId: HOSTS[3].id }],
    ['severity', 'asc', { agentId: HOSTS[0].id, severity: 'Medium' }],
    ['severity', 'desc', { review: 'reviewed' }],
    ['severity', 'desc', { review: 'unreviewed' }],
    ['name', 'asc', { review: 'reviewed', agentId: HOSTS[0].id }],
    ['severity', 'asc', { review: 'unreviewed', agentId: HOSTS[0].id }],
  ])('is exact by %s %s with %j', async (field, dir, criteria) => {
    const filter = { by, sort: { field, dir }, reviewed, ...criteria };
    const expected = vulnRows(rows, filter);

    const found = await everyRow(
      from => indexer.client.searchVulns(filter, from),
      ({ next }) => expect(next.length).toBeLessThan(200),
    );

    expect(expected.length).toBeGreaterThan(0);
    expect(found).toEqual(expected);
  });

  test.each([
    ['a removed host', { agentId: 'removed' }],
    ['reviewed groups when there are none', { review: 'reviewed' }],
    [
      'unreviewed groups when there are none',
      { review: 'unreviewed', reviewed: keys },
    ],
  ])('is empty for %s', async (_name, criteria) => {
    const sort = { field: 'severity', dir: 'desc' };
    expect(await indexer.client.searchVulns({ by, sort, ...criteria })).toEqual(
      { items: [] },
    );
  });
});

describe.each(SOME_KEYS)('the group of $name $version', key => {
  const cves = groupBy(rowsOf(key), row => row.cveId);

  test('has its counts', async () => {
    expect([await indexer.client.packageGroup(key)]).toMatchObject(
      JSON.parse(JSON.stringify(packageGroups(rowsOf(key)))),
    );
  });

  test('lists each CVE once, highest score first', async () => {
    expect((await indexer.client.packageGroup(key)).cves).toEqual(
      sortBy(cves.map(cveOf), ({ score = -1, cveId }) => [-score, cveId]),
    );
  });

  test('lists each host once', async () => {
    const hosts = distinct(rowsOf(key), row => row.host);
    expect(
      await everyRow(from => indexer.client.affectedHosts({ key }, from)),
    ).toEqual(sortBy(hosts, host => [host.id, host.name]));
  });

  test('gives the Inbox all its CVE ids', async () => {
    const [{ contents }] = await indexer.client.packageContents(
      [key, GONE],
      [key],
    );
    expect(contents.cveIds.sort()).toEqual(
      cves.map(([row]) => row.cveId).sort(),
    );
  });
});

test.each(['CVE-2020-1', 'CVE-2020-3', 'CVE-2020-6', 'CVE-2019-7'])(
  '%s has its packages, hosts and description',
  async cveId => {
    const own = rows.filter(row => row.cveId === cveId);

    expect(await indexer.client.cve(cveId)).toEqual({
      ...cveGroups(own)[0],
      packages: cveGroups(own)[0].packages.map(key => ({
        ...key,
        remedy: { unfixed: true, types: ['deb'], paths: [] },
      })),
      advisory: `https://cti.example.org/cves/${cveId}`,
      description: ON_5
        ? undefined
        : FINDINGS.at(-1)._source.vulnerability.description,
    });
    expect(
      await everyRow(from => indexer.client.affectedHosts({ cveId }, from)),
    ).toEqual(
      sortBy(
        distinct(own, row => row.host),
        host => [host.id],
      ),
    );
  },
);

test('what is no longer reported is undefined or empty', async () => {
  expect(await indexer.client.packageGroup(GONE)).toBeUndefined();
  expect(await indexer.client.cve('CVE-1999-1')).toBeUndefined();
  expect(await indexer.client.affectedHosts({ key: GONE })).toEqual({
    items: [],
  });
});

test("host names come in the keys' order, up to the limit", async () => {
  const wanted = [GONE, ...SOME_KEYS];
  expect(await indexer.client.hostNames(wanted, 10)).toEqual(
    wanted.map(key =>
      distinct(rowsOf(key), row => row.host.name)
        .sort()
        .slice(0, 10),
    ),
  );
});

test.each([
  ['Critical', ['Critical']],
  ['High', ['Critical', 'High']],
])('the groups that are at least %s', async (atLeast, severities) => {
  const expected = packageGroups(rows)
    .filter(group => severities.includes(group.severity))
    .map(({ key }) => key);
  const wanted = {
    ranges: [{ from: '', to: 'm' }, { from: 'm' }],
    minSeverity: atLeast,
    keys: [],
  };

  const { items } = await indexer.client.packageTokens(wanted);
  expect(items.map(({ key }) => key)).toEqual(sortBy(expected, nameOf));
});

test.each([
  [
    [
      'Package less than 3.0.9',
      'Package less than 3.0.10~rc1',
      'Package less than 3.0.10',
    ],
    { fixedIn: '3.0.10', unfixed: false },
  ],
  [
    ['Package less than or equal to 4', 'Package equal to 3'],
    { fixedIn: undefined, unfixed: true },
  ],
  [
    ['Package less than 2', 'Package default status'],
    { fixedIn: '2', unfixed: true },
  ],
])('the conditions %j give the remedy %j', async (conditions, remedy) => {
  const key = { name: 'urllib3', version: '1' };
  const path = '/opt/app/site-packages/urllib3';
  const findings = conditions.map((condition, place) =>
    finding({
      ...key,
      condition,
      cveId: `CVE-2025-${place}`,
      type: 'pypi',
      path,
    }),
  );
  await indexer.add({ findings });

  const detail = await indexer.client
    .packageGroup(key)
    .finally(() => indexer.remove(findings));
  expect(detail.remedy).toEqual({ ...remedy, types: ['pypi'], paths: [path] });
});
