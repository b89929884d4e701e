import type { FormatCommand } from '../../../src/webview/editor/model/formatCommands';
import { setUpEditorWebView } from '../../support/editor/EditorWebView';

const BOLD: FormatCommand = { name: 'toggleMark', mark: 'bold' };
const UNDO = { type: 'stepHistory', direction: 'undo' } as const;
const REDO = { type: 'stepHistory', direction: 'redo' } as const;

const editor = setUpEditorWebView();

describe('typing', () => {
  it.each([
    ['keeps spaces and markup as text', '<p>|</p>', 'a  <b> ', '<p>a  &lt;b&gt; |</p>'],
    ['splits a line at Enter', '<p><b>a|b</b></p>', '\nc', '<p><b>a</b></p><p><b>c|b</b></p>'],
    ['replaces a selected word', '<p>a <i>|b|</i> c</p>', 'xy', '<p>a <i>xy|</i> c</p>'],
    ['replaces several lines', '<p>a|b</p><hr><ul><li>c|d</li></ul>', 'x', '<p>ax|d</p>'],
    [
      'keeps a paragraph that is selected with its line break a line',
      '<p>|one</p><ul><li>|two</li></ul>',
      'xy',
      '<p>xy|</p><ul><li>two</li></ul>',
    ],
  ])('%s', async (_description, before, text, expected) => {
    await editor.openNote(before);

    await editor.typeText(text);

    expect(await editor.readMarkedHtml()).toBe(expected);
  });

  it.each([
    ['Backspace', '<ul><li>a</li><li>b|</li></ul>', '<ul><li>a</li><li>|</li></ul>'],
    ['Backspace', '<ul><li>|a</li></ul>', '<p>|a</p>'],
    ['Backspace', '<p>a|</p>', '<p>|</p>'],
    ['Backspace', '<p>a😀|</p>', '<p>a|</p>'],
    ['Delete', '<p>a|</p><ul><li>b</li></ul>', '<p>a|b</p>'],
    ['Tab', '<ul><li>a</li><li>b|</li></ul>', '<ul><li>a<ul><li>b|</li></ul></li></ul>'],
  ])('%s in %s gives %s', async (key, before, expected) => {
    await editor.openNote(before);

    await editor.pressKeys(key);

    expect(await editor.readMarkedHtml()).toBe(expected);
  });

  it('moves the caret across a divider in both directions', async () => {
    await editor.openNote('<p>above</p><hr><p>|below</p>');

    await editor.pressKeys('ArrowLeft', '1', 'ArrowRight', '2');

    expect(await editor.readBodyHtml()).toBe('<p>above1</p><hr><p>2below</p>');
  });
});

describe('formatting', () => {
  it('applies a mark chosen at the caret to the text typed next', async () => {
    await editor.openNote('<p>a|</p>');

    await editor.applyFormat(BOLD);
    await editor.typeText('aa');
    await editor.applyFormat(BOLD);
    await editor.typeText('a');

    expect(await editor.readBodyHtml()).toBe('<p>a<b>aa</b>a</p>');
  });

  it('keeps a selection across blocks through several commands', async () => {
    await editor.openNote('<p>a|b</p><hr><ul><li>c|d</li></ul>');

    await editor.applyFormat(BOLD);
    await editor.applyFormat({ name: 'setAlignment', alignment: 'center' });

    expect(await editor.readBodyHtml()).toBe(
      '<p style="text-align:center">a<b>b</b></p><hr>' +
        '<ul><li><p style="text-align:center"><b>c</b>d</p></li></ul>',
    );
  });

  it('makes the line at the caret a heading, which ends at Enter', async () => {
    await editor.openNote('<p>Plan|</p>');

    await editor.applyFormat({ name: 'setSize', size: 'heading' });
    await editor.typeText('s\nbody');

    expect(await editor.readBodyHtml()).toBe(
      '<p><span class="size-heading">Plans</span></p><p>body</p>',
    );
  });

  it('reports the format of the selection', async () => {
    await editor.openNote('<p>a</p><ol><li><b>|b|</b></li></ol>');

    expect(editor.status?.format).toMatchObject({ bold: true, listType: 'numbered' });
  });
});

describe('lists', () => {
  it('leaves one level for each Enter in an empty item', async () => {
    await editor.openNote('<ol><li>one<ul><li>|</li></ul></li></ol>');

    await editor.typeText('inner\n\ntwo\n\nend');

    expect(await editor.readBodyHtml()).toBe(
      '<ol><li>one<ul><li>inner</li></ul></li><li>two</li></ol><p>end</p>',
    );
  });

  it.each([
    ['- milk', '<ul><li>milk|</li></ul>'],
    ['1. milk', '<ol><li>milk|</li></ol>'],
    ['a - b', '<p>a - b|</p>'],
    ['24. december', '<p>24. december|</p>'],
  ])('typing %j gives %s', async (text, expected) => {
    await editor.openNote('<p>|</p>');

    await editor.typeText(text);

    expect(await editor.readMarkedHtml()).toBe(expected);
  });

  it('keeps a list prefix as text after Undo, also when deleting back to it', async () => {
    await editor.openNote('<p>|</p>');
    await editor.typeText('- ');

    await editor.sendRequest(UNDO);
    await editor.pressKeys('a', 'Backspace', 'b');

    expect(await editor.readMarkedHtml()).toBe('<p>- b|</p>');
  });

  it('leaves room for words in a list ten levels deep on a small phone', async () => {
    await editor.openNote('<ul><li>word'.repeat(10));

    const { width } = await editor.callInjected('measureLastLine', 320);

    expect(width).toBeGreaterThan(150);
  });

  it('draws the bullet of a centred item as the start of its text', async () => {
    await editor.openNote('<ul><li><p style="text-align:center">a</p></li></ul>');

    expect(await editor.callInjected('measureLastLine', 320)).toMatchObject({
      itemMarker: 'none',
      inlineMarker: expect.stringContaining('•'),
    });
  });
});

describe('clipboard', () => {
  it('keeps only the formats of a note from pasted markup', async () => {
    await editor.openNote('<p>a|b</p>');

    await editor.paste({ html: '<span style="color:red"><em>x</em><img src="x.png">y</span>' });

    expect(await editor.readMarkedHtml()).toBe('<p>a<i>x</i> y|b</p>');
  });

  it('pastes plain text as items of the list at the caret', async () => {
    await editor.openNote('<ul><li>|</li></ul>');

    await editor.paste({ text: 'a\nb' });

    expect(await editor.readMarkedHtml()).toBe('<ul><li>a</li><li>b|</li></ul>');
  });

  it('restores a whole note that is cut and pasted through the system clipboard', async () => {
    const bodyHtml = '<ul><li>a</li><li>b</li></ul><p>c  d</p><ol><li>e</li><li>f</li></ol>';
    await editor.openNote(bodyHtml);
    await editor.pressKeys('Control+a', 'Control+x');
    expect(await editor.readBodyHtml()).toBe('<ul><li></li></ul>');

    await editor.pressKeys('Control+v');

    expect(await editor.readBodyHtml()).toBe(bodyHtml);
  });

  it('keeps every format of text that is copied into another note', async () => {
    const bodyHtml =
      '<p style="text-align:right"><span class="size-large"><b>a</b></span>  b</p><p></p><hr>' +
      '<ol><li>c<ul><li><u>d</u></li></ul></li></ol>';
    await editor.openNote(bodyHtml);
    await editor.pressKeys('Control+a', 'Control+c');
    await editor.reload();
    await editor.openNote('<p>|</p>');

    await editor.pressKeys('Control+v');

    expect(await editor.readBodyHtml()).toBe(bodyHtml);
  });
});

describe('find', () => {
  const FILLER = '<p>filler</p>'.repeat(100);
  const FIND_CAT = { type: 'setSearch', query: { text: 'cat', matchCase: false } } as const;
  const REPLACE = { type: 'replaceMatches', scope: 'current', replacement: 'dog' } as const;

  afterEach(() => editor.sendRequest({ type: 'setSearch', query: null }));

  it('highlights every match', async () => {
    await editor.openNote('<p>a cat</p><p>dog</p><ul><li><b>Cat</b>s</li></ul>');

    await editor.sendRequest(FIND_CAT);

    expect(await editor.callInjected('listHighlightedLines', 'mark')).toEqual(['a cat', 'Cats']);
  });

  it('scrolls the current match into view', async () => {
    await editor.openNote(`<p>cat 1</p>${FILLER}<p>cat 2</p>`);
    await editor.sendRequest(FIND_CAT);

    await editor.sendRequest({ type: 'stepMatch', step: 1 });

    expect(await editor.callInjected('listHighlightedLines', 'mark.current')).toEqual(['cat 2']);
  });

  it('returns to a match whose replacement is undone', async () => {
    await editor.openNote(`<p>cat 1</p>${FILLER}<p>cat 2</p>${FILLER}<p>cat 3</p>`);
    await editor.sendRequest(FIND_CAT);

    for (const request of [REPLACE, REPLACE, UNDO, REPLACE]) await editor.sendRequest(request);

    expect(await editor.readBodyHtml()).toBe(
      `<p>dog 1</p>${FILLER}<p>dog 2</p>${FILLER}<p>cat 3</p>`,
    );
  });

  it('shows a match that is out of sight instead of replacing it', async () => {
    await editor.openNote(`${FILLER}<p>cat</p>`);
    await editor.sendRequest(FIND_CAT);
    await editor.callInjected('scrollToTop');

    await editor.sendRequest(REPLACE);

    expect(await editor.callInjected('listHighlightedLines', 'mark.current')).toEqual(['cat']);
  });

  it('shows and marks the words of a search, whatever their accents, until it is focused', async () => {
    await editor.openNote(`${FILLER}<p>the Café</p><p>is open</p>${FILLER}`);
    await editor.sendRequest({ type: 'setFocus', isFocused: false });

    await editor.sendRequest({ type: 'highlightTerms', terms: ['open', 'cafe'] });
    expect(await editor.callInjected('listHighlightedLines', 'mark')).toEqual([
      'the Café',
      'is open',
    ]);
    await editor.sendRequest({ type: 'setFocus', isFocused: true });
    expect(await editor.callInjected('listHighlightedLines', 'mark')).toEqual([]);
  });

  it('undoes Replace all in one step', async () => {
    const bodyHtml = '<p>cat c<b>a</b>t</p><ul><li>cat</li></ul>';
    await editor.openNote(bodyHtml);
    await editor.sendRequest(FIND_CAT);
    await editor.sendRequest({ ...REPLACE, scope: 'all' });
    expect(editor.status?.search?.replacedCount).toBe(3);

    await editor.sendRequest(UNDO);

    expect(await editor.readBodyHtml()).toBe(bodyHtml);
  });
});

describe('undo', () => {
  const TYPE_TITLE = { type: 'recordTitleEdit', oldTitle: 'Old', newTitle: 'New' } as const;

  it('takes back typing and formatting in order', async () => {
    await editor.openNote('<p>|word|</p>');
    await editor.applyFormat(BOLD);
    await editor.pressKeys('ArrowRight', 's');

    await editor.pressKeys('Control+z');
    expect(await editor.readBodyHtml()).toBe('<p><b>word</b></p>');
    await editor.pressKeys('Control+z');
    expect(await editor.readBodyHtml()).toBe('<p>word</p>');
  });

  it('takes back a title edit before the earlier edit of the body', async () => {
    await editor.openNote('<p>|</p>');
    await editor.typeText('a');
    await editor.sendRequest(TYPE_TITLE);

    await editor.sendRequest(UNDO);
    expect([editor.restoredTitle, await editor.readBodyHtml()]).toEqual(['Old', '<p>a</p>']);
    await editor.sendRequest(UNDO);
    expect(await editor.readBodyHtml()).toBe('<p></p>');
  });

  it('redoes the edits of both fields', async () => {
    await editor.openNote('<p>|</p>');
    await editor.sendRequest(TYPE_TITLE);
    await editor.typeText('a');

    for (const request of [UNDO, UNDO, REDO, REDO]) await editor.sendRequest(request);

    expect([editor.restoredTitle, await editor.readBodyHtml()]).toEqual(['New', '<p>a</p>']);
  });
});
