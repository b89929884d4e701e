import { writeImagePages, type ImagePage } from '../image/imagePages';
import {
  createResampleRequest,
  isTooLargeToDecode,
  MAX_DECODED_MEGAPIXELS,
  QUALITY_LEVELS,
  type ImageQuality,
} from '../image/imageQuality';
import { getUprightSize } from '../image/orientation';
import { createRgbImage, type ImageFile, type PdfImage } from '../image/pdfImage';
import { readImageFile, type ImageInput } from '../image/readImageFile';
import { PAPER_SIZES, type Size } from '../pageSizes';
import type { PixelSize } from '../renderer';
import { RenderError } from '../RenderError';
import type { ToolContext } from '../toolContext';

export interface ImagesToPdfOptions {
  /** Paper is turned to landscape for an image that is wider than it is high. */
  pageSize: 'a4' | 'letter' | 'fit';
  quality: 'original' | ImageQuality;
}

// The page sizes that the PDF standard allows.
const MIN_PAGE_EDGE_POINTS = 3;
const MAX_PAGE_EDGE_POINTS = 14_400;

function getPageSize(
  { widthPixels, heightPixels }: PixelSize,
  choice: ImagesToPdfOptions['pageSize'],
): Size {
  if (choice !== 'fit') {
    const { width, height } = PAPER_SIZES[choice];
    return widthPixels > heightPixels ? { width: height, height: width } : { width, height };
  }
  // At one point per pixel a photo would make a page over a meter wide.
  const pointsPerPixel = Math.min(
    1,
    PAPER_SIZES.a4.width / Math.min(widthPixels, heightPixels),
    MAX_PAGE_EDGE_POINTS / Math.max(widthPixels, heightPixels),
  );
  return {
    width: Math.max(MIN_PAGE_EDGE_POINTS, widthPixels * pointsPerPixel),
    height: Math.max(MIN_PAGE_EDGE_POINTS, heightPixels * pointsPerPixel),
  };
}

function fitWithinPage({ widthPixels, heightPixels }: PixelSize, pageSize: Size): Size {
  const pointsPerPixel = Math.min(pageSize.width / widthPixels, pageSize.height / heightPixels);
  return { width: widthPixels * pointsPerPixel, height: heightPixels * pointsPerPixel };
}

/** Resolves with `undefined` if the renderer cannot decode the file. */
async function encodeImage(
  file: ImageFile,
  imageSize: Size,
  quality: ImagesToPdfOptions['quality'],
  { renderer }: ToolContext,
): Promise<PdfImage | undefined> {
  if (quality !== 'original') {
    const original = file.getDecoderInput();
    const request = createResampleRequest(file, imageSize, QUALITY_LEVELS[quality]);
    const resampled = await renderer.resampleImage(original, request);
    if (!resampled) return undefined;
    if (resampled.bytes.length < original.length) return createRgbImage(resampled, 'jpeg');
  }
  if (file.pdfImage) return file.pdfImage;
  const flattened = await renderer.flattenImage(file.getDecoderInput());
  return flattened && createRgbImage(flattened, 'png');
}

async function loadImagePage(
  input: ImageInput,
  options: ImagesToPdfOptions,
  context: ToolContext,
): Promise<ImagePage> {
  const { name } = input;
  const file = await readImageFile(input);
  const needsDecoding = options.quality !== 'original' || !file.pdfImage;
  if (needsDecoding && isTooLargeToDecode(file)) {
    throw new RenderError('imageTooLarge', { name, megapixels: MAX_DECODED_MEGAPIXELS });
  }

  const uprightSize = getUprightSize(file, file.orientation);
  const pageSize = getPageSize(uprightSize, options.pageSize);
  const imageSize = fitWithinPage(uprightSize, pageSize);
  const pointsPerPixel = imageSize.width / uprightSize.widthPixels;
  const area = {
    width: file.widthPixels * pointsPerPixel,
    height: file.heightPixels * pointsPerPixel,
  };
  const image = await encodeImage(file, area, options.quality, context);
  if (!image) throw new RenderError('imageUnreadable', { name });
  return { image, pageSize, imageSize, orientation: file.orientation };
}

export function convertImagesToPdf(
  inputs: readonly ImageInput[],
  options: ImagesToPdfOptions,
  context: ToolContext,
): Promise<void> {
  return writeImagePages(
    inputs.length,
    (pageIndex) => loadImagePage(inputs[pageIndex]!, options, context),
    context,
  );
}
