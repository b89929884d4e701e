import {
  PDFArray,
  PDFName,
  PDFStream,
  type PDFContext,
  type PDFDict,
  type PDFObject,
} from 'pdf-lib/cjs';

import { decodeOptionalStream } from '../catalog/decodeOptionalStream';
import { deflateBytes } from '../core/flate';
import { getNumber } from '../core/pdfObjects';
import { convertGrayProfile } from './convertGrayProfile';

export interface ImageColors {
  /** With a palette, it describes the palette's entries. */
  componentCount: 1 | 3 | 4;
  /** Gives the same colors to the new JPEG. A canvas encodes gray as three equal components. */
  jpegColorSpace: PDFObject;
  /** The highest index and the lookup table of an Indexed color space. */
  palette?: PDFObject[];
}

const DEVICE_RGB = PDFName.of('DeviceRGB');

/** Reads the color spaces of a document's images. A shared gray profile is converted once. */
export class ColorSpaceReader {
  private readonly context: PDFContext;
  private readonly colorsByGrayProfile = new Map<PDFStream, ImageColors | undefined>();

  constructor(context: PDFContext) {
    this.context = context;
  }

  /** Resolves with `undefined` for colors that cannot be resampled, such as spot colors. */
  async readImageColors(imageDict: PDFDict): Promise<ImageColors | undefined> {
    const colorSpace = imageDict.lookup(PDFName.of('ColorSpace'));
    if (!(colorSpace instanceof PDFArray) || colorSpace.lookup(0) !== PDFName.of('Indexed')) {
      return this.readBaseColors(colorSpace);
    }
    const colors = await this.readBaseColors(colorSpace.lookup(1));
    return colors && { ...colors, palette: colorSpace.asArray().slice(2) };
  }

  private async readBaseColors(colorSpace?: PDFObject): Promise<ImageColors | undefined> {
    if (!colorSpace) return undefined;
    const [family, profile] =
      colorSpace instanceof PDFArray ? [colorSpace.lookup(0), colorSpace.lookup(1)] : [colorSpace];
    const rgbColors: ImageColors = { componentCount: 3, jpegColorSpace: colorSpace };
    const cmykColors: ImageColors = { componentCount: 4, jpegColorSpace: colorSpace };
    if (family === PDFName.of('DeviceGray'))
      return { componentCount: 1, jpegColorSpace: DEVICE_RGB };
    if (family === DEVICE_RGB || family === PDFName.of('CalRGB')) return rgbColors;
    if (family === PDFName.of('DeviceCMYK')) return cmykColors;
    if (family !== PDFName.of('ICCBased') || !(profile instanceof PDFStream)) return undefined;

    const componentCount = getNumber(profile.dict, 'N');
    if (componentCount === 4) return cmykColors;
    if (componentCount !== 1) return componentCount === 3 ? rgbColors : undefined;
    if (!this.colorsByGrayProfile.has(profile)) {
      this.colorsByGrayProfile.set(profile, await this.readGrayProfile(profile));
    }
    return this.colorsByGrayProfile.get(profile);
  }

  private async readGrayProfile(profile: PDFStream): Promise<ImageColors | undefined> {
    const { context } = this;
    const rgbProfile = convertGrayProfile(await decodeOptionalStream(profile));
    if (!rgbProfile) return undefined;
    const bytes = deflateBytes(rgbProfile);
    const ref = context.register(context.stream(bytes, { N: 3, Filter: 'FlateDecode' }));
    return { componentCount: 1, jpegColorSpace: context.obj(['ICCBased', ref]) };
  }
}
