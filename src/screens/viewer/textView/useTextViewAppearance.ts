import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useSetting } from '../../../hooks/settingsData';
import { usePalette } from '../../../theme/PaletteProvider';
import type { TextViewAppearance } from '../../../webview/textView/messages';

export function useTextViewAppearance(): TextViewAppearance {
  const palette = usePalette();
  const fontSizePixels = useSetting('editorFontSize') * useWindowDimensions().fontScale;
  const { t, i18n } = useTranslation();
  return useMemo(() => {
    const { isDark, ...colors } = palette;
    return {
      fontSizePixels,
      colorScheme: isDark ? 'dark' : 'light',
      colors,
      title: t('viewer.text.title'),
      languageTag: i18n.language,
    };
  }, [fontSizePixels, palette, t, i18n.language]);
}
