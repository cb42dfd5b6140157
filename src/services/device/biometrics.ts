import { Platform } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import { isPasscodeAuthAvailable } from 'react-native-keychain';
import type { Biometrics, BiometricState } from '../../types/device';

/** The library gives a reason only as text: a constant's name on Android, a printed LAError on iOS. */
function stateFrom(reason = ''): BiometricState {
  // LAError -5 is passcodeNotSet, -6 biometryNotAvailable, -7 biometryNotEnrolled and -8 biometryLockout.
  if (/NONE_ENROLLED|Code=-[57]\b/.test(reason)) {
    return 'notEnrolled';
  }
  if (/Code=-6\b/.test(reason)) {
    return 'refused';
  }
  return /Code=-8\b/.test(reason) ? 'lockedOut' : 'unsupported';
}

/**
 * Android reports a lockout in the user's language and without a code. So there, any error counts as
 * one unless it is plainly an interruption: the cost of a wrong guess is an early offer of the passcode.
 */
function isLockout(error: unknown): boolean {
  return Platform.OS === 'android'
    ? !/cancel|timed? ?out|error displaying/i.test(String(error))
    : stateFrom(String(error)) === 'lockedOut';
}

export const biometrics: Biometrics = {
  async state() {
    const sensor = await new ReactNativeBiometrics().isSensorAvailable();
    return sensor.available ? 'ready' : stateFrom(sensor.error);
  },

  hasPasscode: isPasscodeAuthAvailable,

  async prompt({ title, cancelLabel, allowPasscode }) {
    try {
      const { success } = await new ReactNativeBiometrics({
        allowDeviceCredentials: allowPasscode,
      }).simplePrompt({ promptMessage: title, cancelButtonText: cancelLabel });
      return success ? 'passed' : 'failed';
    } catch (error) {
      return isLockout(error) ? 'lockedOut' : 'failed';
    }
  },
};
