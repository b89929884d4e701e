import { CancelledError } from '../../../src/utils/TimeSlicer';
import { CallScheduler } from '../../../src/webview/engine/CallScheduler';

const JOB = { thread: 'worker', priority: 'foreground', signal: undefined } as const;
const PREVIEW = { ...JOB, thread: 'main' } as const;
const INDEXING = { ...PREVIEW, priority: 'background' } as const;

function startJob() {
  const scheduler = new CallScheduler();
  let finishJob = () => {};
  const job = new Promise<void>((resolve) => (finishJob = resolve));
  void scheduler.scheduleCall(JOB, () => job);
  return { scheduler, finishJob };
}

test('a background call waits until a job has finished', async () => {
  const { scheduler, finishJob } = startJob();
  const events: string[] = [];

  const indexing = scheduler.scheduleCall(INDEXING, async () => events.push('indexing'));
  await new Promise(setImmediate);
  events.push('job');
  finishJob();
  await indexing;

  expect(events).toEqual(['job', 'indexing']);
});

test('a foreground call overtakes the background calls that are waiting', async () => {
  const scheduler = new CallScheduler();
  const events: string[] = [];

  await Promise.all([
    scheduler.scheduleCall(INDEXING, async () => events.push('page 1')),
    scheduler.scheduleCall(INDEXING, async () => events.push('page 2')),
    scheduler.scheduleCall(PREVIEW, async () => events.push('preview')),
  ]);

  expect(events.at(-1)).toBe('page 2');
});

test('the main thread takes a foreground call during a job', async () => {
  const { scheduler } = startJob();

  expect(await scheduler.scheduleCall(PREVIEW, async () => 'drawn')).toBe('drawn');
});

test('a cancelled call rejects without waiting for its turn', async () => {
  const { scheduler } = startJob();
  const controller = new AbortController();

  const call = scheduler.scheduleCall({ ...JOB, signal: controller.signal }, async () => {});
  controller.abort();

  await expect(call).rejects.toThrow(CancelledError);
});
