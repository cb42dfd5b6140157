import type { Failure } from '../types/failure';

/** Carries a `Failure` through code that throws. */
export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(failure.kind);
    this.failure = failure;
  }
}

/** A foreign error's text is dropped, because it could quote a request or a stored value. */
export const failureOf = (error: unknown): Failure =>
  error instanceof FailureError ? error.failure : { kind: 'unexpected' };

export function stopIfCancelled(signal?: AbortSignal): void {
  if (signal?.aborted) {
    throw new FailureError({ kind: 'cancelled' });
  }
}
