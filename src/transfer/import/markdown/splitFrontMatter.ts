import { isMap, isScalar, parseDocument } from 'yaml';

import { findColorIndex, type ImportedNote } from '../importedNote';

type NoteFields = Partial<ImportedNote>;

interface ScalarEntry {
  key: string;
  value: string;
  comment: string;
}

interface MarkdownParts {
  fields: NoteFields;
  /** The lines of front matter that set no field. They stay in the note as text. */
  unusedLines: string[];
  body: string;
}

const FRONT_MATTER =
  /^\s*---[ \t]*\n(\s*["']?[\p{L}\d_-]+["']?:[^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/u;
// The YAML parser cannot yield, and no field of a note is this long.
const MAX_ENTRY_LENGTH = 10_000;
const ENTRY_BOUNDARY = /\n(?=[^\s-])/;
const ISO_DATE_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:(Z|UTC)|([+-]\d\d):?(\d\d)?)?)?$/;

/** Accepts only ISO 8601, since other forms are ambiguous. A time without an offset is local. */
function parseTimestamp(value: string): string | undefined {
  const [, day, time = '00:00', utc, hours, minutes = '00'] = ISO_DATE_TIME.exec(value) ?? [];
  const offset = hours ? `${hours}:${minutes}` : utc && 'Z';
  const milliseconds = day ? Date.parse(`${day}T${time}${offset ?? ''}`) : NaN;
  return Number.isNaN(milliseconds) ? undefined : new Date(milliseconds).toISOString();
}

/** Returns the key and value of `source` if it is one valid entry whose value is a scalar. */
function parseScalarEntry(source: string): ScalarEntry | undefined {
  const { contents, errors } = parseDocument(source, { schema: 'failsafe' });
  const { key, value } = (errors.length === 0 && isMap(contents) && contents.items[0]) || {};
  if (!isScalar(key) || !isScalar(value)) return undefined;
  const comment = source.slice(value.range[1]).trim();
  return { key: String(key.value), value: String(value.value).trim(), comment };
}

/** A field of the result is undefined if `value` is not valid for it. */
function convertEntry({ key, value }: ScalarEntry): NoteFields {
  switch (key.toLowerCase()) {
    case 'title':
      return { title: value || undefined };
    case 'created':
    case 'date':
      return { createdAt: parseTimestamp(value) };
    case 'updated':
    case 'modified':
      return { updatedAt: parseTimestamp(value) };
    case 'pinned':
      return /^(true|false)$/i.test(value) ? { pinned: value.toLowerCase() === 'true' } : {};
    case 'color':
    case 'colour':
      return { colorIndex: findColorIndex(value) };
    default:
      return {};
  }
}

/**
 * Reads YAML front matter entry by entry, so that an invalid one does not affect the others.
 * `markdown` has LF line ends.
 */
export function splitFrontMatter(markdown: string): MarkdownParts {
  const [frontMatter = '', content] = FRONT_MATTER.exec(markdown) ?? [];
  const fields: NoteFields = {};
  const unusedLines: string[] = [];
  for (const source of content?.trim().split(ENTRY_BOUNDARY) ?? []) {
    const entry = source.length > MAX_ENTRY_LENGTH ? undefined : parseScalarEntry(source);
    const entryFields = entry ? convertEntry(entry) : {};
    const setsNewField = Object.entries(entryFields).some(
      ([field, fieldValue]) => fieldValue !== undefined && !(field in fields),
    );
    if (setsNewField) Object.assign(fields, entryFields);
    const unusedText = setsNewField ? entry?.comment : source;
    if (unusedText)
      unusedLines.push(
        unusedText
          .split('\n')
          .map((line) => line.trimEnd())
          .join('\n'),
      );
  }
  return { fields, unusedLines, body: markdown.slice(frontMatter.length) };
}
