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

/** Inserts a heading before the first host of each attention group. */
export function withHeadings(
  hosts: readonly Host[],
): (Host | AttentionGroup)[] {
  const rows: (Host | AttentionGroup)[] = [];
  let current: AttentionGroup | undefined;
  hosts.forEach(host => {
    if (host.attention !== current) {
      current = host.attention;
      rows.push(current);
    }
    rows.push(host);
  });
  return rows;
}
