import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View, type DimensionValue } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '../../hooks/windowLayout';
import { CONTENT_COLUMN, MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteProvider';
import { AppText } from '../display/AppText';
import { IconButton } from '../controls/IconButton';
import { BottomBar } from './BottomBar';

interface ScreenLayoutProps {
  /** A stack screen has a Back button, which a pane leaves to the sidebar beside it. */
  kind: 'tab' | 'stack' | 'pane';
  title?: string;
  /** Replaces the Back button. */
  leadingAction?: ReactNode;
  actions?: ReactNode;
  isHeaderHidden?: boolean;
  /** For content that is wider than the usual column, so that the header lines up with it. */
  maxHeaderWidth?: DimensionValue;
  /** A bar that stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

// The header shares one row with its buttons, so its text grows less than the content does.
const MAX_TITLE_SCALE = 1.4;

/** The frame of every screen: safe area, header, footer and keyboard avoidance. */
export function ScreenLayout({
  kind,
  title,
  leadingAction,
  actions,
  isHeaderHidden = false,
  maxHeaderWidth = CONTENT_COLUMN.maxWidth,
  footer,
  children,
}: ScreenLayoutProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();
  const isWindowShort = useIsShortWindow();
  const tabBarEdge = kind === 'tab' && (isWindowShort ? 'left' : 'bottom');
  const backButton = kind === 'stack' && (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
  const leadingButton = leadingAction || backButton;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: palette.page },
        { paddingTop: insets.top, paddingRight: insets.right },
        tabBarEdge !== 'left' && { paddingLeft: insets.left },
      ]}
    >
      {/* Android is edge-to-edge, so it needs the padding behaviour just as iOS does. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.header,
            { maxWidth: maxHeaderWidth },
            isWindowShort && styles.shortHeader,
            isHeaderHidden && styles.hidden,
          ]}
        >
          {leadingButton}
          <View style={[styles.title, !leadingButton && styles.titleAtGutter]}>
            {title !== undefined && (
              <AppText
                variant="header"
                role="heading"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
              >
                {title}
              </AppText>
            )}
          </View>
          {actions}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && <BottomBar>{footer}</BottomBar>}
      </KeyboardAvoidingView>
      {tabBarEdge !== 'bottom' && (
        <View
          style={{
            height: insets.bottom,
            backgroundColor: footer ? palette.surface : palette.page,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: 4,
  },
  shortHeader: { minHeight: MIN_TARGET_SIZE },
  title: { flex: 1, paddingHorizontal: 4 },
  titleAtGutter: { paddingLeft: 12 },
});
