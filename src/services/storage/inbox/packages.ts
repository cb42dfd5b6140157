import { and, eq, sql } from 'drizzle-orm';
import { reviewAfter } from '../../../rules/inbox/reopening';
import { packageRefKey } from '../../../rules/vulnerabilities';
import type { PackageKey, ReportedPackage } from '../../../types/vulnerability';
import type { Db } from '../database';
import { among, eachOf } from '../longLists';
import { inboxItems as items } from '../schema';
import { isItem, type StoredItem } from './items';

/** A rescan deletes a package's documents and then writes them again, so one miss proves nothing. */
export const MISSES_UNTIL_GONE = 2;

const isPackage = eq(items.kind, 'cveGroup');

/** A stored package without its CVE ids, of which there can be thousands. */
export interface TrackedPackage {
  key: PackageKey;
  state: StoredItem['state'];
  changeToken: string | null;
  hasIds: boolean;
  misses: number;
}

export async function readTrackedPackages(db: Db): Promise<TrackedPackage[]> {
  const rows = await db
    .select({
      subject: items.subject,
      state: items.state,
      changeToken: sql<string | null>`contents ->> 'changeToken'`,
      hasIds: sql`json_type(contents, '$.cveIds') notnull`.mapWith(Boolean),
      misses: items.misses,
    })
    .from(items)
    .where(isPackage)
    .orderBy(items.refKey);
  return rows.flatMap(({ subject, ...rest }) =>
    'group' in subject ? [{ key: subject.group, ...rest }] : [],
  );
}

export async function readReviewedPackages(db: Db): Promise<PackageKey[]> {
  const rows = await db
    .select({ subject: items.subject })
    .from(items)
    // The plus keeps SQLite off the state's index, where it would pass every reviewed alert.
    .where(and(isPackage, sql`+state = 'reviewed'`))
    .orderBy(items.refKey);
  return rows.flatMap(({ subject }) =>
    'group' in subject ? [subject.group] : [],
  );
}

/** Reopens those of these packages whose review does not cover their stored contents. */
export async function checkReviews(
  db: Db,
  refKeys: string[],
  now: number,
): Promise<void> {
  const rows = await db
    .select()
    .from(items)
    .where(
      and(isPackage, among(items.refKey, refKeys), sql`+state = 'reviewed'`),
    );
  for (const { review, contents, ...item } of rows) {
    if (review && contents) {
      const standing = reviewAfter(review, contents);
      const reopened = {
        state: 'open' as const,
        reviewedAt: null,
        reopenedAt: new Date(now).toISOString(),
        happenedAt: now,
      };
      await db
        .update(items)
        .set(standing ? { review: standing } : reopened)
        .where(isItem(item));
    }
  }
}

/** Stores what the indexer reports of packages that the Inbox has. */
export async function updatePackages(
  db: Db,
  reported: ReportedPackage[],
  now: number,
): Promise<void> {
  const rows = reported.map(({ key, ...rest }) => ({
    refKey: packageRefKey(key),
    ...rest,
  }));
  await db.run(sql`update ${items} set
      severity = value ->> 'severity',
      contents = value ->> 'contents',
      misses = 0,
      state = iif(state = 'gone', 'open', state)
    from ${eachOf(rows)}
    where kind = 'cveGroup' and ref_key = value ->> 'refKey'`);
  await checkReviews(
    db,
    rows.map(({ refKey }) => refKey),
    now,
  );
}

/** Notes that a refresh did not find these. An open one leaves Open at its second miss, and is not deleted. */
export async function notePackagesMissed(
  db: Db,
  missed: TrackedPackage[],
): Promise<void> {
  const rows = missed.map(({ key, misses }) => ({
    refKey: packageRefKey(key),
    misses: misses + 1,
  }));
  await db.run(sql`update ${items} set
      misses = value ->> 'misses',
      state = iif(state = 'open' and value ->> 'misses' >= ${MISSES_UNTIL_GONE}, 'gone', state)
    from ${eachOf(rows)}
    where kind = 'cveGroup' and ref_key = value ->> 'refKey'`);
}
