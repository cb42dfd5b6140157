import React, { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../../contexts/PaletteContext';
import type { QueryResult } from '../../hooks/query/queryResult';

/** `fetching` becomes true one frame after the pull, so the spinner waits briefly before it stops. */
const SETTLE_MS = 250;

/** A `refreshControl`. It spins only after a pull, so other refreshes never push the rows down. */
export function usePullToRefresh({
  fetching,
  refresh,
}: Pick<QueryResult<unknown>, 'fetching' | 'refresh'>) {
  const { accent, panel } = usePalette();
  const [pulled, setPulled] = useState(false);

  useEffect(() => {
    if (!pulled || fetching) {
      return;
    }
    const timer = setTimeout(() => setPulled(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [pulled, fetching]);

  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={() => {
        refresh();
        setPulled(true);
      }}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={panel}
    />
  );
}
