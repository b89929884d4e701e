import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/layout/Card';
import { CheckboxIndicator } from '../../components/controls/CheckboxIndicator';
import { FileSummary } from '../../components/files/FileSummary';
import { RowMenuButton } from '../../components/controls/RowMenuButton';
import { Touchable } from '../../components/controls/Touchable';
import { useFileOpener } from '../../hooks/useFileOpener';
import type { MultiSelection } from '../../hooks/useMultiSelection';
import type { OutputFile } from '../../records/records';
import { usePalette } from '../../theme/PaletteProvider';
import { SwipeActions, type OpenRowRef } from './SwipeActions';

interface FileRowProps {
  file: OutputFile;
  selection: MultiSelection;
  openRowRef: OpenRowRef;
  onOpenMenu(): void;
  onDelete(): void;
}

export function FileRow({
  file,
  selection,
  openRowRef,
  onOpenMenu,
  onDelete,
}: FileRowProps): ReactNode {
  const palette = usePalette();
  const { openFile, shareFile } = useFileOpener();
  const isSelected = selection.ids.has(file.id);

  if (selection.isActive) {
    return (
      <Card style={[styles.card, isSelected && { borderColor: palette.accent }]}>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          onPress={() => selection.toggleId(file.id)}
          style={styles.main}
        >
          <FileSummary file={file} />
          <CheckboxIndicator isChecked={isSelected} />
        </Touchable>
      </Card>
    );
  }

  return (
    <SwipeActions openRowRef={openRowRef} onShare={() => shareFile(file)} onDelete={onDelete}>
      {(isRevealed) => (
        <Card style={styles.card}>
          <Touchable
            onPress={isRevealed ? undefined : () => openFile(file)}
            onLongPress={onOpenMenu}
            style={[styles.main, styles.beforeMenu]}
          >
            <FileSummary file={file} />
          </Touchable>
          <RowMenuButton onPress={onOpenMenu} />
        </Card>
      )}
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12 },
  beforeMenu: { paddingRight: 0 },
});
