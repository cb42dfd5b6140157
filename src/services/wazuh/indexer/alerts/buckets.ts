import type { Alert, AlertBucket } from '../../../../types/alert';
import type { AlertReads } from '../../../../types/indexerClient';
import type { Page } from '../../../../types/paging';
import {
  aggregateAll,
  DOCUMENTS,
  namedAggregation,
  NUMERIC_KEY,
  perFilter,
  perInterval,
  sumOf,
  together,
} from '../query/aggregations';
import { all, either, has, hasId, not } from '../query/clauses';
import { someGroups } from '../query/groups';
import { findHits, HITS } from '../query/hits';
import type { Schema } from '../schema';
import type { Search } from '../search';
import { rowsBy } from './pages';
import { byTime, during, isAlert, withForeignCount } from './query';
import { rowFields, toAlert } from './record';

/** Nothing records when an alert was indexed, so a late arrival shows only as a change in its bucket. */
export async function readAlertBuckets(
  search: Search,
  {
    minLevel,
    periods,
    intervalMs,
    recent,
  }: Parameters<AlertReads['alertBuckets']>[0],
): Promise<Page<AlertBucket>> {
  const { alert, levels } = search.schema;
  const steps = levels.stepsFrom(minLevel);
  const bucket = together({
    from: NUMERIC_KEY,
    count: DOCUMENTS,
    times: sumOf('t', alert.time),
  });
  const histogram = perInterval(
    alert.time,
    intervalMs,
    bucket,
    periods[0]?.from,
  );
  const { query, foreign } = withForeignCount(
    search,
    all(
      either(periods.map(period => during(alert.time, period))),
      levels.between(minLevel),
    ),
    recent,
  );
  const { each } = await aggregateAll(
    search,
    together({
      foreign,
      each: perFilter(
        steps.map(step =>
          all(
            isAlert(search.schema),
            levels.between(step.minLevel, step.maxLevel),
          ),
        ),
        // The count keeps a step with no alerts in its place in the trimmed reply.
        together({ histogram, count: DOCUMENTS }),
      ),
    }),
    query,
  );

  return {
    items: steps.flatMap((step, place) =>
      (each[place]?.histogram ?? []).map(({ from, count, times }) => ({
        ...step,
        from,
        to: from + intervalMs - 1,
        count,
        changeToken: `${count} ${times}`,
      })),
    ),
  };
}

const inBuckets = (schema: Schema, buckets: AlertBucket[]) =>
  all(
    has(schema.alert.ruleId),
    either(
      buckets.map(one =>
        all(
          during(schema.alert.time, one),
          schema.levels.between(one.minLevel, one.maxLevel),
        ),
      ),
    ),
  );

export async function readUnseenAlerts(
  search: Search,
  buckets: AlertBucket[],
  knownIds: string[],
  size: number,
): Promise<Page<Alert>> {
  const { schema } = search;
  const unseen = all(inBuckets(schema, buckets), not(hasId(knownIds)));
  const hits = await findHits(search, {
    ...rowsBy(schema, { field: 'level', dir: 'desc' }, unseen),
    size,
  });
  return { items: hits.map(hit => toAlert(schema, hit)) };
}

export async function readNewestOfEachPair(
  search: Search,
  buckets: AlertBucket[],
  limit: number,
): Promise<Page<Alert>> {
  const { schema } = search;
  const newest = {
    top_hits: { size: 1, sort: byTime(schema), _source: rowFields(schema) },
  };
  const { groups } = await someGroups(
    search,
    {
      query: inBuckets(schema, buckets),
      by: {
        sources: {
          rule: { field: schema.alert.ruleId },
          agent: { field: schema.agent.id, missing_bucket: true },
        },
        keyAt: () => undefined,
      },
      aggregation: namedAggregation('last', newest, HITS.keep, HITS.read),
    },
    limit,
  );
  return {
    items: groups.flatMap(({ value }) =>
      value.map(hit => toAlert(schema, hit)),
    ),
  };
}
