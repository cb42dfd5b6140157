import { requireSupport } from '../../../rules/versions';
import { type AlertLevels, numericLevels } from './alerts/levels';

export type IndexedSubject = 'alerts' | 'vulnerabilities';

/** Where one generation of Wazuh keeps its data, and what its fields are called. */
export interface Schema {
  indices: Record<IndexedSubject, string>;
  agent: { id: string; name: string };
  alert: {
    time: string;
    ruleId: string;
    description: string;
    groups: string;
    /** Where the text filter looks for whole words or whole values. */
    text: string[];
  };
  levels: AlertLevels;
}

/** These are the same in every generation. */
export const VULNERABILITY = {
  cveId: 'vulnerability.id',
  severity: 'vulnerability.severity',
  score: 'vulnerability.score.base',
  description: 'vulnerability.description',
  detectedAt: 'vulnerability.detected_at',
  packageName: 'package.name',
  packageVersion: 'package.version',
};

const WAZUH_4: Schema = {
  // The exclusions leave out the web dashboard's demo data.
  indices: {
    alerts: 'wazuh-alerts-*,-wazuh-alerts-*sample-*',
    vulnerabilities:
      'wazuh-states-vulnerabilities-*,-wazuh-states-vulnerabilities-*sample-*',
  },
  agent: { id: 'agent.id', name: 'agent.name' },
  alert: {
    time: 'timestamp',
    ruleId: 'rule.id',
    description: 'rule.description',
    groups: 'rule.groups',
    text: [
      'rule.description',
      'agent.name',
      'full_log',
      'data.srcip',
      'data.srcuser',
      'data.dstuser',
      'data.win.eventdata.ipAddress',
      'data.win.eventdata.targetUserName',
      'syscheck.path',
    ],
  },
  levels: numericLevels('rule.level'),
};

/** The schema of a Wazuh version. Throws if that version has no such data. */
export function schemaFor(
  version: string | undefined,
  subject: IndexedSubject,
): Schema {
  if (version) {
    requireSupport(version, subject);
  }
  return WAZUH_4;
}
