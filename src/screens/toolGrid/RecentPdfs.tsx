import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { FileThumbnail } from '../../components/files/FileThumbnail';
import { Card } from '../../components/layout/Card';
import { useOutputFiles } from '../../hooks/fileData';
import { useFilePreview } from '../../hooks/fileIndexData';
import { CACHE_KEYS } from '../../hooks/queryCache';
import { useStorage } from '../../hooks/services';
import { useFileOpener } from '../../hooks/useFileOpener';
import type { ReadingPosition } from '../../records/readingPosition';
import type { OutputFile } from '../../records/records';
import { CARD_GAP, CONTENT_COLUMN, GUTTER } from '../../theme/metrics';

interface RecentPdf {
  file: OutputFile;
  position: ReadingPosition;
}

const MAX_RECENT_COUNT = 6;
const CARD_WIDTH = 220;

function RecentCard({ file, position }: RecentPdf): ReactNode {
  const { t } = useTranslation();
  const { openFile } = useFileOpener();
  const preview = useFilePreview(file);
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const width = Math.min(CARD_WIDTH * fontScale, windowWidth - 3 * GUTTER);
  return (
    <Touchable onPress={() => openFile(file)} style={[styles.item, { width }]}>
      <Card style={styles.card}>
        <FileThumbnail file={file} preview={preview} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {t('viewer.pageIndicator', { page: position.pageNumber, total: position.pageCount })}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

function RecentList({ positions }: { positions: ReadingPosition[] }): ReactNode {
  const { t } = useTranslation();
  const filesById = new Map(useOutputFiles().data?.map((file) => [file.id, file]));
  const recentPdfs = positions.flatMap((position): RecentPdf[] => {
    const file = filesById.get(position.id);
    return file ? [{ file, position }] : [];
  });

  if (recentPdfs.length === 0) return null;
  return (
    <View style={styles.section}>
      <AppText variant="listHeading" color="secondaryText" role="heading" style={styles.heading}>
        {t('viewer.recent')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {recentPdfs.slice(0, MAX_RECENT_COUNT).map((recentPdf) => (
          <RecentCard key={recentPdf.file.id} {...recentPdf} />
        ))}
      </ScrollView>
    </View>
  );
}

/** The PDFs in Files that were read last. Deckle holds no copy of a picked one that was not kept. */
export function RecentPdfs(): ReactNode {
  const storage = useStorage();
  const { data: positions = [] } = useQuery({
    queryKey: CACHE_KEYS.readingPositions,
    queryFn: () => storage.listReadingPositions(),
  });
  return positions.length > 0 && <RecentList positions={positions} />;
}

const styles = StyleSheet.create({
  section: { ...CONTENT_COLUMN, gap: 8, paddingTop: 8, paddingBottom: 6 },
  heading: { paddingHorizontal: GUTTER },
  row: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: GUTTER, paddingBottom: 2 },
  item: { flexGrow: 1 },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8 },
  text: { flex: 1, gap: 2 },
});
