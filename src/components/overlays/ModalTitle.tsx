import { useEffect, useRef, type ComponentProps, type ReactNode } from 'react';
import type { Text } from 'react-native';

import { useDevice } from '../../hooks/services';
import { AppText } from '../display/AppText';
import { SLIDE_DURATION_MS } from './SlideIn';

/** Takes the screen reader's focus, which would otherwise stay on the covered screen. */
export function ModalTitle(textProps: Omit<ComponentProps<typeof AppText>, 'ref'>): ReactNode {
  const device = useDevice();
  const textRef = useRef<Text>(null);

  useEffect(() => {
    // A view cannot take the focus until it is mounted natively and visible.
    const timer = setTimeout(() => {
      if (textRef.current) device.focusForScreenReader(textRef.current);
    }, SLIDE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [device]);

  return <AppText {...textProps} ref={textRef} role="heading" />;
}
