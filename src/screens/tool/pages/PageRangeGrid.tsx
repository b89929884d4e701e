import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { useUndoToast } from '../../../hooks/useUndoToast';
import type { ListedInput } from '../../../jobs/InputList';
import { listPageIndexes, parsePageRanges, togglePageInRanges } from '../../../jobs/pageRanges';
import { FormSection } from '../FormSection';
import { PageRangeField } from '../options/PageRangeField';
import { PageGrid } from './PageGrid';

interface PageRangeGridProps {
  toolId: 'removePages' | 'extractPages' | 'rotate' | 'toImages';
  input: ListedInput;
  options: { pages: string; angle?: number };
  errors: { pages?: string };
  header: ReactNode;
  /** An empty field stands for every page. */
  defaultsToAll?: boolean;
  onChange(changes: { pages: string }): void;
}

/** Chooses pages. The typed ranges are the only state: ticking a page rewrites them. */
export function PageRangeGrid({
  toolId,
  input,
  options: { pages, angle = 0 },
  errors,
  header,
  defaultsToAll = false,
  onChange,
}: PageRangeGridProps): ReactNode {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const { pageCount } = input;
  const pageIndexes = useMemo(() => listPageIndexes(pageCount), [pageCount]);
  const selectedIndexes = new Set(parsePageRanges(pages, pageCount).value);
  const includesAll = defaultsToAll && pages.trim() === '';
  const label = t(`tools.${toolId}.pages`);

  function clearSelection(): void {
    onChange({ pages: '' });
    offerUndo(t('tools.selectionCleared'), () => onChange({ pages }));
  }

  return (
    <PageGrid
      input={input}
      pageIndexes={pageIndexes}
      selectedIndexes={selectedIndexes}
      crossesOutSelection={toolId === 'removePages'}
      getRotation={(pageIndex) => (includesAll || selectedIndexes.has(pageIndex) ? angle : 0)}
      onToggle={(pageIndex) => onChange({ pages: togglePageInRanges(pages, pageIndex, pageCount) })}
      header={
        <>
          {header}
          <FormSection heading={label}>
            <PageRangeField
              label={label}
              isLabelHidden
              placeholder={t(defaultsToAll ? 'tools.pageGrid.allPages' : 'tools.pageGrid.hint')}
              help={defaultsToAll ? t('tools.pageGrid.hint') : undefined}
              value={pages}
              error={errors.pages}
              onChangeText={(text) => onChange({ pages: text })}
            />
          </FormSection>
        </>
      }
      selectionBar={
        <>
          <AppText variant="label" style={styles.summary}>
            {t(`tools.${toolId}.summary`, { count: selectedIndexes.size, pageCount })}
          </AppText>
          <Button variant="text" label={t('tools.pageGrid.clear')} onPress={clearSelection} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingLeft: 12 },
});
