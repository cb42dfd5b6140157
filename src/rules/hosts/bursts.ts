import { millisecondsInMinute } from 'date-fns/constants';
import { DROPPED_FOR_MS } from './status';

export const BURST_MS = 5 * millisecondsInMinute;
export const FEWEST_IN_BURST = 3;

/** The stretch on each side of a burst that shows the rate at that time of day. */
const NEARBY_MS = 30 * millisecondsInMinute;

/** This many neighbours are not yet a rush. */
const STRAYS = 2;

/** A run of times, and the logarithm of the chance that so many would follow its first by accident. */
export interface Burst {
  start: number;
  end: number;
  logChance: number;
}

/** An upper bound on the logarithm of the chance of `count` or more, for a Poisson process. */
function logChanceOf(count: number, expected: number): number {
  if (count <= expected) {
    return 0;
  }
  const logFactorial =
    count * (Math.log(count) - 1) + Math.log(2 * Math.PI * count) / 2;
  return (
    count * Math.log(expected) -
    expected -
    logFactorial -
    Math.log(1 - expected / (count + 1))
  );
}

/**
 * The bursts among one day's times, which come in rising order. Each is judged against the day's rate,
 * or against the rate around it where that is higher, as when an office closes its laptops.
 */
export function burstsAmong(
  times: readonly number[],
  mostLogChance: number,
): Burst[] {
  const bursts: Burst[] = [];
  const firstAfter = (time: number, from: number) => {
    let place = from;
    while ((times[place] ?? Infinity) <= time) {
      place += 1;
    }
    return place;
  };

  let [before, end, after] = [0, 0, 0];
  times.forEach((time, start) => {
    end = firstAfter(time + BURST_MS, end);
    if (end - start < FEWEST_IN_BURST) {
      return;
    }
    before = firstAfter(time - NEARBY_MS, before);
    after = firstAfter(time + BURST_MS + NEARBY_MS, after);
    const rate = Math.max(
      (times.length - 1) / DROPPED_FOR_MS,
      (Math.max(start - before, after - end) - STRAYS) / NEARBY_MS,
    );
    const burst = {
      start,
      end,
      logChance: logChanceOf(end - start - 1, rate * BURST_MS),
    };
    const last = bursts.at(-1);
    if (last && last.end > start) {
      bursts[bursts.length - 1] =
        end - start > last.end - last.start && burst.logChance <= mostLogChance
          ? burst
          : last;
    } else if (burst.logChance <= mostLogChance) {
      bursts.push(burst);
    }
  });
  return bursts;
}
