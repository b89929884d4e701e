import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { Button } from '../../../components/controls/Button';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { listPageIndexes, parsePageRanges, togglePageInRanges } from '../../../jobs/pageRanges';
import { FormSection } from '../FormSection';
import { PageGrid } from '../pages/PageGrid';
import type { PageListProps } from './optionsProps';
import { PageRangeField } from './PageRangeField';

/** The typed ranges are the only state: ticking a page rewrites them. */
export function RemovePagesList({
  input,
  options,
  errors,
  header,
  onChange,
}: PageListProps<'removePages'>): ReactNode {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const { pageCount } = input;
  const pageIndexes = useMemo(() => listPageIndexes(pageCount), [pageCount]);
  const selectedIndexes = new Set(parsePageRanges(options.pages, pageCount).value);

  function clearSelection(): void {
    onChange({ pages: '' });
    offerUndo(t('tools.selectionCleared'), () => onChange({ pages: options.pages }));
  }

  return (
    <PageGrid
      input={input}
      pageIndexes={pageIndexes}
      selectedIndexes={selectedIndexes}
      dimsSelection
      onToggle={(pageIndex) =>
        onChange({ pages: togglePageInRanges(options.pages, pageIndex, pageCount) })
      }
      header={
        <>
          {header}
          <FormSection heading={t('tools.removePages.pages')}>
            <PageRangeField
              label={t('tools.removePages.pages')}
              isLabelHidden
              placeholder={t('tools.removePages.placeholder')}
              value={options.pages}
              error={errors.pages}
              onChangeText={(pages) => onChange({ pages })}
            />
          </FormSection>
        </>
      }
      selectionBar={
        <>
          <AppText variant="label" style={styles.summary}>
            {t('tools.removePages.summary', { count: selectedIndexes.size, pageCount })}
          </AppText>
          <Button variant="text" label={t('tools.removePages.clear')} onPress={clearSelection} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, paddingLeft: 12 },
});
