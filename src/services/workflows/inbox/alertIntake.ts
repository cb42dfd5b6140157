import { alertFacts, pairRowKey } from '../../../rules/inbox/facts';
import {
  countMissing,
  incompletePairs,
  INTAKE_LIMIT,
  searchStarts,
  uncheckedAfter,
} from '../../../rules/inbox/intake';
import type { Alert, AlertPairTally, TimeWindow } from '../../../types/alert';
import type { AlertReads } from '../../../types/indexerClient';
import type { Database, Db } from '../../storage/database';
import { addItems, countAlerts, readAlertIds } from '../../storage/inbox/items';
import { readProgress, writeProgress } from '../../storage/inbox/progress';

interface IntakeFilter {
  window: TimeWindow;
  minLevel: number;
}

/** The alerts that a refresh has fetched and not yet stored. */
interface AlertIntake {
  filter: IntakeFilter;
  pairs: AlertPairTally[];
  /** The part of the window that the pairs' counts cover. */
  counted: TimeWindow;
  taken: Alert[];
  overflowed: boolean;
  /** When the alerts had last been checked, as this refresh began. */
  lastCheckedAt: number | null;
}

const rowKeysOf = (pairs: AlertPairTally[]) =>
  pairs.map(({ newest }) => pairRowKey(newest));

/** Fetches the newest alert of every rule and host, then a limited number of others not stored yet. */
export async function gatherAlerts(
  database: Database,
  indexer: AlertReads,
  filter: IntakeFilter,
  signal: AbortSignal,
): Promise<AlertIntake> {
  const progress = await database.read(readProgress);
  const pairs = await indexer.alertPairs(filter, signal);
  const heads = pairs.map(({ newest }) => newest);
  const { from } = filter.window;
  const to = heads.reduce((end, head) => Math.max(end, head.timestamp), from);
  const counted = { from, to };

  const { stored, known } = await database.read(async db => ({
    stored: await countAlerts(db, rowKeysOf(pairs), counted),
    known: new Set(
      await readAlertIds(db, { ids: heads.map(({ docId }) => docId) }),
    ),
  }));
  const taken = heads.filter(({ docId }) => !known.has(docId));
  let room = INTAKE_LIMIT;

  for (const start of searchStarts(progress, counted)) {
    const wanted = new Map(
      incompletePairs(pairs, stored, taken).map(({ newest }) => [
        pairRowKey(newest),
        newest,
      ]),
    );
    if (wanted.size === 0 || room < 0 || start > to) {
      continue;
    }
    // An alert that came after its pair was counted waits for the next refresh, so sums stay exact.
    const wasCounted = (alert: Alert) =>
      alert.timestamp <=
      (wanted.get(pairRowKey(alert))?.timestamp ?? -Infinity);
    const period = { from: start, to };
    const storedIds = await database.read(db =>
      readAlertIds(db, { rowKeys: Array.from(wanted.keys()), period }),
    );
    const unseen = await indexer.unseenAlerts(
      { ...filter, window: period },
      {
        pairs: Array.from(wanted.values()),
        knownIds: storedIds.concat(
          taken.filter(wasCounted).map(({ docId }) => docId),
        ),
        // One more than fits tells whether any remain.
        limit: room + 1,
      },
      signal,
    );
    taken.push(...unseen.filter(wasCounted).slice(0, room));
    room -= unseen.length;
  }

  const lastCheckedAt = progress.alertsCheckedAt;
  return { filter, pairs, counted, taken, overflowed: room < 0, lastCheckedAt };
}

/** Stores an intake, unless a refresh that began later has already stored its own. */
export async function storeAlerts(db: Db, intake: AlertIntake): Promise<void> {
  const { filter, pairs, counted, taken, overflowed, lastCheckedAt } = intake;
  const progress = await readProgress(db);
  const overtaken =
    progress.alertsCheckedAt !== lastCheckedAt &&
    (progress.alertsCheckedAt ?? 0) > filter.window.to;
  if (overtaken) {
    return;
  }
  await addItems(db, taken.map(alertFacts), 'auto');
  // Stored alerts that the indexer has since lost could hide, in the sum, those known to remain.
  const remaining = overflowed
    ? countMissing(pairs, await countAlerts(db, rowKeysOf(pairs), counted)) || 1
    : 0;
  await writeProgress(db, {
    alertsCheckedAt: filter.window.to,
    minLevel: filter.minLevel,
    remaining,
    unchecked: uncheckedAfter(progress, filter.window),
  });
}
