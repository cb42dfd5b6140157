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
    `ALTER TABLE preferences ADD host_filter TEXT NOT NULL DEFAULT '{}'`,
    // A view's host name is now searched for. For the manager, format 1 stored a label there.
    `UPDATE saved_views SET filters = json_remove(filters, '$.agentName')
      WHERE filters ->> 'agentId' = '000'`,
    'ALTER TABLE group_history ADD host_count INTEGER',
    `UPDATE group_history SET host_count = json_array_length(host_names)
      WHERE json_array_length(host_names) BETWEEN 1 AND 9`,

    'ALTER TABLE inbox_items ADD contents TEXT',
    'ALTER TABLE inbox_items ADD review TEXT',
    'ALTER TABLE inbox_items ADD misses INTEGER NOT NULL DEFAULT 0',
    `UPDATE inbox_items SET review = CASE
        WHEN cve_ids NOTNULL THEN json_object('cveIds', json(cve_ids))
        WHEN covers_until NOTNULL THEN json_object('detectedUntil', covers_until)
        ELSE '{}'
      END
      WHERE kind = 'cveGroup' AND state = 'reviewed'`,
    ...['covers_until', 'stamp', 'cve_count', 'cve_ids'].map(
      column => `ALTER TABLE inbox_items DROP ${column}`,
    ),
    `UPDATE inbox_items
      SET row_key = json_array(row_key ->> 0, row_key ->> 1, subject ->> 'host', NULL)
      WHERE row_key LIKE '[%'`,
    'DROP INDEX inbox_rows',
    `CREATE INDEX inbox_rows
      ON inbox_items (state, row_key, reviewed_at, happened_at, kind, severity)`,
    'DROP INDEX inbox_window',
    'CREATE INDEX inbox_window ON inbox_items (kind, severity, happened_at)',

    'ALTER TABLE inbox_progress RENAME TO old_progress',
    'CREATE TABLE inbox_progress (alerts TEXT, packages TEXT) STRICT',
    `INSERT INTO inbox_progress (alerts)
      SELECT json_object(
        'checkedAt', alerts_checked_at,
        'minLevel', coalesce(min_level, 0),
        'since', min(alerts_checked_at - 86400000, coalesce(unchecked ->> 'from', alerts_checked_at)),
        'done', json_object(),
        'waiting', json_object(),
        'remaining', remaining,
        'remainingIn', json_object('from', alerts_checked_at - 86400000, 'to', alerts_checked_at)
      )
      FROM old_progress WHERE alerts_checked_at NOTNULL`,
    'DROP TABLE old_progress',
  ],
];
