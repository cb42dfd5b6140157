import { bandOf, NUMERIC_BANDS, SEVERITIES } from '../../src/rules/severity';
import { packageRefKey } from '../../src/rules/vulnerabilities';
import type { AlertDetail } from '../../src/types/alert';
import type { IndexerClient } from '../../src/types/indexerClient';
import type {
  Cve,
  PackageDetail,
  PackageGroup,
} from '../../src/types/vulnerability';

const HOST = { id: '001', name: 'web-1' };

const alert = (
  level: number,
  ruleId: string,
  description: string,
): AlertDetail => ({
  docId: `alert-${ruleId}`,
  index: 'wazuh-alerts-4.x-2024.05.01',
  timestamp: Date.now() - 60_000,
  level,
  band: bandOf(level),
  ruleId,
  description,
  groups: ['sshd'],
  evidence: {
    log: [],
    source: ['203.0.113.7'],
    destination: [],
    user: [],
    program: [],
    file: [],
    technique: [],
  },
  agentId: HOST.id,
  agentName: HOST.name,
  full: { rule: { id: ruleId, level }, data: { srcip: '203.0.113.7' } },
});

const CANNED_ALERTS = [
  alert(12, '100201', 'A login succeeded after many failures.'),
  alert(5, '100101', 'A login was refused.'),
];

const CANNED_CVES: Cve[] = [
  { cveId: 'CVE-2024-900001', severity: 'Critical', score: 9.8 },
  { cveId: 'CVE-2024-900002', severity: 'Medium', score: 5.3 },
];

const remedy = { unfixed: true, types: ['deb'], paths: [] };

const CANNED_GROUP: PackageDetail = {
  cves: CANNED_CVES,
  remedy,
  by: 'package',
  key: { name: 'openssl', version: '3.0.2' },
  severity: 'Critical',
  cveCount: CANNED_CVES.length,
  hostCount: 1,
};

const CVE_GROUPS = CANNED_CVES.map(cve => ({
  ...cve,
  by: 'cve' as const,
  packages: [{ ...CANNED_GROUP.key, remedy }],
  hostCount: 1,
}));

export const tally = <Name extends string>(
  names: readonly Name[],
  values: string[],
) =>
  Object.fromEntries(
    names.map(name => [name, values.filter(value => value === name).length]),
  ) as Record<Name, number>;

const isCanned = (key: PackageGroup['key']) =>
  packageRefKey(key) === packageRefKey(CANNED_GROUP.key);

const alertsFrom = ({ minLevel = 0 }) =>
  CANNED_ALERTS.filter(({ level = 0 }) => level >= minLevel);

/** Two alerts and one vulnerable package, all on one host. Of the filters it knows only the level. */
export const cannedIndexer = (): IndexerClient => ({
  identify: async () => {},
  health: async () => ({ status: 'green', dataNodes: 1 }),
  holds: async () => true,
  connectionRecords: async (_, period) => ({
    period,
    absences: [],
    starts: [],
    signsOfLife: [],
    managerStarts: [],
    incomplete: false,
  }),
  dropCounts: async () => ({ hosts: [] }),
  otherEnrolments: async () => [],
  inventory: async (_, kind) => ({ kind, items: [] }),

  alertCounts: async window => ({
    window,
    bands: NUMERIC_BANDS.map(range => ({
      ...range,
      count: CANNED_ALERTS.filter(({ band }) => band === range.band).length,
    })),
  }),
  newestAlertAt: async () => CANNED_ALERTS[0]?.timestamp,
  topHosts: async () => [HOST.name],
  searchAlerts: async filter => ({
    items: alertsFrom(filter),
    total: alertsFrom(filter).length,
  }),
  alert: async ref => CANNED_ALERTS.find(({ docId }) => docId === ref.docId),
  alertBuckets: async filter => ({
    items: alertsFrom(filter).map(({ band, level = 0, timestamp, docId }) => ({
      band,
      minLevel: level,
      from: timestamp,
      to: timestamp + filter.intervalMs,
      count: 1,
      changeToken: docId,
    })),
  }),
  unseenAlerts: async (buckets, knownIds) => ({
    items: CANNED_ALERTS.filter(
      ({ docId }) =>
        !knownIds.includes(docId) &&
        buckets.some(({ changeToken }) => changeToken === docId),
    ),
  }),
  newestOfEachPair: async () => ({ items: [] }),

  vulnerabilityCounts: async () =>
    tally(
      SEVERITIES,
      CANNED_CVES.map(({ severity }) => severity),
    ),
  searchVulns: async ({ by }) => ({
    items: by === 'cve' ? CVE_GROUPS : [CANNED_GROUP],
  }),
  packageGroup: async key => (isCanned(key) ? CANNED_GROUP : undefined),
  everyAffectedHost: async () => [HOST],
  cve: async id => CVE_GROUPS.find(({ cveId }) => cveId === id),
  affectedHosts: async () => ({ items: [HOST] }),
  hostNames: async keys => keys.map(() => [HOST.name]),
  wholeToken: async () => ({ changeToken: 'canned' }),
  rangeTokens: async () => undefined,
  packageTokens: async () => ({
    items: [{ key: CANNED_GROUP.key, changeToken: 'canned' }],
  }),
  packageContents: async keys =>
    keys.filter(isCanned).map(key => ({
      key,
      severity: CANNED_GROUP.severity,
      contents: {
        changeToken: 'canned',
        cveIds: CANNED_CVES.map(({ cveId }) => cveId),
      },
    })),
});
