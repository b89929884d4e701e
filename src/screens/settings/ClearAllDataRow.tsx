import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyDialog } from '../../components/overlays/BusyDialog';
import { useClearAllData } from '../../hooks/settingsData';
import { useShowToast } from '../../hooks/toasts';
import { useConfirmation } from '../../hooks/useConfirmation';
import { SettingsRow } from './SettingsRow';

export function ClearAllDataRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const clearMutation = useClearAllData();

  function showFirstLaunchState(): void {
    // A new route mounts new screens, which discards every filter, query and scroll position.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({ tone: 'success', message: { key: 'settings.clear.done' } });
  }

  async function requestClearing(): Promise<void> {
    for (const step of ['first', 'second'] as const) {
      const isConfirmed = await requestConfirmation({
        title: t(`settings.clear.${step}.title`),
        message: t(`settings.clear.${step}.message`),
        acceptLabel: t(`settings.clear.${step}.accept`),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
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
        onPress={requestClearing}
      />
      {clearMutation.isPending && <BusyDialog title={t('settings.clear.progress')} />}
    </>
  );
}
