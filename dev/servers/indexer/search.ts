import * as v from 'valibot';
import {
  INDEX_PREFIXES,
  INDEX_SUBJECTS,
  type IndexedDocument,
} from '../../opensearch/mapping';
import type { StandInRequest } from '../exchange';
import { aggregate, Aggregations } from './aggregations';
import { HitOptions, topHits } from './hits';
import { Query } from './query';
import { shardsFailed, tooManyBuckets, unknownForm } from './refusal';
import type { IndexerState } from './state';

const SHARDS = 3;

const Search = v.pipe(
  v.string(),
  v.parseJson(),
  v.strictObject({
    ...HitOptions.entries,
    track_total_hits: v.boolean(),
    query: v.optional(Query),
    aggs: v.optional(Aggregations),
  }),
);

/** Takes `prefix-*`, with any number of `,-excluded*`. Undefined when no index matches. */
function documentsAt(target: string, state: IndexerState) {
  const [pattern, ...exclusions] = target.split(',');
  const subject = INDEX_SUBJECTS.find(
    one => pattern === `${INDEX_PREFIXES[one]}*`,
  );
  if (!subject || !exclusions.every(one => /^-[a-z*-]+$/.test(one))) {
    throw unknownForm(`the index pattern ${target}`);
  }
  const excluded = exclusions.map(
    one => new RegExp(`^${one.slice(1).replaceAll('*', '.*')}$`),
  );
  const held: IndexedDocument[] =
    subject === 'alerts' ? state.alerts : state.findings;
  return state.missingIndex[subject]
    ? undefined
    : held.filter(({ _index }) => !excluded.some(one => one.test(_index)));
}

function playFaults(request: StandInRequest, state: IndexerState): void {
  // Quotes inside JSON text are escaped, so only a key can look like this.
  if (!state.expensiveQueries && request.body.includes('{"regexp":')) {
    throw shardsFailed(400, 'all shards failed', {
      type: 'exception',
      reason:
        "[regexp] queries cannot be executed when 'search.allow_expensive_queries' is set to false.",
    });
  }
  if (request.query.get('allow_partial_search_results') !== 'false') {
    return;
  }
  if (state.failedShard) {
    throw shardsFailed(400, 'Partial shards failure', {
      type: 'illegal_argument_exception',
      reason: 'Text fields are not optimised for aggregations and sorting.',
    });
  }
  if (state.timedOut) {
    throw shardsFailed(500, 'Partial shards failure', {
      type: 'query_phase_execution_exception',
      reason: 'Time exceeded',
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
  const parsed = v.safeParse(Search, request.body);
  if (!parsed.success) {
    throw unknownForm(v.summarize(parsed.issues));
  }
  const { query, aggs, track_total_hits: counted, ...page } = parsed.output;

  const documents = documentsAt(target, state);
  if (!documents) {
    return {
      timed_out: false,
      _shards: { total: 0, successful: 0, skipped: 0, failed: 0 },
      hits: { total: { value: 0, relation: 'eq' }, hits: [] },
    };
  }
  playFaults(request, state);

  const failed = state.failedShard || state.timedOut ? 1 : 0;
  const matches = documents.filter(
    (document, position) =>
      position % SHARDS >= failed && (query?.(document) ?? true),
  );
  let buckets = 0;
  const onBucket = () => {
    if (++buckets > state.maxBuckets) {
      throw tooManyBuckets(state.maxBuckets);
    }
  };

  return {
    timed_out: state.timedOut,
    _shards: { total: SHARDS, successful: SHARDS - failed, skipped: 0, failed },
    hits: {
      ...(counted && { total: { value: matches.length, relation: 'eq' } }),
      hits: page.size > 0 ? topHits(matches, page) : [],
    },
    ...(aggs && { aggregations: aggregate(aggs, matches, onBucket) }),
  };
}
