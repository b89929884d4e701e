import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { PagePicture } from '../../../components/display/PagePicture';
import { useStorage } from '../../../hooks/services';
import { useRenderedImage } from '../../../hooks/useRenderedImage';
import { runWithDocument } from '../../../pdf/runWithDocument';
import type { OutputFile } from '../../../records/records';
import { SHADOWS } from '../../../theme/palette';
import { usePalette } from '../../../theme/PaletteProvider';
import { useJobServices } from '../useJobServices';

interface ResultCoverProps {
  file: OutputFile;
  password: string | undefined;
  size: keyof typeof EDGE_SHARES;
}

// Fractions of the window's shorter side.
const EDGE_SHARES = { small: 0.26, normal: 0.56 };

/** The first page of a finished PDF, with a tick. */
export function ResultCover({ file, password, size }: ResultCoverProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { fileSystem, renderer } = useJobServices();
  const storage = useStorage();
  const { width, height } = useWindowDimensions();
  const maxEdge = Math.round(Math.min(width, height) * EDGE_SHARES[size]);
  const { data: cover } = useRenderedImage(
    [file.id, 'cover'],
    maxEdge,
    async (maxEdgePixels, signal) => {
      const source = await fileSystem.openSource(storage.getFileUri(file));
      return runWithDocument(renderer, { source, password }, async (document) => ({
        ...(await document.renderThumbnail(0, maxEdgePixels, signal)),
        pageCount: document.pageCount,
      }));
    },
  );

  return (
    <View style={styles.column}>
      <View style={styles.sheet}>
        <PagePicture image={cover} maxWidth={maxEdge} maxHeight={maxEdge} />
        <View
          style={[
            styles.badge,
            { backgroundColor: palette.successTint, borderColor: palette.page },
          ]}
        >
          <Icon icon={Check} size={22} strokeWidth={2.5} color="success" />
        </View>
      </View>
      {/* The file's card has no page count if it is locked, because Files never opens it. */}
      {cover && password !== undefined && (
        <AppText variant="help" color="secondaryText">
          {t('tools.pageCount', { count: cover.pageCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', gap: 8, marginBottom: 8 },
  sheet: { borderRadius: 3, boxShadow: SHADOWS.floating },
  badge: {
    position: 'absolute',
    right: -16,
    bottom: -10,
    padding: 7,
    borderRadius: 999,
    borderWidth: 3,
  },
});
