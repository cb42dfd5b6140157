import { randomBytes } from 'node:crypto';
import { isAtLeast } from '../../../src/rules/versions';
import type { Account } from './accounts';
import { Refusal } from './replies';
import { clockOf, isFive, type ManagerState } from './state';

const encode = (part: object) =>
  Buffer.from(JSON.stringify(part)).toString('base64url');

/** A count that starts again a fixed time after its first event. */
function createWindow(lengthMs: number) {
  let [endsAt, events] = [0, 0];
  const count = () => (Date.now() < endsAt ? events : 0);
  return {
    count,
    add() {
      events = count() + 1;
      endsAt = events === 1 ? Date.now() + lengthMs : endsAt;
    },
  };
}

/** Logins, tokens, the lock-out and the rate limit. */
export function createGatekeeper(state: ManagerState) {
  const tokens = new Map<string, { credentials: string; exp: number }>();
  const requests = createWindow(60_000);
  const failedLogins = createWindow(300_000);
  const unauthenticated = createWindow(60_000);

  const overLimit = (error: number, what: string) =>
    new Refusal(429, `Maximum number of ${what} per minute reached`, {
      remediation: `See https://documentation.wazuh.com/${state.version.replace(
        /\.\d+$/,
        '',
      )}/`,
      error,
    });

  function turnAway(detail: string): Refusal {
    unauthenticated.add();
    return isFive(state) && unauthenticated.count() > 10
      ? overLimit(6005, 'unauthenticated requests')
      : new Refusal(401, detail);
  }

  function issueToken(account: Account, credentials: string): string {
    const nbf = Math.floor(clockOf(state) / 1000);
    const exp = nbf + state.tokenLifetimeSeconds;
    const token = [
      encode({ alg: 'ES512', typ: 'JWT' }),
      encode({
        iss: 'wazuh',
        aud: 'Wazuh API REST',
        nbf,
        exp,
        sub: account.username,
      }),
      randomBytes(132).toString('base64url'),
    ].join('.');
    tokens.set(token, { credentials, exp });
    return token;
  }

  const accountFor = (credentials: string) =>
    Object.values(state.accounts).find(
      ({ username, password }) => `${username}:${password}` === credentials,
    );

  return {
    admit(isLogin: boolean): void {
      requests.add();
      if (requests.count() > state.requestsPerMinute) {
        throw overLimit(6001, 'requests');
      }
      const blocked = state.addressBlocked || failedLogins.count() >= 50;
      if (blocked && (isLogin || !isAtLeast(state.version, '4.9'))) {
        const detail = 'Limit of login attempts reached';
        throw new Refusal(403, detail, { error: 6000 });
      }
    },

    logIn(authorization = ''): string {
      const encoded = /^Basic (.+)/.exec(authorization)?.[1] ?? '';
      const credentials = Buffer.from(encoded, 'base64').toString('latin1');
      const account = accountFor(credentials);
      if (!account || state.reject === 'everything') {
        failedLogins.add();
        throw turnAway('Invalid credentials');
      }
      return issueToken(account, credentials);
    },

    bearerOf(authorization = ''): Account {
      const token = /^Bearer (.+)/.exec(authorization)?.[1];
      if (!token) {
        throw turnAway('No authorization token provided');
      }
      const issued = tokens.get(token);
      // A token dies with the password that it was issued for.
      const account = issued && accountFor(issued.credentials);
      if (!account || state.reject || clockOf(state) >= issued.exp * 1000) {
        throw turnAway('Invalid token');
      }
      return account;
    },

    expireTokens: () => tokens.clear(),
  };
}
