import { delay } from '../../../utils/async';
import { FailureError, stopIfCancelled } from '../../../utils/failure';
import type { RateLimiter } from '../http/createHttp';

const WINDOW_MS = 60_000;
/** The manager's 300 a minute are shared with everyone's web dashboard. */
const MOST_PER_WINDOW = 55;
const FIRST_PAUSE_MS = 15_000;

/**
 * Holds requests back to stay within our share of the manager's rate limit. After a 429 it
 * sends nothing for a pause that doubles, up to the length of the manager's own window.
 */
export function createRateLimiter(): RateLimiter {
  let starts: number[] = [];
  let pause = { from: 0, ms: 0 };

  // A time in the future means that the clock was set back. It must not hold requests forever.
  const leftOf = (from: number, ms: number) => {
    const elapsed = Date.now() - from;
    return elapsed < 0 ? 0 : Math.max(0, ms - elapsed);
  };

  function stopIfPaused() {
    const left = leftOf(pause.from, pause.ms);
    if (left > 0) {
      throw new FailureError({
        kind: 'rateLimited',
        endpoint: 'manager',
        waitSeconds: Math.ceil(left / 1000),
      });
    }
  }

  async function takeTurn(signal?: AbortSignal): Promise<void> {
    stopIfCancelled(signal);
    stopIfPaused();
    starts = starts.filter(start => leftOf(start, WINDOW_MS) > 0);
    if (starts.length < MOST_PER_WINDOW) {
      starts.push(Date.now());
      return;
    }
    await delay(leftOf(Math.min(...starts), WINDOW_MS), signal);
    return takeTurn(signal);
  }

  return async (attempt, signal) => {
    await takeTurn(signal);
    const reply = await attempt();
    // Requests that were already under way neither lengthen nor end a pause.
    if (leftOf(pause.from, pause.ms) === 0) {
      const longer = Math.min(pause.ms * 2 || FIRST_PAUSE_MS, WINDOW_MS);
      pause = { from: Date.now(), ms: reply.status === 429 ? longer : 0 };
    }
    if (reply.status === 429) {
      stopIfPaused();
    }
    return reply;
  };
}
