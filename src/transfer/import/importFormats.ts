import { getBodyText } from '../../notes/noteTree';
import { parseHtmlInSlices, parsePlainText } from '../../notes/parseNote';
import { MAX_NOTE_BYTES } from '../../storage/noteRules';
import { removeExtension } from '../../utils/fileNames';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { BYTES_PER_MEGABYTE } from '../../utils/byteUnits';
import { readText, type InputFile } from '../inputFile';
import { TransferError } from '../TransferError';
import { createTooLongError, separateTitle, type ImportedNote } from './importedNote';
import { parseKeepNote } from './parseKeepNote';
import { renderMarkdown } from './renderMarkdown';
import { splitFrontMatter } from './splitFrontMatter';

interface ImportFormat {
  extensionPattern: RegExp;
  maxBytes: number;
  parse(text: string, fileName: string, slicer: TimeSlicer): Promise<ImportedNote>;
}

// Most of such a file can be styles and embedded images, which the note does not keep.
const MAX_MARKUP_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

const CONTENT_ERROR_CODES: TransferError['code'][] = ['fileTooLarge', 'notKeepNote', 'notUtf8'];

const LEADING_BLANK_LINES = /^\s*[\r\n]/;

export const HTML_EXTENSION = /\.x?html?$/i;
export const JSON_EXTENSION = /\.json$/i;

const IMPORT_FORMATS: ImportFormat[] = [
  { extensionPattern: /\.te?xt$/i, maxBytes: MAX_NOTE_BYTES, parse: parseTextFile },
  { extensionPattern: /\.(md|markdown)$/i, maxBytes: MAX_NOTE_BYTES, parse: parseMarkdownFile },
  { extensionPattern: HTML_EXTENSION, maxBytes: MAX_MARKUP_FILE_BYTES, parse: parseHtmlFile },
  { extensionPattern: JSON_EXTENSION, maxBytes: MAX_MARKUP_FILE_BYTES, parse: parseKeepFile },
];

/** Falls back on the file name, unless the file has no text at all. */
function resolveTitle(note: ImportedNote, fileName: string): ImportedNote {
  if (note.title === '' && getBodyText(note.tree).trim() === '') return note;
  const title = note.title || removeExtension(fileName).normalize('NFC');
  return { ...note, ...separateTitle(title, note.tree) };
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
  const { fields, unusedLines, body } = splitFrontMatter(text.replace(/\r\n?/g, '\n'));
  const html = await renderMarkdown(body, slicer).catch((cause: unknown) => {
    // marked recurses for each level of quote or list, and a stack overflow is a RangeError.
    if (!(cause instanceof RangeError)) throw cause;
    throw new TransferError('nestingTooDeep', { name: fileName }, { cause });
  });
  const { tree } = await parseHtmlInSlices(html, 'imported', slicer);
  const title = html.startsWith('<h1>') ? getBodyText(tree.slice(0, 1)) : '';
  const note = resolveTitle({ title, tree, ...fields }, fileName);
  return { ...note, tree: parsePlainText(unusedLines.join('\n')).concat(note.tree) };
}

async function parseHtmlFile(
  text: string,
  fileName: string,
  slicer: TimeSlicer,
): Promise<ImportedNote> {
  return resolveTitle(await parseHtmlInSlices(text, 'imported', slicer), fileName);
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
