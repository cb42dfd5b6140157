import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Daemon, IndexerHealth } from '../../types/health';

const SILENT_AFTER_MS = millisecondsInHour;
/** Two clocks may differ by this much without either being wrong enough to mention. */
const CLOCK_SLACK_MS = 5 * millisecondsInMinute;

export interface ManagerHealth {
  verdict: 'healthy' | 'starting' | 'notReady' | 'faulty';
  /** The verdict cannot speak for other nodes, if there are any. */
  ownNodeOnly: boolean;
  running: number;
  optionalStopped: number;
  /** Every daemon that is in neither count. */
  unhealthy: Daemon[];
}

const isRunning = ({ state }: Daemon) => state === 'running';
const isOffByChoice = ({ state, optional }: Daemon) =>
  optional && state === 'stopped';
const isStarting = ({ state }: Daemon) =>
  state === 'starting' || state === 'restarting';

function verdictOn(unhealthy: Daemon[]): ManagerHealth['verdict'] {
  if (unhealthy.every(isStarting)) {
    return unhealthy.length === 0 ? 'healthy' : 'starting';
  }
  return unhealthy.every(({ state }) => state === 'notReady')
    ? 'notReady'
    : 'faulty';
}

export function managerHealth(daemons: Daemon[]): ManagerHealth {
  const unhealthy = daemons.filter(
    one => !isRunning(one) && !isOffByChoice(one),
  );
  return {
    verdict: verdictOn(unhealthy),
    ownNodeOnly: daemons.some(({ hidesNodes }) => hidesNodes),
    running: daemons.filter(isRunning).length,
    optionalStopped: daemons.filter(isOffByChoice).length,
    unhealthy,
  };
}

/** A single node cannot hold replicas, so yellow is its normal status. */
export const clusterVerdict = ({ status, dataNodes }: IndexerHealth) =>
  status === 'yellow' && dataNodes === 1 ? 'yellowAlone' : status;

/** What the age of the newest alert says about the flow of alerts. */
export function alertFlow(ageMs: number) {
  if (ageMs < -CLOCK_SLACK_MS) {
    return 'ahead';
  }
  return ageMs >= SILENT_AFTER_MS ? 'silent' : 'flowing';
}
