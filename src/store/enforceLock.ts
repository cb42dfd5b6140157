import type { Middleware } from '@reduxjs/toolkit';
import { isConcealed, type Lock } from '../rules/lock';
import type { Runtime } from '../services/workflows/runtime';
import { watched } from '../utils/watched';

/**
 * Keeps the gate and the app switcher's cover in step with the lock. It is middleware because
 * subscribers hear of RTK Query's actions only a frame later.
 */
export const enforceLock =
  ({ gate, device }: Runtime): Middleware<object, { lock: Lock }> =>
  ({ getState }) => {
    const covered = watched(false);
    const concealed = watched(false);
    let reopen = () => {};

    covered.subscribe(hidden => device.hideInSwitcher(hidden));
    concealed.subscribe(hidden => {
      if (hidden) {
        reopen = gate.close();
      } else {
        reopen();
      }
    });

    return next => action => {
      const result = next(action);
      const { lock } = getState();
      covered.set(lock.on === true);
      concealed.set(isConcealed(lock));
      return result;
    };
  };
