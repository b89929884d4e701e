import { encodeImageFile, resizePixels, type Pixels } from '../image/offscreenCanvas';
import { readImageFile, type ImageInput } from '../image/readImageFile';
import type { EncodedImage } from '../renderer';
import { cleanPage } from './cleanPage';
import { limitLongerEdge, runWithDecodedPhoto } from './DecodedPhoto';
import { NO_EDIT, type PhotoEdit, type ScanColor } from './photoEdits';
import type { Corners } from './quadrilateral';

export interface PhotoInspection {
  /** In fractions of the upright photo. Undefined if no page was found. */
  pageCorners?: Corners;
  /** A small upright JPEG, so that the file need not cross the bridge again for each thumbnail. */
  smallCopy: Uint8Array;
}

export interface PhotoPreviewRequest {
  edit: PhotoEdit;
  scanColor?: ScanColor;
  maxEdgePixels: number;
}

const SMALL_COPY_EDGE_PIXELS = 1024;
const PREVIEW_ENCODING = { type: 'image/jpeg', quality: 0.8 };

async function encodePreview(pixels: Pixels): Promise<EncodedImage> {
  const bytes = await encodeImageFile(pixels, PREVIEW_ENCODING);
  return { widthPixels: pixels.width, heightPixels: pixels.height, bytes };
}

/** Rejects with the error that a job would meet if the photo is damaged. */
export async function inspectPhoto(input: ImageInput): Promise<PhotoInspection> {
  return runWithDecodedPhoto(await readImageFile(input), input.name, async (photo) => {
    const crop = await photo.resolveCrop(NO_EDIT, false);
    const size = limitLongerEdge(photo.getCropSize(crop), SMALL_COPY_EDGE_PIXELS);
    const { bytes } = await encodePreview(await photo.readCrop(crop, size));
    return { pageCorners: await photo.findPageCorners(), smallCopy: bytes };
  });
}

/** Resolves with a JPEG of the photo as its page will show it. */
export async function renderPhotoPreview(
  input: ImageInput,
  { edit, scanColor, maxEdgePixels }: PhotoPreviewRequest,
): Promise<EncodedImage> {
  return runWithDecodedPhoto(await readImageFile(input), input.name, async (photo) => {
    const crop = await photo.resolveCrop(edit, scanColor !== undefined);
    const cropSize = photo.getCropSize(crop);
    const size = limitLongerEdge(cropSize, maxEdgePixels);
    if (!scanColor) return encodePreview(await photo.readCrop(crop, size));
    // In a thumbnail, print is too blurred to be told from a shadow.
    const pixels = await photo.readCrop(crop, limitLongerEdge(cropSize, SMALL_COPY_EDGE_PIXELS));
    cleanPage(pixels, scanColor);
    return encodePreview(await resizePixels(pixels, size));
  });
}
