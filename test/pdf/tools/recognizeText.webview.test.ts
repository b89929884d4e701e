import { degrees, PDFDocument } from 'pdf-lib/cjs';

import { DEFAULT_PHOTO_OPTIONS } from '../../../src/jobs/photoOptions';
import { runJob, type JobRequest } from '../../../src/jobs/runJob';
import { runWithDocument } from '../../../src/pdf/runWithDocument';
import { joinWords } from '../../../src/pdf/text/pageLayout';
import type { LanguageCode } from '../../../src/records/records';
import { createMemorySink } from '../../../src/utils/byteStreams';
import { CancelledError } from '../../../src/utils/TimeSlicer';
import { createJobHarness } from '../../jobs/jobHarness';
import { setUpEngine } from '../../support/engineClients';
import { readPageTexts } from '../../support/readPdf';
import { createPdfInput } from '../../support/runTool';

const engine = setUpEngine();
const SENTENCE = 'Please send the signed form';
const PAGE_SIZE: [number, number] = [360, 360];
const TEXT_START = { x: 180, y: 180 };

/** Returns a JPEG of `text`, which starts at the page's center. */
async function photographText(text: string, clockwiseDegrees = 0) {
  const pdf = await PDFDocument.create();
  pdf.addPage(PAGE_SIZE).drawText(text, {
    ...TEXT_START,
    size: 11,
    lineHeight: 14,
    rotate: degrees(-clockwiseDegrees),
  });
  const request = { pageIndex: 0, dotsPerInch: 200, jpegQuality: 0.9 };
  const input = createPdfInput(await pdf.save());
  return (
    await runWithDocument(engine.renderer, input, (document) => document.renderPageImage(request))
  ).bytes;
}

async function buildScan(...pages: { photo?: Uint8Array; text?: string }[]) {
  const pdf = await PDFDocument.create();
  for (const { photo, text } of pages) {
    const page = pdf.addPage(PAGE_SIZE);
    if (photo) page.drawImage(await pdf.embedJpg(photo), page.getSize());
    if (text) page.drawText(text, { x: 20, y: 20, size: 11 });
  }
  return pdf.save();
}

async function recognize(scan: Uint8Array, language: LanguageCode = 'en') {
  const sink = createMemorySink();
  const summary = await engine.runOperation('recognizeText', [createPdfInput(scan), { language }], {
    createOutput: async () => sink,
  });
  return { summary, output: sink.getBytes() };
}

function readLayout(pdf: Uint8Array) {
  return runWithDocument(engine.renderer, createPdfInput(pdf), (document) =>
    document.readPageLayout(0),
  );
}

test.each([0, 4, 90, 180, 267])(
  'text at %i degrees is read, and lies on its picture',
  async (angle) => {
    const lines = [SENTENCE, 'before the end of March', 'together with your receipt'];
    const scan = await buildScan({ photo: await photographText(lines.join('\n'), angle) });

    const { words } = await readLayout((await recognize(scan)).output);

    expect(joinWords(words).replace(/\s+/g, ' ')).toBe(lines.join(' '));
    expect(Math.hypot(words[0]!.x - TEXT_START.x, words[0]!.y - TEXT_START.y)).toBeLessThan(2);
  },
);

test.each([
  ['de', 'Größe und Gebühren'],
  ['es', 'El año próximo'],
  ['fr', 'Reçu de la société'],
  ['it', 'Perché la città'],
  ['nl', 'Financiën in België'],
  ['pl', 'Numer rachunku klientów'],
  ['pt', 'Informações do cartão'],
] as const)('reads the letters of %s', async (language, text) => {
  const { output } = await recognize(
    await buildScan({ photo: await photographText(text) }),
    language,
  );

  expect(joinWords((await readLayout(output)).words)).toBe(text);
});

test('text that a page already has is not added again', async () => {
  const scan = await buildScan(
    { text: 'Cover letter' },
    { photo: await photographText(SENTENCE), text: 'Appendix' },
  );

  const texts = await readPageTexts((await recognize(scan)).output);

  expect(texts.map((text) => text.replace(/\s+/g, ' ').trim())).toEqual([
    'Cover letter',
    `Appendix ${SENTENCE}`,
  ]);
});

test('reports a page on which nothing was found', async () => {
  const scan = await buildScan({}, { photo: await photographText(SENTENCE) });

  expect((await recognize(scan)).summary).toEqual({
    recognizedPageCount: 1,
    unreadPageIndexes: [0],
  });
});

test.each([
  ['alreadySearchable', { text: SENTENCE }],
  ['nothingRecognized', {}],
])('fails with %s rather than write an unchanged copy', async (code, page) => {
  await expect(recognize(await buildScan(page))).rejects.toMatchObject({ code });
});

test('Images to PDF with recognition leaves one file, which has the text', async () => {
  const harness = { ...createJobHarness(), engine };
  const inputs = [await harness.loadInput('imagesToPdf', await photographText(SENTENCE))];
  const options = { ...DEFAULT_PHOTO_OPTIONS, recognizesText: true };

  const { files } = await runJob(
    { toolId: 'imagesToPdf', inputs, options, getOutputName: () => 'Scan' },
    harness,
  );

  const { words } = await readLayout(
    harness.fileSystem.getBytes(harness.storage.getFileUri(files[0]!)),
  );
  expect(joinWords(words)).toBe(SENTENCE);
  expect(harness.fileSystem.listPaths('documents')).toEqual(['exports/Scan.pdf']);
  expect(harness.fileSystem.listPaths('cache')).toEqual(['input.pdf']);
});

describe('after Cancel while a page is being read', () => {
  const harness = { ...createJobHarness(), engine };
  let request: JobRequest<'ocr'>;
  let outcome: unknown;

  beforeAll(async () => {
    const photo = await photographText(Array<string>(10).fill(SENTENCE).join('\n'));
    const inputs = [await harness.loadInput('ocr', await buildScan({ photo }))];
    request = { toolId: 'ocr', inputs, options: { language: 'en' }, getOutputName: () => 'Scan' };
    const controller = new AbortController();
    // With one page, only Tesseract reports progress in this range.
    function onProgress(fraction: number): void {
      if (fraction > 0.1 && fraction < 0.9) controller.abort();
    }
    const job = runJob({ ...request, signal: controller.signal, onProgress }, harness);
    outcome = await job.catch((error: unknown) => error);
  });

  test('the job ends as cancelled, and leaves no file', () => {
    expect(outcome).toBeInstanceOf(CancelledError);
    expect(harness.fileSystem.listPaths('documents')).toEqual([]);
    expect(harness.fileSystem.listPaths('cache')).toEqual(['input.pdf']);
  });

  test('the next job reads the page', async () => {
    const { files } = await runJob(request, harness);

    const output = harness.fileSystem.getBytes(harness.storage.getFileUri(files[0]!));
    expect(joinWords((await readLayout(output)).words)).toContain(SENTENCE);
  });
});
