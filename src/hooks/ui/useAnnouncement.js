import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to the screen reader each time it changes. */
export const useAnnouncement = text =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
