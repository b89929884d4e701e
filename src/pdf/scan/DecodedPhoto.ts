import { UNIT_RECT, type Rect } from '../../utils/geometry';
import { fitCanvasSize } from '../image/fitCanvasSize';
import { assertDecodable } from '../image/imageQuality';
import { runWithOffscreenCanvas, type ImageSize, type Pixels } from '../image/offscreenCanvas';
import { getOrientationMatrix, getUprightSize, turnOrientation } from '../image/orientation';
import type { ImageFile } from '../image/pdfImage';
import { RenderError } from '../RenderError';
import { averageBlocks } from './averageBlocks';
import { findPageCorners, PAGE_FINDING_EDGE_PIXELS } from './findPageCorners';
import { getStraightenedSize, straightenPixels } from './perspective';
import { getCropCorners, isCropped, type PhotoEdit } from './photoEdits';
import { mapCorners, type Corners } from './quadrilateral';

type Crop = Required<PhotoEdit>;

// WebKit's canvas scales down with aliasing, which would turn a table's grain into print.
const MAX_OVERSAMPLING_FACTOR = 3;

/** Rounds to whole pixels, within the limits of a canvas. */
export function scaleSize({ width, height }: ImageSize, scale: number): ImageSize {
  const { widthPixels, heightPixels } = fitCanvasSize(width * scale, height * scale);
  return { width: widthPixels, height: heightPixels };
}

export function limitLongerEdge(size: ImageSize, maxEdgePixels: number): ImageSize {
  return scaleSize(size, Math.min(1, maxEdgePixels / Math.max(size.width, size.height)));
}

function getBounds(corners: Corners): Rect {
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

export class DecodedPhoto {
  private readonly file: ImageFile;
  private readonly bitmap: ImageBitmap;

  constructor(file: ImageFile, bitmap: ImageBitmap) {
    this.file = file;
    this.bitmap = bitmap;
  }

  /** In fractions of the upright photo. */
  async findPageCorners(): Promise<Corners | undefined> {
    const fullSize = this.getTurnedSize(0);
    const { width, height } = limitLongerEdge(fullSize, PAGE_FINDING_EDGE_PIXELS);
    const factor = Math.min(Math.floor(fullSize.width / width), MAX_OVERSAMPLING_FACTOR);
    const sampleSize = { width: width * factor, height: height * factor };
    return findPageCorners(averageBlocks(await this.readRegion(0, UNIT_RECT, sampleSize), factor));
  }

  async resolveCrop(edit: PhotoEdit, findsPage: boolean): Promise<Crop> {
    const pageCorners = findsPage && !edit.corners ? await this.findPageCorners() : undefined;
    return { ...edit, corners: getCropCorners(edit, pageCorners) };
  }

  /** The size at which `crop` keeps all the detail of the photo. */
  getCropSize({ corners, quarterTurns }: Crop): ImageSize {
    return getStraightenedSize(corners, this.getTurnedSize(quarterTurns));
  }

  async readCrop(crop: Crop, size: ImageSize): Promise<Pixels> {
    const { corners, quarterTurns } = crop;
    if (!isCropped(corners)) return this.readRegion(quarterTurns, UNIT_RECT, size);
    // The canvas scales the photo down first, which `straightenPixels` would do with aliasing.
    const region = getBounds(corners);
    const { width, height } = this.getTurnedSize(quarterTurns);
    const scale = Math.min(1, size.width / this.getCropSize(crop).width);
    const regionSize = { width: width * region.width, height: height * region.height };
    const source = await this.readRegion(quarterTurns, region, scaleSize(regionSize, scale));
    const sourceCorners = mapCorners(corners, ({ x, y }) => ({
      x: ((x - region.x) / region.width) * source.width,
      y: ((y - region.y) / region.height) * source.height,
    }));
    return straightenPixels(source, sourceCorners, size);
  }

  private getTurnedSize(quarterTurns: number): ImageSize {
    const orientation = turnOrientation(this.file.orientation, quarterTurns);
    const { widthPixels, heightPixels } = getUprightSize(this.file, orientation);
    return { width: widthPixels, height: heightPixels };
  }

  /** Draws `region` of the turned photo over white. */
  private readRegion(quarterTurns: number, region: Rect, size: ImageSize): Promise<Pixels> {
    const width = size.width / region.width;
    const height = size.height / region.height;
    const orientation = turnOrientation(this.file.orientation, quarterTurns);
    return runWithOffscreenCanvas(size, (context) => {
      context.fillStyle = 'white';
      context.fillRect(0, 0, size.width, size.height);
      // The orientation's matrix is for the unit square of a PDF, whose y axis points up.
      context.setTransform(width, 0, 0, -height, -region.x * width, (1 - region.y) * height);
      context.transform(...getOrientationMatrix(orientation));
      context.transform(1, 0, 0, -1, 0, 1);
      context.imageSmoothingQuality = 'high';
      context.drawImage(this.bitmap, 0, 0, 1, 1);
      return context.getImageData(0, 0, size.width, size.height);
    });
  }
}

/** Rejects with a `RenderError` that has `name` if `file` cannot be decoded. */
export async function runWithDecodedPhoto<Result>(
  file: ImageFile,
  name: string,
  operation: (photo: DecodedPhoto) => Promise<Result>,
): Promise<Result> {
  assertDecodable(file, name);
  const blob = new Blob([file.getDecoderInput() as Uint8Array<ArrayBuffer>]);
  const bitmap = await createImageBitmap(blob).catch((cause: unknown) => {
    throw new RenderError('imageUnreadable', { name }, { cause });
  });
  try {
    return await operation(new DecodedPhoto(file, bitmap));
  } finally {
    bitmap.close();
  }
}
