import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetting, useUpdateSettings } from '../../hooks/settingsData';
import { Button } from '../controls/Button';
import { Dialog } from '../overlays/Dialog';

/** Says at launch that the previous process ended during a restore or an import. */
export function UnfinishedTransferDialog(): ReactNode {
  const { t } = useTranslation();
  const updateMutation = useUpdateSettings();
  // Read once: later values belong to a transfer that is still running.
  const [transfer, setTransfer] = useState(useSetting('unfinishedTransfer'));

  function closeDialog(): void {
    setTransfer(null);
    updateMutation.mutate({ unfinishedTransfer: null });
  }

  if (!transfer) return null;
  return (
    <Dialog
      title={t(`transfer.tasks.${transfer}.unfinished`)}
      message={t(`transfer.tasks.${transfer}.interrupted`)}
      onClose={closeDialog}
      buttons={<Button label={t('common.close')} onPress={closeDialog} />}
    />
  );
}
