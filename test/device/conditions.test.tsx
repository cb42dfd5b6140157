import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';
import { presence } from '../../src/services/device/presence';

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'unknown', isConnected: false }),
};
const { watchNetwork } = require('../../src/services/device/network');

test('only having no network is offline, and no outside server is asked', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
  const network = watchNetwork();
  const seen = [];
  network.subscribe(kind => seen.push(kind));
  await new Promise(setImmediate);
  expect(network.current()).toBe('other');

  for (const state of [
    { type: 'cellular', isConnected: true },
    { type: 'none', isConnected: false },
    { type: 'wifi', isConnected: true, isInternetReachable: false },
    { type: 'vpn', isConnected: true },
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }

  expect(seen).toEqual(['cellular', 'none', 'other']);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'active'],
])('the app state %s is the presence %s', (state, expected) => {
  const listener = jest.fn();
  const unsubscribe = presence.subscribe(listener);
  const { lastCall, results } = AppState.addEventListener.mock;

  AppState.currentState = state;
  lastCall[1](state);
  unsubscribe();

  expect(presence.current()).toBe(expected);
  expect(listener).toHaveBeenCalledWith(expected);
  expect(results.at(-1).value.remove).toHaveBeenCalled();
});
