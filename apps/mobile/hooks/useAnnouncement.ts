import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `text` when it appears or changes. Only Android implements `aria-live`. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || text === null) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
