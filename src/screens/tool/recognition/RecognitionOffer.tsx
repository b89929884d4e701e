import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePageTexts } from '../../../hooks/usePageTexts';
import { useRecognitionAction } from '../../../hooks/useRecognitionAction';
import { Notice } from '../Notice';
import type { OptionsProps } from '../options/optionsProps';

/** Shown before PDF to Text runs, if its input has pages without text. */
export function RecognitionOffer({ input }: OptionsProps<'toText'>): ReactNode {
  const { t } = useTranslation();
  const action = useRecognitionAction(input, { nextToolId: 'toText' });
  const count = usePageTexts(input).pages.filter(({ isSearchable }) => !isSearchable).length;
  return (
    count > 0 && <Notice tone="warning" message={t('tools.ocr.offer', { count })} action={action} />
  );
}
