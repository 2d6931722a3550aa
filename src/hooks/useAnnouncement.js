import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Queued, because VoiceOver would otherwise cut it short to read a new screen or a focused field. */
export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Has the screen reader speak each new truthy `message`. Neither platform announces the role `alert`, and iOS has no `aria-live`. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
