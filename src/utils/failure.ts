import type { DeviceServices } from '../types/device';
import type { Failure } from '../types/failure';

/** Carries a `Failure` through code that throws. */
export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.kind);
    this.failure = failure;
  }
}

/** An error's name and stack frames. Its message is left out, because it can quote data. */
export function traceOf(error: unknown): string {
  const { name, message = '', stack = '' }: Partial<Error> = Object(error);
  // A message can span lines that look like frames, so it is cut out before they are picked.
  const frames =
    String(stack)
      .replace(`: ${message}`, '')
      .match(/^\s+at .+$/gm) ?? [];
  return [/^\w+$/.exec(name ?? '')?.[0] ?? 'Error', ...frames].join('\n');
}

/** Turns an error that is not one of ours into a failure of this kind, and logs its trace. */
export function reported(
  device: Pick<DeviceServices, 'logError'>,
  error: unknown,
  kind: 'unexpected' | 'storage' | 'storageFull' | 'keychain' = 'unexpected',
): FailureError {
  if (error instanceof FailureError) {
    return error;
  }
  const trace = traceOf(error);
  device.logError(trace);
  return new FailureError({ kind, trace });
}

/** A foreign error's text is dropped, because it could quote a request or a stored value. */
export const failureOf = (error: unknown): Failure =>
  error instanceof FailureError ? error.failure : { kind: 'unexpected' };

export function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new FailureError({ kind: 'cancelled' });
  }
}
