import React, { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../contexts/PaletteContext';
import type { Live } from '../hooks/useLive';

/** A screen hears that its query has started only a frame after the pull. */
const SETTLE_MS = 250;

/** A `refreshControl`. It spins only after a pull, so other refreshes never push the rows down. */
export function usePullToRefresh({
  fetching,
  refresh,
}: Pick<Live<unknown>, 'fetching' | 'refresh'>) {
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
