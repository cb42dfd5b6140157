import { isAtLeast } from '../../../src/rules/versions';
import { type FleetAgent, MASTER_NODE } from '../../environment/agent';
import type { StandInReply } from '../exchange';
import { mayDo, mayReadNode } from './accounts';
import { allowOnly } from './listing';
import {
  dataReply,
  forbidden,
  listReply,
  nodeRefusal,
  Refusal,
} from './replies';
import { type Call, isFive, type ManagerState } from './state';

const CORE = ['modulesd', 'analysisd', 'execd', 'db', 'remoted'];
const OFF_BY_DEFAULT = [
  'agentlessd',
  'csyslogd',
  'integratord',
  'maild',
  'reportd',
];
const ONLY_4 = [
  'execd',
  'logcollector',
  'monitord',
  'syscheckd',
  ...OFF_BY_DEFAULT,
];
const IN_BOTH = [
  'analysisd',
  'authd',
  'remoted',
  'clusterd',
  'modulesd',
  'db',
  'apid',
];

const RUNNING = ['running', 'starting', 'notReady'];

const isClustered = (state: ManagerState) => state.cluster || isFive(state);

function daemonsOf(state: ManagerState) {
  const off = [...OFF_BY_DEFAULT, ...(isClustered(state) ? [] : ['clusterd'])];
  return [...IN_BOTH, ...(isFive(state) ? [] : ONLY_4)].map(short => ({
    name: `${isFive(state) ? 'wazuh-manager' : 'wazuh'}-${short}`,
    status:
      state.daemons[short] ?? (off.includes(short) ? 'stopped' : 'running'),
    core: CORE.includes(short),
    short,
  }));
}

/** What 5.0 answers whatever is down. Before it, even logins and the daemon list fail. */
const ALWAYS_ANSWERED =
  /^\/(security\/user\/authenticate|cluster\/[^/]+\/status)?$/;

export function requireCoreDaemons(state: ManagerState, path: string): void {
  if (isFive(state) && ALWAYS_ANSWERED.test(path)) {
    return;
  }
  const down = daemonsOf(state)
    .filter(({ core, status }) => core && !RUNNING.includes(status))
    .map(({ name, status }) => `${name}->${status}`)
    .join(', ');
  if (down) {
    throw nodeRefusal(
      isAtLeast(state.version, '4.10') ? 500 : 400,
      1017,
      `Some Wazuh daemons are not ready yet in node "${MASTER_NODE}" (${down})`,
    );
  }
}

const WHY_NOT_READY: Record<string, object> = {
  db: { reason: 'status endpoint unreachable' },
  modulesd: {
    modules: {
      'vulnerability-detector': { available: false, status: 'failed' },
      'inventory-sync': { available: true },
    },
  },
};

function daemonReply(state: ManagerState): StandInReply {
  const daemons = daemonsOf(state);
  const entries = daemons.map(({ name, short, status }) => {
    const facts = {
      running: RUNNING.includes(status),
      ready: status === 'running',
      ...(status === 'notReady' && WHY_NOT_READY[short]),
    };
    return [name, isFive(state) ? facts : status];
  });
  const ready = daemons.every(({ status }) => status === 'running');
  return listReply([
    { ...Object.fromEntries(entries), ...(isFive(state) && { ready }) },
  ]);
}

const clusterRuns = (state: ManagerState) =>
  isClustered(state) && RUNNING.includes(state.daemons.clusterd ?? 'running');

const nodesOf = ({ agents, missingNodes }: ManagerState) =>
  [...new Set([MASTER_NODE, ...agents.map(({ node }) => node)])].filter(
    node => node !== 'unknown' && !missingNodes.includes(node),
  );

function requireCluster({ query, state }: Call): void {
  allowOnly(query);
  if (!clusterRuns(state)) {
    throw new Refusal(400, 'Cluster is not running', { error: 3013 });
  }
}

function requireRightTo(node: string, { account }: Call): void {
  if (!mayReadNode(account, node)) {
    throw forbidden('node:id');
  }
}

/** A worker holds the inventory of its own agents, and the master forwards the request. */
export function requireNodeOf({ node }: FleetAgent, state: ManagerState): void {
  if (state.missingNodes.includes(node)) {
    throw new Refusal(400, 'Unknown node ID', {
      title: 'Wazuh Cluster Error',
      error: 3022,
    });
  }
  if (state.cluster && !clusterRuns(state) && node !== MASTER_NODE) {
    throw nodeRefusal(500, 3012, 'Cluster is not running');
  }
}

export function localNode(call: Call): StandInReply {
  requireCluster(call);
  requireRightTo(MASTER_NODE, call);
  return listReply([{ node: MASTER_NODE, cluster: 'wazuh', type: 'master' }]);
}

/** Nodes that the account may not read are left out, just as dead ones are. */
export function listNodes(call: Call): StandInReply {
  requireCluster(call);
  const { version } = call.state;
  return listReply(
    nodesOf(call.state)
      .map((name, place) => ({
        name,
        type: place ? 'worker' : 'master',
        version,
        ip: `10.0.1.${place + 1}`,
      }))
      .filter(({ name }) => mayReadNode(call.account, name)),
  );
}

export function nodeStatus(call: Call, node: string): StandInReply {
  requireCluster(call);
  requireRightTo(node, call);
  const missing = { code: 1730, message: 'Node does not exist', ids: [node] };
  return nodesOf(call.state).includes(node)
    ? daemonReply(call.state)
    : listReply([], 0, missing);
}

export function managerStatus(call: Call): StandInReply {
  allowOnly(call.query);
  if (call.state.cluster) {
    requireRightTo(MASTER_NODE, call);
  } else if (!mayDo(call.account, 'manager:read')) {
    throw forbidden('*:*');
  }
  return daemonReply(call.state);
}

export function clusterStatus({ query, state, account }: Call): StandInReply {
  allowOnly(query);
  if (!mayDo(account, 'cluster:status')) {
    throw forbidden('*:*');
  }
  const enabled = isClustered(state) ? 'yes' : 'no';
  const running = clusterRuns(state) ? 'yes' : 'no';
  return dataReply(isFive(state) ? { running } : { enabled, running });
}
