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

export function mayDo({ policies, rbacMode }: Account, action: string) {
  const effect = Object.values(policies[action] ?? {}).at(-1);
  return effect ? effect === 'allow' : rbacMode === 'black';
}

export const mayReadNode = (account: Account, node: string) =>
  permitted(account, 'cluster:read')({ id: node });

type AgentTest = (agent: Pick<FleetAgent, 'id' | 'groups'>) => boolean;

/** Which agents the account may do this to. The last policy that covers an agent decides. */
export const permitted = ({ policies, rbacMode }: Account, action: string) =>
  Object.entries(policies[action] ?? {}).reduce<AgentTest>(
    (earlier, [resource, effect]) => {
      const [, by, name = ''] = resource.split(':');
      const covers: AgentTest = ({ id, groups }) =>
        name === '*' || (by === 'id' ? id === name : !!groups?.includes(name));
      return agent => (covers(agent) ? effect === 'allow' : earlier(agent));
    },
    () => rbacMode === 'black',
  );
