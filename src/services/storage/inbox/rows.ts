import { count, desc, eq, max, min, sql } from 'drizzle-orm';
import { SEVERITIES } from '../../../rules/severity';
import type { InboxRow, InboxState } from '../../../types/inbox';
import type { Db } from '../database';
import { inboxItems as items } from '../schema';

const SEVERITY_RANK = sql`case ${items.severity} ${sql.join(
  SEVERITIES.map((severity, rank) => sql`when ${severity} then ${rank}`),
  sql` `,
)} else ${SEVERITIES.length} end`;

/** Open alerts come before groups, of which a fleet has thousands. Reviews are listed as made. */
const ORDERS = {
  open: [items.kind, sql`rank`, desc(sql`latest`), items.rowKey],
  reviewed: [desc(sql`last_review`), items.rowKey],
};

/** The first rows of a segment. Only the index is read to group and order them. */
export async function readRows(
  db: Db,
  state: InboxState,
  limit: number,
): Promise<InboxRow[]> {
  const page = db
    .select({
      key: sql<string>`${items.rowKey}`.as('page_key'),
      count: count().as('count'),
      rank: min(SEVERITY_RANK).mapWith(Number).as('rank'),
      latest: max(items.happenedAt).as('latest'),
      lastReview: max(items.reviewedAt).as('last_review'),
      lastArrival: max(items.arrival).mapWith(Number).as('last_arrival'),
    })
    .from(items)
    .where(eq(items.state, state))
    .groupBy(items.rowKey)
    .orderBy(...ORDERS[state])
    .limit(limit)
    .as('page');

  const newest = sql`(
    select arrival from ${items} as peer
    where peer.state = ${state} and peer.row_key = ${page.key}
    order by peer.happened_at desc limit 1
  )`;

  const rows = await db
    .select({
      kind: items.kind,
      refKey: items.refKey,
      title: items.title,
      subject: items.subject,
      rowKey: items.rowKey,
      happenedAt: items.happenedAt,
      createdAt: items.createdAt,
      reopenedAt: items.reopenedAt,
      reviewedAt: page.lastReview,
      count: page.count,
      lastArrival: page.lastArrival,
      rank: page.rank,
    })
    .from(page)
    .innerJoin(items, eq(items.arrival, newest))
    .orderBy(...ORDERS[state]);

  return rows.map(({ rank, ...row }) => ({
    ...row,
    state,
    severity: SEVERITIES[rank] ?? null,
  }));
}
