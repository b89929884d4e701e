import { concatBytes } from '../../utils/byteStreams';
import { readOrientation } from './orientation';
import type { ImageFile, ImageParseResult, PdfImage } from './pdfImage';
import { hasValidChecksum, joinPngChunks, readPngChunks } from './pngChunks';

const HEADER_BYTES = 13;
const MAX_PALETTE_BYTES = 256 * 3;
const PIXEL_CHUNK_TYPES = ['IHDR', 'PLTE', 'IDAT'];

const COLOR_TYPES = { gray: 0, rgb: 2, palette: 3, grayAlpha: 4, rgbAlpha: 6 };
const BIT_DEPTHS_BY_COLOR_TYPE = {
  [COLOR_TYPES.gray]: [1, 2, 4, 8, 16],
  [COLOR_TYPES.rgb]: [8, 16],
  [COLOR_TYPES.palette]: [1, 2, 4, 8],
  [COLOR_TYPES.grayAlpha]: [8, 16],
  [COLOR_TYPES.rgbAlpha]: [8, 16],
};

/** An iCCP chunk holds a name, a zero byte, a compression method and the deflated profile. */
function readIccProfile(data: Uint8Array | undefined): PdfImage['iccProfile'] {
  return data && { bytes: data.subarray(data.indexOf(0) + 2), isDeflated: true };
}

function isValidPalette(palette: Uint8Array | undefined): boolean {
  const length = palette?.length ?? 0;
  return length > 0 && length <= MAX_PALETTE_BYTES && length % 3 === 0;
}

export function parsePng(file: Uint8Array): ImageParseResult {
  const chunks = readPngChunks(file);
  if (!chunks) return 'damaged';
  const findData = (type: string): Uint8Array | undefined =>
    chunks.find((chunk) => chunk.type === type)?.data;
  // Apple's variant has another channel order and no zlib header.
  if (findData('CgBI')) return 'unsupported';
  const header = findData('IHDR');
  if (header?.length !== HEADER_BYTES || !findData('IDAT')) return 'damaged';

  const view = new DataView(header.buffer, header.byteOffset, header.length);
  const size = { widthPixels: view.getInt32(0), heightPixels: view.getInt32(4) };
  const bitDepth = view.getUint8(8);
  const colorType = view.getUint8(9);
  const isInterlaced = view.getUint8(12) !== 0;
  const hasPalette = colorType === COLOR_TYPES.palette;
  if (size.widthPixels <= 0 || size.heightPixels <= 0) return 'damaged';
  if (!BIT_DEPTHS_BY_COLOR_TYPE[colorType]?.includes(bitDepth)) return 'damaged';
  if (hasPalette && !isValidPalette(findData('PLTE'))) return 'damaged';

  const imageFile: ImageFile = {
    ...size,
    orientation: readOrientation(findData('eXIf')),
    getDecoderInput: () =>
      joinPngChunks(chunks.filter(({ type }) => type !== 'eXIf').map(({ bytes }) => bytes)),
  };
  const hasTransparency = colorType >= COLOR_TYPES.grayAlpha || findData('tRNS') !== undefined;
  if (isInterlaced || hasTransparency) return imageFile;
  // Data that passes through meets no decoder, so only the checksums can show damage.
  // A chunk beside an IDAT may be another one whose type is damaged.
  const pixelChunks = chunks.filter(
    ({ type }, index) =>
      PIXEL_CHUNK_TYPES.includes(type) ||
      [chunks[index - 1]?.type, chunks[index + 1]?.type].includes('IDAT'),
  );
  if (!pixelChunks.every(hasValidChecksum)) return 'damaged';

  const pdfImage: PdfImage = {
    ...size,
    bytes: concatBytes(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data)),
    encoding: 'png',
    bitsPerComponent: bitDepth,
    componentCount: colorType === COLOR_TYPES.gray ? 1 : 3,
    palette: hasPalette ? findData('PLTE') : undefined,
    iccProfile: readIccProfile(findData('iCCP')),
  };
  return { ...imageFile, pdfImage };
}
