import { PDFNumber } from 'pdf-lib/cjs';

import type { Matrix } from './contentStream';
import { getPageRotation } from './core/pageTree';
import type { PdfPage } from './core/pdfDocument';
import { getArray, getNumber } from './core/pdfObjects';
import { PAPER_SIZES, type Size } from './pageSizes';

/** A page as its reader sees it: cropped, upright, in points, with the origin at bottom left. */
export interface PageFrame extends Size {
  /** Maps the frame's coordinates to the page's user space. */
  matrix: Matrix;
}

interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

// Readers assume US Letter for a page without a valid MediaBox.
const DEFAULT_BOX: Box = {
  left: 0,
  bottom: 0,
  right: PAPER_SIZES.letter.width,
  top: PAPER_SIZES.letter.height,
};

function hasArea(box: Box): boolean {
  return box.right > box.left && box.top > box.bottom;
}

/** A rectangle may be given by any two opposite corners. */
function readBox(page: PdfPage, key: string): Box | undefined {
  const array = getArray(page.dict, key);
  if (!array) return undefined;
  const readCoordinate = (index: number): number => {
    const value = array.lookup(index);
    return value instanceof PDFNumber ? value.asNumber() : NaN;
  };
  const x1 = readCoordinate(0);
  const y1 = readCoordinate(1);
  const x2 = readCoordinate(2);
  const y2 = readCoordinate(3);
  const box = {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  };
  return hasArea(box) ? box : undefined;
}

function getVisibleBox(page: PdfPage): Box {
  const mediaBox = readBox(page, 'MediaBox') ?? DEFAULT_BOX;
  const cropBox = readBox(page, 'CropBox');
  if (!cropBox) return mediaBox;
  const intersection = {
    left: Math.max(mediaBox.left, cropBox.left),
    bottom: Math.max(mediaBox.bottom, cropBox.bottom),
    right: Math.min(mediaBox.right, cropBox.right),
    top: Math.min(mediaBox.top, cropBox.top),
  };
  return hasArea(intersection) ? intersection : mediaBox;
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
