import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckboxIndicator } from '../../components/controls/CheckboxIndicator';
import { RowMenuButton } from '../../components/controls/RowMenuButton';
import { Touchable } from '../../components/controls/Touchable';
import { FileSummary } from '../../components/files/FileSummary';
import { Card } from '../../components/layout/Card';
import { useStorage } from '../../hooks/services';
import { useFileOpener } from '../../hooks/useFileOpener';
import { findQuotedText, type FileMatch } from '../../jobs/fileIndex/searchFiles';
import type { OutputFile } from '../../records/records';
import { usePalette } from '../../theme/PaletteProvider';
import { SwipeActions, type OpenRowRef } from './SwipeActions';

export interface FileRowActions {
  toggleId(fileId: string): void;
  openMenu(file: OutputFile): void;
  requestDeletion(files: OutputFile[]): void;
}

interface FileRowProps extends FileMatch {
  terms: string[];
  /** Makes the row a checkbox, without a menu. */
  isSelected: boolean | undefined;
  openRowRef: OpenRowRef;
  actions: FileRowActions;
}

export const FileRow = memo(function FileRow({
  file,
  chunkId,
  terms,
  isSelected,
  openRowRef,
  actions,
}: FileRowProps): ReactNode {
  const palette = usePalette();
  const { openFile, shareFile } = useFileOpener();
  const storage = useStorage();
  const summary = <FileSummary file={file} chunkId={chunkId} terms={terms} />;

  async function openAtMatch(): Promise<void> {
    // An unreadable index must not keep the file from opening.
    const bodyText = chunkId ? await storage.getChunkText(chunkId).catch(() => '') : '';
    openFile(file, findQuotedText({ title: file.name, bodyText }, terms) || undefined);
  }

  if (isSelected !== undefined) {
    return (
      <Card style={[styles.card, isSelected && { borderColor: palette.accent }]}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => actions.toggleId(file.id)}
          style={styles.main}
        >
          {summary}
          <CheckboxIndicator isChecked={isSelected} />
        </Touchable>
      </Card>
    );
  }

  return (
    <SwipeActions
      openRowRef={openRowRef}
      onShare={() => shareFile(file)}
      onDelete={() => actions.requestDeletion([file])}
    >
      {(isRevealed) => (
        <Card style={styles.card}>
          <Touchable
            onPress={isRevealed ? undefined : openAtMatch}
            onLongPress={() => actions.openMenu(file)}
            style={[styles.main, styles.beforeMenu]}
          >
            {summary}
          </Touchable>
          <RowMenuButton onPress={() => actions.openMenu(file)} />
        </Card>
      )}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  beforeMenu: { paddingRight: 0 },
});
