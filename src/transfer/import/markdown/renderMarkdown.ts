import type { Marked, Token } from 'marked';

import type { TimeSlicer } from '../../../utils/TimeSlicer';
import { createMarkdownProcessor } from './createMarkdownProcessor';
import { lexMarkdownInSlices } from './lexMarkdownInSlices';
import { MarkdownOutline } from './MarkdownOutline';

const BLANK_LINE_HTML = '<p><br></p>';
// A blank line after these tokens is Markdown's syntax, not the author's spacing.
const SELF_SPACED_TOKEN_TYPES = new Set(['heading', 'hr', 'html']);

// On a Mac, still holding Option from `#` types a no-break space, which CommonMark takes as text.
const MARKER_WITH_NO_BREAK_SPACE = /^( *(?:#+|[-+*]|\d+[.)]))\u00a0/gm;

function renderBlock(processor: Marked, token: Token): string {
  const html = processor.parser([token]);
  if (token.type !== 'paragraph' && token.type !== 'list') return html;
  // Keeps the author's spaces, but not the newlines that marked writes after tags.
  return `<div style="white-space:pre-wrap">${html.replaceAll('>\n', '>')}</div>`;
}

/** Returns unsanitised HTML in which the blank lines between blocks are explicit. */
export async function renderMarkdown(markdown: string, slicer: TimeSlicer): Promise<string> {
  const source = markdown.replace(MARKER_WITH_NO_BREAK_SPACE, '$1 ');
  const processor = createMarkdownProcessor(new MarkdownOutline(source));
  const parts: string[] = [];
  let previousToken: Token | undefined;
  let followsBlankLine = false;
  for (const token of await lexMarkdownInSlices(source, processor.defaults, slicer)) {
    if (token.type === 'space') followsBlankLine = true;
    if (token.type === 'space' || token.type === 'def') continue;
    const isSpacing = previousToken && !SELF_SPACED_TOKEN_TYPES.has(previousToken.type);
    if (followsBlankLine && isSpacing && token.type !== 'hr') parts.push(BLANK_LINE_HTML);
    parts.push(renderBlock(processor, token));
    previousToken = token;
    followsBlankLine = token.raw.endsWith('\n\n');
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return parts.join('');
}
