import { PDFStream, type PDFContext } from 'pdf-lib/cjs';

import { scanResourceUses } from '../compress/measureDrawnImages';
import { decodeContent } from '../content/decodeContent';
import type { Matrix } from '../contentStream';
import { getStreamLength } from '../core/InputStream';
import { getPage } from '../core/pageTree';
import type { PdfDocument, PdfPage } from '../core/pdfDocument';
import { getDict, getName } from '../core/pdfObjects';
import {
  intersectBoxes,
  invertMatrix,
  multiplyMatrices,
  readBox,
  readMatrix,
  transformBox,
  type Box,
} from '../geometry';
import { getPageFrame } from '../getPageFrame';
import type { Size } from '../pageSizes';
import { isUnreadablePdfError } from '../PdfError';
import { getPageContent, getResource, getResourceContent, type Content } from '../select/resources';
import type { PagePlan } from './planRedaction';

/** A content stream, a form or an image on one page. */
interface Placement {
  stream: PDFStream;
  /** Maps the stream's space to the page's frame. */
  matrix: Matrix;
  /** In the stream's space. A content stream has none. */
  bounds?: Box;
}

/** The marks on one placement, in the frame of its page. */
interface MarkedPlacement extends Placement {
  boxes: Box[];
}

const UNIT_BOX: Box = { left: 0, bottom: 0, right: 1, top: 1 };
const TOLERANCE_POINTS = 1;

/** `pruneResources` fails the job if unreadable content may use a marked page's resources. */
async function readContent(context: PDFContext, { streams }: Content): Promise<Uint8Array> {
  try {
    return await decodeContent(context, streams);
  } catch (error) {
    if (isUnreadablePdfError(error)) return new Uint8Array();
    throw error;
  }
}

async function listPlacements(page: PdfPage, includesXObjects: boolean): Promise<Placement[]> {
  const { context } = page.dict;
  const pageContent = getPageContent(page.dict);
  const pageMatrix = invertMatrix(getPageFrame(page).matrix);
  // Only the largest content stream counts, because unrelated pages share ones such as `q` and `Q`.
  const placements: Placement[] = pageContent.streams
    .map((entry) => context.lookup(entry))
    .filter((stream) => stream instanceof PDFStream)
    .sort((first, second) => getStreamLength(second) - getStreamLength(first))
    .slice(0, 1)
    .map((stream) => ({ stream, matrix: pageMatrix }));
  if (!includesXObjects) return placements;

  const visitedForms = new Set<PDFStream>();
  // The loop also visits the forms that it appends.
  const contents = [{ ...pageContent, matrix: pageMatrix }];
  for (const content of contents) {
    const xObjects = getDict(content.resources ?? pageContent.resources, 'XObject');
    if (!xObjects) continue;
    for (const use of scanResourceUses(await readContent(context, content))) {
      const stream = use.category === 'XObject' && getResource(xObjects, use.name);
      if (!(stream instanceof PDFStream) || visitedForms.has(stream)) continue;
      const formContent = getResourceContent(stream);
      const useMatrix = multiplyMatrices(use.matrix, content.matrix);
      const matrix = multiplyMatrices(readMatrix(stream.dict), useMatrix);
      const bounds = formContent ? readBox(stream.dict, 'BBox') : UNIT_BOX;
      placements.push({ stream, matrix, bounds });
      if (!formContent) continue;
      visitedForms.add(stream);
      contents.push({ ...formContent, matrix });
    }
  }
  return placements;
}

async function listMarkedPlacements(
  page: PdfPage,
  { marks }: PagePlan,
): Promise<MarkedPlacement[]> {
  const { width, height } = getPageFrame(page);
  const pageBox = { left: 0, bottom: 0, right: width, top: height };
  const markBoxes = marks.flatMap(
    ({ left, top, right, bottom }) =>
      intersectBoxes({ left, right, top: height - top, bottom: height - bottom }, pageBox) ?? [],
  );
  return (await listPlacements(page, true)).flatMap((placement) => {
    const bounds = placement.bounds ? transformBox(placement.bounds, placement.matrix) : pageBox;
    const boxes = markBoxes.flatMap((box) => intersectBoxes(box, bounds) ?? []);
    return boxes.length > 0 ? { ...placement, boxes } : [];
  });
}

/** True if `matrix` puts a marked part of the stream outside a page of `size`. */
function isMarkCropped(marked: MarkedPlacement, matrix: Matrix, size: Size): boolean {
  const frameMatrix = multiplyMatrices(invertMatrix(marked.matrix), matrix);
  return marked.boxes.some((box) => {
    const { left, bottom, right, top } = transformBox(box, frameMatrix);
    return Math.max(-left, -bottom, right - size.width, top - size.height) > TOLERANCE_POINTS;
  });
}

/**
 * Plans the rebuilding of each further page that holds marked content beyond its edges. A long
 * screenshot or a split spread is one image or stream, of which each page shows a different part.
 */
export async function planSharedContent(
  document: PdfDocument,
  rebuiltPlans: readonly PagePlan[],
): Promise<PagePlan[]> {
  const markedByStream = new Map<PDFStream, MarkedPlacement[]>();
  for (const plan of rebuiltPlans) {
    for (const marked of await listMarkedPlacements(getPage(document, plan.pageIndex), plan)) {
      if (!markedByStream.has(marked.stream)) markedByStream.set(marked.stream, []);
      markedByStream.get(marked.stream)?.push(marked);
    }
  }
  const hasMarkedXObject = [...markedByStream.keys()].some(({ dict }) => getName(dict, 'Subtype'));
  const rebuiltIndexes = new Set(rebuiltPlans.map(({ pageIndex }) => pageIndex));
  const plans: PagePlan[] = [];
  for (const [pageIndex, page] of document.pages.entries()) {
    if (rebuiltIndexes.has(pageIndex)) continue;
    const frame = getPageFrame(page);
    const hasCroppedMark = (await listPlacements(page, hasMarkedXObject)).some(
      ({ stream, matrix }) =>
        markedByStream.get(stream)?.some((marked) => isMarkCropped(marked, matrix, frame)),
    );
    if (!hasCroppedMark) continue;
    plans.push({
      pageIndex,
      isRebuilt: true,
      isSearchable: false,
      markCount: 0,
      marks: [],
      coveredTexts: [],
      skippedMatchCount: 0,
      skippedRectangles: [],
    });
  }
  return plans;
}
