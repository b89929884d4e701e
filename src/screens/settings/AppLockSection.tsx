import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLock } from '../../components/appLock/AppLockGate';
import { AppText } from '../../components/display/AppText';
import { ChoiceSheet } from '../../components/overlays/ChoiceSheet';
import { useSetting, useUpdateSettings } from '../../hooks/settingsData';
import { useShowToast } from '../../hooks/toasts';
import { APP_LOCK_DELAYS_SECONDS } from '../../records/records';
import { SettingsRow } from './SettingsRow';
import { SettingsSwitchRow } from './SettingsSwitch';

export function AppLockSection(): ReactNode {
  const { t } = useTranslation();
  const lock = useAppLock();
  const showToast = useShowToast();
  const delaySeconds = useSetting('appLockDelaySeconds');
  const updateMutation = useUpdateSettings();
  // The native switch springs back unless `value` follows it while the phone asks.
  const [pendingValue, setPendingValue] = useState<boolean>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // Asking first proves that the owner can unlock, and keeps a borrower from turning it off.
  async function changeLock(isEnabled: boolean): Promise<void> {
    setPendingValue(isEnabled);
    const result = await lock.authenticateOwner({
      message: t('appLock.changePrompt'),
      cancelLabel: t('common.cancel'),
    });
    if (result === 'confirmed' || (result === 'noScreenLock' && !isEnabled)) {
      updateMutation.mutate(
        { appLockDelaySeconds: isEnabled ? 0 : null },
        { onSettled: () => setPendingValue(undefined) },
      );
      return;
    }
    setPendingValue(undefined);
    if (result === 'cancelled') return;
    showToast({
      tone: 'error',
      message: t(result === 'failed' ? 'appLock.hints.failed' : 'appLock.needsScreenLock'),
    });
  }

  function formatDelay(seconds: number): string {
    return seconds === 0
      ? t('appLock.immediately')
      : t('appLock.afterMinutes', { count: seconds / 60 });
  }

  return (
    <>
      <SettingsSwitchRow
        icon={LockKeyhole}
        label={t('appLock.title')}
        help={t('appLock.help')}
        value={pendingValue ?? delaySeconds !== null}
        onChange={(isEnabled) => void changeLock(isEnabled)}
      />
      {delaySeconds !== null && (
        <>
          <SettingsRow
            icon={Timer}
            label={t('appLock.delay')}
            help={formatDelay(delaySeconds)}
            onPress={() => setIsSheetOpen(true)}
          />
          <AppText variant="help" color="secondaryText">
            {t('appLock.switcherHelp')}
          </AppText>
        </>
      )}
      {isSheetOpen && (
        <ChoiceSheet
          label={t('appLock.delay')}
          options={APP_LOCK_DELAYS_SECONDS.map((value) => ({ value, label: formatDelay(value) }))}
          value={delaySeconds}
          onChange={(seconds) => updateMutation.mutate({ appLockDelaySeconds: seconds })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
