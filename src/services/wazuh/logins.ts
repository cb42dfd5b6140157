import type {
  LoginGuard,
  ManagerSession,
  SessionHolder,
} from '../../types/connection';
import type { Failure } from '../../types/failure';
import type { EndpointName } from '../../types/transport';
import { FailureError } from '../../utils/failure';
import { watched } from '../../utils/watched';

/** Holds the manager's session in memory. Without `keep`, it ends with the holder. */
export function sessionHolder(
  initial: ManagerSession = {},
  keep?: (session: ManagerSession) => void,
): SessionHolder {
  let held = initial;
  return {
    read: () => held,
    write(session) {
      held = session;
      keep?.(session);
    },
  };
}

/** Remembers what each endpoint has made of its login. */
export function createLoginGuards() {
  /** An endpoint stays here until it accepts the login again, however often the user retries. */
  const rejected = watched<EndpointName[]>([]);
  const blocks = new Map<EndpointName, Failure>();
  const accepted = new Set<EndpointName>();

  const guardFor = (endpoint: EndpointName): LoginGuard => ({
    check() {
      const failure = blocks.get(endpoint);
      if (failure) {
        throw new FailureError(failure);
      }
    },
    reject(reason = { kind: 'credentialsRejected' }) {
      const failure = blocks.get(endpoint) ?? { ...reason, endpoint };
      blocks.set(endpoint, failure);
      accepted.delete(endpoint);
      if (!rejected.current().includes(endpoint)) {
        rejected.set([...rejected.current(), endpoint]);
      }
      throw new FailureError(failure);
    },
    accept() {
      // A reply that was on its way at a rejection does not undo it.
      if (blocks.has(endpoint)) {
        return;
      }
      accepted.add(endpoint);
      if (rejected.current().includes(endpoint)) {
        rejected.set(rejected.current().filter(name => name !== endpoint));
      }
    },
    isAccepted: () => accepted.has(endpoint),
  });

  return {
    rejected,
    guardFor,
    /** Why an endpoint's login is not being tried, if it is not. */
    blockOf: (endpoint: EndpointName) => blocks.get(endpoint),
    allow: (endpoint: EndpointName) => blocks.delete(endpoint),
    doubt: () => accepted.clear(),
    clear() {
      blocks.clear();
      accepted.clear();
      rejected.set([]);
    },
  };
}
