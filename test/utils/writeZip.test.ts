import JSZip from 'jszip';

import { createMemorySink } from '../../src/utils/byteStreams';
import { CancelledError, TimeSlicer } from '../../src/utils/TimeSlicer';
import { writeZip, type ZipEntry } from '../../src/utils/writeZip';
import { createExpiredSlicer } from '../support/createExpiredSlicer';

const LARGE_BYTES = Uint8Array.from({ length: 200_000 }, (_, index) => index % 251);
const LARGE_ENTRY = { path: 'large.bin', readBytes: () => LARGE_BYTES };

async function writeArchive(
  entries: ZipEntry[],
  slicer = new TimeSlicer(),
  reportProgress = (_fraction: number) => {},
) {
  const sink = createMemorySink();
  await writeZip(entries, sink, { slicer, reportProgress });
  return sink.getBytes();
}

afterEach(() => jest.restoreAllMocks());

describe.each(['a macrotask', 'a microtask'])('where setImmediate is %s', (kind) => {
  beforeEach(() => {
    if (kind === 'a microtask')
      jest.spyOn(globalThis, 'setImmediate').mockImplementation(queueMicrotask as never);
  });

  test('entries survive being paused at every block', async () => {
    const emptyEntry = { path: 'Été/你好.txt', readBytes: async () => new Uint8Array(0) };
    const archive = await writeArchive([emptyEntry, LARGE_ENTRY], createExpiredSlicer());

    const zip = await JSZip.loadAsync(archive, { checkCRC32: true });
    expect(Object.keys(zip.files)).toEqual(['Été/你好.txt', 'large.bin']);
    expect((await zip.file('large.bin')!.async('nodebuffer')).equals(LARGE_BYTES)).toBe(true);
  });

  test('a timer can cancel in the middle of an entry', async () => {
    const controller = new AbortController();
    const fractions: number[] = [];
    const archive = writeArchive(
      [LARGE_ENTRY],
      createExpiredSlicer(controller.signal),
      (fraction) => {
        fractions.push(fraction);
        if (fraction > 0.2) setTimeout(() => controller.abort());
      },
    );

    await expect(archive).rejects.toThrow(CancelledError);
    expect(fractions.at(-1)).toBeLessThan(0.5);
  });
});

test('an entry is stored with its size in the local header and no data descriptor', async () => {
  const header = Buffer.from(await writeArchive([LARGE_ENTRY]));

  expect({
    flags: header.readUInt16LE(6),
    method: header.readUInt16LE(8),
    size: header.readUInt32LE(18),
  }).toEqual({ flags: 0, method: 0, size: LARGE_BYTES.length });
});

test('no entries make a valid empty archive', async () => {
  expect(Object.keys((await JSZip.loadAsync(await writeArchive([]))).files)).toEqual([]);
});

test('a duplicate path is refused, because JSZip would drop an entry', async () => {
  await expect(writeArchive([LARGE_ENTRY, LARGE_ENTRY])).rejects.toThrow('duplicate entry path');
});

test('a failed read rejects', async () => {
  const entry = { path: 'missing', readBytes: () => Promise.reject(new Error('read failed')) };

  await expect(writeArchive([LARGE_ENTRY, entry])).rejects.toThrow('read failed');
});
