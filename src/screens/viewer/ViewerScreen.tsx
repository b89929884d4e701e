import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Spinner } from '../../components/display/Spinner';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import type { RouteProps } from '../../navigation/routes';
import { DocumentViewer } from './DocumentViewer';
import { useStartingPosition } from './readingPosition';
import { useDeletionOnUnmount } from './useDeletionOnUnmount';

export function ViewerScreen({ route }: RouteProps<'Viewer'>): ReactNode {
  const { file, fileId, isTemporary = false, query } = route.params;
  const { t } = useTranslation();
  const start = useStartingPosition(file.uri, fileId);

  useDeletionOnUnmount(isTemporary ? file.uri : undefined);

  if (start.isPending) {
    return (
      <ScreenLayout kind="stack" title={file.name}>
        <Spinner label={t('common.loading')} style={StyleSheet.absoluteFill} />
      </ScreenLayout>
    );
  }
  return (
    <DocumentViewer file={file} isPicked={isTemporary} start={start.data} initialQuery={query} />
  );
}
