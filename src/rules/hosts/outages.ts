import type { Fleet, Host, Outage, SharedTrait } from '../../types/fleet';
import { orderBy } from '../../utils/naturalOrder';
import { burstsAmong, FEWEST_IN_BURST } from './bursts';
import { subnetKeyOf, subnetNameOf } from './ipKeys';
import { hostById } from './merge';
import { isSilent } from './status';

/** The most that the chance of any false notice may be, on a day when hosts go silent only at random. */
const FALSE_ALARM_CHANCE = 0.03;

/** A trait is named when this share of an outage's hosts has it, so that a bystander does not erase it. */
const MOST = 2 / 3;

/** Hosts are in this group unless someone took them out, so sharing it says nothing. */
const EVERYONE = 'default';

/** What a manager without a cluster calls itself, unless it was renamed. */
const ONLY_NODE = 'node01';

/** With nothing in common, an outage is described by this many subnets or groups, if they hold most of it. */
const MOST_PARTS = 3;

const timeOf = ({ agent }: Host) => agent.lastKeepAlive ?? 0;

const TRAITS: [SharedTrait['kind'], (host: Host) => (string | undefined)[]][] =
  [
    [
      'managerRestart',
      ({ agent }) =>
        agent.reason === 'managerRestarted' ? [agent.reason] : [],
    ],
    ['subnet', ({ ipKey }) => [ipKey && subnetKeyOf(ipKey)]],
    ['group', ({ agent }) => agent.groups.filter(name => name !== EVERYONE)],
    ['node', ({ agent }) => [agent.node]],
  ];

/** Each trait that enough of the hosts have for an outage, with those hosts in their order. */
const byTrait = (hosts: Host[]) =>
  TRAITS.flatMap(([kind, valuesOf]) => {
    const having = new Map<string, Host[]>();
    for (const host of hosts) {
      for (const value of valuesOf(host)) {
        if (value && !having.get(value)?.push(host)) {
          having.set(value, [host]);
        }
      }
    }
    return [...having].flatMap(([value, members]) =>
      members.length < FEWEST_IN_BURST ? [] : { kind, value, members },
    );
  });

/** Looks in the whole fleet and within each trait. The least likely bursts take their hosts, and the rest are looked at again. */
function setsAmong(hosts: Host[]): Host[][] {
  const scopes = [
    hosts,
    ...byTrait(hosts)
      .map(({ members }) => members)
      .filter(members => members.length < hosts.length),
  ];
  // Every host can begin a burst in every scope that it is in, and each of those is a chance to be wrong.
  const tries = scopes.reduce((sum, { length }) => sum + length, 0);
  const bursts = scopes.flatMap(members =>
    burstsAmong(members.map(timeOf), Math.log(FALSE_ALARM_CHANCE / tries)).map(
      ({ start, end, logChance }) => ({
        members: members.slice(start, end),
        logChance,
      }),
    ),
  );

  const taken = new Set<Host>();
  const sets: Host[][] = [];
  for (const { members } of bursts.sort((a, b) => a.logChance - b.logChance)) {
    if (!members.some(host => taken.has(host))) {
      members.forEach(host => taken.add(host));
      sets.push(members);
    }
  }
  return sets.length > 0
    ? sets.concat(setsAmong(hosts.filter(host => !taken.has(host))))
    : [];
}

function traitsOfMost(hosts: Host[], clustered: boolean) {
  const traits = byTrait(hosts).filter(
    ({ kind }) => clustered || kind !== 'node',
  );
  const largestOf = (wanted: SharedTrait['kind']) =>
    traits
      .filter(({ kind }) => kind === wanted)
      .sort((a, b) => b.members.length - a.members.length)
      .slice(0, MOST_PARTS);
  const holdMost = (parts: typeof traits) =>
    new Set(parts.flatMap(({ members }) => members)).size >=
    MOST * hosts.length;
  return (
    [
      traits.filter(trait => holdMost([trait])),
      largestOf('subnet'),
      largestOf('group'),
    ].find(holdMost) ?? []
  );
}

const outageOf = (hosts: Host[], clustered: boolean): Outage => ({
  hosts,
  at: hosts[0] ? timeOf(hosts[0]) : 0,
  quiet: hosts.filter(({ attention }) => attention === 'quiet').length,
  shared: traitsOfMost(hosts, clustered).map(({ kind, value, members }) => ({
    kind,
    value: kind === 'subnet' ? subnetNameOf(value) : value,
    count: members.length,
  })),
});

/**
 * Hosts that were last heard from within five minutes of each other in the last day, clean shutdowns aside,
 * and more of them than chance explains. Latest first. Nothing is said while unread hosts could belong to one.
 */
export function findOutages({
  hosts,
  silentKnown,
}: Pick<Fleet, 'hosts' | 'silentKnown'>): Outage[] {
  if (!silentKnown) {
    return [];
  }
  const silent = orderBy(
    hosts.filter(host => isSilent(host) && host.agent.reason !== 'stopped'),
    timeOf,
  );
  const clustered = hosts.some(
    ({ agent }) => agent.node && agent.node !== ONLY_NODE,
  );
  return setsAmong(silent)
    .map(members => outageOf(members, clustered))
    .sort((a, b) => b.at - a.at);
}

/** What has become of an outage after a refresh: the one that its hosts are in now, or else those still silent. */
export function followOutage(
  chosen: Outage,
  outages: Outage[],
  hosts: readonly Host[],
): Outage {
  const stillSilent = chosen.hosts.flatMap(was => {
    const host = hostById(hosts, was.agent.id);
    return host && (isSilent(host) || host.attention === 'away') ? host : [];
  });
  const ids = new Set(chosen.hosts.map(({ serial }) => serial));
  return (
    outages.find(outage =>
      outage.hosts.some(({ serial }) => ids.has(serial)),
    ) ?? { ...chosen, hosts: stillSilent }
  );
}
