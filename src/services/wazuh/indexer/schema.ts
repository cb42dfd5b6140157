import type { IndexedSubject } from '../../../types/indexerClient';
import { type AlertLevels, namedLevels, numericLevels } from './alerts/levels';

/** The fields that a text search covers. Names may have wildcards. */
export interface TextFields {
  /** Searched anywhere in the value. That costs time for each distinct value, so these are few. */
  anywhere: string[];
  /** Split into words by the indexer, or of type `ip`, so that only a phrase query reaches them whole. */
  phrase: string[];
  /** Searched from the start of the value. */
  fromStart: string[];
}

/** Where one generation of Wazuh keeps its data, and what its fields are called. */
export interface Schema {
  /** For inventory, the start of each kind's index name. */
  indices: Record<IndexedSubject, string>;
  /** All clusters on an indexer write to the same indices, and only a field tells them apart. */
  sharedIndices: boolean;
  agent: { id: string; name: string };
  alert: {
    time: string;
    ruleId: string;
    description: string;
    groups: string[];
    text: TextFields;
  };
  levels: AlertLevels;
}

export const CLUSTER_NAME = 'wazuh.cluster.name';

/** Log shippers set this on every document, whatever its format. */
export const SHIPPER_TIME = '@timestamp';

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

const names = (list: string) => list.trim().split(/\s+/);

const WAZUH_4: Schema = {
  // The exclusions leave out the web dashboard's demo data.
  indices: {
    alerts: 'wazuh-alerts-*,-wazuh-alerts-4.x-sample-*',
    vulnerabilities:
      'wazuh-states-vulnerabilities-*,-wazuh-states-vulnerabilities-sample-wazuh-vulnerabilities*',
    inventory: 'wazuh-states-inventory-',
    snapshots: 'wazuh-monitoring-*',
  },
  sharedIndices: false,
  agent: { id: 'agent.id', name: 'agent.name' },
  alert: {
    time: 'timestamp',
    ruleId: 'rule.id',
    description: 'rule.description',
    groups: ['rule.groups'],
    text: {
      anywhere: names(`
        agent.name full_log predecoder.hostname syscheck.path data.*user data.*User data.message
        data.win.system.message data.win.system.computer data.win.eventdata.*mage
        data.win.eventdata.*rocessName data.win.eventdata.*ommandLine data.office365.UserId
        data.gcp.*Email data.aws.userIdentity.arn data.docker.*image data.audit.exe`),
      phrase: names('full_log data.*ip data.*Ip data.*ddr*'),
      fromStart: names(`
        agent.ip predecoder.program_name data.win.system.eventID
        data.*ip data.*Ip data.*ddr* data.*IP data.*actor
        data.*mail data.*name data.*Name data.*host data.*Host data.*command`),
    },
  },
  levels: numericLevels('rule.level'),
};

const WAZUH_5: Schema = {
  indices: {
    alerts: 'wazuh-findings-v5*',
    vulnerabilities: 'wazuh-states-vulnerabilities',
    inventory: 'wazuh-states-inventory-',
    snapshots: 'wazuh-metrics-agents*',
  },
  sharedIndices: true,
  agent: { id: 'wazuh.agent.id', name: 'wazuh.agent.name' },
  alert: {
    time: '@timestamp',
    ruleId: 'wazuh.rule.id',
    description: 'wazuh.rule.title',
    groups: ['wazuh.integration.name', 'wazuh.integration.category'],
    // The raw log, `event.original`, is stored but not indexed.
    text: {
      anywhere: names(`
        wazuh.agent.name message host.name *.hostname user.*name user.*email file.path
        process.*executable process.*command_line container.image.name`),
      phrase: names('message error.message *.ip'),
      fromStart: names(`
        event.code user.id *user.name *user.email process.*name container.name observer.name
        related.user related.hosts *.address *.domain`),
    },
  },
  levels: namedLevels('wazuh.rule.level', 'wazuh.rule.tags'),
};

export const SCHEMAS = { 4: WAZUH_4, 5: WAZUH_5 };
