import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { usePalette } from '../../theme/PaletteProvider';
import { PageControls } from './navigation/PageControls';
import type { Reader } from './useReader';
import type { ReaderNavigation } from './useReaderNavigation';
import type { ViewerSheetName } from './ViewerSheet';

interface ViewerFooterProps {
  reader: Reader;
  navigation: ReaderNavigation;
  onOpenSheet(name: ViewerSheetName): void;
}

// Four labels share one row, as in the tab bar.
const MAX_LABEL_SCALE = 1.2;

export function ViewerFooter({ reader, navigation, onOpenSheet }: ViewerFooterProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const buttons = [
    { icon: List, label: t('viewer.contents.title'), onPress: () => onOpenSheet('contents') },
    { icon: LayoutGrid, label: t('viewer.pages'), onPress: () => onOpenSheet('pages') },
    { icon: Search, label: t('viewer.find.title'), onPress: () => onOpenSheet('find') },
    {
      icon: Type,
      label: t('viewer.text.title'),
      isChecked: navigation.textTarget !== undefined,
      onPress: navigation.toggleTextView,
    },
  ];

  return (
    <View style={styles.footer}>
      <View style={styles.half}>
        <PageControls
          reader={reader}
          pageIndex={navigation.pageIndex}
          onGoToPage={navigation.goToPage}
        />
      </View>
      <View style={[styles.half, styles.buttons]}>
        {buttons.map(({ icon, label, isChecked, onPress }) => (
          <Touchable
            key={label}
            role={isChecked === undefined ? 'button' : 'switch'}
            aria-checked={isChecked}
            onPress={onPress}
            style={[styles.button, isChecked && { backgroundColor: palette.accentTint }]}
          >
            <Icon icon={icon} size={22} color={isChecked ? 'accent' : 'text'} />
            <AppText
              variant="caption"
              color={isChecked ? 'accent' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 16,
    rowGap: 4,
    paddingHorizontal: 8,
    paddingVertical: 6,
  },
  // The halves share a row in landscape and on a tablet.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 4, borderRadius: 8 },
});
