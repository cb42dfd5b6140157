import { useMemo } from 'react';
import { filterHosts, trueCounts } from '../rules/hostFilter';
import { sortHosts, withHeadings } from '../rules/hostOrder';
import type { HostFilter } from '../types/fleet';
import type { HostSort } from '../types/preferences';
import { useFleet } from './useFleet';
import { useSteady } from './useSteady';

export type HostList = ReturnType<typeof useHostList>;

/**
 * The fleet, sorted and then filtered, so that a keystroke costs one pass and no sort. Nothing here may
 * be deferred: FlashList changes its own state while it renders, and crashes if React discards that render.
 */
export function useHostList(filter: HostFilter, { field, dir }: HostSort) {
  const live = useFleet();
  const { steady: fleet, touch } = useSteady(live.data);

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
    live,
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
