import { buildFolderRecord } from '../../test/support/recordBuilders';
import { test } from '../fixtures';
import type { AppPage } from '../pages/AppPage';

/** Presses each button in turn, and checks the state that it leads to. */
async function expectAccessibleAfterEach(app: AppPage, buttonNames: string[]) {
  for (const name of buttonNames) {
    await test.step(name, async () => {
      await app.getButton(name).first().click();
      await app.expectAccessible();
    });
  }
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test.beforeEach(({ notesPage }) =>
      notesPage.seedNotes(
        [{ pinned: true, colorIndex: 2 }, {}, { deletedAt: new Date().toISOString() }],
        [buildFolderRecord()],
      ),
    );

    test('the notes list is accessible', async ({ app, notesPage }) => {
      await notesPage.searchField.fill('missing');
      await app.expectAccessible();
      await notesPage.searchField.fill('body');
      await app.expectAccessible();
      await expectAccessibleAfterEach(app, ['Select', 'Select all', 'Delete']);
    });

    test("a note's sheets are accessible", async ({ app }) => {
      await expectAccessibleAfterEach(app, ['More options', 'Colour']);
      await app.pressInDialog('Close');
      await app.getButton('More options').first().click();
      await expectAccessibleAfterEach(app, ['Move to folder', 'New folder']);
    });

    test('Settings is accessible', async ({ app }) => {
      await app.openTab('Settings');
      await expectAccessibleAfterEach(app, ['Language', 'Close', 'Clear all data', 'Continue']);
    });

    test('the screens behind Settings are accessible', async ({ app }) => {
      await app.openTab('Settings');
      for (const buttonNames of [
        ['Folders', 'More options'],
        ['Recently deleted', 'More options'],
        ['About / privacy', 'Adobe CMaps BSD-3-Clause'],
      ]) {
        await expectAccessibleAfterEach(app, buttonNames);
        await app.pressInDialog('Close');
        await app.goBack();
      }
    });
  });
}
