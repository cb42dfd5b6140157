import React, { createContext } from 'react';

/** A notice about the whole app. Every page shows it, and so does a sheet that can cover the page. */
export const AppNoticeContext = createContext<React.ReactNode>(null);
