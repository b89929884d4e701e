import { MAX_LIST_DEPTH } from '../../src/notes/NoteTreeBuilder';
import {
  parseForeignHtml,
  parseHtmlInSlices,
  parseNoteHtml,
  parsePlainText,
} from '../../src/notes/parseNote';
import { serializeNoteBody } from '../../src/notes/serializeNote';
import { TimeSlicer } from '../../src/utils/TimeSlicer';

function cleanNoteHtml(html: string): string {
  return serializeNoteBody(parseNoteHtml(html)).bodyHtml;
}

function cleanForeignHtml(html: string): string {
  return serializeNoteBody(parseForeignHtml(html)).bodyHtml;
}

function buildWordListParagraph(level: number, marker: string, text: string): string {
  return `<p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span
style='font-family:Symbol'><span style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp;
</span></span></span><![endif]>${text}<o:p></o:p></p>\r\n\r\n`;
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

describe('parseForeignHtml', () => {
  test.each([
    ['source formatting', '<p>\n  a\n  <b> b </b>\n</p>\n<p></p>\n', '<p>a <b>b</b></p>'],
    ['preformatted text', '<pre>\r\na  b\r\n c\r\n</pre>', '<p>a  b</p><p> c</p>'],
    ['a link', '<a href="https://example.com" onclick="run()">a</a>', '<p>a</p>'],
    [
      'a table',
      '<table><tr><th>a</th> <td></td> <td>b</td></tr><tr><td>c</td></tr></table>',
      '<p>a\t\tb</p><p>c</p>',
    ],
    ['items without a list', '<li>a</li><li>b</li>', '<ul><li>a</li><li>b</li></ul>'],
    ['an image', 'a<img src="x" onerror="run()">b', '<p>ab</p>'],
    [
      'scripts, styles and comments',
      '<script>run()</script><style>p{}</style><!-- c -->a<svg><text>t</text></svg>',
      '<p>a</p>',
    ],
    ['hidden elements', 'a<div hidden>b</div><span style="display:none">c</span>d', '<p>ad</p>'],
    [
      'the Google Docs wrapper',
      '<b style="font-weight:normal">a <span style="font-weight:700">b</span></b>',
      '<p>a <b>b</b></p>',
    ],
    [
      'a Google Docs list',
      '<ul><li style="white-space:pre"><p role="presentation"><span style="white-space:pre;white-space:pre-wrap;">a  b</span></p></li></ul>',
      '<ul><li>a  b</li></ul>',
    ],
    [
      'a blank line from Word',
      '<p>a</p><p><o:p>&nbsp;</o:p></p><p>b</p>',
      '<p>a</p><p></p><p>b</p>',
    ],
  ])('cleans %s', (_name, html, expectedHtml) => {
    expect(cleanForeignHtml(html)).toBe(expectedHtml);
  });

  test('converts Word list paragraphs to a list and drops the style block', () => {
    const html = `<html><head><style><!-- @list l0 {mso-list-id:1;} --></style></head><body>
      ${buildWordListParagraph(1, '·', 'One')}${buildWordListParagraph(1, '·', 'Two')}</body></html>`;
    expect(cleanForeignHtml(html)).toBe('<ul><li>One</li><li>Two</li></ul>');
  });

  test('takes the type and nesting of a Word list from its markers and levels', () => {
    const html =
      buildWordListParagraph(1, '1.', 'a') +
      buildWordListParagraph(2, 'o', 'b') +
      buildWordListParagraph(1, '2.', 'c');
    expect(cleanForeignHtml(html)).toBe('<ol><li>a<ul><li>b</li></ul></li><li>c</li></ol>');
  });
});

describe('parseHtmlInSlices', () => {
  test('gives the same tree when tags, entities and CRLF cross chunk boundaries', async () => {
    const html = '<pre><b>a&amp;😀</b>\r\nbc</pre> '.repeat(5000);
    const { tree } = await parseHtmlInSlices(html, 'foreign', new TimeSlicer());
    expect(tree).toEqual(parseForeignHtml(html));
  });

  test('reads the title of the page and not that of an image', async () => {
    const html = '<svg><title>Logo</title></svg><title> A &amp;\n B </title>';
    const { title } = await parseHtmlInSlices(html, 'foreign', new TimeSlicer());
    expect(title).toBe('A & B');
  });
});

describe('parsePlainText', () => {
  test.each(['\n', '\r\n', '\r'])('splits lines at %j and keeps markup as text', (lineEnd) => {
    const tree = parsePlainText(['<b>', '', ' a', ''].join(lineEnd));
    expect(serializeNoteBody(tree).bodyHtml).toBe('<p>&lt;b&gt;</p><p></p><p> a</p>');
  });
});
