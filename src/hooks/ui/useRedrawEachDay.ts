import { startOfToday } from 'date-fns/startOfToday';
import { useStoreState } from '../query/useApp';

/**
 * For a memoised row that leaves the date off today's times. The day is looked at whenever the
 * store changes, which it does on every return to the app and every refresh.
 */
export function useRedrawEachDay(): void {
  useStoreState(() => startOfToday().getTime());
}
