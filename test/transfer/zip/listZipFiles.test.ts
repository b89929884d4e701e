import { readFileSync } from 'node:fs';

import { TransferError } from '../../../src/transfer/TransferError';
import { listZipFiles } from '../../../src/transfer/zip/listZipFiles';
import { createMemorySource } from '../../../src/utils/byteStreams';
import { TimeSlicer } from '../../../src/utils/TimeSlicer';
import { buildZip } from '../../support/transferHelpers';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const LONG_TEXT = Array.from({ length: 40_000 }, (_, index) => index * index).join(' ');

async function extractTexts(bytes: Uint8Array, source = createMemorySource(new Uint8Array(bytes))) {
  const texts: Record<string, string> = {};
  for (const file of await listZipFiles({ name: 'a.zip', source, slicer: new TimeSlicer() })) {
    if (file.name.endsWith('.txt') && file.size < 1_000_000) {
      texts[file.name] = Buffer.from(await file.readBytes()).toString();
    }
  }
  return texts;
}

test.each([
  ['stored entries', { compression: 'STORE' }],
  ['deflated entries', { compression: 'DEFLATE' }],
  ['entries with data descriptors', { streamFiles: true }],
  ['an archive with a comment', { comment: 'A comment' }],
] as const)('reads %s', async (_name, options) => {
  const files = { '日記/é.txt': 'é', 'empty.txt': '', 'long.txt': LONG_TEXT };
  expect(await extractTexts(await buildZip(files, options))).toEqual(files);
});

test('reads a ZIP64 archive written by Info-ZIP', async () => {
  const bytes = readFileSync('test/fixtures/zip64.zip');
  expect(await extractTexts(bytes)).toEqual({ 'a.txt': 'a'.repeat(100) });
});

test('skips the metadata entries of macOS', async () => {
  const bytes = await buildZip({ 'a.txt': 'a', '__MACOSX/._a.txt': 'metadata' });
  expect(await extractTexts(bytes)).toEqual({ 'a.txt': 'a' });
});

test('does not read entries that are not requested', async () => {
  const files = { 'photo.jpg': Buffer.alloc(2_000_000), 'a.txt': 'a' };
  const bytes = await buildZip(files, { compression: 'STORE' });
  const source = createMemorySource(bytes);
  const read = jest.spyOn(source, 'read');

  await extractTexts(bytes, source);

  expect(read.mock.calls.reduce((total, [, length]) => total + length, 0)).toBeLessThan(100_000);
});

test.each([
  ['an encrypted entry', 8, 1, 'zipEncrypted'],
  ['an LZMA entry', 10, 14, 'zipMethodUnsupported'],
  ['an entry that inflates past its declared size', 24, 1, 'zipDamaged'],
])('rejects %s', async (_name, fieldOffset, fieldValue, code) => {
  const bytes = await buildZip({ 'a.txt': 'a'.repeat(1000) });
  bytes.writeUInt16LE(fieldValue, bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + fieldOffset);
  await expect(extractTexts(bytes)).rejects.toMatchObject({ code });
});

test.each(['STORE', 'DEFLATE'] as const)(
  'never returns wrong content after any one byte of a %s archive changes',
  async (compression) => {
    const text = LONG_TEXT.slice(0, 200);
    const bytes = await buildZip({ 'a.txt': text }, { compression });
    for (let offset = 0; offset < bytes.length; offset += 1) {
      const changedBytes = bytes.map((byte, index) => (index === offset ? byte ^ 0x15 : byte));
      const texts = await extractTexts(changedBytes).catch((error: unknown) => {
        expect(error).toBeInstanceOf(TransferError);
        return {};
      });
      expect(Object.values(texts).filter((value) => value !== text)).toEqual([]);
    }
  },
);
