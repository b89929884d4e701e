import { useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasElapsed } from '../../hooks/useHasElapsed';
import type { RunningTask } from '../../hooks/useTaskRunner';
import { Button } from '../controls/Button';
import { ProgressBar } from '../display/ProgressBar';
import { Spinner } from '../display/Spinner';
import { Dialog } from './Dialog';

interface TaskDialogProps {
  title: string;
  task: RunningTask;
  /** For a task that reports no progress. */
  isIndeterminate?: boolean;
}

// A shorter task ends without the dialog, which would only flash.
const APPEARANCE_DELAY_MS = 300;

/** The progress of a task. Only its Cancel button stops the task. */
export function TaskDialog({ title, task, isIndeterminate = false }: TaskDialogProps): ReactNode {
  const { t } = useTranslation();
  const { fraction, isCancelling } = useSyncExternalStore(
    task.store.subscribe,
    task.store.getState,
  );
  const isVisible = useHasElapsed(APPEARANCE_DELAY_MS);

  if (!isVisible) return null;
  return (
    <Dialog
      title={title}
      buttons={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isBusy={isCancelling}
          onPress={task.cancel}
        />
      }
    >
      {isIndeterminate ? (
        <Spinner label={title} />
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
    </Dialog>
  );
}
