import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyDialog } from '../../components/overlays/BusyDialog';
import { usePendingBatchSize } from '../../hooks/noteBatches';

// A smaller batch is written before the user could open and change one of its notes.
const MIN_BLOCKING_BATCH_SIZE = 20;

/**
 * Blocks input during a long batch, which would overwrite an edit made meanwhile. The Notes tab
 * is always mounted, so this also covers batches from Recently deleted and the Undo toast.
 */
export function BatchProgressDialog(): ReactNode {
  const { t } = useTranslation();
  const count = usePendingBatchSize();
  return count >= MIN_BLOCKING_BATCH_SIZE && <BusyDialog title={t('notes.updating', { count })} />;
}
