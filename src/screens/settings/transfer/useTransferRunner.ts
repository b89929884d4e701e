import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CACHE_KEYS } from '../../../hooks/queryCache';
import { useDevice, useStorage } from '../../../hooks/services';
import { useShowToast } from '../../../hooks/toasts';
import { describeError } from '../../../i18n/describeError';
import type { TransferContext } from '../../../transfer/transferContext';
import { createReentryGuard } from '../../../utils/createReentryGuard';
import { ObservableState } from '../../../utils/ObservableState';
import { throttleProgress } from '../../../utils/throttleProgress';
import { CancelledError, TimeSlicer } from '../../../utils/TimeSlicer';

const CHANGED_QUERY_KEYS = {
  backup: [CACHE_KEYS.files],
  check: [],
  restore: [CACHE_KEYS.notes, CACHE_KEYS.folders],
  import: [CACHE_KEYS.notes, CACHE_KEYS.folders],
};

type TaskName = keyof typeof CHANGED_QUERY_KEYS;
type TransferTask<Result> = (context: TransferContext) => Promise<Result>;

// A shorter task ends without a progress dialog, which would only flash.
const PROGRESS_DELAY_MS = 300;

export interface TransferProgress {
  title: string;
  /** Outside React state, so that a change renders the progress bar alone. */
  store: ObservableState<{ fraction: number }>;
  cancel(): void;
}

export interface TransferNotice {
  title: string;
  lines: string[];
  errorLines: string[];
}

export interface TransferRunner {
  progress: TransferProgress | null;
  notice: TransferNotice | null;
  setNotice(notice: TransferNotice | null): void;
  /** Resolves with undefined if a task is running, or after reporting a failure or cancellation. */
  runTask<Result>(name: TaskName, task: TransferTask<Result>): Promise<Result | undefined>;
}

/** Holds what backup, restore and import share: progress, cancellation and the outcome. */
export function useTransferRunner(): TransferRunner {
  const { t } = useTranslation();
  const storage = useStorage();
  const device = useDevice();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const [notice, setNotice] = useState<TransferNotice | null>(null);
  const [runGuarded] = useState(createReentryGuard);

  async function refreshCaches(name: TaskName): Promise<void> {
    for (const queryKey of CHANGED_QUERY_KEYS[name]) {
      await queryClient.invalidateQueries({ queryKey });
    }
    queryClient.setQueryData(CACHE_KEYS.settings, await storage.getSettings());
  }

  async function runTask<Result>(
    name: TaskName,
    task: TransferTask<Result>,
  ): Promise<Result | undefined> {
    const abortController = new AbortController();
    const store = new ObservableState({ fraction: 0 });
    const context: TransferContext = {
      storage,
      device,
      slicer: new TimeSlicer(abortController.signal),
      reportProgress: throttleProgress((fraction) => store.updateState({ fraction })),
    };
    const title = t(`transfer.tasks.${name}.running`);
    const progressTimer = setTimeout(
      () => setProgress({ title, store, cancel: () => abortController.abort() }),
      PROGRESS_DELAY_MS,
    );
    try {
      return await task(context).finally(() => refreshCaches(name));
    } catch (error) {
      const outcome = t(`transfer.tasks.${name}.interrupted`);
      if (error instanceof CancelledError) {
        showToast({ tone: 'info', message: outcome });
      } else {
        const title = t(`transfer.tasks.${name}.failed`);
        setNotice({ title, lines: [describeError(error, t), outcome], errorLines: [] });
      }
      return undefined;
    } finally {
      clearTimeout(progressTimer);
      setProgress(null);
    }
  }

  return {
    progress,
    notice,
    setNotice,
    runTask: (name, task) => runGuarded(() => runTask(name, task)),
  };
}
