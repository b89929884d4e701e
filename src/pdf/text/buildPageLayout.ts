import type { Size } from '../pageSizes';
import { flowLines } from './flowLines';
import { groupGlyphs, type Glyph } from './groupGlyphs';
import { getWordBounds, hasOverlap, joinWords, type PageLayout, type PageWord } from './pageLayout';
import { splitColumns } from './splitColumns';
import { buildTextRuns, groupByDirection } from './textRuns';

export interface PageContent extends Size {
  /** In drawing order. */
  glyphs: readonly Glyph[];
  hasImage: boolean;
}

// What pdf.js gives for the glyphs of a font that does not say which characters they are.
const UNMAPPED_CHARACTERS = /[\p{Cc}\p{Co}\ufffd]/gu;
const MAX_UNMAPPED_SHARE = 0.15;
// A scan often has a little text of its own: a page number, a header or a scanner app's name.
const MAX_SCAN_CHARACTER_COUNT = 80;

function orderWords(words: readonly PageWord[]): PageWord[] {
  const orderedWords = groupByDirection(words)
    .flatMap((group) => splitColumns(buildTextRuns(group)))
    .flatMap(flowLines);
  const lastWord = orderedWords.at(-1);
  if (lastWord) lastWord.separator = '';
  return orderedWords;
}

function isSearchable(words: readonly PageWord[], hasImage: boolean): boolean {
  const characters = words.map(({ text }) => text).join('');
  const unmappedCount = characters.match(UNMAPPED_CHARACTERS)?.length ?? 0;
  return (
    characters.length > (hasImage ? MAX_SCAN_CHARACTER_COUNT : 0) &&
    unmappedCount <= MAX_UNMAPPED_SHARE * characters.length
  );
}

export function buildPageLayout({ width, height, glyphs, hasImage }: PageContent): PageLayout {
  const pageBounds = { left: 0, top: 0, right: width, bottom: height };
  const visibleWords: PageWord[] = [];
  const croppedWords: PageWord[] = [];
  for (const word of groupGlyphs(glyphs)) {
    (hasOverlap(getWordBounds(word), pageBounds) ? visibleWords : croppedWords).push(word);
  }
  return {
    width,
    height,
    words: orderWords(visibleWords),
    croppedText: joinWords(orderWords(croppedWords)),
    isSearchable: isSearchable(visibleWords, hasImage),
  };
}
