import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { useToastClearance } from '../../hooks/toasts';
import { SHADOWS } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';

interface NewNoteButtonProps {
  isHidden: boolean;
  onPress(): void;
}

const DIAMETER = 56;
const MARGIN = 20;
export const NEW_NOTE_BUTTON_CLEARANCE = DIAMETER + MARGIN;

export function NewNoteButton({ isHidden, onPress }: NewNoteButtonProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  useToastClearance(isHidden ? 0 : NEW_NOTE_BUTTON_CLEARANCE);

  if (isHidden) return null;
  return (
    <IconButton
      icon={Plus}
      size={28}
      color="onFill"
      label={t('notes.newNote')}
      onPress={onPress}
      style={[styles.button, { backgroundColor: palette.accentFill }]}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    boxShadow: SHADOWS.floating,
  },
});
