import { buildPdf, toBytes } from '../../test/support/buildPdf';
import { readEncryptedPdf, USER_PASSWORD } from '../../test/support/encryptedPdfs';
import { expect, test } from '../fixtures';
import type { FilesPage } from '../pages/FilesPage';

async function openInViewer(filesPage: FilesPage, bytes: Uint8Array) {
  await filesPage.seedStorage({ files: [{ name: 'Statement', kind: 'pdf', bytes }] });
  await filesPage.open();
  await filesPage.openFile('Statement.pdf');
}

test('a page past the end gets a message with the range', async ({
  page,
  filesPage,
  viewerPage,
}) => {
  await openInViewer(filesPage, await buildPdf({ pageCount: 5 }));

  await viewerPage.goToPage('6');

  await expect(page.getByRole('alert')).toHaveText('Enter a page from 1 to 5.');
});

test('Share hands over the file that is open', async ({ filesPage, viewerPage }) => {
  const bytes = await buildPdf();
  await openInViewer(filesPage, bytes);

  const shared = await viewerPage.receiveSharedFile(viewerPage.getButton('Share'));

  expect(shared).toEqual({ name: 'Statement.pdf', bytes: Buffer.from(bytes) });
});

test('a locked file opens after a wrong password and then the correct one', async ({
  filesPage,
  viewerPage,
}) => {
  await openInViewer(filesPage, readEncryptedPdf('r4-aes-128'));

  await viewerPage.submitPassword('wrong');
  await expect(viewerPage.dialog.getByRole('alert')).toHaveText('Incorrect password');
  await viewerPage.submitPassword(USER_PASSWORD);

  await expect(viewerPage.indicator).toHaveText('Page 1 of 3');
});

test('a file that is no PDF gets the message', async ({ page, filesPage }) => {
  await openInViewer(filesPage, toBytes('<html>Sign in</html>'));

  await expect(page.getByRole('heading', { name: "This file isn't a readable PDF" })).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the viewer is accessible in the ${colorScheme} theme`, async ({
    page,
    filesPage,
    viewerPage,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openInViewer(filesPage, await buildPdf({ pageCount: 3 }));
    await expect(viewerPage.getPageImage(1)).toBeVisible();

    await viewerPage.expectAccessible();
  });
}
