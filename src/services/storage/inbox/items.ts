import { and, between, eq, sql } from 'drizzle-orm';
import { nanoid } from 'nanoid/non-secure';
import type { StoredCounts } from '../../../rules/inbox/intake';
import type { TimeWindow } from '../../../types/alert';
import type { InboxFacts, InboxItem, InboxRef } from '../../../types/inbox';
import type { Db } from '../database';
import { among, eachOf, rowsFor } from '../longLists';
import { inboxItems as items } from '../schema';

export const isItem = ({ kind, refKey }: InboxRef) =>
  and(eq(items.kind, kind), eq(items.refKey, refKey));

const isAlertIn = ({ from, to }: TimeWindow) =>
  and(eq(items.kind, 'alert'), between(items.happenedAt, from, to));

/**
 * Adds as open whatever is not stored yet. A stored item keeps its state, and takes the new facts
 * only if they bring another severity, as they do for one that was made without any.
 */
export async function addItems(
  db: Db,
  facts: InboxFacts[],
  source: InboxItem['source'],
): Promise<void> {
  const common = {
    source,
    state: 'open' as const,
    createdAt: new Date().toISOString(),
  };
  const rows = facts.map(each => ({ id: nanoid(), ...each, ...common }));
  await db
    .insert(items)
    .select(rowsFor(items, rows))
    .onConflictDoUpdate({
      target: [items.kind, items.refKey],
      set: {
        title: sql`excluded.title`,
        severity: sql`excluded.severity`,
        subject: sql`excluded.subject`,
        rowKey: sql`excluded.row_key`,
        happenedAt: sql`excluded.happened_at`,
      },
      setWhere: sql`excluded.severity <> coalesce(${items.severity}, '')`,
    });
}

export type ReviewStatus = Pick<
  InboxItem,
  'title' | 'state' | 'reviewedAt' | 'reopenedAt'
> | null;

/** Null when the Inbox has no such item. */
export async function readReviewStatus(
  db: Db,
  ref: InboxRef,
): Promise<ReviewStatus> {
  const { title, state, reviewedAt, reopenedAt } = items;
  const [row] = await db
    .select({ title, state, reviewedAt, reopenedAt })
    .from(items)
    .where(isItem(ref));
  return row ?? null;
}

export async function removeItem(db: Db, ref: InboxRef): Promise<void> {
  await db.delete(items).where(isItem(ref));
}

export const countOpen = async (db: Db): Promise<number> =>
  db.$count(items, eq(items.state, 'open'));

/** One index search for each row, so the cost does not grow with the days before the window. */
export async function countAlerts(
  db: Db,
  rowKeys: string[],
  period: TimeWindow,
): Promise<StoredCounts> {
  return new Map(
    await db.values<[string, number]>(
      sql`select value, (
        select count(*) from ${items}
        where ${items.rowKey} = value and ${isAlertIn(period)}
      ) from ${eachOf(rowKeys)}`,
    ),
  );
}

/** The ids of the stored alerts that are in these rows and this period, or among these ids. */
export async function readAlertIds(
  db: Db,
  wanted: { rowKeys: string[]; period: TimeWindow } | { ids: string[] },
): Promise<string[]> {
  const rows = await db
    .select({ id: items.refKey })
    .from(items)
    .where(
      'ids' in wanted
        ? and(eq(items.kind, 'alert'), among(items.refKey, wanted.ids))
        : and(isAlertIn(wanted.period), among(items.rowKey, wanted.rowKeys)),
    );
  return rows.map(({ id }) => id);
}
