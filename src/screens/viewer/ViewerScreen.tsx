import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/display/EmptyState';
import { IconButton } from '../../components/controls/IconButton';
import { PasswordDialog } from '../../components/overlays/PasswordDialog';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Spinner } from '../../components/display/Spinner';
import { ToolPickerSheet } from '../../components/files/ToolPickerSheet';
import type { PdfViewHandle } from '../../device/pdfView';
import { useDevice } from '../../hooks/services';
import { useShowError } from '../../hooks/toasts';
import type { RouteProps } from '../../navigation/routes';
import { attemptCleanup } from '../../storage/attemptCleanup';
import { MIME_TYPES } from '../../records/records';
import { PageControls } from './PageControls';
import { useViewerDocument } from './useViewerDocument';

export function ViewerScreen({ navigation, route }: RouteProps<'Viewer'>): ReactNode {
  const { file, isTemporary } = route.params;
  const { t } = useTranslation();
  const showError = useShowError();
  const { PdfView, externalApps, fileSystem } = useDevice();
  const viewRef = useRef<PdfViewHandle>(null);
  const [isToolPickerOpen, setIsToolPickerOpen] = useState(false);
  const { status, pageNumber, pageCount, viewKey, viewProps, submitPassword } = useViewerDocument();

  useEffect(() => {
    if (!isTemporary) return undefined;
    return () => void attemptCleanup(fileSystem.deleteEntry(file.uri));
  }, [fileSystem, file.uri, isTemporary]);

  return (
    <ScreenLayout
      kind="stack"
      title={file.name}
      actions={
        status === 'loaded' && (
          <>
            <IconButton
              icon={Wrench}
              label={t('tools.useInAnotherTool')}
              onPress={() => setIsToolPickerOpen(true)}
            />
            <IconButton
              icon={Share2}
              label={t('common.share')}
              onPress={() => externalApps.shareFile(file.uri, MIME_TYPES.pdf).catch(showError)}
            />
          </>
        )
      }
      footer={
        status === 'loaded' && (
          <PageControls
            pageNumber={pageNumber}
            pageCount={pageCount}
            onGoToPage={(page) => viewRef.current?.goToPage(page)}
          />
        )
      }
    >
      {status === 'unreadable' ? (
        <EmptyState
          icon={FileX}
          title={t('pdfErrors.unreadable')}
          hint={t('viewer.unreadableHint')}
          action={{ label: t('viewer.close'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <PdfView key={viewKey} ref={viewRef} uri={file.uri} {...viewProps} />
      )}
      {status === 'loading' && (
        <Spinner label={t('common.loading')} style={StyleSheet.absoluteFill} />
      )}
      {status === 'password' && (
        <PasswordDialog
          fileName={file.name}
          onSubmit={submitPassword}
          onCancel={() => navigation.goBack()}
        />
      )}
      {isToolPickerOpen && (
        <ToolPickerSheet file={file} onClose={() => setIsToolPickerOpen(false)} />
      )}
    </ScreenLayout>
  );
}
