import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

import { encodeLatin1 } from '../../utils/latin1';
import type { Matrix } from '../contentStream';
import type { Size } from '../pageSizes';
import type { Drawing } from './TextPainter';

/** Registers `drawing` as a form XObject that is clipped to `size`. */
export function registerDrawing(
  context: PDFContext,
  { operators, resources }: Drawing,
  { width, height }: Size,
  matrix?: Matrix,
): PDFRef {
  const form = context.stream(encodeLatin1(operators), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: [0, 0, width, height],
    Matrix: matrix && [...matrix],
    Resources: resources,
  });
  return context.register(form);
}
