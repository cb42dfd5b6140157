import { useMemo } from 'react';
import { joinResults, type QueryResult } from '../../hooks/query/queryResult';
import { useFleet } from '../../hooks/query/useFleet';
import { useScreenQuery } from '../../hooks/query/useScreenQuery';
import { useNextTask } from '../../hooks/ui/useNextTask';
import { useStableCallback } from '../../hooks/ui/useStableCallback';
import { hidesData } from '../../rules/failures';
import {
  filterHosts,
  type HostCriteria,
  trueCounts,
} from '../../rules/hosts/filter';
import { frequentDrops } from '../../rules/hosts/history';
import { sortHosts, withHeadings } from '../../rules/hosts/order';
import { findOutages, followOutage } from '../../rules/hosts/outages';
import { useDropCountsQuery } from '../../store/hostsApi';
import type { Host, HostFilter } from '../../types/fleet';
import type { HostSort } from '../../types/preferences';
import { useFrozenWhileTouching } from './useFrozenWhileTouching';

export type HostList = ReturnType<typeof useHostList>;

const NO_HOSTS: Host[] = [];

/**
 * The fleet, sorted and then filtered, so that a keystroke costs no sort. Nothing here may be
 * a transition: FlashList changes its own state while it renders, and crashes if React discards that render.
 */
export function useHostList(
  chosenFilter: HostFilter,
  chosenSort: HostSort,
  countedAt?: number,
) {
  // The controls show a choice first, and the work on the fleet follows.
  const filter = useNextTask(chosenFilter, chosenFilter);
  const { field, dir } = useNextTask(chosenSort, chosenSort);
  const fleetResult = useFleet(countedAt);
  const { steady: fleet, touch } = useFrozenWhileTouching(fleetResult.data);
  const outages = useMemo(() => (fleet ? findOutages(fleet) : []), [fleet]);

  const { keepsDropping = false } = filter;
  const drops = useScreenQuery(
    useDropCountsQuery(undefined, { skip: !keepsDropping }),
    'hostHistory',
  );
  const dropsOf = useMemo(
    () => (keepsDropping && drops.data ? frequentDrops(drops.data) : undefined),
    [keepsDropping, drops.data],
  );
  const decided = !keepsDropping || dropsOf !== undefined;

  const criteria = useMemo(
    (): HostCriteria => ({
      ...filter,
      outage:
        filter.outage &&
        followOutage(filter.outage, outages, fleet?.hosts ?? NO_HOSTS),
      among: keepsDropping ? host => dropsOf?.(host) !== undefined : undefined,
    }),
    [filter, outages, fleet?.hosts, keepsDropping, dropsOf],
  );
  const sorted = useMemo(
    () => sortHosts(fleet?.hosts ?? NO_HOSTS, { field, dir }),
    [fleet?.hosts, field, dir],
  );
  const { shown, exact, tally } = useMemo(
    () => filterHosts(sorted, criteria),
    [sorted, criteria],
  );
  const rows = useMemo(
    () => withHeadings(shown, field === 'attention', exact),
    [shown, field, exact],
  );

  const {
    old,
    failure,
    fetching,
    refresh: reload,
  } = keepsDropping ? joinResults(fleetResult, drops) : fleetResult;
  const { fetchedAt } = fleetResult;
  const warnings = keepsDropping ? drops.data?.warnings : undefined;
  const refresh = useStableCallback(reload);
  const result = useMemo(
    (): QueryResult<unknown> => ({
      fetchedAt,
      old,
      failure,
      fetching,
      warnings,
      refresh,
    }),
    [fetchedAt, old, failure, fetching, warnings, refresh],
  );

  return useMemo(
    () => ({
      result,
      fleet,
      outages,
      criteria,
      dropsOf,
      shown,
      /** Absent until it is known which hosts pass the filter. */
      rows: fleet && decided ? rows : undefined,
      /** Whether `shown` is every host that passes the filter. */
      complete:
        fleet?.whole === true &&
        fleet.unreadable === 0 &&
        decided &&
        !result.warnings?.some(hidesData),
      /** Absent where they cannot be known yet. */
      counts: fleet && decided ? trueCounts(fleet, criteria, tally) : undefined,
      /** Changes when the user asks for other rows, and not when the same ones are refreshed. */
      view: JSON.stringify([
        { ...filter, outage: filter.outage?.at },
        field,
        dir,
      ]),
      touch,
    }),
    [
      result,
      fleet,
      outages,
      criteria,
      dropsOf,
      shown,
      decided,
      rows,
      tally,
      filter,
      field,
      dir,
      touch,
    ],
  );
}
