import { appendRevision } from '../../test/support/appendRevision';
import { toText } from '../../test/support/buildPdf';
import { readEncryptedPdf, USER_PASSWORD } from '../../test/support/encryptedPdfs';
import { readPageTexts } from '../../test/support/readPdf';
import { expect, test } from '../fixtures';
import { createPdfUpload, loadPdfJs, LOCKED_UPLOAD, toPdfUpload } from '../fixtures/toolFiles';

test.beforeAll(loadPdfJs);

function readLockedTexts() {
  return readPageTexts(new Uint8Array(LOCKED_UPLOAD.buffer), USER_PASSWORD);
}

/** Nests an entry of one dictionary past the engine's limit, which the renderer does not share. */
function createDeeplyNestedUpload(bytes: Uint8Array, trailerKey: 'Root' | 'Info') {
  const text = toText(bytes);
  const objectNumber = new RegExp(`/${trailerKey} (\\d+) 0 R`).exec(text)![1]!;
  const pagesEntry = /\/Pages \d+ 0 R/.exec(text)![0];
  const revision = {
    objects: { [objectNumber]: `<<${pagesEntry}/Nested${'['.repeat(600)}${']'.repeat(600)}>>` },
    trailerEntries: /trailer <<(.*)>>/.exec(text)![1],
  };
  return toPdfUpload('Nested.pdf', appendRevision(bytes, revision));
}

test('acceptance 9: Unlock refuses a wrong password, then gives a file that opens freely', async ({
  toolPage,
  viewerPage,
}) => {
  await toolPage.openToolWith('Unlock', [LOCKED_UPLOAD]);
  await toolPage.getField('Password').fill('wrong');
  await toolPage.getButton('Unlock').click();
  await expect(toolPage.errors).toHaveText('Incorrect password');

  await toolPage.getField('Password').fill(USER_PASSWORD);
  await toolPage.runTool('Unlock');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual(
    await readLockedTexts(),
  );
  await toolPage.getButton('Open').click();
  await expect(viewerPage.indicator).toHaveText('Page 1 of 3');
  await expect(toolPage.dialog).toHaveCount(0);
});

test('Unlock as images warns that text will not be selectable', async ({ toolPage }) => {
  await toolPage.openToolWith('Unlock', [LOCKED_UPLOAD]);
  await toolPage.getField('Password').fill(USER_PASSWORD);
  await toolPage.chooseOption('Rebuild as images');
  await toolPage.runTool('Unlock');

  await expect(toolPage.toast).toContainText('text will not be selectable');
  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual(['', '', '']);
});

test('Unlock offers images after Keep text fails to read a file', async ({ toolPage }) => {
  await toolPage.openToolWith('Unlock', [
    createDeeplyNestedUpload(readEncryptedPdf('r4-aes-128'), 'Info'),
  ]);
  await toolPage.getField('Password').fill(USER_PASSWORD);
  await toolPage.getButton('Unlock').click();
  await toolPage.runTool('Rebuild as images');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual(['', '', '']);
});

test('Unlock uses images for a file that Keep text cannot even inspect', async ({
  page,
  toolPage,
}) => {
  await toolPage.openToolWith('Unlock', [
    createDeeplyNestedUpload(readEncryptedPdf('owner-password-only'), 'Root'),
  ]);
  await expect(page.getByText('It can still be rebuilt as images')).toBeVisible();
  await toolPage.runTool('Unlock');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual(['', '', '']);
});

test('Unlock asks for no password where the file has only an owner password', async ({
  toolPage,
}) => {
  await toolPage.openToolWith('Unlock', [
    toPdfUpload('Bank.pdf', readEncryptedPdf('owner-password-only')),
  ]);
  await expect(toolPage.getField('Password')).toHaveCount(0);
  await toolPage.runTool('Unlock');

  expect(toText((await toolPage.shareResult()).bytes)).not.toContain('/Encrypt');
});

test('Unlock refuses a file that is not locked', async ({ toolPage }) => {
  await toolPage.openTool('Unlock');
  await toolPage.chooseFiles([createPdfUpload('A', 1)]);

  await expect(toolPage.errors).toContainText("This PDF isn't locked");
});

test('Merge asks for a password with retry, and keeps it on the result', async ({ toolPage }) => {
  await toolPage.openTool('Merge');
  await toolPage.chooseFiles([LOCKED_UPLOAD, createPdfUpload('A', 1)]);
  await toolPage.submitPassword('wrong');
  await expect(toolPage.errors).toHaveText('Incorrect password');
  await toolPage.submitPassword(USER_PASSWORD);
  await toolPage.runTool('Merge');

  const { bytes } = await toolPage.shareResult();
  expect(toText(bytes)).toContain('/Encrypt');
  expect(await readPageTexts(bytes, USER_PASSWORD)).toEqual([...(await readLockedTexts()), 'A 1']);
});

test('Protect needs the same password twice, unless it is shown', async ({ toolPage }) => {
  await toolPage.openToolWith('Protect', [createPdfUpload('A', 1)]);
  await toolPage.getField('New password').fill('green door');
  await toolPage.getField('Repeat the password').fill('green floor');
  await expect(toolPage.errors).toHaveText("The passwords don't match");
  await expect(toolPage.getButton('Protect')).toBeDisabled();

  await toolPage.getButton('Show password').click();
  await toolPage.runTool('Protect');

  const { bytes } = await toolPage.shareResult();
  expect(toText(bytes)).toContain('/Encrypt');
  expect(await readPageTexts(bytes, 'green door')).toEqual(['A 1']);
});

test('Done shows the page count of each locked part', async ({ page, toolPage }) => {
  await toolPage.openToolWith('Protect', [createPdfUpload('A', 3)]);
  await toolPage.getButton('Show password').click();
  await toolPage.getField('New password').fill('green door');
  await toolPage.runTool('Protect');
  await toolPage.useResultIn('Split');

  await toolPage.runTool('Split');

  await expect(page.getByText(/^[12] pages?$/).filter({ visible: true })).toHaveText([
    '1 page',
    '2 pages',
  ]);
});

test('the next tool does not ask for the password, and can drop it', async ({ page, toolPage }) => {
  await toolPage.openTool('Remove Metadata');
  await toolPage.chooseFiles([LOCKED_UPLOAD]);
  await toolPage.submitPassword(USER_PASSWORD);
  await toolPage.runTool('Remove Metadata');

  await toolPage.useResultIn('Rotate');
  await page.getByRole('switch', { name: 'Keep the password' }).uncheck();
  await toolPage.runTool('Rotate');

  expect(await readPageTexts((await toolPage.shareResult()).bytes)).toEqual(
    await readLockedTexts(),
  );
});
