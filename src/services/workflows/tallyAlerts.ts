import { windowEndingAt } from '../../rules/timeRange';
import type { TimeRange, TimeWindow } from '../../types/alert';
import type { AlertTally } from '../../types/dashboard';
import type { IndexerClient } from '../../types/indexerClient';

export const upToNow = (now: number, range: TimeRange): TimeWindow => ({
  ...windowEndingAt(now, range),
  endsNow: true,
});

export async function tallyAlerts(
  indexer: IndexerClient,
  range: TimeRange,
  signal: AbortSignal,
): Promise<AlertTally> {
  const period = upToNow(Date.now(), range);
  const counts = await indexer.alertCounts(period, signal);
  return { range, window: period, counts };
}
