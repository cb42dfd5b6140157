import { isAtLeast } from '../../../src/rules/versions';
import { MASTER_NODE } from '../../environment/agent';
import type { StandInReply } from '../exchange';
import { mayDo } from './accounts';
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
const ONLY_4 = ['execd', 'logcollector', 'syscheckd', ...OFF_BY_DEFAULT];
const IN_BOTH = [
  'analysisd',
  'authd',
  'monitord',
  'remoted',
  'clusterd',
  'modulesd',
  'db',
  'apid',
];

const isClustered = (state: ManagerState) => state.cluster || isFive(state);

function daemonsOf(state: ManagerState) {
  const off = [...OFF_BY_DEFAULT, ...(isClustered(state) ? [] : ['clusterd'])];
  return [...IN_BOTH, ...(isFive(state) ? [] : ONLY_4)].map(short => ({
    name: `${isFive(state) ? 'wazuh-manager' : 'wazuh'}-${short}`,
    status:
      state.daemons[short] ?? (off.includes(short) ? 'stopped' : 'running'),
    core: CORE.includes(short),
  }));
}

/** With a core daemon down, even logins and the daemon list itself fail. */
export function requireCoreDaemons(state: ManagerState): void {
  const down = daemonsOf(state)
    .filter(
      ({ core, status }) => core && !['running', 'starting'].includes(status),
    )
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

function daemonReply(state: ManagerState): StandInReply {
  const daemons = daemonsOf(state);
  const entries = daemons.map(({ name, status }) => {
    const ready = status === 'running';
    const running = ready || status === 'starting';
    return [name, isFive(state) ? { running, ready } : status];
  });
  const ready = daemons.every(({ status }) => status === 'running');
  return listReply([
    { ...Object.fromEntries(entries), ...(isFive(state) && { ready }) },
  ]);
}

function requireCluster({ query, state, account }: Call): void {
  allowOnly(query);
  if (!isClustered(state)) {
    throw new Refusal(400, 'Cluster is not running', { error: 3013 });
  }
  if (!mayDo(account, 'cluster:read')) {
    throw forbidden('node:id');
  }
}

export function localNode(call: Call): StandInReply {
  requireCluster(call);
  return listReply([{ node: MASTER_NODE, cluster: 'wazuh', type: 'master' }]);
}

export function nodeStatus(call: Call, node: string): StandInReply {
  requireCluster(call);
  const missing = { code: 1730, message: 'Node does not exist', ids: [node] };
  return node === MASTER_NODE
    ? daemonReply(call.state)
    : listReply([], 0, missing);
}

export function managerStatus(call: Call): StandInReply {
  if (call.state.cluster) {
    return nodeStatus(call, MASTER_NODE);
  }
  allowOnly(call.query);
  if (!mayDo(call.account, 'manager:read')) {
    throw forbidden('*:*');
  }
  return daemonReply(call.state);
}

export function clusterStatus({ query, state, account }: Call): StandInReply {
  allowOnly(query);
  if (!mayDo(account, 'cluster:status')) {
    throw forbidden('*:*');
  }
  const running = isClustered(state) ? 'yes' : 'no';
  return dataReply(isFive(state) ? { running } : { enabled: running, running });
}
