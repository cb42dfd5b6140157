import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStoreDispatch, useStoreState } from '../../hooks/query/useApp';
import { type HostView, hostViewChanged } from '../../store/hostViewSlice';

/** A window this tall has room for the summary and a tab's content together. */
const ROOM_FOR_BOTH_FROM = 960;

/** The detail's tab, inventory kind, searches and summary. They start as the last host's were left. */
export function useHostView() {
  const dispatch = useStoreDispatch();
  const [view, setView] = useState(useStoreState(state => state.hostView));
  const roomy = useSafeAreaFrame().height >= ROOM_FOR_BOTH_FROM;

  function change(changes: Partial<HostView>) {
    const next = { ...view, ...changes };
    setView(next);
    dispatch(hostViewChanged(next));
  }
  return {
    view,
    change,
    /** Also folds the summary, so that what was chosen, or its error, is in view. */
    show: (changes: Partial<HostView>) =>
      change({ ...changes, summary: roomy ? 'brief' : 'line' }),
  };
}
