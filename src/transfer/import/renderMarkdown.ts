import { Marked, type RendererObject, type Token, type TokenizerObject } from 'marked';

import { escapeHtmlText } from '../../notes/html/escapeHtmlText';
import { isContentTag } from '../../notes/html/htmlTags';
import type { TimeSlicer } from '../../utils/TimeSlicer';
import { formatCheckbox } from './importedNote';
import { lexMarkdownInSlices } from './lexMarkdownInSlices';

const BLANK_LINE_HTML = '<p><br></p>';
// A blank line after these tokens is Markdown's syntax, not the author's spacing.
const SELF_SPACED_TOKEN_TYPES = new Set(['heading', 'hr', 'html']);

// On a Mac, still holding Option from `#` types a no-break space, which CommonMark takes as text.
const MARKER_WITH_NO_BREAK_SPACE = /^( *(?:#+|[-+*]|\d+[.)]))\u00a0/gm;

// A note cannot represent these constructs, so what they mean is kept as text.
const RENDERER: RendererObject = {
  checkbox: ({ checked }) => formatCheckbox(checked),
  del({ raw, tokens }) {
    const delimiter = raw.startsWith('~~') ? '~~' : '~';
    return delimiter + this.parser.parseInline(tokens) + delimiter;
  },
  html({ text }) {
    // "List<String>" is text, and so is "a <script> tag", which would hide all that follows it.
    const tagName = /^\s*<\/?([a-z][\w-]*)/i.exec(text)?.[1];
    const isText = tagName !== undefined && !isContentTag(tagName.toLowerCase());
    return isText ? escapeHtmlText(text).replaceAll('\n', '<br>') : text;
  },
  image({ tokens }) {
    return this.parser.parseInline(tokens);
  },
  link({ raw, href, text, tokens }) {
    if (!raw.startsWith('[')) return escapeHtmlText(text);
    // marked's own renderer would percent-encode the address.
    const address = escapeHtmlText(href).replaceAll('"', '&quot;');
    return `<a href="${address}">${this.parser.parseInline(tokens)}</a>`;
  },
  list({ start, items }) {
    if (start === '' || start === 1) return false;
    const lines = items.map(({ tokens }, index) =>
      this.parser.parse(tokens).replace(/^(?:<p>)?/, (tag) => `${tag}${start + index}. `),
    );
    return `<div>${lines.join('</div><div>')}</div>`;
  },
};

// A footnote would be parsed as a link definition. Returning false selects marked's own rule.
const TOKENIZER: TokenizerObject = {
  def: (source) => (source.startsWith('[^') ? undefined : false),
};

// With `breaks`, a line of the file stays a line of the note, as in other note apps.
const markdownProcessor = new Marked({ breaks: true, renderer: RENDERER, tokenizer: TOKENIZER });

function renderBlock(token: Token): string {
  const html = markdownProcessor.parser([token]);
  if (token.type !== 'paragraph' && token.type !== 'list') return html;
  // Keeps the author's spaces, but not the newlines that marked writes after tags.
  return `<div style="white-space:pre-wrap">${html.replaceAll('>\n', '>')}</div>`;
}

/** Returns unsanitised HTML in which the blank lines between blocks are explicit. */
export async function renderMarkdown(markdown: string, slicer: TimeSlicer): Promise<string> {
  const source = markdown.replace(MARKER_WITH_NO_BREAK_SPACE, '$1 ');
  const parts: string[] = [];
  let previousToken: Token | undefined;
  let followsBlankLine = false;
  for (const token of await lexMarkdownInSlices(source, markdownProcessor.defaults, slicer)) {
    if (token.type === 'space') followsBlankLine = true;
    if (token.type === 'space' || token.type === 'def') continue;
    const isSpacing = previousToken && !SELF_SPACED_TOKEN_TYPES.has(previousToken.type);
    if (followsBlankLine && isSpacing && token.type !== 'hr') parts.push(BLANK_LINE_HTML);
    parts.push(renderBlock(token));
    previousToken = token;
    followsBlankLine = token.raw.endsWith('\n\n');
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return parts.join('');
}
