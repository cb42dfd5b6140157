import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { distinctWarnings } from '../../../rules/failures';
import { alertFacts } from '../../../rules/inbox/facts';
import {
  addsUp,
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

/** Servers' clocks differ a little. */
const CLOCK_SLACK_MS = 5 * millisecondsInMinute;

const lastUnbroken = (progress: AlertProgress | null) =>
  progress?.unbrokenAt ?? progress?.checkedAt;

/** Compares days first, which costs a few kilobytes, and then the hours of the days that changed. */
async function findChanges(
  { ask }: Steps,
  before: AlertProgress | null,
  minLevel: number,
  since: number,
  now: number,
) {
  const recent = {
    ...windowEndingAt(Math.min(now, lastUnbroken(before) ?? now), '24h'),
    to: now,
  };
  const read = (periods: TimeWindow[], intervalMs: number) =>
    ask((indexer, signal) =>
      indexer.alertBuckets({ minLevel, periods, intervalMs, recent }, signal),
    );

  const days = await read([{ ...recent, from: since }], millisecondsInDay);
  const changedDays = days.items.filter(day => !isAmong(before?.done, day));
  const periods = Array.from(
    new Map(changedDays.map(({ from, to }) => [from, { from, to }])).values(),
  );
  const { items: hours, warnings = [] } =
    periods.length > 0
      ? await read(periods, millisecondsInHour)
      : { items: [] };
  return {
    days: changedDays.filter(day => addsUp(day, hours)),
    hours: hours.filter(hour => !isAmong(before?.done, hour)),
    warnings: distinctWarnings(warnings.concat(days.warnings ?? [])),
  };
}

/** An alert that is dated in the future is watched, but does not show that alerts still arrive. */
async function readTimes({ clock }: Runtime, { ask }: Steps) {
  const newestUntil = (until?: number) =>
    ask((indexer, signal) => indexer.newestAlertAt(signal, until));
  // This also lets the clock learn the server's time.
  const last = await newestUntil();
  const now = clock.now();
  const end = Math.max(now, last ?? now);
  const until = now + CLOCK_SLACK_MS;
  return {
    now,
    end,
    newestAlertAt: end > until ? await newestUntil(until) : last,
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
    const { now, end, newestAlertAt } = await readTimes(runtime, steps);
    // A device's clock that the manager has not corrected may be ahead.
    const present =
      runtime.clock.lead.current() === undefined ? newestAlertAt ?? now : now;
    const { alerts: before } = await runtime.database.read(readProgress);
    const since = Math.min(
      before?.since ?? Infinity,
      watchStart(present, before?.since),
    );
    const { days, hours, warnings } = await findChanges(
      steps,
      before,
      minLevel,
      since,
      end,
    );
    const broken = warnings.some(({ kind }) => kind === 'brokenIndex');

    const backlog = hours.filter(hour => isBacklog(hour, before, present));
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
    const start = broken ? since : Math.max(since, moved);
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
          unbrokenAt: broken ? lastUnbroken(before) ?? now : now,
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
