import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOptionColors } from '../../theme/palette';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  text: string;
  /** `text` is a prompt, not a choice. */
  isPlaceholder?: boolean;
  onPress(): void;
}

/** A labelled form field that shows the current choice. Its owner opens the list of options. */
export function SelectField({ label, text, isPlaceholder, onPress }: SelectFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => onPress()}
        style={[styles.button, getOptionColors(palette, false)]}
      >
        <AppText
          variant="field"
          color={isPlaceholder ? 'secondaryText' : 'text'}
          style={styles.text}
        >
          {text}
        </AppText>
        <Icon icon={ChevronDown} size={20} color="secondaryText" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 8,
    borderWidth: 1,
  },
  text: { flex: 1 },
});
