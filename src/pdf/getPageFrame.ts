import type { Matrix } from './contentStream';
import { getPageRotation } from './core/pageTree';
import type { PdfPage } from './core/pdfDocument';
import { getNumber } from './core/pdfObjects';
import { intersectBoxes, readBox, type Box } from './geometry';
import { PAPER_SIZES, type Size } from './pageSizes';

/** A page as its reader sees it: cropped, upright, in points, with the origin at bottom left. */
export interface PageFrame extends Size {
  /** Maps the frame's coordinates to the page's user space. */
  matrix: Matrix;
}

// Readers assume US Letter for a page without a valid MediaBox.
const DEFAULT_BOX: Box = {
  left: 0,
  bottom: 0,
  right: PAPER_SIZES.letter.width,
  top: PAPER_SIZES.letter.height,
};

function getVisibleBox({ dict }: PdfPage): Box {
  const mediaBox = readBox(dict, 'MediaBox') ?? DEFAULT_BOX;
  const cropBox = readBox(dict, 'CropBox');
  return (cropBox && intersectBoxes(mediaBox, cropBox)) ?? mediaBox;
}

export function getPageFrame(page: PdfPage): PageFrame {
  const { left, bottom, right, top } = getVisibleBox(page);
  const userUnit = getNumber(page.dict, 'UserUnit') ?? 1;
  const unitsPerPoint = userUnit > 0 ? 1 / userUnit : 1;
  const width = (right - left) / unitsPerPoint;
  const height = (top - bottom) / unitsPerPoint;
  switch (getPageRotation(page)) {
    case 90:
      return {
        width: height,
        height: width,
        matrix: [0, unitsPerPoint, -unitsPerPoint, 0, right, bottom],
      };
    case 180:
      return { width, height, matrix: [-unitsPerPoint, 0, 0, -unitsPerPoint, right, top] };
    case 270:
      return {
        width: height,
        height: width,
        matrix: [0, -unitsPerPoint, unitsPerPoint, 0, left, top],
      };
    default:
      return { width, height, matrix: [unitsPerPoint, 0, 0, unitsPerPoint, left, bottom] };
  }
}
