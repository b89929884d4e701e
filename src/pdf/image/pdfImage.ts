import type { PDFContext, PDFObject, PDFRef } from 'pdf-lib/cjs';

import { SplicedStream, type StreamData } from '../core/InputStream';
import type { EncodedImage, PixelSize } from '../renderer';

export type ComponentCount = 1 | 3 | 4;

/** Image data in an encoding that a PDF can hold as it is. */
export interface PdfImage extends EncodedImage {
  /** `png` is a zlib stream of rows that each start with a PNG filter byte. `fax` is Group 4. */
  encoding: 'jpeg' | 'png' | 'fax';
  bitsPerComponent: number;
  /** Gray, RGB or CMYK. With a palette, it describes the palette's entries. */
  componentCount: ComponentCount;
  palette?: Uint8Array;
  iccProfile?: { bytes: Uint8Array; isDeflated: boolean };
  isInvertedCmyk?: boolean;
  /** Written instead of `bytes`, with what is unchanged given as a range of the image's file. */
  parts?: StreamData[];
}

/** A parsed JPEG or PNG file. Its size is that of the stored pixels, before `orientation`. */
export interface ImageFile extends PixelSize {
  /** The EXIF orientation, from 1 to 8. */
  orientation: number;
  /** Absent if the file has to be decoded first. */
  pdfImage?: PdfImage;
  /** Returns the file with its color information but without an orientation, for the renderer. */
  getDecoderInput(): Uint8Array;
}

/** The platform's own decoders may still read an `unsupported` file. */
export type ImageParseResult = ImageFile | 'damaged' | 'unsupported';

const DEVICE_COLOR_SPACES = { 1: 'DeviceGray', 3: 'DeviceRGB', 4: 'DeviceCMYK' };
const FILTERS = { jpeg: 'DCTDecode', png: 'FlateDecode', fax: 'CCITTFaxDecode' };
const INVERTED_CMYK_DECODE = [1, 0, 1, 0, 1, 0, 1, 0];
const PNG_PREDICTOR = 15;

/** Describes an image that the renderer produced. */
export function createRgbImage(image: EncodedImage, encoding: PdfImage['encoding']): PdfImage {
  return { ...image, encoding, bitsPerComponent: 8, componentCount: 3 };
}

function createBaseColorSpace(
  context: PDFContext,
  { componentCount, iccProfile }: PdfImage,
): PDFObject {
  const deviceSpace = DEVICE_COLOR_SPACES[componentCount];
  if (!iccProfile) return context.obj(deviceSpace);
  const profile = context.stream(iccProfile.bytes, {
    N: componentCount,
    Alternate: deviceSpace,
    Filter: iccProfile.isDeflated ? 'FlateDecode' : undefined,
  });
  return context.obj(['ICCBased', context.register(profile)]);
}

function createColorSpace(context: PDFContext, image: PdfImage): PDFObject {
  const baseSpace = createBaseColorSpace(context, image);
  if (!image.palette) return baseSpace;
  const maxIndex = image.palette.length / image.componentCount - 1;
  return context.obj([
    'Indexed',
    baseSpace,
    maxIndex,
    context.register(context.stream(image.palette)),
  ]);
}

export function registerImage(context: PDFContext, image: PdfImage): PDFRef {
  const pngParameters = {
    Predictor: PNG_PREDICTOR,
    Colors: image.palette ? 1 : image.componentCount,
    BitsPerComponent: image.bitsPerComponent,
    Columns: image.widthPixels,
  };
  const faxParameters = { K: -1, Columns: image.widthPixels, Rows: image.heightPixels };
  const parameters = { jpeg: undefined, png: pngParameters, fax: faxParameters };
  const stream = context.stream(image.bytes, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: image.widthPixels,
    Height: image.heightPixels,
    BitsPerComponent: image.bitsPerComponent,
    ColorSpace: createColorSpace(context, image),
    Decode: image.isInvertedCmyk ? INVERTED_CMYK_DECODE : undefined,
    Filter: FILTERS[image.encoding],
    DecodeParms: parameters[image.encoding],
  });
  return context.register(image.parts ? new SplicedStream(stream.dict, image.parts) : stream);
}
