import type { PDFDict, PDFStream } from 'pdf-lib/cjs';

import type { Matrix } from '../contentStream';
import { hasArea, readBox, readMatrix, transformBox, type Box } from '../geometry';

/** Returns the area that drawing `form` can paint, or undefined if that is empty. */
export function getFormBounds({ dict }: PDFStream): Box | undefined {
  const box = readBox(dict, 'BBox');
  const bounds = box && transformBox(box, readMatrix(dict));
  return bounds && hasArea(bounds) ? bounds : undefined;
}

/**
 * Returns the transformation under which drawing `appearance` fills the annotation's rectangle
 * (ISO 32000-1, 12.5.5), or undefined if either has no area.
 */
export function getAppearancePlacement(
  annotation: PDFDict,
  appearance: PDFStream,
): Matrix | undefined {
  const rectangle = readBox(annotation, 'Rect');
  const bounds = getFormBounds(appearance);
  if (!rectangle || !bounds) return undefined;
  const xScale = (rectangle.right - rectangle.left) / (bounds.right - bounds.left);
  const yScale = (rectangle.top - rectangle.bottom) / (bounds.top - bounds.bottom);
  const x = rectangle.left - bounds.left * xScale;
  const y = rectangle.bottom - bounds.bottom * yScale;
  return [xScale, 0, 0, yScale, x, y];
}
