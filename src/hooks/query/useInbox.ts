import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';
import { allAmong } from '../../rules/vulnerabilities';
import {
  useAlertRefreshQuery,
  usePackageRefreshQuery,
  useReviewedGroupsQuery,
} from '../../store/inboxApi';
import type { Warned } from '../../types/dataWarning';
import type { AlertCheck } from '../../types/inbox';
import type { PackageKey } from '../../types/vulnerability';
import type { QueryResult } from './queryResult';
import { usePreferences } from './usePreferences';
import { useScreenQuery } from './useScreenQuery';

/** A threshold that changes in Settings applies when the user comes back, not at each tap there. */
function useThreshold<Value>(value: Value) {
  const [held, setHeld] = useState(value);
  const focused = useIsFocused();
  if (focused && held !== value) {
    setHeld(value);
  }
  return focused || held === value ? value : skipToken;
}

/** Screens that use it share one refresh, which carries on when the user leaves. */
export function useAlertRefresh(): QueryResult<AlertCheck> {
  const query = useAlertRefreshQuery(
    useThreshold(usePreferences().inboxMinLevel),
  );
  return useScreenQuery(query, 'inbox', { keepRunning: true });
}

/** Like `useAlertRefresh`. It also reopens the reviewed packages that have a new CVE. */
export function usePackageRefresh(notOlderThan?: number): QueryResult<Warned> {
  const query = usePackageRefreshQuery(
    useThreshold(usePreferences().inboxMinSeverity),
  );
  return useScreenQuery(query, 'inbox', { keepRunning: true, notOlderThan });
}

/** A test of whether all of some packages are reviewed. Absent until the reviews have been read. */
export function useReviewed(): ((groups: PackageKey[]) => boolean) | undefined {
  const { data } = useReviewedGroupsQuery();
  return useMemo(() => data && allAmong(data), [data]);
}
