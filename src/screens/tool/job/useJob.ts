import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CACHE_KEYS } from '../../../hooks/queryCache';
import { useShowToast } from '../../../hooks/toasts';
import { useHaptic } from '../../../hooks/useHaptic';
import { useLastOptions } from '../../../hooks/useLastOptions';
import { useTaskRunner, type RunningTask, type TaskOutcome } from '../../../hooks/useTaskRunner';
import type { JobInput } from '../../../jobs/jobInput';
import { selectRememberedOptions } from '../../../jobs/rememberedOptions';
import { runJob, type JobRequest, type JobResult } from '../../../jobs/runJob';
import type { ToolId } from '../../../records/records';
import { requireValue } from '../../../utils/requireValue';
import { TOOL_VIEWS } from '../toolViews';
import { useJobServices } from '../useJobServices';

export interface Job {
  /** Set while the job runs. */
  task: RunningTask | undefined;
  result: JobResult | undefined;
  /** The files made on the way to `result`: by the tools before this one, and by earlier runs. */
  stepFileIds: string[];
  /** Undefined after a cancellation, and once the inputs have changed. */
  failure: unknown;
  /** Does nothing while a job is running. */
  startJob<Id extends ToolId>(request: JobRequest<Id>): void;
  resetJob(): void;
}

interface DoneJob {
  inputUri: string;
  result: JobResult;
}

interface FinishedJob {
  inputs: readonly JobInput[];
  outcome: TaskOutcome<JobResult>;
}

export function useJob(toolId: ToolId, inputs: readonly JobInput[]): Job {
  const { t } = useTranslation();
  const services = useJobServices();
  const showToast = useShowToast();
  const playHaptic = useHaptic();
  const { task, runTask } = useTaskRunner();
  const [lastJob, setLastJob] = useState<FinishedJob>();
  const [doneJobs, setDoneJobs] = useState<DoneJob[]>([]);
  const { rememberOptions } = useLastOptions(toolId);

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
      const firstInput = requireValue(request.inputs[0], 'inputs[0]');
      setDoneJobs((jobs) => [...jobs, { inputUri: firstInput.uri, result: outcome.result }]);
      rememberOptions(selectRememberedOptions(request.toolId, request.options, firstInput));
    }
  }

  const outcome = lastJob?.outcome;
  const result = outcome?.status === 'done' ? outcome.result : undefined;
  const replacedFileIds = doneJobs
    .filter((job) => job.result !== result && inputs.some(({ uri }) => uri === job.inputUri))
    .flatMap((job) => job.result.files.map(({ id }) => id));
  return {
    task,
    result,
    stepFileIds: [...inputs.flatMap((input) => input.stepFileIds ?? []), ...replacedFileIds],
    failure: outcome?.status === 'failed' && lastJob?.inputs === inputs ? outcome.error : undefined,
    startJob,
    resetJob: () => setLastJob(undefined),
  };
}
