import { FailureError, failureOf } from '../../utils/failure';
import { isComplete, loadConnection } from './connection/load';
import type { Runtime } from './runtime';

/** Opens what is stored and, if a whole connection is saved, makes its clients. It sends nothing. */
export async function startUp(runtime: Runtime): Promise<void> {
  const { database, secrets, clients } = runtime;
  if (await secrets.isResetMarked()) {
    await resetDefaults(runtime);
  }
  // On iOS the keychain outlives an uninstall.
  await database.open(secrets.clear);
  const saved = await loadConnection(runtime);
  if (saved && isComplete(saved)) {
    clients.connect(saved, await secrets.read('session', saved.manager.url));
  }
}

/** A reset stopped part of the way, so some data may remain. */
export class UnfinishedReset extends FailureError {}

/**
 * Erases everything that the app keeps, and leaves the database closed. It sends nothing.
 *
 * The order lets the next launch finish it from any point: the keychain's mark asks for that until
 * the database is gone, and from then on a missing database is reason enough to clear the keychain.
 */
export async function resetDefaults(runtime: Runtime): Promise<void> {
  const { requestScope, clients, device, database, secrets } = runtime;
  const reopen = requestScope.close();
  try {
    clients.disconnect();
    device.transport.reset();
    // A disk too full to take the mark must not stand in the way of erasing.
    await secrets.markReset().catch(() => {});
    await database.erase();
    await secrets.clear();
  } catch (error) {
    throw new UnfinishedReset(failureOf(error));
  } finally {
    reopen();
  }
}

/** Ends a runtime for good: its requests stop, and its database closes once queued work is done. */
export function shutDown({ requestScope, database }: Runtime): Promise<void> {
  requestScope.close();
  return database.close().catch(() => {});
}
