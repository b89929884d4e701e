import type { TextRange } from '../../pdf/text/findTextRanges';
import { collapseWhitespace } from '../../utils/collapseWhitespace';

/** A match with the words around it, on one line. */
export interface Snippet {
  before: string;
  match: string;
  after: string;
}

const MAX_LENGTH_BEFORE = 32;
const MAX_LENGTH_AFTER = 80;
// The rest of a word that was cut, or in a script without spaces, of a surrogate pair.
const LEADING_FRAGMENT = /^\S*\s+|^[\udc00-\udfff]?/;
const TRAILING_FRAGMENT = /\s+\S*$|[\ud800-\udbff]?$/;

export function createSnippet(text: string, { start, end }: TextRange): Snippet {
  let before = text.slice(Math.max(0, start - MAX_LENGTH_BEFORE), start);
  let after = text.slice(end, end + MAX_LENGTH_AFTER);
  if (start > MAX_LENGTH_BEFORE) before = before.replace(LEADING_FRAGMENT, '…');
  if (end + MAX_LENGTH_AFTER < text.length) after = after.replace(TRAILING_FRAGMENT, '…');
  return {
    before: collapseWhitespace(before),
    match: collapseWhitespace(text.slice(start, end)),
    after: collapseWhitespace(after),
  };
}
