import { useStoreState } from '../hooks/query/useApp';
import { useOnBecomeTrue } from '../hooks/ui/useOnBecomeTrue';
import { useOpen } from '../hooks/ui/useOpen';

/** Opens Connection setup when a login is rejected: once, until that login has been accepted again. */
export function useSetupOnRejection(): void {
  const open = useOpen();
  const rejected = useStoreState(({ status }) => status.rejected);

  useOnBecomeTrue(rejected.includes('manager'), () =>
    open.endpointSetup('manager'),
  );
  useOnBecomeTrue(rejected.includes('indexer'), () =>
    open.endpointSetup('indexer'),
  );
}
