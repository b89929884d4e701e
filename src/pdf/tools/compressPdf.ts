import { PDFName } from 'pdf-lib/cjs';

import type { OutputSink } from '../../utils/byteStreams';
import { scaleProgress, type ProgressContext } from '../../utils/progress';
import { findCompressibleImages } from '../compress/findCompressibleImages';
import {
  countImageBytes,
  recompressAtLevel,
  recompressToBudget,
  type ImageReplacements,
} from '../compress/recompressImages';
import { openPdf } from '../core/openPdf';
import type { PdfDocument } from '../core/pdfDocument';
import { PdfWriter } from '../core/PdfWriter';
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
}

const NO_REPLACEMENTS: ImageReplacements = new Map();
// A replacement's dictionary can be a little longer than that of the original image.
const DICTIONARY_ALLOWANCE_BYTES = 64;

async function measureOutput(
  document: PdfDocument,
  replacements: ImageReplacements,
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
  await new PdfWriter(document, sink, context, { replacements }).finish();
  return byteCount;
}

async function chooseReplacements(
  document: PdfDocument,
  options: CompressOptions,
  context: ToolContext,
): Promise<ImageReplacements> {
  const candidates = await findCompressibleImages(document);
  if (candidates.length === 0) return NO_REPLACEMENTS;
  if ('quality' in options) {
    return recompressAtLevel(candidates, QUALITY_LEVELS[options.quality], context);
  }

  const losslessBytes = await measureOutput(
    document,
    NO_REPLACEMENTS,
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
  context.reportProgress(1);
}

/** Resamples the pictures of `input` and packs its objects. The output is never the larger file. */
export async function compressPdf(
  input: PdfInput,
  options: CompressOptions,
  context: ToolContext,
): Promise<CompressResult> {
  const document = await openPdf(input, scaleProgress(context, 0, 0.1));
  // PDF/A-1 and older PDF/X files, which declare an output intent, may not have object streams.
  document.usesObjectStreams ||= !document.catalog.has(PDFName.of('OutputIntents'));

  const originalBytes = input.source.size;
  const isWithinTarget = 'targetBytes' in options && originalBytes <= options.targetBytes;
  const replacements = isWithinTarget
    ? NO_REPLACEMENTS
    : await chooseReplacements(document, options, scaleProgress(context, 0.1, 0.8));
  const rewrittenBytes = await measureOutput(
    document,
    replacements,
    scaleProgress(context, 0.8, 0.9),
  );

  const writeContext = scaleProgress(context, 0.9, 1);
  if (rewrittenBytes < originalBytes) {
    await writePdf(document, writeContext, { replacements });
  } else if (document.isEncrypted) {
    // A copy would keep the password, which the user was told the result does not have.
    throw new PdfError('notCompressible');
  } else {
    await copyInput(input, writeContext);
  }

  const compressedBytes = Math.min(rewrittenBytes, originalBytes);
  const isTargetReached = 'quality' in options || compressedBytes <= options.targetBytes;
  return { originalBytes, compressedBytes, isTargetReached };
}
