import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../records/records';
import { GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { TEXT_STYLES } from '../../theme/typography';

interface TitleFieldProps {
  ref: Ref<TextInput>;
  title: string;
  onChange(title: string): void;
  onSubmit(): void;
}

/** A title wraps but has no line breaks, and `maxLength` can cut a pasted emoji in half. */
function cleanTitle(text: string): string {
  return text.replace(/[\r\n]+/g, ' ').replace(/[\ud800-\udbff]$/, '');
}

export function TitleField({ ref, title, onChange, onSubmit }: TitleFieldProps): ReactNode {
  const palette = usePalette();
  const { t } = useTranslation();
  return (
    <TextInput
      ref={ref}
      aria-label={t('editor.titleLabel')}
      placeholder={t('editor.titleLabel')}
      placeholderTextColor={palette.secondaryText}
      disableFullscreenUI
      value={title}
      maxLength={MAX_TITLE_LENGTH}
      multiline
      // Blurring would close the Android keyboard before the body takes the focus.
      submitBehavior="submit"
      // The older prop, which is the only one that react-native-web reads.
      blurOnSubmit
      enterKeyHint="next"
      onChangeText={(text) => onChange(cleanTitle(text))}
      onSubmitEditing={onSubmit}
      style={[styles.input, { color: palette.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.editorTitle,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 100,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    // The caret shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
