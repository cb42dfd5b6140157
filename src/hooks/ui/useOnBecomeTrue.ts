import { useEffect, useRef } from 'react';

/** Calls the latest `act` each time that `condition` becomes true, and on mount if it is. */
export function useOnBecomeTrue(condition: boolean, act: () => void): void {
  const latest = useRef(act);
  useEffect(() => {
    latest.current = act;
  });
  useEffect(() => {
    if (condition) {
      latest.current();
    }
  }, [condition]);
}
