import type { PDFDict } from 'pdf-lib/cjs';

import { PdfError } from '../PdfError';
import { getNumber } from './pdfObjects';

const NO_PREDICTOR = 1;
const FIRST_PNG_PREDICTOR = 10;
const PngFilter = { None: 0, Sub: 1, Up: 2, Average: 3, Paeth: 4 };

function predictByte(filter: number, left: number, above: number, aboveLeft: number): number {
  switch (filter) {
    case PngFilter.None:
      return 0;
    case PngFilter.Sub:
      return left;
    case PngFilter.Up:
      return above;
    case PngFilter.Average:
      return (left + above) >> 1;
    case PngFilter.Paeth: {
      const leftDistance = Math.abs(above - aboveLeft);
      const aboveDistance = Math.abs(left - aboveLeft);
      const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
      if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
      return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
    }
    default:
      throw new PdfError('unreadable', { reason: `unknown PNG filter type ${filter}` });
  }
}

/** Reverses the PNG predictor that `parameters` name. pdf-lib's decoders ignore it. */
export function reversePredictor(bytes: Uint8Array, parameters: PDFDict | undefined): Uint8Array {
  const predictor = getNumber(parameters, 'Predictor') ?? NO_PREDICTOR;
  if (predictor <= NO_PREDICTOR) return bytes;
  const pixelBits =
    (getNumber(parameters, 'Colors') ?? 1) * (getNumber(parameters, 'BitsPerComponent') ?? 8);
  const pixelLength = Math.ceil(pixelBits / 8);
  const rowLength = Math.ceil((pixelBits * (getNumber(parameters, 'Columns') ?? 1)) / 8);
  if (predictor < FIRST_PNG_PREDICTOR || pixelLength < 1 || rowLength < 1) {
    throw new PdfError('unreadable', {
      reason: `unsupported parameters of predictor ${predictor}`,
    });
  }

  const output = new Uint8Array(bytes.length - Math.ceil(bytes.length / (rowLength + 1)));
  let inputOffset = 0;
  for (let rowStart = 0; rowStart < output.length; rowStart += rowLength) {
    const filter = bytes[inputOffset++]!;
    const rowEnd = Math.min(rowStart + rowLength, output.length);
    for (let offset = rowStart; offset < rowEnd; offset++) {
      const hasLeft = offset - pixelLength >= rowStart;
      const left = hasLeft ? output[offset - pixelLength]! : 0;
      const above = rowStart > 0 ? output[offset - rowLength]! : 0;
      const aboveLeft = hasLeft && rowStart > 0 ? output[offset - pixelLength - rowLength]! : 0;
      output[offset] = bytes[inputOffset++]! + predictByte(filter, left, above, aboveLeft);
    }
  }
  return output;
}
