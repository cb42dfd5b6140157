import { AppState } from 'react-native';
import type { Presence, Watched } from '../../types/device';

const presenceOf = (state: string): Presence =>
  state === 'background' || state === 'inactive' ? state : 'active';

export const presence: Watched<Presence> = {
  current: () => presenceOf(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(presenceOf(state)),
    );
    return () => subscription.remove();
  },
};
