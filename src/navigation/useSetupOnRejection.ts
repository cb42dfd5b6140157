import { useEffect, useRef } from 'react';
import { useOpen } from '../hooks/useOpen';
import { useRuntime } from '../hooks/useRuntime';
import { useStoreState } from '../hooks/useStoreState';
import { useWhen } from '../hooks/useWhen';

/** Opens Connection setup when a login is rejected: once, until the connection is saved again. */
export function useSetupOnRejection(): void {
  const { link } = useRuntime();
  const open = useOpen();
  const rejected = useStoreState(({ status }) => status.rejected.length > 0);
  const opened = useRef(false);

  useEffect(
    () =>
      link.onChange(() => {
        opened.current = false;
      }),
    [link],
  );
  useWhen(rejected, () => {
    if (!opened.current) {
      opened.current = true;
      open.connection();
    }
  });
}
