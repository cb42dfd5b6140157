import * as v from 'valibot';
import type { AgentCounts } from '../../types/agent';
import { readAccess } from './access';
import type { ManagerApi } from './api';
import { ManagerRefusal } from './refusals';

const Summary = v.object({
  connection: v.object({
    active: v.number(),
    disconnected: v.number(),
    pending: v.number(),
    never_connected: v.number(),
    total: v.number(),
  }),
});

export async function readAgentCounts(
  api: ManagerApi,
  signal?: AbortSignal,
): Promise<AgentCounts> {
  const { connection } = await api.get(
    { path: '/agents/summary/status', subject: 'agents', schema: Summary },
    signal,
  );
  if (
    connection.total === 0 &&
    (await readAccess(api, signal)).agents === 'none'
  ) {
    throw new ManagerRefusal({ kind: 'forbidden', subject: 'agents' });
  }
  return connection;
}
