import type { AlertCounts, TimeWindow } from '../../../../types/alert';
import type { Search } from '../api';
import {
  aggregateAll,
  DOCUMENTS,
  extreme,
  perFilter,
  together,
  valuesOf,
} from '../query/aggregations';
import { has } from '../query/clauses';
import { findHits } from '../query/hits';
import { byTime, within } from './query';

export async function readAlertCounts(
  search: Search,
  period: TimeWindow,
): Promise<AlertCounts> {
  const { schema } = search;
  const { bands, between } = schema.levels;
  const { counts, newest = 0 } = await aggregateAll(
    search,
    together({
      counts: perFilter(
        bands.map(band => between(band.minLevel, band.maxLevel)),
        DOCUMENTS,
      ),
      newest: extreme('max', schema.alert.time),
    }),
    within(schema, period),
  );
  return {
    bands: bands.map((band, place) => ({ ...band, count: counts[place] ?? 0 })),
    window: {
      from: period.from,
      to: Math.max(period.to, newest),
      counted: true,
    },
  };
}

/** Each shard reports far more than five hosts, or one that is sixth everywhere would be missed. */
export const readTopHosts = (search: Search, period: TimeWindow) =>
  aggregateAll(
    search,
    valuesOf(search.schema.agent.name, 5, { shard_size: 5000 }),
    within(search.schema, period),
  );

/** A sort lets the indexer skip the older indices, where a `max` would visit them all. */
export async function readNewestTime(search: Search) {
  const [hit] = await findHits(search, {
    size: 1,
    query: has(search.schema.alert.time),
    sort: byTime(search.schema),
    _source: false,
  });
  return hit?.sort[0];
}
