import type {
  Connection,
  ConnectionWithSecrets,
  EndpointSecrets,
  EndpointSettings,
} from '../../../types/connection';
import type { EndpointName } from '../../../types/transport';
import { readConnection } from '../../storage/endpoints';
import type { Runtime } from '../runtime';

/** A saved endpoint. The keychain can have lost its secrets, as after a restore. */
export type SavedEndpoint = EndpointSettings & Partial<EndpointSecrets>;

export const isComplete = (
  saved: Connection<SavedEndpoint>,
): saved is ConnectionWithSecrets =>
  [saved.manager, saved.indexer].every(
    part => !part || part.password !== undefined,
  );

/** The saved connection with whatever secrets the keychain has for it. */
export async function loadConnection({
  database,
  secrets,
}: Runtime): Promise<Connection<SavedEndpoint> | undefined> {
  const connection = await database.read(readConnection);
  const withSecrets = async (
    name: EndpointName,
    settings: EndpointSettings,
  ) => ({
    ...settings,
    ...(await secrets.read(name, settings.url)),
  });

  return (
    connection && {
      manager: await withSecrets('manager', connection.manager),
      indexer:
        connection.indexer &&
        (await withSecrets('indexer', connection.indexer)),
    }
  );
}
