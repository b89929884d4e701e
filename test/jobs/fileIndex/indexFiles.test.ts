import { indexFiles, type IndexContext } from '../../../src/jobs/fileIndex/indexFiles';
import { addToWordIndex, searchFiles } from '../../../src/jobs/fileIndex/searchFiles';
import { PdfError } from '../../../src/pdf/PdfError';
import type { Renderer } from '../../../src/pdf/renderer';
import { RenderError } from '../../../src/pdf/RenderError';
import type { FileKind } from '../../../src/records/records';
import type { ByteSource } from '../../../src/utils/byteStreams';
import { DeviceError } from '../../../src/utils/DeviceError';
import { CancelledError, throwIfCancelled } from '../../../src/utils/TimeSlicer';
import { EngineError } from '../../../src/webview/engine/EngineError';
import { createTestDevice } from '../../support/createTestDevice';
import { MemoryStorage } from '../../support/MemoryStorage';
import { addOutputFile } from '../../support/recordBuilders';

const OPEN_ERRORS: Record<string, Error> = {
  locked: new PdfError('passwordRequired'),
  damaged: new PdfError('unreadable'),
  crash: new Error('the WebView ended'),
};

let storage: MemoryStorage;
let postponedFileIds: Set<string>;
const onPageRead = jest.fn();
/** The content of a test PDF is a key of `OPEN_ERRORS`, or its pages' texts joined by `|`. */
const openDocument = jest.fn(async (source: ByteSource) => {
  const content = Buffer.from(await source.read(0, source.size)).toString();
  if (OPEN_ERRORS[content]) throw OPEN_ERRORS[content];
  const texts = content.split('|');
  return {
    pageCount: texts.length,
    renderThumbnail: async () => ({ uri: 'data:,page' }),
    async readPageText(pageIndex: number, signal: AbortSignal) {
      throwIfCancelled(signal);
      await onPageRead(pageIndex);
      if (texts[pageIndex] === 'damaged') throw new RenderError('pageUndecodable');
      return { text: texts[pageIndex] };
    },
    close: () => {},
  };
});

function addFile(name: string, content: string, kind: FileKind = 'pdf') {
  return addOutputFile(storage, { name, kind }, content);
}

async function runIndexing(overrides: Partial<IndexContext> = {}) {
  await indexFiles([...storage.files.values()], {
    ...createTestDevice(storage.fileSystem),
    renderer: { openDocument } as unknown as Renderer,
    storage,
    signal: new AbortController().signal,
    postponedFileIds,
    onPreview: () => {},
    onWords: () => {},
    onPendingCount: () => {},
    ...overrides,
  });
}

async function findNames(...terms: string[]) {
  const index = addToWordIndex(new Map(), await storage.listChunkWords());
  return searchFiles(await storage.listFiles(), index, terms).map(({ file }) => file.name);
}

function buildBook(pageCount: number) {
  return Array.from({ length: pageCount }, (_, index) => `leaf${index}.`).join('|');
}

beforeEach(() => {
  storage = new MemoryStorage();
  postponedFileIds = new Set();
  onPageRead.mockReset();
  openDocument.mockClear();
});

test("stores a PDF's page count and thumbnail", async () => {
  const { id } = await addFile('A', 'one|two');

  await runIndexing();

  expect(await storage.getFilePreview(id)).toMatchObject({
    pageCount: 2,
    thumbnailUri: 'data:,page',
  });
});

describe('an image file', () => {
  const imageConverter = {
    convertToJpeg: jest.fn(async () => storage.fileSystem.putFile('cache', 'small.jpg', 'small')),
  };

  beforeEach(() => imageConverter.convertToJpeg.mockClear());

  test.each(['jpg', 'png'] as const)(
    'of kind %s gets a small JPEG as its thumbnail',
    async (kind) => {
      const file = await addFile('Photo', 'pixels', kind);

      await runIndexing({ imageConverter });

      expect(imageConverter.convertToJpeg).toHaveBeenCalledWith(
        storage.getFileUri(file),
        expect.objectContaining({ maxEdgePixels: 200 }),
      );
      expect(await storage.getFilePreview(file.id)).toEqual({
        id: file.id,
        status: 'readable',
        thumbnailUri: `data:image/jpeg;base64,${btoa('small')}`,
      });
    },
  );

  test('is converted only once', async () => {
    await addFile('Photo', 'pixels', 'jpg');

    await runIndexing({ imageConverter });
    await runIndexing({ imageConverter });

    expect(imageConverter.convertToJpeg).toHaveBeenCalledTimes(1);
  });

  test('is marked unreadable if it cannot be decoded', async () => {
    const { id } = await addFile('Photo', 'damaged', 'jpg');
    imageConverter.convertToJpeg.mockRejectedValueOnce(new DeviceError('imageConversionFailed'));

    await runIndexing({ imageConverter });

    expect(await storage.getFilePreview(id)).toEqual({ id, status: 'unreadable' });
  });
});

test('opens each file once, even one that it cannot read', async () => {
  for (const content of ['one', 'locked', 'damaged', 'crash']) await addFile(content, content);

  await runIndexing();
  await runIndexing();

  expect(openDocument).toHaveBeenCalledTimes(4);
});

test('marks a locked PDF, without a thumbnail or page count', async () => {
  const { id } = await addFile('A', 'locked');

  await runIndexing();

  expect(await storage.getFilePreview(id)).toEqual({ id, status: 'locked' });
});

test('a damaged file, a crash and a damaged page stop nothing else', async () => {
  await addFile('A', 'damaged');
  await addFile('B', 'crash');
  await addFile('C', 'damaged|rent');

  await runIndexing();

  expect(await findNames('rent')).toEqual(['C.pdf']);
});

test('reads a file again if the app was suspended during it', async () => {
  await addFile('A', 'rent');
  openDocument.mockRejectedValueOnce(new EngineError('interrupted'));
  await runIndexing();

  await runIndexing();

  expect(await findNames('rent')).toEqual(['A.pdf']);
});

test('reads a short file before the rest of a book', async () => {
  const book = await addFile('Book', buildBook(120));
  const letter = await addFile('Letter', 'rent');
  const fileIds: string[] = [];

  await runIndexing({ onWords: ({ fileId }) => fileIds.push(fileId) });

  expect(fileIds).toEqual([book.id, letter.id, book.id, book.id]);
});

test('continues after the last stored chunk once interrupted', async () => {
  await addFile('Book', buildBook(120));
  const controller = new AbortController();
  onPageRead.mockImplementation((pageIndex) => pageIndex === 105 && controller.abort());
  await expect(runIndexing({ signal: controller.signal })).rejects.toThrow(CancelledError);
  onPageRead.mockReset();

  await runIndexing();

  expect(onPageRead).toHaveBeenCalledTimes(20);
  expect(await findNames('leaf0.', 'leaf103.', 'leaf119.')).toEqual(['Book.pdf']);
});

test('keeps nothing of a file that is deleted while it is read', async () => {
  const { id } = await addFile('Book', buildBook(120));
  onPageRead.mockImplementation((pageIndex) => pageIndex === 60 && storage.deleteFile(id));

  await runIndexing();

  expect(await storage.getIndexProgress()).toEqual({
    previewedFileIds: new Set(),
    textOffsets: new Map(),
  });
});

test.each([
  ['with spaces', 'Grüße aus Köln '.repeat(9000)],
  ['without spaces', '日本語の文章'.repeat(9000)],
])('stores a long text file %s whole', async (_description, text) => {
  await addFile('Long', text, 'txt');

  await runIndexing();

  const chunks = await storage.listChunkWords();
  const texts = await Promise.all(chunks.map(({ id }) => storage.getChunkText(id)));
  expect(texts.length).toBeGreaterThan(1);
  expect(texts.join('')).toBe(text);
});

test('finds the text of an HTML file, and not its markup', async () => {
  await addFile('Note', '<style>p{margin:0}</style><p>Fish &amp; <b>ch</b>ips</p>', 'html');

  await runIndexing();

  expect(await findNames('&', 'chips')).toEqual(['Note.html']);
  expect(await findNames('margin')).toEqual([]);
});
