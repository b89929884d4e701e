import type { LucideIcon } from 'lucide-react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import FileType from 'lucide-react-native/icons/file-type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../i18n/LocaleProvider';
import type { FileKind, OutputFile } from '../../records/records';
import { AppText } from '../display/AppText';
import { IconTile } from '../display/IconTile';

const KIND_ICONS: Record<FileKind, LucideIcon> = {
  pdf: FileText,
  zip: FileArchive,
  txt: FileType,
  html: FileCode,
  md: FilePenLine,
};

/** An output file's icon, name, size, date and source. */
export function FileSummary({ file }: { file: OutputFile }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatFileSize } = useFormatters();
  const { source } = file;
  const sourceName =
    source === 'noteExport' || source === 'backup'
      ? t(`files.sources.${source}`)
      : t(`tools.names.${source}`);

  return (
    <View style={styles.row}>
      <IconTile icon={KIND_ICONS[file.kind]} />
      <View style={styles.text}>
        <AppText variant="cardTitle" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="help" color="secondaryText">
          {[formatFileSize(file.sizeBytes), formatDate(file.createdAt), sourceName].join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
