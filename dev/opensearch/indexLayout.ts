import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FIELD_TYPES, INDEX_PREFIXES, type IndexSubject } from './mapping';

export interface IndexLayout {
  settings?: object;
  mappings?: object;
}

/** As in a stock install. */
const SHARDS: Record<IndexSubject, number> = { alerts: 3, vulnerabilities: 1 };

/** The benchmark's replay of the official dashboard reads these too. */
const DASHBOARD_FIELDS: Record<IndexSubject, object> = {
  alerts: { 'manager.name': 'keyword' },
  vulnerabilities: {
    'wazuh.cluster.name': 'keyword',
    'vulnerability.published_at': 'date',
  },
};

/**
 * The settings and mappings to make an index with: Wazuh's own when `WAZUH_TEMPLATES` names a
 * folder with `4.14-alerts.json` and `4.14-vulnerabilities.json`, and otherwise our small ones.
 */
export function layoutOf(index: string): IndexLayout {
  const subject = index.startsWith(INDEX_PREFIXES.alerts)
    ? 'alerts'
    : 'vulnerabilities';
  const folder = process.env.WAZUH_TEMPLATES;
  if (folder) {
    const file = join(folder, `4.14-${subject}.json`);
    return JSON.parse(readFileSync(file, 'utf8')).template;
  }
  const properties = Object.entries({
    ...FIELD_TYPES[subject],
    ...DASHBOARD_FIELDS[subject],
  }).map(([field, type]) => [field, { type }]);
  return {
    settings: { 'index.number_of_shards': SHARDS[subject] },
    mappings: { dynamic: false, properties: Object.fromEntries(properties) },
  };
}
