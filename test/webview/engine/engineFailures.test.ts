import { runJob } from '../../../src/jobs/runJob';
import { EngineClient } from '../../../src/webview/engine/EngineClient';
import type { WebViewOptions } from '../../../src/webview/engine/WebViewConnection';
import { buildJobInput, createJobHarness, getMessage } from '../../jobs/jobHarness';
import { buildPdf } from '../../support/buildPdf';
import { openEmptyHtmlPack, startInProcessWebView } from '../../support/inProcessEngine';

let pdf: Uint8Array;

beforeAll(async () => {
  pdf = await buildPdf({ pageCount: 3 });
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a job whose first WebView goes silent at the first message that contains `text`. */
async function startSuspendedJob(text = 'writeOutput') {
  let firstWebView: WebViewOptions | undefined;
  let heldMessages: string[] | undefined = [];
  let onSuspended = () => {};
  const suspension = new Promise<void>((resolve) => (onSuspended = resolve));

  function holdMessage(message: string) {
    if (!heldMessages || (heldMessages.length === 0 && !message.includes(text))) {
      return firstWebView!.onMessage(message);
    }
    heldMessages.push(message);
    onSuspended();
  }

  const engine = new EngineClient((options) => {
    firstWebView ??= options;
    return startInProcessWebView(options === firstWebView ? { onMessage: holdMessage } : options);
  }, openEmptyHtmlPack);
  const harness = { ...createJobHarness(), engine };
  const inputs = [buildJobInput({ ...harness.putFile(pdf), pageCount: 3 })];
  const request = { toolId: 'split', inputs, options: { page: '1' } } as const;
  const runSplit = () =>
    runJob({ ...request, getOutputName: () => 'Part' }, harness).then(() => 'done', getMessage);

  const outcome = runSplit();
  await suspension;
  await jest.advanceTimersByTimeAsync(0);
  return {
    engine,
    outcome,
    runSplit,
    listPaths: () =>
      (['cache', 'documents'] as const).flatMap((root) => harness.fileSystem.listPaths(root)),
    crashWebView: () => firstWebView!.onCrash(),
    resumeWebView() {
      const messages = heldMessages!;
      heldMessages = undefined;
      messages.forEach(holdMessage);
    },
  };
}

type SuspendedJob = Awaited<ReturnType<typeof startSuspendedJob>>;

describe.each([
  {
    description: 'dies',
    causeFailure: (job: SuspendedJob) => job.crashWebView(),
    expectedMessage: 'File too large to process',
  },
  {
    description: 'hangs',
    causeFailure: () => jest.advanceTimersByTimeAsync(120_000),
    expectedMessage: 'stopped responding',
  },
  {
    description: 'never starts',
    suspendingText: 'ready',
    causeFailure: () => jest.advanceTimersByTimeAsync(30_000),
    expectedMessage: 'could not start',
  },
  {
    description: 'is found dead after a visit to the background',
    causeFailure({ engine, crashWebView }: SuspendedJob) {
      engine.setAppActive(false);
      engine.setAppActive(true);
      crashWebView();
    },
    expectedMessage: 'in the background',
  },
])('a WebView that $description', ({ suspendingText, causeFailure, expectedMessage }) => {
  let job: SuspendedJob;

  beforeEach(async () => {
    job = await startSuspendedJob(suspendingText);
    await causeFailure(job);
    await job.outcome;
  });

  test('fails the job with the cause', async () => {
    expect(await job.outcome).toContain(expectedMessage);
  });

  test('leaves no file', () => {
    expect(job.listPaths()).toEqual(['input.pdf']);
  });

  test('is replaced for the next job', async () => {
    expect(await job.runSplit()).toBe('done');
  });
});

test('a job finishes after ten minutes in the background', async () => {
  const { engine, outcome, resumeWebView } = await startSuspendedJob();

  engine.setAppActive(false);
  await jest.advanceTimersByTimeAsync(600_000);
  engine.setAppActive(true);
  resumeWebView();

  expect(await outcome).toBe('done');
});
