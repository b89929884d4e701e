import { buildNoteRecord } from '../../test/support/recordBuilders';
import { buildSampleBook } from '../../test/support/sampleBook';
import { expect, test } from '../fixtures';

test.beforeEach(async ({ filesPage, viewerPage }) => {
  await filesPage.seedStorage({
    notes: [buildNoteRecord({ title: 'Reading', bodyHtml: '<p>Ideas</p>', bodyText: 'Ideas' })],
    files: [{ name: 'Book', kind: 'pdf', bytes: buildSampleBook() }],
  });
  await filesPage.open();
  await filesPage.openFile('Book.pdf');
  await expect(viewerPage.indicator).toHaveText('Page i (1 of 12)');
});

test('contents, a thumbnail and a typed label each go to their page', async ({ viewerPage }) => {
  await viewerPage.getButton('Contents').click();
  await viewerPage.pressInDialog('The Ferry, Page 7');
  await expect(viewerPage.indicator).toHaveText('Page 7 (9 of 12)');

  await viewerPage.getButton('Pages').click();
  await viewerPage.pressInDialog('Page 8');
  await expect(viewerPage.indicator).toHaveText('Page 8 (10 of 12)');

  await viewerPage.goToPage('II');
  await expect(viewerPage.indicator).toHaveText('Page ii (2 of 12)');
});

test('Find lists the matches, goes to them, and the text view marks them', async ({
  viewerPage,
}) => {
  await viewerPage.getButton('Find').click();
  await viewerPage.findField.fill('CAFE');
  await expect(viewerPage.matches).toHaveText([/^Page 3.*the Café by/, /^Page 7.*The cafe was/]);
  await viewerPage.expectAccessible();

  await viewerPage.matches.first().click();
  await viewerPage.getButton('Next match').click();
  await expect(viewerPage.indicator).toHaveText('Page 7 (9 of 12)');

  await viewerPage.textViewSwitch.click();
  await expect(viewerPage.textView.locator('mark[aria-current]')).toHaveText('cafe');
});

test('a passage is quoted to a chosen note with its file and page', async ({
  viewerPage,
  editorPage,
}) => {
  await viewerPage.goToPage('3');
  await viewerPage.textViewSwitch.click();
  await viewerPage.textView.getByText('They met').selectText();

  await viewerPage.getButton('Quote to note').click();
  await viewerPage.dialog.getByRole('button', { name: /^Reading/ }).click();
  await viewerPage.getButton('Open', viewerPage.toast).click();

  await expect(editorPage.body).toHaveText(
    /^Ideas“They met .* the harbour until .* quay\.”Book\.pdf, page 3$/,
  );
});

test('a tap hides the bars, and another shows them', async ({ viewerPage }) => {
  await viewerPage.document.click();
  await expect(viewerPage.getButton('Back').or(viewerPage.indicator)).toHaveCount(0);

  await viewerPage.document.click();
  await expect(viewerPage.getButton('Back').or(viewerPage.indicator)).toHaveCount(2);
});
