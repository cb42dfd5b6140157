import { NativeModules, Platform } from 'react-native';

jest.mock('react-native-keychain', () => ({}));

const bridge = { isSensorAvailable: jest.fn(), simplePrompt: jest.fn() };
NativeModules.ReactNativeBiometrics = bridge;
const { biometrics } = require('../../src/services/device/biometrics');

const laError = code =>
  `Error Domain=com.apple.LocalAuthentication Code=${code} "(null)"`;
const prompt = (allowPasscode = false) =>
  biometrics.prompt({ title: 'Unlock', cancelLabel: 'Not now', allowPasscode });

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ available: true }, 'ready'],
  [{ error: 'BIOMETRIC_ERROR_NONE_ENROLLED' }, 'notEnrolled'],
  [{ error: 'BIOMETRIC_ERROR_NO_HARDWARE' }, 'unsupported'],
  [{ error: laError(-5) }, 'notEnrolled'],
  [{ error: laError(-6) }, 'refused'],
  [{ error: laError(-7) }, 'notEnrolled'],
  [{ error: laError(-8) }, 'lockedOut'],
  [{ error: laError(-80) }, 'unsupported'],
  [{}, 'unsupported'],
])('the sensor answer %j means %s', async (answer, state) => {
  bridge.isSensorAvailable.mockResolvedValue({ available: false, ...answer });

  expect(await biometrics.state()).toBe(state);
  expect(bridge.isSensorAvailable).toHaveBeenLastCalledWith({
    allowDeviceCredentials: false,
  });
});

test.each([true, false])('a prompt with allowPasscode %s', async allowed => {
  bridge.simplePrompt.mockResolvedValue({ success: true });

  expect(await prompt(allowed)).toBe('passed');
  expect(bridge.simplePrompt.mock.lastCall[0]).toMatchObject({
    allowDeviceCredentials: allowed,
    promptMessage: 'Unlock',
    cancelButtonText: 'Not now',
  });
});

test('a dismissed prompt has failed', async () => {
  bridge.simplePrompt.mockResolvedValue({ success: false });
  expect(await prompt()).toBe('failed');
});

test.each([
  ['ios', laError(-1), 'failed'],
  ['ios', laError(-8), 'lockedOut'],
  ['android', 'Too many attempts. Try again later.', 'lockedOut'],
  ['android', 'Zu viele Versuche.', 'lockedOut'],
  ['android', 'Fingerprint operation canceled.', 'failed'],
  ['android', 'Error displaying local biometric prompt: null', 'failed'],
])('on %s the error %j means %s', async (os, message, outcome) => {
  jest.replaceProperty(Platform, 'OS', os);
  bridge.simplePrompt.mockRejectedValue(new Error(message));

  expect(await prompt()).toBe(outcome);
});
