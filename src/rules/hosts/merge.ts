import type { Agent, HostLink, HostRef } from '../../types/agent';
import type { Fleet, Host } from '../../types/fleet';
import { freshnessOf, isOlderThan } from '../freshness';
import { attentionGroupOf, CHECKED_IN_WITHIN_MS, MANAGER_ID } from './status';

/** How many of the hosts, which are in order of id, have an id up to this number. */
export function countUpTo(hosts: readonly Host[], serial: number): number {
  let [low, high] = [0, hosts.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((hosts[middle]?.serial ?? Infinity) <= serial) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function hostById(hosts: readonly Host[], id: string): Host | undefined {
  const host = hosts[countUpTo(hosts, Number(id)) - 1];
  return host?.agent.id === id ? host : undefined;
}

/** Whether an agent is the host that a link names, and not a later one with its id. */
export const isSameHost = (
  agent: HostRef | undefined,
  { id, name }: HostLink,
): boolean => agent?.id === id && (name === undefined || agent.name === name);

/** Whether the fleet shows that a host is no longer enrolled. One that is old, or may lack hosts, cannot. */
export function isGone(
  fleet: Fleet | undefined,
  link: HostLink,
  deviceTime: number,
): boolean {
  if (
    !fleet ||
    isOlderThan(freshnessOf('hosts').oldAfter, fleet.fetchedAt, deviceTime)
  ) {
    return false;
  }
  const listed = hostById(fleet.hosts, link.id);
  const mayBeNew = Number(link.id) > (fleet.hosts.at(-1)?.serial ?? 0);
  return listed
    ? !isSameHost(listed.agent, link)
    : link.id !== MANAGER_ID &&
        !mayBeNew &&
        fleet.whole &&
        fleet.unreadable === 0 &&
        fleet.access?.agents === 'all';
}

/** The fleet without the hosts that are `gone`, and with `added` joining or replacing the others. */
export function withHosts(
  fleet: Fleet,
  added: readonly Host[],
  gone: (host: Host) => boolean = () => false,
): Fleet {
  const left = new Map(added.map(host => [host.serial, host]));
  const kept: Host[] = [];
  for (const host of fleet.hosts) {
    const newer = left.get(host.serial);
    if (newer) {
      left.delete(host.serial);
      kept.push(newer);
    } else if (!gone(host)) {
      kept.push(host);
    }
  }
  const hosts =
    left.size > 0
      ? kept.concat([...left.values()]).sort((a, b) => a.serial - b.serial)
      : kept;
  return { ...fleet, hosts, total: fleet.whole ? hosts.length : fleet.total };
}

/** A host of which a later read reported no change. If it was active, it is still checking in. */
export function unchangedAt(host: Host, readAt: number): Host {
  const agent: Agent =
    host.agent.status === 'active'
      ? {
          ...host.agent,
          readAt,
          lastKeepAlive: readAt - CHECKED_IN_WITHIN_MS / 2,
          keepAliveEstimated: true,
        }
      : { ...host.agent, readAt };
  return { ...host, agent, attention: attentionGroupOf(agent) };
}

/** Whether some hosts are still to be read for the first time. */
export const isUnfinished = (fleet?: Fleet): boolean =>
  !fleet?.whole && !fleet?.capped;
