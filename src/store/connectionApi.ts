import { readConnection } from '../services/storage/endpoints';
import type { Connection } from '../types/connection';
import { failureOf } from '../utils/failure';
import { fromDatabase, localApi } from './localApi';
import { fromIndexer, fromManager, remoteApi } from './remoteApi';

export const { useConnectionQuery } = localApi.injectEndpoints({
  endpoints: build => ({
    connection: build.query<Partial<Connection>, void>({
      queryFn: fromDatabase(async db => (await readConnection(db)) ?? {}),
      providesTags: ['connection'],
    }),
  }),
});

export interface EndpointState {
  version?: string;
}

/** Whether each saved endpoint answers and accepts its login, by a request that any account may make. */
export const { useManagerStateQuery, useIndexerStateQuery } =
  remoteApi.injectEndpoints({
    endpoints: build => ({
      managerState: build.query<EndpointState, void>({
        queryFn: fromManager(async (manager, _, signal) => {
          const [version] = await Promise.all([
            manager.version(signal),
            manager.access(signal),
          ]);
          return { version };
        }),
      }),
      indexerState: build.query<EndpointState, void>({
        queryFn: fromIndexer(async (indexer, _, signal) => {
          await indexer.health(signal).catch(error => {
            // A 403 means that the login was accepted.
            if (failureOf(error).kind !== 'forbidden') {
              throw error;
            }
          });
          return {};
        }),
      }),
    }),
  });
