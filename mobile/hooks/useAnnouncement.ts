import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` aloud on a phone whenever it changes. On web, use an `aria-live` region as well. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
