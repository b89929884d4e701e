import { findColorIndex, type ImportedNote } from './importedNote';

type NoteFields = Partial<ImportedNote>;

interface MarkdownParts {
  fields: NoteFields;
  /** The lines of front matter that set no field. They stay in the note as text. */
  unusedLines: string[];
  body: string;
}

const FRONT_MATTER = /^\s*---[ \t]*\n([\w-]+:[^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/;
// A value that starts with one of YAML's indicators is a block, a collection or a reference.
const SCALAR_ENTRY = /^([\w-]+):[ \t]+([^\s>|[{&*].*)$/;
const ISO_DATE_TIME =
  /^(\d{4}-\d\d-\d\d)(?:[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-]\d\d:\d\d)?)?$/;

/** Accepts only ISO 8601, since other forms are ambiguous. A time without an offset is local. */
function parseTimestamp(value: string): string | undefined {
  const [, day, time = '00:00', offset = ''] = ISO_DATE_TIME.exec(value) ?? [];
  const milliseconds = day ? Date.parse(`${day}T${time}${offset}`) : NaN;
  return Number.isNaN(milliseconds) ? undefined : new Date(milliseconds).toISOString();
}

function unquoteScalar(value: string): string {
  if (/^'.*'$/.test(value)) return value.slice(1, -1).replaceAll("''", "'");
  if (/^".*"$/.test(value)) return value.slice(1, -1).replace(/\\(["\\])/g, '$1');
  return value;
}

/** A field of the result is undefined if `value` is not valid for it. */
function parseEntry(key: string, value: string): NoteFields {
  switch (key.toLowerCase()) {
    case 'title':
      return { title: value };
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

/** Reads the one-line `key: value` entries of YAML front matter. `markdown` has LF line ends. */
export function splitFrontMatter(markdown: string): MarkdownParts {
  const [frontMatter = '', content] = FRONT_MATTER.exec(markdown) ?? [];
  const fields: NoteFields = {};
  const unusedLines: string[] = [];
  for (const line of content?.split('\n') ?? []) {
    const [, key = '', value = ''] = SCALAR_ENTRY.exec(line.trimEnd()) ?? [];
    const entry = parseEntry(key, unquoteScalar(value));
    const setsNewField = Object.entries(entry).some(
      ([field, fieldValue]) => fieldValue !== undefined && !(field in fields),
    );
    if (setsNewField) Object.assign(fields, entry);
    else unusedLines.push(line);
  }
  return { fields, unusedLines, body: markdown.slice(frontMatter.length) };
}
