import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Db } from './database';
import { readPreferences, writePreferences } from './preferences';
import {
  dailySnapshots,
  groupHistory,
  inboxItems,
  inboxProgress,
  savedViews,
} from './schema';

// What the database holds that is true of one Wazuh install only.

const FROM_INDEXER = [inboxItems, groupHistory];
const WITHOUT_HOST = sql`json_remove(${savedViews.filters}, '$.agentId', '$.agentName', '$.device')`;
const HAS_HOST = sql`${WITHOUT_HOST} != json(${savedViews.filters})`;

async function hasRows(db: Db, tables: SQLiteTable[], where = sql`1`) {
  for (const table of tables) {
    if (
      (
        await db
          .select({ one: sql`1` })
          .from(table)
          .where(where)
          .limit(1)
      ).length > 0
    ) {
      return true;
    }
  }
  return false;
}

export const holdsIndexerData = (db: Db): Promise<boolean> =>
  hasRows(db, FROM_INDEXER);

export const holdsInstallData = async (db: Db): Promise<boolean> =>
  (await hasRows(db, [...FROM_INDEXER, dailySnapshots])) ||
  Object.values((await readPreferences(db)).hostFilter).some(Boolean) ||
  hasRows(db, [savedViews], HAS_HOST);

/** Erases the Inbox, history and every filter on a host. Saved views stay, without their host. */
export async function eraseInstallData(db: Db): Promise<void> {
  for (const table of [...FROM_INDEXER, inboxProgress, dailySnapshots]) {
    await db.delete(table);
  }
  await db.update(savedViews).set({ filters: WITHOUT_HOST });
  await writePreferences(db, {
    lastRefresh: null,
    countsReadAt: {},
    hostFilter: {},
  });
}
