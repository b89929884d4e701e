import type { OutputSink } from '../../utils/byteStreams';
import { scaleProgress, type ProgressContext } from '../../utils/progress';
import { findCompressibleImages, type CompressibleImage } from '../compress/findCompressibleImages';
import {
  countImageBytes,
  recompressAtLevel,
  recompressToBudget,
  type ImageReplacements,
} from '../compress/recompressImages';
import { renderComparison, type PageComparison } from '../compress/renderComparison';
import { repackStreams } from '../compress/repackStreams';
import { shrinkLosslessly } from '../compress/shrinkLosslessly';
import { openPdf } from '../core/openPdf';
import type { PdfDocument } from '../core/pdfDocument';
import { PdfWriter, type WriteOptions } from '../core/PdfWriter';
import { writePdf } from '../core/writePdf';
import { QUALITY_LEVELS, type ImageQuality } from '../image/imageQuality';
import { PdfError } from '../PdfError';
import type { OutputContext, PdfInput, ToolContext } from '../toolContext';

export type CompressOptions = { quality: ImageQuality } | { targetBytes: number };

export interface CompressResult {
  originalBytes: number;
  /** Equals `originalBytes` if nothing could be saved. The output is then a copy of the input. */
  compressedBytes: number;
  /** Always true without a target. */
  isTargetReached: boolean;
  /** No picture was resampled. */
  isLossless: boolean;
  /** Of the largest picture that was. */
  comparison?: PageComparison;
}

const NO_REPLACEMENTS: ImageReplacements = new Map();
// A replacement's dictionary can be a little longer than that of the original image.
const DICTIONARY_ALLOWANCE_BYTES = 64;
const CLEAR_SAVING_RATIO = 0.98;

async function measureOutput(
  document: PdfDocument,
  options: WriteOptions,
  context: ProgressContext,
): Promise<number> {
  let byteCount = 0;
  const sink: OutputSink = {
    write: async (chunk) => {
      byteCount += chunk.length;
    },
    copyRange: async (_source, _offset, length) => {
      byteCount += length;
    },
  };
  await new PdfWriter(document, sink, context, options).finish();
  return byteCount;
}

async function isOutputSmaller(
  document: PdfDocument,
  replacements: ImageReplacements,
  originalBytes: number,
  context: ProgressContext,
): Promise<boolean> {
  // Thorough packing takes seconds for a tagged file, so a quick one decides the clear cases.
  const quickBytes = await measureOutput(
    document,
    { replacements },
    scaleProgress(context, 0, 0.3),
  );
  if (quickBytes < CLEAR_SAVING_RATIO * originalBytes) return true;
  const options = { replacements, minimizesSize: true };
  return (await measureOutput(document, options, scaleProgress(context, 0.3, 1))) < originalBytes;
}

async function chooseReplacements(
  document: PdfDocument,
  candidates: readonly CompressibleImage[],
  options: CompressOptions,
  context: ToolContext,
): Promise<ImageReplacements> {
  if (candidates.length === 0) return NO_REPLACEMENTS;
  if ('quality' in options) {
    return recompressAtLevel(candidates, QUALITY_LEVELS[options.quality], context);
  }

  const losslessBytes = await measureOutput(
    document,
    { minimizesSize: true },
    scaleProgress(context, 0, 0.05),
  );
  const excessBytes = losslessBytes - options.targetBytes;
  if (excessBytes <= 0) return NO_REPLACEMENTS;
  const budgetBytes =
    countImageBytes(candidates, NO_REPLACEMENTS) -
    excessBytes -
    candidates.length * DICTIONARY_ALLOWANCE_BYTES;
  return recompressToBudget(candidates, budgetBytes, scaleProgress(context, 0.05, 1));
}

async function copyInput({ source }: PdfInput, context: OutputContext): Promise<void> {
  const sink = await context.createOutput();
  await sink.copyRange(source, 0, source.size);
}

/** Takes the lossless savings, and then resamples pictures. The output is never the larger file. */
export async function compressPdf(
  input: PdfInput,
  options: CompressOptions,
  context: ToolContext,
): Promise<CompressResult> {
  const document = await openPdf(input, scaleProgress(context, 0, 0.1));
  const pictureRefs = await shrinkLosslessly(document, scaleProgress(context, 0.1, 0.3));

  const originalBytes = input.source.size;
  const isWithinTarget = 'targetBytes' in options && originalBytes <= options.targetBytes;
  const candidates = isWithinTarget ? [] : await findCompressibleImages(document);
  const replacements = await chooseReplacements(
    document,
    candidates,
    options,
    scaleProgress(context, 0.3, 0.8),
  );
  const keptPictureRefs = pictureRefs.filter((ref) => !replacements.has(ref));
  await repackStreams(document.context, keptPictureRefs, scaleProgress(context, 0.8, 0.85));

  const isSmaller = await isOutputSmaller(
    document,
    replacements,
    originalBytes,
    scaleProgress(context, 0.85, 0.9),
  );
  if (isSmaller) {
    await writePdf(document, scaleProgress(context, 0.9, 0.95), {
      replacements,
      minimizesSize: true,
    });
  } else if (document.isEncrypted && !document.lock) {
    // A copy would keep the lock, which the user chose to drop.
    throw new PdfError('notCompressible');
  } else {
    await copyInput(input, context);
  }

  const output = await context.reopenOutput();
  const [largestImage] = candidates
    .filter(({ ref }) => isSmaller && replacements.has(ref))
    .sort((first, second) => second.byteCount - first.byteCount);
  const comparison =
    largestImage &&
    (await renderComparison({ input, output, document }, largestImage.area, context.renderer));
  context.reportProgress(1);
  return {
    originalBytes,
    compressedBytes: output.size,
    isTargetReached: 'quality' in options || output.size <= options.targetBytes,
    isLossless: !largestImage,
    comparison,
  };
}
