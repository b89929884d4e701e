import { DEFAULT_PHOTO_OPTIONS } from '../../src/jobs/photoOptions';
import { runJob, type JobRequest } from '../../src/jobs/runJob';
import { DeviceError } from '../../src/utils/DeviceError';
import { CancelledError } from '../../src/utils/TimeSlicer';
import { buildJpeg, createQuadrants } from '../support/buildImages';
import { buildPdf, toBytes } from '../support/buildPdf';
import { readPageTexts } from '../support/readPdf';
import { createJobHarness, getMessage } from './jobHarness';

let harness: ReturnType<typeof createJobHarness>;

beforeEach(() => {
  harness = createJobHarness();
});

async function runSplit(overrides: Partial<JobRequest<'split'>> = {}) {
  const inputs = [await harness.loadInput('split', await buildPdf({ pageCount: 3 }))];
  const getOutputName = ({ partNumber = 0 }) => `Part ${partNumber}`;
  return runJob(
    { toolId: 'split', inputs, options: { page: '1' }, getOutputName, ...overrides },
    harness,
  );
}

function failSecondOutput(error: Error) {
  const writtenUris = new Set<string>();
  harness.fileSystem.beforeWrite = (uri) => {
    if (writtenUris.has(uri)) return;
    if (writtenUris.add(uri).size === 2) throw error;
  };
}

async function expectNoOutput() {
  expect(await harness.storage.listFiles()).toEqual([]);
  expect(harness.fileSystem.listPaths('documents')).toEqual([]);
  expect(harness.fileSystem.listPaths('cache')).toEqual(['input.pdf']);
}

test('each output is exported and recorded with the tool as its source', async () => {
  const { files } = await runSplit();

  expect(await harness.storage.listFiles()).toMatchObject([
    { name: 'Part 1.pdf', source: 'split' },
    { name: 'Part 2.pdf', source: 'split' },
  ]);
  const secondPart = harness.fileSystem.getBytes(harness.storage.getFileUri(files[1]!));
  expect(await readPageTexts(secondPart)).toEqual(['Page 2', 'Page 3']);
});

test('progress rises strictly and ends at 1', async () => {
  const fractions: number[] = [];
  await runSplit({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('invalid options are refused', async () => {
  await expect(runSplit({ options: { page: '3' } })).rejects.toMatchObject({
    code: 'splitPageOutOfRange',
  });
  await expectNoOutput();
});

test('a cancellation at the last moment leaves no output', async () => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction === 1 && controller.abort();

  await expect(runSplit({ signal: controller.signal, onProgress })).rejects.toThrow(CancelledError);
  await expectNoOutput();
});

test.each([
  [new DeviceError('diskFull'), "Your phone's storage is full"],
  [new RangeError('Cannot allocate a data block for the ArrayBuffer'), 'File too large to process'],
  [new RangeError('Array buffer allocation failed'), 'File too large to process'],
  [new Error('rejected', { cause: new Error('java.lang.OutOfMemoryError') }), 'File too large'],
  [new RangeError('Maximum call stack size exceeded'), 'Something went wrong'],
])('%p in the second output leaves neither output and says %j', async (error, expectedMessage) => {
  failSecondOutput(error);

  expect(await runSplit().catch(getMessage)).toContain(expectedMessage);
  await expectNoOutput();
});

test('the JPEG converted from another format is deleted after use', async () => {
  harness.imageConverter.convertToJpeg.mockImplementation(
    async () => harness.putFile(buildJpeg(createQuadrants()), 'converted.jpg').uri,
  );
  const inputs = [await harness.loadInput('imagesToPdf', toBytes('\0\0\0\x18ftypheic'))];
  const options = { ...DEFAULT_PHOTO_OPTIONS, quality: 'original' } as const;

  await runJob({ toolId: 'imagesToPdf', inputs, options, getOutputName: () => 'Photos' }, harness);

  expect(harness.fileSystem.listPaths('documents')).toEqual(['exports/Photos.pdf']);
  expect(harness.fileSystem.listPaths('cache')).not.toContain('converted.jpg');
});
