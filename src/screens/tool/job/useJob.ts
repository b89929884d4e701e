import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFileMutation } from '../../../hooks/fileData';
import { useShowToast } from '../../../hooks/toasts';
import { useHaptic } from '../../../hooks/useHaptic';
import type { JobInput } from '../../../jobs/jobInput';
import { runJob, type JobRequest, type JobResult } from '../../../jobs/runJob';
import type { ToolId } from '../../../records/records';
import { CancelledError } from '../../../utils/TimeSlicer';
import type { InputListProps } from '../inputs/useInputList';
import { TOOL_VIEWS } from '../toolViews';
import { useJobServices } from '../useJobServices';
import { useLeaveConfirmation } from './useLeaveConfirmation';

export interface Job {
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
  result: JobResult | undefined;
  /** Undefined after a cancellation, and once the inputs have changed. */
  failure: unknown;
  /** Does nothing while a job is running. */
  startJob<Id extends ToolId>(request: JobRequest<Id>): void;
  cancelJob(): void;
  resetJob(): void;
}

/** Runs one job at a time. Success clears the inputs, and unmounting cancels the job. */
export function useJob({ list, inputs }: InputListProps['inputList']): Job {
  const { t } = useTranslation();
  const services = useJobServices();
  const showToast = useShowToast();
  const playHaptic = useHaptic();
  const [progress, setProgress] = useState(0);
  const [startedInputs, setStartedInputs] = useState<readonly JobInput[]>();
  // A ref, because a second tap can arrive before the render that follows the first.
  const controllerRef = useRef<AbortController>(undefined);
  const mutation = useFileMutation((run: () => Promise<JobResult>) => run());

  useEffect(() => () => controllerRef.current?.abort(), []);
  useLeaveConfirmation(mutation.isPending);

  function startJob<Id extends ToolId>(request: JobRequest<Id>): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    Keyboard.dismiss();
    setProgress(0);
    setStartedInputs(request.inputs);
    mutation.mutate(() => runJob({ ...request, signal, onProgress: setProgress }, services), {
      onSuccess() {
        playHaptic();
        const warningKey = TOOL_VIEWS[request.toolId].getResultWarning?.(request.options);
        if (warningKey) showToast({ tone: 'warning', message: t(warningKey) });
        void list.clear();
      },
      onError(error) {
        if (error instanceof CancelledError)
          showToast({ tone: 'info', message: t('tools.job.cancelled') });
      },
      onSettled() {
        controllerRef.current = undefined;
      },
    });
  }

  const hasFailed = mutation.isError && !(mutation.error instanceof CancelledError);
  return {
    isRunning: mutation.isPending,
    progress,
    result: mutation.data,
    failure: hasFailed && inputs === startedInputs ? mutation.error : undefined,
    startJob,
    cancelJob: () => controllerRef.current?.abort(),
    resetJob() {
      if (!controllerRef.current) mutation.reset();
    },
  };
}
