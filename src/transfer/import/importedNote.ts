import {
  getParagraphText,
  type Block,
  type NoteDocument,
  type NoteTree,
} from '../../notes/noteTree';
import { MAX_NOTE_BYTES } from '../../storage/noteRules';
import { BYTES_PER_MEGABYTE } from '../../utils/byteUnits';
import { collapseWhitespace } from '../../utils/collapseWhitespace';
import { TransferError } from '../TransferError';

/** A note as read from a file. An optional field is absent if the source does not have it. */
export interface ImportedNote extends NoteDocument {
  pinned?: boolean;
  colorIndex?: number;
  folderName?: string;
  createdAt?: string;
  updatedAt?: string;
  isTrashed?: boolean;
  hasAttachments?: boolean;
}

// In the order of the note palette, with Google Keep's names for the nearest colors.
const COLOR_NAMES = [
  ['red'],
  ['orange'],
  ['yellow'],
  ['green'],
  ['teal'],
  ['blue', 'cerulean'],
  ['violet', 'purple'],
  ['pink'],
  ['brown'],
  ['grey', 'gray'],
];

export function createTooLongError(name: string, cause?: unknown): TransferError {
  const megabytes = MAX_NOTE_BYTES / BYTES_PER_MEGABYTE;
  return new TransferError('textTooLong', { name, megabytes }, { cause });
}

export function findColorIndex(colorName: string): number | undefined {
  const index = COLOR_NAMES.findIndex((names) => names.includes(colorName.trim().toLowerCase()));
  return index < 0 ? undefined : index;
}

function isLineWithText(block: Block | undefined, text: string): boolean {
  if (block?.type !== 'paragraph') return false;
  return collapseWhitespace(getParagraphText(block)).trim().normalize() === text.normalize();
}

/** Removes a first line that repeats `title`, and one blank line after it. */
export function separateTitle(title: string, tree: NoteTree): NoteDocument {
  if (!isLineWithText(tree[0], collapseWhitespace(title).trim())) return { title, tree };
  return { title, tree: tree.slice(isLineWithText(tree[1], '') ? 2 : 1) };
}
