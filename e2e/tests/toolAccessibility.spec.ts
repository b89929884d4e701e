import { expect, test } from '../fixtures';
import {
  createPdfUpload,
  createPhotoUpload,
  LOCKED_UPLOAD,
  toPdfUpload,
} from '../fixtures/toolFiles';

const FORM_TOOL_NAMES = [
  'Merge',
  'Split',
  'Rotate',
  'Watermark',
  'Page Numbers',
  'Header & Footer',
  'Remove Metadata',
  'Compress',
];

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('the grid, an introduction and From Files are accessible', async ({ toolPage }) => {
      await toolPage.openTab('PDF Tools');
      await toolPage.expectAccessible();
      await toolPage.openTool('Merge');
      await toolPage.expectAccessible();
      await toolPage.getButton('From Files').click();
      await expect(toolPage.dialog).toContainText('No PDFs in Files yet');
      await toolPage.expectAccessible();
    });

    for (const toolName of FORM_TOOL_NAMES) {
      test(`${toolName} is accessible`, async ({ toolPage }) => {
        await toolPage.openToolWith(toolName, [createPdfUpload('A', 3)]);
        await toolPage.expectAccessible();
      });
    }

    for (const toolName of ['Remove Pages', 'Reorder Pages']) {
      test(`${toolName} is accessible with a selected page`, async ({ toolPage }) => {
        await toolPage.openToolWith(toolName, [createPdfUpload('A', 3)]);
        await toolPage.getPageCell(2).click();
        await toolPage.expectAccessible();
      });
    }

    test('Images to PDF is accessible', async ({ page, toolPage }) => {
      await toolPage.openToolWith('Images to PDF', [
        await createPhotoUpload(page, 'a.png', 90, 90),
      ]);
      await toolPage.expectAccessible();
    });

    test('PDFs to ZIP is accessible with a refused and a locked file', async ({ toolPage }) => {
      await toolPage.openToolWith('PDFs to ZIP', [
        toPdfUpload('empty.pdf', new Uint8Array(0)),
        LOCKED_UPLOAD,
      ]);
      await toolPage.expectAccessible();
    });

    test('Unlock is accessible', async ({ toolPage }) => {
      await toolPage.openToolWith('Unlock', [LOCKED_UPLOAD]);
      await toolPage.expectAccessible();
    });

    test('the progress and the result are accessible', async ({ toolPage }) => {
      await toolPage.openToolWith('Compress', [createPdfUpload('A', 3)]);
      const releaseOutputs = await toolPage.holdOutputs();
      await toolPage.getButton('Compress').click();
      await expect(toolPage.progressBar).toBeVisible();
      await toolPage.expectAccessible();
      await releaseOutputs();
      await expect(toolPage.resultCards).toBeVisible();
      await toolPage.expectAccessible();
    });
  });
}
