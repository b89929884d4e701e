// marked copies the rest of its input after each token. Hermes does not share a substring's
// characters, so there that takes quadratic time, and a long file has to be lexed in parts.
import { Lexer, type Links, type MarkedOptions, type Token, type Tokens } from 'marked';

import type { TimeSlicer } from '../../../utils/TimeSlicer';

interface SplitMarkdown {
  parts: string[];
  /** The link definitions of all parts. */
  links: Links;
}

const MIN_PART_LENGTH = 4096;
const BREAK_BEFORE_BLOCK = /\n\n(?=\S)/;
// Not after a backslash, nor before a line whose meaning depends on the previous one: indentation,
// a table's delimiter row, a heading's underline or a link definition.
const BREAK_BEFORE_LINE = /[^\\]\n(?=[^\s|:=-]|- )(?!\[.*\]:)/;
// A part that ends with one of these may have cut it short.
const INDIVISIBLE_TOKEN_TYPES = new Set(['blockquote', 'code', 'html', 'table']);
// At the end of a part, the spaces of a hard line break would be kept as text.
const FINAL_HARD_BREAK = /(\S) {2,}\n$/;
const LIST_MARKER = /[-+*.)]/;

function isContent({ type }: Token): boolean {
  return type !== 'space';
}

/** Returns the start of a line that is at least `minLength` after `start`, or the end. */
function findPartEnd(markdown: string, start: number, minLength: number): number {
  const searchStart = start + minLength;
  if (searchStart + minLength >= markdown.length) return markdown.length;
  const searchText = markdown.slice(searchStart, searchStart + minLength);
  const match = BREAK_BEFORE_BLOCK.exec(searchText) ?? BREAK_BEFORE_LINE.exec(searchText);
  if (!match) return findPartEnd(markdown, start, 2 * minLength);
  return searchStart + match.index + match[0].length;
}

async function splitMarkdown(
  markdown: string,
  options: MarkedOptions,
  slicer: TimeSlicer,
): Promise<SplitMarkdown> {
  const lexer = new Lexer(options);
  const parts: string[] = [];
  let start = 0;
  let minLength = MIN_PART_LENGTH;
  while (start < markdown.length) {
    const end = findPartEnd(markdown, start, minLength);
    const part = markdown.slice(start, end);
    const lastType = lexer.blockTokens(part).findLast(isContent)?.type ?? '';
    if (end < markdown.length && INDIVISIBLE_TOKEN_TYPES.has(lastType)) {
      minLength = Math.ceil(1.5 * part.length);
    } else {
      parts.push(end < markdown.length ? part.replace(FINAL_HARD_BREAK, '$1\n') : part);
      start = end;
      minLength = MIN_PART_LENGTH;
    }
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return { parts, links: lexer.tokens.links };
}

function isList(token: Token | undefined): token is Tokens.List {
  return token?.type === 'list';
}

function getListMarker({ raw }: Tokens.List): string | undefined {
  return LIST_MARKER.exec(raw)?.[0];
}

/** Appends `partTokens` to `tokens`, and rejoins a list that continues from one to the other. */
function appendPart(tokens: Token[], partTokens: Token[]): void {
  const lastIndex = tokens.findLastIndex(isContent);
  const lastToken = tokens[lastIndex];
  const [firstToken] = partTokens;
  if (
    isList(lastToken) &&
    isList(firstToken) &&
    getListMarker(lastToken) === getListMarker(firstToken)
  ) {
    firstToken.items = lastToken.items.concat(firstToken.items);
    firstToken.start = lastToken.start;
    tokens.length = lastIndex;
  }
  for (const token of partTokens) tokens.push(token);
}

/** Returns the top-level tokens of `markdown`, which has LF line ends, without blocking the UI. */
export async function lexMarkdownInSlices(
  markdown: string,
  options: MarkedOptions,
  slicer: TimeSlicer,
): Promise<Token[]> {
  const isOnePart = findPartEnd(markdown, 0, MIN_PART_LENGTH) === markdown.length;
  if (isOnePart) return Lexer.lex(markdown, options);
  const { parts, links } = await splitMarkdown(markdown, options, slicer);
  const tokens: Token[] = [];
  for (const part of parts) {
    const lexer = new Lexer(options);
    lexer.tokens.links = links;
    appendPart(tokens, lexer.lex(part));
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return tokens;
}
