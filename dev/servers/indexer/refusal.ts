import type { StandInReply } from '../exchange';

interface Cause {
  type: string;
  reason: string;
}

/** Ends a request with an error in OpenSearch's form. */
export class Refusal extends Error {
  readonly reply: StandInReply;

  constructor(status: number, cause: Cause, more: object = {}) {
    super(cause.reason);
    const error = { root_cause: [cause], ...cause, ...more };
    this.reply = { status, body: { error, status } };
  }
}

export const unknownForm = (what: string) =>
  new Refusal(400, {
    type: 'illegal_argument_exception',
    reason: `The stand-in indexer does not answer this: ${what}`,
  });

const SEARCH_FAILED = 'search_phase_execution_exception';

export interface ShardFailure {
  shard: number;
  index?: string;
  reason: Cause;
}

export const shardsFailed = (
  status: number,
  reason: string,
  failures: ShardFailure[],
) =>
  new Refusal(
    status,
    { type: SEARCH_FAILED, reason },
    {
      root_cause: failures.map(failure => failure.reason),
      failed_shards: failures,
    },
  );

const searchRejected = (cause: object) =>
  new Refusal(
    503,
    { type: SEARCH_FAILED, reason: '' },
    { root_cause: [], failed_shards: [], caused_by: cause },
  );

export const shardsMissing = (indices: string[]) =>
  searchRejected({
    type: SEARCH_FAILED,
    reason: `Search rejected due to missing shards [${indices
      .map(index => `[${index}][0]`)
      .join(', ')}].`,
  });

export const tooManyBuckets = (limit: number) =>
  searchRejected({
    type: 'too_many_buckets_exception',
    reason: `Trying to create too many buckets. Must be less than or equal to: [${limit}]`,
    max_buckets: limit,
  });
