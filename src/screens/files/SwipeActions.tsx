import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '../../components/controls/IconButton';
import { usePalette } from '../../theme/PaletteProvider';

/** Shared by the rows of a list, of which only one stays open. */
export type OpenRowRef = RefObject<{ close(): void } | null>;

interface ActionHandlers {
  onShare(): void;
  onDelete(): void;
}

interface SwipeActionsProps extends ActionHandlers {
  openRowRef: OpenRowRef;
  children(isRevealed: boolean): ReactNode;
}

const ACTIONS_WIDTH = 144;
const MIN_SWIPE_DISTANCE = 10;
// A released row counts as having moved on for this long.
const FLING_SECONDS = 0.05;
const SLIDE_TIMING = { duration: 160 };

function ActionButtons({
  onClose,
  onShare,
  onDelete,
}: ActionHandlers & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const actions = [
    { label: t('common.share'), icon: Share2, fill: palette.accentFill, onPress: onShare },
    { label: t('common.delete'), icon: Trash, fill: palette.dangerFill, onPress: onDelete },
  ];

  return (
    <View style={styles.actions}>
      {actions.map(({ label, icon, fill, onPress }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          color="onFill"
          style={[styles.action, { backgroundColor: fill }]}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </View>
  );
}

/**
 * Reveals Share and Delete when `children` is swiped to the left. Gesture Handler's Swipeable makes
 * a row take half as long again to mount.
 */
export function SwipeActions({ openRowRef, children, ...handlers }: SwipeActionsProps): ReactNode {
  // Covered buttons stay unmounted, so that a screen reader does not stop on them.
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const slideClosed = useCallback(() => {
    'worklet';
    offset.set(
      withTiming(0, SLIDE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(setIsRevealed, false);
      }),
    );
  }, [offset]);

  useEffect(() => {
    if (!isRevealed) return undefined;
    const row = { close: slideClosed };
    openRowRef.current?.close();
    openRowRef.current = row;
    return () => {
      if (openRowRef.current === row) openRowRef.current = null;
    };
  }, [isRevealed, openRowRef, slideClosed]);

  const gesture = Gesture.Pan()
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onStart(() => scheduleOnRN(setIsRevealed, true))
    .onChange(({ changeX }) => offset.set(clamp(offset.get() + changeX, -ACTIONS_WIDTH, 0)))
    .onEnd(({ velocityX }) => {
      const isOpen = offset.get() + FLING_SECONDS * velocityX < -ACTIONS_WIDTH / 2;
      if (isOpen) offset.set(withTiming(-ACTIONS_WIDTH, SLIDE_TIMING));
      else slideClosed();
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {isRevealed && <ActionButtons {...handlers} onClose={slideClosed} />}
        <Animated.View style={slideStyle}>
          {children(isRevealed)}
          {isRevealed && (
            <Pressable
              aria-hidden
              focusable={false}
              onPress={() => slideClosed()}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTIONS_WIDTH,
    flexDirection: 'row',
  },
  action: { flex: 1, marginLeft: 8, borderRadius: 12 },
});
