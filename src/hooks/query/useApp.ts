import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { type Capabilities, capabilitiesOf } from '../../rules/versions';
import type { Runtime } from '../../services/workflows/runtime';
import type { AppState, AppStore } from '../../store/createStore';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside <App>.');
  }
  return runtime;
}

export const useStoreState = useSelector.withTypes<AppState>();
export const useStoreDispatch = useDispatch.withTypes<AppStore['dispatch']>();

export const useCapabilities = (): Capabilities =>
  useStoreState(({ status }) => capabilitiesOf(status.version));
