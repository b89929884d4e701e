// Foreign HTML is laid out in outline as a browser would: DOM, then styled boxes, then lines.
import { DomHandler, isTag, type Element } from 'domhandler';
import { textContent } from 'domutils';
import { Parser } from 'htmlparser2';

import type { TimeSlicer } from '../../utils/TimeSlicer';
import { BLOCK_TAGS, HIDDEN_TAGS } from '../html/htmlTags';
import type { NoteDocument, NoteTree } from '../noteTree';
import { BoxTreeBuilder } from './BoxTreeBuilder';
import { BoxWriter } from './BoxWriter';
import { Cascade } from './css/Cascade';
import { isMediaApplied, parseStylesheet } from './css/parseCss';
import { RuleIndex } from './css/RuleIndex';

const CHUNK_LENGTH = 4096;
// Bounds the memory of a document that is mostly markup. A note at its size limit has fewer.
const MAX_ELEMENT_COUNT = 400_000;
// In XHTML, `<title/>` and `<script/>` are complete elements, and text can be in CDATA sections.
const PARSER_OPTIONS = { recognizeSelfClosing: true, recognizeCDATA: true };

/** Builds the DOM, and collects on the way what is needed before it is traversed. */
class DocumentHandler extends DomHandler {
  readonly styleElements: Element[] = [];
  titleElement: Element | undefined;
  elementCount = 0;
  /** A stored note holds its text twice, and has tags around each line. */
  minStoredLength = 0;
  private hiddenDepth = 0;

  override onopentag(name: string, attributes: Record<string, string>): void {
    super.onopentag(name, attributes);
    this.elementCount += 1;
    const element = this.tagStack.at(-1);
    if (this.hiddenDepth === 0 && element && isTag(element)) {
      if (name === 'style') this.styleElements.push(element);
      if (name === 'title') this.titleElement ??= element;
    }
    if (this.hiddenDepth > 0 || HIDDEN_TAGS.has(name)) this.hiddenDepth += 1;
  }

  override onclosetag(): void {
    super.onclosetag();
    if (this.hiddenDepth > 0) this.hiddenDepth -= 1;
  }

  override ontext(text: string): void {
    const parent = this.tagStack.at(-1);
    const startsLine = parent?.firstChild === null && isTag(parent) && BLOCK_TAGS.has(parent.name);
    const length = this.hiddenDepth > 0 ? 0 : text.replace(/\s+/g, '').length;
    if (length > 0) this.minStoredLength += 2 * length + (startsLine ? '<p></p>'.length : 0);
    super.ontext(text);
  }
}

function* indexStyleRules(styleElements: Element[]): Generator<void, RuleIndex> {
  const rules = new RuleIndex();
  for (const element of styleElements) {
    if (!isMediaApplied(element.attribs.media || 'all')) continue;
    for (const rule of parseStylesheet(textContent(element))) {
      rules.addRule(rule);
      yield;
    }
  }
  return rules;
}

/** Yields wherever the caller may pause. */
function* convertDocument(handler: DocumentHandler): Generator<void, NoteTree> {
  const cascade = new Cascade(yield* indexStyleRules(handler.styleElements));
  const root = yield* new BoxTreeBuilder(cascade).buildTree(handler.root.children);
  return yield* new BoxWriter().writeTree(root);
}

/** Parses pasted HTML into the text that a browser would display for it. */
export function parseForeignHtml(html: string): NoteTree {
  const handler = new DocumentHandler();
  new Parser(handler, PARSER_OPTIONS).end(html);
  const steps = convertDocument(handler);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * Parses like `parseForeignHtml`, without blocking the UI. The title is the text of the `title`
 * element. Resolves with null as soon as the stored note would exceed `maxStoredLength`.
 */
export async function parseForeignHtmlInSlices(
  html: string,
  maxStoredLength: number,
  slicer: TimeSlicer,
): Promise<NoteDocument | null> {
  const handler = new DocumentHandler();
  const parser = new Parser(handler, PARSER_OPTIONS);
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
    const { minStoredLength, elementCount } = handler;
    if (minStoredLength > maxStoredLength || elementCount > MAX_ELEMENT_COUNT) return null;
  }
  parser.end();

  const steps = convertDocument(handler);
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  const title = textContent(handler.titleElement ?? []).replace(/\s+/g, ' ');
  return { title: title.trim(), tree: step.value };
}
