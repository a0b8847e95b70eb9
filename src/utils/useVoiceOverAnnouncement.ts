import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

export function announceToVoiceOver(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
  }
}

/** Announces `message` when it appears or changes. It complements `aria-live`, which iOS ignores. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      announceToVoiceOver(message);
    }
  }, [message]);
}
