import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { AlertBand } from '../../types/alert';
import type { EndpointSettings } from '../../types/connection';
import type { HostFacet } from '../../types/fleet';
import type {
  AlertProgress,
  InboxItem,
  PackageContents,
  PackageProgress,
} from '../../types/inbox';
import type { Preferences } from '../../types/preferences';
import type { EndpointName } from '../../types/transport';
import type { Severity } from '../../types/vulnerability';

// Columns are snake_case in the file. The tables are made by migrations.ts.

export const endpoints = sqliteTable('endpoints', {
  name: text().$type<EndpointName>().primaryKey(),
  url: text().notNull(),
  insecure: integer({ mode: 'boolean' }).notNull(),
  pins: text({ mode: 'json' }).$type<string[]>().notNull(),
  indices: text({ mode: 'json' }).$type<EndpointSettings['indices']>(),
  updatedAt: text().notNull(),
});

export const preferences = sqliteTable('preferences', {
  defaultRange: text().$type<Preferences['defaultRange']>().notNull(),
  appearance: text().$type<Preferences['appearance']>().notNull(),
  biometricLock: integer({ mode: 'boolean' }).notNull(),
  inboxMinLevel: integer().notNull(),
  inboxMinSeverity: text().$type<Preferences['inboxMinSeverity']>().notNull(),
  hostSort: text({ mode: 'json' }).$type<Preferences['hostSort']>().notNull(),
  hostFilter: text({ mode: 'json' })
    .$type<Partial<Record<HostFacet, string>>>()
    .notNull(),
  lastRefresh: text(),
  countsReadAt: text({ mode: 'json' })
    .$type<Preferences['countsReadAt']>()
    .notNull(),
});

/** A null count could not be read that day. */
export const dailySnapshots = sqliteTable('daily_snapshots', {
  date: text().primaryKey(),
  agentsActive: integer(),
  agentsDisconnected: integer(),
  alertsTotal: integer(),
  alertsHigh: integer(),
  vulnCritical: integer(),
  vulnHigh: integer(),
  vulnMedium: integer(),
  vulnLow: integer(),
  topHosts: text({ mode: 'json' }).$type<string[]>(),
});

/** A package with no version has an empty one here. */
export const groupHistory = sqliteTable('group_history', {
  date: text().notNull(),
  packageName: text().notNull(),
  packageVersion: text().notNull(),
  cveCount: integer().notNull(),
  hostCount: integer(),
  hostNames: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export const savedViews = sqliteTable('saved_views', {
  id: text().primaryKey(),
  screen: text().$type<'alerts' | 'vulns'>().notNull(),
  name: text().notNull(),
  filters: text({ mode: 'json' }).notNull(),
  sort: text({ mode: 'json' }).notNull(),
  createdAt: text().notNull(),
});

export const inboxItems = sqliteTable('inbox_items', {
  /** Rises with each item stored. */
  arrival: integer().primaryKey(),
  id: text().notNull(),
  kind: text().$type<InboxItem['kind']>().notNull(),
  refKey: text().notNull(),
  title: text().notNull(),
  severity: text().$type<Severity | AlertBand>(),
  subject: text({ mode: 'json' }).$type<InboxItem['subject']>().notNull(),
  rowKey: text().notNull(),
  happenedAt: integer().notNull(),
  source: text().$type<InboxItem['source']>().notNull(),
  createdAt: text().notNull(),
  state: text().$type<InboxItem['state'] | 'gone'>().notNull(),
  reviewedAt: text(),
  reopenedAt: text(),
  contents: text({ mode: 'json' }).$type<PackageContents>(),
  review: text({ mode: 'json' }).$type<PackageContents>(),
  misses: integer().notNull(),
});

/** One row, from the first refresh on. */
export const inboxProgress = sqliteTable('inbox_progress', {
  alerts: text({ mode: 'json' }).$type<AlertProgress>(),
  packages: text({ mode: 'json' }).$type<PackageProgress>(),
});
