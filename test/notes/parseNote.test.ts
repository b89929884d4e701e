import { MAX_LIST_DEPTH } from '../../src/notes/NoteTreeBuilder';
import { parseNoteHtml, parseNoteHtmlInSlices, parsePlainText } from '../../src/notes/parseNote';
import { serializeNoteBody } from '../../src/notes/serializeNote';
import { TimeSlicer } from '../../src/utils/TimeSlicer';

function cleanNoteHtml(html: string): string {
  return serializeNoteBody(parseNoteHtml(html)).bodyHtml;
}

describe('parseNoteHtml', () => {
  test.each([
    [
      'line breaks and blank lines',
      '<div>a<br>b</div><div><br></div><div>c</div>',
      '<p>a</p><p>b</p><p></p><p>c</p>',
    ],
    ['a final line break', '<div>a<br></div>', '<p>a</p>'],
    ['a newline character', '<p>a\nb</p>', '<p>a</p><p>b</p>'],
    ['text outside any block', 'a<div>b</div>', '<p>a</p><p>b</p>'],
    ['two spaces', '<div>a&nbsp; b</div>', '<p>a  b</p>'],
    ['outer whitespace', '<p>\t a </p>', '<p>\t a </p>'],
    ['strong and em', '<strong>a</strong><em>b</em>', '<p><b>a</b><i>b</i></p>'],
    [
      'marks given as CSS',
      '<span style="font-style: italic; text-decoration-line: underline;">a</span>',
      '<p><i><u>a</u></i></p>',
    ],
    ['adjacent equal marks', '<b>a</b><b>b</b>', '<p><b>ab</b></p>'],
    [
      'font sizes',
      '<font size="2">a</font><font size="4">b<font size="3">c</font></font>',
      '<p><span class="size-small">a</span><span class="size-large">b</span>c</p>',
    ],
    ['a heading', '<h1>a</h1>', '<p><span class="size-heading">a</span></p>'],
    [
      'alignment on an item',
      '<ul><li style="text-align: center;">a</li></ul>',
      '<ul><li><p style="text-align:center">a</p></li></ul>',
    ],
    ['a list inside a paragraph', '<p><ol><li>a</li></ol></p>', '<ol><li>a</li></ol>'],
    [
      'a list directly inside a list',
      '<ul><li>a</li><ul><li>b</li></ul></ul>',
      '<ul><li>a<ul><li>b</li></ul></li></ul>',
    ],
    ['an empty item', '<ul><li><br></li></ul>', '<ul><li></li></ul>'],
    ['an empty list', '<ul></ul>a', '<p>a</p>'],
    ['a divider inside an item', '<ul><li>a<hr></li></ul>', '<ul><li>a<hr></li></ul>'],
    ['escaped markup', '&lt;script&gt;&amp;amp;', '<p>&lt;script&gt;&amp;amp;</p>'],
  ])('cleans %s', (_name, html, expectedHtml) => {
    expect(cleanNoteHtml(html)).toBe(expectedHtml);
  });

  test('derives one line of bodyText for each paragraph', () => {
    const tree = parseNoteHtml('<p>a</p><p></p><hr><ol><li>b</li></ol>');
    expect(serializeNoteBody(tree).bodyText).toBe('a\n\nb');
  });

  test('flattens lists beyond the depth limit and keeps their items', () => {
    const html = cleanNoteHtml('<ul><li>a'.repeat(MAX_LIST_DEPTH + 5));
    expect(html.match(/<ul>/g)).toHaveLength(MAX_LIST_DEPTH);
    expect(html.match(/<li>a/g)).toHaveLength(MAX_LIST_DEPTH + 5);
  });

  test('does not overflow the stack on deeply nested elements', () => {
    expect(cleanNoteHtml(`${'<div><b>'.repeat(50_000)}a`)).toBe('<p><b>a</b></p>');
  });
});

test('parseNoteHtmlInSlices gives the same tree when markup crosses chunk boundaries', async () => {
  const html = '<p><b>a&amp;😀</b>\r\nbc</p> '.repeat(5000);
  expect(await parseNoteHtmlInSlices(html, new TimeSlicer())).toEqual(parseNoteHtml(html));
});

describe('parsePlainText', () => {
  test.each(['\n', '\r\n', '\r'])('splits lines at %j and keeps markup as text', (lineEnd) => {
    const tree = parsePlainText(['<b>', '', ' a', ''].join(lineEnd));
    expect(serializeNoteBody(tree).bodyHtml).toBe('<p>&lt;b&gt;</p><p></p><p> a</p>');
  });
});
