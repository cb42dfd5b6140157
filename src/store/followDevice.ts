import type { DeviceServices } from '../types/device';
import { clockChanged, runClock } from './clockSlice';
import type { AppStore } from './createStore';
import { presenceChanged } from './lockSlice';
import { statusChanged } from './statusSlice';

/** Keeps the store in step with the device, until the function returned is called. */
export function followDevice(
  { dispatch, getState }: AppStore,
  device: DeviceServices,
): () => void {
  dispatch(
    statusChanged({
      network: device.network.current(),
      presence: device.presence.current(),
    }),
  );
  const subscriptions = [
    runClock(device.presence, deviceTime =>
      dispatch(clockChanged({ deviceTime })),
    ),
    device.network.subscribe(network =>
      dispatch(statusChanged({ network, networkChangedAt: Date.now() })),
    ),
    device.presence.subscribe(presence => {
      if (getState().status.presence === 'background') {
        dispatch((_dispatch, _getState, { clients }) => clients.doubtLogins());
      }
      // The lock is updated first, so that no screen starts a reload just before it locks.
      dispatch(presenceChanged({ presence, at: device.uptimeMs() }));
      dispatch(statusChanged({ presence }));
    }),
  ];
  return () => subscriptions.forEach(end => end());
}
