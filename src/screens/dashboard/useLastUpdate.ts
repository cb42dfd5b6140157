import { useEffect, useState } from 'react';
import { useRuntime } from '../../hooks/query/useApp';
import { usePreferences } from '../../hooks/query/usePreferences';
import { noteRefresh } from '../../services/workflows/history';
import type { Tile } from './useTiles';

/** The time of the last refresh that read anything, in this launch or an earlier one. */
export function useLastUpdate(tiles: Tile<unknown>[]): number | undefined {
  const runtime = useRuntime();
  const { lastRefresh } = usePreferences();
  const [updatedAt, setUpdatedAt] = useState<number>();

  // While a tile still shows an earlier read, the screen as a whole is no newer than that.
  const settledAt = tiles.some(({ fetching }) => fetching)
    ? 0
    : Math.max(...tiles.map(({ fetchedAt = 0 }) => fetchedAt));

  useEffect(() => {
    if (settledAt > 0) {
      setUpdatedAt(settledAt);
      // If this is not saved, the next launch shows an earlier time until its first refresh.
      noteRefresh(runtime, settledAt).catch(() => {});
    }
  }, [runtime, settledAt]);

  return updatedAt ?? (lastRefresh ? Date.parse(lastRefresh) : undefined);
}
