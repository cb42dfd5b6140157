import { useEffect, useRef } from 'react';
import { useRuntime, useStoreState } from '../hooks/query/useApp';
import { useOnBecomeTrue } from '../hooks/ui/useOnBecomeTrue';
import { useOpen } from '../hooks/ui/useOpen';

/** Opens Connection setup when a login is rejected: once, until the connection is saved again. */
export function useSetupOnRejection(): void {
  const { clients } = useRuntime();
  const open = useOpen();
  const rejected = useStoreState(({ status }) => status.rejected.length > 0);
  const opened = useRef(false);

  useEffect(
    () =>
      clients.onChange(() => {
        opened.current = false;
      }),
    [clients],
  );
  useOnBecomeTrue(rejected, () => {
    if (!opened.current) {
      opened.current = true;
      open.connection();
    }
  });
}
