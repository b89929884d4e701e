import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useStorage } from '../../../hooks/services';
import { formatPageRanges } from '../../../jobs/pageRanges';
import type { JobResult } from '../../../jobs/runJob';
import type { InputFile } from '../../../transfer/inputFile';
import { requireValue } from '../../../utils/requireValue';
import { Notice } from '../Notice';
import { OpenAsNoteButton } from './OpenAsNoteButton';

export function TextResult({ files, summary }: JobResult<'toText'>): ReactNode {
  const { t } = useTranslation();
  const storage = useStorage();
  const { fileSystem } = useDevice();
  const { unreadPageIndexes } = summary;
  const unreadPages = {
    count: unreadPageIndexes.length,
    pages: formatPageRanges(unreadPageIndexes),
  };

  async function openTextFile(): Promise<InputFile> {
    const file = requireValue(files[0], 'files[0]');
    const source = await fileSystem.openSource(storage.getFileUri(file));
    return { name: file.name, size: source.size, readBytes: () => source.read(0, source.size) };
  }

  return (
    <>
      {unreadPages.count > 0 && (
        <Notice tone="warning" message={t('tools.toText.unread', unreadPages)} />
      )}
      <OpenAsNoteButton variant="primary" openTextFile={openTextFile} />
    </>
  );
}
