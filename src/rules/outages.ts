import { millisecondsInMinute } from 'date-fns/constants';
import type { Agent } from '../types/agent';
import type { Fleet, Outage } from '../types/fleet';
import { subnetOf } from './ipKeys';
import { orderBy } from './naturalOrder';

const WINDOW_MS = 5 * millisecondsInMinute;
const FEWEST = 3;
/** Hosts are in this group unless someone took them out, so sharing it says nothing. */
const EVERYONE = 'default';

const timeOf = (agent?: Agent) => agent?.lastKeepAlive ?? -Infinity;

function valueOfAll<Value>(agents: Agent[], read: (agent: Agent) => Value) {
  const value = agents[0] && read(agents[0]);
  return agents.every(agent => read(agent) === value) ? value : undefined;
}

function describe(agents: Agent[], { hosts }: Pick<Fleet, 'hosts'>): Outage {
  const node = valueOfAll(agents, agent => agent.node);
  const clustered = hosts.some(
    ({ agent }) => agent.node && agent.node !== node,
  );

  return {
    ids: new Set(agents.map(({ id }) => id)),
    at: timeOf(agents.at(-1)),
    subnet: valueOfAll(agents, ({ ip }) => subnetOf(ip)),
    groups: (agents[0]?.groups ?? []).filter(
      name =>
        name !== EVERYONE &&
        agents.every(({ groups }) => groups.includes(name)),
    ),
    node: clustered ? node : undefined,
    managerRestarted: agents.every(
      ({ reason }) => reason === 'managerRestarted',
    ),
  };
}

/**
 * Three or more hosts that were last heard from within five minutes of each other in the last day,
 * clean shutdowns aside. Gives the largest such set, led by the latest one if that came after it.
 * A set is withheld while hosts that are still unread could belong to it.
 */
export function findOutages(
  fleet: Pick<Fleet, 'hosts' | 'dropsKnownAfter'>,
): Outage[] {
  const drops = orderBy(
    fleet.hosts
      .filter(
        ({ standing, agent }) =>
          standing === 'dropped' && agent.reason !== 'stopped',
      )
      .map(({ agent }) => agent),
    timeOf,
    'desc',
  );

  let end = 0;
  const windows = drops
    .map((newest, start) => {
      while (timeOf(newest) - timeOf(drops[end]) <= WINDOW_MS) {
        end += 1;
      }
      return { start, end, size: end - start };
    })
    .filter(({ size }) => size >= FEWEST);

  const [latest] = windows;
  if (!latest) {
    return [];
  }
  const largest = windows.reduce((most, next) =>
    next.size > most.size ? next : most,
  );
  return [
    drops.slice(latest.start, Math.min(latest.end, largest.start)),
    drops.slice(largest.start, largest.end),
  ]
    .filter(agents => agents.length >= FEWEST)
    .map(agents => describe(agents, fleet))
    .filter(({ at }) => at - WINDOW_MS > fleet.dropsKnownAfter);
}
