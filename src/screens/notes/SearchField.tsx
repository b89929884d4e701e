import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../components/display/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { TEXT_STYLES } from '../../theme/typography';
import type { SearchStore } from './useNoteSearch';

interface SearchFieldProps {
  search: SearchStore;
  onChange(query: string): void;
}

export function SearchField({ search, onChange }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  const { query, isFocused } = useSyncExternalStore(search.subscribe, search.getState);
  const borderColor = isFocused ? palette.accent : palette.border;

  return (
    <View style={styles.field}>
      <View style={[styles.frame, { backgroundColor: palette.surface, borderColor }]}>
        <Icon icon={Search} size={18} color="secondaryText" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={t('notes.search')}
        placeholder={t('notes.search')}
        placeholderTextColor={palette.secondaryText}
        disableFullscreenUI
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        onFocus={() => search.updateState({ isFocused: true })}
        onBlur={() => search.updateState({ isFocused: false })}
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          size={18}
          color="secondaryText"
          label={t('notes.clearSearch')}
          onPress={() => onChange('')}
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
