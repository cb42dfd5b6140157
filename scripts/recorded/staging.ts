/** Puts the stand-in manager in the state that the real one was in for a recording. */
import { NO_CONTACT, type AgentSketch } from '../../dev/environment/agent';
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
  VERSIONS,
} from './recordings';

interface RecordedAgent
  extends Pick<AgentSketch, 'id' | 'name' | 'ip' | 'status' | 'version'> {
  os?: OperatingSystem;
  group?: string[];
  group_config_status: string;
  lastKeepAlive?: string;
}

const dataOf = <Data>(name: string) =>
  (recording('4.14', name).response.body as { data: Data }).data;

const recordedAgents = () =>
  dataOf<{ affected_items: RecordedAgent[] }>(
    'agents: every agent, every field',
  ).affected_items.slice(1);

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

const STATES: [RegExp, Partial<ManagerState>][] = [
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
    version: VERSIONS[release],
    agents: listFleet(recordedAgents().map(sketchOf)),
  });
  const login = handle({
    method: 'POST',
    path: LOGIN_PATH,
    query: new URLSearchParams(),
    headers: { authorization: credentialsFor('') },
    body: '',
  });
  const { token } = (login.body as { data: { token: string } }).data;

  const { method, headers, body = '' } = recorded.request;
  const role = /TOKEN:(.+)>/.exec(headers?.authorization ?? '')?.[1];
  if (role && recorded.name.includes(`: ${role}: `)) {
    state.accounts.accented.policies = policiesOf(role);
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
