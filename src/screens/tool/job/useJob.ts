import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CACHE_KEYS } from '../../../hooks/queryCache';
import { useShowToast } from '../../../hooks/toasts';
import { useHaptic } from '../../../hooks/useHaptic';
import { useTaskRunner, type RunningTask, type TaskOutcome } from '../../../hooks/useTaskRunner';
import type { JobInput } from '../../../jobs/jobInput';
import { runJob, type JobRequest, type JobResult } from '../../../jobs/runJob';
import type { ToolId } from '../../../records/records';
import type { InputListProps } from '../inputs/useInputList';
import { TOOL_VIEWS } from '../toolViews';
import { useJobServices } from '../useJobServices';

export interface Job {
  /** Set while the job runs. */
  task: RunningTask | undefined;
  result: JobResult | undefined;
  /** Undefined after a cancellation, and once the inputs have changed. */
  failure: unknown;
  /** Does nothing while a job is running. */
  startJob<Id extends ToolId>(request: JobRequest<Id>): void;
  resetJob(): void;
}

interface FinishedJob {
  inputs: readonly JobInput[];
  outcome: TaskOutcome<JobResult>;
}

/** Runs a tool. Success clears the inputs. */
export function useJob({ list, inputs }: InputListProps['inputList']): Job {
  const { t } = useTranslation();
  const services = useJobServices();
  const showToast = useShowToast();
  const playHaptic = useHaptic();
  const { task, runTask } = useTaskRunner();
  const [lastJob, setLastJob] = useState<FinishedJob>();

  async function startJob<Id extends ToolId>(request: JobRequest<Id>): Promise<void> {
    const outcome = await runTask({
      run: ({ signal, reportProgress }) =>
        runJob({ ...request, signal, onProgress: reportProgress }, services),
      changedKeys: [CACHE_KEYS.files],
    });
    setLastJob({ inputs: request.inputs, outcome });
    if (outcome.status === 'cancelled') {
      showToast({ tone: 'info', message: t('tools.job.cancelled') });
    } else if (outcome.status === 'done') {
      playHaptic();
      const warningKey = TOOL_VIEWS[request.toolId].getResultWarning?.(request.options);
      if (warningKey) showToast({ tone: 'warning', message: t(warningKey) });
      await list.clear();
    }
  }

  const outcome = lastJob?.outcome;
  return {
    task,
    result: outcome?.status === 'done' ? outcome.result : undefined,
    failure: outcome?.status === 'failed' && lastJob?.inputs === inputs ? outcome.error : undefined,
    startJob,
    resetJob: () => setLastJob(undefined),
  };
}
