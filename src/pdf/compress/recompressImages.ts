import type { PDFRef, PDFStream } from 'pdf-lib/cjs';

import type { QualityLevel } from '../image/imageQuality';
import { scaleProgress, type ToolContext } from '../toolContext';
import type { CompressibleImage } from './findCompressibleImages';
import { recompressImage } from './recompressImage';

export type ImageReplacements = ReadonlyMap<PDFRef, PDFStream>;

// Best first. JPEG quality falls before the resolution goes below 150 dpi, which small print needs.
const TARGET_LEVELS: readonly QualityLevel[] = [
  { dotsPerInch: 300, jpegQuality: 0.85 },
  { dotsPerInch: 300, jpegQuality: 0.7 },
  { dotsPerInch: 250, jpegQuality: 0.7 },
  { dotsPerInch: 200, jpegQuality: 0.75 },
  { dotsPerInch: 200, jpegQuality: 0.6 },
  { dotsPerInch: 150, jpegQuality: 0.7 },
  { dotsPerInch: 150, jpegQuality: 0.55 },
  { dotsPerInch: 150, jpegQuality: 0.4 },
  { dotsPerInch: 150, jpegQuality: 0.3 },
  { dotsPerInch: 150, jpegQuality: 0.2 },
  { dotsPerInch: 120, jpegQuality: 0.25 },
  { dotsPerInch: 96, jpegQuality: 0.25 },
  { dotsPerInch: 72, jpegQuality: 0.25 },
];
const MAX_PASS_COUNT = Math.ceil(Math.log2(TARGET_LEVELS.length + 1));

/** Returns the total size of the data of `candidates` once `replacements` are applied. */
export function countImageBytes(
  candidates: readonly CompressibleImage[],
  replacements: ImageReplacements,
): number {
  return candidates.reduce(
    (total, { ref, byteCount }) => total + (replacements.get(ref)?.getContentsSize() ?? byteCount),
    0,
  );
}

export async function recompressAtLevel(
  candidates: readonly CompressibleImage[],
  level: QualityLevel,
  context: ToolContext,
): Promise<ImageReplacements> {
  const replacements = new Map<PDFRef, PDFStream>();
  for (const [index, image] of candidates.entries()) {
    const replacement = await recompressImage(image, level, context);
    if (replacement) replacements.set(image.ref, replacement);
    context.reportProgress((index + 1) / candidates.length);
  }
  return replacements;
}

/** Finds the best level within `budgetBytes` by bisection. If none fits, uses the lowest level. */
export async function recompressToBudget(
  candidates: readonly CompressibleImage[],
  budgetBytes: number,
  context: ToolContext,
): Promise<ImageReplacements> {
  const lowestIndex = TARGET_LEVELS.length - 1;
  let firstIndex = 0;
  let lastIndex = lowestIndex;
  let best: ImageReplacements = new Map();
  for (let pass = 0; firstIndex <= lastIndex; pass++) {
    const index = Math.floor((firstIndex + lastIndex) / 2);
    const passContext = scaleProgress(context, pass / MAX_PASS_COUNT, (pass + 1) / MAX_PASS_COUNT);
    const replacements = await recompressAtLevel(candidates, TARGET_LEVELS[index]!, passContext);
    const isWithinBudget = countImageBytes(candidates, replacements) <= budgetBytes;
    if (isWithinBudget || index === lowestIndex) best = replacements;
    if (isWithinBudget) lastIndex = index - 1;
    else firstIndex = index + 1;
  }
  return best;
}
