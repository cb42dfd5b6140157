import { createContext, useContext } from 'react';
import type { Runtime } from '../services/workflows/runtime';

export const RuntimeContext = createContext<Runtime | undefined>(undefined);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside <App>.');
  }
  return runtime;
}
