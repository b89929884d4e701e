import { PDFNumber, type PDFDict } from 'pdf-lib/cjs';

import type { Matrix } from './contentStream';
import { getArray } from './core/pdfObjects';
import { IDENTITY_MATRIX } from './matrix';

export interface Box {
  left: number;
  bottom: number;
  right: number;
  top: number;
}

/** Returns the bounding box of the transformed corners. */
export function transformBox({ left, bottom, right, top }: Box, [a, b, c, d, e, f]: Matrix): Box {
  return {
    left: Math.min(a * left, a * right) + Math.min(c * bottom, c * top) + e,
    bottom: Math.min(b * left, b * right) + Math.min(d * bottom, d * top) + f,
    right: Math.max(a * left, a * right) + Math.max(c * bottom, c * top) + e,
    top: Math.max(b * left, b * right) + Math.max(d * bottom, d * top) + f,
  };
}

export function hasArea(box: Box): boolean {
  return box.right > box.left && box.top > box.bottom;
}

/** Returns undefined if the boxes do not overlap. */
export function intersectBoxes(first: Box, second: Box): Box | undefined {
  const intersection = {
    left: Math.max(first.left, second.left),
    bottom: Math.max(first.bottom, second.bottom),
    right: Math.min(first.right, second.right),
    top: Math.min(first.top, second.top),
  };
  return hasArea(intersection) ? intersection : undefined;
}

/** Returns undefined unless the array at `key` starts with `count` numbers. */
export function readNumbers(
  dict: PDFDict | undefined,
  key: string,
  count?: number,
): number[] | undefined {
  const array = getArray(dict, key);
  if (!array) return undefined;
  const values = Array.from({ length: count ?? array.size() }, (_, index) => array.lookup(index));
  return values.every((value) => value instanceof PDFNumber)
    ? values.map((value) => value.asNumber())
    : undefined;
}

/** A rectangle may be given by any two opposite corners. Returns undefined if it has no area. */
export function readBox(dict: PDFDict, key: string): Box | undefined {
  const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = readNumbers(dict, key, 4) ?? [];
  const box = {
    left: Math.min(x1, x2),
    bottom: Math.min(y1, y2),
    right: Math.max(x1, x2),
    top: Math.max(y1, y2),
  };
  return hasArea(box) ? box : undefined;
}

/** Reads the /Matrix of a form or a pattern. */
export function readMatrix(dict: PDFDict): Matrix {
  return (readNumbers(dict, 'Matrix', 6) as Matrix | undefined) ?? IDENTITY_MATRIX;
}
