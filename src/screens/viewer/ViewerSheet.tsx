import FolderDown from 'lucide-react-native/icons/folder-down';
import Printer from 'lucide-react-native/icons/printer';
import Quote from 'lucide-react-native/icons/quote';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuItem } from '../../components/controls/MenuRow';
import { TOOL_TILES } from '../../components/files/toolTiles';
import { ToolPickerSheet } from '../../components/files/ToolPickerSheet';
import { MenuSheet } from '../../components/overlays/MenuSheet';
import { useShowToast } from '../../hooks/toasts';
import { useToolOpener } from '../../hooks/useToolOpener';
import type { FileReference } from '../../storage/createFileReference';
import { DocumentFindSheet } from './find/DocumentFindSheet';
import { ContentsSheet } from './navigation/ContentsSheet';
import { ThumbnailSheet } from './navigation/ThumbnailSheet';
import type { FileActions } from './useFileActions';
import type { Reader } from './useReader';
import type { ReaderNavigation } from './useReaderNavigation';

export type ViewerSheetName = 'contents' | 'pages' | 'find' | 'menu' | 'tools';

interface ViewerSheetProps {
  name: ViewerSheetName;
  file: FileReference;
  reader: Reader;
  navigation: ReaderNavigation;
  fileActions: FileActions;
  onChangeSheet(name: ViewerSheetName | undefined): void;
}

function ViewerMenu({ file, navigation, fileActions, onChangeSheet }: ViewerSheetProps): ReactNode {
  const { t } = useTranslation();
  const openTool = useToolOpener();
  const showToast = useShowToast();
  const { keepFile, printFile } = fileActions;

  function startQuoting(): void {
    if (!navigation.textTarget) navigation.toggleTextView();
    showToast({ tone: 'info', message: t('viewer.quote.hint') });
  }

  const items: MenuItem[] = [
    ...(keepFile ? [{ label: t('viewer.keep'), icon: FolderDown, onPress: keepFile }] : []),
    { label: t('viewer.quote.title'), icon: Quote, onPress: startQuoting },
    { label: t('viewer.print'), icon: Printer, onPress: printFile },
    {
      label: t('tools.names.fillSign'),
      icon: TOOL_TILES.fillSign.icon,
      onPress: () => openTool({ toolId: 'fillSign', inputs: [file] }),
    },
    { label: t('tools.useInAnotherTool'), icon: Wrench, onPress: () => onChangeSheet('tools') },
  ];
  return <MenuSheet title={file.name} items={items} onClose={() => onChangeSheet(undefined)} />;
}

export function ViewerSheet(props: ViewerSheetProps): ReactNode {
  const { name, file, reader, navigation, onChangeSheet } = props;
  const onClose = (): void => onChangeSheet(undefined);
  const pageListProps = {
    reader,
    currentPageIndex: navigation.pageIndex,
    onSelect: navigation.goToPage,
    onClose,
  };

  switch (name) {
    case 'contents':
      return <ContentsSheet {...pageListProps} onShowPages={() => onChangeSheet('pages')} />;
    case 'pages':
      return <ThumbnailSheet {...pageListProps} />;
    case 'find':
      return (
        <DocumentFindSheet
          file={file}
          reader={reader}
          onSelect={navigation.goToMatch}
          onClose={onClose}
        />
      );
    case 'menu':
      return <ViewerMenu {...props} />;
    case 'tools':
      return <ToolPickerSheet file={file} onClose={onClose} />;
  }
}
