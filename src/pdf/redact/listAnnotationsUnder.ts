import { listAnnotations, type Annotation } from '../catalog/annotations';
import type { PdfPage } from '../core/pdfDocument';
import { intersectBoxes, readBox, transformBox } from '../geometry';
import { getPageFrame } from '../getPageFrame';
import type { Rectangle } from '../text/pageLayout';

/** Lists the annotations of `page` that overlap any of `rectangles`. */
export function listAnnotationsUnder(
  page: PdfPage,
  rectangles: readonly Rectangle[],
): Annotation[] {
  const { height, matrix } = getPageFrame(page);
  const boxes = rectangles.map(({ left, top, right, bottom }) =>
    transformBox({ left, right, top: height - top, bottom: height - bottom }, matrix),
  );
  return listAnnotations([page]).filter(({ dict }) => {
    const annotationBox = readBox(dict, 'Rect');
    return annotationBox && boxes.some((box) => intersectBoxes(box, annotationBox));
  });
}
