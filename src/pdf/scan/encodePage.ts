import { encodeGroup4 } from '../image/encodeGroup4';
import { encodeImageFile, type Pixels } from '../image/offscreenCanvas';
import { createRgbImage, type PdfImage } from '../image/pdfImage';
import type { ScanColor } from './photoEdits';

// Print on white paper stays crisp at a lower quality than a photo needs.
const SCAN_QUALITY_FACTORS = [0.85, 0.65, 0.5, 0.35, 0.25];
// This is 387 KB for an A4 page at 200 dpi.
const MAX_SCAN_BYTES_PER_PIXEL = 0.1;
const MIN_SCAN_BUDGET_BYTES = 300_000;

async function encodeScanJpeg(pixels: Pixels, jpegQuality: number): Promise<Uint8Array> {
  const budget = Math.max(
    MIN_SCAN_BUDGET_BYTES,
    MAX_SCAN_BYTES_PER_PIXEL * pixels.width * pixels.height,
  );
  let bytes: Uint8Array = new Uint8Array(0);
  for (const factor of SCAN_QUALITY_FACTORS) {
    bytes = await encodeImageFile(pixels, { type: 'image/jpeg', quality: factor * jpegQuality });
    if (bytes.length <= budget) break;
  }
  return bytes;
}

export async function encodePage(
  pixels: Pixels,
  jpegQuality: number,
  scanColor: ScanColor | undefined,
): Promise<PdfImage> {
  const size = { widthPixels: pixels.width, heightPixels: pixels.height };
  if (scanColor === 'blackAndWhite') {
    const bytes = encodeGroup4(pixels);
    return { ...size, bytes, encoding: 'fax', bitsPerComponent: 1, componentCount: 1 };
  }
  const bytes = scanColor
    ? await encodeScanJpeg(pixels, jpegQuality)
    : await encodeImageFile(pixels, { type: 'image/jpeg', quality: jpegQuality });
  return createRgbImage({ ...size, bytes }, 'jpeg');
}
