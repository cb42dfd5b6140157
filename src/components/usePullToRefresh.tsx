import React, { useState } from 'react';
import { RefreshControl } from 'react-native';
import { usePalette } from '../contexts/PaletteContext';
import type { Live } from '../hooks/useLive';
import { useWhen } from '../hooks/useWhen';

/** A `refreshControl`. It spins only after a pull, so other refreshes never push the rows down. */
export function usePullToRefresh({
  fetching,
  refresh,
}: Pick<Live<unknown>, 'fetching' | 'refresh'>) {
  const { accent, panel } = usePalette();
  const [pulled, setPulled] = useState(false);
  useWhen(pulled && !fetching, () => setPulled(false));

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
