import { serverDownBy } from '../../../rules/failures';
import type { Login, LoginGuard } from '../../../types/connection';
import type { HttpReply } from '../../../types/transport';
import { cancellable } from '../../../utils/async';
import { failureOf } from '../../../utils/failure';
import { basicAuth } from '../http/basicAuth';
import type { Http } from '../http/createHttp';

/** Requests in line would each wait as long again for a server that is down, so they share its failure. */
function shareOutage(error: unknown): void {
  if (serverDownBy(failureOf(error))) {
    throw error;
  }
}

/**
 * Adds the login to requests. Each is an attempt to sign in, so they go one at a time until one has
 * passed: a burst of failures could lock the account.
 */
export function withBasicAuth(
  http: Http,
  login: Login,
  guard: LoginGuard,
): Http['send'] {
  const authorization = basicAuth(login, 'utf8');
  let alone: Promise<HttpReply> | undefined;

  const attempt: Http['send'] = async (request, signal) => {
    guard.check();
    const reply = await http.send({ ...request, authorization }, signal);
    if (reply.status === 401) {
      guard.reject();
    }
    // While it starts, the indexer answers 503 without looking at the login.
    if (reply.status !== 503) {
      guard.accept();
    }
    return reply;
  };

  const send: Http['send'] = async (request, signal) => {
    if (guard.isAccepted()) {
      return attempt(request, signal);
    }
    const ahead = alone;
    if (ahead) {
      await cancellable(
        signal,
        () => ahead.catch(shareOutage),
        () => {},
      );
      return send(request, signal);
    }
    alone = attempt(request, signal).finally(() => (alone = undefined));
    return alone;
  };

  return send;
}
