import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFilePreview, useMatchedChunk } from '../../hooks/fileIndexData';
import { useFormatters } from '../../i18n/LocaleProvider';
import { findMatchingLine, type FileMatch } from '../../jobs/fileIndex/searchFiles';
import { AppText } from '../display/AppText';
import { HighlightedText } from '../display/HighlightedText';
import { FileThumbnail } from './FileThumbnail';

interface FileSummaryProps extends FileMatch {
  /** Folded search terms to mark. */
  terms?: string[];
}

function MatchingLine({ file, chunkId, terms }: Required<FileSummaryProps>): ReactNode {
  const chunk = useMatchedChunk({ file, chunkId });
  const line = chunk && findMatchingLine(chunk, terms);
  return (
    <AppText variant="help" numberOfLines={1} style={styles.line}>
      {/* The space holds the row's height while the line is loading. */}
      <HighlightedText text={line || '\u00a0'} terms={terms} />
    </AppText>
  );
}

/** An output file's thumbnail, name, length, size, date and source, and the line that matches. */
export const FileSummary = memo(function FileSummary({
  file,
  chunkId,
  terms = [],
}: FileSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatFileSize } = useFormatters();
  const preview = useFilePreview(file);
  const { source } = file;
  const sourceName =
    source === 'noteExport' || source === 'backup' || source === 'kept'
      ? t(`files.sources.${source}`)
      : t(`tools.names.${source}`);
  const facts = [
    preview?.status === 'locked' && t('tools.inputs.locked'),
    preview?.pageCount !== undefined && t('tools.pageCount', { count: preview.pageCount }),
    formatFileSize(file.sizeBytes),
  ].filter((fact) => fact !== false);

  return (
    <View style={styles.row}>
      <FileThumbnail file={file} preview={preview} />
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={2}>
          <HighlightedText text={file.name} terms={terms} />
        </AppText>
        <AppText variant="help" color="secondaryText">
          {`${facts.join(' · ')}\n${formatDate(file.createdAt)} · ${sourceName}`}
        </AppText>
        {chunkId !== undefined && <MatchingLine file={file} chunkId={chunkId} terms={terms} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
  line: { marginTop: 2 },
});
