import { useState } from 'react';
import { useChangePreferences } from '../../hooks/query/usePreferences';
import { usePresetState } from '../../hooks/ui/usePreset';
import { useStableCallback } from '../../hooks/ui/useStableCallback';
import { HOST_FACETS } from '../../rules/hosts/filter';
import type { HostFilter } from '../../types/fleet';
import type { HostSort, Preferences } from '../../types/preferences';

export type RememberedChoices = Pick<Preferences, 'hostFilter' | 'hostSort'>;

/**
 * The list's filter and sort. The sort, group, OS and node outlast the launch. A Dashboard count
 * sets the filters aside without forgetting them.
 */
export function useHostChoices(
  remembered: RememberedChoices,
  preset?: HostFilter,
) {
  const changePreferences = useChangePreferences();
  const [sort, setSort] = useState(remembered.hostSort);
  const [filter, setFilter] = usePresetState(
    preset,
    (given): HostFilter => ({ ...(given ?? remembered.hostFilter) }),
  );

  // The choice is drawn first, and saved in a task of its own.
  const remember = (choices: Partial<RememberedChoices>) =>
    setTimeout(() => changePreferences(choices));

  const onChange = useStableCallback((next: HostFilter) => {
    setFilter(next);
    if (HOST_FACETS.some(facet => next[facet] !== filter[facet])) {
      const { group, system, node } = next;
      remember({ hostFilter: { group, system, node } });
    }
  });
  const sortBy = useStableCallback((hostSort: HostSort) => {
    setSort(hostSort);
    remember({ hostSort });
  });
  return { control: { filter, onChange }, sort, sortBy };
}
