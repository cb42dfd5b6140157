import { and, desc, eq, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { nanoid } from 'nanoid/non-secure';
import type { AlertBucket, AlertRef } from '../../../types/alert';
import type { InboxFacts, InboxItem, InboxRef } from '../../../types/inbox';
import type { Db } from '../database';
import { eachOf, rowsFor } from '../longLists';
import { inboxItems as items } from '../schema';

export const isItem = ({ kind, refKey }: InboxRef) =>
  and(eq(items.kind, kind), eq(items.refKey, refKey));

/** Adds as open whatever is not stored yet. A stored item takes the new facts only if it was made without any. */
export async function addItems(
  db: Db,
  facts: InboxFacts[],
  source: InboxItem['source'],
  now: number,
): Promise<void> {
  const common = {
    source,
    state: 'open' as const,
    createdAt: new Date(now).toISOString(),
    misses: 0,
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
      setWhere: isNull(items.severity),
    });
}

export type StoredItem = typeof items.$inferSelect;

export async function readItem(
  db: Db,
  ref: InboxRef,
): Promise<StoredItem | null> {
  const [row] = await db.select().from(items).where(isItem(ref));
  return row ?? null;
}

export async function removeItem(db: Db, ref: InboxRef): Promise<void> {
  await db.delete(items).where(isItem(ref));
}

export const countOpen = async (db: Db): Promise<number> =>
  db.$count(items, eq(items.state, 'open'));

/** For each bucket, `what` over the stored alerts in it. */
const perBucket = <Value>(db: Db, buckets: AlertBucket[], what: SQL) =>
  db.values<[Value]>(sql`select (
    select ${what} from ${items}
    where kind = 'alert' and happened_at between value ->> 'from' and value ->> 'to'
      and severity = value ->> 'band'
      and coalesce(subject ->> 'level', value ->> 'minLevel')
        between value ->> 'minLevel' and coalesce(value ->> 'maxLevel', 99)
  ) from ${eachOf(buckets)}`);

export const countAlertsIn = async (
  db: Db,
  buckets: AlertBucket[],
): Promise<number[]> =>
  (await perBucket<number>(db, buckets, sql`count(*)`)).flat();

export const readAlertIdsIn = async (
  db: Db,
  buckets: AlertBucket[],
): Promise<string[]> =>
  (
    await perBucket<string>(db, buckets, sql`json_group_array(ref_key)`)
  ).flatMap(([list]) => JSON.parse(list));

/** The latest few alerts that format 1 stored with nothing but their id. */
export async function readUntitledAlerts(db: Db): Promise<AlertRef[]> {
  const rows = await db
    .select({ subject: items.subject })
    .from(items)
    .where(and(eq(items.kind, 'alert'), isNull(items.severity)))
    .orderBy(desc(items.happenedAt))
    .limit(5);
  return rows.flatMap(({ subject }) =>
    'alert' in subject ? [subject.alert] : [],
  );
}

const isReviewedAlertBefore = (time: number) =>
  and(
    eq(items.state, 'reviewed'),
    eq(items.kind, 'alert'),
    lt(items.happenedAt, time),
  );

export const countReviewedAlertsBefore = async (
  db: Db,
  time: number,
): Promise<number> => db.$count(items, isReviewedAlertBefore(time));

export async function removeReviewedAlertsBefore(
  db: Db,
  time: number,
): Promise<void> {
  await db.delete(items).where(isReviewedAlertBefore(time));
}
