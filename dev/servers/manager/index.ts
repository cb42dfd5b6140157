import { isAtLeast } from '../../../src/rules/versions';
import { MANAGER_NAME } from '../../environment/agent';
import type { StandInReply, StandInRequest } from '../exchange';
import { distinctAgentValues, listAgents, summariseAgents } from './agents';
import { createGatekeeper } from './gatekeeper';
import {
  clusterStatus,
  listNodes,
  localNode,
  managerStatus,
  nodeStatus,
  requireCoreDaemons,
} from './health';
import { allowOnly } from './listing';
import { dataReply, notFound, Refusal } from './replies';
import {
  type Call,
  clockOf,
  healthyManager,
  isFive,
  type ManagerState,
  reportedTime,
} from './state';
import { readInventory } from './syscollector';

export const LOGIN_PATH = '/security/user/authenticate';

function describeApi({ query, state }: Call): StandInReply {
  allowOnly(query);
  return dataReply({
    title: 'Wazuh API REST',
    api_version: state.version,
    revision: 'rc1',
    license_name: 'GPL 2.0',
    license_url: `https://github.com/wazuh/wazuh/blob/v${state.version}/LICENSE`,
    hostname: MANAGER_NAME,
    timestamp: reportedTime(state, Date.now()).replace('+00:00', 'Z'),
  });
}

function ownPolicies({ query, account }: Call): StandInReply {
  allowOnly(query);
  const { policies, rbacMode = 'white' } = account;
  return dataReply({ ...policies, rbac_mode: rbacMode }, 'Policies returned');
}

type Route = [RegExp, (call: Call, ...captures: string[]) => StandInReply];

const ROUTES: Route[] = [
  [/^\/$/, describeApi],
  [/^\/security\/users\/me\/policies$/, ownPolicies],
  [/^\/agents$/, listAgents],
  [/^\/agents\/summary\/status$/, summariseAgents],
  [/^\/agents\/stats\/distinct$/, distinctAgentValues],
  [/^\/cluster\/status$/, clusterStatus],
  [/^\/cluster\/nodes$/, listNodes],
  [/^\/cluster\/local\/info$/, localNode],
  [/^\/cluster\/([^/]+)\/status$/, nodeStatus],
];

const ROUTES_BEFORE_5: Route[] = [
  ...ROUTES,
  [/^\/manager\/status$/, managerStatus],
  [
    /^\/syscollector\/([^/]+)\/(os|hardware|packages|ports|processes)$/,
    readInventory,
  ],
];

function requireMethod(allowed: boolean): void {
  if (!allowed) {
    throw new Refusal(405, '405: Method Not Allowed');
  }
}

/** The part of the Wazuh manager's API that the app reads. */
export function createManagerStandIn(initial: Partial<ManagerState> = {}) {
  const state: ManagerState = { ...healthyManager(), ...initial };
  const gatekeeper = createGatekeeper(state);

  function logIn({
    method,
    query,
    headers,
    body,
  }: StandInRequest): StandInReply {
    requireMethod(method === 'POST' && isAtLeast(state.version, '4.4'));
    if (body === 'null') {
      return { status: 500, body: 'Internal Server Error' };
    }
    allowOnly(query);
    requireCoreDaemons(state, LOGIN_PATH);
    return dataReply({ token: gatekeeper.logIn(headers.authorization) });
  }

  function read({
    method,
    path,
    query,
    headers,
  }: StandInRequest): StandInReply {
    const routes = isFive(state) ? ROUTES : ROUTES_BEFORE_5;
    const route = routes.find(([pattern]) => pattern.test(path));
    if (!route) {
      if (!path.endsWith('/')) {
        throw notFound();
      }
      return {
        status: 307,
        headers: { location: path.slice(0, -1) },
        body: '',
      };
    }
    requireMethod(method === 'GET');
    const account = gatekeeper.bearerOf(headers.authorization);
    requireCoreDaemons(state, path);
    const [pattern, answer] = route;
    return answer({ query, state, account }, ...pattern.exec(path)!.slice(1));
  }

  function replyTo(request: StandInRequest): StandInReply {
    try {
      const isLogin = request.path === LOGIN_PATH;
      gatekeeper.admit(isLogin);
      return isLogin ? logIn(request) : read(request);
    } catch (error) {
      if (error instanceof Refusal) {
        return error.reply;
      }
      throw error;
    }
  }

  function handle(request: StandInRequest): StandInReply {
    const reply = replyTo(request);
    const date = new Date(clockOf(state)).toUTCString();
    return { ...reply, headers: { date, server: 'Wazuh', ...reply.headers } };
  }

  return { handle, state, expireTokens: gatekeeper.expireTokens };
}
