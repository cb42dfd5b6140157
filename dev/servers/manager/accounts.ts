import type { FleetAgent } from '../../environment/agent';
import { LOGINS } from '../../logins';

type Effects = Record<string, 'allow' | 'deny'>;

export interface Account {
  username: string;
  password: string;
  /** By action, then by resource, as `/security/users/me/policies` gives them. */
  policies: Record<string, Effects>;
  /** `black` allows whatever no policy mentions. */
  rbacMode?: 'white' | 'black';
}

const AGENTS: Effects = { 'agent:id:*': 'allow', 'agent:group:*': 'allow' };

const readOnly = (): Account['policies'] => ({
  'agent:read': { ...AGENTS },
  'group:read': { 'group:id:*': 'allow' },
  'syscollector:read': { 'agent:id:*': 'allow' },
  'manager:read': { '*:*:*': 'allow' },
  'manager:read_api_config': { '*:*:*': 'allow' },
  'cluster:status': { '*:*:*': 'allow' },
  'cluster:read': { 'node:id:*': 'allow' },
});

const { manager } = LOGINS;

export const defaultAccounts = (): Record<keyof typeof manager, Account> => ({
  readonly: { ...manager.readonly, policies: readOnly() },
  accented: { ...manager.accented, policies: readOnly() },
  administrator: {
    ...manager.administrator,
    policies: {
      ...readOnly(),
      'agent:delete': { ...AGENTS },
      'agent:restart': { ...AGENTS },
      'manager:restart': { '*:*:*': 'allow' },
    },
  },
  oneGroup: {
    ...manager.oneGroup,
    policies: { 'agent:read': { 'agent:group:web': 'allow' } },
  },
  noRole: { ...manager.noRole, policies: {} },
});

/** The last policy whose resource covers the thing decides. */
function decide(
  { policies, rbacMode }: Account,
  action: string,
  covers: (resource: string) => boolean,
): boolean {
  const effects = policies[action] ?? {};
  const resource = Object.keys(effects).findLast(covers);
  return resource ? effects[resource] === 'allow' : rbacMode === 'black';
}

export const mayDo = (account: Account, action: string) =>
  decide(account, action, () => true);

export const mayRead = (
  account: Account,
  action: string,
  { id, groups = [] }: Pick<FleetAgent, 'id' | 'groups'>,
) =>
  decide(
    account,
    action,
    resource =>
      resource.endsWith('*') ||
      resource === `agent:id:${id}` ||
      groups.some(group => resource === `agent:group:${group}`),
  );
