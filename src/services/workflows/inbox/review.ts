import type {
  InboxFacts,
  InboxRow,
  InboxState,
  OpenAlerts,
} from '../../../types/inbox';
import { addItems, readItem, removeItem } from '../../storage/inbox/items';
import { checkReviews } from '../../storage/inbox/packages';
import { readProgress } from '../../storage/inbox/progress';
import { restoreReviews, writeReviews } from '../../storage/inbox/reviews';
import type { Runtime } from '../runtime';

/** What the screen stood for: a row, a set of open alerts, or the alert or package of a detail. */
export type ReviewTarget = InboxRow | OpenAlerts | InboxFacts;

/** What one action of the user's did. */
export interface ReviewChange {
  /** How many items it changed. */
  count: number;
  undo(): Promise<void>;
}

/**
 * Moves the target to a state, and adds an alert or package that the Inbox lacks. A package's review is
 * a copy of the target's contents. It waits for no server.
 */
export async function setReviewState(
  { database, clock }: Runtime,
  target: ReviewTarget,
  state: InboxState,
): Promise<ReviewChange> {
  const now = clock.now();
  const item = 'refKey' in target ? target : undefined;
  const packages = item?.kind === 'cveGroup' ? [item.refKey] : [];
  const reviewed = state === 'reviewed';
  const fields = {
    state,
    reviewedAt: reviewed ? new Date(now).toISOString() : null,
    reopenedAt: null,
    review: reviewed && packages.length > 0 ? item?.contents ?? {} : null,
  };
  const single =
    item && !('count' in target && target.count > 1)
      ? { kind: item.kind, refKey: item.refKey }
      : undefined;

  const { added, former, progress } = await database.write(
    ['inbox'],
    async db => {
      const isNew = single && !(await readItem(db, single));
      if (!('count' in target)) {
        await addItems(db, [target], 'manual', now);
      }
      const replaced = await writeReviews(db, single ?? target, fields);
      // A refresh may have stored a CVE that the screen did not show yet.
      await checkReviews(db, packages, now);
      return {
        added: isNew ? single : undefined,
        former: replaced,
        progress: JSON.stringify(await readProgress(db)),
      };
    },
  );

  return {
    count: added ? 1 : former.reduce((sum, { ids }) => sum + ids.length, 0),
    undo: () =>
      database.write(['inbox'], async db => {
        await restoreReviews(db, former);
        // A refresh since then has counted on the item being stored, and would not add it again.
        if (added && progress === JSON.stringify(await readProgress(db))) {
          await removeItem(db, added);
        }
        await checkReviews(db, packages, clock.now());
      }),
  };
}
