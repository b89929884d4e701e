import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/controls/ChipRow';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/controls/SearchField';
import { FilterLayout } from '../../components/layout/FilterLayout';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { FILE_FILTERS } from './fileFilters';
import { FILE_ORDERS } from './sortFiles';
import type { FileView } from './useFileView';

interface FileViewBarProps {
  view: FileView;
  onChange(changes: Partial<FileView>): void;
  onSearchFocusChange(isFocused: boolean): void;
}

export function FileViewBar({ view, onChange, onSearchFocusChange }: FileViewBarProps): ReactNode {
  const { t } = useTranslation();
  const [isOrderSheetOpen, setIsOrderSheetOpen] = useState(false);

  return (
    <FilterLayout
      chips={
        <ChipRow
          label={t('files.filter.label')}
          options={FILE_FILTERS.map((value) => ({ value, label: t(`files.filter.${value}`) }))}
          value={view.filter}
          onChange={(filter) => onChange({ filter })}
        />
      }
    >
      <SearchField
        label={t('files.search')}
        query={view.query}
        onFocusChange={onSearchFocusChange}
        onChange={(query) => onChange({ query })}
      />
      <IconButton
        icon={ArrowDownUp}
        size={22}
        color={view.order === 'date' ? 'secondaryText' : 'accent'}
        label={t('files.sort.label')}
        accessibilityHint={t(`files.sort.${view.order}`)}
        onPress={() => setIsOrderSheetOpen(true)}
      />
      {isOrderSheetOpen && (
        <MenuSheet
          title={t('files.sort.label')}
          items={FILE_ORDERS.map((order) => ({
            label: t(`files.sort.${order}`),
            isSelected: order === view.order,
            onPress: () => onChange({ order }),
          }))}
          onClose={() => setIsOrderSheetOpen(false)}
        />
      )}
    </FilterLayout>
  );
}
