import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '../../components/controls/IconButton';
import { usePalette } from '../../theme/PaletteProvider';

/** Shared by the rows of a list, of which only one stays open. */
export type OpenRowRef = RefObject<SwipeableMethods | null>;

interface ActionHandlers {
  onShare(): void;
  onDelete(): void;
}

interface SwipeActionsProps extends ActionHandlers {
  openRowRef: OpenRowRef;
  children(isRevealed: boolean): ReactNode;
}

const ACTIONS_WIDTH = 144;

function ActionButtons({
  swipeable,
  onShare,
  onDelete,
}: ActionHandlers & { swipeable: SwipeableMethods }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const actions = [
    { label: t('common.share'), icon: Share2, fill: palette.accentFill, onPress: onShare },
    { label: t('common.delete'), icon: Trash, fill: palette.dangerFill, onPress: onDelete },
  ];

  return actions.map(({ label, icon, fill, onPress }) => (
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
  ));
}

/** Reveals Share and Delete when `children` is swiped to the left. */
export function SwipeActions({ openRowRef, children, ...handlers }: SwipeActionsProps): ReactNode {
  // Covered buttons stay unmounted, so that a screen reader does not stop on them.
  const [isRevealed, setIsRevealed] = useState(false);
  const rowRef = useRef<SwipeableMethods>(null);

  function revealActions(): void {
    if (!isRevealed && openRowRef.current !== rowRef.current) openRowRef.current?.close();
    openRowRef.current = rowRef.current;
    setIsRevealed(true);
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={(_progress, _translation, swipeable) => (
        <View style={styles.actions}>
          {isRevealed && <ActionButtons swipeable={swipeable} {...handlers} />}
        </View>
      )}
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={() => setIsRevealed(false)}
    >
      {children(isRevealed)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', width: ACTIONS_WIDTH },
  action: { flex: 1, marginLeft: 8, borderRadius: 12 },
});
