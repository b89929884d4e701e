import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { listPageIndexes } from '../../../jobs/pageRanges';
import { toggleMember } from '../../../utils/toggleMember';
import { FormSection } from '../FormSection';
import { PageGrid } from '../pages/PageGrid';
import { toolStyles } from '../toolStyles';
import { MovePagesBar } from './MovePagesBar';
import type { PageListProps } from './optionsProps';

export function ReorderPagesList({
  input,
  options: { pageIndexes },
  isValid,
  header,
  onChange,
}: PageListProps<'reorder'>): ReactNode {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const [selectedIndexes, setSelectedIndexes] = useState<ReadonlySet<number>>(new Set());
  const [movedIndexes, setMovedIndexes] = useState<ReadonlySet<number>>();

  function changeOrder(order: number[]): void {
    onChange({ pageIndexes: order });
  }

  function clearSelection(): void {
    setSelectedIndexes(new Set());
  }

  function togglePage(pageIndex: number): void {
    // Pages that were moved may be out of view, and must not move again with the next ones.
    const startsSelection = selectedIndexes === movedIndexes && !selectedIndexes.has(pageIndex);
    setSelectedIndexes(toggleMember(startsSelection ? new Set() : selectedIndexes, pageIndex));
  }

  function applyMove(order: number[], isStep: boolean): void {
    changeOrder(order);
    if (isStep) setMovedIndexes(selectedIndexes);
    else clearSelection();
  }

  function resetOrder(): void {
    changeOrder(listPageIndexes(input.pageCount));
    offerUndo(t('tools.reorder.wasReset'), () => onChange({ pageIndexes }));
  }

  return (
    <PageGrid
      input={input}
      pageIndexes={pageIndexes}
      selectedIndexes={selectedIndexes}
      onToggle={togglePage}
      header={
        <>
          {header}
          <FormSection heading={t('tools.reorder.heading')}>
            <View style={toolStyles.buttonRow}>
              <Button
                variant="secondary"
                label={t('tools.reorder.reverse')}
                onPress={() => changeOrder(pageIndexes.toReversed())}
                style={toolStyles.rowButton}
              />
              <Button
                variant="secondary"
                label={t('tools.reorder.reset')}
                disabled={!isValid}
                onPress={resetOrder}
                style={toolStyles.rowButton}
              />
            </View>
          </FormSection>
        </>
      }
      selectionBar={
        <MovePagesBar
          order={pageIndexes}
          selectedIndexes={selectedIndexes}
          onMove={applyMove}
          onClearSelection={clearSelection}
        />
      }
    />
  );
}
