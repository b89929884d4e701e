import type { PDFRef, PDFStream } from 'pdf-lib/cjs';

import { scaleProgress } from '../../utils/progress';
import type { QualityLevel } from '../image/imageQuality';
import type { ToolContext } from '../toolContext';
import type { CompressibleImage } from './findCompressibleImages';
import { recompressImage } from './recompressImage';

export type ImageReplacements = ReadonlyMap<PDFRef, PDFStream>;

interface LevelResult {
  levelIndex: number;
  replacements: ImageReplacements;
}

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
const LOWEST_LEVEL_INDEX = TARGET_LEVELS.length - 1;
const MIDDLE_LEVEL_INDEX = Math.floor(LOWEST_LEVEL_INDEX / 2);
// Above this share of the budget, the next better level is unlikely to fit.
const SUFFICIENT_BUDGET_SHARE = 0.85;
// The number of passes is unknown, so each covers this share of the remaining progress.
const PASS_PROGRESS_SHARE = 0.6;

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

/** Searches for the best level within `budgetBytes`. If none fits, uses the lowest level. */
async function searchLevels(
  candidates: readonly CompressibleImage[],
  budgetBytes: number,
  startIndex: number,
  context: ToolContext,
): Promise<LevelResult> {
  let firstIndex = 0;
  let lastIndex = LOWEST_LEVEL_INDEX;
  let best: LevelResult = { levelIndex: startIndex, replacements: new Map() };
  let progress = 0;
  for (let pass = 0; firstIndex <= lastIndex; pass++) {
    // Tries `startIndex`, then its neighbor, and then bisects.
    const levelIndex =
      pass < 2
        ? Math.min(Math.max(startIndex, firstIndex), lastIndex)
        : Math.floor((firstIndex + lastIndex) / 2);
    const passEndProgress = progress + (1 - progress) * PASS_PROGRESS_SHARE;
    const passContext = scaleProgress(context, progress, passEndProgress);
    progress = passEndProgress;

    const replacements = await recompressAtLevel(
      candidates,
      TARGET_LEVELS[levelIndex]!,
      passContext,
    );
    const byteCount = countImageBytes(candidates, replacements);
    if (byteCount > budgetBytes && levelIndex < LOWEST_LEVEL_INDEX) {
      firstIndex = levelIndex + 1;
      continue;
    }
    best = { levelIndex, replacements };
    if (byteCount >= budgetBytes * SUFFICIENT_BUDGET_SHARE) break;
    lastIndex = levelIndex - 1;
  }
  return best;
}

/** Each pass decodes every image, so the level is first estimated on the largest image alone. */
export async function recompressToBudget(
  candidates: readonly CompressibleImage[],
  budgetBytes: number,
  context: ToolContext,
): Promise<ImageReplacements> {
  const sample = candidates.reduce((first, second) =>
    second.byteCount > first.byteCount ? second : first,
  );
  const sampleShare = sample.byteCount / countImageBytes(candidates, new Map());
  const sampleContext = scaleProgress(context, 0, sampleShare);
  const estimate = await searchLevels(
    [sample],
    budgetBytes * sampleShare,
    MIDDLE_LEVEL_INDEX,
    sampleContext,
  );
  if (candidates.length === 1) return estimate.replacements;

  const searchContext = scaleProgress(context, sampleShare, 1);
  const result = await searchLevels(candidates, budgetBytes, estimate.levelIndex, searchContext);
  return result.replacements;
}
