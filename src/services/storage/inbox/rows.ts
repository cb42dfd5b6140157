import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  max,
  min,
  sql,
} from 'drizzle-orm';
import { ALL_SEVERITIES } from '../../../rules/severity';
import type {
  InboxFilter,
  InboxListing,
  InboxRef,
  InboxRow,
  OpenAlerts,
  RowRef,
} from '../../../types/inbox';
import type { Db } from '../database';
import { inboxItems as items } from '../schema';
import { readProgress } from './progress';
import { isInRow } from './reviews';

const SEVERITY_RANK = sql`case ${items.severity} ${sql.join(
  ALL_SEVERITIES.map((severity, rank) => sql`when ${severity} then ${rank}`),
  sql` `,
)} else ${ALL_SEVERITIES.length} end`;

/** Open alerts come before packages, of which a fleet has thousands. Reviews are listed latest first. */
const ORDERS = {
  open: [items.kind, sql`rank`, desc(sql`latest`), items.rowKey],
  reviewed: [desc(items.reviewedAt), items.rowKey],
};

/** The first rows of a segment. Only the index is read to group and order them. */
export async function readRows(
  db: Db,
  { state, kind, limit }: InboxFilter,
): Promise<InboxRow[]> {
  const page = db
    .select({
      key: sql`${items.rowKey}`.as('page_key'),
      reviewed: sql`${items.reviewedAt}`.as('page_reviewed'),
      count: count().as('count'),
      rank: min(SEVERITY_RANK).mapWith(Number).as('rank'),
      latest: max(items.happenedAt).as('latest'),
      lastArrival: max(items.arrival).mapWith(Number).as('last_arrival'),
    })
    .from(items)
    .where(and(eq(items.state, state), kind && sql`+kind = ${kind}`))
    .groupBy(items.rowKey, items.reviewedAt)
    .orderBy(...ORDERS[state])
    .limit(limit)
    .as('page');
  const newest = sql`(
    select arrival from ${items} as peer
    where peer.state = ${state} and peer.row_key = ${page.key} and peer.reviewed_at is ${page.reviewed}
    order by peer.happened_at desc limit 1
  )`;

  const rows = await db
    .select({
      ...getTableColumns(items),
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
    severity: ALL_SEVERITIES[rank] ?? null,
  }));
}

export async function readListing(
  db: Db,
  filter: InboxFilter,
): Promise<InboxListing> {
  const countOf = (kind: InboxRef['kind']) =>
    db.$count(items, and(eq(items.state, filter.state), sql`+kind = ${kind}`));
  return {
    ...filter,
    rows: await readRows(db, filter),
    counts: {
      alert: await countOf('alert'),
      cveGroup: await countOf('cveGroup'),
    },
    progress: (await readProgress(db)).alerts,
  };
}

/** The newest alerts of a row, each as a row of its own, and how many it has in all. */
export async function readRowAlerts(
  db: Db,
  { limit, ...row }: RowRef & { limit: number },
) {
  const found = await db
    .select()
    .from(items)
    .where(isInRow(row))
    .orderBy(desc(items.happenedAt))
    .limit(limit);
  return {
    rows: found.map(
      (item): InboxRow => ({
        ...item,
        state: row.reviewedAt ? 'reviewed' : 'open',
        count: 1,
        lastArrival: item.arrival,
      }),
    ),
    count: await db.$count(items, isInRow(row)),
  };
}

/** All open alerts, and then those of each rule, the noisiest first. */
export async function readOpenAlerts(db: Db): Promise<OpenAlerts[]> {
  const id = sql<string | null>`subject ->> 'ruleId'`;
  const rules = await db
    .select({
      id,
      title: items.title,
      count: count(),
      lastArrival: max(items.arrival).mapWith(Number),
    })
    .from(items)
    .where(and(eq(items.state, 'open'), eq(items.kind, 'alert')))
    .groupBy(id)
    .orderBy(desc(count()));
  return [
    {
      count: rules.reduce((sum, rule) => sum + rule.count, 0),
      lastArrival: Math.max(0, ...rules.map(rule => rule.lastArrival)),
    },
    ...rules.flatMap(({ id: ruleId, title, ...rest }) =>
      ruleId ? [{ rule: { id: ruleId, title }, ...rest }] : [],
    ),
  ];
}
