import type { InboxProgress } from '../../../types/inbox';
import type { Db } from '../database';
import { inboxProgress } from '../schema';

export async function readProgress(db: Db): Promise<InboxProgress> {
  const [row] = await db.select().from(inboxProgress);
  return row ?? { alerts: null, packages: null };
}

export async function writeProgress(
  db: Db,
  change: Partial<InboxProgress>,
): Promise<void> {
  const progress = await readProgress(db);
  await db.delete(inboxProgress);
  await db.insert(inboxProgress).values({ ...progress, ...change });
}
