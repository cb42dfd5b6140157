import type { ServerClock } from '../types/connection';
import { watched } from './watched';

/** A clock that was set back counts as time passed too, so that it keeps nothing fresh for long. */
export const msSince = (time: number): number => Math.abs(Date.now() - time);

/** A `Date` header is cut to whole seconds, and the manager renews it only once a second. */
const DATE_HEADER_LAG_MS = 2000;

export function createServerClock(): ServerClock {
  const lead = watched<number | undefined>(undefined);
  const at = (deviceTime: number) => deviceTime + (lead.current() ?? 0);

  return {
    lead,
    at,
    now: () => at(Date.now()),
    // The reply was dated between `sentAt` and now. The lead moves only as far as that requires.
    observe(dateHeader, sentAt) {
      const date = Date.parse(dateHeader ?? '');
      if (!Number.isNaN(date)) {
        const least = date - Date.now();
        const most = date + DATE_HEADER_LAG_MS - sentAt;
        lead.set(Math.max(least, Math.min(most, lead.current() ?? 0)));
      }
    },
  };
}
