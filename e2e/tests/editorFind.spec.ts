import { expect, test } from '../fixtures';

test('acceptance 4: replace all reports its count and is one undo step', async ({ editorPage }) => {
  const bodyHtml = '<p>cat and cat</p><ul><li>a cat</li></ul>';
  await editorPage.openSeededNote({ bodyHtml });
  await editorPage.startSearch('cat', 'dog');

  await editorPage.getButton('Replace all').click();
  await expect(editorPage.findStatus).toHaveText('3 replaced');
  await editorPage.expectBodyHtml('<p>dog and dog</p><ul><li>a dog</li></ul>');

  await editorPage.getButton('Undo').click();
  await editorPage.expectBodyHtml(bodyHtml);
  await expect(editorPage.findStatus).toHaveText('1 of 3');
});

test('a replacement that contains the query is made once, across formatting', async ({
  editorPage,
}) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>cat c<b>a</b>t cat</p>' });
  await editorPage.startSearch('cat', 'cat cat');

  await editorPage.getButton('Replace all').click();
  await expect(editorPage.findStatus).toHaveText('3 replaced');
  await editorPage.expectBodyHtml('<p>cat cat cat cat cat cat</p>');

  await editorPage.getButton('Close').click();
  await editorPage.getButton('Undo').click();
  await editorPage.expectBodyHtml('<p>cat c<b>a</b>t cat</p>');
});

test('both fields are literal text', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>\\(PQS\\)</p>' });
  await editorPage.startSearch('\\(', '$$');
  await editorPage.getButton('Replace').click();

  await editorPage.expectBodyHtml('<p>$$PQS\\)</p>');
});

test('Replace changes the current match and continues after it', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>cat <i>cat</i> cat</p>' });
  await editorPage.startSearch('cat', 'cats');
  await editorPage.getButton('Next match').click();
  await editorPage.getButton('Replace').click();

  await editorPage.expectBodyHtml('<p>cat <i>cats</i> cat</p>');
  await expect(editorPage.findStatus).toHaveText('3 of 3');
});

test('next and previous wrap around', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>cat cat cat</p>' });
  await editorPage.startSearch('cat');

  await editorPage.getButton('Previous match').click();
  await expect(editorPage.findStatus).toHaveText('3 of 3');
  await editorPage.getButton('Next match').click();
  await expect(editorPage.findStatus).toHaveText('1 of 3');
});

test('Match case narrows the matches and their highlights', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>Cat cat CAT</p>' });
  await editorPage.startSearch('cat');
  await expect(editorPage.highlights).toHaveCount(3);

  await editorPage.findSheet.getByRole('checkbox', { name: 'Match case' }).click();

  await expect(editorPage.findStatus).toHaveText('1 of 1');
  await expect(editorPage.highlights).toHaveCount(1);
});

for (const [text, status] of [
  ['', 'Find and replace'],
  ['dog', 'No matches'],
] as const) {
  test(`the query "${text}" disables the buttons and shows "${status}"`, async ({ editorPage }) => {
    await editorPage.openSeededNote({ bodyHtml: '<p>cat</p>' });
    await editorPage.startSearch(text);

    await expect(editorPage.findStatus).toHaveText(status);
    for (const name of ['Previous match', 'Next match', 'Replace', 'Replace all']) {
      await expect(editorPage.getButton(name)).toBeDisabled();
    }
  });
}

test('the current match scrolls into view above the sheet', async ({ editorPage }) => {
  const bodyHtml = `<p>cat</p>${'<p>filler</p>'.repeat(200)}<p>last <b>cat</b></p>`;
  await editorPage.openSeededNote({ bodyHtml });
  await editorPage.startSearch('cat');
  await editorPage.getButton('Next match').click();

  const lastMatch = editorPage.body.getByText('cat', { exact: true }).last();
  await expect(lastMatch).toBeInViewport({ ratio: 1 });
  await expect(editorPage.currentHighlight).toBeInViewport({ ratio: 1 });
  const matchBox = (await lastMatch.boundingBox())!;
  const sheetBox = (await editorPage.findSheet.boundingBox())!;
  await expect.poll(() => editorPage.currentHighlight.boundingBox()).toEqual(matchBox);
  expect(matchBox.y + matchBox.height).toBeLessThan(sheetBox.y);
});

test('the current match fits in what a keyboard leaves in landscape', async ({
  editorPage,
  page,
}) => {
  await editorPage.openSeededNote({ bodyHtml: `${'<p>filler</p>'.repeat(20)}<p>cat</p>` });
  await editorPage.startSearch('cat');
  await page.setViewportSize({ width: 750, height: 190 });

  await expect(editorPage.getButton('Replace all')).toBeInViewport({ ratio: 1 });
  await expect(editorPage.currentHighlight).toBeInViewport({ ratio: 1 });
});

test('the fields keep their width in a short, narrow window', async ({ editorPage, page }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>cat</p>' });
  await page.setViewportSize({ width: 390, height: 480 });
  await editorPage.startSearch('cat');

  const box = await editorPage.findSheet.getByRole('textbox', { name: 'Find' }).boundingBox();

  expect(box!.width).toBeGreaterThan(150);
});

test('closing the sheet removes the highlights and changes nothing', async ({ editorPage }) => {
  const note = await editorPage.openSeededNote({ bodyHtml: '<p>cat</p>' });
  await editorPage.startSearch('cat');
  await expect(editorPage.highlights).toHaveCount(1);

  await editorPage.getButton('Close').click();

  await expect(editorPage.highlights).toHaveCount(0);
  await editorPage.closeEditor();
  expect(await editorPage.getStoredNotes()).toEqual([note]);
});
