import { INLINE_FORMULA } from '../markdownSyntax';
import type { Marks, TextRun } from '../noteTree';

/** Renders as nothing. It separates syntax that CommonMark would otherwise join or ignore. */
export const MARKDOWN_SEPARATOR = '<!-- -->';

// `~` and `|` are syntax in GitHub's dialect. An underscore between letters is never emphasis.
const INLINE_SYNTAX = /[\\`*[\]<~|]|&(?=#?\w+;)|_(?![a-z\d])|_(?<![a-z\d]_)/gi;
const BLOCK_SYNTAX = /^(?:[>=]|#(?=#*(?:\s|$))|[-+](?=[\s-]|$)|:(?=-))/;
const ORDERED_MARKER = /^(\d+)(?=[.)](?:\s|$))/;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
const BOUNDARY_CHARACTER = /[\s\p{P}]/u;
// GitHub links such an address up to the next space, backslashes included, less final punctuation.
const WEB_ADDRESS =
  /(?:https?:\/\/|www\.)(?:\([^\s<>\\`()]*\)|[^\s<>\\`()])*(?:\([^\s<>\\`()]*\)|[^\s<>\\`().,:;!?*_~'"\]])/gi;
const ESCAPE_OR_DOLLAR_SIGN = /\\.|<https?:[^>]*>|(\$)/gi;

interface Span {
  text: string;
  delimiter: string;
}

function getDelimiter({ bold, italic }: Marks): string {
  return (bold ? '**' : '') + (italic ? '*' : '');
}

function appendSpan(spans: Span[], text: string, delimiter: string): void {
  if (text === '') return;
  const lastSpan = spans[spans.length - 1];
  if (lastSpan?.delimiter === delimiter) lastSpan.text += text;
  else spans.push({ text, delimiter });
}

/** Emphasis cannot start or end with whitespace, so that moves into the plain spans around it. */
function splitIntoSpans(runs: TextRun[]): Span[] {
  const untrimmedSpans: Span[] = [];
  for (const run of runs) appendSpan(untrimmedSpans, run.text, getDelimiter(run.marks));
  const spans: Span[] = [];
  for (const { text, delimiter } of untrimmedSpans) {
    const content = text.trim();
    const contentStart = text.length - text.trimStart().length;
    appendSpan(spans, text.slice(0, contentStart), '');
    appendSpan(spans, content, delimiter);
    appendSpan(spans, text.slice(contentStart + content.length), '');
  }
  return spans;
}

/** CommonMark joins adjacent delimiters, and ignores one between punctuation and a word. */
function needsSeparator(left: Span, right: Span): boolean {
  if (left.delimiter && right.delimiter) return true;
  const leftCharacter = left.text.slice(-1);
  const rightCharacter = right.text.charAt(0);
  const innerCharacter = left.delimiter ? leftCharacter : rightCharacter;
  const outerCharacter = left.delimiter ? rightCharacter : leftCharacter;
  // Import reads asterisks between digits as multiplication.
  if (/\d\d/.test(leftCharacter + rightCharacter)) return true;
  return !BOUNDARY_CHARACTER.test(outerCharacter) && !WORD_CHARACTER.test(innerCharacter);
}

function escapeText(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&');
}

/** An explicit link needs no escapes in its address, and does not run on into what follows it. */
function formatAddress(address: string): string {
  if (!/^www/i.test(address)) return `<${address}>`;
  return `[${escapeText(address)}](<http://${address}>)`;
}

function formatText(text: string): string {
  let source = '';
  let offset = 0;
  for (const { 0: address, index } of text.matchAll(WEB_ADDRESS)) {
    source += escapeText(text.slice(offset, index)).replace(/!$/, '\\!') + formatAddress(address);
    offset = index + address.length;
  }
  return source + escapeText(text.slice(offset));
}

/** Between dollar signs, import and GitHub would read escapes and emphasis as part of a formula. */
function escapeDollarSigns(line: string): string {
  const hasFormula = line.includes('$$') || (INLINE_FORMULA.test(line) && /[\\*<]/.test(line));
  if (!hasFormula) return line;
  return line.replace(ESCAPE_OR_DOLLAR_SIGN, (match, dollarSign) => (dollarSign ? '\\$' : match));
}

/** Returns one line of Markdown that is parsed as inline content only. */
export function formatMarkdownLine(runs: TextRun[]): string {
  const spans = splitIntoSpans(runs).map((span) => ({ ...span, text: formatText(span.text) }));
  const parts = spans.map((span, index) => {
    const previousSpan = spans[index - 1];
    const separator = previousSpan && needsSeparator(previousSpan, span) ? MARKDOWN_SEPARATOR : '';
    return separator + span.delimiter + span.text + span.delimiter;
  });
  const line = escapeDollarSigns(parts.join('').trimEnd());
  // Literal indentation would be dropped or start a code block.
  if (/^\s/.test(line)) return `&#${line.charCodeAt(0)};${line.slice(1)}`;
  return line.replace(BLOCK_SYNTAX, '\\$&').replace(ORDERED_MARKER, '$1\\');
}
