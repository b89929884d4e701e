import {
  MutationObserver,
  useIsMutating,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { logError } from '../utils/errorLog/errorLog';
import { ObservableState } from '../utils/ObservableState';
import { throttleProgress } from '../utils/throttleProgress';
import { useToastController } from './toasts';

interface TaskContext {
  signal: AbortSignal;
  /** `fraction` rises from 0 to 1. Calls are throttled. */
  reportProgress(fraction: number): void;
}

export interface RunningTask {
  /** Outside React state, so that a change renders the progress alone. */
  store: ObservableState<{ fraction: number; isCancelling: boolean }>;
  cancel(): void;
}

interface TaskRequest<Result> {
  run(context: TaskContext): Promise<Result>;
  /** The cached reads to repeat, whatever the outcome, before it is reported. */
  changedKeys?: readonly QueryKey[];
}

export type TaskOutcome<Result> =
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown }
  | { status: 'cancelled' }
  /** The runner already had a task. */
  | { status: 'skipped' };

interface TaskRunner {
  task: RunningTask | undefined;
  /** Never rejects. */
  runTask<Result>(request: TaskRequest<Result>): Promise<TaskOutcome<Result>>;
}

const MUTATION_KEY = ['task'];

/** Keeps the screen on until the result is called, because auto-lock would suspend the task. */
function acquireWakeLock(tag: string): () => void {
  // The task must also run where the system refuses the lock.
  const activation = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

function createRunningTask(controller: AbortController): RunningTask {
  const store = new ObservableState({ fraction: 0, isCancelling: false });
  return {
    store,
    cancel() {
      store.updateState({ isCancelling: true });
      controller.abort();
    },
  };
}

/** Counts for `useIsTaskRunning`. `useMutation` would render the caller at each change of state. */
function runAsMutation<Result>(
  queryClient: QueryClient,
  mutationFn: () => Promise<Result>,
): Promise<Result> {
  const observer = new MutationObserver(queryClient, { mutationKey: MUTATION_KEY, mutationFn });
  return observer.mutate().finally(() => observer.reset());
}

/** Runs long work that the user waits for, one task at a time. Unmounting cancels the task. */
export function useTaskRunner(): TaskRunner {
  const queryClient = useQueryClient();
  const { dismissToast } = useToastController();
  const wakeLockTag = useId();
  const controllerRef = useRef<AbortController>(undefined);
  const [task, setTask] = useState<RunningTask>();

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask<Result>({
    run,
    changedKeys = [],
  }: TaskRequest<Result>): Promise<TaskOutcome<Result>> {
    if (controllerRef.current) return { status: 'skipped' };
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const newTask = createRunningTask(controllerRef.current);
    const reportProgress = throttleProgress((fraction) => newTask.store.updateState({ fraction }));
    const releaseWakeLock = acquireWakeLock(wakeLockTag);
    Keyboard.dismiss();
    // A toast about an earlier task would be read as this one's outcome.
    dismissToast();
    setTask(newTask);
    try {
      const result = await runAsMutation(queryClient, () => run({ signal, reportProgress }));
      return { status: 'done', result };
    } catch (error) {
      if (signal.aborted) return { status: 'cancelled' };
      logError('task', error);
      return { status: 'failed', error };
    } finally {
      for (const queryKey of changedKeys) await queryClient.invalidateQueries({ queryKey });
      releaseWakeLock();
      controllerRef.current = undefined;
      setTask(undefined);
    }
  }

  return { task, runTask };
}

/** Whether any runner has a task. */
export function useIsTaskRunning(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}
