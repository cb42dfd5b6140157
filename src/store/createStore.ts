import {
  combineReducers,
  configureStore,
  type Reducer,
} from '@reduxjs/toolkit';
import type { Runtime } from '../services/workflows/runtime';
import { clockChanged, clockSlice } from './clockSlice';
import { fleetSlice } from './fleetSlice';
import { hostViewSlice } from './hostViewSlice';
import { launchSlice, storeCleared } from './launchSlice';
import { listsSlice } from './listsSlice';
import { localApi } from './localApi';
import { enforceLock, lockSlice } from './lockSlice';
import { remoteApi } from './remoteApi';
import { type Status, statusChanged, statusSlice } from './statusSlice';

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;

const slices = combineReducers({
  local: localApi.reducer,
  remote: remoteApi.reducer,
  launch: launchSlice.reducer,
  lock: lockSlice.reducer,
  status: statusSlice.reducer,
  clock: clockSlice.reducer,
  fleet: fleetSlice.reducer,
  hostView: hostViewSlice.reducer,
  lists: listsSlice.reducer,
});

/** Clearing the store keeps only the reset's progress and the device's status. */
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

  const { database, requestScope, clients, clock } = runtime;
  const mirror = (change: Partial<Status>) =>
    store.dispatch(statusChanged(change));

  requestScope.closed.subscribe(paused => mirror({ paused }));
  clients.onRejection(rejected => mirror({ rejected }));
  clients.onServerFailures(serverFailures => mirror({ serverFailures }));
  clients.waits.nextTurn.subscribe(nextTurn => mirror({ nextTurn }));
  clients.version.subscribe(version => mirror({ version }));
  clock.lead.subscribe((serverLead = 0) =>
    store.dispatch(clockChanged({ serverLead, deviceTime: Date.now() })),
  );
  clients.onChange(connected => {
    store.dispatch(remoteApi.util.resetApiState());
    mirror({ connected });
  });
  database.onChange(topics =>
    store.dispatch(localApi.util.invalidateTags(topics)),
  );

  return store;
}
