import type { EvidenceKind } from '../../../types/alert';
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
  /** Like `fromStart`, but their values hold no spaces, so a text that has one skips them. */
  unspaced: string[];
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
    /** The host name in a syslog line. */
    device: string[];
    text: TextFields;
    /** The fields that can hold each kind of evidence. */
    evidence: Record<Exclude<EvidenceKind, 'technique'>, string[]>;
    techniques: { id: string; name: string }[];
  };
  levels: AlertLevels;
  history: HistoryFields;
}

/** Where a host's connection history is recorded. */
interface HistoryFields {
  snapshot: {
    time: string;
    id: string;
    name: string;
    status: string;
    code: string;
    lastSeen: string;
    /** Present where it is mapped, so that the indexer can group snapshots into outages. */
    disconnectedAt?: string;
  };
  /** The rules of connection alerts, where any are raised. */
  rules?: {
    started: string[];
    silent: string;
    stopped: string;
    managerStarted: string;
  };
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
  packageType: 'package.type',
  packagePath: 'package.path',
  condition: 'vulnerability.scanner.condition',
  /** Wazuh's own page from 4.12 on, and before 5.0 a list of others. */
  advisories: ['vulnerability.scanner.reference', 'vulnerability.reference'],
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
    device: ['predecoder.hostname'],
    evidence: {
      log: names('full_log data.win.system.message'),
      source: names(`
        data.srcip data.src_ip data.win.eventdata.ipAddress data.win.eventdata.sourceIp
        data.office365.ClientIP data.aws.sourceIPAddress
        data.gcp.protoPayload.requestMetadata.callerIp`),
      destination: names(
        'data.dstip data.dest_ip data.win.eventdata.destinationIp',
      ),
      user: names(`
        data.srcuser data.dstuser data.win.eventdata.subjectUserName
        data.win.eventdata.targetUserName data.win.eventdata.user data.office365.UserId
        data.aws.userIdentity.userName data.github.actor syscheck.audit.user.name
        data.gcp.protoPayload.authenticationInfo.principalEmail`),
      program: names(`
        predecoder.program_name data.command data.audit.exe data.win.eventdata.image
        data.win.eventdata.processName data.win.eventdata.newProcessName`),
      file: names('syscheck.path data.file data.win.eventdata.targetFilename'),
    },
    techniques: [{ id: 'rule.mitre.id', name: 'rule.mitre.technique' }],
    text: {
      anywhere: names(`
        agent.name full_log predecoder.hostname syscheck.path data.*user data.*User data.message
        data.win.system.message data.win.system.computer data.win.eventdata.*mage
        data.win.eventdata.*rocessName data.win.eventdata.*ommandLine data.office365.UserId
        data.gcp.*Email data.aws.userIdentity.arn data.docker.*image data.audit.exe
        data.win.eventdata.*UserName`),
      phrase: names('full_log data.*ip data.*Ip data.*ddr*'),
      fromStart: names(
        'predecoder.program_name data.*actor data.*name data.*Name data.*command',
      ),
      unspaced: names(`
        agent.ip data.win.system.eventID data.*ip data.*Ip data.*ddr* data.*IP
        data.*mail data.*host data.*Host`),
    },
  },
  levels: numericLevels('rule.level'),
  history: {
    snapshot: {
      time: 'timestamp',
      id: 'id',
      name: 'name',
      status: 'status',
      code: 'status_code',
      lastSeen: 'lastKeepAlive',
    },
    rules: {
      started: ['501', '503'],
      silent: '504',
      stopped: '506',
      managerStarted: '502',
    },
  },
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
    device: names('log.syslog.hostname observer.hostname host.hostname'),
    evidence: {
      log: names('message event.original'),
      source: names('source.ip client.ip'),
      destination: names('destination.ip server.ip'),
      user: names(
        'user.name user.email user.target.name user.effective.name source.user.name',
      ),
      program: names('process.name process.executable'),
      file: names('file.path'),
    },
    techniques: ['technique', 'subtechnique'].map(kind => ({
      id: `wazuh.rule.mitre.${kind}.id`,
      name: `wazuh.rule.mitre.${kind}.name`,
    })),
    // The raw log, `event.original`, is stored but not indexed.
    text: {
      anywhere: names(`
        wazuh.agent.name message host.name *.hostname user.*name user.*email file.path
        process.*executable process.*command_line container.image.name`),
      phrase: names('message error.message *.ip'),
      fromStart: names(
        'user.id *user.name process.*name container.name observer.name related.user *.domain',
      ),
      unspaced: names('event.code *user.email related.hosts *.address'),
    },
  },
  levels: namedLevels('wazuh.rule.level', 'wazuh.rule.tags'),
  history: {
    snapshot: {
      time: '@timestamp',
      id: 'wazuh.agent.id',
      name: 'wazuh.agent.name',
      status: 'wazuh.agent.status',
      code: 'wazuh.agent.status_code',
      lastSeen: 'wazuh.agent.last_seen',
      disconnectedAt: 'wazuh.agent.disconnected_at',
    },
  },
};

export const SCHEMAS = { 4: WAZUH_4, 5: WAZUH_5 };
