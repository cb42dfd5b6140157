import React, { createContext } from 'react';

/** A notice about the whole app. Every page makes room for it. */
export const AppNoticeContext = createContext<React.ReactNode>(null);
