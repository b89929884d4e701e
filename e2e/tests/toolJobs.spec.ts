import { toBytes } from '../../test/support/buildPdf';
import { expect, test } from '../fixtures';
import { createPdfUpload, toPdfUpload } from '../fixtures/toolFiles';

test('a file that is no PDF is refused and leaves nothing behind', async ({ toolPage }) => {
  await toolPage.openTool('Merge');
  await toolPage.chooseFiles([toPdfUpload('login.pdf', toBytes('<html>Sign in</html>'))]);

  await expect(toolPage.errors).toHaveText(/login\.pdf.*This file isn't a readable PDF/);
  await toolPage.expectNothingStored();
});

test('Merge is disabled, with the reason, once only one input is left', async ({
  page,
  toolPage,
}) => {
  await toolPage.openToolWith('Merge', [createPdfUpload('A', 1), createPdfUpload('B', 1)]);
  await toolPage.getButton('Remove A.pdf').click();

  await expect(toolPage.getButton('Merge')).toBeDisabled();
  await expect(page.getByText('Choose at least 2 PDFs')).toBeVisible();
});

test('a page range is validated as it is typed', async ({ toolPage }) => {
  await toolPage.openToolWith('Remove Pages', [createPdfUpload('A', 4)]);
  await toolPage.getField('Pages to remove').pressSequentially('1, 7');

  await expect(toolPage.errors).toHaveText('There is no page 7: this PDF ends at page 4');
  await expect(toolPage.getButton('Remove Pages')).toBeDisabled();
});

test('a cancelled pick says nothing', async ({ page, toolPage }) => {
  await toolPage.openTool('Rotate');
  const chooser = page.waitForEvent('filechooser');
  await toolPage.chooseButton.click();
  await (await chooser).element().dispatchEvent('cancel');

  await expect(toolPage.chooseButton).toBeEnabled();
  await expect(toolPage.errors.or(toolPage.toast)).toHaveCount(0);
});

test('a signed file gets a warning', async ({ toolPage }) => {
  const catalog = '/AcroForm<</Fields[<</FT/Sig/T(Signature)/V<</ByteRange[0 1 2 3]>>>>]>>';
  await toolPage.openToolWith('Remove Metadata', [createPdfUpload('Lease', 1, { catalog })]);

  await expect(toolPage.warnings).toContainText('“Lease.pdf” is digitally signed');
});

test('large inputs get both warnings and may continue', async ({ page, toolPage }) => {
  await page.evaluate(() => {
    const { pickers } = globalThis.deckle.device;
    const { pickDocuments } = pickers;
    pickers.pickDocuments = async (request) =>
      (await pickDocuments(request)).map((file) => ({ ...file, sizeBytes: 120_000_000 }));
  });
  await toolPage.openToolWith('Merge', [createPdfUpload('A', 1), createPdfUpload('B', 1)]);

  await expect(toolPage.warnings).toHaveText([/over 50 MB each/, /over 200 MB/]);
  await expect(toolPage.getButton('Merge')).toBeEnabled();
});

for (const [typedName, expectedName] of [
  ['a (2)', 'a (2).pdf'],
  ['你好', '你好.pdf'],
  ['100% #1', '100% #1.pdf'],
  ['[draft]', '[draft].pdf'],
  ['???', 'A clean.pdf'],
  ['..', 'A clean.pdf'],
  ['', 'A clean.pdf'],
  ['Report', 'Report (2).pdf'],
] as const) {
  test(`the name "${typedName}" is written, shared and opened as "${expectedName}"`, async ({
    toolPage,
    viewerPage,
  }) => {
    const upload = createPdfUpload('A', 1);
    await toolPage.seedStorage({
      files: [{ name: 'report', kind: 'pdf', bytes: new Uint8Array(upload.buffer) }],
    });
    await toolPage.openToolWith('Remove Metadata', [upload]);
    await toolPage.getField('File name').fill(typedName);
    await toolPage.runTool('Remove Metadata');

    expect((await toolPage.shareResult()).name).toBe(expectedName);
    await toolPage.getButton('Open').click();
    await expect(viewerPage.indicator).toHaveText('Page 1 of 1');
  });
}

test('a disk that fills during the second part of a split keeps neither part', async ({
  page,
  toolPage,
}) => {
  await toolPage.openToolWith('Split', [createPdfUpload('A', 4)]);
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    const stagedKeys = new Set<unknown>();
    IDBObjectStore.prototype.put = function (value, key) {
      if (String(key).includes('/staging/') && stagedKeys.add(key).size > 1) {
        throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
      }
      return put.call(this, value, key);
    };
  });
  await toolPage.getButton('Split').click();

  await expect(toolPage.errors).toContainText("Your phone's storage is full");
  await toolPage.goBack();
  await toolPage.expectNothingStored();
});

test('a double tap runs one job, which plays one haptic and leaves no temporary file', async ({
  page,
  toolPage,
}) => {
  const haptics = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    globalThis.deckle.device.playHaptic = () => counter.count++;
    return counter;
  });
  await toolPage.openToolWith('Remove Metadata', [createPdfUpload('A', 1)]);
  await toolPage.getButton('Remove Metadata').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(toolPage.resultCards).toHaveCount(1);
  await toolPage.getButton('Go to Files').click();
  await expect
    .poll(() => toolPage.readStoredState())
    .toEqual({ recordNames: ['A clean.pdf'], exportNames: ['A clean.pdf'], temporaryFileCount: 0 });
  expect(await haptics.jsonValue()).toEqual({ count: 1 });
});

test('Start again does not carry selected pages or the name over to the next file', async ({
  toolPage,
}) => {
  await toolPage.openToolWith('Remove Pages', [createPdfUpload('A', 3)]);
  await toolPage.getPageCell(2).click();
  await toolPage.getField('File name').fill('First');
  await toolPage.runTool('Remove Pages');
  await toolPage.getButton('Start again').click();
  await toolPage.chooseFiles([createPdfUpload('B', 3)]);

  await expect(toolPage.getPageCell(2)).not.toBeChecked();
  await expect(toolPage.getField('File name')).toHaveValue('B shortened');
});

test.describe('while a job runs', () => {
  let releaseOutputs: () => Promise<void>;

  test.beforeEach(async ({ toolPage }) => {
    await toolPage.openToolWith('Split', [createPdfUpload('A', 4)]);
    await toolPage.getField('Split after page').fill('2');
    releaseOutputs = await toolPage.holdOutputs();
    await toolPage.getButton('Split').click();
    await expect(toolPage.progressBar).toBeVisible();
  });

  test('Cancel returns to the filled form and saves nothing', async ({ toolPage }) => {
    await toolPage.getButton('Cancel').click();
    await releaseOutputs();

    await expect(toolPage.getField('Split after page')).toHaveValue('2');
    await toolPage.goBack();
    await toolPage.pressInDialog('Discard');
    await toolPage.expectNothingStored();
  });

  test("the toast of a cancelled job is not shown with the next one's result", async ({
    toolPage,
  }) => {
    await toolPage.getButton('Cancel').click();
    await releaseOutputs();
    await expect(toolPage.toast).toContainText('Cancelled');

    await toolPage.runTool('Split');

    expect(await toolPage.toast.count()).toBe(0);
  });

  test('leaving asks first, and staying lets the job finish', async ({ toolPage }) => {
    await toolPage.goBack();
    await toolPage.pressInDialog('Stay');
    await releaseOutputs();

    await expect(toolPage.resultCards).toHaveCount(2);
  });

  test('leaving stops the job', async ({ toolPage }) => {
    await toolPage.goBack();
    await toolPage.pressInDialog('Stop and leave');
    await expect(toolPage.getButton('Merge')).toBeVisible();
    await releaseOutputs();

    await toolPage.expectNothingStored();
  });
});
