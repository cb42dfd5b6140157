import { isAtLeast } from '../../../src/rules/versions';
import { CURRENT_VERSION, type FleetAgent } from '../../environment/agent';
import type { StandInRequest } from '../exchange';
import { type Account, defaultAccounts } from './accounts';

/** Change any of it at any time: the next request sees it. */
export interface ManagerState {
  /** `4.4.0` to `4.14.7`, or `5.0.0`. */
  version: string;
  /** In any order, and without agent 000. */
  agents: FleetAgent[];
  /** Keyed like `LOGINS.manager`. */
  accounts: ReturnType<typeof defaultAccounts>;
  /** How far the manager's clock is ahead. It shifts every time that the manager reports. */
  clockOffsetMs: number;
  tokenLifetimeSeconds: number;
  /** Answers 401 to every token, or to every token and login. */
  reject?: 'tokens' | 'everything';
  /** Error 6000. Fifty failed logins cause it too. */
  addressBlocked: boolean;
  /** Error 6001 beyond this: 0 refuses everything, and `Infinity` nothing. */
  requestsPerMinute: number;
  /** Error 3021 on reads of agents and inventory. */
  timingOut: boolean;
  /** Departures from a healthy install, by short name: `{ analysisd: 'stopped' }` gives error 1017. On 5.0 one can be `notReady`. */
  daemons: Record<string, string>;
  /** From 5.0 the cluster is on whatever this says. */
  cluster: boolean;
  /** Workers that have left the cluster. Every other node that an agent names is in it. */
  missingNodes: string[];
  /** How long each read takes. As on a real manager, they are served one at a time. */
  readMs: number;
}

export const healthyManager = (): ManagerState => ({
  version: CURRENT_VERSION,
  agents: [],
  accounts: defaultAccounts(),
  clockOffsetMs: 0,
  tokenLifetimeSeconds: 900,
  reject: undefined,
  addressBlocked: false,
  requestsPerMinute: 300,
  timingOut: false,
  daemons: {},
  cluster: false,
  missingNodes: [],
  readMs: 0,
});

/** A request whose token was accepted. */
export interface Call {
  query: StandInRequest['query'];
  state: ManagerState;
  account: Account;
}

export const isFive = ({ version }: ManagerState) => isAtLeast(version, '5');

export const clockOf = (state: ManagerState) =>
  Date.now() + state.clockOffsetMs;

export const reportedTime = (state: ManagerState, time: number) =>
  `${new Date(time + state.clockOffsetMs).toISOString().slice(0, 19)}+00:00`;
