import type { PDFDict, PDFObject } from 'pdf-lib/cjs';

import { isHiddenAnnotation, listAnnotations, listAppearanceStreams } from '../catalog/annotations';
import { getAppearancePlacement } from '../catalog/appearances';
import { getAnnotationSource, listPageSources } from '../content/listPageSources';
import type { Matrix } from '../contentStream';
import type { PdfPage } from '../core/pdfDocument';
import { getDict, getName, getStream } from '../core/pdfObjects';
import { readBox, transformBox } from '../geometry';
import { invertMatrix, multiplyMatrices } from '../matrix';
import { getPageFrame } from '../getPageFrame';
import { isUnreadablePdfError } from '../PdfError';
import { getPageContent } from '../select/resources';
import { PaintReader } from './PaintReader';
import {
  changeSettings,
  createPaintState,
  intersectOptionalBoxes,
  type Paint,
  type PaintState,
} from './paintState';

/** The normal appearance in each of its states, since the user can switch a check box. */
function listNormalAppearances(annotation: PDFDict): (PDFObject | undefined)[] {
  const appearances = getDict(annotation, 'AP');
  const states = getDict(appearances, 'N');
  return states?.keys().map((state) => states.lookup(state)) ?? [getStream(appearances, 'N')];
}

async function readAnnotation(
  reader: PaintReader,
  dict: PDFDict,
  pageState: PaintState,
  defaultResources: PDFDict | undefined,
): Promise<void> {
  const layers = getDict(dict, 'OC')?.toString() ?? '';
  const state = changeSettings(pageState, { layers });
  const box = readBox(dict, 'Rect');
  const clip = box && !isHiddenAnnotation(dict) ? state.clip : {};
  const { left = 0, bottom = 0, right = 0, top = 0 } = box ?? {};
  const boxMatrix: Matrix = [right - left, 0, 0, top - bottom, left, bottom];
  const ownPaint = {
    source: getAnnotationSource(dict),
    key: layers,
    matrix: multiplyMatrices(boxMatrix, state.matrix),
    bounds: intersectOptionalBoxes(clip.outer, box && transformBox(box, state.matrix)),
    unclippedBox: clip.inner,
  };
  // A reader draws an annotation that has no appearance, so its whole rectangle counts.
  reader.paints.push({ ...ownPaint, canCover: getName(dict, 'Subtype') !== 'Link' });

  const normalAppearances = listNormalAppearances(dict);
  const firstIndex = reader.paints.length;
  for (const stream of listAppearanceStreams(dict)) {
    const placement = getAppearancePlacement(dict, stream);
    const matrix = multiplyMatrices(placement ?? boxMatrix, state.matrix);
    const isShown = normalAppearances.includes(stream);
    await reader.readForm(stream, { ...state, matrix, clip: isShown ? clip : {} }, [
      defaultResources,
    ]);
  }
  // The states of a check box are alternatives, so they do not cover each other.
  if (normalAppearances.length > 1) {
    for (const paint of reader.paints.slice(firstIndex)) paint.canCover = false;
  }
  // Its own appearance does not cover a field's value.
  reader.paints.push({ ...ownPaint, canCover: false });
}

/** Lists what `page` draws, in order. If it cannot be read, anything may be anywhere, and hidden. */
export async function listPagePaints(
  page: PdfPage,
  defaultResources: PDFDict | undefined,
): Promise<Paint[]> {
  const frame = getPageFrame(page);
  const bounds = { left: 0, bottom: 0, right: frame.width, top: frame.height };
  const state = createPaintState(invertMatrix(frame.matrix), bounds);
  const reader = new PaintReader(page.dict.context);
  try {
    await reader.readContent(getPageContent(page.dict), state);
    for (const { dict } of listAnnotations([page])) {
      await readAnnotation(reader, dict, state, defaultResources);
    }
    return reader.paints;
  } catch (error) {
    if (!isUnreadablePdfError(error)) throw error;
    return listPageSources(page, defaultResources).map((source) => {
      return { source, key: 'unreadable', matrix: state.matrix, bounds, canCover: true };
    });
  }
}
