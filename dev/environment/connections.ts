import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import type { IndexedDocument } from '../opensearch/mapping';
import { type FleetAgent, STATUS_CODE } from './agent';
import { alertDocument, type SeedHost } from './alerts';
import { CLUSTER_NAME, nested } from './wazuh5';

/** A stretch in which an agent was really away. Without `to`, it still is. */
export interface SeedAbsence {
  from: number;
  to?: number;
  /** It shut down, rather than going silent. */
  clean?: boolean;
}

const NOTICED_AFTER_MS = 15 * MINUTE;
const SNAPSHOT_EVERY_MS = { 4: 15 * MINUTE, 5: 10 * MINUTE };

const RULES = {
  503: 'Wazuh agent started.',
  504: 'Wazuh agent disconnected.',
  506: 'Wazuh agent stopped.',
};

const noticedAt = ({ from, clean }: SeedAbsence) =>
  from + (clean ? 0 : NOTICED_AFTER_MS);
const iso = (time: number) => new Date(time).toISOString();

function snapshotOf(
  generation: 4 | 5,
  { id, name }: SeedHost,
  at: number,
  absence?: SeedAbsence,
): IndexedDocument {
  const status = absence ? 'disconnected' : 'active';
  const code = absence?.clean
    ? STATUS_CODE.shutDown
    : STATUS_CODE.keepAlivesStopped;
  const facts = {
    id,
    name,
    status,
    status_code: absence ? code : STATUS_CODE.none,
  };
  const lastSeen = iso(absence?.from ?? at);
  const marked = absence && iso(noticedAt(absence));
  return {
    _id: `${id}-${name}-${at}`,
    _index:
      generation === 4
        ? `wazuh-monitoring-${iso(at).slice(0, 4)}.1w`
        : '.ds-wazuh-metrics-agents-000001',
    _source:
      generation === 4
        ? nested({
            ...facts,
            timestamp: iso(at),
            lastKeepAlive: lastSeen,
            disconnection_time: marked,
            'cluster.name': 'disabled',
          })
        : {
            '@timestamp': iso(at).replace('Z', '123456Z'),
            wazuh: {
              agent: nested({
                ...facts,
                last_seen: lastSeen,
                disconnected_at: marked,
              }),
              cluster: { name: CLUSTER_NAME },
            },
          },
  };
}

/** What Wazuh records of these absences. As in life, a return from silence raises no alert. */
export function connectionDocuments(
  generation: 4 | 5,
  host: SeedHost,
  absences: SeedAbsence[],
  period: { from: number; to: number },
) {
  const alertOf = (rule: keyof typeof RULES, timestamp: number) =>
    alertDocument({
      id: `${host.id}-${rule}-${timestamp}`,
      timestamp,
      host,
      ruleId: String(rule),
      level: 3,
      description: RULES[rule],
      groups: ['ossec'],
    });
  const alerts = absences.flatMap(absence => [
    alertOf(absence.clean ? 506 : 504, noticedAt(absence)),
    ...(absence.clean && absence.to ? [alertOf(503, absence.to)] : []),
  ]);
  const documents: IndexedDocument[] = [];
  for (
    let at = period.from;
    at <= period.to;
    at += SNAPSHOT_EVERY_MS[generation]
  ) {
    const current = absences.find(
      absence => noticedAt(absence) <= at && at < (absence.to ?? Infinity),
    );
    documents.push(snapshotOf(generation, host, at, current));
  }
  return { alerts: generation === 4 ? alerts : [], documents };
}

/** Past absences of a few notable agents: hours ago, minutes long, and whether it was a clean stop. */
const PASTS: Record<string, [number, number, boolean?][]> = {
  'web-1': [[80, 25, true]],
  'db-1': [],
  'edge-v6': [
    [5, 50],
    [19, 130],
    [30, 45],
    [52, 300],
    [71, 60],
    [88, 40],
    [101, 180],
    [123, 55],
    [140, 95],
  ],
  'till-1': [
    [26, 70],
    [98, 240],
  ],
};

/** A week of connection records for those notable agents that are in the fleet. */
export function seedConnections(
  generation: 4 | 5,
  agents: FleetAgent[],
  now: number,
) {
  const parts = agents.flatMap(agent => {
    const absences = PASTS[agent.name]?.map(
      ([hours, minutes, clean]): SeedAbsence => {
        const from = now - hours * HOUR - minutes * MINUTE;
        return { from, to: from + minutes * MINUTE, clean };
      },
    );
    if (agent.status === 'disconnected' && agent.lastKeepAlive) {
      absences?.push({ from: agent.lastKeepAlive });
    }
    return absences
      ? connectionDocuments(generation, agent, absences, {
          from: now - 7 * DAY,
          to: now,
        })
      : [];
  });
  return {
    alerts: parts.flatMap(part => part.alerts),
    documents: parts.flatMap(part => part.documents),
  };
}
