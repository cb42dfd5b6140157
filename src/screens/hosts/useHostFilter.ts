import { useCallback } from 'react';
import type { FilterControl } from '../../components/hosts/HostSearch';
import {
  useChangePreferences,
  usePreferences,
} from '../../hooks/query/usePreferences';
import { usePresetState } from '../../hooks/ui/usePreset';
import { HOST_FACETS } from '../../rules/hosts/filter';
import type { HostFilter } from '../../types/fleet';

/** The list's filter. Its group, OS and node outlast the launch; a Dashboard count sets them aside without forgetting them. */
export function useHostFilter(preset?: HostFilter): FilterControl {
  const { hostFilter: remembered } = usePreferences();
  const changePreferences = useChangePreferences();
  const [filter, setFilter] = usePresetState(
    preset,
    (given): HostFilter => ({ ...(given ?? remembered) }),
  );

  const onChange = useCallback(
    (next: HostFilter) => {
      setFilter(next);
      if (HOST_FACETS.some(facet => next[facet] !== filter[facet])) {
        const { group, system, node } = next;
        changePreferences({ hostFilter: { group, system, node } });
      }
    },
    [changePreferences, filter, setFilter],
  );
  return { filter, onChange };
}
