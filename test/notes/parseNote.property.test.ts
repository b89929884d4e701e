import fc from 'fast-check';

import { parseForeignHtml } from '../../src/notes/foreign/parseForeignHtml';
import { escapeHtmlText } from '../../src/notes/html/escapeHtmlText';
import { parseNoteHtml } from '../../src/notes/parseNote';
import { serializeDisplayHtml, serializeNoteBody } from '../../src/notes/serializeNote';
import { noteTextArbitrary, noteTreeArbitrary } from '../support/noteArbitraries';

const RUN_OPTIONS = { seed: 3, numRuns: 500 };
const TAG_NAMES = 'p div b strong i em u span font h1 h4 ul ol li br hr a table tr td pre img o:p';
const ATTRIBUTES = [
  '',
  ' size="5"',
  ' class="size-small other"',
  ' style="text-align:right;font-weight:700"',
  ' style="white-space:pre-wrap"',
  ' style="mso-list:l0 level2 lfo1"',
  ' src="x" href="#x" onerror="run()"',
];
const INVISIBLE_HTML = ['<script>run()</script>', '<style>p{}</style>', '<!-- comment -->', '\n'];
const ALLOWED_TAG =
  /<\/?(b|i|u|p|ul|ol|li)>|<hr>|<\/span>|<span class="size-(small|large|heading)">|<p style="text-align:(left|center|right|justify)">/g;

const tagNameArbitrary = fc.constantFrom(...TAG_NAMES.split(' '));

/** Unbalanced markup, with the text that a browser would show for it. */
const tagSoupArbitrary = fc
  .array(
    fc.oneof(
      noteTextArbitrary.map((text) => ({ html: escapeHtmlText(text), text })),
      fc
        .tuple(tagNameArbitrary, fc.constantFrom(...ATTRIBUTES))
        .map(([name, attributes]) => ({ html: `<${name}${attributes}>`, text: '' })),
      tagNameArbitrary.map((name) => ({ html: `</${name}>`, text: '' })),
      fc.constantFrom(...INVISIBLE_HTML).map((html) => ({ html, text: '' })),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map((tokens) => ({
    html: tokens.map((token) => token.html).join(''),
    text: tokens.map((token) => token.text).join(''),
  }));

describe.each([
  ['parseNoteHtml', parseNoteHtml],
  ['parseForeignHtml', parseForeignHtml],
])('cleaning with %s', (_name, parseHtml) => {
  test('is idempotent', () => {
    const property = fc.property(tagSoupArbitrary, ({ html }) => {
      const body = serializeNoteBody(parseHtml(html));
      expect(serializeNoteBody(parseNoteHtml(body.bodyHtml))).toEqual(body);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('emits only the allowed tags and attributes', () => {
    const property = fc.property(tagSoupArbitrary, ({ html }) => {
      const { bodyHtml } = serializeNoteBody(parseHtml(html));
      expect(bodyHtml.replace(ALLOWED_TAG, '')).not.toMatch(/[<>]/);
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('keeps all visible text in order', () => {
    const property = fc.property(tagSoupArbitrary, ({ html, text }) => {
      const { bodyText } = serializeNoteBody(parseHtml(html));
      // A bar separates the cells of a row.
      expect(bodyText.replace(/[\s|]/g, '')).toBe(text.replace(/[\s|]/g, ''));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});

test('stored HTML parses back to the same tree', () => {
  const property = fc.property(noteTreeArbitrary, (tree) => {
    expect(parseNoteHtml(serializeNoteBody(tree).bodyHtml)).toEqual(tree);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('display HTML parses back to the same tree', () => {
  const property = fc.property(noteTreeArbitrary, (tree) => {
    expect(parseNoteHtml(serializeDisplayHtml(tree))).toEqual(tree);
  });
  fc.assert(property, RUN_OPTIONS);
});
