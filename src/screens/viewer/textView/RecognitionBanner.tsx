import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CACHE_KEYS } from '../../../hooks/queryCache';
import { useRecognitionAction } from '../../../hooks/useRecognitionAction';
import type { FileReference } from '../../../storage/createFileReference';
import { ActionBanner } from '../ActionBanner';
import type { Reader } from '../useReader';

interface RecognitionBannerProps {
  file: FileReference;
  reader: Reader;
  pageIndex: number;
}

/** Appears at the first page without text, and stays, so that the text below does not jump. */
export function RecognitionBanner({ file, reader, pageIndex }: RecognitionBannerProps): ReactNode {
  const { t } = useTranslation();
  const action = useRecognitionAction(file);
  const [isShown, setIsShown] = useState(false);
  const { data: isPageEmpty } = useQuery({
    queryKey: [...CACHE_KEYS.viewer, reader.id, 'isPageEmpty', pageIndex],
    queryFn: async () => (await reader.pdf.readPageText(pageIndex)) === '',
    gcTime: 0,
  });
  if (isPageEmpty && !isShown) setIsShown(true);

  return isShown && <ActionBanner message={t('viewer.text.scanHint')} action={action} />;
}
