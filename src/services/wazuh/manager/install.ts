import * as v from 'valibot';
import { bareVersion, generationOf } from '../../../rules/versions';
import type { ManagerClient } from '../../../types/managerClient';
import { shared } from '../../../utils/async';
import { msSince } from '../../../utils/clock';
import { stopIfCancelled } from '../../../utils/failure';
import { readAgent } from './agents';
import type { ManagerApi } from './api';
import { isClusterEnabled, readLocalNode } from './nodes';
import { ManagerRefusal } from './refusals';
import { itemsOf, listOf, Text } from './rows';

const NAME_LASTS_MS = 10 * 60_000;

const Root = v.object({ hostname: v.string() });

/** With the cluster off, Wazuh 4 uses its host name, whatever the configured cluster name is. */
async function askClusterName(api: ManagerApi, signal: AbortSignal) {
  try {
    return (await readLocalNode(api, signal)).cluster;
  } catch (error) {
    if (!(error instanceof ManagerRefusal)) {
      throw error;
    }
    // A stopped clusterd gives the same refusal as a cluster that is off.
    const [enabled, { hostname }] = await Promise.all([
      isClusterEnabled(api, signal),
      api.get({ path: '/', schema: Root }, signal),
    ]);
    if (enabled) {
      throw error;
    }
    return hostname;
  }
}

/** Asks at most once in ten minutes for each version, and remembers the answer between launches. */
export function createClusterName(
  api: ManagerApi,
): ManagerClient['clusterName'] {
  const { session } = api;
  let last = { at: -Infinity, version: session.read().version };

  const ask = shared(async signal => {
    const cluster = await askClusterName(api, signal);
    stopIfCancelled(signal);
    if (cluster !== session.read().cluster) {
      session.write({ ...session.read(), cluster });
    }
    last = { at: Date.now(), version: session.read().version };
    return cluster;
  });

  return async signal => {
    const { cluster, version } = session.read();
    return cluster &&
      version === last.version &&
      msSince(last.at) < NAME_LASTS_MS
      ? cluster
      : ask(signal);
  };
}

const Versions = listOf(v.object({ version: Text, count: v.number() }));

/** A Wazuh 5 manager takes events from 4.x agents, but not their inventory. */
export const countUnscannedAgents = (
  api: ManagerApi,
  id?: string,
  signal?: AbortSignal,
): Promise<number> =>
  api.byVersion(
    'agents',
    async managerVersion => {
      if (generationOf(managerVersion) === 4) {
        return 0;
      }
      const versions = id
        ? [{ ...(await readAgent(api, id, signal)), count: 1 }]
        : itemsOf(
            await api.get(
              {
                path: '/agents/stats/distinct',
                query: { fields: 'version' },
                subject: 'agents',
                schema: Versions,
              },
              signal,
            ),
          );
      return versions.reduce((sum, { version, count }) => {
        const known = bareVersion(version ?? '');
        return sum + (known && generationOf(known) === 4 ? count : 0);
      }, 0);
    },
    signal,
  );
