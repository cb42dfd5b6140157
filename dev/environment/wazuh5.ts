/** The invented data in the form that Wazuh 5 stores, so that one environment serves both generations. */
import { createHash } from 'node:crypto';
import { isIP } from 'node:net';
import { isAtLeast } from '../../src/rules/versions';
import type { IndexedDocument } from '../opensearch/mapping';
import { type FleetAgent, MANAGER_NAME } from './agent';
import type { AlertDocument } from './alerts';
import type { VulnerabilityDocument } from './findings';
import { INVENTORY, type InventoryKind, type InventoryRow } from './inventory';

export const CLUSTER_NAME = 'wazuh';

export const FINDING_STREAMS = [
  'access-management',
  'applications',
  'cloud-services',
  'network-activity',
  'security',
  'system-activity',
  'other',
  'unclassified',
].map(category => `wazuh-findings-v5-${category}`);

const sha1 = (text: string) => createHash('sha1').update(text).digest('hex');

export const ruleUuid = (ruleId: string) =>
  sha1(ruleId).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');

const levelWord = (level = 0) =>
  ['informational', 'low', 'medium', 'high', 'critical'][
    [4, 7, 12, 15].filter(from => level >= from).length
  ]!;

/** Each Wazuh 5 field, and the Wazuh 4 fields that it is filled from. */
const EVENT_FIELDS: Record<string, string[]> = {
  'event.original': ['full_log'],
  'event.code': ['data.win.system.eventID'],
  message: ['data.win.system.message'],
  'host.hostname': ['predecoder.hostname', 'data.win.system.computer'],
  'source.ip': [
    'data.srcip',
    'data.win.eventdata.ipAddress',
    'data.office365.ClientIP',
    'data.src_ip',
    'data.aws.sourceIPAddress',
  ],
  'destination.ip': [
    'data.dstip',
    'data.win.eventdata.destinationIp',
    'data.dest_ip',
  ],
  'user.name': [
    'data.srcuser',
    'data.win.eventdata.subjectUserName',
    'data.aws.userIdentity.userName',
  ],
  'user.email': ['data.office365.UserId'],
  'user.target.name': ['data.dstuser', 'data.win.eventdata.targetUserName'],
  'process.name': ['predecoder.program_name'],
  'process.executable': [
    'data.win.eventdata.image',
    'data.win.eventdata.processName',
  ],
  'file.path': ['syscheck.path'],
  'wazuh.rule.title': ['rule.description'],
  'wazuh.rule.mitre.technique.id': ['rule.mitre.id'],
  'wazuh.rule.mitre.technique.name': ['rule.mitre.technique'],
  'wazuh.agent.id': ['agent.id'],
  'wazuh.agent.name': ['agent.name'],
};

const fieldOf = (source: unknown, field: string): unknown =>
  field
    .split('.')
    .reduce(
      (parent, step) => (parent as Record<string, unknown> | undefined)?.[step],
      source,
    );

/** Turns dotted names into nested objects, leaving out what is undefined. */
export function nested(flat: Record<string, unknown>): object {
  const root: Record<string, unknown> = {};
  for (const [field, value] of Object.entries(flat)) {
    const steps = field.split('.');
    const last = steps.pop()!;
    if (value !== undefined) {
      steps.reduce(
        (parent, step) => (parent[step] ??= {}) as typeof root,
        root,
      )[last] = value;
    }
  }
  return root;
}

export function asFinding({ _id, _source }: AlertDocument): IndexedDocument {
  const { rule } = _source;
  const level = levelWord(Math.max(...[rule.level ?? 0].flat()));
  const nanoseconds = String(
    parseInt(sha1(_id).slice(0, 8), 16) % 1e6,
  ).padStart(6, '0');
  const event = Object.entries(EVENT_FIELDS).map(([field, from]) => [
    field,
    from.map(old => fieldOf(_source, old)).find(value => value !== undefined),
  ]);
  return {
    // Three of the streams stay empty, as on a real install.
    _index: `.ds-${FINDING_STREAMS[Number(rule.id) % 5 || 0]}-000001`,
    _id,
    _source: nested({
      '@timestamp': new Date(_source.timestamp)
        .toISOString()
        .replace('Z', `${nanoseconds}Z`),
      ...Object.fromEntries(event),
      'wazuh.cluster.name': CLUSTER_NAME,
      'wazuh.integration.name': rule.groups[0],
      'wazuh.integration.category': rule.groups[1]?.trim(),
      'wazuh.rule.id': ruleUuid(rule.id),
      // One finding in ten has its level only among its tags.
      'wazuh.rule.level': nanoseconds.endsWith('0') ? undefined : level,
      'wazuh.rule.tags': [level, 'invented'],
    }),
  };
}

const CONDITIONS: [RegExp, string][] = [
  [
    /^Package less than or equal to (.*)/,
    'Affected up to $1; no fixed version yet',
  ],
  [/^Package less than (.*)/, 'Fixed in $1'],
  [/^Package equal to (.*)/, 'Affected version $1 only; no fixed version yet'],
  [/^Package default status/, 'All versions affected; no fixed version yet'],
];

export function asVulnerability5({
  _id,
  _source,
}: VulnerabilityDocument): IndexedDocument {
  const { agent, vulnerability, ...rest } = _source;
  const { id, severity, score, category, detected_at, published_at, scanner } =
    vulnerability;
  const condition = CONDITIONS.reduce(
    (text, change) => text.replace(...change),
    scanner.condition,
  );
  return {
    _index: 'wazuh-states-vulnerabilities',
    _id,
    _source: {
      ...rest,
      package: { path: null, ...rest.package },
      vulnerability: {
        id,
        severity,
        score,
        category,
        detected_at,
        published_at,
        scanner: { ...scanner, condition },
      },
      wazuh: {
        agent: { id: agent.id, name: agent.name },
        cluster: {
          name: rest.wazuh.cluster.name.replace(MANAGER_NAME, CLUSTER_NAME),
        },
      },
    },
  };
}

/** Wazuh 4's inventory fields under their new names. */
const INVENTORY_FIELDS: Record<InventoryKind, Record<string, string>> = {
  os: {
    hostname: 'host.hostname',
    architecture: 'host.architecture',
    'os.name': 'host.os.name',
    'os.version': 'host.os.version',
    'os.codename': 'host.os.codename',
    'os.build': 'host.os.build',
    release: 'host.os.kernel',
  },
  hardware: {
    board_serial: 'host.serial_number',
    'cpu.name': 'host.cpu.name',
    'cpu.cores': 'host.cpu.cores',
    'cpu.mhz': 'host.cpu.speed',
    'ram.total': 'host.memory.total',
    'ram.free': 'host.memory.free',
  },
  packages: {
    name: 'package.name',
    version: 'package.version',
    architecture: 'package.architecture',
    format: 'package.type',
    location: 'package.path',
  },
  ports: {
    protocol: 'network.transport',
    'local.ip': 'source.ip',
    'local.port': 'source.port',
    'remote.ip': 'destination.ip',
    'remote.port': 'destination.port',
    state: 'interface.state',
    process: 'process.name',
    pid: 'process.pid',
  },
  processes: {
    name: 'process.name',
    pid: 'process.pid',
    cmd: 'process.command_line',
  },
};

function inventoryValue(field: string, value: InventoryRow[string]) {
  if (value === undefined || value === ' ') {
    return null;
  }
  if (field.endsWith('.ip')) {
    return isIP(String(value)) ? [value] : null;
  }
  if (field.startsWith('host.memory')) {
    return Number(value) * 1024;
  }
  return /pid|speed/.test(field) ? Math.round(Number(value)) : value;
}

/** An agent's inventory documents. A 4.x agent has none. */
export function inventoryDocuments(
  agent: FleetAgent,
  changedAt: number,
): IndexedDocument[] {
  if (
    !isAtLeast(agent.version ?? '0', '5') ||
    !['usual', 'large'].includes(agent.inventory)
  ) {
    return [];
  }
  return Object.entries(INVENTORY_FIELDS).flatMap(([kind, fields]) =>
    INVENTORY[kind as InventoryKind](agent).map((row, place) => {
      const checksum = sha1(`${agent.id} ${kind} ${place}`);
      return {
        _index: `wazuh-states-inventory-${kind === 'os' ? 'system' : kind}`,
        _id: `${CLUSTER_NAME}_${agent.id}_${checksum}`,
        _source: nested({
          ...Object.fromEntries(
            Object.entries(fields).map(([old, field]) => [
              field,
              inventoryValue(field, row[old]),
            ]),
          ),
          'checksum.hash.sha1': checksum,
          'state.modified_at': new Date(changedAt).toISOString(),
          'wazuh.agent.id': agent.id,
          'wazuh.agent.name': agent.name,
          'wazuh.cluster.name': CLUSTER_NAME,
        }),
      };
    }),
  );
}
