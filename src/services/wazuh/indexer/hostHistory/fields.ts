import type { HostRef } from '../../../../types/agent';
import { all, type Clause, is } from '../query/clauses';
import type { Dimension } from '../query/groups';
import { type Schema, SCHEMAS } from '../schema';

interface HistoryFields {
  snapshot: {
    time: string;
    id: string;
    name: string;
    status: string;
    code: string;
    lastSeen: string;
    /** Present where it is mapped, so that the indexer can group snapshots into outages. */
    disconnectedAt?: string;
  };
  /** The rules of connection alerts, where any are raised. */
  rules?: {
    started: string[];
    silent: string;
    stopped: string;
    managerStarted: string;
  };
}

const FIELDS: Record<keyof typeof SCHEMAS, HistoryFields> = {
  4: {
    snapshot: {
      time: 'timestamp',
      id: 'id',
      name: 'name',
      status: 'status',
      code: 'status_code',
      lastSeen: 'lastKeepAlive',
    },
    rules: {
      started: ['501', '503'],
      silent: '504',
      stopped: '506',
      managerStarted: '502',
    },
  },
  5: {
    snapshot: {
      time: '@timestamp',
      id: 'wazuh.agent.id',
      name: 'wazuh.agent.name',
      status: 'wazuh.agent.status',
      code: 'wazuh.agent.status_code',
      lastSeen: 'wazuh.agent.last_seen',
      disconnectedAt: 'wazuh.agent.disconnected_at',
    },
  },
};

export const historyFieldsOf = (schema: Schema): HistoryFields =>
  FIELDS[schema === SCHEMAS[5] ? 5 : 4];

export const isHost = (fields: HostRef, host: HostRef): Clause =>
  all(is(fields.id, host.id), is(fields.name, host.name));

export const notBefore = (field: string, time: number): Clause => ({
  range: { [field]: { gte: time, format: 'epoch_millis' } },
});

export const byHostIn = (fields: HostRef): Dimension<HostRef> => ({
  sources: { i: { field: fields.id }, n: { field: fields.name } },
  keyAt: ({ i, n }) => ({ id: String(i), name: String(n) }),
});
