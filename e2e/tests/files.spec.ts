import { buildPdf, toBytes } from '../../test/support/buildPdf';
import { expect, test } from '../fixtures';

test.beforeEach(async ({ filesPage }) => {
  await filesPage.seedStorage({
    files: [
      { name: 'Lease', kind: 'pdf', source: 'merge', bytes: await buildPdf({ pageCount: 2 }) },
      { name: 'Receipts', kind: 'zip', source: 'zip', bytes: new Uint8Array(2500) },
      { name: 'Packing', kind: 'txt', source: 'noteExport', bytes: toBytes('Passport') },
    ],
  });
  await filesPage.open();
});

test('acceptance 11: Clear all leaves the empty state and an empty export folder', async ({
  page,
  filesPage,
}) => {
  await expect(filesPage.rows).toHaveCount(3);

  await filesPage.getButton('Clear all').click();
  await expect(filesPage.dialog).toContainText('All 3 files will be deleted');
  await filesPage.pressInDialog('Clear all');

  await expect(page.getByRole('heading', { name: 'Exported files appear here' })).toBeVisible();
  expect(await filesPage.listExportsDirectory()).toEqual([]);
});

test('files are listed newest first with size, date and source', async ({ filesPage }) => {
  await expect(filesPage.rows).toHaveText([
    /Packing\.txt8 B\s.+ · Note export$/,
    /^Receipts\.zip2\.5 KB\s.+ · PDFs to ZIP$/,
    /^Lease\.pdf2 pages · [\d.]+ KB\s.+ · Merge$/,
  ]);
});

for (const [chip, fileName] of [
  ['PDF', 'Lease.pdf'],
  ['ZIP', 'Receipts.zip'],
  ['Text', 'Packing.txt'],
]) {
  test(`the ${chip} chip shows only ${fileName}`, async ({ page, filesPage }) => {
    await page.getByRole('radio', { name: chip }).click();

    await expect(filesPage.rows).toHaveText([new RegExp(`^${fileName}`)]);
  });
}

test('tapping a text file opens it in another app', async ({ page, filesPage }) => {
  const otherApp = page.waitForEvent('popup');

  await filesPage.openFile('Packing.txt');

  await expect((await otherApp).getByText('Passport')).toBeVisible();
});

test('a toast says when no app can open a file', async ({ filesPage }) => {
  await filesPage.openFile('Receipts.zip');

  await expect(filesPage.toast).toContainText('No app on this phone can open this file.');
});

test('swiping a row reveals Share', async ({ filesPage }) => {
  await filesPage.swipeRow('Packing.txt');

  const shared = await filesPage.receiveSharedFile(filesPage.getButton('Share'));

  expect([shared.name, shared.bytes.toString()]).toEqual(['Packing.txt', 'Passport']);
});

test('swiping a row reveals Delete, which removes the file and its record', async ({
  filesPage,
}) => {
  await filesPage.swipeRow('Lease.pdf');
  await filesPage.getButton('Delete').click();
  await filesPage.pressInDialog('Delete');

  await expect(filesPage.rows).toHaveCount(2);
  expect(await filesPage.listExportsDirectory()).toEqual(['Packing.txt', 'Receipts.zip']);
});

test('cancelling the confirmation keeps the file', async ({ filesPage }) => {
  await filesPage.chooseMenuItem('Lease.pdf', 'Delete');
  await filesPage.pressInDialog('Cancel');

  await expect(filesPage.rows).toHaveCount(3);
  expect(await filesPage.listExportsDirectory()).toContain('Lease.pdf');
});

for (const name of ['a (2)', '你好', '100% #1', '[draft]']) {
  test(`a file renamed to ${name} is shared and opened`, async ({ filesPage, viewerPage }) => {
    await filesPage.renameFile('Lease.pdf', name);

    const shared = await filesPage.shareFile(`${name}.pdf`);
    await filesPage.openFile(`${name}.pdf`);

    expect(shared.bytes.subarray(0, 5).toString()).toBe('%PDF-');
    await expect(viewerPage.indicator).toHaveText('Page 1 of 2');
  });
}

test('renaming to forbidden characters alone is refused', async ({ filesPage }) => {
  await filesPage.renameFile('Lease.pdf', '???');

  await expect(filesPage.dialog.getByRole('alert')).toContainText('Enter a name for the file');
});

test('Clear all is not offered over a filtered list', async ({ page, filesPage }) => {
  await page.getByRole('radio', { name: 'Text' }).click();

  await expect(filesPage.rows).toHaveCount(1);
  await expect(filesPage.getButton('Clear all')).toBeHidden();
});

test('swiping a row closes the one that was open', async ({ filesPage }) => {
  await filesPage.swipeRow('Lease.pdf');
  await filesPage.swipeRow('Packing.txt');

  await expect(filesPage.getButton('Delete', filesPage.getRow('Packing.txt'))).toBeVisible();
  await expect(filesPage.getButton('Delete')).toHaveCount(1);
});

test('a tap on a swiped row closes it and opens nothing', async ({ filesPage }) => {
  await filesPage.swipeRow('Lease.pdf');
  await expect(filesPage.getButton('Delete')).toBeVisible();

  await filesPage.getRow('Lease.pdf').click({ position: { x: 40, y: 30 } });

  await expect(filesPage.getButton('Delete')).toBeHidden();
  await expect(filesPage.getRow('Lease.pdf')).toBeVisible();
});

test('a record whose file is missing is pruned when Files opens', async ({ page, filesPage }) => {
  await expect(filesPage.rows).toHaveCount(3);
  await filesPage.openTab('Notes');
  await page.evaluate(() => {
    const { fileSystem } = globalThis.deckle.device;
    return fileSystem.deleteEntry(fileSystem.resolveUri('documents', 'exports/Lease.pdf'));
  });

  await filesPage.open();

  await expect(filesPage.rows).toHaveText([/^Packing/, /^Receipts/]);
});

test('several files are deleted at once', async ({ filesPage }) => {
  await filesPage.selectFiles(['Lease.pdf', 'Packing.txt']);
  await filesPage.getButton('Delete').click();
  await expect(filesPage.dialog).toContainText('Delete 2 files?');
  await filesPage.pressInDialog('Delete');

  await expect(filesPage.rows).toHaveText([/^Receipts/]);
});

test('a selection with a file that is not a PDF cannot be merged', async ({ filesPage }) => {
  await filesPage.selectFiles(['Lease.pdf', 'Packing.txt']);

  await expect(filesPage.getButton('Merge')).toBeDisabled();
});

for (const [action, toolName] of [
  ['Merge', 'Merge'],
  ['ZIP', 'PDFs to ZIP'],
]) {
  test(`selected PDFs are sent to ${toolName} in the order of selection`, async ({
    page,
    filesPage,
  }) => {
    await filesPage.seedStorage({
      files: [{ name: 'Annex', kind: 'pdf', bytes: await buildPdf() }],
    });
    await filesPage.open();

    await filesPage.selectFiles(['Lease.pdf', 'Annex.pdf']);
    await filesPage.getButton(action).click();

    await expect(page.getByRole('heading', { name: toolName, exact: true })).toBeVisible();
    await expect(page.getByText(/^(Lease|Annex)\.pdf$/).filter({ visible: true })).toHaveText([
      'Lease.pdf',
      'Annex.pdf',
    ]);
  });
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Files is accessible in the ${colorScheme} theme`, async ({ page, filesPage }) => {
    await page.emulateMedia({ colorScheme });
    await expect(filesPage.rows).toHaveCount(3);
    await filesPage.expectAccessible();

    await filesPage.openMenu('Lease.pdf');
    await filesPage.expectAccessible();

    await filesPage.pressInDialog('Rename');
    await filesPage.expectAccessible();

    await filesPage.pressInDialog('Cancel');
    await filesPage.selectFiles(['Lease.pdf']);
    await filesPage.expectAccessible();
  });
}

test('Go to Files shows the new file, whatever filter was on', async ({
  page,
  filesPage,
  toolPage,
}) => {
  await page.getByRole('radio', { name: 'Text' }).click();
  await toolPage.openTool('PDFs to ZIP');
  await toolPage.addFromFiles(['Lease.pdf']);
  await toolPage.runTool('Create ZIP');

  await toolPage.getButton('Go to Files').click();

  await expect(filesPage.rows).toHaveCount(4);
});

test('a toast stays above the selection bar', async ({ filesPage, settingsPage }) => {
  await settingsPage.createBackup();
  await filesPage.open();
  await filesPage.selectFiles([]);

  const bar = (await filesPage.getButton('Delete').boundingBox())!;
  await expect
    .poll(() => filesPage.toast.evaluate((toast) => toast.getBoundingClientRect().bottom))
    .toBeLessThan(bar.y);
});
