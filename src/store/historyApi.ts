import {
  readLastGroupHistory,
  readSnapshots,
} from '../services/storage/history';
import type { DailySnapshot, DayKey, GroupHistoryRow } from '../types/history';
import type { PackageKey } from '../types/vulnerability';
import { fromDatabase, localApi } from './localApi';

export const { useSnapshotsQuery, useLastGroupHistoryQuery } =
  localApi.injectEndpoints({
    endpoints: build => ({
      snapshots: build.query<DailySnapshot[], { first: DayKey; last: DayKey }>({
        queryFn: fromDatabase((db, { first, last }) =>
          readSnapshots(db, first, last),
        ),
        providesTags: ['history'],
      }),
      lastGroupHistory: build.query<
        GroupHistoryRow | null,
        { key: PackageKey; today: DayKey }
      >({
        queryFn: fromDatabase((db, { key, today }) =>
          readLastGroupHistory(db, key, today),
        ),
        providesTags: ['history'],
      }),
    }),
  });
