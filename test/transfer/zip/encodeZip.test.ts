import { randomBytes } from 'node:crypto';

import JSZip from 'jszip';

import { encodeZip, type ArchiveEntry } from '../../../src/transfer/zip/encodeZip';
import { createMemorySource } from '../../../src/utils/byteStreams';
import { TimeSlicer } from '../../../src/utils/TimeSlicer';

function buildEntry(path: string, content: ArchiveEntry['content']): ArchiveEntry {
  return { path, content, modifiedAt: '2026-03-04T10:15:00.000Z', weight: 1 };
}

async function listChunks(entries: ArchiveEntry[]): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  const context = { slicer: new TimeSlicer(), reportProgress: () => {} };
  for await (const chunk of encodeZip(entries, context)) chunks.push(chunk);
  return chunks;
}

test('another reader finds every entry with its checksum', async () => {
  const bytes = randomBytes(600_000);
  const chunks = await listChunks([
    buildEntry('Grüße/a.txt', () => 'é'),
    buildEntry('b.pdf', createMemorySource(bytes)),
  ]);

  const zip = await JSZip.loadAsync(Buffer.concat(chunks), { checkCRC32: true });

  expect(await zip.file('Grüße/a.txt')!.async('string')).toBe('é');
  expect(bytes.equals(await zip.file('b.pdf')!.async('nodebuffer'))).toBe(true);
});

test('a large file is read and written in small chunks', async () => {
  const source = createMemorySource(new Uint8Array(5_000_000));
  const read = jest.spyOn(source, 'read');

  const chunks = await listChunks([buildEntry('a.pdf', source)]);

  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(600_000);
  expect(Math.max(...chunks.map((chunk) => chunk.length))).toBeLessThan(600_000);
});
