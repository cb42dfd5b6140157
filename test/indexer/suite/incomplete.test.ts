import { alertDocument } from '../../../dev/environment/alerts';
import { openDataset } from '../../../dev/opensearch/dataset';
import { windowEndingAt } from '../../../src/rules/time';
import { finding } from '../findingsUnderTest';
import {
  failureOf,
  indexerUnderTest,
  NOW,
  REAL_URL,
} from '../indexerUnderTest';
import { alertRow, findingRow } from '../tallies';

const DOCUMENTS = {
  alerts: alertDocument({ timestamp: NOW - 1000 }),
  vulnerabilities: finding(),
};
const window = windowEndingAt(NOW, '24h');
const row = alertRow(DOCUMENTS.alerts);
const { key, cveId } = findingRow(DOCUMENTS.vulnerabilities);
const sort = { field: 'severity', dir: 'desc' };

const READS = {
  alerts: {
    holds: ['alerts'],
    alertCounts: [window],
    newestAlertAt: [],
    topHosts: [window],
    searchAlerts: [{ window }, { field: 'time', dir: 'desc' }],
    alert: [row],
    alertBuckets: [
      { minLevel: 0, periods: [window], intervalMs: 3_600_000, recent: window },
    ],
    unseenAlerts: [[{ ...window, minLevel: 0 }], [], 5],
    newestOfEachPair: [[{ ...window, minLevel: 0 }], 5],
  },
  vulnerabilities: {
    holds: ['vulnerabilities'],
    vulnerabilityCounts: [],
    searchVulns: [{ by: 'package', sort }],
    packageGroup: [key],
    everyAffectedHost: [{ key }],
    cve: [cveId],
    affectedHosts: [{ key }],
    hostNames: [[key], 10],
    wholeToken: [],
    rangeTokens: [[{ from: '' }]],
    packageTokens: [{ ranges: [{ from: '' }], minSeverity: 'High', keys: [] }],
    packageContents: [[key], []],
  },
};

const indexer = indexerUnderTest();
beforeEach(async () => {
  await indexer.load({
    alerts: [DOCUMENTS.alerts],
    findings: [DOCUMENTS.vulnerabilities],
  });
});

async function expectFailures(subject, methods, expected) {
  for (const method of methods) {
    const failure = await failureOf(
      indexer.client[method](...READS[subject][method]),
    );
    expect({ method, ...failure }).toEqual({
      method,
      endpoint: 'indexer',
      ...expected,
    });
  }
}

test('a sound cluster is recognised, is green and holds data', async () => {
  await indexer.client.identify();
  expect(await indexer.client.health()).toEqual({
    status: 'green',
    dataNodes: 1,
  });
  expect(await indexer.client.holds('alerts')).toBe(true);
  expect(await indexer.client.holds('vulnerabilities')).toBe(true);
});

test('empty indices are zero', async () => {
  await indexer.remove(Object.values(DOCUMENTS));

  expect(await indexer.client.holds('alerts')).toBe(false);
  expect(await indexer.client.newestAlertAt()).toBeUndefined();
  expect(
    await indexer.client.alertBuckets(...READS.alerts.alertBuckets),
  ).toEqual({ items: [] });
  expect((await indexer.client.wholeToken()).changeToken).toMatch(/^0 /);
  expect(await indexer.client.searchVulns({ by: 'cve', sort })).toEqual({
    items: [],
  });
  expect(Object.values(await indexer.client.vulnerabilityCounts())).toEqual([
    0, 0, 0, 0, 0,
  ]);
});

describe.each(Object.keys(READS))('every read of %s', subject => {
  const methods = Object.keys(READS[subject]);

  test('fails when the index is missing', async () => {
    await indexer.dropIndex(subject);
    await expectFailures(subject, methods, { kind: 'missingIndex', subject });
  });
});

// The stand-in has nothing to protect from the seeder.
if (REAL_URL) {
  test('seeding refuses a cluster with a Wazuh index that it did not make', async () => {
    const { call } = await openDataset(REAL_URL, 'suite');
    const path = '/wazuh-alerts-4.x-2019.01.01';
    await call('PUT', path, {});
    try {
      await expect(openDataset(REAL_URL, 'another')).rejects.toThrow(
        'Nothing was seeded',
      );
      expect(await indexer.client.holds('alerts')).toBe(true);
    } finally {
      await call('DELETE', path);
    }
  });
}
