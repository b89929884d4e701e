import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { useSetting, useUpdateSettings } from '../../hooks/settingsData';
import { ENDONYMS } from '../../i18n/languageNames';
import { LANGUAGE_CODES, type Settings } from '../../records/records';
import { SettingsRow } from './SettingsRow';

const LANGUAGE_SETTINGS = ['system', ...LANGUAGE_CODES] as const;

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const currentLanguage = useSetting('language');
  const updateMutation = useUpdateSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLanguageName(language: Settings['language']): string {
    return language === 'system' ? t('settings.deviceLanguage') : ENDONYMS[language];
  }

  return (
    <>
      <SettingsRow
        icon={Languages}
        label={t('settings.language')}
        help={getLanguageName(currentLanguage)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          label={t('settings.language')}
          options={LANGUAGE_SETTINGS.map((value) => ({ value, label: getLanguageName(value) }))}
          value={currentLanguage}
          onChange={(language) => updateMutation.mutate({ language })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
