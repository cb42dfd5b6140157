import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { hidesData } from '../../../rules/failures';
import { alertFacts } from '../../../rules/inbox/facts';
import {
  bucketStart,
  isAmong,
  isBacklog,
  tokensOf,
  watchStart,
} from '../../../rules/inbox/intake';
import { windowEndingAt } from '../../../rules/time';
import type { TimeWindow } from '../../../types/alert';
import type { AlertCheck, AlertProgress } from '../../../types/inbox';
import { addItems, readUntitledAlerts } from '../../storage/inbox/items';
import { readProgress, writeProgress } from '../../storage/inbox/progress';
import type { Runtime } from '../runtime';
import { inSteps, type Steps } from './steps';
import { takeAlerts } from './takeAlerts';

/** Compares days first, which costs a few kilobytes, and then the hours of the days that changed. */
async function findChanges(
  { ask }: Steps,
  before: AlertProgress | null,
  minLevel: number,
  since: number,
  now: number,
) {
  const recent = {
    ...windowEndingAt(Math.min(now, before?.checkedAt ?? now), '24h'),
    to: now,
  };
  const read = (periods: TimeWindow[], intervalMs: number) =>
    ask((indexer, signal) =>
      indexer.alertBuckets({ minLevel, periods, intervalMs, recent }, signal),
    );

  const { items: days, warnings } = await read(
    [{ ...recent, from: since }],
    millisecondsInDay,
  );
  const changedDays = days.filter(day => !isAmong(before?.done, day));
  const periods = Array.from(
    new Map(changedDays.map(({ from, to }) => [from, { from, to }])).values(),
  );
  const hours =
    periods.length > 0 ? (await read(periods, millisecondsInHour)).items : [];
  return {
    days: changedDays,
    hours: hours.filter(hour => !isAmong(before?.done, hour)),
    warnings,
  };
}

/** Gives alerts that were stored with only their id their title, host and level. */
async function nameUntitled(
  { database, clock }: Runtime,
  { ask, store }: Steps,
) {
  for (const ref of await database.read(readUntitledAlerts)) {
    const alert = await ask((indexer, signal) =>
      indexer.alert(ref, signal),
    ).catch(() => undefined);
    if (alert) {
      await store(db => addItems(db, [alertFacts(alert)], 'auto', clock.now()));
    }
  }
}

/**
 * Brings the Inbox's alerts up to date. Every alert that reaches `minLevel` in the watched period
 * ends up stored, or counted in the progress as remaining.
 */
export const refreshAlerts = (
  runtime: Runtime,
  minLevel: number,
  outer?: AbortSignal,
): Promise<AlertCheck> =>
  inSteps(runtime, outer, async steps => {
    // This also lets the clock learn the server's time.
    const newestAlertAt = await steps.ask((indexer, signal) =>
      indexer.newestAlertAt(signal),
    );
    const now = runtime.clock.now();
    const { alerts: before } = await runtime.database.read(readProgress);
    const since = Math.min(
      before?.since ?? Infinity,
      watchStart(now, before?.since),
    );
    const { days, hours, warnings } = await findChanges(
      steps,
      before,
      minLevel,
      since,
      Math.max(now, newestAlertAt ?? 0),
    );

    const backlog = hours.filter(hour => isBacklog(hour, before, now));
    const progress: AlertProgress = {
      waiting: {},
      remaining: 0,
      ...before,
      minLevel,
      since,
      done: { ...before?.done, ...tokensOf(backlog) },
    };
    await takeAlerts(
      runtime,
      steps,
      progress,
      hours.filter(hour => !backlog.includes(hour)),
    );

    // The period moves on only as far as alerts have arrived, and never past any that remain.
    const { remainingIn } = progress;
    const firstRemaining = remainingIn?.from ?? Infinity;
    const moved = watchStart(
      Math.min(now, newestAlertAt ?? 0, firstRemaining),
      since,
    );
    const start = warnings?.some(hidesData) ? since : Math.max(since, moved);
    const finished = days.filter(
      day =>
        !remainingIn || day.to < remainingIn.from || day.from > remainingIn.to,
    );
    const done = Object.entries({
      ...progress.done,
      ...tokensOf(finished),
    }).filter(([key]) => bucketStart(key) >= start);
    await steps.store(db =>
      writeProgress(db, {
        alerts: {
          ...progress,
          since: start,
          done: Object.fromEntries(done),
          checkedAt: now,
        },
      }),
    );

    await nameUntitled(runtime, steps);
    return { newestAlertAt, warnings };
  });

/** Stops counting the alerts that remain. An hour that changes afterwards is looked at again. */
export const dismissRemaining = ({ database }: Runtime): Promise<void> =>
  database.write(['inbox'], async db => {
    const { alerts } = await readProgress(db);
    await writeProgress(db, {
      alerts: alerts && {
        ...alerts,
        done: { ...alerts.done, ...alerts.waiting },
        waiting: {},
        remaining: 0,
        remainingIn: undefined,
      },
    });
  });
