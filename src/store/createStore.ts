import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Runtime } from '../services/workflows/runtime';
import { launchSlice } from './launchSlice';
import { localApi } from './localApi';
import { remoteApi } from './remoteApi';
import { statusChanged, statusSlice, type Status } from './statusSlice';

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;

export function createStore(runtime: Runtime) {
  const store = configureStore({
    reducer: combineSlices(localApi, remoteApi, launchSlice, statusSlice),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: runtime },
        // Both walk the whole state on every action, and a fleet can be 100,000 hosts.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(localApi.middleware, remoteApi.middleware),
  });

  const { device, database, gate, link } = runtime;
  const mirror = (change: Partial<Status>) =>
    store.dispatch(statusChanged(change));

  mirror({
    network: device.network.current(),
    presence: device.presence.current(),
  });
  device.network.subscribe(network => mirror({ network }));
  device.presence.subscribe(presence => mirror({ presence }));
  gate.closed.subscribe(paused => mirror({ paused }));
  link.onRejection(rejected => mirror({ rejected }));
  link.onChange(connected => {
    store.dispatch(remoteApi.util.resetApiState());
    mirror({ connected });
  });
  database.onChange(topics =>
    store.dispatch(localApi.util.invalidateTags(topics)),
  );

  return store;
}
