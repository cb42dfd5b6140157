import * as v from 'valibot';
import type { DataWarning } from '../../../types/dataWarning';
import type { Failure } from '../../../types/failure';
import type { IndexedSubject } from '../../../types/indexerClient';
import { FailureError } from '../../../utils/failure';
import type { Http, Query } from '../http/createHttp';
import { readJson } from '../http/replies';
import {
  createIndexWorkarounds,
  type IndexSearch,
  warningsFor,
} from './brokenIndices';
import type { Aggregation } from './query/aggregations';
import { type Clause, is } from './query/clauses';
import { LimitError, refusalOf, shardFailuresIn } from './refusals';
import { CLUSTER_NAME, type Schema } from './schema';

const endpoint = 'indexer';

/** Searches one kind of data for one caller. There are no hits and no total unless the body asks for them. */
export interface Search {
  <Result>(
    body: { query?: Clause; [option: string]: unknown },
    aggregation: Aggregation<Result>,
  ): Promise<Result>;
  schema: Schema;
  /** Notes that the caller's result is not the whole truth. */
  warn(warning: DataWarning): void;
  /** Whether the schema and the cluster that it assumed have turned out to be right. */
  confirmed(): Promise<boolean>;
}

export interface SearchTarget
  extends Pick<Search, 'schema' | 'warn' | 'confirmed'>,
    Pick<IndexSearch, 'pattern' | 'period' | 'matters'> {
  subject: IndexedSubject;
  /** Limits every search to this cluster's documents. */
  cluster?: string;
  signal?: AbortSignal;
}

const Coverage = v.looseObject({
  timed_out: v.boolean(),
  _shards: v.object({ total: v.number(), successful: v.number() }),
  _clusters: v.optional(v.object({ skipped: v.number() })),
});

const ALWAYS_KEPT = [
  'error',
  'timed_out',
  '_shards.total',
  '_shards.successful',
  '_shards.failures',
  '_clusters.skipped',
];

/** Makes the `Search` for a target. */
export function createSearcher(send: Http['send']) {
  const searchAroundFaults = createIndexWorkarounds();

  return (target: SearchTarget): Search => {
    const { subject, cluster, schema, warn, confirmed, signal } = target;
    const post = (indices: string, query: Query, body: object) =>
      send(
        { method: 'POST', path: `/${indices}/_search`, query, body },
        signal,
      );

    async function search<Result>(
      { query, ...options }: Parameters<Search>[0],
      { aggs, keep, read }: Aggregation<Result>,
    ) {
      const body = {
        size: 0,
        track_total_hits: false,
        aggs,
        ...options,
        query: cluster
          ? {
              bool: {
                must: query ? [query] : [],
                filter: [is(CLUSTER_NAME, cluster)],
              },
            }
          : query,
      };
      const parameters = {
        // Skips the shards outside the period before they can fail on a wrong mapping.
        pre_filter_shard_size: 1,
        filter_path: Array.from(new Set([...ALWAYS_KEPT, ...keep])).join(),
      };
      const { reply, missed, partial } = await searchAroundFaults({
        ...target,
        send: (indices, more) =>
          post(indices, { ...parameters, ...more }, body),
        probe: (indices, more) =>
          post(
            indices,
            { filter_path: 'error', ...more },
            { size: 0, track_total_hits: false, query: { match_none: {} } },
          ),
      });

      const warnings = warningsFor(missed);
      // With nothing left to read, a broken index is the failure.
      const fail = (failure: Failure) =>
        new FailureError({ ...(warnings[0] ?? failure), endpoint });
      if (reply.status !== 200) {
        const refusal = refusalOf(reply, subject);
        throw refusal instanceof LimitError ? refusal : fail(refusal.failure);
      }
      const found = readJson(Coverage, reply, endpoint);
      const { total, successful } = found._shards;
      const unexplained = partial
        ? shardFailuresIn(reply).some(({ index }) => !index)
        : successful < total;
      if (found.timed_out || found._clusters?.skipped || unexplained) {
        throw new FailureError({ kind: 'partialResult', endpoint });
      }
      // A pattern that matches no index is answered like one with no matches.
      if (total === 0) {
        throw fail({ kind: 'missingIndex', subject });
      }
      const result = v.safeParse(read, found, { abortEarly: true });
      if (!result.success) {
        throw new FailureError({ kind: 'malformed', endpoint });
      }
      warnings.forEach(warn);
      return result.output;
    }

    return Object.assign(search, { schema, warn, confirmed });
  };
}
