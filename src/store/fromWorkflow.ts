import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import type { Runtime } from '../services/workflows/runtime';
import type { Failure } from '../types/failure';
import { reported } from '../utils/failure';

/** Makes an endpoint's `queryFn` out of a workflow. */
export const fromWorkflow =
  <Arg, T>(
    work: (runtime: Runtime, arg: Arg, signal: AbortSignal) => Promise<T>,
  ) =>
  (
    arg: Arg,
    { extra, signal }: BaseQueryApi,
  ): Promise<{ data: T } | { error: Failure }> =>
    work(extra as Runtime, arg, signal).then(
      data => ({ data }),
      error => ({ error: reported((extra as Runtime).device, error).failure }),
    );

/** A query's `error` as a failure. RTK Query puts its own there when a query is aborted. */
export function queryFailure(error: Failure | { name?: string }): Failure {
  if ('kind' in error) {
    return error;
  }
  return { kind: error.name === 'AbortError' ? 'cancelled' : 'unexpected' };
}
