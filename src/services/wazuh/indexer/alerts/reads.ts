import { windowEndingAt } from '../../../../rules/time';
import type { ServerClock } from '../../../../types/connection';
import type { AlertReads } from '../../../../types/indexerClient';
import type { IndexerApi } from '../api';
import { readAlertPage } from './pages';
import { readAlertPairs, readUnseenAlerts } from './pairs';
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
    async newestAlertAt(signal) {
      // The last day comes first, so that a broken old index does not matter while alerts are arriving.
      const period = windowEndingAt(clock.now(), '24h');
      return (
        (await readWhole('alerts', search => readNewestTime(search, period), {
          period,
          signal,
        })) ?? (await readPartly('alerts', readNewestTime, { signal })).value
      );
    },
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
    alertPairs: (filter, signal) =>
      readWhole('alerts', search => readAlertPairs(search, filter), {
        period: filter.window,
        signal,
      }),
    unseenAlerts: (filter, wanted, signal) =>
      readWhole('alerts', search => readUnseenAlerts(search, filter, wanted), {
        period: filter.window,
        signal,
      }),
  };
}
