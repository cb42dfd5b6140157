/** Writes a populated database of the current format, for later releases to open in their tests. */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createNodeDevice } from '../dev/device/nodeDevice';
import { alertFacts, groupFacts } from '../src/rules/inbox/facts';
import { createDatabase, type Db } from '../src/services/storage/database';
import { writeConnection } from '../src/services/storage/endpoints';
import { addGroupHistory, fillSnapshot } from '../src/services/storage/history';
import { addItems } from '../src/services/storage/inbox/items';
import { writeProgress } from '../src/services/storage/inbox/progress';
import { writeReviews } from '../src/services/storage/inbox/reviews';
import { MIGRATIONS } from '../src/services/storage/migrations';
import { writePreferences } from '../src/services/storage/preferences';
import { insertSavedView } from '../src/services/storage/savedViews';

const ISO = '2027-01-05T09:00:00.000Z';
const TIME = Date.parse(ISO);
const OPENSSL = { name: 'openssl', version: '3.0.2' };

async function writeSettings(db: Db) {
  await writeConnection(db, {
    manager: {
      url: 'https://wazuh.example:55000',
      insecure: false,
      pins: ['ab'.repeat(32)],
    },
    indexer: {
      url: 'https://wazuh.example:9200',
      insecure: true,
      pins: [],
      indices: { alerts: 'site-b:wazuh-alerts-*' },
    },
  });
  await writePreferences(db, {
    defaultRange: '7d',
    appearance: 'dark',
    biometricLock: true,
    inboxMinLevel: 10,
    inboxMinSeverity: 'High',
    hostSort: { field: 'name', dir: 'desc' },
    lastRefresh: ISO,
  });
  await insertSavedView(db, {
    id: 'first',
    screen: 'alerts',
    name: 'Crit 24h',
    filters: { range: '24h', minLevel: 12 },
    sort: { field: 'level', dir: 'desc' },
    createdAt: ISO,
  });
  await insertSavedView(db, {
    id: 'second',
    screen: 'vulns',
    name: 'Web CVEs',
    filters: { by: 'cve', agentId: '001', agentName: 'web-1' },
    sort: { field: 'name', dir: 'asc' },
    createdAt: ISO,
  });
}

async function writeHistory(db: Db) {
  await fillSnapshot(db, '2027-01-04', { agentsActive: 3 });
  await fillSnapshot(db, '2027-01-05', {
    agentsActive: 2,
    agentsDisconnected: 1,
    alertsTotal: 900,
    alertsHigh: 3,
    vulnCritical: 4,
    vulnHigh: 5,
    vulnMedium: 6,
    vulnLow: 7,
    topHosts: ['web-1', '東京-db'],
  });
  await addGroupHistory(db, '2027-01-05', [
    { key: OPENSSL, cveCount: 2, hostCount: 1, hostNames: ['web-1'] },
  ]);
}

async function writeInbox(db: Db) {
  const index = 'wazuh-alerts-4.x-2027.01.05';
  const alerts = ['a', 'b', 'c'].map((docId, place) =>
    alertFacts({
      docId,
      index,
      timestamp: TIME - place,
      ruleId: '510',
      level: 12,
      band: 'High',
      description: 'Rootkit found',
      agentId: '001',
      agentName: 'web-1',
    }),
  );
  const small = {
    changeToken: 'one',
    cveIds: ['CVE-2026-900001', 'CVE-2026-900002'],
  };
  const openssl = groupFacts(OPENSSL, 'Critical', TIME, small);
  const viewer = groupFacts({ name: 'Viewer' }, 'High', TIME, {
    changeToken: 'two',
  });
  await addItems(db, [...alerts, openssl, viewer], 'auto', TIME);

  const reviewed = {
    state: 'reviewed' as const,
    reviewedAt: ISO,
    reopenedAt: null,
  };
  for (const item of [alerts[2]!, openssl, viewer]) {
    await writeReviews(db, item, { ...reviewed, review: item.contents });
  }
  await writeProgress(db, {
    alerts: {
      checkedAt: TIME,
      minLevel: 10,
      since: Date.parse('2027-01-02'),
      done: {},
      waiting: {},
      remaining: 40,
    },
    packages: {
      minSeverity: 'High',
      changeToken: 'three',
      ranges: [{ from: '', changeToken: 'three' }],
    },
  });
}

async function main() {
  const { device, controls } = await createNodeDevice();
  const database = createDatabase(device);
  await database.open(async () => {});
  for (const part of [writeSettings, writeHistory, writeInbox]) {
    await database.write([], part);
  }
  const file = `test/storage/fixtures/format-${MIGRATIONS.length}.db`;
  // A fixture that exists stands for a release, and is never overwritten.
  await writeFile(path.join(__dirname, '..', file), controls.databaseBytes(), {
    flag: 'wx',
  });
  console.log(`Wrote ${file}`);
}

main();
