import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { WIDE_FROM } from '../../styles/tokens';

/** Whether there is room for navigation at the side, and for a list beside its detail. */
export const useWide = (): boolean => useSafeAreaFrame().width >= WIDE_FROM;
