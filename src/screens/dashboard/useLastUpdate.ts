import { useState } from 'react';
import { useRuntime } from '../../hooks/query/useApp';
import { usePreferences } from '../../hooks/query/usePreferences';
import { useOnBecomeTrue } from '../../hooks/ui/useOnBecomeTrue';
import { noteRefresh } from '../../services/workflows/history';
import type { Preferences } from '../../types/preferences';
import { TREND_SUBJECTS } from './trendSeries';
import type { Tiles } from './useTiles';

/** When the Dashboard last read anything, and each subject's counts, in this launch or an earlier one. */
export function useLastUpdate(tiles: Tiles) {
  const runtime = useRuntime();
  const stored = usePreferences();
  const [updatedAt, setUpdatedAt] = useState<number>();
  const all = Object.values(tiles);
  const countsReadAt: Preferences['countsReadAt'] = Object.fromEntries(
    TREND_SUBJECTS.map(subject => [
      subject,
      tiles[subject].fetchedAt ?? stored.countsReadAt[subject],
    ]),
  );

  // While a tile still shows an earlier read, the screen as a whole is no newer than that.
  const settledAt = all.some(({ fetching }) => fetching)
    ? 0
    : Math.max(...all.map(({ fetchedAt = 0 }) => fetchedAt));
  useOnBecomeTrue(settledAt > 0 && settledAt !== updatedAt, () => {
    setUpdatedAt(settledAt);
    const lastRefresh = new Date(settledAt).toISOString();
    // If this is not saved, the next launch shows earlier times until its first refresh.
    noteRefresh(runtime, { lastRefresh, countsReadAt }).catch(() => {});
  });

  return {
    updatedAt:
      updatedAt ??
      (stored.lastRefresh ? Date.parse(stored.lastRefresh) : undefined),
    countsReadAt,
  };
}
