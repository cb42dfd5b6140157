import { and, eq, lte, ne, sql } from 'drizzle-orm';
import type { InboxRef, InboxRow } from '../../types/inbox';
import type { Db } from './database';
import { isItem } from './inboxItems';
import { among } from './longLists';
import { inboxItems as items } from './schema';

const MARK_COLUMNS = {
  state: items.state,
  reviewedAt: items.reviewedAt,
  reopenedAt: items.reopenedAt,
  coversUntil: items.coversUntil,
  stamp: items.stamp,
  cveCount: items.cveCount,
  cveIds: items.cveIds,
};

/** An item's state with all that goes with it. */
export type Mark = Pick<typeof items.$inferSelect, keyof typeof MARK_COLUMNS>;

export const OPEN: Mark = {
  state: 'open',
  reviewedAt: null,
  reopenedAt: null,
  coversUntil: null,
  stamp: null,
  cveCount: null,
  cveIds: null,
};

/** One item, or the items that a row held when it was read. */
export type Target = InboxRef | Pick<InboxRow, 'rowKey' | 'lastArrival'>;

/** A mark that was replaced, and the items that had it. */
export type FormerMark = Mark & { ids: string[] };

/** Marks those of the target's items that are in the other state. */
export async function markItems(
  db: Db,
  target: Target,
  mark: Mark,
): Promise<FormerMark[]> {
  const changing = and(
    eq(items.state, mark.state === 'open' ? 'reviewed' : 'open'),
    'lastArrival' in target
      ? and(
          eq(items.rowKey, target.rowKey),
          lte(items.arrival, target.lastArrival),
        )
      : isItem(target),
  );
  const ids = sql`json_group_array(${items.id})`.mapWith(
    (list: string): string[] => JSON.parse(list),
  );
  const former = await db
    .select({ ...MARK_COLUMNS, ids })
    .from(items)
    .where(changing)
    .groupBy(items.reviewedAt);
  await db.update(items).set(mark).where(changing);
  return former;
}

/** Puts former marks back, on the items that have not returned to that state by themselves. */
export async function restoreMarks(
  db: Db,
  former: FormerMark[],
): Promise<void> {
  for (const { ids, ...mark } of former) {
    await db
      .update(items)
      .set(mark)
      .where(and(among(items.id, ids), ne(items.state, mark.state)));
  }
}
