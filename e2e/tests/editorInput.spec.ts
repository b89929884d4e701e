import { expect, test } from '../fixtures';

test('line breaks and a blank line are the same after reopening', async ({
  editorPage,
  notesPage,
}) => {
  await editorPage.openNewNote();
  await editorPage.pasteData({ 'text/html': '<div>a<br>b</div><div><br></div><div>c</div>' });
  await editorPage.closeEditor();
  await notesPage.openNote('a');

  await expect(editorPage.body.getByRole('paragraph')).toHaveText(['a', 'b', '', 'c']);
  await expect(editorPage.counts).toContainText('3 words');
});

test('two spaces are kept, counted and found', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.typeText('a  b');
  await editorPage.startSearch('a  b');

  await expect(editorPage.findStatus).toHaveText('1 of 1');
  await expect(editorPage.counts).toHaveText('2 words · 4 characters');
  await editorPage.expectBodyHtml('<p>a  b</p>');
});

test('a paste from Google Docs keeps only its real bold', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.pasteData({
    'text/html': '<b style="font-weight:normal">a <span style="font-weight:700">b</span></b>',
  });

  await editorPage.expectBodyHtml('<p>a <b>b</b></p>');
});

test('a list pasted from Word is a list without its CSS', async ({ editorPage }) => {
  const createItem = (text: string) =>
    `<p style="mso-list:l0 level1 lfo1"><span style="mso-list:Ignore">·</span>${text}</p>`;
  await editorPage.openNewNote();
  await editorPage.pasteData({
    'text/html': `<style>p { margin: 0 }</style>${createItem('One')}${createItem('Two')}`,
  });

  await editorPage.expectBodyHtml('<ul><li>One</li><li>Two</li></ul>');
});

test('a pasted image makes no request and runs no script', async ({ editorPage, page }) => {
  const imageUrl = new URL('/pasted.png', page.url()).href;
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await editorPage.openNewNote();
  await editorPage.pasteData({
    'text/html': `a<img src="${imageUrl}" onerror="document.body.remove()">b`,
  });

  await editorPage.expectBodyHtml('<p>a b</p>');
  expect(requestedUrls).not.toContain(imageUrl);
});

test("the page's policy blocks network requests", async ({ editorPage, page }) => {
  await editorPage.openNewNote();

  const violatedDirective = await editorPage.body.evaluate(
    (_root, imageUrl) =>
      new Promise((resolve) => {
        addEventListener('securitypolicyviolation', (event) => resolve(event.violatedDirective));
        new Image().src = imageUrl;
      }),
    new URL('/blocked.png', page.url()).href,
  );

  expect(violatedDirective).toBe('img-src');
});

test('typed markup stays text in the title and the body', async ({ editorPage, notesPage }) => {
  await editorPage.createNote({ title: '<script>', body: '</script><b>&amp;' });
  await notesPage.openNote('<script>');

  await expect(editorPage.title).toHaveValue('<script>');
  await expect(editorPage.body).toHaveText('</script><b>&amp;');
});

test('a paste without text keeps the selection and says why', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>keep</p>' });
  await editorPage.selectText('keep');
  await editorPage.pasteData({ 'text/html': '<img src="data:,">' });

  await expect(editorPage.toast).toContainText('Only text can be added to a note.');
  await editorPage.expectBodyHtml('<p>keep</p>');
});

test('a paste over the size limit is refused at once', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>keep</p>' });
  await editorPage.selectText('keep');
  await editorPage.pasteData({ 'text/plain': 'word '.repeat(160_000) });

  await expect(editorPage.toast).toContainText('1.5 MB limit');
  await editorPage.expectBodyHtml('<p>keep</p>');
});

test('dropped markup is cleaned and inserted at the pointer', async ({ editorPage, page }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>first</p><p>second</p>' });
  const box = (await editorPage.body.getByText('second').boundingBox())!;
  const point = { x: box.x + box.width - 1, y: box.y + box.height / 2 };
  const items = [{ mimeType: 'text/html', data: '<a href="#link"><em>!</em></a>' }];
  const devTools = await page.context().newCDPSession(page);

  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    const data = { items, dragOperationsMask: 1 };
    await devTools.send('Input.dispatchDragEvent', { type, ...point, data });
  }

  await editorPage.expectBodyHtml('<p>first</p><p>second<i>!</i></p>');
});

test('a composition that pauses past the autosave leaves only its result', async ({
  editorPage,
}) => {
  await editorPage.openNewNote();
  await editorPage.composeText('t');
  await editorPage.expectBodyHtml('<p>t</p>');

  await editorPage.composeText('た');
  await editorPage.commitComposition('た');

  await editorPage.expectBodyHtml('<p>た</p>');
});

test('composed text shows and keeps the marks chosen at the caret', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.typeText('a ');
  await editorPage.applyFormat('Bold');
  await editorPage.applyFormat('Text size', 'Large');

  await editorPage.composeText('b', 'bi', 'big');
  const composedText = editorPage.body.getByText('big', { exact: true });
  await expect(composedText).toHaveCSS('font-weight', '700');
  await expect(composedText).toHaveCSS('font-size', '20px');
  await editorPage.commitComposition('big');

  await editorPage.expectBodyHtml('<p>a <span class="size-large"><b>big</b></span></p>');
});

test('a composition replaces a selection across lines', async ({ editorPage }) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>one two</p><ul><li>three four</li></ul>' });
  await editorPage.selectText('two', 'three');
  await editorPage.composeText('ㅎ', '하', '한');
  await editorPage.commitComposition('한');

  await editorPage.expectBodyHtml('<p>one 한 four</p>');
});

test('a paragraph that is triple-clicked and composed over stays a line', async ({
  editorPage,
}) => {
  await editorPage.openSeededNote({ bodyHtml: '<p>one two</p><p>three</p>' });
  await editorPage.body.getByText('one two').click({ clickCount: 3 });
  await editorPage.composeText('n', 'ne', 'new');
  await editorPage.commitComposition('new');

  await editorPage.expectBodyHtml('<p>new</p><p>three</p>');
});

test('a format command during a composition keeps the composed text once', async ({
  editorPage,
}) => {
  await editorPage.openNewNote();
  await editorPage.composeText('m', 'milk');
  await editorPage.applyFormat('Bullet list');
  await editorPage.typeText('\neggs');

  await editorPage.expectBodyHtml('<ul><li>milk</li><li>eggs</li></ul>');
});

test('a Hebrew paragraph runs right to left', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.typeText('שלום ABC!');

  const { firstRight, lastRight, lineRight } = await editorPage.body
    .getByRole('paragraph')
    .evaluate((paragraph) => {
      function getRightEdge(offset: number) {
        const range = new Range();
        range.setStart(paragraph.firstChild!, offset);
        range.setEnd(paragraph.firstChild!, offset + 1);
        return range.getBoundingClientRect().right;
      }
      const { right } = paragraph.getBoundingClientRect();
      return { firstRight: getRightEdge(0), lastRight: getRightEdge(8), lineRight: right };
    });

  expect(firstRight).toBeCloseTo(lineRight, 0);
  expect(lastRight).toBeLessThan(firstRight);
});

test('Enter in the title moves to the body', async ({ editorPage }) => {
  await editorPage.openNewNote();
  await editorPage.title.fill('Trip');
  await editorPage.title.press('Enter');

  await expect(editorPage.body).toBeFocused();
  await expect(editorPage.title).toHaveValue('Trip');
});

test('Undo after typing in the body and then the title takes back the title', async ({
  editorPage,
}) => {
  await editorPage.openNewNote();
  await editorPage.typeText('body');
  await editorPage.title.fill('Trip');

  await editorPage.getButton('Undo').click();

  await expect(editorPage.title).toHaveValue('');
  await editorPage.expectBodyHtml('<p>body</p>');
});
