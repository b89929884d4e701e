import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getNoteTitle } from '../../notes/getNoteTitle';
import { getNotePreview } from '../../notes/search/getNotePreview';
import type { Note } from '../../records/records';
import { STRIPE_COLORS } from '../../theme/palette';
import { AppText } from '../display/AppText';
import { HighlightedText } from '../display/HighlightedText';
import { Icon } from '../display/Icon';
import { NoteCardFrame } from './NoteCardFrame';

interface NoteSummaryCardProps {
  note: Note;
  /** The last line, such as the date. */
  caption: string;
  /** Folded search terms to highlight. */
  terms?: string[];
  /** Makes the card a checkbox, without a menu. */
  isSelected?: boolean;
  /** The note is open in the editor beside the list. */
  isOpen?: boolean;
  onPress(noteId: string): void;
  onOpenMenu?(noteId: string): void;
}

// Text beyond the one visible line would still be searched and laid out.
const NARROW_CHARACTER_WIDTH = 5;

export const NoteSummaryCard = memo(function NoteSummaryCard({
  note,
  caption,
  terms = [],
  isSelected,
  isOpen,
  onPress,
  onOpenMenu,
}: NoteSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const title = getNoteTitle(note);
  const { width } = useWindowDimensions();
  const preview = getNotePreview(note, terms, Math.ceil(width / NARROW_CHARACTER_WIDTH));
  const stripeColor = note.colorIndex === null ? undefined : STRIPE_COLORS[note.colorIndex];

  return (
    <NoteCardFrame
      isSelected={isSelected}
      onPress={() => onPress(note.id)}
      isOpen={isOpen}
      onOpenMenu={onOpenMenu && (() => onOpenMenu(note.id))}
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
    </NoteCardFrame>
  );
});

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  caption: { marginTop: 4 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
});
