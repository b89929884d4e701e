import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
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
  const [selectedIndexes, setSelectedIndexes] = useState<ReadonlySet<number>>(new Set());

  function changeOrder(order: number[]): void {
    onChange({ pageIndexes: order });
  }

  return (
    <PageGrid
      input={input}
      pageIndexes={pageIndexes}
      selectedIndexes={selectedIndexes}
      onToggle={(pageIndex) => setSelectedIndexes(toggleMember(selectedIndexes, pageIndex))}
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
                onPress={() => changeOrder(listPageIndexes(input.pageCount))}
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
          onChangeOrder={changeOrder}
          onClearSelection={() => setSelectedIndexes(new Set())}
        />
      }
    />
  );
}
