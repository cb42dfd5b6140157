import {
  combineReducers,
  configureStore,
  type Reducer,
} from '@reduxjs/toolkit';
import type { Runtime } from '../services/workflows/runtime';
import { enforceLock } from './enforceLock';
import { fleetSlice } from './fleetSlice';
import { launchSlice, storeCleared } from './launchSlice';
import { localApi } from './localApi';
import { lockSlice } from './lockSlice';
import { remoteApi } from './remoteApi';
import { statusChanged, statusSlice, type Status } from './statusSlice';

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;

const slices = combineReducers({
  local: localApi.reducer,
  remote: remoteApi.reducer,
  launch: launchSlice.reducer,
  lock: lockSlice.reducer,
  status: statusSlice.reducer,
  fleet: fleetSlice.reducer,
});

/** Clearing keeps only the reset's own progress and the mirror of the device. */
const reducer: Reducer<ReturnType<typeof slices>> = (state, action) =>
  slices(
    state && storeCleared.match(action)
      ? { launch: state.launch, status: state.status }
      : state,
    action,
  );

export function createStore(runtime: Runtime) {
  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: runtime },
        // Both walk the whole state on every action, and a fleet can be 100,000 hosts.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        localApi.middleware,
        remoteApi.middleware,
        enforceLock(runtime),
      ),
  });

  const { database, gate, link } = runtime;
  const mirror = (change: Partial<Status>) =>
    store.dispatch(statusChanged(change));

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
