import fc from 'fast-check';

import { exportText } from '../../../src/notes/export/exportText';
import {
  parseForeignHtml,
  parseForeignHtmlInSlices,
} from '../../../src/notes/foreign/parseForeignHtml';
import { serializeDisplayHtml, serializeNoteBody } from '../../../src/notes/serializeNote';
import { TimeSlicer } from '../../../src/utils/TimeSlicer';
import { noteTreeArbitrary } from '../../support/noteArbitraries';

function cleanHtml(html: string): string {
  return serializeNoteBody(parseForeignHtml(html)).bodyHtml;
}

/** Includes the markers of lists. */
function readText(html: string): string {
  return exportText({ title: '', tree: parseForeignHtml(html) }).slice(0, -1);
}

function buildTable(...rows: string[][]): string {
  return `<table>${rows.map((cells) => `<tr>\n <td>${cells.join('</td>\n <td>')}</td>\n</tr>`).join('')}</table>`;
}

function buildWordItem(level: number, marker: string, text: string): string {
  return `<p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:l0 level${level} lfo1'><![if !supportLists]><span
style='font-family:Symbol'><span style='mso-list:Ignore'>${marker}<span style='font:7.0pt "Times New Roman"'>&nbsp;&nbsp;
</span></span></span><![endif]>${text}<o:p></o:p></p>\r\n\r\n`;
}

describe('structure and formatting', () => {
  test.each([
    ['source formatting', '<p>\n  a\n  <b> b </b>\n</p>\n<p></p>\n', '<p>a <b>b</b></p>'],
    ['preformatted text', '<pre>\r\na  b\r\n c\r\n</pre>', '<p>a  b</p><p> c</p>'],
    ['items without a list', '<li>a</li> <li>b</li>', '<ul><li>a</li><li>b</li></ul>'],
    ['an image', 'a<img src="x" alt="Logo" onerror="run()">b', '<p>a b</p>'],
    [
      'scripts, styles and comments',
      '<script>run()</script><style>p{}</style><!-- c -->a<svg><text>t</text></svg>',
      '<p>a</p>',
    ],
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
    [
      'Word bullets',
      `<style><!-- @list l0 {mso-list-id:1;} --></style>${buildWordItem(1, '·', 'a')}${buildWordItem(1, '·', 'b')}`,
      '<ul><li>a</li><li>b</li></ul>',
    ],
    [
      'a nested Word list',
      buildWordItem(1, '1.', 'a') + buildWordItem(2, 'o', 'b') + buildWordItem(1, '2.', 'c'),
      '<ol><li>a<ul><li>b</li></ul></li><li>c</li></ol>',
    ],
    [
      'a list element for each item',
      '<ol start="1"><li>a</ol><ol start="2"><li>b</ol>',
      '<ol><li>a</li><li>b</li></ol>',
    ],
    [
      'bold from a class',
      '<style>.c1{font-weight:700}</style><span class="c0 c1">a</span>',
      '<p><b>a</b></p>',
    ],
    [
      'italic, underline and alignment from Excel',
      '<style><!--td {mso-number-format:"\\;"}\n.xl65 {font-style:italic;text-decoration:underline;text-align:center}--></style><table><tr><td class=xl65>a</table>',
      '<p style="text-align:center"><i><u>a</u></i></p>',
    ],
    [
      'a stylesheet after the text',
      '<p id="x">a</p><style>#x{font:bold 12pt/2 Arial}</style>',
      '<p><b>a</b></p>',
    ],
    [
      'the more specific rule',
      '<style>div > p.c{font-weight:bold} .c{font-weight:400}</style><div><p class="c">a',
      '<p><b>a</b></p>',
    ],
    [
      'an important rule',
      '<style>p{font-style:italic !important}</style><p style="font-style:normal">a',
      '<p><i>a</i></p>',
    ],
    [
      'no rule for print',
      '<style>@media print{p{display:none}}</style><style media="print">p{display:none}</style><p>a',
      '<p>a</p>',
    ],
    [
      'the rule after a malformed one',
      '<style>p:unknown,p[{}]{display:none} p{;:;font-weight:bold}</style><p>a',
      '<p><b>a</b></p>',
    ],
  ])('reads %s', (_name, html, expectedHtml) => {
    expect(cleanHtml(html)).toBe(expectedHtml);
  });

  test("reads Deckle's own clipboard HTML as the same tree", () => {
    const property = fc.property(noteTreeArbitrary, (tree) => {
      const html = `<div style="white-space:pre-wrap">${serializeDisplayHtml(tree)}</div>`;
      expect(parseForeignHtml(html)).toEqual(tree);
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });
});

describe('words that are apart', () => {
  test.each([
    [
      'block spans',
      '<span style="display:block">Flat 4</span><span style="display:block">12 High Street</span>',
      'Flat 4\n12 High Street',
    ],
    ['a flex row', '<div style="display:flex"><div>4</div><span>12</span>kg</div>', '4 12 kg'],
    ['a flex column', '<p style="display:flex;flex-flow:column wrap"><b>4</b><b>12</b>', '4\n12'],
    [
      'a flex row of paragraphs',
      '<div style="display:flex"><div><p>a<p>b</div><div>c</div></div>',
      'a\nb\nc',
    ],
    [
      'a grid',
      '<dl style="display:grid;grid-template-columns:repeat(2, minmax(0, 1fr))"><dt>a<dd>1<dt>b<dd>2</dl>',
      'a 1\nb 2',
    ],
    [
      'badges',
      '(<span style="margin:0 .5em">new</span><span style="padding:2px 6px">sale</span>).',
      '(new sale).',
    ],
    ['a floated price', 'Tea 2<span style="float:right">50</span>', 'Tea 2 50'],
    ['buttons', '<button>Yes</button><button>No</button>', 'Yes No'],
    ['the sides of invisible text', '1<span style="visibility:hidden">0</span>2', '1 2'],
  ])('stay apart in %s', (_name, html, expectedText) => {
    expect(readText(html)).toBe(expectedText);
  });

  test.each([
    ['a drop cap', '<span style="float:left;margin-right:6px">W</span>ord'],
    [
      'inline blocks',
      '<div style="display:inline">Wo</div><div style="display:inline-block">rd</div>',
    ],
    ['padded code', '<code style="padding:.2em .4em">Wor</code>d'],
  ])('do not include %s', (_name, html) => {
    expect(readText(html)).toBe('Word');
  });
});

describe('a table', () => {
  test.each([
    ['empty first cells', buildTable(['a', 'b', 'c'], ['', '&nbsp;', '5']), 'a | b | c\n |  | 5'],
    [
      'a footer before the body',
      '<table><tfoot><tr><td>Sum<td>3</tfoot><tbody><tr><td>a<td>3</table>',
      'a | 3\nSum | 3',
    ],
    [
      'a grid for its layout',
      '<p style="display:grid;grid-template-columns:1fr 1fr"><b>a</b><b>b</b><i></i><i>2</i>',
      'a | b\n | 2',
    ],
    ['empty last cells', buildTable(['a', '', 'c'], ['1', '', '']), 'a |  | c\n1'],
    [
      'blocks in cells',
      buildTable(['<p>a</p>', '<div>b</div>'], ['<p>&nbsp;</p>', '<p>2<br></p>']),
      'a | b\n | 2',
    ],
    [
      'several lines in a cell',
      buildTable(['a', 'b'], ['1<br>2', '<ul><li>x<li>y</ul>']),
      'a | b\n1 2 | • x • y',
    ],
    [
      'merged cells',
      '<table><tr><td rowspan=2>a<td colspan=2>b<td>c<tr><td>1<td>2<td>3</table>',
      'a | b |  | c\n | 1 | 2 | 3',
    ],
    ['a hidden column', '<table><tr><td>a<td style="display:none">x<td>b</table>', 'a | b'],
    [
      'the display of a block, as on GitHub',
      '<table style="display:block"><thead><tr><th>a<th>b<tbody><tr><td><td>2</table>',
      'a | b\n | 2',
    ],
    [
      'ARIA roles',
      '<div role="row" style="display:flex"><div role="cell"></div><div role="cell">2</div></div>',
      ' | 2',
    ],
  ])('keeps its columns with %s', (_name, html, expectedText) => {
    expect(readText(html)).toBe(expectedText);
  });

  test('that lays out a mail keeps its paragraphs and its inner table', () => {
    const receipt = buildTable(['', 'Tea', '2'], ['', '', '7']);
    const html = buildTable(['', `<h1>Thanks</h1><p>Your order:</p>${receipt}`, '']);
    expect(readText(html)).toBe('Thanks\nYour order:\nTea | 2\n | 7');
  });
});

describe('a list keeps its markers', () => {
  test.each([
    ['a start', '<ol start="5"><li>a<li><p>b</ol>', '5. a\n6. b'],
    ['values', '<ol><li>a<li value="7">b<li>c</ol>', '1. a\n7. b\n8. c'],
    ['reversed order', '<ol reversed><li>a<li>b</ol>', '2. a\n1. b'],
    [
      'letters',
      '<ol type="a"><li>x<ol style="list-style:upper-roman" start="4"><li>y</ol><li>z</ol>',
      'a. x\n\tIV. y\nb. z',
    ],
    [
      'Word clauses after a paragraph',
      `${buildWordItem(1, '1.', 'a')}${buildWordItem(1, '2.', 'b')}<p>c</p>${buildWordItem(1, '3.', 'd')}${buildWordItem(1, '4.', 'e')}`,
      '1. a\n2. b\nc\n3. d\n4. e',
    ],
    ['Word letters', buildWordItem(2, '(a)', 'x') + buildWordItem(2, '(b)', 'y'), '(a) x\n(b) y'],
    [
      'Word sub-clauses',
      buildWordItem(1, '1.', 'x') + buildWordItem(2, '1.1', 'y'),
      '1. x\n   1.1 y',
    ],
    [
      'the counters of a Google Docs export',
      '<style>ol.l{list-style-type:none}ol.l.start{counter-reset:n 2}.l>li{counter-increment:n}.l>li:before{content:"" counter(n,lower-latin) ") "}</style><ol class="l start"><li>x</ol><p>y<ol class="l"><li>z</ol>',
      'c) x\ny\nd) z',
    ],
  ])('with %s', (_name, html, expectedText) => {
    expect(readText(html)).toBe(expectedText);
  });
});

describe('what a note cannot represent stays as text', () => {
  test.each([
    ['an exponent', '10<sup>6</sup> 10<sup>−3</sup>', '10⁶ 10⁻³'],
    ['a linked footnote', '1998<a href="https://example.com/#fn2"><sup>2</sup></a>', '1998²'],
    [
      'a link inside a footnote',
      '1998<sup><a href="https://example.com/#fn2">2</a></sup>',
      '1998²',
    ],
    [
      'a Wikipedia reference',
      '1998<sup><a href="https://example.com/A#cite_note-1">[1]</a></sup>',
      '1998[1]',
    ],
    ['a subscript from Google Docs', 'H<span style="vertical-align:sub">2</span>O', 'H₂O'],
    [
      'an exponent that Unicode lacks',
      '10<sup>1.5</sup> e<sup>x<sup>2</sup></sup>',
      '10^(1.5) e^(x²)',
    ],
    ['raised cents', '$19<span style="position:relative;top:-.75em">99</span>', '$19⁹⁹'],
    ['an ordinal', '21<sup>st</sup>', '21st'],
    ['a replaced price', '<del>100</del><ins>80</ins>', '~~100~~80'],
    ['struck words', '<s>on <b>Monday</b> </s>Friday', '~~on Monday~~ Friday'],
    ['struck lines', '<div style="text-decoration-line:line-through">a<br>b</div>', '~~a~~\n~~b~~'],
    ['checkboxes', '<input type="checkbox" checked> a<br><input type="checkbox">b', '☑ a\n☐ b'],
    [
      'a Google Docs checklist',
      '<ul><li role="checkbox" aria-checked="true" style="list-style-type:none"><img alt="checked"><p style="display:inline-block">a</ul>',
      '• ☑ a',
    ],
    [
      'a Notion task',
      '<ul><li><div class="checkbox checkbox-on"></div> <span>a</span></ul>',
      '• ☑ a',
    ],
    [
      'form fields',
      'Size<select><option>S<option selected>M</select><input value="2"><input type="password" value="x">',
      'Size M 2',
    ],
    ['a link', '<a href="https://example.com" onclick="run()">a</a>', 'a (https://example.com)'],
    [
      'a redirected link',
      '<a href="https://www.google.com/url?q=https://example.com/?a%3D1&amp;sa=D">a</a>',
      'a (https://example.com/?a=1)',
    ],
    ['a quotation', '<q>a</q>', '“a”'],
    ['an emoji picture', 'Yes <img alt="👍🏽" src="x">', 'Yes 👍🏽'],
    [
      'the symbol fonts of Word',
      '5 <span style="font-family:Symbol">m</span>g <font face="Wingdings">J</font>',
      '5 μg ☺',
    ],
    [
      'generated content',
      '<style>dt::after{content:": "}dt,dd{display:inline}i::before{content:"\\f00c"}</style><dt>a<dd><i></i>b',
      'a: b',
    ],
    [
      'MathML',
      '<math><mfrac><mn>1</mn><msup><mi>x</mi><mn>2</mn></msup></mfrac></math>',
      '(1)/(x²)',
    ],
    [
      'a Wikipedia formula',
      '<img class="mwe-math-fallback-image-inline" alt="{\\displaystyle x^{2}}">',
      '$x^{2}$',
    ],
    [
      'a KaTeX formula',
      '<span class="katex"><math><mi>x</mi><annotation encoding="application/x-tex">x^2</annotation></math><span aria-hidden="true">x2</span></span>',
      '$x^2$',
    ],
  ])('%s', (_name, html, expectedText) => {
    expect(readText(html)).toBe(expectedText);
  });
});

test.each([
  'hidden',
  'class="sr-only"',
  'style="display:none"',
  'style="font-size:0"',
  'style="position:absolute;opacity:0"',
  'style="position:absolute;clip:rect(1px, 1px, 1px, 1px)"',
  'style="position:absolute;clip-path:inset(50%)"',
  'style="position:absolute;left:-10000px"',
  'style="display:block;max-height:0;overflow:hidden"',
])('text is not doubled by a copy with %s', (attributes) => {
  expect(readText(`<span ${attributes}>$5</span><span aria-hidden="true">$5</span>`)).toBe('$5');
});

test('text that resets a zero font size is kept', () => {
  expect(readText('<div style="font-size:0"><p style="font-size:14px">a</div>')).toBe('a');
});

describe('parseForeignHtmlInSlices', () => {
  test('gives the same tree when tags, entities and CRLF cross chunk boundaries', async () => {
    const html = '<pre><b>a&amp;😀</b>\r\nbc</pre> '.repeat(5000);
    const note = await parseForeignHtmlInSlices(html, Infinity, new TimeSlicer());
    expect(note?.tree).toEqual(parseForeignHtml(html));
  });

  test('reads the title of the document and not that of an image', async () => {
    const html = '<svg><title>Logo</title></svg><title> A &amp;\n B </title>';
    const note = await parseForeignHtmlInSlices(html, Infinity, new TimeSlicer());
    expect(note?.title).toBe('A & B');
  });

  test('stops reading at the limit', async () => {
    const slicer = new TimeSlicer();
    const checkSlice = jest.spyOn(slicer, 'isSliceExpired');

    expect(await parseForeignHtmlInSlices('<p>a</p>'.repeat(1_200_000), 1000, slicer)).toBeNull();
    expect(checkSlice).toHaveBeenCalledTimes(1);
  });
});

test('deeply nested elements do not overflow the stack', () => {
  expect(cleanHtml(`${'<div><b>'.repeat(20_000)}a`)).toBe('<p><b>a</b></p>');
});
