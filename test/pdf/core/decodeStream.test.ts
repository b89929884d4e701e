import fc from 'fast-check';
import { deflateSync, inflateSync } from 'node:zlib';
import { PDFContext } from 'pdf-lib/cjs';

import { decodeStream } from '../../../src/pdf/core/decodeStream';
import { deflateBytes } from '../../../src/pdf/core/flate';
import { toBytes, toText } from '../../support/buildPdf';

type StreamEntries = Parameters<PDFContext['stream']>[1];

const FLATE = { Filter: 'FlateDecode' };

async function decodeText(data: string, entries: StreamEntries): Promise<string> {
  const stream = PDFContext.create().stream(toBytes(data), entries);
  return toText(await decodeStream(stream));
}

function deflateText(text: string): string {
  return toText(deflateSync(toBytes(text)));
}

describe('decodeStream', () => {
  it.each<[string, string, StreamEntries, string]>([
    ['no filter', 'text', {}, 'text'],
    ['ASCII85', 'FCfN8~>', { Filter: 'ASCII85Decode' }, 'test'],
    ['run lengths', '\xfea\x00b\x80', { Filter: 'RL' }, 'aaab'],
    // The example in ISO 32000, 7.4.4.2.
    ['LZW', '\x80\x0b\x60\x50\x22\x0c\x0c\x85\x01', { Filter: 'LZWDecode' }, '-----A---B'],
    ['a chain', deflateSync('text').toString('hex'), { Filter: ['AHx', 'Fl'] }, 'text'],
    ['Flate without a checksum', deflateText('text').slice(0, -4), FLATE, 'text'],
    ['Flate with trailing bytes', deflateText('text') + ' '.repeat(5000), FLATE, 'text'],
    ['an empty Flate stream', '', FLATE, ''],
  ])('decodes %s', async (_, data, entries, expected) => {
    expect(await decodeText(data, entries)).toBe(expected);
  });

  it('reverses each PNG filter type', async () => {
    const rows = [0, 10, 20, 1, 11, 10, 2, 1, 1, 3, 7, 6, 4, 1, 1];
    const entries = { ...FLATE, DecodeParms: { Predictor: 15, Columns: 2 } };
    const decoded = await decodeText(deflateText(String.fromCharCode(...rows)), entries);
    expect([...toBytes(decoded)]).toEqual([10, 20, 11, 21, 12, 22, 13, 23, 14, 24]);
  });

  it.each<[string, string, StreamEntries]>([
    ['corrupt Flate data', '\x78\x9c\xff\xff\xff', FLATE],
    ['an unknown filter', 'text', { Filter: 'Unknown' }],
    ['a filter that is not a name', 'text', { Filter: 5 }],
  ])('rejects %s', async (_, data, entries) => {
    await expect(decodeText(data, entries)).rejects.toMatchObject({ code: 'unreadable' });
  });

  it('applies the size limit to filters other than Flate', async () => {
    const result = decodeText('\x81a'.repeat(300_000), { Filter: 'RunLengthDecode' });
    await expect(result).rejects.toMatchObject({ code: 'streamTooLarge' });
  });

  it('agrees with zlib, whatever the length', async () => {
    const patterns = fc.uint8Array({ minLength: 1, maxLength: 3000, size: 'max' });
    const lengths = fc.oneof(fc.nat(100_000), fc.constantFrom(0, 16_384, 65_536));
    const property = fc.asyncProperty(patterns, lengths, async (pattern, length) => {
      const text = toText(Buffer.alloc(length, pattern));
      expect(await decodeText(deflateText(text), FLATE)).toBe(text);
      expect(toText(inflateSync(deflateBytes(toBytes(text))))).toBe(text);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
