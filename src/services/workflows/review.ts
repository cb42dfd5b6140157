import { stampText } from '../../rules/reopening';
import type { InboxFacts, InboxRow, InboxState } from '../../types/inbox';
import type { Db } from '../storage/database';
import { confirmReview, type GroupReview } from '../storage/groupReviews';
import { addItems, readStanding, removeItem } from '../storage/inboxItems';
import {
  markItems,
  OPEN,
  restoreMarks,
  type Mark,
} from '../storage/inboxMarks';
import { readProgress, writeProgress } from '../storage/inboxProgress';
import type { Runtime } from './runtime';

/** A later answer could list CVEs that were detected after the user's review. */
const CVE_IDS_WAIT_MS = 5000;

/** What one action of the user's did. */
export interface Move {
  /** How many items it changed. */
  count: number;
  undo(): Promise<void>;
  /** Ends when a reviewed group's CVE ids are stored, or left to the next refresh. Never rejects. */
  settled: Promise<void>;
}

async function markFor(
  db: Db,
  { kind }: InboxFacts,
  state: InboxState,
): Promise<Mark> {
  if (state === 'open') {
    return OPEN;
  }
  const coversUntil =
    kind === 'cveGroup' ? (await readProgress(db)).findingsUntil : null;
  return { ...OPEN, state, reviewedAt: new Date().toISOString(), coversUntil };
}

async function recordCves(
  { database, link }: Runtime,
  review: GroupReview,
  cvesShown = Infinity,
) {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), CVE_IDS_WAIT_MS);
  try {
    await link.withIndexer(async (indexer, signal) => {
      // The stamp comes first, so that a change between the two answers shows as a new stamp.
      const [stamp] = await indexer.groupStamps([review.group], signal);
      const cves = await indexer.groupCves(review.group, signal);
      if (cves.length > cvesShown) {
        // One came after the screen was drawn. Without ids, the review does not cover it.
        return;
      }
      const found = {
        stamp: stamp ? stampText(stamp) : null,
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
export async function moveTo(
  runtime: Runtime,
  target: InboxRow | InboxFacts,
  state: InboxState,
  cvesShown?: number,
): Promise<Move> {
  const { database } = runtime;
  const { added, mark, former } = await database.write(['inbox'], async db => {
    const single = !('lastArrival' in target);
    const isNew = single && !(await readStanding(db, target));
    if (single) {
      await addItems(db, [target], 'manual');
    }
    const next = await markFor(db, target, state);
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
        added ? removeItem(db, target) : restoreMarks(db, former),
      ),
    settled:
      'group' in subject && state === 'reviewed' && count > 0
        ? recordCves(runtime, { ...mark, group: subject.group }, cvesShown)
        : Promise.resolve(),
  };
}

export const dismissUnchecked = ({ database }: Runtime): Promise<void> =>
  database.write(['inbox'], db => writeProgress(db, { unchecked: null }));
