import { INVISIBLE_CHARACTERS } from './search/foldText';

export interface SearchQuery {
  text: string;
  matchCase: boolean;
}

/** UTF-16 offsets into one line. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface TextMatch extends TextSpan {
  lineIndex: number;
}

/** Keyboards substitute curly quotes and no-break spaces, so either form matches. */
function createCharacterPattern(character: string): string {
  return character
    .replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&')
    .replace(/\u00a0/g, ' ')
    .replace(/['‘’]/g, "['‘’]")
    .replace(/["“”]/g, '["“”]');
}

function createLiteralPattern(text: string): string {
  const characters = [...(text.replace(INVISIBLE_CHARACTERS, '') || text)];
  return characters.map(createCharacterPattern).join(`${INVISIBLE_CHARACTERS.source}*`);
}

/** Returns the non-overlapping occurrences of `query.text` in reading order. */
export function findMatches(lineTexts: readonly string[], query: SearchQuery): TextMatch[] {
  if (query.text === '') return [];
  const forms = new Set([query.text, query.text.normalize('NFC'), query.text.normalize('NFD')]);
  // The lookahead keeps a match from ending between a letter and its combining accent.
  const pattern = new RegExp(
    `(?:${[...forms].map(createLiteralPattern).join('|')})(?![\\u0300-\\u036f])`,
    query.matchCase ? 'gu' : 'giu',
  );
  return lineTexts.flatMap((text, lineIndex) =>
    Array.from(text.matchAll(pattern), (match) => ({
      lineIndex,
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
}
