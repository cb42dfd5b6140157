import { useContext, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { ConcealedContext } from '../../contexts/ConcealedContext';

/** Has VoiceOver say a text when it appears. Elsewhere, `aria-live` does that. */
export function useAnnouncement(text?: string): void {
  const spoken = useContext(ConcealedContext) ? undefined : text;

  useEffect(() => {
    if (spoken && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, {
        queue: true,
      });
    }
  }, [spoken]);
}
