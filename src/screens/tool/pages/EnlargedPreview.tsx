import { NavigationContext } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { ScreenLayout } from '../../../components/layout/ScreenLayout';
import { OverlayPortal } from '../../../components/overlays/OverlayHost';
import type { CanvasProps } from '../../../components/pageCanvas/canvasProps';
import { PageCanvas } from '../../../components/pageCanvas/PageCanvas';
import { useBackAction } from '../../../hooks/useBackAction';

interface EnlargedPreviewProps extends Pick<CanvasProps, 'picture' | 'paging'> {
  onClose(): void;
}

/** Covers the tool's form, which stays mounted and so keeps its scroll position. */
export function EnlargedPreview({ picture, paging, onClose }: EnlargedPreviewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  useBackAction(onClose);
  const closeButton = <IconButton icon={X} label={t('common.close')} onPress={onClose} />;

  return (
    <OverlayPortal>
      {/* The portal renders outside this screen, whose options the canvas sets. */}
      <NavigationContext value={navigation}>
        <View
          role="dialog"
          aria-modal
          aria-label={picture.label}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          <ScreenLayout
            kind="stack"
            maxHeaderWidth="100%"
            title={picture.label}
            leadingAction={closeButton}
          >
            <PageCanvas picture={picture} paging={paging} />
          </ScreenLayout>
        </View>
      </NavigationContext>
    </OverlayPortal>
  );
}
