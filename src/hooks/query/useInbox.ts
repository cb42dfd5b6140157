import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { allAmong } from '../../rules/vulnerabilities';
import {
  useAlertRefreshQuery,
  usePackageRefreshQuery,
  useReviewedGroupsQuery,
} from '../../store/inboxApi';
import type { AlertCheck } from '../../types/inbox';
import type { PackageKey } from '../../types/vulnerability';
import type { QueryResult } from './queryResult';
import { usePreferences } from './usePreferences';
import { useScreenQuery } from './useScreenQuery';

/** A threshold that changes in Settings applies when the user comes back, not at each tap there. */
function useWhileFocused<Value>(value: Value): Value {
  const [held, setHeld] = useState(value);
  const focused = useIsFocused();
  if (focused && held !== value) {
    setHeld(value);
  }
  return focused ? value : held;
}

/** Screens that use it share one refresh, which carries on when the user leaves. */
export function useAlertRefresh(): QueryResult<AlertCheck> {
  const query = useAlertRefreshQuery(
    useWhileFocused(usePreferences().inboxMinLevel),
  );
  return useScreenQuery(query, 'inbox', { keepRunning: true });
}

/** Like `useAlertRefresh`. It also reopens the reviewed packages that have a new CVE. */
export function usePackageRefresh(): QueryResult<null> {
  const query = usePackageRefreshQuery(
    useWhileFocused(usePreferences().inboxMinSeverity),
  );
  return useScreenQuery(query, 'inbox', { keepRunning: true });
}

/** A test of whether all of some packages are reviewed. Absent until the reviews have been read. */
export function useReviewed(): ((groups: PackageKey[]) => boolean) | undefined {
  const { data } = useReviewedGroupsQuery();
  return useMemo(() => data && allAmong(data), [data]);
}
