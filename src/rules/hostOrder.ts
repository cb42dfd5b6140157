import type { Host, Standing } from '../types/fleet';
import type { HostSort } from '../types/preferences';
import { orderBy } from './naturalOrder';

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
  const under: Record<Standing, Host[]> = {
    dropped: [],
    quiet: [],
    pending: [],
    active: [],
    away: [],
    never_connected: [],
    unknown: [],
  };
  hosts.forEach(host => under[host.standing].push(host));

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

/** Puts each standing, as a heading, before its first host. */
export function withHeadings(hosts: readonly Host[]): (Host | Standing)[] {
  const rows: (Host | Standing)[] = [];
  let current: Standing | undefined;
  hosts.forEach(host => {
    if (host.standing !== current) {
      current = host.standing;
      rows.push(current);
    }
    rows.push(host);
  });
  return rows;
}
