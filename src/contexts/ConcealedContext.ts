import { createContext } from 'react';

/** True while the lock hides the content. Sheets and dialogs have their own windows, so they must hide themselves. */
export const ConcealedContext = createContext(false);
