/**
 * Agents for the stand-in manager, which adds agent 000 itself.
 *
 *   seedFleet({ size: 10_000 })   // NOTABLE_AGENTS first, then a believable crowd
 *   listFleet([{ name: 'web-1' }, { name: 'db-1', status: 'disconnected' }])
 */
import {
  millisecondsInDay as DAY,
  millisecondsInMinute as MINUTE,
} from 'date-fns/constants';
import { isAtLeast } from '../../src/rules/versions';
import {
  type AgentSketch,
  CURRENT_VERSION,
  type FleetAgent,
  makeAgent,
  MASTER_NODE,
  STATUS_CODE,
} from './agent';
import { createDice, type Dice } from './dice';
import { NOTABLE_AGENTS } from './notableAgents';
import { SYSTEMS } from './systems';

const LINUX = [
  SYSTEMS.ubuntu,
  SYSTEMS.olderUbuntu,
  SYSTEMS.debian,
  SYSTEMS.rocky,
];

const KINDS = [
  { prefix: 'www-', groups: ['default', 'web'], systems: LINUX },
  { prefix: 'pg-', groups: ['default', 'databases'], systems: LINUX },
  { prefix: 'app-', groups: ['default'], systems: LINUX },
  { prefix: 'k8s-node-', groups: ['default', 'kubernetes'], systems: LINUX },
  { prefix: 'SRV-', groups: ['windows'], systems: [SYSTEMS.windowsServer] },
  { prefix: 'LT-', groups: ['windows', 'laptops'], systems: [SYSTEMS.windows] },
  { prefix: 'mac-', groups: ['laptops'], systems: [SYSTEMS.macos] },
];

const NODES = [MASTER_NODE, 'worker01', 'worker02'];
const PAST_VERSIONS = ['4.3.11', '4.7.5', '4.9.2', '4.10.1', '4.12.0'];

function condition(dice: Dice): AgentSketch {
  if (dice.chance(7)) {
    const days = dice.chance(10) ? 0 : dice.between(1, 90);
    return {
      status: 'disconnected',
      statusCode: dice.chance(60)
        ? STATUS_CODE.shutDown
        : STATUS_CODE.keepAlivesStopped,
      silentForMs: days * DAY + dice.between(60 * MINUTE, DAY),
    };
  }
  const seconds = dice.chance(0.01)
    ? dice.between(360, 840)
    : dice.between(0, 20);
  return {
    status: dice.chance(0.3) ? 'pending' : 'active',
    silentForMs: seconds * 1000,
  };
}

function crowdMember(
  dice: Dice,
  index: number,
  now: number,
  pastVersions: string[],
): AgentSketch {
  const kind = dice.pick(KINDS);
  const subnet = Math.floor(index / 200);
  const enrolment = {
    name: `${kind.prefix}${index}`,
    ip: [
      10,
      64 + Math.floor(subnet / 256),
      subnet % 256,
      10 + (index % 200),
    ].join('.'),
    enrolledAt: now - dice.between(100, 700) * DAY - dice.between(0, DAY),
  };
  if (dice.chance(1)) {
    return { ...enrolment, ip: 'any', status: 'never_connected' };
  }
  return {
    ...enrolment,
    os: dice.pick(kind.systems),
    groups: kind.groups,
    node: dice.pick(NODES),
    synced: dice.chance(97),
    ...(dice.chance(15) && { version: dice.pick(pastVersions) }),
    ...condition(dice),
  };
}

export function seedFleet({
  size = 48,
  seed = 1,
  now = Date.now(),
  version = CURRENT_VERSION,
  deadNode = '',
} = {}): FleetAgent[] {
  const dice = createDice(seed);
  const pastVersions = PAST_VERSIONS.filter(past => isAtLeast(version, past));
  const fleet = listFleet(NOTABLE_AGENTS.slice(0, size), { now, version });
  let serial = fleet.length;
  while (fleet.length < size) {
    // Removed agents leave gaps, and even a small fleet ends in four-digit ids.
    serial += dice.chance(10) ? dice.between(2, 5) : 1;
    serial = Math.max(serial, fleet.length === size - 3 ? 999 : 0);
    const sketch = crowdMember(dice, fleet.length, now, pastVersions);
    if (sketch.node === deadNode && sketch.status === 'active') {
      sketch.lastKeepAlive = now - 8 * MINUTE - (sketch.silentForMs ?? 0);
    }
    fleet.push(makeAgent(sketch, { serial, now, version }));
  }
  return fleet;
}

/** Exactly these agents, numbered from 001 where they name no id. */
export const listFleet = (
  sketches: AgentSketch[],
  options: { now?: number; version?: string } = {},
): FleetAgent[] =>
  sketches.map((sketch, index) =>
    makeAgent(sketch, { ...options, serial: index + 1 }),
  );
