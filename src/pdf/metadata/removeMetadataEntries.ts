import { PDFDict, PDFName, PDFStream, type PDFObject } from 'pdf-lib/cjs';

import { getName, isString } from '../core/pdfObjects';

type IsMetadata = (value: PDFObject | undefined, owner: PDFDict) => boolean;

function hasAnyKey(dict: PDFDict, keys: readonly string[]): boolean {
  return keys.some((key) => dict.has(PDFName.of(key)));
}

function isAnnotation(dict: PDFDict): boolean {
  return dict.has(PDFName.of('Rect')) && dict.has(PDFName.of('Subtype'));
}

// A resource, a destination or a tag can have any name, so most keys alone prove nothing.
const RULES: readonly { keys: readonly string[]; isMetadata: IsMetadata }[] = [
  {
    keys: ['Author', 'Creator', 'Producer', 'Subject', 'Keywords'],
    isMetadata: isString,
  },
  { keys: ['CreationDate', 'ModDate', 'LastModified'], isMetadata: isString },
  // Private data of the authoring application. Apple's annotation data repeats the author.
  { keys: ['PieceInfo', 'CreatorInfo', 'SpiderInfo', 'AAPL:AKExtras'], isMetadata: () => true },
  // pdfTeX copies the path and the information dictionary of each included figure.
  {
    keys: ['InfoDict', 'FileName', 'Fullbanner', 'FullBanner'].flatMap((key) => [
      `PTEX.${key}`,
      `PTEX_${key}`,
    ]),
    isMetadata: () => true,
  },
  {
    keys: ['Metadata'],
    isMetadata: (value) => value instanceof PDFStream && !hasAnyKey(value.dict, ['BBox', 'Width']),
  },
  {
    keys: ['Info'],
    isMetadata: (value) => value instanceof PDFDict && !hasAnyKey(value, ['Type', 'D']),
  },
  // An article thread, whose /F is its first bead, has an information dictionary.
  {
    keys: ['I'],
    isMetadata: (value, owner) =>
      value instanceof PDFDict &&
      owner.lookup(PDFName.of('F')) instanceof PDFDict &&
      !hasAnyKey(value, ['Type', 'Subtype']) &&
      hasAnyKey(value, ['Title', 'Author']),
  },
  // /T is a comment's author, but a widget's field name.
  {
    keys: ['T'],
    isMetadata: (_, owner) => isAnnotation(owner) && getName(owner, 'Subtype') !== 'Widget',
  },
  { keys: ['M'], isMetadata: (_, owner) => isAnnotation(owner) },
  // Any rewrite invalidates a signature, which would then only name its signer.
  {
    keys: ['V'],
    isMetadata: (value) => value instanceof PDFDict && hasAnyKey(value, ['ByteRange']),
  },
  {
    keys: ['Perms', 'DSS'],
    isMetadata: (_, owner) => getName(owner, 'Type') === 'Catalog',
  },
];

const RULES_BY_KEY = new Map(
  RULES.flatMap(({ keys, isMetadata }) => keys.map((key) => [PDFName.of(key), isMetadata])),
);

/** Some producers leave a copy of an information dictionary under a key of their own. */
function isInformationDict(dict: PDFDict): boolean {
  return (
    dict.has(PDFName.Producer) &&
    isString(dict.lookup(PDFName.Producer)) &&
    !hasAnyKey(dict, ['Type', 'Subtype', 'Length', 'Pages', 'Parent', 'Kids'])
  );
}

/** Deletes the entries of `dict` that say who made the document, when or with what. */
export function removeMetadataEntries(dict: PDFDict): void {
  const removesAll = isInformationDict(dict);
  dict.forEach((_value, key) => {
    if (removesAll || RULES_BY_KEY.get(key)?.(dict.lookup(key), dict)) dict.delete(key);
  });
}
