import { sameOrigin } from '../../../rules/connection/address';
import { partsOf } from '../../../rules/connection/endpoint';
import { changeBetween, hasMoved } from '../../../rules/connection/saving';
import type {
  Connection,
  ConnectionWithSecrets,
  ManagerSession,
} from '../../../types/connection';
import { TOPICS } from '../../storage/database';
import { readConnection, writeConnection } from '../../storage/endpoints';
import {
  eraseInstallData,
  holdsIndexerData,
  holdsInstallData,
} from '../../storage/installData';
import type { Secrets } from '../../storage/secrets';
import type { Runtime } from '../runtime';
import { loadConnection } from './load';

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

/** Whether saving could mix one Wazuh's stored data with another's. No version has a sure id, so only the user knows. */
export function mayMixInstalls(
  { database }: Runtime,
  setup: Connection,
): Promise<boolean> {
  return database.read(async db => {
    const old = await readConnection(db);
    if (hasMoved(setup, old)) {
      return holdsInstallData(db);
    }
    // An indexer that was set aside has left its data, and not its address.
    return setup.indexer !== undefined && !old?.indexer && holdsIndexerData(db);
  });
}

/**
 * Stores a connection and switches the app to it. `tested` is the session that its test opened.
 * A save that fails leaves the old connection, and its data, as they were.
 */
export async function saveConnection(
  runtime: Runtime,
  setup: ConnectionWithSecrets,
  tested?: ManagerSession,
  install: 'same' | 'different' = 'same',
): Promise<void> {
  const { database, secrets, requestScope, clients, device } = runtime;
  const old = await loadConnection(runtime);
  const keepsSession =
    install === 'same' && changeBetween(old?.manager, setup.manager) === 'none';
  const kept = keepsSession
    ? await secrets.read('session', setup.manager.url)
    : undefined;
  const session = tested ?? kept ?? {};
  const items: Item[] = [
    ...partsOf(setup).map(
      ([name, endpoint]): Item => [name, endpoint.url, endpoint],
    ),
    ['session', setup.manager.url, session],
  ];
  const reopen = requestScope.close();
  try {
    await withItems(secrets, items, () =>
      database.write([...TOPICS], async db => {
        await writeConnection(db, setup);
        if (install === 'different') {
          await eraseInstallData(db);
        }
      }),
    );
    await forget(secrets, old, setup);
    device.transport.reset();
    clients.connect(setup, session);
  } finally {
    reopen();
  }
}
