import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import type { DiffPassage } from '../../../notes/diffTexts';
import { usePalette } from '../../../theme/PaletteProvider';

const SEGMENT_COLORS = { unchanged: 'text', added: 'success', removed: 'danger' } as const;

/** Removed words are struck through and added ones highlighted, so colour is not the only sign. */
export function PassageText({ passage }: { passage: DiffPassage }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const spokenText = passage
    .map(({ kind, text }) => (kind === 'unchanged' ? text : t(`versions.${kind}`, { text })))
    .join(', ');
  return (
    <View accessible role="group" aria-label={spokenText}>
      <AppText variant="menuItem" selectable>
        {passage.map(({ kind, text }, index) => (
          <AppText
            key={index}
            variant="menuItem"
            color={SEGMENT_COLORS[kind]}
            style={[
              kind === 'removed' && styles.removed,
              kind === 'added' && { backgroundColor: palette.successTint },
            ]}
          >
            {text}
          </AppText>
        ))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  removed: { textDecorationLine: 'line-through' },
});
