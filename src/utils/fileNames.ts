import { countUtf8Bytes } from './countUtf8Bytes';

/** In code points, with the duplicate suffix and the extension. */
export const MAX_FILE_NAME_LENGTH = 80;
const MAX_FILE_NAME_BYTES = 255;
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

function trimDotsAndSpaces(text: string): string {
  return WITHOUT_OUTER_DOTS_AND_SPACES.exec(text)?.[0] ?? '';
}

/** Appends the ASCII `suffix`, dropping whole grapheme clusters from `baseName` to make it fit. */
function joinWithinLimits(baseName: string, suffix: string): string {
  let prefix = '';
  for (const [cluster] of baseName.matchAll(GRAPHEME_CLUSTER)) {
    const candidate = prefix + cluster + suffix;
    if ([...candidate].length > MAX_FILE_NAME_LENGTH) break;
    if (countUtf8Bytes(candidate) > MAX_FILE_NAME_BYTES) break;
    prefix += cluster;
  }
  return (trimDotsAndSpaces(prefix) || DEFAULT_BASE_NAME) + suffix;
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
  const name = typedName
    .replace(SURROGATES, '$1')
    .replace(LINE_BREAKS_AND_TABS, ' ')
    .replace(FORBIDDEN_CHARACTERS, '')
    .normalize('NFC');
  const typedExtension = new RegExp(`(\\.${extension})+[.\\s]*$`, 'i');
  const baseName = trimDotsAndSpaces(name.replace(typedExtension, ''));
  return VISIBLE_CHARACTER.test(baseName) ? baseName : '';
}

/**
 * Returns a valid file name that ends in `.extension` and differs, ignoring case, from all of
 * `existingNames`. `extension` is alphanumeric and has no dot.
 */
export function createUniqueFileName(
  typedName: string,
  extension: string,
  existingNames: Iterable<string>,
): string {
  const baseName = sanitizeBaseName(typedName, extension);
  const foldedNames = new Set(Array.from(existingNames, foldName));
  let fileName = joinWithinLimits(baseName, `.${extension}`);
  for (let copyNumber = 2; foldedNames.has(foldName(fileName)); copyNumber++) {
    fileName = joinWithinLimits(baseName, ` (${copyNumber}).${extension}`);
  }
  return fileName;
}
