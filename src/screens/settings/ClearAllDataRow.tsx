import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyDialog } from '../../components/overlays/BusyDialog';
import { useClearAllData } from '../../hooks/settingsData';
import { useShowToast } from '../../hooks/toasts';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useHaptic } from '../../hooks/useHaptic';
import { FinalClearDialog } from './FinalClearDialog';
import { SettingsRow } from './SettingsRow';

export function ClearAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const clearMutation = useClearAllData();
  const playHaptic = useHaptic();
  const [isFinalDialogOpen, setIsFinalDialogOpen] = useState(false);

  function showFirstLaunchState(): void {
    // A new route mounts new screens, which discards every filter, query and scroll position.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({ tone: 'success', message: t('settings.clear.done') });
  }

  async function requestFirstConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.clear.first.title'),
      message: t('settings.clear.first.message'),
      acceptLabel: t('settings.clear.first.accept'),
      isDestructive: true,
    });
    setIsFinalDialogOpen(isConfirmed);
  }

  function clearAllData(): void {
    playHaptic();
    setIsFinalDialogOpen(false);
    clearMutation.mutate(undefined, { onSuccess: showFirstLaunchState });
  }

  return (
    <>
      <SettingsRow
        icon={Eraser}
        label={t('settings.clear.label')}
        help={t('settings.clear.help')}
        isDestructive
        accessory={null}
        onPress={requestFirstConfirmation}
      />
      {isFinalDialogOpen && (
        <FinalClearDialog onAccept={clearAllData} onCancel={() => setIsFinalDialogOpen(false)} />
      )}
      {clearMutation.isPending && <BusyDialog title={t('settings.clear.progress')} />}
    </>
  );
}
