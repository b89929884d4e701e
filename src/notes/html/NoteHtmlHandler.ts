import type { Handler } from 'htmlparser2';

import { PLAIN_MARKS, type NoteTree } from '../noteTree';
import { NoteTreeBuilder } from '../NoteTreeBuilder';
import {
  computeStyle,
  NO_DECLARATIONS,
  type Declarations,
  type ElementStyle,
  type HtmlElement,
} from './elementStyle';
import { BLOCK_TAGS, HIDDEN_TAGS } from './htmlTags';

type CloseAction = (isImplied: boolean) => void;

interface OpenElement {
  parentStyle: ElementStyle;
  isBlock: boolean;
  onClose: CloseAction | undefined;
}

/** Enough for the styles that Deckle and an editing engine write, without loading a CSS parser. */
function splitDeclarations(style: string | undefined): Declarations {
  if (!style) return NO_DECLARATIONS;
  const declarations = new Map<string, string>();
  for (const declaration of style.toLowerCase().split(';')) {
    const [property, value] = declaration.split(/[:!]/, 2);
    if (property && value) declarations.set(property.trim(), value.trim());
  }
  return declarations;
}

function isHidden({ name, attributes, declarations }: HtmlElement): boolean {
  return HIDDEN_TAGS.has(name) || 'hidden' in attributes || declarations.get('display') === 'none';
}

/** Builds a tree from htmlparser2's events for a note's own HTML, whose whitespace is all kept. */
export class NoteHtmlHandler implements Partial<Handler> {
  private readonly builder = new NoteTreeBuilder();
  private readonly openElements: OpenElement[] = [];
  private style: ElementStyle = { marks: PLAIN_MARKS, alignment: null };
  private hiddenDepth = 0;
  /** The parser splits one text node at entities and chunk boundaries. */
  private bufferedText = '';
  /** The name of the innermost open element while it has no children. */
  private emptyElementName: string | null = null;

  getTree(): NoteTree {
    return this.builder.tree;
  }

  onopentag(name: string, attributes: Record<string, string>, isImplied: boolean): void {
    const element = { name, attributes, declarations: splitDeclarations(attributes.style) };
    if (this.hiddenDepth > 0 || isHidden(element)) {
      this.hiddenDepth += 1;
      return;
    }
    this.flushText();
    const parentStyle = this.style;
    const isBlock = BLOCK_TAGS.has(name);
    if (isBlock) this.builder.endLine();
    this.style = computeStyle(element, parentStyle, isBlock);
    this.openElements.push({ parentStyle, isBlock, onClose: this.openElement(name) });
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
  }

  onend(): void {
    this.flushText();
  }

  private openElement(name: string): CloseAction | undefined {
    switch (name) {
      case 'br':
        this.builder.addLineBreak(this.style.alignment);
        return undefined;
      case 'hr':
        this.builder.addDivider();
        return undefined;
      case 'ul':
      case 'ol':
        this.builder.openList(name === 'ol');
        return () => this.builder.closeList();
      case 'li':
        return this.openListItem();
      case 'p':
        return (isImplied) => this.closeParagraph(isImplied);
      default:
        return undefined;
    }
  }

  private openListItem(): CloseAction {
    // The editor parses single lines, so an item can come without its list.
    const isOrphan = !this.builder.isListOpen();
    if (isOrphan) this.builder.openList(false);
    this.builder.openItem();
    return () => {
      this.builder.closeItem(this.style.alignment);
      if (isOrphan) this.builder.closeList();
    };
  }

  /** `<p></p>` is a stored blank line. The empty paragraphs implied by `<p><ul>…</ul></p>` are not. */
  private closeParagraph(isImplied: boolean): void {
    if (this.emptyElementName === 'p' && !isImplied)
      this.builder.addLineBreak(this.style.alignment);
  }

  private flushText(): void {
    if (this.bufferedText === '') return;
    this.builder.addText(this.bufferedText, this.style.marks, this.style.alignment);
    this.bufferedText = '';
    this.emptyElementName = null;
  }
}
