import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEngine } from './EngineProvider';
import { CACHE_KEYS } from './queryCache';
import { useDevice, useStorage } from './services';
import { useShowToast } from './toasts';
import { useTaskRunner, type RunningTask } from './useTaskRunner';
import { describeError } from '../i18n/describeError';
import { getFolderLabels } from '../i18n/getFolderLabels';
import { RESUMABLE_TRANSFERS } from '../records/records';
import { attemptCleanup } from '../storage/attemptCleanup';
import type { TransferContext } from '../transfer/transferContext';
import { TimeSlicer } from '../utils/TimeSlicer';

const CHANGED_QUERY_KEYS = {
  backup: [CACHE_KEYS.files],
  check: [],
  restore: [CACHE_KEYS.notes, CACHE_KEYS.folders, CACHE_KEYS.files],
  import: [CACHE_KEYS.notes, CACHE_KEYS.folders],
};

type TaskName = keyof typeof CHANGED_QUERY_KEYS;
type TransferTask<Result> = (context: TransferContext) => Promise<Result>;

export interface TransferNotice {
  title: string;
  lines: string[];
  errorLines: string[];
}

interface PasswordRequest {
  fileName: string;
  onSubmit(password: string): Promise<void>;
  onCancel(): void;
}

export interface TransferRunner {
  progress: { title: string; task: RunningTask } | undefined;
  notice: TransferNotice | null;
  setNotice(notice: TransferNotice | null): void;
  passwordRequest: PasswordRequest | null;
  setPasswordRequest(request: PasswordRequest | null): void;
  /** Resolves with undefined if a task is running, or after reporting a failure or cancellation. */
  runTask<Result>(name: TaskName, task: TransferTask<Result>): Promise<Result | undefined>;
}

/** Runs a backup, restore or import, and reports a failure or cancellation. */
export function useTransferRunner(): TransferRunner {
  const { t } = useTranslation();
  const storage = useStorage();
  const device = useDevice();
  const engine = useEngine();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const runner = useTaskRunner();
  const [title, setTitle] = useState('');
  const [notice, setNotice] = useState<TransferNotice | null>(null);
  const [passwordRequest, setPasswordRequest] = useState<PasswordRequest | null>(null);

  async function finishTask(): Promise<void> {
    const settings = await storage.getSettings();
    queryClient.setQueryData(CACHE_KEYS.settings, settings);
    if (settings.unfinishedTransfer) await storage.updateSettings({ unfinishedTransfer: null });
  }

  async function runTask<Result>(
    name: TaskName,
    task: TransferTask<Result>,
  ): Promise<Result | undefined> {
    if (!runner.task) setTitle(t(`transfer.tasks.${name}.running`));
    const outcome = await runner.runTask({
      async run({ signal, reportProgress }) {
        const unfinishedTransfer = RESUMABLE_TRANSFERS.find((transfer) => transfer === name);
        if (unfinishedTransfer) await storage.updateSettings({ unfinishedTransfer });
        const context = {
          storage,
          device,
          engine,
          folderLabels: getFolderLabels(t),
          slicer: new TimeSlicer(signal),
          reportProgress,
        };
        return task(context).finally(() => attemptCleanup(finishTask()));
      },
      changedKeys: CHANGED_QUERY_KEYS[name],
    });
    const consequence = t(`transfer.tasks.${name}.interrupted`);
    if (outcome.status === 'cancelled') showToast({ tone: 'info', message: consequence });
    if (outcome.status === 'failed') {
      setNotice({
        title: t(`transfer.tasks.${name}.failed`),
        lines: [describeError(outcome.error, t), consequence],
        errorLines: [],
      });
    }
    return outcome.status === 'done' ? outcome.result : undefined;
  }

  return {
    progress: runner.task && { title, task: runner.task },
    notice,
    setNotice,
    passwordRequest,
    setPasswordRequest,
    runTask,
  };
}
