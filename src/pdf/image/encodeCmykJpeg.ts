// A baseline JPEG encoder (ITU-T T.81) for four components, which a canvas cannot encode.
import { concatBytes } from '../../utils/byteStreams';
import { encodeLatin1 } from '../../utils/latin1';
import type { PixelSize } from '../renderer';
import { JpegScanWriter } from './JpegScanWriter';

/** Two RGBA images of one size. The first holds C, M and Y, and the second holds K as its red. */
interface CmykPixels extends PixelSize {
  cmy: Uint8Array;
  black: Uint8Array;
}

const Marker = {
  Frame: 0xc0,
  HuffmanTables: 0xc4,
  StartOfImage: 0xd8,
  EndOfImage: 0xd9,
  Scan: 0xda,
  QuantizationTables: 0xdb,
  Adobe: 0xee,
};
/** The last byte declares the YCCK transform. */
const ADOBE_SEGMENT = [...encodeLatin1('Adobe'), 0, 100, 0, 0, 0, 0, 2];
const NO_SUBSAMPLING = 0x11;
/** Each YCCK sample, less 128, is `bias` plus the weighted C, M, Y and K. */
const COMPONENTS = [
  { tableId: 0, bias: 127, weights: [-0.299, -0.587, -0.114, 0] },
  { tableId: 1, bias: 0, weights: [0.168736, 0.331264, -0.5, 0] },
  { tableId: 1, bias: 0, weights: [-0.5, 0.418688, 0.081312, 0] },
  { tableId: 0, bias: -128, weights: [0, 0, 0, 1] },
] as const;

const getFrequency = (index: number): number => (index >> 3) + (index & 7);
const ZIGZAG_ORDER = Array.from({ length: 64 }, (_, index) => index).sort(
  (first, second) =>
    getFrequency(first) - getFrequency(second) ||
    (getFrequency(first) % 2 ? first - second : second - first),
);
const DCT_BASIS = Float64Array.from({ length: 64 }, (_, index) =>
  index < 8
    ? Math.sqrt(1 / 8)
    : Math.cos(((2 * (index & 7) + 1) * (index >> 3) * Math.PI) / 16) / 2,
);

/** Approximates the tables of annex K, in zigzag order and scaled as libjpeg does. */
function createQuantizationTables(quality: number): number[][] {
  const scale = quality < 0.5 ? 0.5 / quality : 2 - 2 * quality;
  return [
    { base: 11, growth: 0.7 },
    { base: 17, growth: 3 },
  ].map(({ base, growth }) =>
    ZIGZAG_ORDER.map((index) => {
      const step = scale * Math.min(99, base + growth * getFrequency(index) ** 2);
      return Math.max(1, Math.min(255, Math.round(step)));
    }),
  );
}

/** Transforms each row of `input` into a column of `output`, so two calls transform a block. */
function transformRows(input: Float64Array, output: Float64Array): void {
  for (let index = 0; index < 64; index++) {
    let sum = 0;
    for (let x = 0; x < 8; x++) sum += input[8 * (index & 7) + x]! * DCT_BASIS[(index & ~7) + x]!;
    output[index] = sum;
  }
}

/** A block that overhangs the image repeats its last row and column. */
function readBlock(
  { cmy, black, widthPixels, heightPixels }: CmykPixels,
  { bias, weights }: (typeof COMPONENTS)[number],
  left: number,
  top: number,
  block: Float64Array,
): void {
  for (let index = 0; index < 64; index++) {
    const y = Math.min(top + (index >> 3), heightPixels - 1);
    const offset = 4 * (y * widthPixels + Math.min(left + (index & 7), widthPixels - 1));
    block[index] =
      bias +
      weights[0] * cmy[offset]! +
      weights[1] * cmy[offset + 1]! +
      weights[2] * cmy[offset + 2]! +
      weights[3] * black[offset]!;
  }
}

function encodeBlocks(pixels: CmykPixels, quantizationTables: readonly number[][]): JpegScanWriter {
  const writer = new JpegScanWriter();
  const block = new Float64Array(64);
  const transposedBlock = new Float64Array(64);
  const coefficients = new Int16Array(64);
  for (let top = 0; top < pixels.heightPixels; top += 8) {
    for (let left = 0; left < pixels.widthPixels; left += 8) {
      for (const [componentIndex, component] of COMPONENTS.entries()) {
        readBlock(pixels, component, left, top, block);
        transformRows(block, transposedBlock);
        transformRows(transposedBlock, block);
        const steps = quantizationTables[component.tableId]!;
        for (let index = 0; index < 64; index++)
          coefficients[index] = Math.round(block[ZIGZAG_ORDER[index]!]! / steps[index]!);
        writer.addBlock(coefficients, componentIndex, component.tableId);
      }
    }
  }
  return writer;
}

function encodeUint16(value: number): number[] {
  return [value >> 8, value & 0xff];
}

function createSegment(marker: number, data: readonly number[]): Uint8Array {
  return Uint8Array.of(0xff, marker, ...encodeUint16(data.length + 2), ...data);
}

/** `quality` is from 0 to 1. */
export function encodeCmykJpeg(pixels: CmykPixels, quality: number): Uint8Array {
  const quantizationTables = createQuantizationTables(quality);
  const { huffmanTables, scanData } = encodeBlocks(pixels, quantizationTables).finishScan();
  const size = [pixels.heightPixels, pixels.widthPixels].flatMap(encodeUint16);
  const frameComponents = COMPONENTS.flatMap(({ tableId }, index) => [
    index + 1,
    NO_SUBSAMPLING,
    tableId,
  ]);
  const scanComponents = COMPONENTS.flatMap(({ tableId }, index) => [
    index + 1,
    (tableId << 4) | tableId,
  ]);
  return concatBytes([
    Uint8Array.of(0xff, Marker.StartOfImage),
    createSegment(Marker.Adobe, ADOBE_SEGMENT),
    createSegment(
      Marker.QuantizationTables,
      quantizationTables.flatMap((steps, tableId) => [tableId, ...steps]),
    ),
    createSegment(Marker.Frame, [8, ...size, COMPONENTS.length, ...frameComponents]),
    createSegment(Marker.HuffmanTables, huffmanTables),
    createSegment(Marker.Scan, [COMPONENTS.length, ...scanComponents, 0, 63, 0]),
    scanData,
    Uint8Array.of(0xff, Marker.EndOfImage),
  ]);
}
