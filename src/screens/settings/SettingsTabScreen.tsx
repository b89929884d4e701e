import { useNavigation } from '@react-navigation/native';
import FolderIcon from 'lucide-react-native/icons/folder';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Vibrate from 'lucide-react-native/icons/vibrate';
import WholeWord from 'lucide-react-native/icons/whole-word';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceGroup } from '../../components/controls/ChoiceGroup';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useSetting, useUpdateSettings } from '../../hooks/settingsData';
import {
  DELETED_NOTE_RETENTION_DAYS,
  EDITOR_FONT_SIZES,
  THEME_SETTINGS,
} from '../../records/records';
import { CONTENT_COLUMN, GUTTER } from '../../theme/metrics';
import { AppLockSection } from './AppLockSection';
import { ClearAllDataRow } from './ClearAllDataRow';
import { LanguageRow } from './LanguageRow';
import { SettingsCard } from './SettingsCard';
import { SettingsRow } from './SettingsRow';
import { SettingsSwitch } from './SettingsSwitch';
import { TransferSection } from './transfer/TransferSection';

export function SettingsTabScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editorFontSize = useSetting('editorFontSize');
  const theme = useSetting('theme');
  const updateMutation = useUpdateSettings();

  return (
    <ScreenLayout kind="tab" title={t('app.tabs.settings')}>
      <ScrollView contentContainerStyle={styles.content}>
        <TransferSection />
        <SettingsCard title={t('settings.editor')}>
          <ChoiceGroup
            label={t('settings.fontSize')}
            options={EDITOR_FONT_SIZES.map((value) => ({ value, label: String(value) }))}
            value={editorFontSize}
            onChange={(value) => updateMutation.mutate({ editorFontSize: value })}
          />
          <SettingsSwitch
            setting="showCounts"
            icon={WholeWord}
            label={t('settings.counts')}
            help={t('settings.countsHelp')}
          />
        </SettingsCard>
        <SettingsCard title={t('app.tabs.notes')}>
          <SettingsRow
            icon={FolderIcon}
            label={t('folders.title')}
            help={t('settings.foldersHelp')}
            onPress={() => navigation.navigate('Folders')}
          />
          <SettingsRow
            icon={Trash}
            label={t('recentlyDeleted.title')}
            help={t('settings.recentlyDeletedHelp', { days: DELETED_NOTE_RETENTION_DAYS })}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
        </SettingsCard>
        <SettingsCard title={t('settings.general')}>
          <ChoiceGroup
            label={t('settings.theme')}
            options={THEME_SETTINGS.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={theme}
            onChange={(value) => updateMutation.mutate({ theme: value })}
          />
          <LanguageRow />
          <SettingsSwitch
            setting="haptics"
            icon={Vibrate}
            label={t('settings.haptics')}
            help={t('settings.hapticsHelp')}
          />
        </SettingsCard>
        <SettingsCard title={t('settings.privacy')}>
          <AppLockSection />
          <SettingsRow
            icon={ShieldCheck}
            label={t('about.title')}
            help={t('settings.aboutHelp')}
            onPress={() => navigation.navigate('About')}
          />
          <ClearAllDataRow />
        </SettingsCard>
      </ScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: 16, padding: GUTTER, paddingTop: 4 },
});
