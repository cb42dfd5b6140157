import { and, eq, lte, ne, sql } from 'drizzle-orm';
import type { InboxRef, InboxRow } from '../../../types/inbox';
import type { Db } from '../database';
import { among } from '../longLists';
import { inboxItems as items } from '../schema';
import { isItem } from './items';

const REVIEW_COLUMNS = {
  state: items.state,
  reviewedAt: items.reviewedAt,
  reopenedAt: items.reopenedAt,
  coversUntil: items.coversUntil,
  stamp: items.stamp,
  cveCount: items.cveCount,
  cveIds: items.cveIds,
};

/** An item's state with all that goes with it. */
export type ReviewFields = Pick<
  typeof items.$inferSelect,
  keyof typeof REVIEW_COLUMNS
>;

export const OPEN: ReviewFields = {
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
export type FormerReview = ReviewFields & { ids: string[] };

/** Marks those of the target's items that are in the other state. */
export async function markItems(
  db: Db,
  target: Target,
  mark: ReviewFields,
): Promise<FormerReview[]> {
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
    .select({ ...REVIEW_COLUMNS, ids })
    .from(items)
    .where(changing)
    .groupBy(items.reviewedAt);
  await db.update(items).set(mark).where(changing);
  return former;
}

/** Puts former marks back, on the items that have not returned to that state by themselves. */
export async function restoreReviews(
  db: Db,
  former: FormerReview[],
): Promise<void> {
  for (const { ids, ...mark } of former) {
    await db
      .update(items)
      .set(mark)
      .where(and(among(items.id, ids), ne(items.state, mark.state)));
  }
}
