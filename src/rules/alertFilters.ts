import { millisecondsInMinute } from 'date-fns/constants';
import type { TimeRange, TimeWindow } from '../types/alert';
import { windowEndingAt } from './timeRange';

/** The indexer refuses patterns that are much longer. */
export const LONGEST_ALERT_TEXT = 100;

/** The text to search for, which is none when nothing is typed. Undefined when it is too long. */
export function parseAlertText(typed: string): { text?: string } | undefined {
  const text = typed.trim();
  return Array.from(text).length > LONGEST_ALERT_TEXT
    ? undefined
    : { text: text || undefined };
}

/** The rule ID as alerts carry it, which is none when nothing is typed. Undefined when it is not one. */
export function parseRuleId(typed: string): { ruleId?: string } | undefined {
  // East Asian keyboards type full-width digits.
  const digits = typed.normalize('NFKC').trim();
  if (digits === '') {
    return { ruleId: undefined };
  }
  const ruleId = /^0*(\d{1,6})$/.exec(digits)?.[1];
  return ruleId ? { ruleId } : undefined;
}

/** Whether a period is as long as the range, to the minute. */
export const spansRange = (period: TimeWindow, range: TimeRange): boolean =>
  Math.abs(period.from - windowEndingAt(period.to, range).from) <
  millisecondsInMinute;
