import { millisecondsInMinute } from 'date-fns/constants';
import type { Agent } from '../../types/agent';
import type { TimeWindow } from '../../types/alert';
import type { Host } from '../../types/fleet';
import type {
  Absence,
  ConnectionRecords,
  DropCounts,
} from '../../types/hostHistory';
import { orderBy } from '../../utils/naturalOrder';
import { attentionGroupOf } from './status';

/** A host with this many drops in a week keeps dropping. */
export const KEEPS_DROPPING_FROM = 3;

/** Records of one moment can be this far apart, and an agent's last events can trail its stop. */
const SLACK_MS = millisecondsInMinute;

/** Signs of life this close leave no room for a drop to pass unrecorded: two snapshots, with one missed. */
const CONTINUOUS_MS = 35 * millisecondsInMinute;

export interface ConnectionHistory {
  period: TimeWindow;
  /** Latest first. */
  absences: (Absence & { ongoing: boolean })[];
  /** How many of them began in the period by the host going silent. */
  drops: number;
  /** When it is known to have been connected. Time that is in neither list is unknown. */
  connected: TimeWindow[];
}

export const startOfAbsence = ({ lastSeen, noticedAt }: Absence): number =>
  lastSeen ?? noticedAt;

export const isDrop = ({ reason }: Absence): boolean =>
  reason === undefined || reason === 'silent';

/** Whether a later record is of the same absence as an earlier one. */
function continues(earlier: Absence, later: Absence, signs: number[]): boolean {
  if (later.lastSeen !== undefined) {
    // Through a worker, the last keep-alive can be stamped some seconds after the alert of a stop.
    return (
      later.lastSeen <=
      earlier.stillDownAt + (earlier.lastSeen === undefined ? SLACK_MS : 0)
    );
  }
  // An alert has no last keep-alive. It is of an absence that is known otherwise, if nothing shows a return before it.
  return (
    earlier.lastSeen !== undefined &&
    later.noticedAt <= earlier.stillDownAt + CONTINUOUS_MS &&
    !signs.some(at => at > earlier.stillDownAt && at < later.noticedAt)
  );
}

function distinctAbsences(records: Absence[], signs: number[]): Absence[] {
  const absences: Absence[] = [];
  // At the same time, the record that knows the last keep-alive comes first.
  for (const record of orderBy(
    orderBy(records, ({ lastSeen }) => lastSeen),
    startOfAbsence,
  )) {
    const last = absences.at(-1);
    if (last && continues(last, record, signs)) {
      last.lastSeen ??= record.lastSeen;
      last.reason ??= record.reason;
      last.noticedAt = Math.min(last.noticedAt, record.noticedAt);
      last.stillDownAt = Math.max(last.stillDownAt, record.stillDownAt);
    } else {
      absences.push({ ...record });
    }
  }
  return absences;
}

function connectedStretches(
  signs: number[],
  absences: Absence[],
): TimeWindow[] {
  const stretches: TimeWindow[] = [];
  let open: TimeWindow | undefined;
  let place = 0;
  for (const at of signs) {
    while ((absences[place]?.backBy ?? Infinity) <= at) {
      place += 1;
      open = undefined;
    }
    const absence = absences[place];
    // The manager goes on listing a silent host as active until it notices.
    if (absence && at > startOfAbsence(absence)) {
      continue;
    }
    if (open && at - open.to <= CONTINUOUS_MS) {
      open.to = at;
    } else {
      open = { from: at, to: at };
      stretches.push(open);
    }
  }
  return stretches;
}

/** Joins the indexer's records and the host's present state. Wazuh records no returns, so each is only bounded. */
export function connectionHistory(
  records: ConnectionRecords,
  agent?: Agent,
): ConnectionHistory {
  const {
    status,
    lastKeepAlive,
    disconnectedAt,
    readAt = 0,
    reason,
  } = agent ?? {};
  const present: Absence[] =
    status === 'disconnected'
      ? [
          {
            lastSeen: lastKeepAlive,
            noticedAt: disconnectedAt ?? readAt,
            stillDownAt: readAt,
            reason,
          },
        ]
      : [];
  const known = [...records.absences, ...present];
  const keepAlives = [
    ...known.map(({ lastSeen }) => lastSeen),
    agent?.keepAliveEstimated ? readAt : lastKeepAlive,
  ];
  const certain = new Set([
    ...records.starts,
    ...keepAlives.filter(at => at !== undefined),
  ]);
  // The manager goes on listing a quiet host as active.
  const silentFrom =
    (agent && attentionGroupOf(agent) === 'quiet' && lastKeepAlive) || Infinity;
  const signs = [
    ...new Set([
      ...certain,
      ...records.signsOfLife.filter(at => at <= silentFrom),
    ]),
  ].sort((a, b) => a - b);

  const absences = distinctAbsences(known, signs).map((absence, place, all) => {
    const next = all[place + 1];
    const sign = signs.find(
      at => at > absence.stillDownAt + (certain.has(at) ? 0 : SLACK_MS),
    );
    const backBy = next
      ? Math.min(sign ?? Infinity, startOfAbsence(next))
      : sign;
    return {
      ...absence,
      backBy,
      ongoing: backBy === undefined && present.length > 0,
    };
  });

  const { from, to } = records.period;
  return {
    period: { from, to: Math.max(to, readAt) },
    connected: connectedStretches(signs, absences).filter(
      stretch => stretch.to >= from,
    ),
    drops: absences.filter(
      absence =>
        isDrop(absence) &&
        absence.noticedAt >= from &&
        startOfAbsence(absence) >= from - CONTINUOUS_MS,
    ).length,
    absences: absences.reverse(),
  };
}

/** Gives a host's number of drops if it keeps dropping. Drops of an earlier host with its id do not count. */
export function frequentDrops({
  hosts,
}: DropCounts): (host: Host) => number | undefined {
  const frequent = new Map(
    hosts.flatMap(({ id, name, drops }) =>
      drops >= KEEPS_DROPPING_FROM ? [[`${id} ${name}`, drops]] : [],
    ),
  );
  return ({ agent }) => frequent.get(`${agent.id} ${agent.name}`);
}
