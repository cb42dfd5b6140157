import { readConnection } from '../services/storage/endpoints';
import type { Connection } from '../types/connection';
import { fromDatabase, localApi } from './localApi';

export const { useConnectionQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    connection: build.query<Partial<Connection>, void>({
      queryFn: fromDatabase(async db => (await readConnection(db)) ?? {}),
      providesTags: ['connection'],
    }),
  }),
});
