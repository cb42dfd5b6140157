import type { ManagerSession, SessionHolder } from '../../types/connection';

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
