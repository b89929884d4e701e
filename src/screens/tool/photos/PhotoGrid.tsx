import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { useGridColumns } from '../../../hooks/useGridColumns';
import { useIsShortWindow } from '../../../hooks/windowLayout';
import { clampToRange } from '../../../jobs/optionRules';
import { getPageOptions, getPhotoEdit, setPhotoEdit } from '../../../jobs/photoOptions';
import { turnPhoto } from '../../../pdf/scan/photoEdits';
import { CARD_GAP } from '../../../theme/metrics';
import { Notice } from '../Notice';
import type { InputGridProps } from '../options/optionsProps';
import { toolStyles } from '../toolStyles';
import { DraggableCell } from './DraggableCell';
import { ExpectedSize } from './ExpectedSize';
import { getPhotoCellHeight, PhotoCell } from './PhotoCell';
import { PhotoMenu } from './PhotoMenu';
import { usePhotoInspections } from './usePhotoInspections';

const MIN_CELL_WIDTH = 88;
const MAX_COLUMN_COUNT = 5;
const LARGE_COLUMN_COUNT = 2;
// More would push the options out of sight.
const COLLAPSED_ROW_COUNT = 2;

export function PhotoGrid({
  inputList,
  options,
  header,
  footer,
  lastEditedIndex,
  onChange,
  onEditInput,
}: InputGridProps<'imagesToPdf'>): ReactNode {
  const { t } = useTranslation();
  const { list, inputs } = inputList;
  const hasLargeCells = !useIsShortWindow() && inputs.length <= LARGE_COLUMN_COUNT;
  const { columnCount, cellWidth, onLayout } = useGridColumns(
    MIN_CELL_WIDTH,
    hasLargeCells ? LARGE_COLUMN_COUNT : MAX_COLUMN_COUNT,
  );
  const collapsedCount = COLLAPSED_ROW_COUNT * columnCount;
  const [isExpanded, setIsExpanded] = useState(lastEditedIndex >= collapsedCount);
  const [menuInputId, setMenuInputId] = useState<string>();
  const damagedInputs = inputs.filter(({ isDamaged }) => isDamaged);
  usePhotoInspections(inputs, list);

  function dropCell(index: number, columnOffset: number, rowOffset: number): void {
    const column = clampToRange((index % columnCount) + columnOffset, {
      min: 0,
      max: columnCount - 1,
    });
    const row = Math.max(0, Math.floor(index / columnCount) + rowOffset);
    const lastIndex = (isExpanded ? inputs.length : Math.min(inputs.length, collapsedCount)) - 1;
    list.moveInput(index, Math.min(row * columnCount + column, lastIndex));
  }

  return (
    <View onLayout={onLayout} style={styles.container}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[toolStyles.scrollContent, toolStyles.sections]}
      >
        <View style={styles.photos}>
          {header}
          {damagedInputs.length > 0 && (
            <Notice
              tone="error"
              title={damagedInputs.map(({ name }) => name).join(', ')}
              message={t('tools.photos.damagedNotice', { count: damagedInputs.length })}
              action={{
                label: t('tools.photos.remove'),
                onPress: () => Promise.all(damagedInputs.map((input) => list.removeInput(input))),
              }}
            />
          )}
          <View style={styles.grid}>
            {inputs.slice(0, isExpanded ? undefined : collapsedCount).map((input, index) => (
              <DraggableCell
                key={input.id}
                width={cellWidth}
                height={getPhotoCellHeight(cellWidth)}
                onDrop={(columnOffset, rowOffset) => dropCell(index, columnOffset, rowOffset)}
              >
                <PhotoCell
                  input={input}
                  list={list}
                  index={index}
                  edit={getPhotoEdit(options, input)}
                  scanColor={getPageOptions(options).scanColor}
                  width={cellWidth}
                  onCrop={() => onEditInput(index)}
                  onTurn={() =>
                    onChange(setPhotoEdit(options, input, turnPhoto(getPhotoEdit(options, input))))
                  }
                  onOpenMenu={() => setMenuInputId(input.id)}
                />
              </DraggableCell>
            ))}
          </View>
          {inputs.length > collapsedCount && (
            <Button
              variant="secondary"
              label={
                isExpanded
                  ? t('tools.photos.showFewer')
                  : t('tools.photos.showAll', { number: inputs.length })
              }
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
          <AppText variant="help" color="secondaryText">
            {t(inputs.length > 1 ? 'tools.photos.hint' : 'tools.photos.singleHint')}
          </AppText>
        </View>
        {footer}
      </ScrollView>
      {damagedInputs.length === 0 && <ExpectedSize inputs={inputs} options={options} />}
      {menuInputId && (
        <PhotoMenu
          inputList={inputList}
          inputId={menuInputId}
          onClose={() => setMenuInputId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  photos: { gap: CARD_GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
