import type { ManagerAccess } from './access';
import type { AgentCounts } from './agent';
import type { Daemon } from './health';

/** Reads the manager. Every method rejects with a `FailureError` rather than give part of a result. */
export interface ManagerClient {
  /** Checks, without sending the login, that a manager answers at the address. */
  identify(signal?: AbortSignal): Promise<void>;
  /** Signs in now. The other methods sign in by themselves when they need to. */
  login(signal?: AbortSignal): Promise<void>;
  /** Like `4.14.7`. Asks the server at most once in ten minutes. */
  version(signal?: AbortSignal): Promise<string>;
  access(signal?: AbortSignal): Promise<ManagerAccess>;
  daemonStatus(signal?: AbortSignal): Promise<Daemon[]>;
  /** Rejects with `forbidden` where the server would answer an account without rights with zeros. */
  agentCounts(signal?: AbortSignal): Promise<AgentCounts>;
}
