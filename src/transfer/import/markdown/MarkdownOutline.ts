import { isContentTag } from '../../../notes/html/htmlTags';

const CODE = /^ *(```|~~~)[^]*?^ *\1|`[^`\n]+`/gm;
const TAG_START = /<(\/?[a-z][\w-]*)(?=[\s/>])/gi;
const TAG = /^\s*<(\/?)([a-z][\w-]*)([^>]*)/i;
// These need neither an end tag nor an attribute to be markup.
const STANDALONE_TAG_NAME = /^(?:br|hr|wbr|p|li|dd|dt|tr|td|th)$/;
const REFERENCE = /\[([^[\]]{1,999})\](?![:(])/g;

function normalizeLabel(label: string): string {
  return label.trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Tells syntax from text that looks like it, where that depends on the rest of the document. */
export class MarkdownOutline {
  /** Tag names, with a leading slash for an end tag. */
  private readonly tagNames = new Set<string>();
  private readonly referenceLabels = new Set<string>();
  private readonly hasCommentEnd: boolean;

  constructor(markdown: string) {
    this.hasCommentEnd = markdown.lastIndexOf('-->') > markdown.lastIndexOf('<!--');
    for (const [, name = ''] of markdown.replace(CODE, '').matchAll(TAG_START)) {
      this.tagNames.add(name.toLowerCase());
    }
    for (const [, label = ''] of markdown.matchAll(REFERENCE)) {
      this.referenceLabels.add(normalizeLabel(label));
    }
  }

  /** `[Phone]: 555-1234` defines a link only if some text refers to it. */
  isReferenced(label: string): boolean {
    return this.referenceLabels.has(normalizeLabel(label));
  }

  /**
   * Returns false if `source` starts with text in angle brackets: `<String>`, a placeholder such as
   * `<time>` that is never closed, or an element such as `<script>` that would hide its content.
   */
  startsWithMarkup(source: string): boolean {
    const [, slash, tagName, attributes = ''] = TAG.exec(source) ?? [];
    if (tagName === undefined) return this.hasCommentEnd && /^\s*<!--/.test(source);
    const name = tagName.toLowerCase();
    if (!isContentTag(name)) return false;
    if (slash) return this.tagNames.has(name);
    return (
      STANDALONE_TAG_NAME.test(name) || attributes.includes('=') || this.tagNames.has(`/${name}`)
    );
  }
}
