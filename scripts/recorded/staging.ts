/** Puts the stand-in manager in the state that the real one was in for a recording. */
import { type AgentSketch, NO_CONTACT } from '../../dev/environment/agent';
import { listFleet } from '../../dev/environment/fleet';
import type { OperatingSystem } from '../../dev/environment/systems';
import { LOGINS } from '../../dev/logins';
import type { StandInReply } from '../../dev/servers/exchange';
import { createManagerStandIn, LOGIN_PATH } from '../../dev/servers/manager';
import type { Account } from '../../dev/servers/manager/accounts';
import type { ManagerState } from '../../dev/servers/manager/state';
import { bareVersion } from '../../src/rules/versions';
import {
  recording,
  type Recording,
  type Release,
  targetOf,
  versionOf,
} from './recordings';

interface RecordedAgent
  extends Pick<AgentSketch, 'id' | 'name' | 'ip' | 'status' | 'version'> {
  os?: OperatingSystem;
  group?: string[];
  group_config_status: string;
  lastKeepAlive?: string;
  disconnection_time?: string;
  dateAdd?: string;
  status_code?: number;
}

const dataOf = <Data>(name: string, release: Release = '4.14') =>
  (recording(release, name).response.body as { data: Data }).data;

export const recordedAgents = (release: Release, name: string) =>
  dataOf<{ affected_items: RecordedAgent[] }>(name, release).affected_items;

const sketchOf = (agent: RecordedAgent): AgentSketch => ({
  ...agent,
  version: agent.version && bareVersion(agent.version),
  groups: agent.group,
  synced: agent.group_config_status === 'synced',
  lastKeepAlive: agent.lastKeepAlive
    ? Date.parse(agent.lastKeepAlive)
    : undefined,
  ...(agent.id === '002' && { inventory: 'notScanned' }),
  ...(!agent.os && NO_CONTACT),
});

/** The reply that holds the whole fleet of a live recording, where one does. */
export function fleetBehind(name: string): string | undefined {
  const [topic = '', stage = ''] = name.split(': ');
  if (topic.startsWith('refresh') && !stage.includes('deleted')) {
    return `${topic}: full list, ${
      stage.includes('after') ? 'after' : 'before'
    }`;
  }
  return topic === 'agents-q-dates'
    ? `${topic}: the host asked about`
    : undefined;
}

/** Lists do not give the time of enrolment. In each that was recorded, the last agent had just enrolled. */
const liveSketchOf = (
  agent: RecordedAgent,
  place: number,
  { length }: RecordedAgent[],
): AgentSketch => ({
  id: agent.id,
  status: agent.status,
  statusCode: agent.status_code ?? 0,
  groups: agent.group,
  enrolledAt: Date.parse(
    agent.dateAdd ?? (place === length - 1 ? '2028' : '2027'),
  ),
  ...(Number(agent.id) >= 10 && { node: 'node02' }),
  ...(agent.disconnection_time && {
    lastKeepAlive: Date.parse(agent.lastKeepAlive ?? ''),
    disconnectedAt: Date.parse(agent.disconnection_time),
  }),
});

const agentsFor = (release: Release, name: string) =>
  release === 'live'
    ? recordedAgents(
        release,
        fleetBehind(name) ?? 'refresh-4.14: full list, before',
      ).map(liveSketchOf)
    : recordedAgents('4.14', 'agents: every agent, every field')
        .slice(1)
        .map(sketchOf);

/** Roles whose policies were not recorded. */
const ROLES: Record<string, Account['policies']> = {
  'cluster-status': { 'cluster:status': { '*:*:*': 'allow' } },
  'cluster-read': { 'cluster:read': { 'node:id:*': 'allow' } },
  'manager-read': { 'manager:read': { '*:*:*': 'allow' } },
  'one-node': { 'cluster:read': { 'node:id:node01': 'allow' } },
};

const STATES: [RegExp, Partial<ManagerState>][] = [
  [/^cluster-healthy/, { cluster: true }],
  [/^cluster-worker/, { cluster: true, missingNodes: ['node02'] }],
  [/^cluster-master/, { cluster: true, daemons: { clusterd: 'stopped' } }],
  [
    /^auth: (token after (the same|a role|a password|revoke)|fresh token issued in|expired token)/,
    { reject: 'tokens' },
  ],
  [/: over the limit/, { requestsPerMinute: 0 }],
  [/^cluster:/, { cluster: true }],
  [/: rate limited/, { requestsPerMinute: 0 }],
  [/: blocked/, { addressBlocked: true }],
  [/: analysisd stopped/, { daemons: { analysisd: 'stopped' } }],
  [/: manager restarting/, { daemons: { db: 'restarting' } }],
  [/: logcollector failed/, { daemons: { logcollector: 'failed' } }],
  [/: database slower/, { timingOut: true }],
];

const basic = (
  username: string,
  password: string,
  encoding: BufferEncoding = 'latin1',
) =>
  `Basic ${Buffer.from(`${username}:${password}`, encoding).toString(
    'base64',
  )}`;

/** Recordings hold placeholders, such as `<WRONG_PASSWORD>`, in place of credentials. */
function credentialsFor(placeholder: string): string {
  const { username, password } = LOGINS.manager.accented;
  return basic(
    placeholder.includes('_USER') ? username.toUpperCase() : username,
    placeholder.includes('WRONG') ? 'wrong' : password,
    /(LATIN|WIDE).*UTF8/.test(placeholder) ? 'utf8' : 'latin1',
  );
}

function policiesOf(role: string): Account['policies'] {
  const [base, extra] = role.split('-and-');
  const policies = dataOf<Account['policies']>(
    `rbac: ${base}: /security/users/me/policies`,
  );
  delete policies.rbac_mode;
  return extra
    ? { ...policies, 'cluster:read': { 'node:id:*': 'allow' } }
    : policies;
}

export function standInReplyTo(
  release: Release,
  recorded: Recording,
): StandInReply {
  const { handle, state } = createManagerStandIn({
    version: versionOf(release, recorded.name),
    agents: listFleet(agentsFor(release, recorded.name)),
  });
  const logIn = (placeholder = '') =>
    handle({
      method: 'POST',
      path: LOGIN_PATH,
      query: new URLSearchParams(),
      headers: { authorization: credentialsFor(placeholder) },
      body: '',
    });
  const login = logIn();
  if (/^limits: (wrong password number 11|meanwhile)/.test(recorded.name)) {
    Array.from({ length: 10 }, () => logIn('WRONG'));
  }
  const { token } = (login.body as { data: { token: string } }).data;

  const { method, headers, body = '' } = recorded.request;
  const role = /TOKEN:(.+)>/.exec(headers?.authorization ?? '')?.[1];
  if (role && `: ${recorded.name}`.includes(`: ${role}: `)) {
    state.accounts.accented.policies = ROLES[role] ?? policiesOf(role);
  }
  Object.assign(
    state,
    STATES.find(([names]) => names.test(recorded.name))?.[1],
  );

  const { pathname: path, searchParams: query } = targetOf(recorded);
  const authorization = headers?.authorization
    ?.replace(/<TOKEN.*>/, token)
    .replace(/Basic <.*>/, credentialsFor);
  return handle({
    method,
    path,
    query,
    headers: { authorization },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}
