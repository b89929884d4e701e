import * as v from 'valibot';

import { parseForeignHtmlInSlices } from '../../notes/foreign/parseForeignHtml';
import { formatCheckbox } from '../../notes/foreign/textEquivalents';
import { getBodyText, type NoteTree } from '../../notes/noteTree';
import { parsePlainText } from '../../notes/parseNote';
import { MAX_NOTE_BYTES } from '../../storage/noteRules';
import { parseRecord } from '../../storage/recordSchemas';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { findColorIndex, type ImportedNote } from './importedNote';

const keepNoteSchema = v.pipe(
  v.object({
    title: v.nullish(v.string(), ''),
    textContent: v.nullish(v.string()),
    textContentHtml: v.nullish(v.string(), ''),
    listContent: v.nullish(
      v.array(
        v.object({ text: v.nullish(v.string(), ''), isChecked: v.nullish(v.boolean(), false) }),
      ),
    ),
    annotations: v.nullish(v.array(v.object({ url: v.nullish(v.string(), '') })), []),
    attachments: v.nullish(v.array(v.unknown()), []),
    labels: v.nullish(v.array(v.object({ name: v.string() })), []),
    color: v.nullish(v.string(), ''),
    isPinned: v.nullish(v.boolean(), false),
    isTrashed: v.nullish(v.boolean(), false),
    createdTimestampUsec: v.nullish(v.number()),
    userEditedTimestampUsec: v.nullish(v.number()),
  }),
  // Keep omits any field, so without this check every JSON object would match.
  v.check(
    (note) =>
      (note.textContent ?? note.listContent ?? note.userEditedTimestampUsec ?? null) !== null,
  ),
);

type KeepNote = v.InferOutput<typeof keepNoteSchema>;

/** Keep writes 0 for an unknown time. */
function convertTimestamp(microseconds: number | null | undefined): string | undefined {
  const date = new Date((microseconds ?? 0) / 1000);
  return date.getTime() > 0 ? date.toISOString() : undefined;
}

function removeWhitespace(text: string): string {
  return text.replace(/\s+/g, '');
}

/** Prefers the formatted copy of the text, unless its words differ from the plain copy. */
async function parseKeepText(note: KeepNote, slicer: TimeSlicer): Promise<NoteTree> {
  if (note.textContentHtml === '') return parsePlainText(note.textContent ?? '');
  const formatted = await parseForeignHtmlInSlices(note.textContentHtml, MAX_NOTE_BYTES, slicer);
  const tree = formatted?.tree ?? [];
  if (!note.textContent) return tree;
  const hasSameText = removeWhitespace(getBodyText(tree)) === removeWhitespace(note.textContent);
  return hasSameText ? tree : parsePlainText(note.textContent);
}

function convertChecklist({ listContent }: KeepNote): NoteTree {
  const items = (listContent ?? [])
    .filter((item) => item.text.trim() !== '')
    .map((item) => parsePlainText(formatCheckbox(item.isChecked) + item.text));
  return items.length === 0 ? [] : [{ type: 'list', ordered: false, items }];
}

/** Returns undefined if `json` is not a note from Google Takeout. */
export async function parseKeepNote(
  json: string,
  slicer: TimeSlicer,
): Promise<ImportedNote | undefined> {
  const note = parseRecord(keepNoteSchema, json);
  if (!note) return undefined;

  const content = (await parseKeepText(note, slicer)).concat(convertChecklist(note));
  const text = getBodyText(content);
  const links = note.annotations.map(({ url }) => url).filter((url) => !text.includes(url));
  // A note has one folder, so further labels are kept as searchable text.
  const [folderLabel, ...otherLabels] = note.labels;
  const tags = otherLabels.map((label) => `#${label.name}`).join(' ');

  return {
    title: note.title,
    tree: content.concat(parsePlainText([...links, tags].join('\n'))),
    pinned: note.isPinned,
    colorIndex: findColorIndex(note.color),
    folderName: folderLabel?.name,
    createdAt: convertTimestamp(note.createdTimestampUsec),
    updatedAt: convertTimestamp(note.userEditedTimestampUsec),
    isTrashed: note.isTrashed,
    hasAttachments: note.attachments.length > 0,
  };
}
