import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useSetting } from '../../hooks/settingsData';
import { usePalette } from '../../theme/PaletteProvider';
import type { EditorAppearance } from '../../webview/editor/messages';

export function useEditorAppearance(): EditorAppearance {
  const palette = usePalette();
  const editorFontSize = useSetting('editorFontSize');
  const { fontScale } = useWindowDimensions();
  const { t, i18n } = useTranslation();
  return useMemo(
    () => ({
      fontSizePixels: editorFontSize * fontScale,
      colorScheme: palette.isDark ? 'dark' : 'light',
      colors: {
        background: palette.page,
        text: palette.text,
        placeholder: palette.secondaryText,
        accent: palette.accent,
      },
      label: t('editor.bodyLabel'),
      placeholder: t('editor.bodyPlaceholder'),
      languageTag: i18n.language,
    }),
    [editorFontSize, fontScale, palette, t, i18n.language],
  );
}
