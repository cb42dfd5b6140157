export type FieldType =
  | 'keyword'
  | 'text'
  | 'date'
  | 'date_nanos'
  | 'long'
  | 'float'
  | 'ip';

export interface IndexedDocument {
  _index: string;
  _id: string;
  _source: object;
}

interface IndexKind {
  /** The start of its indices' names. */
  prefix: string;
  /** The file that holds Wazuh's own mapping, without `.json`. */
  template?: string;
  shards: number;
  /** The fields that the app uses and that are not keywords. Any other text is a keyword. */
  types: Record<string, FieldType>;
}

const VULNERABILITY: IndexKind['types'] = {
  'vulnerability.score.base': 'float',
  'vulnerability.detected_at': 'date',
  'vulnerability.published_at': 'date',
};

export const INVENTORY_INDICES = [
  'system',
  'hardware',
  'packages',
  'ports',
  'processes',
].map(kind => `wazuh-states-inventory-${kind}`);

/** Written apart from the app's own schema, so that a wrong name or type there fails a test. */
const KINDS: IndexKind[] = [
  {
    prefix: 'wazuh-findings-v5',
    template: '5.0-findings',
    shards: 1,
    types: {
      '@timestamp': 'date_nanos',
      message: 'text',
      'source.ip': 'ip',
      'destination.ip': 'ip',
    },
  },
  {
    prefix: 'wazuh-states-vulnerabilities-',
    template: '4.14-vulnerabilities',
    shards: 1,
    types: VULNERABILITY,
  },
  {
    prefix: 'wazuh-states-vulnerabilities',
    template: '5.0-vulnerabilities',
    shards: 1,
    types: VULNERABILITY,
  },
  ...INVENTORY_INDICES.map(prefix => ({
    prefix,
    template: prefix.replace('wazuh-states', '5.0'),
    shards: 1,
    types: { 'state.modified_at': 'date' as const },
  })),
  {
    prefix: 'wazuh-metrics-agents',
    template: '5.0-metrics-agents',
    shards: 1,
    types: {
      '@timestamp': 'date_nanos',
      'wazuh.agent.last_seen': 'date',
      'wazuh.agent.disconnected_at': 'date',
      'wazuh.agent.status_code': 'long',
    },
  },
  { prefix: 'wazuh-monitoring-', shards: 1, types: { timestamp: 'date' } },
];

/** Alerts can be under any name. */
const ALERTS: IndexKind = {
  prefix: '',
  template: '4.14-alerts',
  shards: 3,
  types: {
    timestamp: 'date',
    '@timestamp': 'date',
    'rule.level': 'long',
    full_log: 'text',
  },
};

/** The data stream of a backing index, or else the index itself. */
export const publicName = (index: string) =>
  index.replace(/^\.ds-(.*)-\d{6}$/, '$1');

const kinds = new Map<string, IndexKind>();

export function kindOf(index: string): IndexKind {
  if (!kinds.has(index)) {
    kinds.set(
      index,
      KINDS.find(({ prefix }) => publicName(index).startsWith(prefix)) ??
        ALERTS,
    );
  }
  return kinds.get(index)!;
}

/** Stored, but not searchable. */
export const UNINDEXED = 'event.original';
