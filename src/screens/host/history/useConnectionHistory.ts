import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { type QueryResult, withData } from '../../../hooks/query/queryResult';
import { useHasIndexer } from '../../../hooks/query/useHasIndexer';
import { useScreenQuery } from '../../../hooks/query/useScreenQuery';
import {
  type ConnectionHistory,
  connectionHistory,
} from '../../../rules/hosts/history';
import { MANAGER_ID } from '../../../rules/hosts/status';
import { useConnectionRecordsQuery } from '../../../store/hostsApi';
import type { Agent, HostLink } from '../../../types/agent';
import type {
  ConnectionRecords,
  HistoryRange,
} from '../../../types/hostHistory';

export type HistoryResult = QueryResult<
  ConnectionHistory & Omit<ConnectionRecords, 'absences'>
>;

/** Absent where there can be no history: without an indexer, and for the manager itself. */
export function useConnectionHistory(
  { id, name }: HostLink,
  range: HistoryRange,
  agent?: Agent | null,
  wanted = true,
): HistoryResult | undefined {
  const possible = useHasIndexer() && id !== MANAGER_ID && name !== undefined;
  const result = useScreenQuery(
    useConnectionRecordsQuery(
      possible && wanted ? { host: { id, name }, range } : skipToken,
    ),
    'hostHistory',
  );
  const records = result.data;
  const history = useMemo(
    () =>
      records && {
        ...records,
        ...connectionHistory(records, agent ?? undefined),
      },
    [records, agent],
  );
  return possible ? withData(result, history) : undefined;
}
