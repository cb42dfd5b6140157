import { sameOrigin } from '../../rules/address';
import type { Connection, ManagerSession, Setup } from '../../types/connection';
import { partsOf } from '../../utils/connection';
import { readConnection, writeConnection } from '../storage/endpoints';
import type { Secrets } from '../storage/secrets';
import type { Runtime } from './runtime';

/** Removes the secrets of those servers of `dropped` that `kept` does not use. */
async function forget(
  secrets: Secrets,
  dropped?: Connection,
  kept?: Connection,
) {
  const unused = partsOf(dropped).filter(
    ([name, { url }]) => !sameOrigin(url, kept?.[name]?.url),
  );
  await Promise.allSettled(
    unused.flatMap(([name, { url }]) => [
      secrets.remove(name, url),
      ...(name === 'manager' ? [secrets.remove('session', url)] : []),
    ]),
  );
}

/**
 * Stores a connection and switches the app to it. `session` is the one that its test opened.
 * The old secrets go last, so a save that fails leaves the old connection working.
 */
export async function saveConnection(
  runtime: Runtime,
  setup: Setup,
  session: ManagerSession = {},
): Promise<void> {
  const { database, secrets, gate, link, device } = runtime;
  const old = await database.read(readConnection);
  const reopen = gate.close();
  try {
    for (const [name, endpoint] of partsOf(setup)) {
      await secrets.write(name, endpoint.url, endpoint);
    }
    await secrets.write('session', setup.manager.url, session);
    await database.write(['connection'], db => writeConnection(db, setup));
    await forget(secrets, old, setup);
    device.transport.reset();
    link.connect(setup, session);
  } catch (error) {
    await forget(secrets, setup, old);
    throw error;
  } finally {
    reopen();
  }
}
