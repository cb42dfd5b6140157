import type { Preferences } from '../../types/preferences';
import { FailureError } from '../../utils/failure';
import type { Db } from './database';
import { preferences } from './schema';

export async function readPreferences(db: Db): Promise<Preferences> {
  const [row] = await db.select().from(preferences);
  if (!row) {
    throw new FailureError({ kind: 'storage' });
  }
  return row;
}

export async function writePreferences(
  db: Db,
  change: Partial<Preferences>,
): Promise<void> {
  await db.update(preferences).set(change);
}
