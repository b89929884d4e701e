import { expect, test } from '../fixtures';

test('acceptance 2: a new note is listed, counted and still bold when reopened', async ({
  editorPage,
  notesPage,
}) => {
  await editorPage.openNewNote();
  await editorPage.typeText('Hello big world');
  await editorPage.selectText('big');
  await editorPage.applyFormat('Bold');
  await expect(editorPage.counts).toHaveText('3 words · 15 characters');
  await editorPage.closeEditor();
  await expect(notesPage.titles).toHaveText(['Hello big world']);

  await editorPage.launch();
  await notesPage.openNote('Hello big world');

  await expect(editorPage.body.getByText('big', { exact: true })).toHaveCSS('font-weight', '700');
  await editorPage.expectBodyHtml('<p>Hello <b>big</b> world</p>');
  await expect(editorPage.counts).toHaveText('3 words · 15 characters');
});

test('acceptance 12: the editor text follows the font size setting', async ({
  editorPage,
  notesPage,
  settingsPage,
}) => {
  await editorPage.openNewNote();
  await editorPage.typeText('Sized');
  await expect(editorPage.body.getByText('Sized')).toHaveCSS('font-size', '16px');
  await editorPage.closeEditor();

  await settingsPage.openTab('Settings');
  await settingsPage.getChoice('Editor font size', '18').click();
  await notesPage.openTab('Notes');
  await notesPage.openNote('Sized');

  await expect(editorPage.body.getByText('Sized')).toHaveCSS('font-size', '18px');
});

test('marks chosen at the caret apply to the text typed next', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.applyFormat('Bold');
  await editorPage.typeText('aa');
  await editorPage.applyFormat('Bold');
  await editorPage.applyFormat('Italic');
  await editorPage.applyFormat('Underline');
  await editorPage.typeText('aa');

  await editorPage.expectBodyHtml('<p><b>aa</b><i><u>aa</u></i></p>');
});

test('a heading ends at Enter, and other sizes continue', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.applyFormat('Text size', 'Heading');
  await editorPage.typeText('Plan\nbody ');
  await editorPage.applyFormat('Text size', 'Small');
  await editorPage.typeText('fine\nprint');

  await editorPage.expectBodyHtml(
    '<p><span class="size-heading">Plan</span></p>' +
      '<p>body <span class="size-small">fine</span></p>' +
      '<p><span class="size-small">print</span></p>',
  );
  await expect(editorPage.body.getByText('Plan')).toHaveCSS('font-size', '24px');
});

test('the toolbar shows the format of the selection', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>plain</p><ol><li><b>strong</b></li></ol>' });
  const pressedButtons = editorPage.page.getByRole('button', { pressed: true });

  await editorPage.selectText('strong');
  await expect(pressedButtons).toHaveCount(2);
  await expect(pressedButtons.first()).toHaveAccessibleName('Bold');
  await expect(pressedButtons.last()).toHaveAccessibleName('Numbered list');

  await editorPage.selectText('plain', 'strong');
  await expect(pressedButtons).toHaveCount(0);
});

test('a selection across blocks survives several commands', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>one two</p><hr><ul><li>three four</li></ul>' });
  await editorPage.selectText('two', 'three');
  await editorPage.applyFormat('Italic');
  await editorPage.applyFormat('Alignment', 'Centre');

  await editorPage.expectBodyHtml(
    '<p style="text-align:center">one <i>two</i></p><hr>' +
      '<ul><li><p style="text-align:center"><i>three</i> four</p></li></ul>',
  );
});

test('toggling a list keeps the caret where it was', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.typeText('mlk');
  await editorPage.pressKeys('ArrowLeft', 'ArrowLeft');
  await editorPage.applyFormat('Bullet list');
  await editorPage.typeText('i');

  await editorPage.expectBodyHtml('<ul><li>milk</li></ul>');
});

test('a nested list is entered by indenting and left with Enter', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.applyFormat('Numbered list');
  await editorPage.typeText('one\n');
  await editorPage.applyFormat('Increase indent');
  await editorPage.applyFormat('Bullet list');
  await editorPage.typeText('inner\n\ntwo\n\nend');

  await editorPage.expectBodyHtml(
    '<ol><li>one<ul><li>inner</li></ul></li><li>two</li></ol><p>end</p>',
  );
});

test('typing continues below a new divider', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.typeText('above');
  await editorPage.applyFormat('Divider');
  await editorPage.typeText('below');

  await editorPage.expectBodyHtml('<p>above</p><hr><p>below</p>');
});

test('typing replaces a selection of the whole note', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>one</p><hr><ul><li>two</li></ul>' });
  await editorPage.body.click();
  await editorPage.pressKeys('ControlOrMeta+a');
  await editorPage.typeText('new');

  await editorPage.expectBodyHtml('<p>new</p>');
});

test('one history undoes and redoes typing and formatting in order', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>word</p>' });
  await expect(editorPage.getButton('Undo')).toBeDisabled();
  await editorPage.selectText('word');
  await editorPage.applyFormat('Bold');
  await editorPage.pressKeys('ArrowRight', 's');

  await editorPage.getButton('Undo').click();
  await editorPage.expectBodyHtml('<p><b>word</b></p>');
  await editorPage.pressKeys('ControlOrMeta+z');
  await editorPage.expectBodyHtml('<p>word</p>');
  await editorPage.getButton('Redo').click();
  await editorPage.getButton('Redo').click();

  await editorPage.expectBodyHtml('<p><b>words</b></p>');
  await expect(editorPage.getButton('Redo')).toBeDisabled();
});
