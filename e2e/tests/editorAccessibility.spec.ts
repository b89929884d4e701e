import { expect, test } from '../fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the editor and its find sheet are accessible in ${colorScheme}`, async ({ editorPage }) => {
    await editorPage.openSeededNote({ bodyHtml: '<ul><li><b>cat</b></li><li>cat</li></ul>' });
    await editorPage.page.emulateMedia({ colorScheme });
    await editorPage.getButton('Text size').click();
    await editorPage.expectAccessible();

    await editorPage.startSearch('cat');
    await expect(editorPage.findStatus).toHaveText('1 of 2');
    await editorPage.expectAccessible();
  });
}
