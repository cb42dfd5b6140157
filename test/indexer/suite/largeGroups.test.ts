import { catalogueCve } from '../../../dev/environment/findingsCatalogue';
import { finding } from '../findingsUnderTest';
import { everyRow, HOSTS, indexerUnderTest, NOW } from '../indexerUnderTest';
import { findingRow, vulnRows } from '../tallies';

const KERNEL = {
  name: 'linux-image-5.15.0-100-generic',
  version: '5.15.0-100.110',
};
const CVES = Array.from({ length: 5000 }, (_, number) => catalogueCve(number));

const findings = [
  ...CVES.map((cve, index) =>
    finding({ ...KERNEL, ...cve, host: HOSTS[index % 3] }),
  ),
  ...['chromium', 'firefox', 'thunderbird'].flatMap(name =>
    CVES.slice(0, 300).map(cve => finding({ name, ...cve })),
  ),
];

const indexer = indexerUnderTest();

describe('a kernel', () => {
  beforeAll(async () => {
    await indexer.load({ findings });
  });

  test.each([
    ['the stock bucket limit', 65_535],
    ['a bucket limit below what the page needs', 5100],
    ['a bucket limit below what one group needs', 2000],
  ])('with 5,000 CVEs is exact under %s', async (_name, maxBuckets) => {
    const filter = { by: 'package', sort: { field: 'severity', dir: 'desc' } };
    await indexer.limit({ maxBuckets });

    expect(await indexer.client.searchVulns(filter)).toEqual({
      items: vulnRows(findings.map(findingRow), filter),
      findings: findings.length,
    });
    expect(await indexer.client.packageGroup(KERNEL)).toMatchObject({
      cveCount: 5000,
      hostCount: 3,
    });
    expect(
      (
        await indexer.client.packageContents([KERNEL], [KERNEL])
      )[0].contents.cveIds.sort(),
    ).toEqual(CVES.map(cve => cve.cveId).sort());
  });

  test('one more CVE raises the count, and one swapped for another changes the token', async () => {
    const count = async () =>
      (await indexer.client.packageGroup(KERNEL)).cveCount;
    const token = async () =>
      (await indexer.client.packageContents([KERNEL], []))[0].contents
        .changeToken;
    const before = await token();

    await indexer.add({
      findings: [
        finding({ ...KERNEL, cveId: 'CVE-2026-1', detectedAt: NOW - 60_000 }),
      ],
    });
    expect(await count()).toBe(5001);

    await indexer.remove([findings[0]]);
    expect(await count()).toBe(5000);
    expect(await token()).not.toBe(before);
  });
});

test.each([65_535, 300, 40])(
  'the few mild groups of a long list are all found with a bucket limit of %d',
  async maxBuckets => {
    const filter = { by: 'package', sort: { field: 'severity', dir: 'asc' } };
    const fleet = Array.from({ length: 280 }, (_, index) =>
      finding({ name: `tool-${index}`, severity: index % 4 ? 'High' : 'Low' }),
    );
    await indexer.load({ findings: fleet });
    await indexer.limit({ maxBuckets });

    expect(
      await everyRow(from => indexer.client.searchVulns(filter, from)),
    ).toEqual(vulnRows(fleet.map(findingRow), filter));
  },
);
