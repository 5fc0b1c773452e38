import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes a screen reader speak `message` when it appears or changes. iOS ignores `aria-live`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
