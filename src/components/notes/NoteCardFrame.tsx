import { createContext, memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStableCallback } from '../../hooks/useStableCallback';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { CheckboxIndicator } from '../controls/CheckboxIndicator';
import { RowMenuButton } from '../controls/RowMenuButton';
import { Touchable } from '../controls/Touchable';
import { Card } from '../layout/Card';

interface CardControlsProps {
  /** Makes the card a checkbox, without a menu. */
  isSelected?: boolean;
  isOpen?: boolean;
  onPress(): void;
  onOpenMenu?(): void;
}

const ContentContext = createContext<ReactNode>(null);

function CardContent(): ReactNode {
  return use(ContentContext);
}

const CardControls = memo(function CardControls({
  isSelected,
  isOpen,
  onPress,
  onOpenMenu,
}: CardControlsProps): ReactNode {
  const palette = usePalette();
  const isSelectable = isSelected !== undefined;
  return (
    <Card
      role="article"
      style={[styles.card, (isSelected || isOpen) && { borderColor: palette.accent }]}
    >
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        accessibilityState={{ selected: isOpen }}
        onPress={onPress}
        onLongPress={isSelectable ? undefined : onOpenMenu}
        style={styles.content}
      >
        <CardContent />
      </Touchable>
      <View style={styles.corner}>
        {isSelectable ? (
          <CheckboxIndicator isChecked={isSelected} />
        ) : (
          onOpenMenu && <RowMenuButton onPress={onOpenMenu} />
        )}
      </View>
    </Card>
  );
});

/**
 * Each keystroke of a search puts another note into every card. `children` go through a context so
 * that only they render again, and not the controls around them.
 */
export function NoteCardFrame({
  isSelected,
  isOpen,
  onPress,
  onOpenMenu,
  children,
}: CardControlsProps & { children: ReactNode }): ReactNode {
  const handlePress = useStableCallback(onPress);
  const handleMenuPress = useStableCallback(() => onOpenMenu?.());
  return (
    <ContentContext value={children}>
      <CardControls
        isSelected={isSelected}
        onPress={handlePress}
        isOpen={isOpen}
        onOpenMenu={onOpenMenu && handleMenuPress}
      />
    </ContentContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { gap: 2, paddingVertical: 12, paddingLeft: 16, paddingRight: MIN_TARGET_SIZE },
  corner: {
    position: 'absolute',
    top: 1,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
