import * as v from 'valibot';
import { partsOf } from '../../rules/connection/endpoint';
import { type Connection, ENDPOINT_SETTINGS } from '../../types/connection';
import type { EndpointName } from '../../types/transport';
import type { Db } from './database';
import { endpoints } from './schema';

export async function readConnection(db: Db): Promise<Connection | undefined> {
  const rows = await db.select().from(endpoints);
  const settingsOf = (name: EndpointName) => {
    const row = rows.find(each => each.name === name);
    return row && v.parse(ENDPOINT_SETTINGS, row);
  };
  const manager = settingsOf('manager');
  return manager && { manager, indexer: settingsOf('indexer') };
}

export async function writeConnection(
  db: Db,
  connection: Connection,
): Promise<void> {
  const updatedAt = new Date().toISOString();
  await db.delete(endpoints);
  await db.insert(endpoints).values(
    partsOf(connection).map(([name, endpoint]) => ({
      ...v.parse(ENDPOINT_SETTINGS, endpoint),
      name,
      updatedAt,
    })),
  );
}
