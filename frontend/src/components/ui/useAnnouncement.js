import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes the screen reader speak `message` whenever it changes to a non-empty string. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}

/** Announces the text of an `aria-live` element on iOS, which has no live regions. */
export function useLiveRegionFallback(message) {
  useAnnouncement(Platform.OS === 'ios' ? message : null);
}
