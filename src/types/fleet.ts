import type { ManagerAccess } from './access';
import type { Agent, AgentCounts, AgentStatus } from './agent';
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
  /** How many the server has. It is more than `hosts` holds until the fleet is whole. */
  total: number;
  whole: boolean;
  /** Where reading goes on. Absent when the fleet is whole, or is as large as the app can hold. */
  next?: { from: Cursor; read: number; pageSize: number };
  /** The server's own summary, from when reading began. */
  counts: AgentCounts;
  access: ManagerAccess;
  /** Every disconnected host with a later keep-alive than this is among `hosts`. */
  dropsKnownAfter: number;
  /** When reading began, on the device's clock. */
  fetchedAt: number;
}

/** Hosts that dropped within minutes of each other, and what all of them have in common. */
export interface Outage {
  ids: ReadonlySet<string>;
  /** The earliest of their last keep-alives. */
  at: number;
  subnet?: string;
  groups: string[];
  node?: string;
  managerRestarted: boolean;
}

export type HostFacet = 'group' | 'system' | 'node';

/** The manager's own statuses, and the part of two of them that needs attention. */
export type StatusChoice = AgentStatus | 'dropped' | 'quiet';

export interface HostFilter extends Partial<Record<HostFacet, string>> {
  text?: string;
  status?: StatusChoice;
  outdated?: boolean;
  outage?: Outage;
}
