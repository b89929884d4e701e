import { PAPER_SIZES, POINTS_PER_INCH, type Size } from '../pageSizes';
import { RenderError } from '../RenderError';
import { cleanPage } from '../scan/cleanPage';
import { runWithDecodedPhoto, scaleSize, type DecodedPhoto } from '../scan/DecodedPhoto';
import { encodePage } from '../scan/encodePage';
import { isCropped, NO_EDIT, type PhotoEdit, type ScanColor } from '../scan/photoEdits';
import type { ToolContext } from '../toolContext';
import type { ImagePage } from './imagePages';
import {
  assertDecodable,
  createResampleRequest,
  isTooLargeToDecode,
  QUALITY_LEVELS,
  type ImageQuality,
} from './imageQuality';
import { parseJpegHeader } from './jpegScanRange';
import type { ImageSize } from './offscreenCanvas';
import { getUprightSize, turnOrientation } from './orientation';
import { createRgbImage, type ImageFile, type PdfImage } from './pdfImage';
import { readImageFile, type ImageInput } from './readImageFile';

export interface PhotoPageOptions {
  /** Paper is turned to landscape for an image that is wider than it is high. */
  pageSize: 'a4' | 'letter' | 'fit';
  quality: 'original' | ImageQuality;
  /** Finds the page in the photo and cleans it. */
  scanColor?: ScanColor;
  edit?: PhotoEdit;
}

// The page sizes that the PDF standard allows.
const MIN_PAGE_EDGE_POINTS = 3;
const MAX_PAGE_EDGE_POINTS = 14_400;
const EDITED_QUALITY_LEVELS = {
  ...QUALITY_LEVELS,
  original: { dotsPerInch: Infinity, jpegQuality: 0.92 },
};
// Without gray edges, print needs more pixels to be legible, even more than the photo has.
const BLACK_AND_WHITE_DOTS_PER_INCH = { original: 300, high: 200, medium: 175, low: 150 };

function getPageSize(image: ImageSize, choice: PhotoPageOptions['pageSize']): Size {
  if (choice !== 'fit') {
    const { width, height } = PAPER_SIZES[choice];
    return image.width > image.height ? { width: height, height: width } : { width, height };
  }
  // At one point per pixel a photo would make a page over a meter wide.
  const pointsPerPixel = Math.min(
    1,
    PAPER_SIZES.a4.width / Math.min(image.width, image.height),
    MAX_PAGE_EDGE_POINTS / Math.max(image.width, image.height),
  );
  return {
    width: Math.max(MIN_PAGE_EDGE_POINTS, image.width * pointsPerPixel),
    height: Math.max(MIN_PAGE_EDGE_POINTS, image.height * pointsPerPixel),
  };
}

function layOutPage(
  image: ImageSize,
  choice: PhotoPageOptions['pageSize'],
): { pageSize: Size; imageSize: Size; pointsPerPixel: number } {
  const pageSize = getPageSize(image, choice);
  const pointsPerPixel = Math.min(pageSize.width / image.width, pageSize.height / image.height);
  const imageSize = { width: image.width * pointsPerPixel, height: image.height * pointsPerPixel };
  return { pageSize, imageSize, pointsPerPixel };
}

/** Resolves with `undefined` if the renderer cannot decode the file. */
async function encodeImage(
  file: ImageFile,
  pointsPerPixel: number,
  quality: PhotoPageOptions['quality'],
  { renderer }: ToolContext,
): Promise<PdfImage | undefined> {
  if (quality !== 'original' && !isTooLargeToDecode(file)) {
    const original = file.getDecoderInput();
    const area = {
      width: file.widthPixels * pointsPerPixel,
      height: file.heightPixels * pointsPerPixel,
    };
    const request = createResampleRequest(file, area, QUALITY_LEVELS[quality]);
    const resampled = await renderer.resampleImage(original, request);
    if (!resampled) return undefined;
    if (resampled.bytes.length < original.length) return createRgbImage(resampled, 'jpeg');
  }
  if (file.pdfImage) return file.pdfImage;
  const flattened = await renderer.flattenImage(file.getDecoderInput());
  return flattened && createRgbImage(flattened, 'png');
}

async function createEditedPage(
  photo: DecodedPhoto,
  { pageSize, quality, scanColor, edit = NO_EDIT }: PhotoPageOptions,
): Promise<ImagePage> {
  const crop = await photo.resolveCrop(edit, scanColor !== undefined);
  const cropSize = photo.getCropSize(crop);
  const { pointsPerPixel, ...layout } = layOutPage(cropSize, pageSize);
  const { dotsPerInch, jpegQuality } = EDITED_QUALITY_LEVELS[quality];
  const inchesPerPixel = pointsPerPixel / POINTS_PER_INCH;
  const scale =
    scanColor === 'blackAndWhite'
      ? BLACK_AND_WHITE_DOTS_PER_INCH[quality] * inchesPerPixel
      : Math.min(1, dotsPerInch * inchesPerPixel);

  const pixels = await photo.readCrop(crop, scaleSize(cropSize, scale));
  if (scanColor) cleanPage(pixels, scanColor);
  return { ...layout, image: await encodePage(pixels, jpegQuality, scanColor) };
}

/** A photo that is only turned keeps its pixels, and is turned by its page. */
export async function loadPhotoPage(
  input: ImageInput,
  options: PhotoPageOptions,
  context: ToolContext,
): Promise<ImagePage> {
  const { name } = input;
  const { quality, scanColor, edit = NO_EDIT } = options;
  const isEdited = scanColor !== undefined || isCropped(edit.corners);
  const scanRange = !isEdited && quality === 'original' && (await input.locateJpegScan?.());
  const file =
    (scanRange && parseJpegHeader(input.source, scanRange)) || (await readImageFile(input));
  if (isEdited) {
    return runWithDecodedPhoto(file, name, (photo) => createEditedPage(photo, options));
  }

  if (!file.pdfImage) assertDecodable(file, name);
  const orientation = turnOrientation(file.orientation, edit.quarterTurns);
  const { widthPixels: width, heightPixels: height } = getUprightSize(file, orientation);
  const { pointsPerPixel, ...layout } = layOutPage({ width, height }, options.pageSize);
  const image = await encodeImage(file, pointsPerPixel, quality, context);
  if (!image) throw new RenderError('imageUnreadable', { name });
  return { ...layout, image, orientation };
}
