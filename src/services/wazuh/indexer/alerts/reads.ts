import { spanOf, windowEndingAt } from '../../../../rules/time';
import type { ServerClock } from '../../../../types/connection';
import type { AlertReads } from '../../../../types/indexerClient';
import type { IndexerApi } from '../api';
import { mayCover } from '../indexDates';
import {
  readAlertBuckets,
  readNewestOfEachPair,
  readUnseenAlerts,
} from './buckets';
import { readAlertPage } from './pages';
import { readAlert } from './record';
import { readAlertCounts, readNewestTime, readTopHosts } from './totals';

export function alertReads(
  { readWarned, readWhole, readPartly }: IndexerApi,
  clock: ServerClock,
): AlertReads {
  return {
    alertCounts: (period, signal) =>
      readWarned('alerts', search => readAlertCounts(search, period), {
        period,
        signal,
      }),
    // An alert that is missed in a broken index can only make the flow look slower than it is.
    newestAlertAt: async (signal, until) =>
      (
        await readPartly('alerts', search => readNewestTime(search, until), {
          period: windowEndingAt(clock.now(), '24h'),
          signal,
        })
      ).value,
    topHosts: (period, signal) =>
      readWhole('alerts', search => readTopHosts(search, period), {
        period,
        signal,
      }),
    searchAlerts: (filter, sort, from, signal) =>
      readWarned(
        'alerts',
        search => readAlertPage(search, filter, sort, from),
        { period: filter.window, signal },
      ),
    alert: (ref, signal) =>
      readWhole('alerts', search => readAlert(search, ref), {
        matters: index => index === ref.index,
        signal,
      }),
    alertBuckets: (wanted, signal) =>
      readWarned('alerts', search => readAlertBuckets(search, wanted), {
        period: spanOf(wanted.periods),
        matters: index => mayCover(index, wanted.recent),
        signal,
      }),
    unseenAlerts: (buckets, knownIds, limit, signal) =>
      readWarned(
        'alerts',
        search => readUnseenAlerts(search, buckets, knownIds, limit),
        { period: spanOf(buckets), signal },
      ),
    newestOfEachPair: (buckets, limit, signal) =>
      readWarned(
        'alerts',
        search => readNewestOfEachPair(search, buckets, limit),
        { period: spanOf(buckets), signal },
      ),
  };
}
