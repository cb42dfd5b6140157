const waiting = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function runNext() {
  const [work] = waiting;
  try {
    if (work) {
      waiting.delete(work);
      work();
    }
  } finally {
    timer = waiting.size > 0 ? setTimeout(runNext) : undefined;
  }
}

/**
 * Runs a change of state soon, and returns a function that cancels it. Changes take turns, because
 * React would draw those of timers that fire together in one long task.
 */
export function inOwnTask(work: () => void): () => void {
  waiting.add(work);
  timer ??= setTimeout(runNext);
  return () => {
    waiting.delete(work);
  };
}
