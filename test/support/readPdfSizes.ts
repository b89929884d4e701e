import { readPages } from './readPdf';

/** Resolves with the width and height, in pixels, of each image that the pages draw. */
export async function readImageSizes(pdf: Uint8Array): Promise<number[][]> {
  const sizesByPage = await readPages(pdf, async (page) => {
    const { fnArray, argsArray } = await page.getOperatorList();
    const imageArgs = argsArray.filter(
      (_, index) => fnArray[index] === pdfjs.OPS.paintImageXObject,
    );
    return Array.from(imageArgs, ([, width, height]) => [width, height]);
  });
  return sizesByPage.flat();
}

/** Resolves with the width and height of each page as it is shown, rounded to whole points. */
export function readPageSizes(pdf: Uint8Array): Promise<number[][]> {
  return readPages(pdf, (page) => {
    const { width, height } = page.getViewport({ scale: 1 });
    return [Math.round(width), Math.round(height)];
  });
}
