import { eq } from 'drizzle-orm';
import type { SavedView } from '../../types/savedView';
import type { Db } from './database';
import { savedViews } from './schema';

/** The views of both lists, by name. */
export async function readSavedViews(db: Db): Promise<SavedView[]> {
  const views = (await db.select().from(savedViews)) as SavedView[];
  return views.sort((one, other) => one.name.localeCompare(other.name));
}

export async function insertSavedView(db: Db, view: SavedView): Promise<void> {
  await db.insert(savedViews).values(view);
}

export async function writeSavedViewName(
  db: Db,
  id: string,
  name: string,
): Promise<void> {
  await db.update(savedViews).set({ name }).where(eq(savedViews.id, id));
}

export async function removeSavedView(db: Db, id: string): Promise<void> {
  await db.delete(savedViews).where(eq(savedViews.id, id));
}
