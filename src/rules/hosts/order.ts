import type { AttentionGroup, Host } from '../../types/fleet';
import type { HostSort } from '../../types/preferences';
import { orderBy } from '../../utils/naturalOrder';

type Field = Exclude<HostSort['field'], 'attention'>;

const KEYS: Record<Field, (host: Host) => string | number | undefined> = {
  name: host => host.nameKey,
  id: host => host.serial,
  ip: host => host.ipKey,
  version: host => host.versionKey,
  lastSeen: host => host.agent.lastKeepAlive,
};

/** Hosts that are checking in stay in order of id, so that a refresh does not shuffle them. */
function byAttention(hosts: readonly Host[]): Host[] {
  const under: Record<AttentionGroup, Host[]> = {
    dropped: [],
    quiet: [],
    pending: [],
    active: [],
    away: [],
    never_connected: [],
    unknown: [],
  };
  hosts.forEach(host => under[host.attention].push(host));

  return orderBy(under.dropped, KEYS.lastSeen, 'desc').concat(
    orderBy(under.quiet, KEYS.lastSeen, 'asc'),
    under.pending,
    under.active,
    orderBy(under.away, KEYS.lastSeen, 'desc'),
    under.never_connected,
    under.unknown,
  );
}

/** `hosts` come in order of id, which settles ties. */
export const sortHosts = (
  hosts: readonly Host[],
  { field, dir }: HostSort,
): Host[] =>
  field === 'attention' ? byAttention(hosts) : orderBy(hosts, KEYS[field], dir);

export type HostHeading = AttentionGroup | 'exact' | 'others';

/**
 * Inserts a heading before the first host of each attention group, if the hosts are `grouped` so.
 * The first `exact` hosts are out of order, and get their own heading where others follow.
 */
export function withHeadings(
  hosts: readonly Host[],
  grouped = true,
  exact = 0,
): readonly (Host | HostHeading)[] {
  const apart = exact < hosts.length ? exact : 0;
  if (!grouped && apart === 0) {
    return hosts;
  }
  const rows: (Host | HostHeading)[] = [];
  let current: HostHeading | undefined;
  hosts.forEach((host, place) => {
    const heading =
      place < apart ? 'exact' : grouped ? host.attention : 'others';
    if (heading !== current) {
      current = heading;
      rows.push(heading);
    }
    rows.push(host);
  });
  return rows;
}
