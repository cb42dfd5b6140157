import * as v from 'valibot';
import { ALERT_BANDS, BAND_LEVELS } from '../../../../rules/severity';
import type { AlertBand, TimeWindow } from '../../../../types/alert';
import type { Search } from '../api';
import {
  aggregateAll,
  aggregation,
  DOCUMENTS,
  valuesOf,
} from '../query/aggregations';
import { has } from '../query/clauses';
import { findHits } from '../query/hits';
import { ALERT } from '../schema';
import { NEWEST_FIRST, within } from './query';

const ranges = ALERT_BANDS.map(key => {
  const { minLevel, maxLevel } = BAND_LEVELS[key];
  return { key, from: minLevel, to: maxLevel && maxLevel + 1 };
});

const BANDS = aggregation(
  'bands',
  { range: { field: ALERT.level, missing: 0, keyed: true, ranges } },
  ['buckets.*.doc_count'],
  v.object({
    buckets: v.object(v.entriesFromList(ALERT_BANDS, DOCUMENTS.read)),
  }),
);

/** Each shard reports far more than five hosts, or one that is sixth everywhere would be missed. */
const BUSIEST_HOSTS = valuesOf(ALERT.agentName, 5, { shard_size: 5000 });

export const readAlertCounts = async (
  search: Search,
  period: TimeWindow,
): Promise<Record<AlertBand, number>> =>
  (await aggregateAll(search, BANDS, within(period))).buckets;

export const readTopHosts = (search: Search, period: TimeWindow) =>
  aggregateAll(search, BUSIEST_HOSTS, within(period));

/** A sort lets the indexer skip the older indices, where a `max` would visit them all. */
export async function readNewestTime(search: Search) {
  const [hit] = await findHits(search, {
    size: 1,
    query: has(ALERT.time),
    sort: NEWEST_FIRST,
    _source: false,
  });
  return hit?.sort[0];
}
