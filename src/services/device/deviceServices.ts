import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import type { DeviceServices } from '../../types/device';
import { biometrics } from './biometrics';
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
  copyText: text => Clipboard.setString(text),
  openSystemSettings: () => Linking.openSettings(),
});
