import { readPreferences } from '../services/storage/preferences';
import type { Preferences } from '../types/preferences';
import { fromDatabase, localApi } from './localApi';

export const preferencesApi = localApi.injectEndpoints({
  endpoints: build => ({
    preferences: build.query<Preferences, void>({
      queryFn: fromDatabase(readPreferences),
      providesTags: ['preferences'],
    }),
  }),
});

export const { usePreferencesQuery } = preferencesApi;
