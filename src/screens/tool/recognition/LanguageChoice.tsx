import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '../../../components/controls/ChoiceGroup';
import { ENDONYMS } from '../../../i18n/languageNames';
import { LANGUAGE_CODES, type LanguageCode } from '../../../records/records';

interface LanguageChoiceProps {
  value: LanguageCode;
  help?: string;
  onChange(language: LanguageCode): void;
}

const LANGUAGE_OPTIONS = LANGUAGE_CODES.map((value) => ({ value, label: ENDONYMS[value] }));

export function LanguageChoice(props: LanguageChoiceProps): ReactNode {
  const { t } = useTranslation();
  return <ChoiceGroup label={t('tools.ocr.language')} options={LANGUAGE_OPTIONS} {...props} />;
}
