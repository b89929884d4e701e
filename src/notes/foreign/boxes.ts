import type { ElementStyle } from '../html/elementStyle';

/** The inherited style of foreign text. */
export interface TextStyle extends ElementStyle {
  preservesWhitespace: boolean;
  isStruck: boolean;
  isInvisible: boolean;
  hasZeroFontSize: boolean;
  fontFamily: string;
  listStyleType: string;
}

export interface TextBox {
  type: 'text';
  text: string;
  style: TextStyle;
}

/** `margin` is a space unless it would separate a word from its punctuation. */
export type Gap = 'none' | 'margin' | 'space';

export interface ContainerBox {
  /**
   * The content of an `inlineBlock` is joined into the current line. The children of a `row` are
   * its cells, one for each column.
   */
  type: 'inline' | 'inlineBlock' | 'block' | 'list' | 'item' | 'row';
  style: TextStyle;
  children: Box[];
  gapBefore: Gap;
  gapAfter: Gap;
  /** For an item, its marker as displayed. */
  marker?: string;
  /** For a list, the marker of each of its items. */
  markers?: string[];
}

/** What a browser would display for a document: visible content only, with its styles resolved. */
export type Box = TextBox | ContainerBox | { type: 'lineBreak' | 'divider'; style: TextStyle };

export function createContainer(
  type: ContainerBox['type'],
  style: TextStyle,
  children: Box[] = [],
): ContainerBox {
  return { type, style, children, gapBefore: 'none', gapAfter: 'none' };
}

export function isBlankText(box: Box): boolean {
  return box.type === 'text' && box.text.trim() === '';
}
