import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` with a phone's screen reader. A browser uses the caller's `role="alert"`. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
