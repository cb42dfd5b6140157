import { changeTokenOf } from '../../../rules/inbox/reopening';
import type { InboxFacts, InboxRow, InboxState } from '../../../types/inbox';
import type { Db } from '../../storage/database';
import {
  confirmReview,
  type GroupReview,
} from '../../storage/inbox/groupReviews';
import {
  addItems,
  readReviewStatus,
  removeItem,
} from '../../storage/inbox/items';
import { readProgress, writeProgress } from '../../storage/inbox/progress';
import {
  markItems,
  OPEN,
  restoreReviews,
  type ReviewFields,
} from '../../storage/inbox/reviews';
import type { Runtime } from '../runtime';

/** A later answer could list CVEs that were detected after the user's review. */
const CVE_IDS_WAIT_MS = 5000;

/** What one action of the user's did. */
export interface ReviewChange {
  /** How many items it changed. */
  count: number;
  undo(): Promise<void>;
  /** Ends when a reviewed group's CVE ids are stored, or left to the next refresh. Never rejects. */
  settled: Promise<void>;
}

async function reviewFieldsFor(
  db: Db,
  { kind }: InboxFacts,
  state: InboxState,
): Promise<ReviewFields> {
  if (state === 'open') {
    return OPEN;
  }
  const coversUntil =
    kind === 'cveGroup' ? (await readProgress(db)).findingsUntil : null;
  return { ...OPEN, state, reviewedAt: new Date().toISOString(), coversUntil };
}

async function recordCves(
  { database, clients }: Runtime,
  review: GroupReview,
  cvesShown = Infinity,
) {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), CVE_IDS_WAIT_MS);
  try {
    await clients.withIndexer(async (indexer, signal) => {
      // The stamp comes first, so that a change between the two answers shows as a new stamp.
      const [stamp] = await indexer.groupFingerprints([review.group], signal);
      const cves = await indexer.groupCves(review.group, signal);
      if (cves.length > cvesShown) {
        // One came after the screen was drawn. Without ids, the review does not cover it.
        return;
      }
      const found = {
        stamp: stamp ? changeTokenOf(stamp) : null,
        cveIds: cves.map(({ cveId }) => cveId),
      };
      await database.write([], db => confirmReview(db, review, found), signal);
    }, patience.signal);
  } catch {
    // The review is already stored, and counts as of the last refresh.
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Moves a row of the Inbox, or a single alert or group, to a state. A single one that the Inbox
 * lacks is added. It waits for no server.
 */
export async function setReviewState(
  runtime: Runtime,
  target: InboxRow | InboxFacts,
  state: InboxState,
  cvesShown?: number,
): Promise<ReviewChange> {
  const { database } = runtime;
  const { added, mark, former } = await database.write(['inbox'], async db => {
    const single = !('lastArrival' in target);
    const isNew = single && !(await readReviewStatus(db, target));
    if (single) {
      await addItems(db, [target], 'manual');
    }
    const next = await reviewFieldsFor(db, target, state);
    return {
      added: isNew,
      mark: next,
      former: await markItems(db, target, next),
    };
  });

  const { subject } = target;
  const count = added
    ? 1
    : former.reduce((sum, { ids }) => sum + ids.length, 0);
  return {
    count,
    undo: () =>
      database.write(['inbox'], db =>
        added ? removeItem(db, target) : restoreReviews(db, former),
      ),
    settled:
      'group' in subject && state === 'reviewed' && count > 0
        ? recordCves(runtime, { ...mark, group: subject.group }, cvesShown)
        : Promise.resolve(),
  };
}

export const dismissUnchecked = ({ database }: Runtime): Promise<void> =>
  database.write(['inbox'], db => writeProgress(db, { unchecked: null }));
