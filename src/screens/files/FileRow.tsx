import { createContext, memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckboxIndicator } from '../../components/controls/CheckboxIndicator';
import { RowMenuButton } from '../../components/controls/RowMenuButton';
import { Touchable } from '../../components/controls/Touchable';
import { FileSummary } from '../../components/files/FileSummary';
import { Card } from '../../components/layout/Card';
import { useStorage } from '../../hooks/services';
import { useFileOpener } from '../../hooks/useFileOpener';
import { useStableCallback } from '../../hooks/useStableCallback';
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

interface RowControlsProps extends Pick<FileRowProps, 'isSelected' | 'openRowRef'> {
  onPress(): void;
  onOpenMenu(): void;
  onShare(): void;
  onDelete(): void;
}

// Each search puts another file into every row, and the controls are slow to render.
const SummaryContext = createContext<ReactNode>(null);

function RowSummary(): ReactNode {
  return use(SummaryContext);
}

const RowControls = memo(function RowControls({
  isSelected,
  onPress,
  onOpenMenu,
  ...swipeProps
}: RowControlsProps): ReactNode {
  const palette = usePalette();

  if (isSelected !== undefined) {
    return (
      <Card role="article" style={[styles.card, isSelected && { borderColor: palette.accent }]}>
        <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.main}>
          <RowSummary />
          <CheckboxIndicator isChecked={isSelected} />
        </Touchable>
      </Card>
    );
  }

  return (
    <View role="article">
      <SwipeActions {...swipeProps}>
        {(isRevealed) => (
          <Card style={styles.card}>
            <Touchable
              onPress={isRevealed ? undefined : onPress}
              onLongPress={onOpenMenu}
              style={[styles.main, styles.beforeMenu]}
            >
              <RowSummary />
            </Touchable>
            <RowMenuButton onPress={onOpenMenu} />
          </Card>
        )}
      </SwipeActions>
    </View>
  );
});

export const FileRow = memo(function FileRow({
  file,
  chunkId,
  terms,
  isSelected,
  openRowRef,
  actions,
}: FileRowProps): ReactNode {
  const { openFile, shareFile } = useFileOpener();
  const storage = useStorage();

  async function openAtMatch(): Promise<void> {
    // An unreadable index must not keep the file from opening.
    const bodyText = chunkId ? await storage.getChunkText(chunkId).catch(() => '') : '';
    openFile(file, findQuotedText({ title: file.name, bodyText }, terms) || undefined);
  }

  const handlers = {
    onPress: useStableCallback(() =>
      isSelected === undefined ? openAtMatch() : actions.toggleId(file.id),
    ),
    onOpenMenu: useStableCallback(() => actions.openMenu(file)),
    onShare: useStableCallback(() => shareFile(file)),
    onDelete: useStableCallback(() => actions.requestDeletion([file])),
  };

  return (
    <SummaryContext value={<FileSummary file={file} chunkId={chunkId} terms={terms} />}>
      <RowControls isSelected={isSelected} openRowRef={openRowRef} {...handlers} />
    </SummaryContext>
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
