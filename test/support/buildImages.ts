import { crc32, deflateSync } from 'node:zlib';

import { concatBytes } from '../../src/utils/byteStreams';
import { toBytes } from './buildPdf';

export interface Raster {
  width: number;
  height: number;
  /** Returns the bytes of one pixel. */
  getPixel(x: number, y: number): readonly number[];
}

interface PngOptions {
  colorType?: number;
  bitDepth?: number;
  /** Chunks to insert before the image data, by type. */
  chunks?: Record<string, Uint8Array>;
}

/** Top left, top right, bottom left and bottom right. */
export const QUADRANT_GRAYS = [0, 85, 170, 255];

/** Returns an image of four flat quadrants. `encodeGray` turns each gray into a pixel's bytes. */
export function createQuadrants(
  encodeGray = (gray: number): number[] => [gray, gray, gray],
  width = 96,
  height = 64,
): Raster {
  const pixels = QUADRANT_GRAYS.map((gray) => encodeGray(gray));
  return {
    width,
    height,
    getPixel: (x, y) => pixels[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)]!,
  };
}

/** Returns the samples row by row, each row after `rowPrefixLength` zero bytes. */
export function packSamples({ width, height, getPixel }: Raster, rowPrefixLength = 0): Uint8Array {
  const samples = new Uint8Array(height * (rowPrefixLength + width * getPixel(0, 0).length));
  let offset = 0;
  for (let y = 0; y < height; y++) {
    offset += rowPrefixLength;
    for (let x = 0; x < width; x++) for (const sample of getPixel(x, y)) samples[offset++] = sample;
  }
  return samples;
}

function toUint16Bytes(value: number): number[] {
  return [(value >> 8) & 0xff, value & 0xff];
}

function toUint32Bytes(value: number): number[] {
  return [...toUint16Bytes(value >>> 16), ...toUint16Bytes(value)];
}

function createPngChunk(type: string, data: Uint8Array): Uint8Array {
  const body = concatBytes([toBytes(type), data]);
  const checksum = Uint8Array.from(toUint32Bytes(crc32(body)));
  return concatBytes([Uint8Array.from(toUint32Bytes(data.length)), body, checksum]);
}

export function buildPng(
  raster: Raster,
  { colorType = 2, bitDepth = 8, chunks = {} }: PngOptions = {},
): Uint8Array {
  const size = [...toUint32Bytes(raster.width), ...toUint32Bytes(raster.height)];
  const imageData = deflateSync(packSamples(raster, 1));
  return concatBytes([
    toBytes('\x89PNG\r\n\x1a\n'),
    createPngChunk('IHDR', Uint8Array.of(...size, bitDepth, colorType, 0, 0, 0)),
    ...Object.entries(chunks).map(([type, data]) => createPngChunk(type, data)),
    createPngChunk('IDAT', imageData.subarray(0, 10)),
    createPngChunk('IDAT', imageData.subarray(10)),
    createPngChunk('IEND', new Uint8Array(0)),
  ]);
}

export function createJpegSegment(marker: number, payload: string | number[]): Uint8Array {
  const bytes = typeof payload === 'string' ? toBytes(payload) : Uint8Array.from(payload);
  return concatBytes([Uint8Array.of(0xff, marker, ...toUint16Bytes(bytes.length + 2)), bytes]);
}

/** Encodes each 8 by 8 block as one flat color: a DC difference, then the end-of-block code. */
function encodeFlatBlocks({ width, height, getPixel }: Raster): Uint8Array {
  const bytes: number[] = [];
  let pendingBits = 0;
  let pendingBitCount = 0;
  function writeBits(value: number, bitCount: number): void {
    pendingBits = (pendingBits << bitCount) | (value & ((1 << bitCount) - 1));
    for (pendingBitCount += bitCount; pendingBitCount >= 8; pendingBitCount -= 8) {
      const byte = (pendingBits >> (pendingBitCount - 8)) & 0xff;
      bytes.push(byte);
      if (byte === 0xff) bytes.push(0);
    }
  }

  const { abs, clz32 } = Math;
  let previousPixel: readonly number[] = [];
  for (let y = 0; y < height; y += 8) {
    for (let x = 0; x < width; x += 8) {
      const pixel = getPixel(x, y);
      pixel.forEach((sample, index) => {
        const difference = sample - (previousPixel[index] ?? 128);
        const category = 32 - clz32(abs(difference));
        writeBits(category, 4);
        writeBits(difference < 0 ? difference - 1 : difference, category);
        writeBits(0, 8);
      });
      previousPixel = pixel;
    }
  }
  writeBits(0x7f, 7);
  return Uint8Array.from(bytes);
}

function createHuffmanTable(tableId: number, codeLength: number, symbols: number[]): Uint8Array {
  const codeCounts = Array.from({ length: 16 }, (_, index) =>
    index + 1 === codeLength ? symbols.length : 0,
  );
  return createJpegSegment(0xc4, [tableId, ...codeCounts, ...symbols]);
}

/** Builds a baseline JPEG of gray, RGB or (inverted) CMYK samples, with `segments` at its start. */
export function buildJpeg(raster: Raster, segments: readonly Uint8Array[] = []): Uint8Array {
  const componentIds = raster.getPixel(0, 0).map((_, index) => index + 1);
  const size = [...toUint16Bytes(raster.height), ...toUint16Bytes(raster.width)];
  return concatBytes([
    toBytes('\xff\xd8'),
    ...segments,
    createJpegSegment(0xee, 'Adobe\0\x64\0\0\0\0\0'),
    createJpegSegment(0xdb, [0, ...new Array<number>(64).fill(8)]),
    createJpegSegment(0xc0, [
      8,
      ...size,
      componentIds.length,
      ...componentIds.flatMap((id) => [id, 0x11, 0]),
    ]),
    createHuffmanTable(0x00, 4, [0, 1, 2, 3, 4, 5, 6, 7, 8]),
    createHuffmanTable(0x10, 8, [0]),
    createJpegSegment(0xda, [
      componentIds.length,
      ...componentIds.flatMap((id) => [id, 0]),
      0,
      63,
      0,
    ]),
    encodeFlatBlocks(raster),
    toBytes('\xff\xd9'),
  ]);
}

/** Returns EXIF's TIFF structure, as Latin-1 text, with only an orientation. */
export function formatExif(orientation: number, byteOrder: 'II' | 'MM' = 'MM'): string {
  const value = String.fromCharCode(orientation);
  return byteOrder === 'MM'
    ? `MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0${value}\0\0\0\0\0\0`
    : `II*\0\x08\0\0\0\x01\0\x12\x01\x03\0\x01\0\0\0${value}\0\0\0\0\0\0\0`;
}
