import { Linking } from 'react-native';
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
  copyText,
  openSystemSettings: () => Linking.openSettings(),
});
