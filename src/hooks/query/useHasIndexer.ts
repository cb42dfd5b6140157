import { useConnectionQuery } from '../../store/connectionApi';

export const useHasIndexer = (): boolean =>
  useConnectionQuery().data?.indexer !== undefined;
