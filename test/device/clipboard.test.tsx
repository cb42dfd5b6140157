import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';
import { copyText } from '../../src/services/device/clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

test.each([
  ['ios', 1_000_000, true],
  ['android', 250_000, true],
  ['android', 1_000_000, false],
])('on %s, copying %d characters gives %s', (system, length, copied) => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', system);
  expect(copyText('x'.repeat(length))).toBe(copied);
  expect(Clipboard.setString).toHaveBeenCalledTimes(copied ? 1 : 0);
});
