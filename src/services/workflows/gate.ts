import { cancellable } from '../../utils/cancellation';
import { FailureError } from '../../utils/failure';
import { watched } from '../../utils/watched';

export type Gate = ReturnType<typeof createGate>;

/**
 * All work that talks to a server passes here. The lock, a reset and a change of connection close
 * the gate, which cancels that work, discards late replies and lets nothing new start.
 */
export function createGate() {
  const running = new Set<AbortController>();
  const holders = new Set<object>();
  const closed = watched(false);

  return {
    closed: { current: closed.current, subscribe: closed.subscribe },

    /** Gives `work` a signal that fires when the gate closes or when `signal` does. */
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
      } finally {
        // Whatever the work left running could no longer be reached by the gate.
        stop();
        running.delete(job);
      }
    },

    /** The gate opens again when everyone who closed it has called the function returned. */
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
