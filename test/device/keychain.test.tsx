import fc from 'fast-check';
import { NativeModules } from 'react-native';

const items = new Map();
const bridge = {
  async setGenericPasswordForOptions(options, username, password) {
    if (!username || !password) {
      throw new Error('Android refuses an empty name or password');
    }
    items.set(options.service, { options, username, password });
    return { service: options.service };
  },
  getGenericPasswordForOptions: async ({ service }) =>
    items.get(service) ?? false,
  async resetGenericPasswordForOptions({ service }) {
    items.delete(service);
    return true;
  },
  getAllGenericPasswordServices: async () => [...items.keys()],
  getConstants: () => ({}),
};
NativeModules.RNKeychainManager = bridge;
const { keychain } = require('../../src/services/device/keychain');

afterEach(() => {
  items.clear();
  jest.restoreAllMocks();
});

test('any text comes back as written, even none', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async value => {
      await keychain.write('login', value);
      expect(await keychain.read('login')).toBe(value);
    }),
    { seed: 1, examples: [['']] },
  ));

test('an item stays on this device', async () => {
  await keychain.write('login', 'secret');

  const { options } = items.get('login');
  expect(options.accessible).toBe('AccessibleWhenUnlockedThisDeviceOnly');
  expect(options).not.toHaveProperty('cloudSync');
});

test('remove takes one item, and clear also those of an earlier install', async () => {
  items.set('leftover', { password: 'old' });
  await keychain.write('login', 'a');
  await keychain.write('token', 'b');

  await keychain.remove('token');
  expect(await keychain.read('token')).toBeUndefined();
  expect(await keychain.read('login')).toBe('a');

  await keychain.clear();
  expect(items.size).toBe(0);
});

test('a write or a clear that the keychain declines is an error', async () => {
  await keychain.write('login', 'a');
  jest.spyOn(bridge, 'setGenericPasswordForOptions').mockResolvedValue(false);
  jest.spyOn(bridge, 'resetGenericPasswordForOptions').mockResolvedValue(false);

  await expect(keychain.write('login', 'b')).rejects.toThrow('did not store');
  await expect(keychain.clear()).rejects.toThrow('did not remove');
});
