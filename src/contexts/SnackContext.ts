import { createContext, useContext } from 'react';

/** A short message at the foot of the screen, which leaves by itself. */
export interface Snack {
  text: string;
  action?: { label: string; onPress(): void };
}

export const SnackContext = createContext<(snack: Snack) => void>(() => {});

export const useSnack = () => useContext(SnackContext);
