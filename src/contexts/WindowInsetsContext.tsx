import React, { createContext } from 'react';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

/** The safe area of the whole window, for what is drawn over the tab bar rather than beside it. */
export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});

export const WindowInsetsProvider: React.FC<React.PropsWithChildren> = ({
  children,
}) => (
  <WindowInsetsContext value={useSafeAreaInsets()}>
    {children}
  </WindowInsetsContext>
);
