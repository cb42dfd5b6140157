import { useIsFocused } from '@react-navigation/native';
import { useStoreState } from './useApp';

/** Whether the user is looking at this screen and a request could be sent. */
export function useCanFetch(): boolean {
  const focused = useIsFocused();
  const able = useStoreState(
    ({ status }) =>
      status.connected &&
      !status.paused &&
      status.network !== 'none' &&
      status.presence !== 'background',
  );
  return focused && able;
}
