import { hidesData } from '../../../rules/failures';
import { alertFacts } from '../../../rules/inbox/facts';
import {
  bucketKey,
  INTAKE_LIMIT,
  isAmong,
  tokensOf,
} from '../../../rules/inbox/intake';
import { spanOf } from '../../../rules/time';
import type { Alert, AlertBucket } from '../../../types/alert';
import type { AlertProgress } from '../../../types/inbox';
import { batchesOf } from '../../../utils/batches';
import { orderBy } from '../../../utils/naturalOrder';
import type { Db } from '../../storage/database';
import {
  addItems,
  countAlertsIn,
  readAlertIdsIn,
} from '../../storage/inbox/items';
import { writeProgress } from '../../storage/inbox/progress';
import type { Runtime } from '../runtime';
import type { Steps } from './steps';

const ALERTS_PER_REQUEST = 250;
const BUCKETS_PER_REQUEST = 50;
const MOST_PAIRS = 500;

/** A request names the alerts that the Inbox already has. These limit that upload. */
const IDS_PER_REQUEST = 2500;
const IDS_PER_REFRESH = 10_000;

const sum = (counts: Iterable<number>) =>
  Array.from(counts).reduce((total, count) => total + count, 0);

/** Adds alerts from these hours, the most severe and then the newest first, storing each reply as it comes. */
export async function takeAlerts(
  { database, clock }: Runtime,
  { ask, store }: Steps,
  progress: AlertProgress,
  hours: AlertBucket[],
) {
  const ordered = orderBy(
    orderBy(hours, hour => hour.from, 'desc'),
    hour => hour.minLevel,
    'desc',
  );
  const seenBefore = progress.waiting;
  const missing = new Map<AlertBucket, number>();
  let room = INTAKE_LIMIT;
  let idsLeft = IDS_PER_REFRESH;

  /** Stored alerts that the indexer has since lost can hide missing ones in a count, hence `atLeast`. */
  async function recount(db: Db, buckets: AlertBucket[], atLeast: number) {
    const stored = await countAlertsIn(db, buckets);
    buckets.forEach((bucket, place) =>
      missing.set(
        bucket,
        Math.max(atLeast, bucket.count - (stored[place] ?? 0)),
      ),
    );
  }

  const keep = (alerts: Alert[], update: (db: Db) => unknown) =>
    store(async db => {
      room -= alerts.length;
      await addItems(db, alerts.map(alertFacts), 'auto', clock.now());
      await update(db);
      const waiting = Array.from(missing.keys());
      progress.waiting = tokensOf(waiting);
      progress.remaining = sum(missing.values());
      progress.remainingIn = waiting.length > 0 ? spanOf(waiting) : undefined;
      await writeProgress(db, { alerts: progress });
    });

  /** In the level that does not fit, one alert of each rule and host comes first, so that a storm hides no other. */
  async function takeOneOfEachPair() {
    let fitting = 0;
    const level = ordered.find(
      hour => (fitting += missing.get(hour) ?? 0) > room,
    )?.minLevel;
    const crowded = ordered
      .filter(hour => hour.minLevel === level && !isAmong(seenBefore, hour))
      .slice(0, BUCKETS_PER_REQUEST);
    const above = ordered.filter(hour => hour.minLevel > (level ?? 0));
    const limit = Math.min(
      MOST_PAIRS,
      room - sum(above.map(hour => missing.get(hour) ?? 0)),
    );
    if (crowded.length > 0 && limit > 0) {
      const { items } = await ask((indexer, signal) =>
        indexer.newestOfEachPair(crowded, limit, signal),
      );
      await keep(items, db => recount(db, crowded, 0));
    }
  }

  async function takeFrom(buckets: AlertBucket[]) {
    const knownIds = await database.read(db => readAlertIdsIn(db, buckets));
    if (knownIds.length > idsLeft) {
      return;
    }
    idsLeft -= knownIds.length;
    const limit = Math.min(room, ALERTS_PER_REQUEST);
    // One more than fits tells whether any remain.
    const { items, warnings } = await ask((indexer, signal) =>
      indexer.unseenAlerts(buckets, knownIds, limit + 1, signal),
    );
    const more = items.length > limit;

    await keep(items.slice(0, limit), async db => {
      if (more || warnings?.some(hidesData)) {
        await recount(db, buckets, 0);
        const hidden = more && buckets.every(bucket => !missing.get(bucket));
        return recount(db, hidden ? buckets.slice(0, 1) : [], 1);
      }
      buckets.forEach(bucket => missing.delete(bucket));
      Object.assign(progress.done, tokensOf(buckets));
    });
    if (more && room > 0) {
      await takeFrom(buckets);
    }
  }

  await keep([], async db => {
    await recount(db, ordered, 0);
    // An hour that is new to the progress and fully stored, as after an upgrade, needs no request.
    const unsure = ordered.filter(hour => missing.get(hour) === 0);
    const counts = await countAlertsIn(db, unsure);
    unsure.forEach((hour, place) => {
      if (counts[place] === hour.count && !(bucketKey(hour) in progress.done)) {
        missing.delete(hour);
        progress.done[bucketKey(hour)] = hour.changeToken;
      } else {
        missing.set(hour, 1);
      }
    });
  });
  await takeOneOfEachPair();
  const weightOf = ({ count }: AlertBucket) =>
    Math.max(count, IDS_PER_REQUEST / BUCKETS_PER_REQUEST);
  for (const buckets of batchesOf(
    Array.from(missing.keys()),
    IDS_PER_REQUEST,
    weightOf,
  )) {
    if (room > 0) {
      await takeFrom(buckets);
    }
  }
}
