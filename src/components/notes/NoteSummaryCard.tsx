import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getNoteTitle } from '../../notes/getNoteTitle';
import { getNotePreview } from '../../notes/search/getNotePreview';
import type { Note } from '../../records/records';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { STRIPE_COLORS } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { CheckboxIndicator } from '../controls/CheckboxIndicator';
import { HighlightedText } from '../display/HighlightedText';
import { Icon } from '../display/Icon';
import { RowMenuButton } from '../controls/RowMenuButton';
import { Touchable } from '../controls/Touchable';

interface NoteSummaryCardProps {
  note: Note;
  /** The last line, such as the date. */
  caption: string;
  /** Folded search terms to highlight. */
  terms?: string[];
  /** Makes the card a checkbox, without a menu. */
  isSelected?: boolean;
  onPress(noteId: string): void;
  onOpenMenu(noteId: string): void;
}

// Text beyond the one visible line would still be searched and laid out.
const NARROW_CHARACTER_WIDTH = 5;

export const NoteSummaryCard = memo(function NoteSummaryCard({
  note,
  caption,
  terms = [],
  isSelected,
  onPress,
  onOpenMenu,
}: NoteSummaryCardProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const title = getNoteTitle(note);
  const { width } = useWindowDimensions();
  const preview = getNotePreview(note, terms, Math.ceil(width / NARROW_CHARACTER_WIDTH));
  const isSelectable = isSelected !== undefined;
  const stripeColor = note.colorIndex === null ? undefined : STRIPE_COLORS[note.colorIndex];

  return (
    <Card role="article" style={[styles.card, isSelected && { borderColor: palette.accent }]}>
      <Touchable
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={() => onPress(note.id)}
        onLongPress={isSelectable ? undefined : () => onOpenMenu(note.id)}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <AppText variant="cardTitle" role="heading" numberOfLines={1} style={styles.title}>
            {title ? <HighlightedText text={title} terms={terms} /> : t('notes.untitled')}
          </AppText>
          {note.pinned && (
            <View role="img" aria-label={t('notes.pinned')}>
              <Icon icon={Pin} size={16} color="accent" strokeWidth={2} />
            </View>
          )}
        </View>
        <AppText color="secondaryText" numberOfLines={1}>
          {preview ? <HighlightedText text={preview} terms={terms} /> : t('notes.noText')}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.caption}>
          {caption}
        </AppText>
        {stripeColor && (
          <View
            role="img"
            aria-label={t(`notes.colorNames.${stripeColor.name}`)}
            style={[styles.stripe, { backgroundColor: stripeColor.hex }]}
          />
        )}
      </Touchable>
      <View style={styles.corner}>
        {isSelectable ? (
          <CheckboxIndicator isChecked={isSelected} />
        ) : (
          <RowMenuButton onPress={() => onOpenMenu(note.id)} />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: { gap: 2, paddingVertical: 12, paddingLeft: 16, paddingRight: MIN_TARGET_SIZE },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  caption: { marginTop: 4 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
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
