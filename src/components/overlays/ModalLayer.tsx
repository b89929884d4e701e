import { useDeferredValue, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastController } from '../../hooks/toasts';
import { useBackAction } from '../../hooks/useBackAction';
import { usePalette } from '../../theme/PaletteProvider';
import { useGuardedPress } from '../controls/PressGuard';
import { KeyboardAvoidingLayer } from './KeyboardAvoidingLayer';
import { OverlayPortal } from './OverlayHost';
import { SlideIn } from './SlideIn';

export interface DismissalProps {
  /** Without it, neither a tap outside nor the back action does anything. */
  onClose?(): void;
  /** A tap outside does nothing, because it would discard what the user has entered. */
  hasUserInput?: boolean;
}

interface ModalLayerProps extends DismissalProps {
  /** The accessible name. */
  label: string;
  position: 'bottom' | 'center';
  panelStyle: StyleProp<ViewStyle>;
  /** How far the panel has been moved down, towards its dismissal. */
  dismissalOffset?: SharedValue<number>;
  children: ReactNode;
}

const SLIDE_DISTANCES = { bottom: 48, center: 12 };
const TOP_MARGIN = 16;
const SCRIM_FADE_DISTANCE = 500;

/** Mounts `children` in a later render, which React splits into time slices. */
function DeferredMount({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

/** What sheets and dialogs share: the scrim, dismissal and keyboard avoidance. */
export function ModalLayer({
  label,
  position,
  panelStyle,
  onClose,
  hasUserInput = false,
  dismissalOffset,
  children,
}: ModalLayerProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { dismissToast } = useToastController();
  const safeAreaStyle = {
    paddingTop: insets.top + TOP_MARGIN,
    marginLeft: insets.left,
    marginRight: insets.right,
    // A sheet extends behind the system's bottom bar, and pads its own content.
    marginBottom: position === 'center' ? insets.bottom : 0,
  };

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dismissalOffset?.get() ?? 0 }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (dismissalOffset?.get() ?? 0) / SCRIM_FADE_DISTANCE),
  }));

  useBackAction(() => onClose?.());
  // Runs before the portal mounts `children`, so an autofocused field keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // A toast would cover the panel, and its action could open a screen behind the panel.
  useLayoutEffect(() => dismissToast(), [dismissToast]);

  const handleScrimPress = useGuardedPress(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (!hasUserInput) onClose?.();
  });

  return (
    <OverlayPortal>
      <SlideIn distance={0} aria-hidden style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.scrim, scrimStyle]}>
          <Pressable
            tabIndex={-1}
            onPress={handleScrimPress}
            style={[styles.scrim, { backgroundColor: palette.scrim }]}
          />
        </Animated.View>
      </SlideIn>
      {/* The scrim alone answers the tap and blocks the next one. */}
      <DeferredMount>
        <KeyboardAvoidingLayer style={styles.layer}>
          <Animated.View
            pointerEvents="box-none"
            style={[styles.layer, styles[position], safeAreaStyle, offsetStyle]}
          >
            <SlideIn
              distance={SLIDE_DISTANCES[position]}
              role="dialog"
              aria-modal
              aria-label={label}
              onAccessibilityEscape={onClose}
              style={[styles.panel, { backgroundColor: palette.surface }, panelStyle]}
            >
              {children}
            </SlideIn>
          </Animated.View>
        </KeyboardAvoidingLayer>
      </DeferredMount>
    </OverlayPortal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  layer: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', padding: 24 },
  panel: { flexShrink: 1, width: '100%', alignSelf: 'center' },
});
