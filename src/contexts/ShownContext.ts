import { createContext } from 'react';

/** False inside a dialog or sheet whose window is not on screen yet. */
export const ShownContext = createContext(true);
