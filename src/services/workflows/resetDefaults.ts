import { FailureError, failureOf } from '../../utils/failure';
import type { Runtime } from './runtime';

/** A reset stopped part of the way, so some data may remain. */
export class UnfinishedReset extends FailureError {}

/**
 * Erases everything that the app keeps, and leaves the database closed. It sends nothing.
 *
 * The order lets the next launch finish it from any point: the keychain's mark asks for that until
 * the database is gone, and from then on a missing database is reason enough to clear the keychain.
 */
export async function resetDefaults(runtime: Runtime): Promise<void> {
  const { gate, link, device, database, secrets } = runtime;
  const reopen = gate.close();
  try {
    link.disconnect();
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
