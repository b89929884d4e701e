import type { Handler } from 'htmlparser2';

import { PLAIN_MARKS, type NoteDocument, type TextRun } from '../noteTree';
import { NoteTreeBuilder } from '../NoteTreeBuilder';
import {
  computeStyle,
  parseDeclarations,
  type ElementStyle,
  type HtmlElement,
} from './elementStyle';
import { BLOCK_TAGS, HIDDEN_TAGS } from './htmlTags';
import { shouldKeepLinkAddress } from './shouldKeepLinkAddress';
import { getWordListLevel, WordListReader } from './WordListReader';

/** `imported` is foreign HTML in which each link's address is kept as text after its label. */
export type HtmlOrigin = 'note' | 'foreign' | 'imported';

type CloseAction = (isImplied: boolean) => void;

interface OpenElement {
  parentStyle: ElementStyle;
  isBlock: boolean;
  onClose: CloseAction | undefined;
}

const COLLAPSIBLE_WHITESPACE = /[ \t\n\f\r]+/g;

function isHidden({ name, attributes, declarations }: HtmlElement): boolean {
  return HIDDEN_TAGS.has(name) || 'hidden' in attributes || declarations.get('display') === 'none';
}

/** Translates htmlparser2's events into the lines that a browser would show. */
export class NoteHtmlHandler implements Partial<Handler> {
  private readonly builder = new NoteTreeBuilder();
  private readonly wordList = new WordListReader(this.builder);
  private readonly openElements: OpenElement[] = [];
  private readonly keepsLinkAddresses: boolean;
  private style: ElementStyle;
  private title = '';
  private isInTitle = false;
  private hiddenDepth = 0;
  /** The parser splits one text node at entities and chunk boundaries. */
  private bufferedText = '';
  /** A collapsed space or cell separators, written only if more text follows on the line. */
  private pendingGap: TextRun | null = null;
  /** The name of the innermost open element while it has no children. */
  private emptyElementName: string | null = null;
  /** The text of the open link so far. */
  private linkLabel: string | null = null;

  constructor(origin: HtmlOrigin) {
    this.keepsLinkAddresses = origin === 'imported';
    this.style = { marks: PLAIN_MARKS, alignment: null, preservesWhitespace: origin === 'note' };
  }

  getDocument(): NoteDocument {
    return {
      title: this.title.replace(COLLAPSIBLE_WHITESPACE, ' ').trim(),
      tree: this.builder.tree,
    };
  }

  onopentag(name: string, attributes: Record<string, string>, isImplied: boolean): void {
    const element = { name, attributes, declarations: parseDeclarations(attributes.style) };
    if (this.hiddenDepth > 0 || isHidden(element)) {
      this.isInTitle = name === 'title' && this.hiddenDepth === 0 && this.title === '';
      this.hiddenDepth += 1;
      return;
    }
    this.flushText();
    const parentStyle = this.style;
    const isBlock = BLOCK_TAGS.has(name);
    if (isBlock || name === 'br') this.wordList.startContent();
    if (isBlock) this.builder.endLine();
    this.style = computeStyle(element, parentStyle, isBlock);
    this.openElements.push({ parentStyle, isBlock, onClose: this.openElement(element) });
    this.emptyElementName = isImplied ? null : name;
  }

  onclosetag(_name: string, isImplied: boolean): void {
    if (this.hiddenDepth > 0) {
      this.hiddenDepth -= 1;
      return;
    }
    this.flushText();
    const element = this.openElements.pop();
    if (!element) return;
    element.onClose?.(isImplied);
    if (element.isBlock) this.builder.endLine();
    this.style = element.parentStyle;
    this.emptyElementName = null;
  }

  ontext(text: string): void {
    if (this.hiddenDepth === 0) this.bufferedText += text;
    else if (this.isInTitle) this.title += text;
  }

  /** Word brackets a list marker with `<![if !supportLists]>` and `<![endif]>`. */
  oncomment(comment: string): void {
    this.flushText();
    if (comment === '[if !supportLists]') this.wordList.startMarker();
    if (comment === '[endif]') this.wordList.endMarker();
  }

  onend(): void {
    this.flushText();
  }

  private openElement(element: HtmlElement): CloseAction | undefined {
    switch (element.name) {
      case 'a':
        return this.keepsLinkAddresses ? this.openLink(element) : undefined;
      case 'br':
        this.builder.addLineBreak(this.style.alignment);
        return undefined;
      case 'hr':
        this.builder.addDivider();
        return undefined;
      case 'td':
      case 'th':
        this.addCellSeparator();
        return undefined;
      case 'ul':
      case 'ol':
        this.builder.openList(element.name === 'ol');
        return () => this.builder.closeList();
      case 'li':
        return this.openListItem();
      case 'p':
        return this.openParagraph(element);
      default:
        if (element.declarations.get('mso-list') !== 'ignore') return undefined;
        this.wordList.startMarker();
        return () => this.wordList.endMarker();
    }
  }

  private openLink({ attributes }: HtmlElement): CloseAction {
    const address = (attributes.href ?? '').replace(/[\t\n\r]/g, '').trim();
    this.linkLabel = '';
    return () => {
      if (shouldKeepLinkAddress(address, this.linkLabel ?? '')) this.addLinkAddress(address);
      this.linkLabel = null;
    };
  }

  private addLinkAddress(address: string): void {
    // A space at the end of the label also separates the address from the text after it.
    const trailingSpace = this.pendingGap?.text === ' ' ? this.pendingGap : null;
    this.pendingGap ??= { text: ' ', marks: this.style.marks };
    this.addText(`(${address})`);
    this.pendingGap = trailingSpace;
  }

  private openListItem(): CloseAction {
    // A copied selection can hold items without their list.
    const isOrphan = !this.builder.isListOpen();
    if (isOrphan) this.builder.resumeList(false);
    this.builder.openItem();
    return () => {
      this.builder.closeItem(this.style.alignment);
      if (isOrphan) this.builder.closeList();
    };
  }

  private openParagraph(element: HtmlElement): CloseAction {
    const wordListLevel = getWordListLevel(element);
    if (wordListLevel > 0 && !this.wordList.isInParagraph()) {
      this.wordList.startParagraph(wordListLevel);
      return () => this.wordList.endParagraph();
    }
    // `<p></p>` is a stored blank line. The empty paragraphs implied by `<p><ul>…</ul></p>` are not.
    return (isImplied) => {
      if (this.emptyElementName === 'p' && !isImplied && this.style.preservesWhitespace) {
        this.builder.addLineBreak(this.style.alignment);
      }
    };
  }

  private addCellSeparator(): void {
    const emptyCellSeparators = this.pendingGap?.text.replace(' ', '') ?? '';
    this.pendingGap = { text: `${emptyCellSeparators}\t`, marks: PLAIN_MARKS };
  }

  private flushText(): void {
    if (this.bufferedText === '') return;
    // HTML ignores a line break directly after `<pre>`.
    const text =
      this.emptyElementName === 'pre'
        ? this.bufferedText.replace(/^\r?\n?/, '')
        : this.bufferedText;
    this.bufferedText = '';
    this.emptyElementName = null;
    if (this.wordList.consumeText(text)) return;
    if (this.style.preservesWhitespace) this.addText(text);
    else this.addCollapsedText(text.replace(COLLAPSIBLE_WHITESPACE, ' '));
  }

  private addCollapsedText(text: string): void {
    const space = { text: ' ', marks: this.style.marks };
    if (text.startsWith(' ')) this.pendingGap ??= space;
    const content = text.replace(/^ | $/g, '');
    if (content === '') return;
    // Word and mail clients write a blank line as `<p>&nbsp;</p>`.
    const isPlaceholder = content === '\u00a0' && !this.builder.isLineOpen();
    if (isPlaceholder) this.builder.openLine(this.style.alignment);
    else this.addText(content);
    if (isPlaceholder || text.endsWith(' ')) this.pendingGap = space;
  }

  private addText(text: string): void {
    const { marks, alignment } = this.style;
    if (this.pendingGap && this.builder.isLineOpen()) {
      this.builder.addText(this.pendingGap.text, this.pendingGap.marks, alignment);
    }
    this.pendingGap = null;
    if (this.linkLabel !== null) this.linkLabel += text;
    this.builder.addText(text, marks, alignment);
  }
}
