import { Mutex } from 'async-mutex';
import type { Login, LoginGuard } from '../../../types/connection';
import { basicAuth } from '../http/basicAuth';
import type { Http } from '../http/createHttp';

/**
 * Adds the login to requests. Each is an attempt to sign in, so after a rejection they go one at a
 * time until one passes: a burst of failures could lock the account.
 */
export function withBasicAuth(
  http: Http,
  login: Login,
  guard: LoginGuard,
): Http['send'] {
  const authorization = basicAuth(login, 'utf8');
  const queue = new Mutex();
  let inDoubt = false;

  const send: Http['send'] = async (request, signal) => {
    guard.check();
    const reply = await http.send({ ...request, authorization }, signal);
    inDoubt = reply.status === 401;
    return inDoubt ? guard.reject() : reply;
  };

  return (request, signal) =>
    inDoubt
      ? queue.runExclusive(() => send(request, signal))
      : send(request, signal);
}
