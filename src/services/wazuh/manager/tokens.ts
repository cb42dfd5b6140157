import { jwtDecode } from 'jwt-decode';
import * as v from 'valibot';
import { EARLY_MS, refreshTime } from '../../../rules/connection/credentials';
import type {
  Login,
  LoginGuard,
  ServerClock,
  SessionHolder,
} from '../../../types/connection';
import { shared } from '../../../utils/async';
import {
  FailureError,
  failureOf,
  stopIfCancelled,
} from '../../../utils/failure';
import { basicAuth } from '../http/basicAuth';
import type { Http } from '../http/createHttp';
import { readJson } from '../http/replies';
import { isUnauthenticated, refusalOf } from './refusals';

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
  /** The token whose early renewal has failed. It is used to its end without another try. */
  let unrenewed: string | undefined;

  const requestToken = shared(async signal => {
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
    if (isUnauthenticated(reply)) {
      // Wazuh 5 lets the right password in even then, so its 429 is a rejection too.
      throw new FailureError({
        kind: 'credentialsRejected',
        how: reply.status === 429 ? 'manyFailures' : undefined,
      });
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

  const signIn = (signal?: AbortSignal) =>
    requestToken(signal).catch(error => {
      const failure = failureOf(error);
      if (failure.kind === 'credentialsRejected') {
        guard.reject(failure);
      }
      throw error;
    });

  /** A token that should still work, and is not the one that was just `refused`. */
  async function usable(
    signal?: AbortSignal,
    refused?: string,
  ): Promise<string> {
    guard.check();
    const { token } = session.read();
    if (
      !token ||
      token.value === refused ||
      Date.now() >= token.refreshAt + EARLY_MS
    ) {
      return signIn(signal);
    }
    if (Date.now() < token.refreshAt || token.value === unrenewed) {
      return token.value;
    }
    return requestToken(signal).catch(() => {
      stopIfCancelled(signal);
      unrenewed = token.value;
      return token.value;
    });
  }

  return { signIn, usable };
}
