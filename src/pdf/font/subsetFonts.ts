import { sha256 } from '@noble/hashes/sha2.js';
import {
  PDFDict,
  PDFName,
  PDFNumber,
  PDFRef,
  PDFStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib/cjs';

import { listAppearanceStreams } from '../catalog/annotations';
import { decodeStream, replaceStreamData } from '../core/decodeStream';
import { deflateThoroughly } from '../core/flate';
import { getStreamLength } from '../core/InputStream';
import type { PdfDocument } from '../core/pdfDocument';
import { getArray, getDict, getName, getOneOrMany, getStream } from '../core/pdfObjects';
import { visitDicts } from '../core/visitDicts';
import { isUnreadablePdfError } from '../PdfError';
import { getPageContent, getResourceContent, type Content } from '../select/resources';
import { collectUsedCodes, type UsedCodes } from './collectUsedCodes';
import { readFontTables } from './fontTables';
import { listCompactGlyphs } from './listCompactGlyphs';
import { listTrueTypeGlyphs } from './listTrueTypeGlyphs';
import { readCompactFont } from './readCompactFont';
import { subsetCompactFont } from './subsetCompactFont';
import { subsetTrueType } from './subsetTrueType';

interface FontSurvey {
  /** The large font files whose text is all in `contents`, with the fonts that embed each. */
  fontsByFile: Map<PDFRef, PDFDict[]>;
  contents: Iterable<Content>;
}

type GetCodes = (font: PDFDict) => UsedCodes;

const MIN_FONT_BYTES = 12 * 1024;
const MAX_SIZE_RATIO = 0.9;
/** Colored and variable glyphs depend on tables that a subset lacks. */
const UNSUPPORTED_TAGS = ['CBDT', 'CFF ', 'COLR', 'fvar', 'sbix', 'SVG '];
const SUBSET_TAG_LENGTH = 6;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function getGlyphFont(font: PDFDict): PDFDict {
  const descendant = font.context.lookup(getOneOrMany(font, 'DescendantFonts')[0]);
  return descendant instanceof PDFDict ? descendant : font;
}

function getFontFileEntry(descriptor: PDFDict | undefined): PDFObject | undefined {
  return descriptor?.get(PDFName.of('FontFile2')) ?? descriptor?.get(PDFName.of('FontFile3'));
}

function surveyFonts({ catalogRef, context }: PdfDocument): FontSurvey {
  const fontsByFile: FontSurvey['fontsByFile'] = new Map();
  const contents = new Map<PDFDict, Content>();
  // Users type in the fonts of fields and comments, and a graphics state sets one without Tf.
  const excludedRoots: (PDFObject | undefined)[] = [];
  visitDicts(context, [catalogRef], (dict, ref) => {
    excludedRoots.push(getDict(dict, 'DR'), getDict(dict, 'AP'), getArray(dict, 'Font'));
    const content =
      getName(dict, 'Type') === 'Page' || getName(dict, 'Type') === 'Template'
        ? getPageContent(dict)
        : getResourceContent(context.lookup(ref) ?? dict);
    if (content) contents.set(dict, content);
    for (const stream of listAppearanceStreams(dict)) {
      contents.set(stream.dict, {
        streams: [stream],
        resources: getDict(stream.dict, 'Resources'),
      });
    }
    if (getName(dict, 'Subtype')?.startsWith('CIDFont')) return;
    const fileRef = getFontFileEntry(getDict(getGlyphFont(dict), 'FontDescriptor'));
    const file = context.lookup(fileRef);
    if (
      fileRef instanceof PDFRef &&
      file instanceof PDFStream &&
      getStreamLength(file) >= MIN_FONT_BYTES
    ) {
      fontsByFile.set(fileRef, [...(fontsByFile.get(fileRef) ?? []), dict]);
    }
  });
  visitDicts(
    context,
    excludedRoots.filter((root) => !!root),
    (dict) => {
      const fileRef = getFontFileEntry(dict);
      if (fileRef instanceof PDFRef) fontsByFile.delete(fileRef);
    },
  );
  return { fontsByFile, contents: contents.values() };
}

/** The tag in a font's names tells editors that it lacks other characters. */
function markAsSubset(font: PDFDict, file: Uint8Array): void {
  const tag = Array.from(
    sha256(file).subarray(0, SUBSET_TAG_LENGTH),
    (byte) => LETTERS[byte % LETTERS.length],
  ).join('');
  const descriptor = getDict(getGlyphFont(font), 'FontDescriptor')!;
  descriptor.delete(PDFName.of('CIDSet'));
  for (const dict of [font, getGlyphFont(font), descriptor]) {
    const key = dict === descriptor ? 'FontName' : 'BaseFont';
    const name = getName(dict, key);
    if (name && name[SUBSET_TAG_LENGTH] !== '+')
      dict.set(PDFName.of(key), PDFName.of(`${tag}+${name}`));
  }
}

async function subsetTrueTypeFile(
  file: Uint8Array,
  fonts: readonly PDFDict[],
  getCodes: GetCodes,
): Promise<Uint8Array | undefined> {
  const tables = readFontTables(file);
  if (UNSUPPORTED_TAGS.some((tag) => tables.has(tag))) return undefined;
  const glyphLists = await Promise.all(
    fonts.map((font) => listTrueTypeGlyphs(font, getGlyphFont(font), getCodes(font), tables)),
  );
  return subsetTrueType(tables, glyphLists.every((list) => !!list) ? glyphLists.flat() : undefined);
}

function subsetCompactFile(
  file: Uint8Array,
  fonts: readonly PDFDict[],
  getCodes: GetCodes,
): Uint8Array | undefined {
  if (fonts.some((font) => getStream(getGlyphFont(font), 'CIDToGIDMap'))) return undefined;
  const subset = file.slice();
  const compactFont = readCompactFont(subset);
  const glyphLists = fonts.map((font) => listCompactGlyphs(font, getCodes(font), compactFont));
  if (!glyphLists.every((list) => !!list)) return undefined;
  subsetCompactFont(compactFont, glyphLists.flat());
  return subset;
}

async function subsetFontFile(
  context: PDFContext,
  fileRef: PDFRef,
  fonts: readonly PDFDict[],
  getCodes: GetCodes,
): Promise<void> {
  const stream = context.lookup(fileRef, PDFStream);
  const isCompact = ['Type1C', 'CIDFontType0C'].includes(getName(stream.dict, 'Subtype') ?? '');
  const subsetFile = isCompact ? subsetCompactFile : subsetTrueTypeFile;
  const file = await subsetFile(await decodeStream(stream), fonts, getCodes);
  if (!file) return;
  const bytes = deflateThoroughly(file);
  if (bytes.length > MAX_SIZE_RATIO * getStreamLength(stream)) return;
  const subset = replaceStreamData(stream, bytes, [{ name: 'FlateDecode' }]);
  if (!isCompact) subset.dict.set(PDFName.of('Length1'), PDFNumber.of(file.length));
  context.assign(fileRef, subset);
  for (const font of fonts) markAsSubset(font, file);
}

/** Resolves with undefined if `work` meets malformed data. */
function skipMalformed<Result>(work: Promise<Result>): Promise<Result | undefined> {
  return work.catch((error: unknown) => {
    if (isUnreadablePdfError(error) || error instanceof RangeError) return undefined;
    throw error;
  });
}

/** Removes the glyphs that no text uses from TrueType and compact fonts. In doubt, one stays whole. */
export async function subsetFonts(document: PdfDocument): Promise<void> {
  const { context } = document;
  const { fontsByFile, contents } = surveyFonts(document);
  if (fontsByFile.size === 0) return;
  const getCodes = await skipMalformed(collectUsedCodes(context, contents));
  if (!getCodes) return;
  for (const [fileRef, fonts] of fontsByFile)
    await skipMalformed(subsetFontFile(context, fileRef, fonts, getCodes));
}
