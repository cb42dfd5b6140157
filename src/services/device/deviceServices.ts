import { Appearance, Linking } from 'react-native';
import type { DeviceServices } from '../../types/device';
import { biometrics } from './biometrics';
import { copyText } from './clipboard';
import { databaseFile } from './databaseFile';
import { keychain } from './keychain';
import { watchNetwork } from './network';
import { presence } from './presence';
import NativePrivacy from './specs/NativePrivacy';
import { transport } from './transport';

export const createDeviceServices = (): DeviceServices => ({
  transport,
  keychain,
  databaseFile,
  biometrics,
  network: watchNetwork(),
  presence,
  uptimeMs: () => NativePrivacy.uptimeMs(),
  hideInSwitcher: hidden => NativePrivacy.hideInSwitcher(hidden),
  setAppearance: appearance =>
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    ),
  copyText,
  // React Native passes the console on to logcat and to Apple's unified log.
  // eslint-disable-next-line no-console
  logError: trace => console.error(trace),
  openSystemSettings: () => Linking.openSettings(),
});
