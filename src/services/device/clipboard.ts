import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

/** Android drops a clip that nears 1 MB, and the library does not report it. */
const MOST_ON_ANDROID = 250_000;

export function copyText(text: string): boolean {
  if (Platform.OS === 'android' && text.length > MOST_ON_ANDROID) {
    return false;
  }
  Clipboard.setString(text);
  return true;
}
