/**
 * Where Wazuh 4 keeps each kind of data, less the web dashboard's demo data. Neither pattern
 * matches an index of Wazuh 5, whose fields differ and would give wrong numbers.
 */
export const INDICES = {
  alerts: 'wazuh-alerts-*,-wazuh-alerts-*sample-*',
  vulnerabilities:
    'wazuh-states-vulnerabilities-*,-wazuh-states-vulnerabilities-*sample-*',
};

export type IndexedSubject = keyof typeof INDICES;

export const ALERT = {
  time: 'timestamp',
  level: 'rule.level',
  ruleId: 'rule.id',
  description: 'rule.description',
  groups: 'rule.groups',
  agentId: 'agent.id',
  agentName: 'agent.name',
};

/** Where the text filter looks for whole words or whole values. */
export const ALERT_TEXT_FIELDS = [
  ALERT.description,
  ALERT.agentName,
  'full_log',
  'data.srcip',
  'data.srcuser',
  'data.dstuser',
  'data.win.eventdata.ipAddress',
  'data.win.eventdata.targetUserName',
  'syscheck.path',
];

export const FINDING = {
  cveId: 'vulnerability.id',
  severity: 'vulnerability.severity',
  score: 'vulnerability.score.base',
  description: 'vulnerability.description',
  detectedAt: 'vulnerability.detected_at',
  packageName: 'package.name',
  packageVersion: 'package.version',
  agentId: 'agent.id',
  agentName: 'agent.name',
};
