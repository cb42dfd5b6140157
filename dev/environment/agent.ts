import {
  millisecondsInDay as DAY,
  millisecondsInHour as HOUR,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { type OperatingSystem, SYSTEMS } from './systems';

export const CURRENT_VERSION = '4.14.7';
export const MANAGER_NAME = 'wazuh-manager';
export const MASTER_NODE = 'node01';

export const STATUS_CODE = {
  none: 0,
  versionRefused: 1,
  versionUnreadable: 2,
  shutDown: 3,
  keepAlivesStopped: 4,
  managerRestarted: 5,
};

/** An agent as the stand-in manager holds it. Times are epoch milliseconds. */
export interface FleetAgent {
  id: string;
  name: string;
  ip: string;
  /** `active`, `disconnected`, `pending` or `never_connected`; any other text is passed on. */
  status: string;
  statusCode: number;
  os?: OperatingSystem;
  /** Bare, like `4.14.7`. */
  version?: string;
  groups?: string[];
  node: string;
  synced: boolean;
  enrolledAt: number;
  /** A fixed time. An agent that still checks in has `silentForMs` instead. */
  lastKeepAlive?: number;
  /** Its last keep-alive is always this long before the manager's present time. */
  silentForMs?: number;
  disconnectedAt?: number;
  /** `large` has over 500 packages. */
  inventory: 'usual' | 'large' | 'notScanned' | 'noDatabase';
}

export type AgentSketch = Partial<FleetAgent>;

const agentId = (serial: number): string => String(serial).padStart(3, '0');

/** What an agent lacks until its first full keep-alive. */
export const NO_CONTACT: AgentSketch = {
  os: undefined,
  version: undefined,
  groups: undefined,
  node: 'unknown',
  synced: false,
  inventory: 'noDatabase',
};

function usualFor(sketch: AgentSketch, now: number): AgentSketch {
  if (sketch.status === 'never_connected') {
    return NO_CONTACT;
  }
  if (sketch.status !== 'disconnected') {
    return { silentForMs: 5000 };
  }
  const lastKeepAlive =
    sketch.lastKeepAlive ?? now - (sketch.silentForMs ?? 2 * HOUR);
  const statusCode = sketch.statusCode ?? STATUS_CODE.keepAlivesStopped;
  const wait = statusCode === STATUS_CODE.keepAlivesStopped ? 15 * MINUTE : 0;
  const disconnectedAt = Math.min(now, lastKeepAlive + wait);
  return { lastKeepAlive, statusCode, disconnectedAt };
}

/** Fills in whatever a sketch does not mention. A field set to `undefined` stays missing. */
export function makeAgent(
  sketch: AgentSketch,
  { serial = 1, now = Date.now(), version = CURRENT_VERSION } = {},
): FleetAgent {
  return {
    id: agentId(serial),
    name: `host-${sketch.id ?? agentId(serial)}`,
    ip: `10.0.0.${(serial % 250) + 4}`,
    status: 'active',
    statusCode: STATUS_CODE.none,
    os: SYSTEMS.ubuntu,
    version,
    groups: ['default'],
    node: MASTER_NODE,
    synced: true,
    enrolledAt: now - 200 * DAY,
    inventory: 'usual',
    ...usualFor(sketch, now),
    ...sketch,
  };
}

/** Agent 000, which a 4.x manager lists beside its fleet. */
export const MANAGER_AGENT = makeAgent({
  id: '000',
  name: MANAGER_NAME,
  ip: '127.0.0.1',
  groups: undefined,
});
