import { createStore } from '../../src/store/createStore';
import { fleetChanged } from '../../src/store/fleetSlice';
import { followDevice } from '../../src/store/followDevice';
import { launch } from '../../src/store/launchSlice';
import { localApi } from '../../src/store/localApi';
import { promptOwner } from '../../src/store/lockSlice';
import { preferencesApi } from '../../src/store/preferencesApi';
import { fromManager, remoteApi } from '../../src/store/remoteApi';
import { cleanUp } from '../support/cleanUp';
import { startConnected } from '../support/harness';

const { endpoints } = remoteApi.injectEndpoints({
  endpoints: build => ({
    probe: build.query({ queryFn: fromManager(manager => manager.version()) }),
  }),
});

const unlock = () =>
  promptOwner({ title: '', cancelLabel: '', allowPasscode: false });

async function launchLocked() {
  const app = await startConnected({ fleetSize: 3, alerts: 0, findings: 0 });
  await app.controls.sql('UPDATE preferences SET biometric_lock = 1');
  const store = createStore(app.runtime);
  followDevice(store, app.device);
  cleanUp(() => store.dispatch(localApi.util.resetApiState()));
  const initial = store.getState();
  await store.dispatch(launch({ reset: false }));
  await store.dispatch(preferencesApi.endpoints.preferences.initiate());
  return { ...app, store, initial };
}

test('the request scope is closed as soon as the preferences are known, and whenever the app is away', async () => {
  const { runtime, controls, device, store } = await launchLocked();
  const closed = runtime.requestScope.closed.current;
  expect(closed()).toBe(true);

  jest.spyOn(device.biometrics, 'prompt').mockRejectedValueOnce(new Error());
  await store.dispatch(unlock());
  expect(closed()).toBe(true);
  await store.dispatch(unlock());
  expect(closed()).toBe(false);

  const changes = [];
  runtime.requestScope.closed.subscribe(now => changes.push(now));
  controls.leaveFor(1000);
  controls.leaveFor(60_000);
  expect(changes).toEqual([true, false, true]);
});

test('a reset leaves nothing in the store', async () => {
  const { store, initial } = await launchLocked();
  await store.dispatch(unlock());
  await store.dispatch(endpoints.probe.initiate()).unwrap();
  store.dispatch(fleetChanged({ hosts: [{ name: 'web-1' }] }));

  await store.dispatch(launch({ reset: true }));
  expect(store.getState()).toEqual({
    ...initial,
    clock: { deviceTime: expect.any(Number), serverLead: 0 },
    launch: { stage: 'started' },
  });
});
