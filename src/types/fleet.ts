import type { ManagerAccess } from './access';
import type { Agent, AgentCounts, AgentStatus, SilentCounts } from './agent';
import type { Cursor } from './paging';

/** How much attention a host needs. */
export type AttentionGroup =
  | 'dropped'
  | 'quiet'
  | 'pending'
  | 'active'
  | 'away'
  | 'never_connected'
  | 'unknown';

/** An agent, with everything that searching and sorting need worked out once. */
export interface Host {
  agent: Agent;
  attention: AttentionGroup;
  serial: number;
  system?: string;
  searchText: string;
  nameKey: string;
  ipKey?: string;
  versionKey?: string;
}

/** The hosts that have been read, and what is known of the rest. */
export interface Fleet {
  /** In order of id. */
  hosts: readonly Host[];
  /** How many the server has. Absent until it has said. */
  total?: number;
  /** Every host has been read at least once. A later read replaces them in place. */
  whole: boolean;
  /** It is as large as the app can hold, and the server has more. */
  capped: boolean;
  /** Every host that dropped in the last day or is quiet is among `hosts`. */
  silentKnown: boolean;
  /** Rows that the last full read had to leave out. */
  unreadable: number;
  /** Where a full read goes on, if one is under way or has stopped. */
  next?: FleetCursor;
  /** The server's own summary, for while the fleet is not whole. */
  counts?: AgentCounts;
  /** Null when the server was asked and did not say. */
  access?: ManagerAccess | null;
  /** When the oldest status was read, on the device's clock. */
  fetchedAt: number;
  /** The same for addresses, groups, systems and versions, which only a full read renews. */
  describedAt: number;
}

export interface FleetCursor {
  from?: Cursor;
  read: number;
  unreadable: number;
  pageSize: number;
  startedAt: number;
}

/** Something that most hosts of an outage have in common. */
export interface SharedTrait {
  kind: 'managerRestart' | 'node' | 'subnet' | 'group';
  value: string;
  count: number;
}

/** Hosts that dropped or went quiet within minutes of each other, too many for chance. */
export interface Outage {
  hosts: Host[];
  /** The earliest of their last keep-alives. */
  at: number;
  /** How many of them the manager still calls active. */
  quiet: number;
  shared: SharedTrait[];
}

export type HostFacet = 'group' | 'system' | 'node';

/** The manager's own statuses, and the part of two of them that needs attention. */
export type StatusChoice = AgentStatus | 'dropped' | 'quiet';

export type StatusCounts = AgentCounts & Partial<SilentCounts>;

export type HostFacets = Partial<Record<HostFacet, string>>;

export interface HostFilter extends HostFacets {
  text?: string;
  status?: StatusChoice;
  outdated?: boolean;
  keepsDropping?: boolean;
  outage?: Outage;
}
