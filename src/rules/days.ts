import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { DayKey } from '../types/history';

export const dayKeyOf = (time: number | Date): DayKey =>
  lightFormat(time, 'yyyy-MM-dd');

/** A time within that local day. Noon, because a clock change can skip midnight. */
export const noonOf = (day: DayKey): number =>
  parseISO(`${day}T12:00`).getTime();

/** By the calendar, since a day can have 23 or 25 hours. */
export const daysBefore = (day: DayKey, days: number): DayKey =>
  dayKeyOf(subDays(noonOf(day), days));
