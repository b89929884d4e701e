import { PDFName, type PDFObject } from 'pdf-lib/cjs';

import { foldText } from '../../notes/search/foldText';
import type { DocumentIndex } from '../catalog/documentIndex';
import { createTextString, decodeTextString } from '../catalog/textStrings';
import { getPage } from '../core/pageTree';
import { findTextRanges } from '../text/findTextRanges';
import { createTextScrubber, REPLACEMENT_TEXT } from './createTextScrubber';
import { createTargetPageFinder } from './destinationTargets';
import type { PagePlan } from './planRedaction';

const WORDS = /[\p{L}\p{M}\p{N}]+/gu;
// Shorter text recurs in unrelated titles.
const MIN_REPEATED_TEXT_LENGTH = 5;

/**
 * Removes the text under drawn areas from the titles of bookmarks. A bookmark to the same page
 * loses each covered word, and any other loses what it repeats as a whole.
 */
export function scrubBookmarks(index: DocumentIndex, plans: readonly PagePlan[]): void {
  const coveredTexts = plans.flatMap((plan) => plan.coveredTexts);
  if (coveredTexts.length === 0) return;
  const isDistinctive = (text: string): boolean => text.length >= MIN_REPEATED_TEXT_LENGTH;
  const scrubText = createTextScrubber(coveredTexts.filter(isDistinctive));
  const allCoveredText = coveredTexts.join(' ');
  const findTargetPage = createTargetPageFinder(index);
  const coveredWordsByPage = new Map<PDFObject | undefined, Set<string>>(
    plans.map((plan) => [
      getPage(index.document, plan.pageIndex).ref,
      new Set(foldText(plan.coveredTexts.join(' ')).match(WORDS)),
    ]),
  );

  for (const { dict } of index.outline) {
    const title = decodeTextString(dict.lookup(PDFName.Title)) ?? '';
    const isCovered = isDistinctive(title) && findTextRanges(allCoveredText, title).length > 0;
    const coveredWords = coveredWordsByPage.get(findTargetPage(dict));
    const newTitle = (isCovered ? REPLACEMENT_TEXT : (scrubText(title) ?? title)).replace(
      WORDS,
      (word) => (coveredWords?.has(foldText(word)) ? REPLACEMENT_TEXT : word),
    );
    if (newTitle !== title) dict.set(PDFName.Title, createTextString(newTitle));
  }
}
