import fc from 'fast-check';

import { exportHtml } from '../../../src/notes/export/exportHtml';
import { exportMarkdown } from '../../../src/notes/export/exportMarkdown';
import { parseNoteHtml } from '../../../src/notes/parseNote';
import { serializeNoteBody } from '../../../src/notes/serializeNote';
import { readNoteFile } from '../../../src/transfer/import/importFormats';
import { TimeSlicer } from '../../../src/utils/TimeSlicer';
import { createRunsArbitrary } from '../../support/noteArbitraries';
import { buildKeepJson } from '../../support/transferHelpers';

async function readNote(name: string, content: Buffer | string) {
  const bytes = Buffer.from(content);
  const file = { name, size: bytes.length, readBytes: async () => bytes };
  const { tree, ...fields } = await readNoteFile(file, new TimeSlicer());
  return { ...fields, ...serializeNoteBody(tree) };
}

describe.each([
  ['txt', 'Café  list\n\n\tend\n'],
  ['md', '---\npinned: true\n---\n# Café\n\n- a\n- b\n\n```\ncode\n```\n'],
  ['html', '<title>Café</title>\n<p>a\nb</p>\n<pre>\nc\nd</pre>\n'],
  ['json', '{\n"title": "Café",\n"textContent": "a\\nb"\n}\n'],
])('a %s file', (extension, text) => {
  const name = `Note.${extension}`;

  test.each([
    ['CRLF', name, text.replaceAll('\n', '\r\n')],
    ['CR', name, text.replaceAll('\n', '\r')],
    ['a byte order mark', name, `\ufeff${text}`],
    ['UTF-16LE', name, Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16BE', name, Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['no final newline', name, text.trimEnd()],
    ['blank lines around it', name, `\n\n${text}\n\n`],
    ['an upper-case extension', `Note.${extension.toUpperCase()}`, text],
  ])('reads the same with %s', async (_variant, variantName, variantText) => {
    expect(await readNote(variantName, variantText)).toEqual(await readNote(name, text));
  });

  test.each([
    ['Latin-1', Buffer.from(text, 'latin1')],
    ['UTF-16 without a byte order mark', Buffer.from(text.replace('é', 'e'), 'utf16le')],
  ])('is rejected in %s', async (_encoding, bytes) => {
    await expect(readNote(name, bytes)).rejects.toMatchObject({
      code: 'notUtf8',
      params: { name },
    });
  });
});

test.each([
  ['<meta http-equiv=Content-Type content="text/html; charset=windows-1252">', '\x80\xe9', '€é'],
  ['<meta charset="shift_jis">', '\x93\xfa', '日'],
])('HTML with %s is read in that encoding', async (metaTag, bytes, bodyText) => {
  const content = Buffer.from(metaTag + bytes, 'latin1');
  expect(await readNote('x.html', content)).toMatchObject({ bodyText });
});

test.each(['<title/>', '<script src="a.js"/>', '<style/>', '<textarea/>', '<iframe src="a"/>'])(
  'XHTML keeps the text after %s',
  async (tag) => {
    const xhtml = `<?xml version="1.0"?><html>${tag}<body><p>a<![CDATA[<b]]></p></body></html>`;
    expect(await readNote('x.xhtml', xhtml)).toMatchObject({ bodyText: 'a<b' });
  },
);

test.each([
  ['x.html', `<p>${'a'.repeat(800_000)}</p>`],
  ['x.md', 'a'.repeat(1_600_000)],
])('rejects %s with more text than a note holds', async (name, content) => {
  await expect(readNote(name, content)).rejects.toMatchObject({ code: 'textTooLong' });
});

test('rejects a file over the limit without reading it', async () => {
  const file = { name: 'a.txt', size: 2_000_000, readBytes: jest.fn() };
  await expect(readNoteFile(file, new TimeSlicer())).rejects.toMatchObject({
    code: 'fileTooLarge',
    params: { megabytes: 1.5 },
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['the file name', 'v1.2 plan.txt', '<b>a</b>', 'v1.2 plan', '<b>a</b>'],
  ['the file name, without repeating it', 'Plan.txt', 'Plan\n\na', 'Plan', 'a'],
  ['a decomposed file name', 'Cafe\u0301.txt', 'Cafe\u0301\na', 'Café', 'a'],
  ['a first heading', 'x.md', '# *Plan* &amp; more\n\na', 'Plan & more', 'a'],
  ['front matter', 'x.md', '---\ntitle: "A: \\"b\\""\n---\n# Other', 'A: "b"', 'Other'],
  ['the title element', 'x.htm', '<title>Plan</title><h1>Plan</h1><p>a', 'Plan', 'a'],
])('takes the title from %s', async (_source, name, content, title, bodyText) => {
  expect(await readNote(name, content)).toMatchObject({ title, bodyText });
});

describe("Deckle's own exports", () => {
  const bodyHtml =
    '<p>  a*b <b>Note:</b>c</p><p>1986. <i>d</i></p><p></p><p>e</p><ol><li>f  g<ul><li>h</li></ul></li></ol><hr><p>i</p>';
  const noteDocument = { title: 'A <plan>', tree: parseNoteHtml(bodyHtml) };

  test.each([
    ['x.md', exportMarkdown(noteDocument)],
    ['x.html', exportHtml([noteDocument], { pageTitle: noteDocument.title, fontSize: 16 })],
  ])('%s imports as the same note', async (name, content) => {
    expect(await readNote(name, content)).toMatchObject({ title: noteDocument.title, bodyHtml });
  });

  test('any line exported as Markdown imports with the same text', async () => {
    const addresses = [
      'https://example.org/~kim/list_(old)',
      'www.example.org/a_b_',
      'a_@example.org',
    ];
    const runsArbitrary = createRunsArbitrary([...'$$\\\\**_~`[]()<>!: a12', ...addresses]);
    const property = fc.asyncProperty(runsArbitrary, async (runs) => {
      const markdown = exportMarkdown({
        title: 'T',
        tree: [{ type: 'paragraph', alignment: null, runs }],
      });
      const { bodyText } = await readNote('x.md', markdown);
      const text = runs.map((run) => run.text).join('');
      expect(bodyText.match(/\S+/g)).toEqual(text.match(/\S+/g));
    });
    await fc.assert(property, { seed: 3, numRuns: 500 });
  });
});

describe('an HTML link', () => {
  test.each([
    [
      'in a sentence',
      'a <a href="https://example.com/?b&amp;c">d</a>.',
      'a d (https://example.com/?b&c).',
    ],
    ['whose label ends with a space', '<a href=" b.html ">a </a>c', 'a (b.html) c'],
    ['around an image', '<table><tr><td>a<td><a href="b.html"><img></a><td>c', 'a | (b.html) | c'],
    ['around a block', '<a href="b.html"><p>a</p></a><p>c</p>', 'a\n(b.html)\nc'],
    ['that is never closed', '<a href="b.html">a', 'a (b.html)'],
  ])('%s keeps its address', async (_name, html, bodyText) => {
    expect(await readNote('x.html', html)).toMatchObject({ bodyText });
  });

  test.each([
    ['https://example.com/', 'example.com'],
    ['mailto:a@example.com', 'a@example.com'],
    ['#top', 'Top'],
    ['javascript:run()', 'Run'],
    ['data:image/png;base64,AAAA', 'Picture'],
    ['', 'Anchor'],
  ])('to "%s" with the label %s keeps only its label', async (address, label) => {
    const html = `<a href="${address}">${label}</a>`;
    expect(await readNote('x.html', html)).toMatchObject({ bodyText: label });
  });
});

describe('Markdown', () => {
  test.each([
    ['lines and paragraphs', 'a\nb\n\nc', 'a\nb\n\nc'],
    ['the state of tasks', '- [x] a\n- [ ] b', '☑ a\n☐ b'],
    ['the state of tasks in a loose list', '- [x] a\n\n- [ ] b', '☑ a\n☐ b'],
    [
      'the address of a link',
      '[a](https://example.com/?b&c) www.example.com',
      'a (https://example.com/?b&c) www.example.com',
    ],
    ['an address with quotes and accents', '[a](<café "b".md>)', 'a (café "b".md)'],
    ['the address of an HTML link', '<a href="b.html">a</a> c', 'a (b.html) c'],
    ['the description of an image', '![A cat](cat.png)', 'A cat'],
    ['strikethrough marks', '~~a~~ ~b~', '~~a~~ ~b~'],
    ['numbers that do not start at 1', '1986. a\n1987. b', '1986. a\n1987. b'],
    ['angle brackets that are not HTML', 'List<String> <u>a</u>', 'List<String> a'],
    ['the text after an unclosed script tag', 'a <script> b\n\nc <d e', 'a <script> b\n\nc <d e'],
    ['the indentation of code', '```\nif a:\n  <b>\n```', 'if a:\n  <b>'],
    ['the cells of a table', '| a | b |\n|---|---|\n| c | d |', 'a | b\nc | d'],
    [
      'the numbers of dates',
      '24. Dezember\n31. Dezember\n6. Januar',
      '24. Dezember\n31. Dezember\n6. Januar',
    ],
    ['the columns of a table', '| a | b |\n|-|-|\n| | 2 |', 'a | b\n | 2'],
    ['an exponent', '10<sup>6</sup>', '10⁶'],
    ['a formula inside emphasis', '*see $a*b$ here*', 'see $a*b$ here'],
    ['emphasis between prices', '$3 and **more** $12', '$3 and more $12'],
    ['a placeholder inside HTML', '<details>\nrun <source>\n</details>', 'run <source>'],
    [
      'the words around a large picture',
      `a ![](data:image/png;base64,${'A'.repeat(1_600_000)})b`,
      'a b',
    ],
    [
      'the words of a Google Docs export',
      `a ![][image1]b\n\n[image1]: <data:image/png;base64,${'A'.repeat(1_600_000)}>`,
      'a b',
    ],
    ['a comment in front matter', '---\ntitle: Plan #1\n---\nb', '#1\nb'],
    ['invalid front matter', '---\ntitle: A: b\npinned: true\n---\nc', 'title: A: b\nc'],
    ['a footnote', 'a[^1]\n\n[^1]: Source', 'a[^1]\n\n[^1]: Source'],
    [
      'front matter that sets no field',
      '---\ntags: [a]\ndate: 01/02/2024\n---\nb',
      'tags: [a]\ndate: 01/02/2024\nb',
    ],
  ])('keeps %s', async (_name, markdown, bodyText) => {
    expect(await readNote('x.md', markdown)).toMatchObject({ bodyText });
  });

  test.each([
    '1. Mai\n1. Juni',
    '01. Mai\n02. Juni',
    '$a*b*c$ and $\\{1, 2\\}$',
    '$$a_1 * b_1 * c$$',
    '$$\na \\\\\n- b\n$$',
    '\\(a*b*c\\)',
    '2*3*4 and 2**10 or 3**4',
    'git checkout <source> at <time>',
    '<address> is *\n<title>',
    'C:\\Users\\_kim\\*.txt and \\\\server\\share',
    '__init__.py',
    '<?php echo 1 ?>',
    '[Phone]: 555-1234',
    'a\n[Phone]: 555-1234\n[Fax]: 555-9',
    '| a |\n|-|\n| 1 | 2 |',
  ])('reads %j as typed', async (markdown) => {
    expect(await readNote('x.md', markdown)).toMatchObject({ bodyText: markdown });
  });

  test('reads folded text and an offset without a colon in front matter', async () => {
    const markdown = '---\ntitle: >-\n  A long\n  plan\ndate: 2019-08-01 10:00:00 +0200\n---\na';
    expect(await readNote('x.md', markdown)).toMatchObject({
      title: 'A long plan',
      createdAt: '2019-08-01T08:00:00.000Z',
      bodyText: 'a',
    });
  });

  test.each(['## a', '- a', '1. a'])(
    'reads "%s" the same with a no-break space',
    async (markdown) => {
      const expected = await readNote('x.md', markdown);

      expect(await readNote('x.md', markdown.replace(' ', '\u00a0'))).toEqual(expected);
    },
  );

  test('rejects nesting that overflows the parser', async () => {
    await expect(readNote('x.md', '>'.repeat(20_000))).rejects.toMatchObject({
      code: 'nestingTooDeep',
    });
  });

  test('takes the pin, colour and dates from front matter', async () => {
    const markdown =
      '---\npinned: true\ncolor: Teal\ncreated: 2021-05-01 16:40:00Z\nupdated: 2022-01-01T00:30+01:00\n---\na';
    expect(await readNote('x.md', markdown)).toMatchObject({
      pinned: true,
      colorIndex: 4,
      createdAt: '2021-05-01T16:40:00.000Z',
      updatedAt: '2021-12-31T23:30:00.000Z',
      bodyText: 'a',
    });
  });
});

describe('Markdown that is long enough to be lexed in parts', () => {
  const COUNT = 3000;

  test.each([
    ['lines', '*a* b  \n'.repeat(COUNT).trimEnd(), '<p><i>a</i> b</p>'.repeat(COUNT)],
    ['paragraphs', `${'a b\n\n'.repeat(COUNT)}c`, `${'<p>a b</p><p></p>'.repeat(COUNT)}<p>c</p>`],
    [
      'a numbered list',
      Array.from({ length: COUNT }, (_, index) => `${index + 1}. a\n\n`).join(''),
      `<ol>${'<li>a</li>'.repeat(COUNT)}</ol>`,
    ],
    [
      'a nested list',
      '- a\n  - b\n'.repeat(COUNT),
      `<ul>${'<li>a<ul><li>b</li></ul></li>'.repeat(COUNT)}</ul>`,
    ],
    [
      'a code block',
      `~~~\n${'*a*\n\n'.repeat(COUNT)}b\n~~~`,
      `${'<p>*a*</p><p></p>'.repeat(COUNT)}<p>b</p>`,
    ],
    ['a comment', `<!--\n${'a b\n\n'.repeat(COUNT)}-->\nc`, '<p>c</p>'],
  ])('reads %s across the parts', async (_name, markdown, bodyHtml) => {
    expect(await readNote('x.md', markdown)).toMatchObject({ bodyHtml });
  });

  test('resolves a link that a later part defines', async () => {
    const { bodyText } = await readNote('x.md', `[a][1]\n\n${'b c\n\n'.repeat(COUNT)}[1]: d.html`);

    expect(bodyText.split('\n')[0]).toBe('a (d.html)');
  });
});

describe('Google Keep', () => {
  test.each([
    ['plain text as text', { textContent: '*a* <b>' }, '<p>*a* &lt;b&gt;</p>'],
    [
      'formatting',
      { textContent: 'a b', textContentHtml: '<p><span style="font-weight:700;">a</span> b</p>' },
      '<p><b>a</b> b</p>',
    ],
    ['the plain text where the HTML differs', { textContentHtml: '<p>Stale</p>' }, '<p>Body</p>'],
    [
      'a checklist',
      {
        textContent: undefined,
        listContent: [{ text: 'a', isChecked: true }, { text: 'b' }, { text: '' }],
      },
      '<ul><li>☑ a</li><li>☐ b</li></ul>',
    ],
    [
      'a saved link',
      { annotations: [{ url: 'https://example.com' }] },
      '<p>Body</p><p>https://example.com</p>',
    ],
    ['further labels', { labels: [{ name: 'A' }, { name: 'B' }] }, '<p>Body</p><p>#B</p>'],
  ])('keeps %s', async (_name, fields, bodyHtml) => {
    expect(await readNote('x.json', buildKeepJson(fields))).toMatchObject({ bodyHtml });
  });

  test.each(['{"title":"A photo"}', '[]', '{"textContent":'])('rejects %s', async (json) => {
    await expect(readNote('x.json', json)).rejects.toMatchObject({ code: 'notKeepNote' });
  });
});
