import { and, eq, sql } from 'drizzle-orm';
import { packageRefKey } from '../../../rules/vulnerabilities';
import type { Coverage } from '../../../types/inbox';
import type { PackageKey } from '../../../types/vulnerability';
import type { Db } from '../database';
import { inboxItems as items } from '../schema';
import { isItem } from './items';
import { OPEN, type ReviewFields } from './reviews';

/** One review of a group, as it was read. Its ids are left out, since there can be thousands. */
export interface GroupReview
  extends Pick<
    ReviewFields,
    'reviewedAt' | 'coversUntil' | 'stamp' | 'cveCount'
  > {
  group: PackageKey;
}

/** What was learnt about a review no longer holds once it was undone, made again or given its ids. */
const stillStands = ({ group, reviewedAt, cveCount }: GroupReview) =>
  and(
    isItem({ kind: 'cveGroup', refKey: packageRefKey(group) }),
    sql`${items.reviewedAt} = ${reviewedAt}`,
    sql`${items.cveCount} is ${cveCount}`,
  );

export async function readGroupReviews(db: Db): Promise<GroupReview[]> {
  const { reviewedAt, coversUntil, stamp, cveCount } = items;
  const rows = await db
    .select({
      subject: items.subject,
      reviewedAt,
      coversUntil,
      stamp,
      cveCount,
    })
    .from(items)
    // The plus keeps SQLite off the state's index, where it would pass every reviewed alert.
    .where(and(eq(items.kind, 'cveGroup'), sql`+${items.state} = 'reviewed'`))
    .orderBy(items.refKey);
  return rows.flatMap(({ subject, ...review }) =>
    'group' in subject ? [{ ...review, group: subject.group }] : [],
  );
}

export async function readReviewedIds(
  db: Db,
  review: GroupReview,
): Promise<Coverage['cveIds']> {
  const [row] = await db
    .select({ cveIds: items.cveIds })
    .from(items)
    .where(stillStands(review));
  return row?.cveIds ?? null;
}

/** Notes that a review covers the group as it is now. Ids that it already has are never replaced. */
export async function confirmReview(
  db: Db,
  review: GroupReview,
  { stamp, cveIds }: { stamp: Coverage['stamp']; cveIds: string[] },
): Promise<void> {
  await db
    .update(items)
    .set(
      review.cveCount === null
        ? { stamp, cveIds, cveCount: cveIds.length }
        : { stamp },
    )
    .where(stillStands(review));
}

export async function reopenGroup(db: Db, review: GroupReview): Promise<void> {
  const now = new Date();
  await db
    .update(items)
    .set({ ...OPEN, reopenedAt: now.toISOString(), happenedAt: now.getTime() })
    .where(stillStands(review));
}
