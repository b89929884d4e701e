import type { LanguageCode } from '../../records/records';
import { scaleProgress } from '../../utils/progress';
import { SerialQueue } from '../../utils/SerialQueue';
import { openPdf } from '../core/openPdf';
import { getPage } from '../core/pageTree';
import type { PdfDocument } from '../core/pdfDocument';
import { writePdf } from '../core/writePdf';
import type { ImageInput } from '../image/readImageFile';
import { PdfError } from '../PdfError';
import { recognizePage } from '../recognition/recognizePage';
import type { RendererDocument } from '../renderer';
import { runWithDocument } from '../runWithDocument';
import { addPageResource } from '../stamp/addPageResource';
import { PageStamper } from '../stamp/PageStamper';
import type { WordPlacement } from '../text/pageLayout';
import { InvisibleTextWriter } from '../textLayer/InvisibleTextWriter';
import type { PdfInput, ToolContext } from '../toolContext';
import { convertImagesToPdf, type ImagesToPdfOptions } from './convertImagesToPdf';

interface RecognitionOptions {
  language: LanguageCode;
}

interface RecognitionSummary {
  recognizedPageCount: number;
  /** The pages that had no text, and on which none was found. */
  unreadPageIndexes: number[];
}

// Each page in progress takes a thread and over 100 MB.
const PARALLEL_PAGE_COUNT = 3;
const OPEN_END_PROGRESS = 0.01;
const RECOGNITION_END_PROGRESS = 0.99;
const CONVERSION_END_PROGRESS = 0.2;

/** Passes the words of each page that has no text to `addWords`, in no particular order. */
async function recognizePages(
  document: RendererDocument,
  { language }: RecognitionOptions,
  context: ToolContext,
  addWords: (pageIndex: number, words: WordPlacement[]) => Promise<void>,
): Promise<void> {
  const fractions = new Array<number>(document.pageCount).fill(0);
  const remainingPageIndexes = fractions.keys();
  let finishedPages = 0;

  function reportPageProgress(pageIndex: number, fraction: number): void {
    finishedPages += fraction - fractions[pageIndex]!;
    fractions[pageIndex] = fraction;
    context.reportProgress(finishedPages / document.pageCount);
  }

  async function recognizeRemainingPages(): Promise<void> {
    for (const pageIndex of remainingPageIndexes) {
      const layout = await document.readPageLayout(pageIndex);
      if (!layout.isSearchable) {
        const words = await recognizePage(document, { pageIndex, layout }, (image) =>
          context.recognizeImage({ image, language }, (fraction) =>
            reportPageProgress(pageIndex, fraction),
          ),
        );
        await addWords(pageIndex, words);
      }
      reportPageProgress(pageIndex, 1);
    }
  }

  await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, recognizeRemainingPages));
}

async function addTextLayers(
  document: PdfDocument,
  input: PdfInput,
  options: RecognitionOptions,
  context: ToolContext,
): Promise<RecognitionSummary> {
  const summary: RecognitionSummary = { recognizedPageCount: 0, unreadPageIndexes: [] };
  const stamper = new PageStamper(document);
  const textWriter = new InvisibleTextWriter(document.context);
  const editQueue = new SerialQueue();

  async function addWords(pageIndex: number, words: WordPlacement[]): Promise<void> {
    if (words.length === 0) return void summary.unreadPageIndexes.push(pageIndex);
    summary.recognizedPageCount++;
    const pages = [getPage(document, pageIndex)];
    await stamper.stampPage(pageIndex, ({ frame }) => {
      const form = textWriter.createForm(words, frame);
      return {
        operators: `/${addPageResource({ ...document, pages }, 'XObject', form)} Do`,
        boxes: [],
      };
    });
  }

  await runWithDocument(context.renderer, input, (drawnDocument) => {
    // Otherwise words could land on the wrong page.
    if (drawnDocument.pageCount !== document.pages.length) throw new PdfError('unreadable');
    return recognizePages(drawnDocument, options, context, (pageIndex, words) =>
      editQueue.enqueue(() => addWords(pageIndex, words)),
    );
  });
  textWriter.finishFont();
  summary.unreadPageIndexes.sort((first, second) => first - second);
  return summary;
}

async function writeWithTextLayers(
  input: PdfInput,
  options: RecognitionOptions & { requiresText: boolean },
  context: ToolContext,
): Promise<RecognitionSummary> {
  const document = await openPdf(input, scaleProgress(context, 0, OPEN_END_PROGRESS));
  const recognitionContext = scaleProgress(context, OPEN_END_PROGRESS, RECOGNITION_END_PROGRESS);
  const summary = await addTextLayers(document, input, options, recognitionContext);
  if (options.requiresText && summary.recognizedPageCount === 0) {
    throw new PdfError(
      summary.unreadPageIndexes.length > 0 ? 'nothingRecognized' : 'alreadySearchable',
    );
  }
  await writePdf(document, scaleProgress(context, RECOGNITION_END_PROGRESS, 1));
  return summary;
}

/** Adds invisible text to the pages that have none, and leaves their pictures as they are. */
export function recognizeText(
  input: PdfInput,
  { language }: RecognitionOptions,
  context: ToolContext,
): Promise<RecognitionSummary> {
  return writeWithTextLayers(input, { language, requiresText: true }, context);
}

/** Photos without any text still make a PDF. */
export async function convertImagesToSearchablePdf(
  inputs: readonly ImageInput[],
  { language, ...options }: ImagesToPdfOptions & RecognitionOptions,
  context: ToolContext,
): Promise<RecognitionSummary> {
  await convertImagesToPdf(inputs, options, {
    ...scaleProgress(context, 0, CONVERSION_END_PROGRESS),
    createOutput: () => context.createOutput({ isTemporary: true }),
  });
  return writeWithTextLayers(
    { name: '', source: await context.reopenOutput() },
    { language, requiresText: false },
    scaleProgress(context, CONVERSION_END_PROGRESS, 1),
  );
}
