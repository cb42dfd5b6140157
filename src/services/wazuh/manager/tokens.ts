import { jwtDecode } from 'jwt-decode';
import * as v from 'valibot';
import { refreshTime } from '../../../rules/connection/credentials';
import type {
  Login,
  LoginGuard,
  ServerClock,
  SessionHolder,
} from '../../../types/connection';
import { shared } from '../../../utils/async';
import { FailureError, stopIfCancelled } from '../../../utils/failure';
import { basicAuth } from '../http/basicAuth';
import type { Http } from '../http/createHttp';
import { readJson } from '../http/replies';
import { refusalOf } from './refusals';

export interface ManagerOptions {
  http: Http;
  login: Login;
  guard: LoginGuard;
  session: SessionHolder;
  clock: ServerClock;
}

const LoginReply = v.object({
  data: v.object({ token: v.pipe(v.string(), v.regex(/^[\w.=-]+$/)) }),
});
const Claims = v.object({ nbf: v.number(), exp: v.number() });

function claimsOf(token: string) {
  try {
    return v.parse(Claims, jwtDecode(token));
  } catch {
    throw new FailureError({ kind: 'malformed', endpoint: 'manager' });
  }
}

/** The life of the manager's token. However many requests need one, there is a single login. */
export function createTokens({ http, login, guard, session }: ManagerOptions) {
  const signIn = shared(async signal => {
    guard.check();
    const requestedAt = Date.now();
    const reply = await http.send(
      {
        method: 'POST',
        path: '/security/user/authenticate',
        authorization: basicAuth(login, 'latin1'),
      },
      signal,
    );
    stopIfCancelled(signal);
    if (reply.status === 401) {
      guard.reject();
    }
    if (reply.status === 405) {
      // Up to 4.3 the login was a GET, and the version cannot be read without one.
      throw new FailureError({
        kind: 'unsupportedVersion',
        endpoint: 'manager',
        subject: 'agents',
        version: '4.3',
      });
    }
    if (reply.status !== 200) {
      throw refusalOf(reply);
    }
    const value = readJson(LoginReply, reply, 'manager').data.token;
    const refreshAt = refreshTime(requestedAt, claimsOf(value));
    session.write({ ...session.read(), token: { value, refreshAt } });
    return value;
  });

  /** A token that is not due for refresh, and is not the one that was just `refused`. */
  async function usable(
    signal?: AbortSignal,
    refused?: string,
  ): Promise<string> {
    guard.check();
    const { token } = session.read();
    return token && token.value !== refused && Date.now() < token.refreshAt
      ? token.value
      : signIn(signal);
  }

  return { signIn, usable };
}
