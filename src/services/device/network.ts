import NetInfo from '@react-native-community/netinfo';
import type { NetworkKind, Settable } from '../../types/device';
import { watched } from '../../utils/watched';

// `isConnected` will not do: on Android it is false for an `unknown` type, as at every launch.
const kindOf = (type: string): NetworkKind =>
  type === 'none' || type === 'cellular' ? type : 'other';

export function watchNetwork(): Settable<NetworkKind> {
  // Left alone, netinfo asks a Google server whether the internet can be reached.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const network = watched<NetworkKind>('other');
  NetInfo.addEventListener(({ type }) => network.set(kindOf(type)));
  return network;
}
