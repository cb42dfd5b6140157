import { windowEndingAt } from '../../rules/timeRange';
import type { TimeRange } from '../../types/alert';
import type { AlertTally } from '../../types/dashboard';
import type { IndexerClient } from '../../types/indexerClient';

export async function tallyAlerts(
  indexer: IndexerClient,
  range: TimeRange,
  signal: AbortSignal,
): Promise<AlertTally> {
  const period = windowEndingAt(Date.now(), range);
  const counts = await indexer.alertCounts(period, signal);
  return { range, window: period, counts };
}
