import * as v from 'valibot';
import { shortAddress } from '../../../rules/hosts/ipKeys';
import { AGENT_STATUSES, isAbsent } from '../../../rules/hosts/status';
import { bareVersion, isAtLeast } from '../../../rules/versions';
import type { AbsenceReason, Agent, AgentDetail } from '../../../types/agent';
import { knownText, knownTime, Text } from './rows';

export const SILENT_CODE = 4;

const REASONS: Record<number, AbsenceReason> = {
  1: 'versionRefused',
  2: 'versionUnreadable',
  3: 'stopped',
  [SILENT_CODE]: 'silent',
  5: 'managerRestarted',
};

export const reasonOfCode = (code?: number | null): AbsenceReason | undefined =>
  REASONS[code ?? 0];

/** The `select` of a list. A manager refuses a field that its version lacks. */
export const listFields = (version: string): string =>
  [
    'name,ip,status,os.name,os.version,os.platform,version,group',
    'lastKeepAlive,disconnection_time',
    ...(isAtLeast(version, '4.7') ? ['status_code'] : []),
    ...(isAtLeast(version, '5') ? [] : ['node_name']),
  ].join();

const lenient = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.fallback(v.nullish(schema), undefined);

/** Only the id is required: one odd field must not cost the host its row. */
export const AgentRow = v.object({
  id: v.pipe(v.string(), v.regex(/^\d{3,}$/)),
  name: Text,
  ip: Text,
  status: Text,
  status_code: lenient(v.number()),
  os: lenient(v.object({ name: Text, version: Text, platform: Text })),
  version: Text,
  lastKeepAlive: Text,
  disconnection_time: Text,
  group: lenient(v.array(Text)),
  node_name: Text,
});

export const DetailRow = v.object({
  ...AgentRow.entries,
  dateAdd: Text,
  group_config_status: Text,
});

export const statusOf = (given?: string | null): Agent['status'] =>
  AGENT_STATUSES.find(known => known === given) ?? 'unknown';

export function toAgent(
  row: v.InferOutput<typeof AgentRow>,
  managerVersion: string,
  readAt: number,
): Agent {
  const status = statusOf(row.status);
  const ip = knownText(row.ip);
  const version = bareVersion(row.version ?? '');

  return {
    id: row.id,
    name: row.name || row.id,
    ip: ip && ip !== 'any' ? shortAddress(ip) : undefined,
    status,
    reason: isAbsent(status) ? reasonOfCode(row.status_code) : undefined,
    osName: knownText(row.os?.name),
    osVersion: knownText(row.os?.version),
    osPlatform: knownText(row.os?.platform),
    version,
    outdated:
      version !== undefined &&
      version !== managerVersion &&
      !isAtLeast(version, managerVersion),
    groups: row.group?.filter(group => typeof group === 'string') ?? [],
    node: knownText(row.node_name),
    lastKeepAlive: knownTime(row.lastKeepAlive),
    disconnectedAt:
      status === 'disconnected' ? knownTime(row.disconnection_time) : undefined,
    readAt,
  };
}

export function toAgentDetail(
  row: v.InferOutput<typeof DetailRow>,
  managerVersion: string,
  readAt: number,
): AgentDetail {
  const sync = knownText(row.group_config_status);
  return {
    ...toAgent(row, managerVersion, readAt),
    enrolledAt: knownTime(row.dateAdd),
    synced: sync === undefined ? undefined : sync === 'synced',
  };
}
