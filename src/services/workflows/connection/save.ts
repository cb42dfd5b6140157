import { sameOrigin } from '../../../rules/connection/address';
import { partsOf } from '../../../rules/connection/endpoint';
import type {
  Connection,
  ConnectionWithSecrets,
  ManagerSession,
} from '../../../types/connection';
import { readConnection, writeConnection } from '../../storage/endpoints';
import type { Secrets } from '../../storage/secrets';
import type { Runtime } from '../runtime';

type Item = Parameters<Secrets['write']>;

/** Puts the items in the keychain and runs `commit`. If anything fails, puts back what was there. */
async function withItems(
  secrets: Secrets,
  items: Item[],
  commit: () => Promise<void>,
) {
  const undo: (() => Promise<void>)[] = [];
  try {
    for (const [kind, url, item] of items) {
      const before = await secrets.read(kind, url);
      undo.push(() =>
        before ? secrets.write(kind, url, before) : secrets.remove(kind, url),
      );
      await secrets.write(kind, url, item);
    }
    await commit();
  } catch (error) {
    await Promise.allSettled(undo.map(step => step()));
    throw error;
  }
}

/** Removes the secrets of the old servers that are no longer used. */
function forget(
  secrets: Secrets,
  old: Connection | undefined,
  kept: Connection,
) {
  const unused = partsOf(old).filter(
    ([name, { url }]) => !sameOrigin(url, kept[name]?.url),
  );
  return Promise.allSettled(
    unused.flatMap(([name, { url }]) => [
      secrets.remove(name, url),
      name === 'manager' && secrets.remove('session', url),
    ]),
  );
}

/**
 * Stores a connection and switches the app to it. `session` is the one that its test opened.
 * A save that fails leaves the old connection as it was.
 */
export async function saveConnection(
  runtime: Runtime,
  setup: ConnectionWithSecrets,
  session: ManagerSession = {},
): Promise<void> {
  const { database, secrets, requestScope, clients, device } = runtime;
  const items: Item[] = [
    ...partsOf(setup).map(
      ([name, endpoint]): Item => [name, endpoint.url, endpoint],
    ),
    ['session', setup.manager.url, session],
  ];
  const old = await database.read(readConnection);
  const reopen = requestScope.close();
  try {
    await withItems(secrets, items, () =>
      database.write(['connection'], db => writeConnection(db, setup)),
    );
    await forget(secrets, old, setup);
    device.transport.reset();
    clients.connect(setup, session);
  } finally {
    reopen();
  }
}
