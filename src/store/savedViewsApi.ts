import { readSavedViews } from '../services/storage/savedViews';
import type { SavedView } from '../types/savedView';
import { fromDatabase, localApi } from './localApi';

export const { useSavedViewsQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    savedViews: build.query<SavedView[], void>({
      queryFn: fromDatabase(readSavedViews),
      providesTags: ['savedViews'],
    }),
  }),
});
