import { countUtf8Bytes } from './countUtf8Bytes';

/** In code points, with the duplicate suffix and the extension. */
const MAX_FILE_NAME_LENGTH = 80;
const MAX_FILE_NAME_BYTES = 255;
const LONGEST_ENDING = ' (99).html';
const DEFAULT_BASE_NAME = 'Untitled';

const LINE_BREAKS_AND_TABS = /[\t-\r\u0085\u2028\u2029]+/g;
// Bidirectional overrides disguise an extension, and a lone surrogate cannot be URI-encoded.
const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const SURROGATES = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;
// A leading dot hides a file, and Windows cannot store a trailing one.
const WITHOUT_OUTER_DOTS_AND_SPACES = /[^.\s](?:.*[^.\s])?/;
// A flag, or a code point with its marks, modifiers and joined emoji. Hermes has no Intl.Segmenter.
const GRAPHEME_CLUSTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:[\p{M}\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d.?)*/gu;

/** Returns an empty string if nothing visible remains. */
function trimBaseName(text: string): string {
  const baseName = WITHOUT_OUTER_DOTS_AND_SPACES.exec(text)?.[0] ?? '';
  return VISIBLE_CHARACTER.test(baseName) ? baseName : '';
}

function removeForbiddenCharacters(name: string): string {
  return name
    .replace(SURROGATES, '$1')
    .replace(LINE_BREAKS_AND_TABS, ' ')
    .replace(FORBIDDEN_CHARACTERS, '')
    .normalize('NFC');
}

function isWithinLimits(fileName: string): boolean {
  return (
    countUtf8Bytes(fileName) <= MAX_FILE_NAME_BYTES && [...fileName].length <= MAX_FILE_NAME_LENGTH
  );
}

function truncateBaseName(baseName: string, suffix: string): string {
  let prefix = '';
  for (const [cluster] of baseName.matchAll(GRAPHEME_CLUSTER)) {
    if (!isWithinLimits(prefix + cluster + suffix)) break;
    prefix += cluster;
  }
  return trimBaseName(prefix);
}

/** Appends `suffix`, dropping whole grapheme clusters from `baseName` to make it fit. */
function joinWithinLimits(baseName: string, suffix: string): string {
  const prefix = isWithinLimits(baseName + suffix) ? baseName : truncateBaseName(baseName, suffix);
  return (prefix || DEFAULT_BASE_NAME) + suffix;
}

/** Applies `format`, such as "{name} part 1", to as much of `baseName` as leaves room for the rest. */
export function formatFittedName(baseName: string, format: (name: string) => string): string {
  const addition = format('') + LONGEST_ENDING;
  return format(
    isWithinLimits(baseName + addition) ? baseName : truncateBaseName(baseName, addition),
  );
}

/** Two names are duplicates if this returns the same value for both. */
export function foldName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Returns `report` for `report.pdf`, and a name without an extension unchanged. */
export function removeExtension(fileName: string): string {
  return fileName.replace(/(.)\.[a-z][a-z\d]{0,7}$/i, '$1');
}

/** Removes forbidden characters and a typed `.extension`. The result may be empty. */
export function sanitizeBaseName(typedName: string, extension: string): string {
  const typedExtension = new RegExp(`(\\.${extension})+[.\\s]*$`, 'i');
  return trimBaseName(removeForbiddenCharacters(typedName).replace(typedExtension, ''));
}

/** Returns a valid name for a file from outside the app, keeping its extension if it has one. */
export function sanitizeFileName(fileName: string): string {
  const baseName = removeExtension(fileName);
  const suffix = fileName.slice(baseName.length);
  return joinWithinLimits(trimBaseName(removeForbiddenCharacters(baseName)), suffix);
}

/**
 * Returns a function that turns a typed name into a valid file name ending in `.extension`. Each
 * result differs, ignoring case, from `existingNames` and from every earlier result. `extension`
 * is alphanumeric and has no dot.
 */
export function createFileNamer(
  extension: string,
  existingNames: Iterable<string> = [],
): (typedName: string) => string {
  const foldedNames = new Set(Array.from(existingNames, foldName));
  // Keeps naming linear when thousands of files share one base name.
  const lastCopyNumbers = new Map<string, number>();
  return (typedName) => {
    const baseName = joinWithinLimits(sanitizeBaseName(typedName, extension), '');
    let copyNumber = lastCopyNumbers.get(foldName(baseName)) ?? 0;
    let fileName: string;
    do {
      copyNumber++;
      const copySuffix = copyNumber === 1 ? '' : ` (${copyNumber})`;
      fileName = joinWithinLimits(baseName, `${copySuffix}.${extension}`);
    } while (foldedNames.has(foldName(fileName)));
    lastCopyNumbers.set(foldName(baseName), copyNumber);
    foldedNames.add(foldName(fileName));
    return fileName;
  };
}

/** Names one file by the rules of `createFileNamer`. */
export function createUniqueFileName(
  typedName: string,
  extension: string,
  existingNames: Iterable<string>,
): string {
  return createFileNamer(extension, existingNames)(typedName);
}
