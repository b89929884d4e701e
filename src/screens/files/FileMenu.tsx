import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '../../components/controls/MenuRow';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { useFileOpener } from '../../hooks/useFileOpener';
import type { OutputFile } from '../../records/records';

interface FileMenuProps {
  file: OutputFile;
  onUseInTool(): void;
  onRestore(): void;
  onRename(): void;
  onSelect(): void;
  onDelete(): void;
  onClose(): void;
}

export function FileMenu({
  file,
  onUseInTool,
  onRestore,
  onRename,
  onSelect,
  onDelete,
  onClose,
}: FileMenuProps): ReactNode {
  const { t } = useTranslation();
  const { openInOtherApp, shareFile } = useFileOpener();
  const toolItem = { label: t('tools.useInAnotherTool'), icon: Wrench, onPress: onUseInTool };
  const restoreItem = { label: t('files.restoreBackup'), icon: ArchiveRestore, onPress: onRestore };
  const items: MenuItem[] = [
    { label: t('common.share'), icon: Share2, onPress: () => shareFile(file) },
    { label: t('files.openInOtherApp'), icon: ExternalLink, onPress: () => openInOtherApp(file) },
    ...(file.kind === 'pdf' ? [toolItem] : []),
    ...(file.source === 'backup' ? [restoreItem] : []),
    { label: t('common.rename'), icon: Pencil, onPress: onRename },
    { label: t('common.select'), icon: SquareCheck, onPress: onSelect },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: onDelete },
  ];

  return <MenuSheet title={file.name} items={items} onClose={onClose} />;
}
