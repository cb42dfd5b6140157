import { useMemo } from 'react';
import { useFleet } from '../../hooks/query/useFleet';
import { filterHosts, trueCounts } from '../../rules/hosts/filter';
import { sortHosts, withHeadings } from '../../rules/hosts/order';
import type { HostFilter } from '../../types/fleet';
import type { HostSort } from '../../types/preferences';
import { useFrozenWhileTouching } from './useFrozenWhileTouching';

export type HostList = ReturnType<typeof useHostList>;

/**
 * The fleet, sorted and then filtered, so that a keystroke costs one pass and no sort. Nothing here may
 * be deferred: FlashList changes its own state while it renders, and crashes if React discards that render.
 */
export function useHostList(
  filter: HostFilter,
  { field, dir }: HostSort,
  countedAt?: number,
) {
  const result = useFleet(countedAt);
  const { steady: fleet, touch } = useFrozenWhileTouching(result.data);

  const sorted = useMemo(
    () => sortHosts(fleet?.hosts ?? [], { field, dir }),
    [fleet?.hosts, field, dir],
  );
  const { shown, tally } = useMemo(
    () => filterHosts(sorted, filter),
    [sorted, filter],
  );
  const rows = useMemo(
    () => (field === 'attention' ? withHeadings(shown) : shown),
    [shown, field],
  );

  return {
    result,
    fleet,
    shown,
    rows,
    /** Absent where they cannot be known yet. */
    counts: fleet && trueCounts(fleet, filter, tally),
    /** Changes when the user asks for other rows, and not when the same ones are refreshed. */
    view: JSON.stringify([filter, field, dir]),
    touch,
  };
}
