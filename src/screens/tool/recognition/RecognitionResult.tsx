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
import type { RendererDocument } from '../../../pdf/renderer';
import { runWithDocument } from '../../../pdf/runWithDocument';
import { createFileReference } from '../../../storage/createFileReference';
import type { InputFile } from '../../../transfer/inputFile';
import { removeExtension } from '../../../utils/fileNames';
import { requireValue } from '../../../utils/requireValue';
import { OpenAsNoteButton } from '../job/OpenAsNoteButton';
import { Notice } from '../Notice';
import { useJobServices } from '../useJobServices';

async function readDocumentText(document: RendererDocument): Promise<string> {
  const texts: string[] = [];
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    texts.push((await document.readPageText(pageIndex)).text);
  }
  return texts.filter(Boolean).join('\n\n');
}

/** Also leads on to the tool that offered the recognition, or else to a note. */
export function RecognitionResult({
  files,
  summary,
  password,
  stepFileIds,
}: JobResult<'ocr' | 'imagesToPdf'> & { stepFileIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const { fileSystem, renderer } = useJobServices();
  const openTool = useToolOpener();
  const { nextToolId } = useRoute<RouteProps<'Tool'>['route']>().params;
  if (!summary) return null;
  const { recognizedPageCount, unreadPageIndexes } = summary;
  const file = requireValue(files[0], 'files[0]');
  const input = {
    ...createFileReference(storage, file),
    password,
    stepFileIds: [...stepFileIds, file.id],
  };
  const unreadPages = {
    count: unreadPageIndexes.length,
    pages: formatPageRanges(unreadPageIndexes),
  };

  async function openTextFile(): Promise<InputFile> {
    const source = await fileSystem.openSource(input.uri);
    const bytes = new TextEncoder().encode(
      await runWithDocument(renderer, { source, password }, readDocumentText),
    );
    return {
      name: `${removeExtension(file.name)}.txt`,
      size: bytes.length,
      readBytes: async () => bytes,
    };
  }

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
      {recognizedPageCount > 0 &&
        (nextToolId ? (
          <Button
            icon={TOOL_TILES[nextToolId].icon}
            label={t('tools.ocr.continue', { tool: t(`tools.names.${nextToolId}`) })}
            onPress={() => openTool({ toolId: nextToolId, inputs: [input] })}
          />
        ) : (
          <OpenAsNoteButton variant="secondary" openTextFile={openTextFile} />
        ))}
    </>
  );
}
