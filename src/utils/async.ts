import { FailureError, stopIfCancelled } from './failure';

/**
 * Runs `work` unless the signal has fired. If it fires meanwhile, calls `onCancel` and
 * rejects at once, so a late result reaches nobody.
 */
export function cancellable<T>(
  signal: AbortSignal | undefined,
  work: () => Promise<T>,
  onCancel: () => void,
): Promise<T> {
  return new Promise((resolve, reject) => {
    stopIfCancelled(signal);
    const cancel = () => {
      reject(new FailureError({ kind: 'cancelled' }));
      onCancel();
    };
    signal?.addEventListener('abort', cancel);
    work()
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', cancel));
  });
}

export function delay(ms: number, signal?: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  return cancellable(
    signal,
    () =>
      new Promise(resolve => {
        timer = setTimeout(resolve, ms);
      }),
    () => clearTimeout(timer),
  );
}

/** Lets callers that overlap share one run of `work`, which is cancelled when the last one leaves. */
export function shared<T>(
  work: (signal: AbortSignal) => Promise<T>,
): (signal?: AbortSignal) => Promise<T> {
  interface Run {
    result: Promise<T>;
    stop: AbortController;
    waiting: number;
  }
  let current: Run | undefined;

  const end = (run: Run) => {
    current = current === run ? undefined : current;
  };
  const start = (): Run => {
    const stop = new AbortController();
    const run: Run = {
      stop,
      waiting: 0,
      result: work(stop.signal).finally(() => end(run)),
    };
    return run;
  };

  return async signal => {
    stopIfCancelled(signal);
    const run = (current ??= start());
    run.waiting += 1;
    return cancellable(
      signal,
      () => run.result,
      () => {
        run.waiting -= 1;
        if (run.waiting === 0) {
          end(run);
          run.stop.abort();
        }
      },
    );
  };
}

const SLICE = 1000;

/** Maps a long list a slice at a time, so that touches and frames are served in between. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  convert: (item: Item) => Result,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) {
      await delay(0, signal);
    }
    results.push(...items.slice(start, start + SLICE).map(convert));
  }
  return results;
}

/**
 * Starts `read` at once with an assumed value, so that checking the value costs no round trip. If
 * the check gives another, `read` runs again with that.
 */
export async function withAssumption<Value, T>(
  assumed: Value,
  check: () => Promise<Value>,
  read: (value: Value) => Promise<T>,
): Promise<T> {
  const early = read(assumed);
  const [actual] = await Promise.allSettled([check(), early]);
  if (actual.status === 'rejected') {
    throw actual.reason;
  }
  return JSON.stringify(actual.value) !== JSON.stringify(assumed)
    ? read(actual.value)
    : early;
}
