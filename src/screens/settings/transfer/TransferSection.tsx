import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../../components/display/AppText';
import { TransferDialogs } from '../../../components/transfer/TransferDialogs';
import { useOutputFiles } from '../../../hooks/fileData';
import { useSetting } from '../../../hooks/settingsData';
import { useFileOpener } from '../../../hooks/useFileOpener';
import { useImportAction } from '../../../hooks/useImportAction';
import { useRestoreAction } from '../../../hooks/useRestoreAction';
import { useTransferRunner } from '../../../hooks/useTransferRunner';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { usePalette } from '../../../theme/PaletteProvider';
import { SettingsCard } from '../SettingsCard';
import { SettingsRow } from '../SettingsRow';
import { BackupSheet } from './BackupSheet';
import { listBackupStates } from './listBackupStates';
import { useBackupAction } from './useBackupAction';

export function TransferSection(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { formatDateTime } = useFormatters();
  const lastBackupAt = useSetting('lastBackupAt');
  const sharedBackupAt = useSetting('sharedBackupAt');
  const { data: files } = useOutputFiles();
  const { shareFile } = useFileOpener();
  const backups = files ? listBackupStates(files, { lastBackupAt, sharedBackupAt }) : [];
  const localBackup = backups.find((backup) => backup.location === 'local');
  const backupSummary = backups
    .map(({ location, createdAt }) =>
      t(`transfer.backup.${location}`, { date: formatDateTime(createdAt) }),
    )
    .join(' ');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const runner = useTransferRunner();
  const startBackup = useBackupAction(runner);
  const restoreAction = useRestoreAction(runner);
  const importAction = useImportAction(runner);
  // The picker can take seconds to copy a large file before any dialog opens.
  const isPicking = restoreAction.isPending || importAction.isPending;
  const spinner = <ActivityIndicator aria-hidden color={palette.accent} />;

  return (
    <SettingsCard title={t('transfer.title')}>
      <AppText variant="help" color="secondaryText">
        {t('transfer.help')}
      </AppText>
      <SettingsRow
        icon={Archive}
        label={t('transfer.backup.label')}
        help={files && (backupSummary || t('transfer.backup.never'))}
        disabled={isPicking}
        onPress={() => setIsSheetOpen(true)}
      />
      {localBackup && (
        <SettingsRow
          icon={Share2}
          label={t('transfer.backup.share')}
          accessory={null}
          onPress={() => shareFile(localBackup.file)}
        />
      )}
      <SettingsRow
        icon={ArchiveRestore}
        label={t('transfer.restore.label')}
        help={t('transfer.restore.help')}
        accessory={restoreAction.isPending ? spinner : undefined}
        disabled={isPicking}
        onPress={restoreAction.start}
      />
      <SettingsRow
        icon={FileInput}
        label={t('transfer.import.label')}
        help={t('transfer.import.help')}
        accessory={importAction.isPending ? spinner : undefined}
        disabled={isPicking}
        onPress={importAction.start}
      />
      {isSheetOpen && (
        <BackupSheet
          files={files ?? []}
          onSubmit={(options) => {
            setIsSheetOpen(false);
            void startBackup(options);
          }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
      <TransferDialogs runner={runner} />
    </SettingsCard>
  );
}
