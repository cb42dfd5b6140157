import { failureOf } from '../utils/failure';
import { fromIndexer, fromManager, remoteApi } from './remoteApi';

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
            // A refusal by role proves the login as well as an answer does.
            if (failureOf(error).kind !== 'forbidden') {
              throw error;
            }
          });
          return {};
        }),
      }),
    }),
  });
