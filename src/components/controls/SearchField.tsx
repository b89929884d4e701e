import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../display/Icon';
import { IconButton } from './IconButton';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { TEXT_STYLES } from '../../theme/typography';

interface SearchFieldProps {
  label: string;
  /** Without it the field holds its own text, as it must if a portal would delay this prop. */
  query?: string;
  defaultValue?: string;
  autoFocus?: boolean;
  onChange(query: string): void;
  onFocusChange?(isFocused: boolean): void;
}

/** Fills the width of its row. */
export function SearchField({
  label,
  query,
  defaultValue = '',
  autoFocus,
  onChange,
  onFocusChange,
}: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const [ownText, setOwnText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);
  const text = query ?? ownText;
  const borderColor = isFocused ? palette.accent : palette.border;

  function changeText(newText: string): void {
    setOwnText(newText);
    onChange(newText);
  }

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <View style={styles.field}>
      <View style={[styles.frame, { backgroundColor: palette.surface, borderColor }]}>
        <Icon icon={Search} size={18} color="secondaryText" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoFocus={autoFocus}
        placeholderTextColor={palette.secondaryText}
        disableFullscreenUI
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={changeText}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.input, { color: palette.text }]}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="secondaryText"
          label={t('notes.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // Drawn behind the input and slightly smaller, so that the input keeps the full target size.
  frame: {
    position: 'absolute',
    top: 2,
    right: 0,
    bottom: 2,
    left: 0,
    justifyContent: 'center',
    paddingLeft: 12,
    borderRadius: 999,
    borderWidth: 1,
  },
  input: {
    ...TEXT_STYLES.field,
    flex: 1,
    zIndex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingLeft: 40,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
