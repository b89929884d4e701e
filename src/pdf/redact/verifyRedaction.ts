import type { ProgressContext } from '../../utils/progress';
import { PdfError } from '../PdfError';
import type { RendererDocument } from '../renderer';
import { joinWords } from '../text/pageLayout';
import { createTermFinder } from './marks';
import type { PagePlan } from './planRedaction';

/** Searches the finished file, and throws if a page has a match that the user did not untick. */
export async function verifyRedaction(
  output: RendererDocument,
  terms: readonly string[],
  plans: readonly PagePlan[],
  { reportProgress }: ProgressContext,
): Promise<void> {
  const findMatches = createTermFinder(terms);
  for (const [planIndex, { pageIndex, skippedMatchCount }] of plans.entries()) {
    const { words, croppedText } = await output.readPageLayout(pageIndex);
    const matches = [joinWords(words), croppedText].flatMap((text) => findMatches(text, pageIndex));
    if (matches.length > skippedMatchCount) {
      throw new PdfError('redactionIncomplete', { page: pageIndex + 1 });
    }
    reportProgress((planIndex + 1) / plans.length);
  }
}
