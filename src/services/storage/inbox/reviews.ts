import { and, eq, sql, lte, ne } from 'drizzle-orm';
import type { InboxRef, OpenAlerts, RowRef } from '../../../types/inbox';
import type { Db } from '../database';
import { among } from '../longLists';
import { inboxItems as items } from '../schema';
import { isItem, type StoredItem } from './items';

const REVIEW_COLUMNS = {
  state: items.state,
  reviewedAt: items.reviewedAt,
  reopenedAt: items.reopenedAt,
  review: items.review,
};

export type ReviewFields = Pick<StoredItem, keyof typeof REVIEW_COLUMNS>;

/** Fields that were replaced, and the items that had them. */
export type FormerReview = ReviewFields & { ids: string[] };

export const isInRow = ({ rowKey, reviewedAt, lastArrival }: RowRef) =>
  and(
    eq(items.state, reviewedAt ? 'reviewed' : 'open'),
    eq(items.rowKey, rowKey),
    sql`${items.reviewedAt} is ${reviewedAt}`,
    lte(items.arrival, lastArrival),
  );

function isTarget(target: InboxRef | RowRef | OpenAlerts) {
  if (!('lastArrival' in target)) {
    return isItem(target);
  }
  return 'rowKey' in target
    ? isInRow(target)
    : and(
        eq(items.kind, 'alert'),
        lte(items.arrival, target.lastArrival),
        target.rule && sql`subject ->> 'ruleId' = ${target.rule.id}`,
      );
}

/** Changes those of the target's items that are in another state. */
export async function writeReviews(
  db: Db,
  target: InboxRef | RowRef | OpenAlerts,
  fields: ReviewFields,
): Promise<FormerReview[]> {
  const changing = and(ne(items.state, fields.state), isTarget(target));
  const ids = sql`json_group_array(${items.id})`.mapWith(
    (list: string): string[] => JSON.parse(list),
  );
  const former = await db
    .select({ ...REVIEW_COLUMNS, ids })
    .from(items)
    .where(changing)
    .groupBy(items.reviewedAt);
  await db.update(items).set(fields).where(changing);
  return former;
}

/** Puts former fields back, on the items that have not returned to that state by themselves. */
export async function restoreReviews(
  db: Db,
  former: FormerReview[],
): Promise<void> {
  for (const { ids, ...fields } of former) {
    await db
      .update(items)
      .set(fields)
      .where(and(among(items.id, ids), ne(items.state, fields.state)));
  }
}
