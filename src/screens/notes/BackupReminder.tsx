import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { useOutputFiles } from '../../hooks/fileData';
import { useSetting, useUpdateSettings } from '../../hooks/settingsData';
import type { Note } from '../../records/records';
import { CONTENT_COLUMN, GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';
import {
  countFilesToBackUp,
  countNotesToBackUp,
  isReminderDismissed,
} from '../../transfer/backup/backupReminder';

/** Shows only while there is much that no shared backup holds. */
export function BackupReminder({ activeNotes }: { activeNotes: Note[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sharedBackupAt = useSetting('sharedBackupAt');
  const recentImports = useSetting('recentImports');
  const dismissedAt = useSetting('backupReminderDismissedAt');
  const updateMutation = useUpdateSettings();
  const { data: files } = useOutputFiles();
  const noteCount = useMemo(
    () => countNotesToBackUp(activeNotes, { sharedBackupAt, recentImports }),
    [activeNotes, sharedBackupAt, recentImports],
  );
  const fileCount = noteCount === 0 && files ? countFilesToBackUp(files, sharedBackupAt) : 0;

  if (noteCount + fileCount === 0 || isReminderDismissed(dismissedAt)) return null;
  return (
    <View style={styles.row}>
      <Touchable
        role="button"
        onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
        style={styles.message}
      >
        <Icon icon={Archive} size={16} color="secondaryText" />
        <AppText variant="help" color="secondaryText" style={styles.text}>
          {noteCount > 0
            ? t('notes.backupReminder.notes', { count: noteCount })
            : t('notes.backupReminder.files', { count: fileCount })}{' '}
          <AppText variant="help" color="accent">
            {t('transfer.backup.form.submit')}
          </AppText>
        </AppText>
      </Touchable>
      <IconButton
        icon={X}
        size={16}
        color="secondaryText"
        label={t('notes.backupReminder.dismiss')}
        onPress={() =>
          updateMutation.mutate({ backupReminderDismissedAt: new Date().toISOString() })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
  },
  message: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: { flex: 1 },
});
