import { diffArrays } from 'diff';

interface DiffSegment {
  kind: 'unchanged' | 'added' | 'removed';
  text: string;
}

/** A run of changed lines, with a few unchanged words around each change. */
export type DiffPassage = DiffSegment[];

interface TokenGroup {
  kind: DiffSegment['kind'];
  tokens: string[];
}

// The search is quadratic in this. Past it, the old text counts as replaced by the new.
const MAX_EDIT_LENGTH = 200;
const CONTEXT_TOKEN_COUNT = 12;
// One character of a script that is written without spaces, or a word, or whitespace.
const TOKEN = /[\u3000-\u9fff]|[^\s\u3000-\u9fff]+|\s+/g;

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const index = first.findIndex((token, tokenIndex) => token !== second[tokenIndex]);
  return index === -1 ? first.length : index;
}

function diffTokens(oldTokens: string[], newTokens: string[]): TokenGroup[] {
  const changes = diffArrays(oldTokens, newTokens, { maxEditLength: MAX_EDIT_LENGTH });
  if (changes) {
    return changes.map(({ added, removed, value }) => ({
      kind: added ? 'added' : removed ? 'removed' : 'unchanged',
      tokens: value,
    }));
  }
  const start = countCommonPrefix(oldTokens, newTokens);
  const suffixLength = countCommonPrefix(
    oldTokens.slice(start).reverse(),
    newTokens.slice(start).reverse(),
  );
  return [
    { kind: 'unchanged', tokens: oldTokens.slice(0, start) },
    { kind: 'removed', tokens: oldTokens.slice(start, oldTokens.length - suffixLength) },
    { kind: 'added', tokens: newTokens.slice(start, newTokens.length - suffixLength) },
    { kind: 'unchanged', tokens: oldTokens.slice(oldTokens.length - suffixLength) },
  ];
}

interface Replacement {
  /** The unchanged tokens before it. */
  context: string[];
  removed: string[];
  added: string[];
}

/** Changes that only whitespace separates are joined. The last result may be context alone. */
function listReplacements(oldTokens: string[], newTokens: string[]): Replacement[] {
  let current: Replacement = { context: [], removed: [], added: [] };
  const replacements = [current];
  for (const { kind, tokens } of diffTokens(oldTokens, newTokens)) {
    if (kind === 'unchanged' && tokens.some((token) => token.trim() !== '')) {
      current = { context: tokens, removed: [], added: [] };
      replacements.push(current);
      continue;
    }
    if (kind !== 'added') current.removed = current.removed.concat(tokens);
    if (kind !== 'removed') current.added = current.added.concat(tokens);
  }
  return replacements;
}

function abbreviateContext(tokens: string[]): string {
  if (tokens.length <= 3 * CONTEXT_TOKEN_COUNT) return tokens.join('');
  const head = tokens.slice(0, CONTEXT_TOKEN_COUNT).join('').trimEnd();
  return `${head} … ${tokens.slice(-CONTEXT_TOKEN_COUNT).join('').trimStart()}`;
}

function splitWords(lines: string[]): string[] {
  return lines.join('\n').trim().match(TOKEN) ?? [];
}

function diffWords({ removed: oldLines, added: newLines }: Replacement): DiffPassage {
  return listReplacements(splitWords(oldLines), splitWords(newLines))
    .flatMap(({ context, removed, added }): DiffSegment[] => [
      { kind: 'unchanged', text: abbreviateContext(context) },
      { kind: 'removed', text: removed.join('') },
      { kind: 'added', text: added.join('') },
    ])
    .filter(({ text }) => text !== '');
}

/** Returns the passages that differ, in reading order. Lines are compared first, then words. */
export function diffTexts(oldText: string, newText: string): DiffPassage[] {
  return listReplacements(oldText.split('\n'), newText.split('\n'))
    .map(diffWords)
    .filter((passage) => passage.some(({ kind }) => kind !== 'unchanged'));
}
