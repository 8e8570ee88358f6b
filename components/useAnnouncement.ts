import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to VoiceOver and TalkBack when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
