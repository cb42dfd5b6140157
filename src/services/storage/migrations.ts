/**
 * Entry n takes a database from format version n to n + 1.
 * A released entry is never edited: a change is a new entry.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE endpoints (
      name TEXT PRIMARY KEY,
      url TEXT NOT NULL,
      insecure INTEGER NOT NULL,
      pins TEXT NOT NULL,
      updated_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE preferences (
      default_range TEXT NOT NULL DEFAULT '24h',
      appearance TEXT NOT NULL DEFAULT 'system',
      biometric_lock INTEGER NOT NULL DEFAULT 0,
      inbox_min_level INTEGER NOT NULL DEFAULT 12,
      inbox_min_severity TEXT NOT NULL DEFAULT 'Critical',
      host_sort TEXT NOT NULL DEFAULT '{"field":"attention","dir":"asc"}',
      last_refresh TEXT
    ) STRICT`,
    'INSERT INTO preferences DEFAULT VALUES',
    `CREATE TABLE daily_snapshots (
      date TEXT PRIMARY KEY,
      agents_active INTEGER,
      agents_disconnected INTEGER,
      alerts_total INTEGER,
      alerts_high INTEGER,
      vuln_critical INTEGER,
      vuln_high INTEGER,
      vuln_medium INTEGER,
      vuln_low INTEGER,
      top_hosts TEXT
    ) STRICT`,
    `CREATE TABLE group_history (
      date TEXT NOT NULL,
      package_name TEXT NOT NULL,
      package_version TEXT NOT NULL,
      cve_count INTEGER NOT NULL,
      host_names TEXT NOT NULL,
      PRIMARY KEY (package_name, package_version, date)
    ) STRICT`,
    `CREATE TABLE saved_views (
      id TEXT PRIMARY KEY,
      screen TEXT NOT NULL,
      name TEXT NOT NULL,
      filters TEXT NOT NULL,
      sort TEXT NOT NULL,
      created_at TEXT NOT NULL
    ) STRICT`,
    `CREATE TABLE inbox_items (
      arrival INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      kind TEXT NOT NULL,
      ref_key TEXT NOT NULL,
      title TEXT NOT NULL,
      severity TEXT,
      subject TEXT NOT NULL,
      row_key TEXT NOT NULL,
      happened_at INTEGER NOT NULL,
      source TEXT NOT NULL,
      created_at TEXT NOT NULL,
      state TEXT NOT NULL,
      reviewed_at TEXT,
      reopened_at TEXT,
      covers_until INTEGER,
      stamp TEXT,
      cve_count INTEGER,
      cve_ids TEXT,
      UNIQUE (kind, ref_key)
    ) STRICT`,
    `CREATE INDEX inbox_rows
      ON inbox_items (state, row_key, happened_at, kind, severity, reviewed_at)`,
    'CREATE INDEX inbox_window ON inbox_items (kind, row_key, happened_at)',
    `CREATE TABLE inbox_progress (
      alerts_checked_at INTEGER,
      min_level INTEGER,
      remaining INTEGER NOT NULL,
      unchecked TEXT,
      findings_until INTEGER
    ) STRICT`,
  ],
  [
    'ALTER TABLE endpoints ADD indices TEXT',
    `ALTER TABLE preferences ADD counts_read_at TEXT NOT NULL DEFAULT '{}'`,
  ],
];
