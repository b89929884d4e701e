import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/controls/ChipRow';
import type { Folder } from '../../records/records';
import type { NoteFilter } from './noteSelectors';

type FolderFilter = Pick<NoteFilter, 'folderId'>;

interface FolderChipsProps extends FolderFilter {
  folders: Folder[];
  onChange(filter: FolderFilter): void;
}

export function FolderChips({ folders, folderId, onChange }: FolderChipsProps): ReactNode {
  const { t } = useTranslation();
  const chips = [
    { value: 'all', label: t('notes.allFolders'), folderId: undefined },
    { value: 'unfiled', label: t('folders.unfiled'), folderId: null },
    ...folders.map(({ id, name }) => ({ value: `folder:${id}`, label: name, folderId: id })),
  ];

  function selectChip(value: string): void {
    onChange({ folderId: chips.find((chip) => chip.value === value)?.folderId });
  }

  return (
    <ChipRow
      label={t('folders.title')}
      options={chips}
      value={chips.find((chip) => chip.folderId === folderId)?.value ?? 'all'}
      onChange={selectChip}
    />
  );
}
