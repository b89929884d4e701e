import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { TOOL_TILES } from '../../../components/files/toolTiles';
import { useStorage } from '../../../hooks/services';
import { useToolOpener } from '../../../hooks/useToolOpener';
import { formatPageRanges } from '../../../jobs/pageRanges';
import type { JobResult } from '../../../jobs/runJob';
import type { RouteProps } from '../../../navigation/routes';
import { createFileReference } from '../../../storage/createFileReference';
import { Notice } from '../Notice';

/** Also leads on to the tool that offered the recognition, or else to PDF to Text. */
export function RecognitionResult({
  files,
  summary,
  password,
}: JobResult<'ocr' | 'imagesToPdf'>): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const openTool = useToolOpener();
  const { nextToolId } = useRoute<RouteProps<'Tool'>['route']>().params;
  if (!summary) return null;
  const { recognizedPageCount, unreadPageIndexes } = summary;
  const toolId = nextToolId ?? 'toText';
  const inputs = files.map((file) => ({ ...createFileReference(storage, file), password }));
  const unreadPages = {
    count: unreadPageIndexes.length,
    pages: formatPageRanges(unreadPageIndexes),
  };

  return (
    <>
      {recognizedPageCount > 0 && (
        <Notice
          tone="info"
          title={t('tools.ocr.recognized', { count: recognizedPageCount })}
          message={t('tools.ocr.caution')}
        />
      )}
      {unreadPages.count > 0 && (
        <Notice tone="warning" message={t('tools.ocr.unread', unreadPages)} />
      )}
      {recognizedPageCount > 0 && (
        <Button
          variant={nextToolId ? undefined : 'secondary'}
          icon={TOOL_TILES[toolId].icon}
          label={t('tools.ocr.continue', { tool: t(`tools.names.${toolId}`) })}
          onPress={() => openTool({ toolId, inputs })}
        />
      )}
    </>
  );
}
