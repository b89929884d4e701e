import type { ProgressContext } from '../../utils/progress';
import type { RendererDocument } from '../renderer';
import { joinWords, type PageLayout, type Rectangle } from '../text/pageLayout';
import {
  coverRange,
  createTermFinder,
  isTouchedByMark,
  toRectangle,
  type RedactOptions,
} from './marks';

export interface PagePlan {
  pageIndex: number;
  /** The page is replaced by a picture. A match outside its visible area needs that, but no mark. */
  isRebuilt: boolean;
  isSearchable: boolean;
  markCount: number;
  marks: Rectangle[];
  /** The text under the drawn areas, a line or a cell at a time. */
  coveredTexts: string[];
  skippedMatchCount: number;
  skippedRectangles: Rectangle[];
}

function listCoveredTexts({ words }: PageLayout, areas: readonly Rectangle[]): string[] {
  if (areas.length === 0) return [];
  const pieces = words.map((word) => {
    const codeUnits = word.text.split('').map((codeUnit, index) => {
      const [start, end] = word.glyphEdges.slice(2 * index, 2 * index + 2);
      return isTouchedByMark(word, areas, start, end) ? codeUnit : '\n';
    });
    return codeUnits.join('') + word.separator;
  });
  return pieces
    .join('')
    .split(/[\t\n]/)
    .map((text) => text.trim())
    .filter(Boolean);
}

/** Finds what to cover on each page that has an area or, if there are terms, on every page. */
export async function planRedaction(
  document: RendererDocument,
  { terms, skippedMatchIds, areas }: RedactOptions,
  { reportProgress }: ProgressContext,
): Promise<PagePlan[]> {
  const findMatches = createTermFinder(terms);
  const skippedIds = new Set(skippedMatchIds);
  const plans: PagePlan[] = [];
  for (let pageIndex = 0; pageIndex < document.pageCount; pageIndex++) {
    reportProgress(pageIndex / document.pageCount);
    const pageAreas = areas.filter((area) => area.pageIndex === pageIndex);
    if (terms.length === 0 && pageAreas.length === 0) continue;

    const layout = await document.readPageLayout(pageIndex);
    const matches = findMatches(joinWords(layout.words), pageIndex);
    const markedMatches = matches.filter(({ id }) => !skippedIds.has(id));
    const skippedMatches = matches.filter(({ id }) => skippedIds.has(id));
    const drawnMarks = pageAreas.map((area) => toRectangle(area, layout));
    const markCount = markedMatches.length + drawnMarks.length;
    plans.push({
      pageIndex,
      isRebuilt: markCount > 0 || findMatches(layout.croppedText, pageIndex).length > 0,
      isSearchable: layout.isSearchable,
      markCount,
      marks: [...markedMatches.flatMap((match) => coverRange(layout.words, match)), ...drawnMarks],
      coveredTexts: listCoveredTexts(layout, drawnMarks),
      skippedMatchCount: skippedMatches.length,
      skippedRectangles: skippedMatches.flatMap((match) => coverRange(layout.words, match)),
    });
  }
  return plans;
}
