import * as v from 'valibot';
import { isAtLeast } from '../../../rules/versions';
import type { Daemon } from '../../../types/health';
import type { ManagerApi } from './api';
import { toDaemon } from './daemonRecord';
import { listOf, soleItemOf } from './rows';

const Node = listOf(v.object({ node: v.string() }));

/** A word in 4.x. In 5.x an object, beside one boolean that is about the node as a whole. */
const Statuses = listOf(
  v.record(
    v.string(),
    v.union([
      v.string(),
      v.object({ running: v.boolean(), ready: v.boolean() }),
      v.boolean(),
    ]),
  ),
);

function stateOf(
  status: string | { running: boolean; ready: boolean },
): string {
  if (typeof status === 'string') {
    return status;
  }
  if (!status.running) {
    return 'stopped';
  }
  return status.ready ? 'running' : 'starting';
}

/** The daemons of the node that answers. */
export function readDaemons(
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<Daemon[]> {
  const subject = 'health';

  async function statusPath(version: string) {
    if (!isAtLeast(version, '5')) {
      return '/manager/status';
    }
    const { node } = soleItemOf(
      await api.get(
        { path: '/cluster/local/info', subject, schema: Node },
        signal,
      ),
    );
    return `/cluster/${encodeURIComponent(node)}/status`;
  }

  return api.byVersion(
    subject,
    async version => {
      const path = await statusPath(version);
      const statuses = soleItemOf(
        await api.get({ path, subject, schema: Statuses }, signal),
      );
      return Object.entries(statuses).flatMap(([name, status]) =>
        typeof status === 'boolean' ? [] : [toDaemon(name, stateOf(status))],
      );
    },
    signal,
  );
}
