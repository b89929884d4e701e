import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { CheckboxIndicator } from '../../../components/controls/CheckboxIndicator';
import { EmptyState } from '../../../components/display/EmptyState';
import { ErrorState } from '../../../components/display/ErrorState';
import { FileSummary } from '../../../components/files/FileSummary';
import { Sheet } from '../../../components/overlays/Sheet';
import { Spinner } from '../../../components/display/Spinner';
import { Touchable } from '../../../components/controls/Touchable';
import { useOutputFiles } from '../../../hooks/fileData';
import { useStorage } from '../../../hooks/services';
import { createFileReference, type FileReference } from '../../../storage/createFileReference';
import type { OutputFile } from '../../../records/records';
import { GUTTER } from '../../../theme/metrics';
import { toggleMember } from '../../../utils/toggleMember';

interface FromFilesSheetProps {
  allowsMultiple: boolean;
  /** `files` are in the order in which they were selected. */
  onChoose(files: FileReference[]): void;
  onClose(): void;
}

function PdfChooser({ allowsMultiple, onChoose, onClose }: FromFilesSheetProps): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const { data: files, error, refetch } = useOutputFiles();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function chooseFiles(chosenFiles: OutputFile[]): void {
    onClose();
    onChoose(chosenFiles.map((file) => createFileReference(storage, file)));
  }

  function pressFile(file: OutputFile): void {
    if (allowsMultiple) setSelectedIds(toggleMember(selectedIds, file.id));
    else chooseFiles([file]);
  }

  if (error)
    return <ErrorState title={t('tools.inputs.filesFailed')} error={error} onRetry={refetch} />;
  if (!files) return <Spinner label={t('common.loading')} style={styles.spinner} />;
  const pdfs = files.filter(({ kind }) => kind === 'pdf');
  if (pdfs.length === 0) {
    return (
      <EmptyState
        icon={FolderOpen}
        title={t('tools.inputs.noFilesTitle')}
        hint={t('tools.inputs.noFilesHint')}
      />
    );
  }
  const selectedPdfs = [...selectedIds].flatMap((id) => pdfs.filter((file) => file.id === id));
  const count = selectedPdfs.length;

  return (
    <>
      <FlatList
        data={pdfs}
        contentContainerStyle={styles.list}
        renderItem={({ item: file }) => (
          <Touchable
            role={allowsMultiple ? 'checkbox' : 'button'}
            aria-checked={allowsMultiple ? selectedIds.has(file.id) : undefined}
            onPress={() => pressFile(file)}
            style={styles.row}
          >
            <FileSummary file={file} />
            {allowsMultiple && <CheckboxIndicator isChecked={selectedIds.has(file.id)} />}
          </Touchable>
        )}
      />
      {allowsMultiple && (
        <Button
          label={count > 0 ? t('tools.inputs.addCount', { count }) : t('tools.inputs.add')}
          disabled={count === 0}
          onPress={() => chooseFiles(selectedPdfs)}
          style={styles.button}
        />
      )}
    </>
  );
}

/** Offers the app's own PDFs, which the system picker cannot see. */
export function FromFilesSheet(props: FromFilesSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('tools.inputs.fromFiles')} hasOwnScroll onClose={props.onClose}>
      <PdfChooser {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
  list: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  button: { margin: GUTTER, marginTop: 8 },
});
