import * as v from 'valibot';
import { isAtLeast } from '../../../rules/versions';
import type { Daemon } from '../../../types/health';
import { failureOf } from '../../../utils/failure';
import { excerpt } from '../../../utils/text';
import { readPolicies } from './access';
import type { ManagerApi } from './api';
import { toDaemon } from './daemonRecord';
import {
  isClusterEnabled,
  isMissingNode,
  nodeStatusPath,
  readHostNodes,
  readLocalNode,
} from './nodes';
import { listOf, soleItemOf, Text } from './rows';

const subject = 'health';
const LONGEST_REASON = 200;
const CLUSTER_DAEMON = { 4: 'wazuh-clusterd', 5: 'wazuh-manager-clusterd' };

const Readiness = v.object({
  running: v.boolean(),
  ready: v.boolean(),
  reason: Text,
  modules: v.fallback(
    v.record(
      v.string(),
      v.object({ available: v.optional(v.boolean()), status: Text }),
    ),
    {},
  ),
});

/** A word in 4.x. In 5.x an object, beside one boolean that is about the node as a whole. */
const Statuses = listOf(
  v.record(v.string(), v.union([v.string(), Readiness, v.boolean()])),
);

function daemonOf(
  name: string,
  status: string | v.InferOutput<typeof Readiness>,
): Daemon {
  if (typeof status === 'string') {
    return toDaemon(name, status);
  }
  if (!status.running || status.ready) {
    return toDaemon(name, status.running ? 'running' : 'stopped');
  }
  const reasons = Object.entries(status.modules)
    .filter(
      ([, part]) =>
        part.available === false || (part.status ?? 'ready') !== 'ready',
    )
    .map(([part, facts]) => [part, facts.status].filter(Boolean).join(' '));
  const reason = [status.reason, ...reasons].filter(Boolean).join(', ');
  return {
    ...toDaemon(name, 'notReady'),
    reason: excerpt(reason, LONGEST_REASON) || undefined,
  };
}

async function daemonsAt(api: ManagerApi, path: string, signal?: AbortSignal) {
  const statuses = soleItemOf(
    await api.get({ path, subject, schema: Statuses }, signal),
  );
  return Object.entries(statuses).flatMap(([name, status]) =>
    typeof status === 'boolean' ? [] : daemonOf(name, status),
  );
}

/** The node's name is remembered, which saves a round trip, and cannot be asked for while a daemon is down. */
async function daemonsOfOwnNode(api: ManagerApi, signal?: AbortSignal) {
  const remembered = api.session.read().node;
  if (remembered) {
    try {
      return await daemonsAt(api, nodeStatusPath(remembered), signal);
    } catch (error) {
      if (!isMissingNode(error) && failureOf(error).kind !== 'forbidden') {
        throw error;
      }
    }
  }
  const { node } = await readLocalNode(api, signal);
  return daemonsAt(api, nodeStatusPath(node), signal);
}

/** A stopped cluster daemon is normal on a single manager, and a fault in a cluster. */
async function daemonsOfManager(api: ManagerApi, signal?: AbortSignal) {
  const [daemons, [setting]] = await Promise.all([
    daemonsAt(api, '/manager/status', signal),
    Promise.allSettled([isClusterEnabled(api, signal)]),
  ]);
  /** Undefined where the account cannot find out. */
  async function isCluster({ state }: Daemon) {
    if (state !== 'stopped') {
      return true;
    }
    if (setting.status === 'fulfilled') {
      return setting.value;
    }
    if (failureOf(setting.reason).kind !== 'forbidden') {
      throw setting.reason;
    }
    // The daemons took `cluster:read` in a cluster, and `manager:read` without one.
    const { reach } = await readPolicies(api, signal);
    if (reach('manager:read') === 'none' || reach('cluster:read') === 'none') {
      return reach('manager:read') === 'none';
    }
    const inUse = (await readHostNodes(api, signal)).filter(
      ({ active }) => active > 0,
    );
    return inUse.length > 1 || undefined;
  }
  return Promise.all(
    daemons.map(async (daemon): Promise<Daemon> => {
      const cluster =
        daemon.name === CLUSTER_DAEMON[4] && (await isCluster(daemon));
      if (cluster === undefined) {
        return { ...daemon, hidesNodes: true };
      }
      return cluster
        ? { ...daemon, optional: false, joinsNodes: true }
        : daemon;
    }),
  );
}

/** Wazuh 5 is always a cluster, and does not tell which node a host reports to. */
const withHiddenNodes = (daemons: Daemon[]): Daemon[] =>
  daemons.map(daemon =>
    daemon.name === CLUSTER_DAEMON[5]
      ? { ...daemon, hidesNodes: true }
      : daemon,
  );

/** The daemons of the node that answers. */
export const readDaemons = (
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<Daemon[]> =>
  api.byVersion(
    subject,
    version =>
      isAtLeast(version, '5')
        ? daemonsOfOwnNode(api, signal).then(withHiddenNodes)
        : daemonsOfManager(api, signal),
    signal,
  );
