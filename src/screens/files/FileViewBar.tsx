import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/controls/ChipRow';
import { IconButton } from '../../components/controls/IconButton';
import { FileSearchField } from '../../components/files/FileSearchField';
import { FilterLayout } from '../../components/layout/FilterLayout';
import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { useStableCallback } from '../../hooks/useStableCallback';
import { FILE_FILTERS, type FileFilter } from './fileFilters';
import { FILE_ORDERS, type FileOrder } from './sortFiles';
import type { FileView } from './useFileView';

interface FileViewBarProps {
  view: FileView;
  prefetchResults(query: string): Promise<void>;
  onChange(changes: Partial<FileView>): void;
  onSearchFocusChange(isFocused: boolean): void;
}

type ChangeView = FileViewBarProps['onChange'];

const FilterChips = memo(function FilterChips({
  filter,
  onChange,
}: {
  filter: FileFilter;
  onChange: ChangeView;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow
      label={t('files.filter.label')}
      options={FILE_FILTERS.map((value) => ({ value, label: t(`files.filter.${value}`) }))}
      value={filter}
      onChange={(value) => onChange({ filter: value })}
    />
  );
});

const OrderButton = memo(function OrderButton({
  order,
  onChange,
}: {
  order: FileOrder;
  onChange: ChangeView;
}): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowDownUp}
        size={22}
        color={order === 'date' ? 'secondaryText' : 'accent'}
        label={t('files.sort.label')}
        accessibilityHint={t(`files.sort.${order}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          label={t('files.sort.label')}
          options={FILE_ORDERS.map((value) => ({ value, label: t(`files.sort.${value}`) }))}
          value={order}
          onChange={(value) => onChange({ order: value })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
});

export function FileViewBar({
  view,
  prefetchResults,
  onChange,
  onSearchFocusChange,
}: FileViewBarProps): ReactNode {
  const changeView = useStableCallback(onChange);
  return (
    <FilterLayout chips={<FilterChips filter={view.filter} onChange={changeView} />}>
      <FileSearchField
        query={view.query}
        prefetchResults={prefetchResults}
        onFocusChange={onSearchFocusChange}
        onChange={(query) => changeView({ query })}
      />
      <OrderButton order={view.order} onChange={changeView} />
    </FilterLayout>
  );
}
