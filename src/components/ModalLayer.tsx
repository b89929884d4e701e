import { useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackAction } from '../hooks/useBackAction';
import { usePalette } from '../theme/PaletteProvider';
import { OverlayPortal } from './OverlayHost';
import { SlideIn } from './SlideIn';

interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  position: 'bottom' | 'center';
  panelStyle: StyleProp<ViewStyle>;
  onClose(): void;
  children: ReactNode;
}

const SLIDE_DISTANCES = { bottom: 48, center: 12 };
const TOP_MARGIN = 16;

/** What sheets and dialogs share: the scrim, dismissal and keyboard avoidance. */
export function ModalLayer({
  label,
  position,
  panelStyle,
  onClose,
  children,
}: ModalLayerProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useBackAction(onClose);
  // Runs before the portal mounts `children`, so an autofocused field keeps its keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <OverlayPortal>
      <SlideIn distance={0} aria-hidden style={StyleSheet.absoluteFill}>
        <Pressable
          tabIndex={-1}
          onPress={onClose}
          style={[styles.scrim, { backgroundColor: palette.scrim }]}
        />
      </SlideIn>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={[styles.layer, styles[position], { paddingTop: insets.top + TOP_MARGIN }]}>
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
        </View>
      </KeyboardAvoidingView>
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
