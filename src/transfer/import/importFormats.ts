import { parseForeignHtmlInSlices } from '../../notes/foreign/parseForeignHtml';
import { getBodyText, type NoteDocument } from '../../notes/noteTree';
import { parsePlainText } from '../../notes/parseNote';
import { MAX_NOTE_BYTES } from '../../storage/noteRules';
import { removeExtension } from '../../utils/fileNames';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { BYTES_PER_MEGABYTE } from '../../utils/byteUnits';
import { HTML_EXTENSION, readText, type InputFile } from '../inputFile';
import { TransferError } from '../TransferError';
import { createTooLongError, separateTitle, type ImportedNote } from './importedNote';
import { renderMarkdown } from './markdown/renderMarkdown';
import { splitFrontMatter } from './markdown/splitFrontMatter';
import { parseKeepNote } from './parseKeepNote';

interface ImportFormat {
  extensionPattern: RegExp;
  maxBytes: number;
  parse(text: string, fileName: string, slicer: TimeSlicer): Promise<ImportedNote>;
}

// Most of such a file can be styles and embedded images, which the note does not keep.
const MAX_MARKUP_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

const CONTENT_ERROR_CODES: TransferError['code'][] = ['fileTooLarge', 'notKeepNote', 'notUtf8'];

const LEADING_BLANK_LINES = /^\s*[\r\n]/;
// The address of a picture, in a link, a link definition or a tag. A short one may be an example.
const EMBEDDED_DATA = /((?:\]\(|\]:|src=)\s*["'<]?data:)[^\s,]*,[\w+/=%]{1000,}/g;

export const JSON_EXTENSION = /\.json$/i;

const IMPORT_FORMATS: ImportFormat[] = [
  { extensionPattern: /\.te?xt$/i, maxBytes: MAX_NOTE_BYTES, parse: parseTextFile },
  {
    extensionPattern: /\.(md|markdown)$/i,
    maxBytes: MAX_MARKUP_FILE_BYTES,
    parse: parseMarkdownFile,
  },
  { extensionPattern: HTML_EXTENSION, maxBytes: MAX_MARKUP_FILE_BYTES, parse: parseHtmlFile },
  { extensionPattern: JSON_EXTENSION, maxBytes: MAX_MARKUP_FILE_BYTES, parse: parseKeepFile },
];

/** Falls back on the file name, unless the file has no text at all. */
function resolveTitle(note: ImportedNote, fileName: string): ImportedNote {
  if (note.title === '' && getBodyText(note.tree).trim() === '') return note;
  const title = note.title || removeExtension(fileName).normalize('NFC');
  return { ...note, ...separateTitle(title, note.tree) };
}

async function parseHtml(
  html: string,
  fileName: string,
  slicer: TimeSlicer,
): Promise<NoteDocument> {
  const note = await parseForeignHtmlInSlices(html, MAX_NOTE_BYTES, slicer);
  if (!note) throw createTooLongError(fileName);
  return note;
}

async function parseTextFile(text: string, fileName: string): Promise<ImportedNote> {
  const body = text.replace(LEADING_BLANK_LINES, '').trimEnd();
  // Checked before parsing, which cannot yield. A record holds the text twice, once inside tags.
  const minStoredBytes = 2 * body.length + '</p>'.length * body.split('\n').length;
  if (minStoredBytes > MAX_NOTE_BYTES) throw createTooLongError(fileName);
  return resolveTitle({ title: '', tree: parsePlainText(body) }, fileName);
}

async function parseMarkdownFile(
  text: string,
  fileName: string,
  slicer: TimeSlicer,
): Promise<ImportedNote> {
  const markdown = text.replace(EMBEDDED_DATA, '$1,').replace(/\r\n?/g, '\n');
  if (markdown.length > MAX_NOTE_BYTES) throw createTooLongError(fileName);
  const { fields, unusedLines, body } = splitFrontMatter(markdown);
  const html = await renderMarkdown(body, slicer).catch((cause: unknown) => {
    // marked recurses for each level of quote or list, and a stack overflow is a RangeError.
    if (!(cause instanceof RangeError)) throw cause;
    throw new TransferError('nestingTooDeep', { name: fileName }, { cause });
  });
  const { tree } = await parseHtml(html, fileName, slicer);
  const title = html.startsWith('<h1>') ? getBodyText(tree.slice(0, 1)) : '';
  const note = resolveTitle({ title, tree, ...fields }, fileName);
  return { ...note, tree: parsePlainText(unusedLines.join('\n')).concat(note.tree) };
}

async function parseHtmlFile(
  text: string,
  fileName: string,
  slicer: TimeSlicer,
): Promise<ImportedNote> {
  return resolveTitle(await parseHtml(text, fileName, slicer), fileName);
}

async function parseKeepFile(
  text: string,
  fileName: string,
  slicer: TimeSlicer,
): Promise<ImportedNote> {
  const note = await parseKeepNote(text, slicer);
  if (!note) throw new TransferError('notKeepNote', { name: fileName });
  return note;
}

/** Reads one note in the format that the file's extension names. */
export async function readNoteFile(file: InputFile, slicer: TimeSlicer): Promise<ImportedNote> {
  const format = IMPORT_FORMATS.find(({ extensionPattern }) => extensionPattern.test(file.name));
  if (!format) throw new TransferError('unsupportedType', { name: file.name });
  return format.parse(await readText(file, format.maxBytes), file.name, slicer);
}

/** Rejects only if the file's container is unreadable. */
export async function isKeepNoteFile(file: InputFile, slicer: TimeSlicer): Promise<boolean> {
  if (!JSON_EXTENSION.test(file.name)) return false;
  try {
    await readNoteFile(file, slicer);
    return true;
  } catch (error) {
    if (error instanceof TransferError && CONTENT_ERROR_CODES.includes(error.code)) return false;
    throw error;
  }
}
