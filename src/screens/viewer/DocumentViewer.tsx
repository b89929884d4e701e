import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { lazy, Suspense, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/display/EmptyState';
import { Spinner } from '../../components/display/Spinner';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { PasswordDialog } from '../../components/overlays/PasswordDialog';
import { TaskDialog } from '../../components/overlays/TaskDialog';
import type { PdfViewHandle } from '../../device/pdfView';
import { useDevice } from '../../hooks/services';
import type { FileReference } from '../../storage/createFileReference';
import { MatchBanner } from './find/MatchBanner';
import { FirstMatchSearch } from './FirstMatchSearch';
import { FormBanner } from './FormBanner';
import { usePositionSaving, type StartingPosition } from './readingPosition';
import { RecognitionBanner } from './textView/RecognitionBanner';
import { useExternalLinkOpener } from './useExternalLinkOpener';
import { useFileActions } from './useFileActions';
import { useReader } from './useReader';
import { useReaderNavigation } from './useReaderNavigation';
import { useViewerDocument } from './useViewerDocument';
import { useViewerHeader } from './useViewerHeader';
import { ViewerFooter } from './ViewerFooter';
import { ViewerSheet, type ViewerSheetName } from './ViewerSheet';

// Lazy, so that launch does not evaluate the WebView's script and font.
const TextView = lazy(async () => ({ default: (await import('./textView/TextView')).TextView }));

interface DocumentViewerProps {
  file: FileReference;
  isPicked: boolean;
  /** Undefined if it could not be read. */
  start: StartingPosition | undefined;
  initialQuery: string | undefined;
}

export function DocumentViewer({
  isPicked,
  start,
  initialQuery,
  ...props
}: DocumentViewerProps): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { PdfView } = useDevice();
  const viewRef = useRef<PdfViewHandle>(null);
  const { status, pageCount, viewKey, viewProps, submitPassword } = useViewerDocument(
    props.file.password,
  );
  const file = { ...props.file, password: viewProps.password };
  const reader = useReader(file, pageCount, initialQuery);
  const navigation = useReaderNavigation(viewRef, reader.search);
  const { pageIndex, textTarget, setPageIndex } = navigation;
  const fileActions = useFileActions(file, isPicked);
  const openExternalLink = useExternalLinkOpener();
  const [sheetName, setSheetName] = useState<ViewerSheetName>();
  const [awaitsFirstMatch, setAwaitsFirstMatch] = useState(Boolean(initialQuery));
  // The user has taken over, so a late match must not move the page.
  if (awaitsFirstMatch && sheetName) setAwaitsFirstMatch(false);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const header = useViewerHeader(file, reader.search, {
    onGoToMatch: navigation.goToMatch,
    onKeep: fileActions.keepFile,
    onOpenMenu: () => setSheetName('menu'),
  });
  const isLoaded = status === 'loaded';
  const hasBars = isLoaded && !areBarsHidden;

  usePositionSaving(start?.documentId, pageIndex + 1, pageCount);
  usePositionSaving(fileActions.keptFileId, pageIndex + 1, pageCount);

  function showFirstMatch(hasMatch: boolean): void {
    setAwaitsFirstMatch(false);
    if (hasMatch) navigation.goToMatch(0);
    else setSheetName('find');
  }

  function handleTap(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else setAreBarsHidden(hasBars);
  }

  function handleExternalLink(address: string): void {
    // The same tap has also been reported to `handleTap`.
    setAreBarsHidden(false);
    void openExternalLink(address);
  }

  if (status === 'unreadable') {
    return (
      <ScreenLayout kind="stack" title={file.name}>
        <EmptyState
          icon={FileX}
          title={t('pdfErrors.unreadable')}
          hint={t('viewer.unreadableHint')}
          action={{ label: t('viewer.close'), onPress: () => goBack() }}
        />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      kind="stack"
      {...(isLoaded ? header : { title: file.name })}
      isHeaderHidden={areBarsHidden}
      footer={
        hasBars && (
          <ViewerFooter reader={reader} navigation={navigation} onOpenSheet={setSheetName} />
        )
      }
    >
      {isLoaded && awaitsFirstMatch && (
        <FirstMatchSearch reader={reader} onSettled={showFirstMatch} />
      )}
      {hasBars && !textTarget && reader.hasForm && <FormBanner file={file} />}
      {hasBars && !textTarget && (
        <MatchBanner search={reader.search} onPress={() => setSheetName('find')} />
      )}
      {hasBars && textTarget && (
        <RecognitionBanner file={file} reader={reader} pageIndex={pageIndex} />
      )}
      <View style={styles.fill}>
        {/* Stays mounted under the text view, which would otherwise cost a reload. */}
        <View aria-hidden={textTarget !== undefined} style={styles.fill}>
          <PdfView
            key={viewKey}
            ref={viewRef}
            uri={file.uri}
            initialPageNumber={start?.pageNumber ?? 1}
            onPageChange={(pageNumber) => !textTarget && setPageIndex(pageNumber - 1)}
            onTap={handleTap}
            onExternalLink={handleExternalLink}
            {...viewProps}
          />
        </View>
        {textTarget && (
          <Suspense>
            <TextView
              reader={reader}
              fileName={file.name}
              target={textTarget}
              onPageChange={setPageIndex}
              onTap={handleTap}
              onCrash={navigation.toggleTextView}
            />
          </Suspense>
        )}
      </View>
      {status === 'loading' && (
        <Spinner label={t('common.loading')} style={StyleSheet.absoluteFill} />
      )}
      {status === 'password' && (
        <PasswordDialog fileName={file.name} onSubmit={submitPassword} onCancel={() => goBack()} />
      )}
      {isLoaded && sheetName && (
        <ViewerSheet
          name={sheetName}
          file={file}
          reader={reader}
          navigation={navigation}
          fileActions={fileActions}
          onChangeSheet={setSheetName}
        />
      )}
      {fileActions.task && <TaskDialog title={t('viewer.preparing')} task={fileActions.task} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
