import type { Page } from './paging';

export type AgentStatus =
  | 'active'
  | 'disconnected'
  | 'pending'
  | 'never_connected';

/** The manager itself is not counted. */
export type AgentCounts = Record<AgentStatus | 'total', number>;

/** Why an agent is not connected. Managers report it from 4.7. */
export type AbsenceReason =
  | 'versionRefused'
  | 'versionUnreadable'
  | 'stopped'
  | 'silent'
  | 'managerRestarted';

/** What the server left out is absent. Times are epoch milliseconds on the server's clock. */
export interface Agent {
  id: string;
  name: string;
  /** An address, or the CIDR range that it was enrolled for. */
  ip?: string;
  status: AgentStatus | 'unknown';
  reason?: AbsenceReason;
  osName?: string;
  osVersion?: string;
  /** `windows`, `darwin`, or a distribution such as `ubuntu`. */
  osPlatform?: string;
  /** Like `4.14.7`. */
  version?: string;
  /** Its version is older than the manager's. */
  outdated: boolean;
  groups: string[];
  node?: string;
  lastKeepAlive?: number;
  /** It is known only to have checked in during the minute before `readAt`. `lastKeepAlive` is the middle of that. */
  keepAliveEstimated?: boolean;
  /** When the manager marked it disconnected. */
  disconnectedAt?: number;
  /** When the server said all this. Ages are measured from here. */
  readAt: number;
}

export interface AgentDetail extends Agent {
  enrolledAt?: number;
  /** Whether it has its groups' latest configuration. */
  synced?: boolean;
}

export interface AgentPage extends Page<Agent> {
  /** How many more agents follow this page. */
  remaining: number;
  /** Rows that were left out because they have no usable id. */
  unreadable?: number;
}

/** Enough to bring a list of every agent up to date. */
export interface AgentChanges {
  /** Those that dropped or enrolled since, and those that are pending, refused or late to check in. */
  changed: AgentPage;
  /** Every agent that is disconnected or has never connected. */
  absentIds: string[];
  /** The number of agents with each status. */
  counts: Partial<Record<Agent['status'], number>>;
  readAt: number;
}

/** The numbers of hosts that dropped in the last day, and that are quiet. */
export type SilentCounts = Record<'dropped' | 'quiet', number>;

export type HostRef = Pick<Agent, 'id' | 'name'>;

/** A host as a document names it. An ID can be given out again, so the name is part of its identity. */
export interface HostLink {
  id: string;
  name?: string;
}
