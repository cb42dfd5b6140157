import type { DailySnapshot, DayKey, SnapshotCount } from '../../types/history';
import { daysBefore } from '../time';

export const TREND_DAYS = 30;

/** A day of the trend. It has no counts if nothing was recorded. */
export type TrendDay = Pick<DailySnapshot, 'date'> & Partial<DailySnapshot>;

export interface TrendPoint {
  /** The day's place in the trend, from 0. */
  day: number;
  value: number;
}

/** Every day of the trend, oldest first. */
export const trendDays = (
  today: DayKey,
  snapshots: DailySnapshot[],
): TrendDay[] =>
  Array.from({ length: TREND_DAYS }, (_, place) => {
    const date = daysBefore(today, TREND_DAYS - 1 - place);
    return snapshots.find(snapshot => snapshot.date === date) ?? { date };
  });

/** The days on which any of these counts is known. */
export const daysWith = (days: TrendDay[], counts: SnapshotCount[]) =>
  days.filter(day => counts.some(count => typeof day[count] === 'number'));

/** The unbroken stretches of days on which the count is known. No line may join two of them. */
export function runsOf(days: TrendDay[], count: SnapshotCount): TrendPoint[][] {
  const runs: TrendPoint[][] = [];
  days.forEach(({ [count]: value }, day) => {
    if (typeof value !== 'number') {
      return;
    }
    const run = runs.at(-1);
    if (run?.at(-1)?.day === day - 1) {
      run.push({ day, value });
    } else {
      runs.push([{ day, value }]);
    }
  });
  return runs;
}

const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** The top of an axis from zero that holds `highest`. Half of it is a round whole number. */
export function axisTop(highest: number): number {
  const half = Math.max(1, Math.ceil(highest / 2));
  const power = 10 ** (String(half).length - 1);
  const step = ROUND_STEPS.map(round => round * power).find(
    size => size >= half,
  );
  return 2 * (step ?? 10 * power);
}
