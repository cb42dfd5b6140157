import type { ManagerAccess } from './access';
import type {
  Agent,
  AgentChanges,
  AgentCounts,
  AgentDetail,
  AgentPage,
  SilentCounts,
} from './agent';
import type { ClusterNodes, Daemon } from './health';
import type { Inventory, InventoryKind } from './inventory';
import type { Cursor } from './paging';

export interface AgentRange {
  from?: Cursor;
  limit: number;
}

export interface ChangesAfter {
  /** When the oldest row that is held was read, on the server's clock. */
  since: number;
  highestId: string;
  limit: number;
}

/** Reads the manager. Every method rejects with a `FailureError` rather than give part of a result. */
export interface ManagerClient {
  /** Checks, without sending the login, that a manager answers at the address. */
  identify(signal?: AbortSignal): Promise<void>;
  /** Signs in now. The other methods sign in by themselves when they need to. */
  login(signal?: AbortSignal): Promise<void>;
  /** Like `4.14.7`. Asks the server at most once in ten minutes. */
  version(signal?: AbortSignal): Promise<string>;
  /** The name that this manager writes into its documents on the indexer. */
  clusterName(signal?: AbortSignal): Promise<string>;
  /** How many agents, of all or of the one with this id, are too old to get inventory and vulnerabilities. */
  unscannedAgents(id?: string, signal?: AbortSignal): Promise<number>;
  access(signal?: AbortSignal): Promise<ManagerAccess>;
  daemonStatus(signal?: AbortSignal): Promise<Daemon[]>;
  /** Only for a manager with a running daemon that `joinsNodes`. */
  clusterNodes(signal?: AbortSignal): Promise<ClusterNodes>;
  /** Rejects with `forbidden` where the server would answer an account without rights with zeros. */
  agentCounts(signal?: AbortSignal): Promise<AgentCounts>;
  /** A page of agents in order of id, without the manager itself. */
  listAgents(range: AgentRange, signal?: AbortSignal): Promise<AgentPage>;
  /** The disconnected agents that were heard from last, newest first. */
  latestDisconnected(limit: number, signal?: AbortSignal): Promise<Agent[]>;
  /** The agents that dropped in the last day or are quiet, in order of id. */
  silentAgents(limit: number, signal?: AbortSignal): Promise<AgentPage>;
  silentCounts(signal?: AbortSignal): Promise<SilentCounts>;
  agentChanges(
    after: ChangesAfter,
    signal?: AbortSignal,
  ): Promise<AgentChanges>;
  /** Those of the agents that are still enrolled and that the account may read. */
  agentsById(ids: string[], signal?: AbortSignal): Promise<Agent[]>;
  agentIds(signal?: AbortSignal): Promise<string[]>;
  /** Null if no agent has this id. The manager itself is `000`. */
  agent(id: string, signal?: AbortSignal): Promise<AgentDetail | null>;
  /** Every row of one part of an agent's last scan. Only Wazuh 4 has this. */
  inventory<Kind extends InventoryKind>(
    id: string,
    kind: Kind,
    signal?: AbortSignal,
  ): Promise<Inventory<Kind>>;
}
