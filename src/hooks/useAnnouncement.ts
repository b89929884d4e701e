import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsAppCovered } from './useIsAppCovered';

/** Has a screen reader speak `message` whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isAppCovered = useIsAppCovered();
  useEffect(() => {
    if (message && !isAppCovered) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isAppCovered]);
}
