import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type RefObject, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '../../components/controls/IconButton';
import { usePalette } from '../../theme/PaletteProvider';

/** Shared by the rows of a list, of which only one stays open. */
export type OpenRowRef = RefObject<SwipeableMethods | null>;

interface SwipeActionsProps {
  openRowRef: OpenRowRef;
  onShare(): void;
  onDelete(): void;
  children(isRevealed: boolean): ReactNode;
}

const ACTION_WIDTH = 72;

/** Reveals Share and Delete when `children` is swiped to the left. */
export function SwipeActions({
  openRowRef,
  onShare,
  onDelete,
  children,
}: SwipeActionsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  // Covered buttons stay unmounted, so that a screen reader does not stop on them.
  const [isRevealed, setIsRevealed] = useState(false);
  const rowRef = useRef<SwipeableMethods>(null);
  const actions = [
    { label: t('common.share'), icon: Share2, fill: palette.accentFill, onPress: onShare },
    { label: t('common.delete'), icon: Trash, fill: palette.dangerFill, onPress: onDelete },
  ];

  function revealActions(): void {
    if (!isRevealed && openRowRef.current !== rowRef.current) openRowRef.current?.close();
    openRowRef.current = rowRef.current;
    setIsRevealed(true);
  }

  function renderActions(swipeable: SwipeableMethods): ReactNode {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isRevealed &&
          actions.map(({ label, icon, fill, onPress }) => (
            <IconButton
              key={label}
              icon={icon}
              label={label}
              color="onFill"
              style={[styles.action, { backgroundColor: fill }]}
              onPress={() => {
                swipeable.close();
                onPress();
              }}
            />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => renderActions(swipeable)}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, marginLeft: 8, borderRadius: 12 },
});
