import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

const COUNT = new Intl.NumberFormat('en');

/** `1,204` */
export const formatCount = (count: number): string => COUNT.format(count);

/** `12 Mar 2026` */
export const formatDay = (time: number): string => format(time, 'd MMM yyyy');

/** `02:41` today, and with as much of the date as it needs on other days. */
export function formatMoment(time: number, now: number): string {
  if (isSameDay(time, now)) {
    return format(time, 'HH:mm');
  }
  return format(
    time,
    isSameYear(time, now) ? 'd MMM HH:mm' : 'd MMM yyyy HH:mm',
  );
}

/** `12 Mar 2026 02:41:07` */
export const formatExact = (time: number): string =>
  format(time, 'd MMM yyyy HH:mm:ss');

/** Joins the facts that are known with middle dots. */
export const joinFacts = (...facts: (string | false | undefined)[]): string =>
  facts.filter(Boolean).join(' · ');

const UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

/** `31.4k`, but in full below `from`. Hermes on iOS has no compact notation in `Intl`. */
export function shortCount(count: number, from = 10_000): string {
  const rounded = Number(count.toPrecision(3));
  const unit = UNITS.find(({ size }) => rounded >= size);
  return unit && count >= from
    ? `${formatCount(rounded / unit.size)}${unit.suffix}`
    : formatCount(count);
}
