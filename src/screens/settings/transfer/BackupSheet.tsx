import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { SwitchRow } from '../../../components/controls/SwitchRow';
import { TextField } from '../../../components/controls/TextField';
import { usePasswordField } from '../../../components/controls/usePasswordField';
import { AppText } from '../../../components/display/AppText';
import { Sheet } from '../../../components/overlays/Sheet';
import { useEngineWarmUp } from '../../../hooks/EngineProvider';
import { describeError } from '../../../i18n/describeError';
import { useFormatters } from '../../../i18n/LocaleProvider';
import { findConfirmationError, findTypedPasswordError } from '../../../jobs/passwordRules';
import type { OutputFile } from '../../../records/records';
import type { BackupOptions } from '../../../transfer/backup/createBackup';
import { listBackupFiles } from '../../../transfer/backup/listBackupFiles';

interface BackupSheetProps {
  /** Everything in Files. */
  files: OutputFile[];
  onSubmit(options: BackupOptions): void;
  onClose(): void;
}

export function BackupSheet({ files, onSubmit, onClose }: BackupSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const confirmationRef = useRef<TextInput>(null);
  const [includesFiles, setIncludesFiles] = useState(true);
  const [hasPassword, setHasPassword] = useState(true);
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [isVisible, setIsVisible] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const passwordField = usePasswordField({ isVisible, setIsVisible: changeIsVisible });
  useEngineWarmUp();

  const backupFiles = listBackupFiles(files);
  const size = formatFileSize(backupFiles.reduce((total, file) => total + file.sizeBytes, 0));
  const passwordError = findTypedPasswordError(password);
  const confirmationError = isVisible ? undefined : findConfirmationError(password, confirmation);

  // A field that is unmounted loses its text.

  function changeHasPassword(value: boolean): void {
    setHasPassword(value);
    setPassword('');
    setConfirmation('');
    setShowsErrors(false);
  }

  function changeIsVisible(value: boolean): void {
    setIsVisible(value);
    setConfirmation('');
  }

  function formatError(error: Error | undefined): string | undefined {
    return showsErrors && error ? describeError(error, t) : undefined;
  }

  function submitOptions(): void {
    if (hasPassword && (passwordError || confirmationError)) setShowsErrors(true);
    else onSubmit({ password: hasPassword ? password : null, includesFiles });
  }

  return (
    <Sheet title={t('transfer.backup.form.title')} onClose={onClose} hasUserInput={password !== ''}>
      <View style={styles.form}>
        {backupFiles.length > 0 && (
          <SwitchRow
            label={t('transfer.backup.form.includeFiles')}
            help={t('transfer.backup.form.fileCount', { count: backupFiles.length, size })}
            value={includesFiles}
            onChange={setIncludesFiles}
          />
        )}
        <SwitchRow
          label={t('transfer.backup.form.protect')}
          help={hasPassword ? t('tools.protect.notStored') : undefined}
          value={hasPassword}
          onChange={changeHasPassword}
        />
        {hasPassword ? (
          <TextField
            {...passwordField}
            label={t('tools.protect.password')}
            help={t('tools.protect.help')}
            returnKeyType={isVisible ? 'go' : 'next'}
            submitBehavior="submit"
            error={formatError(passwordError)}
            onChangeText={setPassword}
            onSubmitEditing={() => (isVisible ? submitOptions() : confirmationRef.current?.focus())}
          />
        ) : (
          <AppText role="alert" variant="help" color="warning">
            {t('transfer.backup.form.unprotected')}
          </AppText>
        )}
        {hasPassword && !isVisible && (
          <TextField
            {...passwordField}
            ref={confirmationRef}
            label={t('tools.protect.confirmation')}
            accessory={undefined}
            returnKeyType="go"
            error={formatError(confirmationError)}
            onChangeText={setConfirmation}
            onSubmitEditing={submitOptions}
          />
        )}
        <Button
          label={t(
            hasPassword ? 'transfer.backup.form.submit' : 'transfer.backup.form.submitUnprotected',
          )}
          onPress={submitOptions}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16 },
});
