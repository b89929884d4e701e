import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/display/EmptyState';
import { ErrorState } from '../../../components/display/ErrorState';
import { Spinner } from '../../../components/display/Spinner';
import { Sheet } from '../../../components/overlays/Sheet';
import { useOutputFiles } from '../../../hooks/fileData';
import { useStorage } from '../../../hooks/services';
import type { OutputFile } from '../../../records/records';
import { createFileReference, type FileReference } from '../../../storage/createFileReference';
import { GUTTER } from '../../../theme/metrics';
import { toggleMember } from '../../../utils/toggleMember';
import { FileChooser } from './FileChooser';

interface FromFilesSheetProps {
  allowsMultiple: boolean;
  /** `files` are in the order in which they were selected. */
  onChoose(files: FileReference[]): void;
  onClose(): void;
}

/** Offers the app's own PDFs, which the system picker cannot see. */
export function FromFilesSheet({
  allowsMultiple,
  onChoose,
  onClose,
}: FromFilesSheetProps): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const { data: files, error, refetch } = useOutputFiles();
  const pdfs = useMemo(() => files?.filter(({ kind }) => kind === 'pdf'), [files]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  function chooseFiles(chosenFiles: OutputFile[]): void {
    onClose();
    onChoose(chosenFiles.map((file) => createFileReference(storage, file)));
  }

  function pressFile(file: OutputFile): void {
    if (allowsMultiple) setSelectedIds((ids) => toggleMember(ids, file.id));
    else chooseFiles([file]);
  }

  function renderContent(): ReactNode {
    if (error) {
      return <ErrorState title={t('tools.inputs.filesFailed')} error={error} onRetry={refetch} />;
    }
    if (!pdfs) return <Spinner label={t('common.loading')} style={styles.spinner} />;
    if (pdfs.length === 0) {
      return (
        <EmptyState
          icon={FolderOpen}
          title={t('tools.inputs.noFilesTitle')}
          hint={t('tools.inputs.noFilesHint')}
        />
      );
    }
    if (!allowsMultiple) return <FileChooser files={pdfs} onPress={pressFile} />;
    const selectedPdfs = [...selectedIds].flatMap((id) => pdfs.filter((file) => file.id === id));
    const count = selectedPdfs.length;
    return (
      <>
        <FileChooser files={pdfs} selectedIds={selectedIds} onPress={pressFile} />
        <Button
          label={count > 0 ? t('tools.inputs.addCount', { count }) : t('tools.inputs.add')}
          disabled={count === 0}
          onPress={() => chooseFiles(selectedPdfs)}
          style={styles.button}
        />
      </>
    );
  }

  return (
    <Sheet
      title={t('tools.inputs.fromFiles')}
      hasOwnScroll
      hasUserInput={selectedIds.size > 0}
      onClose={onClose}
    >
      {renderContent()}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: 48 },
  button: { margin: GUTTER, marginTop: 8 },
});
