import { millisecondsInMinute } from 'date-fns/constants';
import type { Agent } from '../../types/agent';
import type { Fleet, Outage } from '../../types/fleet';
import { orderBy } from '../../utils/naturalOrder';
import { subnetOf } from './ipKeys';

const WINDOW_MS = 5 * millisecondsInMinute;
const FEWEST = 3;
/** Hosts are in this group unless someone took them out, so sharing it says nothing. */
const EVERYONE = 'default';

const timeOf = (agent?: Agent) => agent?.lastKeepAlive ?? -Infinity;

function valueOfAll<Value>(agents: Agent[], read: (agent: Agent) => Value) {
  const value = agents[0] && read(agents[0]);
  return agents.every(agent => read(agent) === value) ? value : undefined;
}

function describe(agents: Agent[], clustered: boolean): Outage {
  const node = valueOfAll(agents, agent => agent.node);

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

/** Takes the largest set out of drops that are in order of time, then does the same on each side of it. */
function setsAmong(drops: Agent[]): Agent[][] {
  let largest = { start: 0, end: 0 };
  let end = 0;
  drops.forEach((newest, start) => {
    while (timeOf(newest) - timeOf(drops[end]) <= WINDOW_MS) {
      end += 1;
    }
    if (end - start > largest.end - largest.start) {
      largest = { start, end };
    }
  });
  return largest.end - largest.start < FEWEST
    ? []
    : [
        ...setsAmong(drops.slice(0, largest.start)),
        drops.slice(largest.start, largest.end),
        ...setsAmong(drops.slice(largest.end)),
      ];
}

/**
 * Three or more hosts that were last heard from within five minutes of each other in the last day,
 * clean shutdowns aside. Gives every such set, latest first.
 * A set is withheld while hosts that are still unread could belong to it.
 */
export function findOutages(
  fleet: Pick<Fleet, 'hosts' | 'dropsKnownAfter'>,
): Outage[] {
  const drops = orderBy(
    fleet.hosts
      .filter(
        ({ attention, agent }) =>
          attention === 'dropped' && agent.reason !== 'stopped',
      )
      .map(({ agent }) => agent),
    timeOf,
    'desc',
  );

  const node = drops.find(agent => agent.node)?.node;
  const clustered = fleet.hosts.some(
    ({ agent }) => agent.node && agent.node !== node,
  );

  return setsAmong(drops)
    .map(agents => describe(agents, clustered))
    .filter(({ at }) => at - WINDOW_MS > fleet.dropsKnownAfter);
}
