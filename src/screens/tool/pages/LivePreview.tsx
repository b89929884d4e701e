import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import type { ToolId } from '../../../records/records';
import { usePalette } from '../../../theme/PaletteProvider';
import { PagePicture } from '../../../components/display/PagePicture';
import { usePreviewImage, type PreviewRequest } from './usePreviewImage';

interface LivePreviewProps<Id extends ToolId> extends PreviewRequest<Id> {
  /** Shows only these edges of the page, enlarged so that small text can be read. */
  edges?: ('top' | 'bottom')[];
}

const PAGE_HEIGHT = 184;
const MAX_ENLARGED_WIDTH = 400;
const ENLARGED_IMAGE_EDGE = 480;
const STAGE_PADDING = 12;

export function LivePreview<Id extends ToolId>({
  edges,
  ...request
}: LivePreviewProps<Id>): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [stageWidth, setStageWidth] = useState(PAGE_HEIGHT);
  const {
    data: image,
    isError,
    isFetching,
  } = usePreviewImage(request, edges ? ENLARGED_IMAGE_EDGE : PAGE_HEIGHT * Math.SQRT2);
  const maxWidth = Math.min(stageWidth - 2 * STAGE_PADDING, MAX_ENLARGED_WIDTH);

  return (
    <View
      accessible
      role="img"
      aria-label={
        isError
          ? t('tools.preview.unavailable')
          : t('tools.preview.label', { page: (request.pageIndex ?? 0) + 1 })
      }
      aria-busy={isFetching}
      onLayout={({ nativeEvent }) => setStageWidth(nativeEvent.layout.width)}
      style={[styles.stage, { backgroundColor: palette.border }]}
    >
      {isError && <AppText>{t('tools.preview.unavailable')}</AppText>}
      {image && !edges && <PagePicture image={image} maxWidth={maxWidth} maxHeight={PAGE_HEIGHT} />}
      {image &&
        edges?.map((edge) => (
          <View key={edge} style={[styles.crop, styles[edge]]}>
            <PagePicture image={image} maxWidth={maxWidth} maxHeight={Infinity} />
          </View>
        ))}
      {isFetching && (
        <ActivityIndicator
          aria-hidden
          color={palette.accent}
          style={image && styles.cornerSpinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    height: PAGE_HEIGHT + 2 * STAGE_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: STAGE_PADDING,
    borderRadius: 8,
  },
  crop: { flex: 1, overflow: 'hidden' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  cornerSpinner: { position: 'absolute', top: 16, right: 16 },
});
