import * as v from 'valibot';
import type { ClusterNodes } from '../../../types/health';
import { failureOf, stopIfCancelled } from '../../../utils/failure';
import { countAgents, NOT_THE_MANAGER, SEEN_IN_LAST_DAY } from './agents';
import type { ManagerApi } from './api';
import { ManagerRefusal } from './refusals';
import { itemsOf, knownText, listOf, Rows, soleItemOf, Text } from './rows';

const subject = 'health';
const NO_SUCH_NODE = 1730;
/** Each costs up to two requests, and a cluster that scales by itself leaves many old names behind. */
const MOST_LOOKED_UP = 5;
/** Any other name would need escaping, which the manager's queries lack. */
const PLAIN_NAME = /^[\w-][\w.-]*$/;

const ClusterStatus = v.object({ enabled: v.optional(v.string()) });
const LocalNode = listOf(v.object({ node: v.string(), cluster: v.string() }));
const Nodes = listOf(v.object({ name: Text }));
const HostCounts = listOf(
  v.object({ node_name: Text, status: Text, count: v.number() }),
);

export const nodeStatusPath = (node: string) =>
  `/cluster/${encodeURIComponent(node)}/status`;

export const isMissingNode = (error: unknown): boolean =>
  error instanceof ManagerRefusal && error.code === NO_SUCH_NODE;

export const isClusterEnabled = async (api: ManagerApi, signal?: AbortSignal) =>
  (
    await api.get(
      { path: '/cluster/status', subject, schema: ClusterStatus },
      signal,
    )
  ).enabled !== 'no';

/** The names of the node that answers and of its cluster. The node's is remembered between launches. */
export async function readLocalNode(api: ManagerApi, signal?: AbortSignal) {
  const local = soleItemOf(
    await api.get(
      { path: '/cluster/local/info', subject, schema: LocalNode },
      signal,
    ),
  );
  stopIfCancelled(signal);
  if (local.node !== api.session.read().node) {
    api.session.write({ ...api.session.read(), node: local.node });
  }
  return local;
}

/** The nodes that hosts last reported to, those with most active hosts first. */
export async function readHostNodes(api: ManagerApi, signal?: AbortSignal) {
  const rows = await api.get(
    {
      path: '/agents/stats/distinct',
      query: { fields: 'node_name,status', q: NOT_THE_MANAGER },
      subject: 'agents',
      schema: HostCounts,
    },
    signal,
  );
  const nodes = new Map<
    string,
    { name: string; active: number; total: number }
  >();
  for (const { node_name: given, status, count } of itemsOf(rows)) {
    const name = knownText(given);
    if (name) {
      const { active = 0, total = 0 } = nodes.get(name) ?? {};
      nodes.set(name, {
        name,
        active: active + (status === 'active' ? count : 0),
        total: total + count,
      });
    }
  }
  return [...nodes.values()].sort(
    (a, b) => b.active - a.active || b.total - a.total,
  );
}

/** No reply lists the workers that should exist, so the nodes that hosts name stand in for that. */
export async function readClusterNodes(
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<ClusterNodes> {
  const [nodes, named] = await Promise.all([
    api.get({ path: '/cluster/nodes', subject, schema: Nodes }, signal),
    readHostNodes(api, signal),
  ]);
  const listed = itemsOf(nodes).map(({ name }) => name);
  const unlisted = named.filter(({ name }) => !listed.includes(name));
  const suspects = unlisted
    .filter(({ name }) => listed.length > 0 && PLAIN_NAME.test(name))
    .slice(0, MOST_LOOKED_UP);
  let unchecked = listed.length === 0 || suspects.length < unlisted.length;

  const missing = await Promise.all(
    suspects.map(async ({ name }) => {
      const hosts = await countAgents(
        api,
        `node_name=${name};${SEEN_IN_LAST_DAY}`,
        signal,
      );
      if (hosts === 0) {
        return [];
      }
      // A node that the account may not read is not listed either. Asking for it by name tells the two apart.
      try {
        itemsOf(
          await api.get(
            { path: nodeStatusPath(name), subject, schema: Rows },
            signal,
          ),
        );
      } catch (error) {
        if (isMissingNode(error)) {
          return [{ name, hosts }];
        }
        if (failureOf(error).kind !== 'forbidden') {
          throw error;
        }
        unchecked = true;
      }
      return [];
    }),
  );
  return { listed: listed.length, missing: missing.flat(), unchecked };
}
