import React from 'react';
import AppText from '../../components/ui/AppText';

/** Quiet words that explain a setting. */
const Note: React.FC<{ children: string }> = ({ children }) => (
  <AppText kind="detail" tone="muted">
    {children}
  </AppText>
);

export default Note;
