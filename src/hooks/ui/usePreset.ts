import { useState } from 'react';

/**
 * State that starts from a route's preset, and is replaced each time that another arrives. Every
 * arrival is a new object, even when it asks for the same filters as the last.
 */
export function usePresetState<Preset, State>(
  preset: Preset | undefined,
  stateFor: (preset: Preset | undefined, previous?: State) => State,
) {
  const [state, setState] = useState(() => stateFor(preset));
  const [applied, setApplied] = useState(preset);
  if (preset && preset !== applied) {
    setApplied(preset);
    setState(stateFor(preset, state));
  }
  return [state, setState] as const;
}
