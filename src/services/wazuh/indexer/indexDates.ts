import type { TimeWindow } from '../../../types/alert';

const DATED = /^(.*)(\d{4}\.\d\d\.\d\d)$/;

/** Wazuh 4 names an alert index after its day in UTC. */
const dayName = (time: number) =>
  new Date(time).toISOString().slice(0, 10).replaceAll('-', '.');

/** Whether an index can hold alerts of this period. One without a day in its name can. */
export function mayCover(index: string, { from, to }: TimeWindow): boolean {
  const day = DATED.exec(index)?.[2];
  return !day || (day >= dayName(from) && day <= dayName(to));
}

/** The part of an index's name before its day. */
export const seriesOf = (index: string): string | undefined =>
  DATED.exec(index)?.[1];

/** Wildcards for every day of a series before this time: 2027.01.02 gives `2026*`, `2027.01.01*` and so on. */
export function daysOfSeriesBefore(series: string, time: number): string[] {
  const day = dayName(time);
  return Array.from(day).flatMap((digit, place) =>
    Array.from(
      { length: place > 1 ? Number(digit) || 0 : 0 },
      (_, lower) => `${series}${day.slice(0, place)}${lower}*`,
    ),
  );
}
