import type { DeviceServices } from '../../types/device';
import { cancellable } from '../../utils/async';
import { FailureError, reported } from '../../utils/failure';
import { watched } from '../../utils/watched';

export type RequestScope = ReturnType<typeof createRequestScope>;

/**
 * All work that talks to a server passes here. The lock, a reset and a change of connection close
 * the request scope, which cancels that work, discards late replies and lets nothing new start.
 */
export function createRequestScope(device: Pick<DeviceServices, 'logError'>) {
  const running = new Set<AbortController>();
  const holders = new Set<object>();
  const closed = watched(false);

  return {
    closed: { current: closed.current, subscribe: closed.subscribe },

    /** Gives `work` a signal that fires when the request scope closes or when `signal` does. */
    async run<T>(
      work: (signal: AbortSignal) => Promise<T>,
      signal?: AbortSignal,
    ): Promise<T> {
      if (closed.current()) {
        throw new FailureError({ kind: 'cancelled' });
      }
      const job = new AbortController();
      const stop = () => job.abort();
      running.add(job);
      try {
        return await cancellable(
          signal,
          () => cancellable(job.signal, () => work(job.signal), stop),
          stop,
        );
      } catch (error) {
        throw reported(device, error);
      } finally {
        // Cancels whatever the work left running, which the scope could not cancel later.
        stop();
        running.delete(job);
      }
    },

    /** The request scope opens again when everyone who closed it has called the function returned. */
    close(): () => void {
      const holder = {};
      holders.add(holder);
      closed.set(true);
      running.forEach(job => job.abort());
      return () => {
        holders.delete(holder);
        closed.set(holders.size > 0);
      };
    },
  };
}
