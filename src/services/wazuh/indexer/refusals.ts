import * as v from 'valibot';
import type { HttpReply } from '../../../types/transport';
import { FailureError } from '../../../utils/failure';
import { replyFailure, tryJson } from '../http/replies';
import type { IndexedSubject } from './schema';

const endpoint = 'indexer';

type Limit = 'buckets' | 'expensiveQueries';

/** A setting of the cluster refused the search, and a more modest one may still pass. */
class LimitError extends FailureError {
  readonly limit: Limit;

  constructor({ failure }: FailureError, limit: Limit) {
    super(failure);
    this.limit = limit;
  }
}

export const hitLimit = (limit: Limit, error: unknown): boolean =>
  error instanceof LimitError && error.limit === limit;

const Cause = v.object({ type: v.string(), reason: v.nullish(v.string(), '') });

const ErrorReply = v.object({
  error: v.object({
    ...Cause.entries,
    root_cause: v.optional(v.array(Cause), []),
    caused_by: v.optional(Cause),
  }),
});

/** Names the reason for any reply other than a 200 or a 401. */
export function refusalOf(
  reply: HttpReply,
  subject: IndexedSubject | 'health',
): FailureError {
  if (reply.status === 403) {
    return new FailureError({ kind: 'forbidden', endpoint, subject });
  }
  const error = tryJson(ErrorReply, reply)?.error;
  if (!error) {
    // The security plugin answers in plain text while it starts.
    const said = /^Open ?(Search|Distro) Security/.test(reply.body);
    return replyFailure(reply, endpoint, said ? reply.body : undefined);
  }
  if (error.type === 'index_not_found_exception' && subject !== 'health') {
    return new FailureError({ kind: 'missingIndex', endpoint, subject });
  }

  const cause = error.root_cause[0] ?? error.caused_by ?? error;
  const refusal = replyFailure(reply, endpoint, cause.reason || cause.type);
  if (cause.type === 'too_many_buckets_exception') {
    return new LimitError(refusal, 'buckets');
  }
  if (reply.body.includes("'search.allow_expensive_queries'")) {
    return new LimitError(refusal, 'expensiveQueries');
  }
  return /Partial shards failure|missing shards/.test(reply.body) ||
    /time.exceeded/i.test(cause.type + cause.reason)
    ? new FailureError({ kind: 'partialResult', endpoint })
    : refusal;
}
