import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { Dialog } from '../../components/overlays/Dialog';

interface FinalClearDialogProps {
  onAccept(): void;
  onCancel(): void;
}

// The button appears where the first dialog's was, so a double tap would answer both dialogs.
const ACCEPT_DELAY_MS = 800;

/** The second confirmation of Clear all data. */
export function FinalClearDialog({ onAccept, onCancel }: FinalClearDialogProps): ReactNode {
  const { t } = useTranslation();
  const [canAccept, setCanAccept] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setCanAccept(true), ACCEPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Dialog
      title={t('settings.clear.second.title')}
      message={t('settings.clear.second.message')}
      onClose={onCancel}
      buttons={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button
            variant="danger"
            label={t('settings.clear.second.accept')}
            disabled={!canAccept}
            onPress={onAccept}
          />
        </>
      }
    />
  );
}
