// pdf.js turns a soft mask into alpha with the canvas `filter`, which WebKit lacks, so masked
// content came out solid (mozilla/pdf.js#19930). This module does that step on the pixels.

interface MaskFilter {
  source: 'alpha' | 'luminosity';
  transferMap: Uint8Array | null | undefined;
}

const NO_FILTER = 'none';

// pdf.js asks for a filter right before the one `drawImage` call that applies the mask.
let pendingFilter: MaskFilter | undefined;

class SoftwareFilterFactory {
  addAlphaFilter(transferMap: Uint8Array): string {
    pendingFilter = { source: 'alpha', transferMap };
    return NO_FILTER;
  }

  addLuminosityFilter(transferMap: MaskFilter['transferMap']): string {
    pendingFilter = { source: 'luminosity', transferMap };
    return NO_FILTER;
  }

  /** A graphics state's transfer functions, which calibrate a printer, are not applied. */
  addFilter(): string {
    return NO_FILTER;
  }

  destroy(): void {}
}

function convertToAlpha(pixels: Uint8ClampedArray, { source, transferMap }: MaskFilter): void {
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const value =
      source === 'alpha'
        ? pixels[offset + 3]!
        : (77 * pixels[offset]! + 151 * pixels[offset + 1]! + 28 * pixels[offset + 2]!) >> 8;
    pixels[offset + 3] = transferMap ? transferMap[value]! : value;
  }
}

function interceptMaskDrawing(): void {
  const { prototype } = CanvasRenderingContext2D;
  const { drawImage } = prototype;
  prototype.drawImage = function (image: CanvasImageSource, ...bounds: number[]): void {
    const filter = pendingFilter;
    if (!filter) return Reflect.apply(drawImage, this, [image, ...bounds]);
    pendingFilter = undefined;
    const [sourceX = 0, sourceY = 0, width = 0, height = 0, targetX = 0, targetY = 0] = bounds;
    const mask = new OffscreenCanvas(Math.max(1, width), Math.max(1, height));
    const maskContext = mask.getContext('2d', { willReadFrequently: true })!;
    maskContext.drawImage(image, -sourceX, -sourceY);
    const imageData = maskContext.getImageData(0, 0, mask.width, mask.height);
    convertToAlpha(imageData.data, filter);
    maskContext.putImageData(imageData, 0, 0);
    this.drawImage(mask, targetX, targetY);
    // WebKit counts a canvas against its memory limit until it is resized or collected.
    mask.width = 0;
  };
}

const hasCanvasFilter = 'filter' in CanvasRenderingContext2D.prototype;
if (!hasCanvasFilter) interceptMaskDrawing();

/** pdf.js's `FilterFactory` option. Undefined selects its own. */
export const FilterFactory = hasCanvasFilter ? undefined : SoftwareFilterFactory;
