import type { PDFObject } from 'pdf-lib/cjs';

import { listPageSources } from '../content/listPageSources';
import { getPage } from '../core/pageTree';
import type { PdfDocument } from '../core/pdfDocument';
import { getDict } from '../core/pdfObjects';
import { intersectBoxes, transformBox, type Box } from '../geometry';
import { invertMatrix, multiplyMatrices } from '../matrix';
import { getPageFrame } from '../getPageFrame';
import { shareDuplicates } from '../share/shareDuplicates';
import { listPagePaints } from './listPagePaints';
import { intersectOptionalBoxes, type Paint } from './paintState';
import type { PagePlan } from './planRedaction';

interface SharedContentPlan {
  /** For the further pages that become pictures. */
  plans: PagePlan[];
  /** The objects that hold marked content which no page shows. None may be in the output. */
  secretSources: ReadonlySet<PDFObject>;
}

/** The part of a paint that lies under a mark, in the frame of its page. */
interface MarkedPart {
  paint: Paint;
  box: Box;
}

const TOLERANCE_POINTS = 1;
// A thumbnail holds the content without showing it legibly.
const MIN_SHOWN_SCALE = 0.5;

function createUnmarkedPlan(pageIndex: number): PagePlan {
  return {
    pageIndex,
    isRebuilt: true,
    isSearchable: false,
    markCount: 0,
    marks: [],
    coveredTexts: [],
    skippedMatchCount: 0,
    skippedRectangles: [],
  };
}

function listMarkedParts(paints: readonly Paint[], markBoxes: readonly Box[]): MarkedPart[] {
  return paints.flatMap((paint) =>
    markBoxes
      .flatMap((markBox) => intersectOptionalBoxes(markBox, paint.bounds) ?? [])
      .map((box) => ({ paint, box })),
  );
}

function isCoveredBy(box: Box, { canCover, bounds }: Paint): boolean {
  const overlap = canCover && bounds && intersectBoxes(box, bounds);
  if (!overlap) return false;
  return Math.min(overlap.right - overlap.left, overlap.top - overlap.bottom) > TOLERANCE_POINTS;
}

/** True if the paint at `index` shows all of `part`: legibly, unclipped and with nothing over it. */
function isShownBy(part: MarkedPart, paints: readonly Paint[], index: number): boolean {
  const { key, matrix, unclippedBox: limits } = paints[index]!;
  if (key !== part.paint.key || !limits) return false;
  const frameMatrix = multiplyMatrices(invertMatrix(part.paint.matrix), matrix);
  const [a, b, c, d] = frameMatrix;
  const box = transformBox(part.box, frameMatrix);
  const overhang = Math.max(
    limits.left - box.left,
    limits.bottom - box.bottom,
    box.right - limits.right,
    box.top - limits.top,
  );
  return (
    Math.min(Math.hypot(a, b), Math.hypot(c, d)) >= MIN_SHOWN_SCALE &&
    overhang <= TOLERANCE_POINTS &&
    !paints.some((paint, laterIndex) => laterIndex > index && isCoveredBy(box, paint))
  );
}

/** Removes the parts that `paints` show from `partsBySource`, and each source that has none left. */
function removeShownParts(
  partsBySource: Map<PDFObject, MarkedPart[]>,
  paints: readonly Paint[],
): void {
  for (const [index, { source }] of paints.entries()) {
    const parts = partsBySource.get(source)?.filter((part) => !isShownBy(part, paints, index));
    if (parts?.length) partsBySource.set(source, parts);
    else partsBySource.delete(source);
  }
}

/**
 * An object with content under a mark stays in the file only if an unmarked page plainly shows that
 * content, as with a letterhead. Otherwise every page that draws the object becomes a picture too.
 */
export async function planSharedContent(
  document: PdfDocument,
  rebuiltPlans: readonly PagePlan[],
): Promise<SharedContentPlan> {
  // A page may hold a copy of its own.
  await shareDuplicates(document, { reportProgress: () => {} });
  const defaultResources = getDict(getDict(document.catalog, 'AcroForm'), 'DR');
  const rebuiltIndexes = new Set(rebuiltPlans.map(({ pageIndex }) => pageIndex));
  const keptPages = [...document.pages.entries()].filter(([index]) => !rebuiltIndexes.has(index));
  const keptSources = new Set<PDFObject>();
  for (const [, page] of keptPages) {
    for (const source of listPageSources(page, defaultResources)) keptSources.add(source);
  }

  const partsBySource = new Map<PDFObject, MarkedPart[]>();
  for (const { pageIndex, marks } of rebuiltPlans) {
    const page = getPage(document, pageIndex);
    if (!listPageSources(page, defaultResources).some((source) => keptSources.has(source)))
      continue;
    const { height } = getPageFrame(page);
    const markBoxes = marks.map(({ left, top, right, bottom }) => {
      return { left, right, top: height - top, bottom: height - bottom };
    });
    const paints = await listPagePaints(page, defaultResources);
    const sharedPaints = paints.filter(({ source }) => keptSources.has(source));
    for (const part of listMarkedParts(sharedPaints, markBoxes)) {
      if (!partsBySource.has(part.paint.source)) partsBySource.set(part.paint.source, []);
      partsBySource.get(part.paint.source)?.push(part);
    }
  }

  const isSecret = (source: PDFObject): boolean => partsBySource.has(source);
  const drawnSourcesByPage = new Map<number, PDFObject[]>();
  for (const [pageIndex, page] of keptPages) {
    if (partsBySource.size === 0) break;
    if (!listPageSources(page, defaultResources).some(isSecret)) continue;
    const paints = await listPagePaints(page, defaultResources);
    removeShownParts(partsBySource, paints);
    const drawnSources = new Set(paints.map(({ source }) => source));
    drawnSourcesByPage.set(pageIndex, [...drawnSources].filter(isSecret));
  }
  return {
    plans: [...drawnSourcesByPage]
      .filter(([, sources]) => sources.some(isSecret))
      .map(([pageIndex]) => createUnmarkedPlan(pageIndex)),
    secretSources: new Set(partsBySource.keys()),
  };
}
