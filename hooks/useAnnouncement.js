import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a tablet's screen reader say `text`. In a browser the role of alert does that instead. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
