// Where CommonMark would drop or change characters that the author meant as text, they stay.
import {
  Marked,
  type RendererObject,
  type TokenizerAndRendererExtension,
  type TokenizerObject,
  type Tokens,
} from 'marked';

import { escapeHtmlText } from '../../../notes/html/escapeHtmlText';
import { INLINE_FORMULA } from '../../../notes/markdownSyntax';
import type { MarkdownOutline } from './MarkdownOutline';

const BLOCK_FORMULA = /^(?:\$\$ *\n[^$]*?\n\$\$|\\\[\n[^]*?\n\\\]) *(?=\n|$)/;
const FORMULA = new RegExp(
  [/\$\$(?!\s*\$)[^$`]+\$\$/, /\\\((?=[^)\n]*?(?:\\\w|[_^*=])).+?\\\)/, INLINE_FORMULA]
    .map(({ source }) => source)
    .join('|'),
  'u',
);
const LEADING_FORMULA = new RegExp(`^(?:${FORMULA.source})`, 'u');
const ESCAPE_OR_FORMULA = new RegExp(`(\\\\[\\\\$])|${FORMULA.source}`, 'gu');
// As in 2*3*4 and 2**10.
const ARITHMETIC_OPERATOR = /(?<=\d)\*+(?=\d)/g;
const PATH_AFTER_DRIVE = /^\\[a-z\d]\S*/i;
// As in \\server\share and __init__.py.
const NETWORK_PATH_OR_PYTHON_NAME = /^(?:\\\\[a-z\d.-]+\\[a-z\d]\S*|__[a-z]+__(?=\.\w|\())/i;
const ANY_TAG = /<\/?[a-z][^<>]*>/gi;
const DEFINITION_LABEL = /^ *\[([^^\]][^\]]*)\]/;

function formatAsTyped(text: string): string {
  return `<span style="white-space:pre-wrap">${escapeHtmlText(text)}</span>`;
}

/** Returns the operator, path, identifier or formula that `source` starts with. */
function findLiteral(source: string, previousCharacter: string): string | undefined {
  if (/\d/.test(previousCharacter)) return /^\*+(?=\d)/.exec(source)?.[0];
  const drivePath = previousCharacter === ':' ? PATH_AFTER_DRIVE.exec(source) : null;
  return (drivePath ??
    NETWORK_PATH_OR_PYTHON_NAME.exec(source) ??
    LEADING_FORMULA.exec(source))?.[0];
}

const BLOCK_FORMULA_EXTENSION: TokenizerAndRendererExtension = {
  name: 'blockFormula',
  level: 'block',
  tokenizer(source) {
    const raw = BLOCK_FORMULA.exec(source)?.[0];
    return raw === undefined ? undefined : { type: 'blockFormula', raw };
  },
  renderer: ({ raw }) => `<div>${formatAsTyped(raw)}</div>`,
};

const LITERAL_EXTENSION: TokenizerAndRendererExtension = {
  name: 'literal',
  level: 'inline',
  start: (source) => source.indexOf('$'),
  tokenizer(source, tokens) {
    const previousCharacter = tokens.at(-1)?.raw.slice(-1) ?? '';
    const raw = findLiteral(source, previousCharacter);
    return raw === undefined ? undefined : { type: 'literal', raw };
  },
  renderer: ({ raw }) => formatAsTyped(raw),
};

/** Keeps emphasis that starts before literal text from ending inside it. */
function maskLiterals(source: string): string {
  const maskText = (text: string): string => text.replace(/[*_~]/g, 'a');
  return source
    .replace(ARITHMETIC_OPERATOR, maskText)
    .replace(ESCAPE_OR_FORMULA, (match, escape) => (escape ? match : maskText(match)));
}

function countCells(row: string): number {
  const content = row.replace(/\\./g, '').trim();
  return content.replace(/^\||\|$/g, '').split('|').length;
}

function getTypedNumber({ raw }: Tokens.ListItem): string {
  return /\d+[.)]/.exec(raw)?.[0] ?? '';
}

// In the overrides below, returning false selects marked's own rule.

function createRenderer(outline: MarkdownOutline): RendererObject {
  return {
    del({ raw, tokens }) {
      // A single tilde also means "about".
      return raw.startsWith('~~') ? false : `~${this.parser.parseInline(tokens)}~`;
    },
    html: ({ text }) =>
      text.replace(ANY_TAG, (tag) => (outline.startsWithMarkup(tag) ? tag : escapeHtmlText(tag))),
    image({ tokens }) {
      return this.parser.parseInline(tokens);
    },
    link({ raw, href, text, tokens }) {
      if (!raw.startsWith('[')) return escapeHtmlText(text);
      // marked's own renderer would percent-encode the address.
      const address = escapeHtmlText(href).replaceAll('"', '&quot;');
      return `<a href="${address}">${this.parser.parseInline(tokens)}</a>`;
    },
    list({ ordered, items }) {
      if (!ordered) return false;
      const content = items.map((item) => {
        const value = Number.parseInt(getTypedNumber(item), 10);
        const style = /^0\d/.test(getTypedNumber(item)) ? 'decimal-leading-zero' : 'decimal';
        const attributes = `value="${value}" style="list-style-type:${style}"`;
        return `<li ${attributes}>${this.parser.parse(item.tokens)}</li>`;
      });
      return `<ol>${content.join('')}</ol>`;
    },
    table({ raw, header }) {
      // GitHub's dialect drops the cells beyond those of the header.
      const hasExtraCells = raw.split('\n').some((row) => countCells(row) > header.length);
      return hasExtraCells && `<div>${formatAsTyped(raw.trimEnd())}</div>`;
    },
  };
}

function createTokenizer(outline: MarkdownOutline): TokenizerObject {
  const acceptMarkup = (source: string): false | undefined =>
    outline.startsWithMarkup(source) ? false : undefined;
  return {
    // A footnote, `[^1]: …`, is never a definition.
    def(source) {
      const label = DEFINITION_LABEL.exec(source)?.[1];
      return label !== undefined && outline.isReferenced(label) ? false : undefined;
    },
    html: acceptMarkup,
    tag: acceptMarkup,
  };
}

export function createMarkdownProcessor(outline: MarkdownOutline): Marked {
  return new Marked({
    // A line of the file stays a line of the note, as in other note apps.
    breaks: true,
    extensions: [BLOCK_FORMULA_EXTENSION, LITERAL_EXTENSION],
    hooks: { emStrongMask: maskLiterals },
    renderer: createRenderer(outline),
    tokenizer: createTokenizer(outline),
  });
}
