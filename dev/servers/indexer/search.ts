import * as v from 'valibot';
import { kindOf } from '../../opensearch/mapping';
import type { StandInRequest } from '../exchange';
import { aggregate, Aggregations } from './aggregations';
import { HitOptions, topHits } from './hits';
import type { IndexerState } from './index';
import { resolve } from './indices';
import { Query } from './query';
import {
  Refusal,
  type ShardFailure,
  shardsFailed,
  shardsMissing,
  tooManyBuckets,
  unknownForm,
} from './refusal';
import type { IndexFault } from './state';

const SearchBody = v.pipe(
  v.string(),
  v.parseJson(),
  v.strictObject({
    ...HitOptions.entries,
    track_total_hits: v.boolean(),
    query: v.optional(Query),
    post_filter: v.optional(Query),
    aggs: v.optional(Aggregations),
  }),
);

/** Patterns, and ranges of keywords. Quotes inside JSON text are escaped, so only a key can look like these. */
const EXPENSIVE = /\{"(regexp|prefix)":|\{"(gte|lt)":"/;

const failure = (
  index: string | undefined,
  type: string,
  reason: string,
): ShardFailure => ({
  shard: 0,
  index,
  reason: { type, reason },
});

function refuseUnreadable(having: (fault: IndexFault) => string[]): void {
  const [closed] = having('closed');
  if (closed) {
    throw new Refusal(
      400,
      { type: 'index_closed_exception', reason: 'closed' },
      { index: closed },
    );
  }
  const blocks = having('blocked').map(
    index => `index [${index}] blocked by: [FORBIDDEN/7/index read (api)];`,
  );
  if (blocks.length > 0) {
    throw new Refusal(403, {
      type: 'cluster_block_exception',
      reason: blocks.join(''),
    });
  }
}

export function search(
  target: string,
  request: StandInRequest,
  state: IndexerState,
): object {
  if (!request.headers['content-type']?.startsWith('application/json')) {
    throw unknownForm('a body that is not declared as JSON');
  }
  const parsed = v.safeParse(SearchBody, request.body);
  if (!parsed.success) {
    throw unknownForm(v.summarize(parsed.issues));
  }
  const {
    query,
    post_filter: listed,
    aggs,
    track_total_hits: counted,
    ...page
  } = parsed.output;

  const wildcards = (request.query.get('expand_wildcards') ?? 'open').split(
    ',',
  );
  if (!wildcards.includes('open')) {
    throw unknownForm('a wildcard for closed indices alone');
  }
  const { indices, documents } = resolve(target, wildcards, state);
  const having = (fault: IndexFault) =>
    indices.filter(index => state.broken[index] === fault);
  refuseUnreadable(having);
  if (indices.length === 0) {
    return {
      timed_out: false,
      _shards: { total: 0, successful: 0, skipped: 0, failed: 0 },
      hits: { total: { value: 0, relation: 'eq' }, hits: [] },
    };
  }
  if (!state.expensiveQueries && EXPENSIVE.test(request.body)) {
    const reason =
      "These queries cannot be executed when 'search.allow_expensive_queries' is set to false.";
    throw shardsFailed(400, 'all shards failed', [
      failure(indices[0], 'exception', reason),
    ]);
  }

  const found = query ? documents.filter(query) : documents;
  // An index with no match is skipped before its mapping can matter.
  const ungroupable = /"terms":\{"field"/.test(request.body)
    ? having('noTemplate').filter(
        index =>
          !request.query.has('pre_filter_shard_size') ||
          found.some(({ _index }) => _index === index),
      )
    : [];
  const failures = [
    ...ungroupable.map(index =>
      failure(
        index,
        'illegal_argument_exception',
        'Text fields are not optimised for aggregations and sorting.',
      ),
    ),
    ...(state.failedShard
      ? [
          failure(
            indices[0],
            'node_not_connected_exception',
            'Node not connected',
          ),
        ]
      : []),
    ...(state.timedOut
      ? [
          failure(
            indices[0],
            'query_phase_execution_exception',
            'Time exceeded',
          ),
        ]
      : []),
  ];
  const unassigned = having('unassigned');
  if (request.query.get('allow_partial_search_results') === 'false') {
    if (unassigned.length > 0) {
      throw shardsMissing(unassigned);
    }
    if (failures.length > 0) {
      throw shardsFailed(
        ungroupable.length > 0 ? 400 : 500,
        'Partial shards failure',
        failures,
      );
    }
  }

  const lost = [...unassigned, ...ungroupable];
  if (lost.length === indices.length) {
    throw shardsFailed(503, 'all shards failed', failures);
  }
  const matches = found.filter(
    ({ _index }, place) =>
      !lost.includes(_index) && !(state.failedShard && place % 3 === 0),
  );
  const hits = listed ? matches.filter(listed) : matches;
  let buckets = 0;
  const onBucket = () => {
    if (++buckets > state.maxBuckets) {
      throw tooManyBuckets(state.maxBuckets);
    }
  };
  const total = indices.reduce((sum, index) => sum + kindOf(index).shards, 0);
  return {
    timed_out: state.timedOut,
    _shards: {
      total,
      successful: total - failures.length - unassigned.length,
      skipped: 0,
      failed: failures.length,
      failures,
    },
    hits: {
      ...(counted && { total: { value: hits.length, relation: 'eq' } }),
      hits: page.size > 0 ? topHits(hits, page, query) : [],
    },
    ...(aggs && { aggregations: aggregate(aggs, matches, onBucket) }),
  };
}
