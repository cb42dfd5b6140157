import { FINDINGS, RESCORED, WIDESPREAD } from '../findingsUnderTest';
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

test('the time of the newest finding', async () => {
  expect(await indexer.client.newestDetectionAt()).toBe(
    Math.max(...rows.map(row => row.detectedAt)),
  );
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
    expect([await indexer.client.packageGroup(key)]).toEqual(
      packageGroups(rowsOf(key)),
    );
  });

  test('lists each CVE once, highest score first', async () => {
    expect(
      await everyRow(from => indexer.client.packageCves(key, from)),
    ).toEqual(
      sortBy(cves.map(cveOf), ({ score = -1, cveId }) => [-score, cveId]),
    );
  });

  test('lists each host once', async () => {
    const hosts = groupBy(rowsOf(key), row => row.host.id).map(
      ([row]) => row.host,
    );
    expect(
      await everyRow(from => indexer.client.affectedHosts({ key }, from)),
    ).toEqual(sortBy(hosts, host => [host.id]));
  });

  test('dates each CVE by its first detection', async () => {
    const expected = cves.map(group => ({
      cveId: group[0].cveId,
      firstDetectedAt: Math.min(...group.map(row => row.detectedAt)),
    }));
    expect(await indexer.client.groupCves(key)).toEqual(
      sortBy(expected, cve => [cve.cveId]),
    );
  });
});

test.each(['CVE-2020-1', 'CVE-2020-3', 'CVE-2020-6', 'CVE-2019-7'])(
  '%s has its packages, hosts and description',
  async cveId => {
    const own = rows.filter(row => row.cveId === cveId);

    expect(await indexer.client.cve(cveId)).toEqual({
      ...cveGroups(own)[0],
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
  expect(await indexer.client.packageCves(GONE)).toEqual({ items: [] });
  expect(await indexer.client.affectedHosts({ key: GONE })).toEqual({
    items: [],
  });
  expect(await indexer.client.groupCves(GONE)).toEqual([]);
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
    .map(({ key, severity }) => ({ key, severity }));
  expect(await indexer.client.severeGroups(atLeast)).toEqual(
    sortBy(expected, group => nameOf(group.key)),
  );
});

test('stamps come for just the reported groups among thousands of keys', async () => {
  const wanted = keys.filter(key => key.name !== 'a' || key.version !== 'c');
  const gone = Array.from({ length: 3900 }, (_, index) => ({
    name: `gone-${index}`,
    version: `${index}`,
  }));

  expect(await indexer.client.groupFingerprints([...gone, ...wanted])).toEqual(
    wanted.map(key => ({
      key,
      findings: rowsOf(key).length,
      lastDetectedAt: Math.max(...rowsOf(key).map(row => row.detectedAt)),
    })),
  );
});
