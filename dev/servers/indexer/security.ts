import { LOGINS } from '../../logins';
import type { StandInReply } from '../exchange';
import { Refusal } from './refusal';

type Account = keyof typeof LOGINS.indexer;

const ACTIONS = {
  health: 'cluster:monitor/health',
  search: 'indices:data/read/search',
};

type Action = keyof typeof ACTIONS;

const RIGHTS: Record<Account, Action[]> = {
  readonly: ['health', 'search'],
  accented: ['health', 'search'],
  searchOnly: ['search'],
  noRole: [],
};

export const CHALLENGE: StandInReply = {
  status: 401,
  headers: {
    'content-type': 'text/plain; charset=UTF-8',
    'www-authenticate': 'Basic realm="OpenSearch Security"',
  },
  body: 'Unauthorized',
};

export function accountOf(authorization = ''): Account | undefined {
  const encoded = /^Basic (.+)$/i.exec(authorization)?.[1] ?? '';
  const given = Buffer.from(encoded, 'base64').toString('utf8');
  return (Object.keys(RIGHTS) as Account[]).find(account => {
    const { username, password } = LOGINS.indexer[account];
    return given === `${username}:${password}`;
  });
}

export function requireRight(account: Account, action: Action): void {
  if (!RIGHTS[account].includes(action)) {
    const { username } = LOGINS.indexer[account];
    throw new Refusal(403, {
      type: 'security_exception',
      reason: `no permissions for [${ACTIONS[action]}] and User [name=${username}, backend_roles=[], requestedTenant=null]`,
    });
  }
}
