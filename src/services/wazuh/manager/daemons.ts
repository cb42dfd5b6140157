import * as v from 'valibot';
import { isAtLeast } from '../../../rules/versions';
import type { Daemon } from '../../../types/health';
import { failureOf } from '../../../utils/failure';
import { excerpt } from '../../../utils/text';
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
/** Wazuh 5 has another name for it, and does not tell which node a host reports to. */
const CLUSTER_DAEMON = 'wazuh-clusterd';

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
    return (
      (await readHostNodes(api, signal)).filter(({ active }) => active > 0)
        .length > 1
    );
  }
  return Promise.all(
    daemons.map(async daemon =>
      daemon.name === CLUSTER_DAEMON && (await isCluster(daemon))
        ? { ...daemon, optional: false, joinsNodes: true }
        : daemon,
    ),
  );
}

/** The daemons of the node that answers. */
export const readDaemons = (
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<Daemon[]> =>
  api.byVersion(
    subject,
    version =>
      isAtLeast(version, '5')
        ? daemonsOfOwnNode(api, signal)
        : daemonsOfManager(api, signal),
    signal,
  );
