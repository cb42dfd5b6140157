import { useCallback } from 'react';
import { writePreferences } from '../../services/storage/preferences';
import { usePreferencesQuery } from '../../store/preferencesApi';
import type { Preferences } from '../../types/preferences';
import { useWorkflow } from '../ui/useWorkflow';

/** No screen is mounted before the preferences have been read. */
export function usePreferences(): Preferences {
  const { data } = usePreferencesQuery();
  if (!data) {
    throw new Error('usePreferences must be called inside <LaunchGate>.');
  }
  return data;
}

export function useChangePreferences(): (
  change: Partial<Preferences>,
) => Promise<boolean> {
  const run = useWorkflow();
  return useCallback(
    change =>
      run(({ database }) =>
        database.write(['preferences'], db => writePreferences(db, change)),
      ),
    [run],
  );
}
