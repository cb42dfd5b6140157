export type FieldType = 'keyword' | 'text' | 'date' | 'long' | 'float';

export interface IndexedDocument {
  _index: string;
  _id: string;
  _source: object;
}

/**
 * The type of each field that the app searches, sorts or groups by. It is written apart from the
 * app's own field names, so that a wrong name there fails a test.
 */
export const FIELD_TYPES = {
  alerts: {
    timestamp: 'date',
    'rule.id': 'keyword',
    'rule.level': 'long',
    'rule.description': 'keyword',
    'agent.id': 'keyword',
    'agent.name': 'keyword',
    full_log: 'text',
    'data.srcip': 'keyword',
    'data.srcuser': 'keyword',
    'data.dstuser': 'keyword',
    'data.win.eventdata.ipAddress': 'keyword',
    'data.win.eventdata.targetUserName': 'keyword',
    'syscheck.path': 'keyword',
  },
  vulnerabilities: {
    'agent.id': 'keyword',
    'agent.name': 'keyword',
    'package.name': 'keyword',
    'package.version': 'keyword',
    'vulnerability.id': 'keyword',
    'vulnerability.severity': 'keyword',
    'vulnerability.score.base': 'float',
    'vulnerability.detected_at': 'date',
  },
} satisfies Record<string, Record<string, FieldType>>;

export type IndexSubject = keyof typeof FIELD_TYPES;

export const INDEX_PREFIXES: Record<IndexSubject, string> = {
  alerts: 'wazuh-alerts-',
  vulnerabilities: 'wazuh-states-vulnerabilities-',
};

export const INDEX_SUBJECTS = Object.keys(FIELD_TYPES) as IndexSubject[];
