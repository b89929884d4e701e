import { PagePreviewer } from '../../src/jobs/PagePreviewer';
import type { RendererDocument } from '../../src/pdf/renderer';
import { buildPdf } from '../support/buildPdf';
import { readEncryptedPdf, USER_PASSWORD } from '../support/encryptedPdfs';
import { readPageTexts } from '../support/readPdf';
import { createJobHarness } from './jobHarness';

async function createPreviewer(bytes: Uint8Array, password?: string) {
  let renderedPdf: Uint8Array;
  const harness = createJobHarness({
    async openDocument(source) {
      renderedPdf = await source.read(0, source.size);
      return { renderThumbnail: jest.fn(), close: jest.fn() } as unknown as RendererDocument;
    },
  });
  const input = await harness.loadInput('pageNumbers', bytes, password);
  const previewer = new PagePreviewer(input, harness);

  /** Resolves with the text of each page that the renderer was given. */
  async function previewPageNumbers(start: string) {
    const options = { format: 'n / total', start } as const;
    const request = { toolId: 'pageNumbers', options, pageIndex: 0, maxEdgePixels: 100 } as const;
    await previewer.renderPreview(request, new AbortController().signal);
    return readPageTexts(renderedPdf);
  }

  return { previewPageNumbers, deleteInput: () => harness.fileSystem.deleteEntry(input.uri) };
}

test('the preview has one page, and the total of the whole file', async () => {
  const { previewPageNumbers } = await createPreviewer(await buildPdf({ pageCount: 5 }));

  expect(await previewPageNumbers('1')).toEqual(['Page 1 1 / 5']);
});

test('a later preview does not read the input again', async () => {
  const { previewPageNumbers, deleteInput } = await createPreviewer(
    await buildPdf({ pageCount: 5 }),
  );
  await previewPageNumbers('1');
  await deleteInput();

  expect(await previewPageNumbers('3')).toEqual(['Page 1 3 / 7']);
});

test('a locked input has a preview', async () => {
  const { previewPageNumbers } = await createPreviewer(
    readEncryptedPdf('r4-aes-128'),
    USER_PASSWORD,
  );

  expect(await previewPageNumbers('1')).toEqual([expect.stringContaining('1 / 3')]);
});
