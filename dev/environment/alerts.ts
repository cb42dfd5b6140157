import { createHash, randomUUID } from 'node:crypto';
import { windowEndingAt } from '../../src/rules/time';
import { EVENT_MAKERS } from './alertsEvents';
import { SEED_RULES } from './alertsRules';
import { createDice } from './dice';
import { pickEarly, skewed } from './skew';

export interface SeedHost {
  id: string;
  name: string;
  ip?: string;
}

export interface SeedOptions {
  seed: number;
  count: number;
  /** Nothing is dated later than this. */
  now: number;
  hosts: readonly SeedHost[];
}

export interface AlertFacts {
  id?: string;
  /** Epoch milliseconds. A minute ago unless given. */
  timestamp?: number;
  ruleId?: string;
  /** Like Wazuh, the document leaves level 0 out. */
  level?: number;
  /** An empty one is left out. */
  description?: string;
  groups?: string[];
  host?: SeedHost;
  /** More of the event, such as `full_log` or `data`. */
  fields?: Record<string, unknown>;
}

export type AlertDocument = ReturnType<typeof alertDocument>;

export const DEFAULT_HOST: SeedHost = {
  id: '001',
  name: 'web-1',
  ip: '10.0.0.5',
};

const LONGEST_BURST = 300;

/** Shaped like the ids that the indexer gives out. */
const documentId = (from: string) =>
  createHash('sha1').update(from).digest('base64url').slice(0, 20);

/** One alert, as the indexer holds it. */
export function alertDocument({
  id = documentId(randomUUID()),
  timestamp = Date.now() - 60_000,
  ruleId = '100101',
  level = 5,
  description = 'sshd: Login refused for an unknown account.',
  groups = ['syslog', 'sshd'],
  host = DEFAULT_HOST,
  fields,
}: AlertFacts = {}) {
  const at = new Date(timestamp).toISOString();
  return {
    _index: `wazuh-alerts-4.x-${at.slice(0, 10).replaceAll('-', '.')}`,
    _id: id,
    _source: {
      timestamp: at.replace('Z', '+0000'),
      '@timestamp': at,
      id: (timestamp / 1000).toFixed(3),
      agent: { id: host.id, name: host.name, ...(host.ip && { ip: host.ip }) },
      manager: { name: 'manager-1' },
      input: { type: 'log' },
      rule: {
        id: ruleId,
        ...(level > 0 && { level }),
        ...(description && { description }),
        groups,
        firedtimes: 1,
        mail: level >= 12,
        ...(level >= 5 && {
          mitre: {
            id: ['T1078'],
            tactic: ['Initial Access', 'Persistence'],
            technique: ['Valid Accounts'],
          },
        }),
        pci_dss: ['10.2.4', '10.2.5'],
        nist_800_53: ['AU.14', 'AC.7'],
        gdpr: ['IV_35.7.d'],
        hipaa: ['164.312.b'],
        tsc: ['CC6.8', 'CC7.2', 'CC7.3'],
      },
      ...fields,
    },
  };
}

/**
 * Alerts over the 30 days before `now`, newest first and denser towards it.
 * Some come in bursts that share one millisecond.
 */
export function* streamAlerts({
  seed,
  count,
  now,
  hosts,
}: SeedOptions): Generator<AlertDocument> {
  const dice = createDice(seed);
  const span = now - windowEndingAt(now, '30d').from;
  const longestBurst = Math.min(LONGEST_BURST, count / 40);

  for (let made = 0; made < count && hosts.length > 0; ) {
    const timestamp = now - Math.ceil(((made + 0.5) / count) ** 1.3 * span);
    const at = new Date(timestamp).toISOString();
    const burst = dice.chance(0.2) ? 2 + skewed(dice, longestBurst) : 1;

    for (const end = Math.min(count, made + burst); made < end; made++) {
      const { kind, ...rule } = pickEarly(dice, SEED_RULES);
      const host = pickEarly(dice, hosts);
      yield alertDocument({
        id: documentId(`${seed}:${made}`),
        timestamp,
        host,
        ...rule,
        ...EVENT_MAKERS[kind](dice, host.name, at),
      });
    }
  }
}

export const seedAlerts = (options: SeedOptions): AlertDocument[] =>
  Array.from(streamAlerts(options));
