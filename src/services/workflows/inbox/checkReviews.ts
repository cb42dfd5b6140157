import { Semaphore } from 'async-mutex';
import {
  changeTokenOf,
  hasUnreviewedCve,
} from '../../../rules/inbox/reopening';
import { packageRefKey } from '../../../rules/vulnerabilities';
import type { VulnerabilityReads } from '../../../types/indexerClient';
import type { DetectedCve } from '../../../types/vulnerability';
import type { Database, Db } from '../../storage/database';
import {
  confirmReview,
  type GroupReview,
  readGroupReviews,
  readReviewedIds,
  reopenGroup,
} from '../../storage/inbox/groupReviews';
import { writeProgress } from '../../storage/inbox/progress';
import type { Runtime } from '../runtime';

const REQUESTS_AT_ONCE = 4;

/** What the indexer now says about the reviewed groups. */
interface ReviewNews {
  changed: { review: GroupReview; stamp: string; cves: DetectedCve[] }[];
  findingsUntil: number | null;
}

/** Fetches CVE ids only for the groups whose stamp has changed. */
export async function gatherReviewNews(
  database: Database,
  indexer: VulnerabilityReads,
  signal: AbortSignal,
): Promise<ReviewNews> {
  const now = Date.now();
  const reviews = await database.read(readGroupReviews);
  const groups = reviews.map(({ group }) => group);
  const [reported, newestAt] = await Promise.all([
    indexer.groupFingerprints(groups, signal),
    indexer.newestDetectionAt(signal),
  ]);
  const stamps = new Map(
    reported.map(stamp => [packageRefKey(stamp.key), changeTokenOf(stamp)]),
  );

  const turns = new Semaphore(REQUESTS_AT_ONCE);
  const changed = await Promise.all(
    reviews.flatMap(review => {
      const stamp = stamps.get(packageRefKey(review.group));
      return stamp === undefined || stamp === review.stamp
        ? []
        : turns.runExclusive(async () => ({
            review,
            stamp,
            cves: await indexer.groupCves(review.group, signal),
          }));
    }),
  );
  // Whichever clock is wrong, the earlier of the two never covers a later detection.
  const findingsUntil = newestAt === undefined ? null : Math.min(newestAt, now);
  return { changed, findingsUntil };
}

export async function storeReviewNews(
  db: Db,
  { changed, findingsUntil }: ReviewNews,
): Promise<void> {
  for (const { review, stamp, cves } of changed) {
    const reviewed = await readReviewedIds(db, review);
    if (hasUnreviewedCve(cves, { ...review, cveIds: reviewed })) {
      await reopenGroup(db, review);
    } else {
      const cveIds = cves.map(({ cveId }) => cveId);
      await confirmReview(db, review, { stamp, cveIds });
    }
  }
  await writeProgress(db, { findingsUntil });
}

/** Reopens every reviewed group that has a new CVE, and adds nothing. */
export const checkReviews = (
  { database, clients }: Runtime,
  signal?: AbortSignal,
): Promise<void> =>
  clients.withIndexer(async (indexer, inner) => {
    const news = await gatherReviewNews(database, indexer, inner);
    await database.write(['inbox'], db => storeReviewNews(db, news), inner);
  }, signal);
