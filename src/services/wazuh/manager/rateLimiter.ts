import type { WaitListener } from '../../../types/connection';
import type { HttpReply } from '../../../types/transport';
import { delay } from '../../../utils/async';
import { FailureError, stopIfCancelled } from '../../../utils/failure';
import type { RateLimiter } from '../http/createHttp';
import { isUnauthenticated, limitOf } from './refusals';

const WINDOW_MS = 60_000;
/** The manager's 300 a minute are shared with everyone's web dashboard. */
const MOST_PER_WINDOW = 55;
const PAUSE_MS = 10_000;

interface Period {
  from: number;
  ms: number;
}

/** A start in the future means that the clock was set back. It must not hold requests forever. */
function leftOf({ from, ms }: Period): number {
  const elapsed = Date.now() - from;
  return elapsed < 0 ? 0 : Math.max(0, ms - elapsed);
}

/**
 * Holds requests back to stay within our share of the manager's rate limit. The manager's own window
 * is fixed, so it ends at most a minute after its first 429: that is the wait reported. It may end
 * sooner, so after a short pause a request is let through again.
 */
export function createRateLimiter(): RateLimiter {
  let starts: number[] = [];
  let refusal: { reply: HttpReply; wait: Period; pause: Period } | undefined;

  function stopIfPaused() {
    if (refusal && Math.min(leftOf(refusal.pause), leftOf(refusal.wait)) > 0) {
      throw new FailureError({
        kind: 'rateLimited',
        endpoint: 'manager',
        waitSeconds: Math.ceil(leftOf(refusal.wait) / 1000),
        limit: limitOf(refusal.reply),
      });
    }
  }

  function noteRefusal(reply: HttpReply) {
    const from = Date.now();
    // Only a proxy sends this header.
    const toldMs = Number(reply.headers['retry-after']) * 1000;
    const wait =
      !toldMs && refusal && leftOf(refusal.wait) > 0
        ? refusal.wait
        : { from, ms: toldMs || WINDOW_MS };
    refusal = { reply, wait, pause: { from, ms: PAUSE_MS } };
  }

  async function takeTurn(
    signal?: AbortSignal,
    onWait?: WaitListener,
  ): Promise<void> {
    stopIfCancelled(signal);
    stopIfPaused();
    starts = starts.filter(from => leftOf({ from, ms: WINDOW_MS }) > 0);
    if (starts.length < MOST_PER_WINDOW) {
      starts.push(Date.now());
      return;
    }
    const ms = leftOf({ from: Math.min(...starts), ms: WINDOW_MS });
    await delay(ms, signal).finally(onWait?.(Date.now() + ms));
    return takeTurn(signal, onWait);
  }

  return async (attempt, signal, onWait) => {
    await takeTurn(signal, onWait);
    const before = refusal;
    const reply = await attempt();
    if (reply.status === 429 && !isUnauthenticated(reply)) {
      noteRefusal(reply);
      stopIfPaused();
    } else if (refusal === before) {
      // A request that was already under way at the refusal says nothing about its end.
      refusal = undefined;
    }
    return reply;
  };
}
