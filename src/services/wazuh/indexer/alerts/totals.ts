import type { AlertCounts, TimeWindow } from '../../../../types/alert';
import {
  aggregateAll,
  DOCUMENTS,
  extreme,
  perFilter,
  together,
  valuesOf,
} from '../query/aggregations';
import { all } from '../query/clauses';
import { findHits } from '../query/hits';
import type { Search } from '../search';
import { byTime, isAlert, withForeignCount, within } from './query';

export async function readAlertCounts(
  search: Search,
  period: TimeWindow,
): Promise<AlertCounts> {
  const { schema } = search;
  const { bands, between } = schema.levels;
  const { query, foreign } = withForeignCount(
    search,
    within(schema, period),
    period,
  );
  const { counts, newest = 0 } = await aggregateAll(
    search,
    together({
      counts: perFilter(
        bands.map(band =>
          all(isAlert(schema), between(band.minLevel, band.maxLevel)),
        ),
        DOCUMENTS,
      ),
      newest: extreme('max', schema.alert.time),
      foreign,
    }),
    query,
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
export async function readNewestTime(search: Search, until?: number) {
  const { schema } = search;
  const [hit] = await findHits(search, {
    size: 1,
    query: until ? within(schema, { from: 0, to: until }) : isAlert(schema),
    sort: byTime(schema),
    _source: false,
  });
  return hit?.sort[0];
}
