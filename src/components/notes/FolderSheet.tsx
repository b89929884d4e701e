import FolderIcon from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFolders } from '../../hooks/folderData';
import { FolderNameDialog } from './FolderNameDialog';
import { MenuRow } from '../controls/MenuRow';
import { Sheet } from '../overlays/Sheet';

interface FolderSheetProps {
  /** Null ticks Unfiled. Undefined ticks nothing, for notes that differ. */
  folderId: string | null | undefined;
  /** A folder that is created from the sheet is selected at once. */
  onSelect(folderId: string | null): void;
  /** Also called just before `onSelect`. */
  onClose(): void;
}

export function FolderSheet({ folderId, onSelect, onClose }: FolderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { data: folders } = useFolders();
  const [isCreating, setIsCreating] = useState(false);

  function selectFolder(selectedId: string | null): void {
    onClose();
    onSelect(selectedId);
  }

  if (isCreating) {
    return <FolderNameDialog onSaved={selectFolder} onCancel={() => setIsCreating(false)} />;
  }

  return (
    <Sheet title={t('folders.moveToFolder')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('folders.title')}>
        <MenuRow
          icon={Inbox}
          label={t('folders.unfiled')}
          isSelected={folderId === null}
          onPress={() => selectFolder(null)}
        />
        {folders?.map(({ id, name }) => (
          <MenuRow
            key={id}
            icon={FolderIcon}
            label={name}
            isSelected={id === folderId}
            onPress={() => selectFolder(id)}
          />
        ))}
      </View>
      <MenuRow
        icon={FolderPlus}
        label={t('folders.newFolder')}
        onPress={() => setIsCreating(true)}
      />
    </Sheet>
  );
}
