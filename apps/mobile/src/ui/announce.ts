import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** For VoiceOver, which has no live regions. In a browser, the element's role does this. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
