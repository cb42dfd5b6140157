import * as v from 'valibot';
import type { BrokenIndex } from '../../../types/dataWarning';
import type { IndexedSubject } from '../../../types/indexerClient';
import type { HttpReply } from '../../../types/transport';
import { FailureError } from '../../../utils/failure';
import { replyFailure, tryJson } from '../http/replies';

const endpoint = 'indexer';

type Limit = 'buckets' | 'noPatterns' | 'tooManyFields';

const LIMITS: [Limit, RegExp][] = [
  ['buckets', /"too_many_buckets_exception"/],
  ['noPatterns', /'search\.allow_expensive_queries'/],
  [
    'tooManyFields',
    /field expansion .*matches too many fields|"too_many(_nested)?_clauses"/,
  ],
];

/** A setting of the cluster refused the search, and a more modest one may still pass. */
export class LimitError extends FailureError {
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

const ShardFailures = v.array(
  v.object({ index: v.nullish(v.string()), reason: v.unknown() }),
);

const WithShardFailures = v.union([
  v.pipe(
    v.object({ error: v.object({ failed_shards: ShardFailures }) }),
    v.transform(({ error }) => error.failed_shards),
  ),
  v.pipe(
    v.object({ _shards: v.object({ failures: ShardFailures }) }),
    v.transform(({ _shards }) => _shards.failures),
  ),
]);

/** What a shard says when a field has the type that the indexer guesses, and not the template's. */
const WRONG_MAPPING =
  /Text fields are not optimised|Fielddata is disabled|of type \[text\]|got text|non-numeric field/;

/** How each cause names an index in a refusal. */
const NAMING: [BrokenIndex['cause'], RegExp, RegExp][] = [
  ['unassigned', /missing shards/, /\[([^[\]]+)\]\[\d+\]/g],
  ['closed', /"index_closed_exception"/, /"index":\s*"([^"]+)"/g],
  ['blocked', /"cluster_block_exception"/, /index \[([^\]]+)\] blocked by/g],
];

/** The shards that failed, other than unassigned ones. One has an `index` only if its mapping was the cause. */
export const shardFailuresIn = (reply: HttpReply): { index?: string }[] =>
  (tryJson(WithShardFailures, reply) ?? [])
    .filter(
      ({ reason }) => !JSON.stringify(reason).includes('no_shard_available'),
    )
    .map(({ index, reason }) =>
      index && WRONG_MAPPING.test(JSON.stringify(reason)) ? { index } : {},
    );

/** The indices that a refusal blames. */
export function brokenIndicesIn(reply: HttpReply): BrokenIndex[] {
  const causes = new Map<string | undefined, BrokenIndex['cause']>(
    shardFailuresIn(reply).map(({ index }) => [index, 'noTemplate']),
  );
  for (const [cause, sign, name] of NAMING) {
    if (sign.test(reply.body)) {
      Array.from(reply.body.matchAll(name)).forEach(([, index]) =>
        causes.set(index, cause),
      );
    }
  }
  return Array.from(causes).flatMap(([index, cause]) =>
    index ? [{ index, cause }] : [],
  );
}

/** Names the reason for any reply other than a 200 or a 401. */
export function refusalOf(
  reply: HttpReply,
  subject: IndexedSubject | 'health',
): FailureError {
  if (
    reply.status === 403 &&
    !reply.body.includes('"cluster_block_exception"')
  ) {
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
  const [limit] = LIMITS.find(([, sign]) => sign.test(reply.body)) ?? [];
  if (limit) {
    return new LimitError(refusal, limit);
  }
  if (reply.body.includes('"circuit_breaking_exception"')) {
    return new FailureError({ kind: 'outOfMemory', endpoint });
  }
  // The indexer has no request limit. Its other 429 means that its search queue is full.
  if (reply.status === 429) {
    return new FailureError({ kind: 'serverTimeout', endpoint });
  }
  return /Partial shards failure|missing shards/.test(reply.body) ||
    /time.exceeded/i.test(cause.type + cause.reason)
    ? new FailureError({ kind: 'partialResult', endpoint })
    : refusal;
}
