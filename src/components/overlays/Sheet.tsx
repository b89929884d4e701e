import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { IconButton } from '../controls/IconButton';
import { ModalLayer, type DismissalProps } from './ModalLayer';
import { ModalTitle } from './ModalTitle';
import { useSheetDismissal } from './useSheetDismissal';

interface SheetProps extends DismissalProps {
  title: string;
  onClose(): void;
  /** Set when `children` is a virtualised list, which scrolls and pads itself. */
  hasOwnScroll?: boolean;
  /** Keeps the sheet still while its content loads or changes. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  hasUserInput,
  hasOwnScroll = false,
  isFullHeight = false,
  children,
}: SheetProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { offset, dragGesture, slideAway } = useSheetDismissal(onClose);

  return (
    <ModalLayer
      label={title}
      position="bottom"
      onClose={slideAway}
      dismissalOffset={offset}
      hasUserInput={hasUserInput}
      panelStyle={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { paddingBottom: insets.bottom },
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: palette.border }]} />
          <View style={styles.header}>
            <ModalTitle variant="cardTitle" numberOfLines={2} style={styles.title}>
              {title}
            </ModalTitle>
            <IconButton
              icon={X}
              size={20}
              color="secondaryText"
              label={t('common.close')}
              onPress={slideAway}
            />
          </View>
        </View>
      </GestureDetector>
      {hasOwnScroll ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: 560, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  fullHeight: { flexGrow: 1 },
  handle: { width: 40, height: 5, marginTop: 8, borderRadius: 3, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4 },
  title: { flex: 1, minWidth: 0, marginVertical: 8 },
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});
