import { POINTS_PER_INCH, type Size } from '../pageSizes';
import type { PixelSize, ResampleRequest } from '../renderer';
import { RenderError } from '../RenderError';

export type ImageQuality = 'high' | 'medium' | 'low';

export interface QualityLevel {
  dotsPerInch: number;
  /** From 0 to 1. */
  jpegQuality: number;
}

export const QUALITY_LEVELS: Record<ImageQuality, QualityLevel> = {
  high: { dotsPerInch: 200, jpegQuality: 0.8 },
  medium: { dotsPerInch: 150, jpegQuality: 0.6 },
  low: { dotsPerInch: 100, jpegQuality: 0.5 },
};

// The renderer needs 4 bytes for each pixel of an image that it decodes.
const MAX_DECODED_MEGAPIXELS = 120;

export function isTooLargeToDecode({ widthPixels, heightPixels }: PixelSize): boolean {
  return widthPixels * heightPixels > MAX_DECODED_MEGAPIXELS * 1e6;
}

export function assertDecodable(image: PixelSize, name: string): void {
  if (isTooLargeToDecode(image)) {
    throw new RenderError('imageTooLarge', { name, megapixels: MAX_DECODED_MEGAPIXELS });
  }
}

/** Returns the lower of the two resolutions at which `image` covers `area`. */
function getDotsPerInch(image: PixelSize, area: Size): number {
  return (
    POINTS_PER_INCH * Math.min(image.widthPixels / area.width, image.heightPixels / area.height)
  );
}

/** Asks for the fewest pixels that give `level` over `area`, and never for more than there are. */
export function createResampleRequest(
  image: PixelSize,
  area: Size,
  level: QualityLevel,
): ResampleRequest {
  const scale = Math.min(1, level.dotsPerInch / getDotsPerInch(image, area));
  return {
    widthPixels: Math.ceil(image.widthPixels * scale),
    heightPixels: Math.ceil(image.heightPixels * scale),
    jpegQuality: level.jpegQuality,
  };
}
