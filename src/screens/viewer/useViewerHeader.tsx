import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share2 from 'lucide-react-native/icons/share-2';
import X from 'lucide-react-native/icons/x';
import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/controls/IconButton';
import { useDevice } from '../../hooks/services';
import { useShowError } from '../../hooks/toasts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { DocumentSearch } from '../../jobs/reader/DocumentSearch';
import { MIME_TYPES } from '../../records/records';
import type { FileReference } from '../../storage/createFileReference';

interface HeaderHandlers {
  onGoToMatch(matchIndex: number): void;
  onKeep: (() => void) | undefined;
  onOpenMenu(): void;
}

interface HeaderProps {
  title: string;
  actions: ReactNode;
}

/** The file's name and actions or, while a match is shown, the controls that step through them. */
export function useViewerHeader(
  file: FileReference,
  search: DocumentSearch,
  { onGoToMatch, onKeep, onOpenMenu }: HeaderHandlers,
): HeaderProps {
  const { t } = useTranslation();
  const { externalApps } = useDevice();
  const showError = useShowError();
  const activeIndex = useSyncExternalStore(
    search.subscribe,
    () => search.getState().activeIndex ?? -1,
  );
  const total = useSyncExternalStore(search.subscribe, () =>
    activeIndex < 0 ? 0 : search.getState().matches.length,
  );
  const matchPosition = t('editor.find.position', { position: activeIndex + 1, total });

  useAnnouncement(total > 0 ? matchPosition : undefined);

  if (total > 0) {
    return {
      title: matchPosition,
      actions: (
        <>
          <IconButton
            icon={ChevronUp}
            label={t('editor.find.previous')}
            isRepeatable
            onPress={() => onGoToMatch((activeIndex + total - 1) % total)}
          />
          <IconButton
            icon={ChevronDown}
            label={t('editor.find.next')}
            isRepeatable
            onPress={() => onGoToMatch((activeIndex + 1) % total)}
          />
          <IconButton icon={X} label={t('viewer.find.end')} onPress={() => search.clearSearch()} />
        </>
      ),
    };
  }
  return {
    title: file.name,
    actions: (
      <>
        {onKeep && <IconButton icon={FolderDown} label={t('viewer.keep')} onPress={onKeep} />}
        <IconButton
          icon={Share2}
          label={t('common.share')}
          onPress={() => externalApps.shareFile(file.uri, MIME_TYPES.pdf).catch(showError)}
        />
        <IconButton icon={EllipsisVertical} label={t('common.moreOptions')} onPress={onOpenMenu} />
      </>
    ),
  };
}
