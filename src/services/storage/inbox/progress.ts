import type { InboxProgress } from '../../../types/inbox';
import type { Db } from '../database';
import { inboxProgress } from '../schema';

const NEVER_REFRESHED: InboxProgress = {
  alertsCheckedAt: null,
  minLevel: null,
  remaining: 0,
  unchecked: null,
  findingsUntil: null,
};

export async function readProgress(db: Db): Promise<InboxProgress> {
  const [row] = await db.select().from(inboxProgress);
  return row ?? NEVER_REFRESHED;
}

export async function writeProgress(
  db: Db,
  change: Partial<InboxProgress>,
): Promise<void> {
  const progress = await readProgress(db);
  await db.delete(inboxProgress);
  await db.insert(inboxProgress).values({ ...progress, ...change });
}
