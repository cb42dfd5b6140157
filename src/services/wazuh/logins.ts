import type {
  LoginGuard,
  ManagerSession,
  SessionHolder,
} from '../../types/connection';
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

/** Remembers which endpoints have rejected their login. */
export function createLoginGuards() {
  const rejected = watched<EndpointName[]>([]);

  function guardFor(endpoint: EndpointName): LoginGuard {
    const isRejected = () => rejected.current().includes(endpoint);
    const rejection = () =>
      new FailureError({ kind: 'credentialsRejected', endpoint });
    return {
      check() {
        if (isRejected()) {
          throw rejection();
        }
      },
      reject() {
        if (!isRejected()) {
          rejected.set([...rejected.current(), endpoint]);
        }
        throw rejection();
      },
    };
  }

  return { rejected, guardFor };
}
