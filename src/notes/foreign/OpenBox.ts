import { NO_DECLARATIONS, type HtmlElement } from '../html/elementStyle';
import { PLAIN_MARKS } from '../noteTree';
import {
  createContainer,
  isBlankText,
  type Box,
  type ContainerBox,
  type TextBox,
  type TextStyle,
} from './boxes';
import { formatScript } from './characterMaps';
import type { ContentLog, ContentPosition } from './ContentLog';
import {
  computeTextStyle,
  countColumns,
  getBaselineShift,
  getDisplay,
  getGap,
  getScriptPosition,
  type Display,
} from './elementLayout';
import { groupLooseItems, type ListNumbering } from './listLayout';
import { layOutGrid, layOutTable, type TableCell, type TableRow } from './tableLayout';
import { findLinkAddress } from './textEquivalents';

const ROOT_ELEMENT: HtmlElement = { name: 'body', attributes: {}, declarations: NO_DECLARATIONS };
const INITIAL_STYLE: TextStyle = {
  marks: PLAIN_MARKS,
  alignment: null,
  preservesWhitespace: false,
  isStruck: false,
  isInvisible: false,
  hasZeroFontSize: false,
  fontFamily: '',
  listStyleType: 'disc',
};

function parseSpan(attribute: string | undefined): number {
  return Math.max(1, Number.parseInt(attribute ?? '', 10) || 1);
}

/** The box of an element whose end has not been reached. Its layout depends on all its content. */
export class OpenBox {
  readonly box: ContainerBox;
  readonly depth: number;
  /** That of the nearest list element. */
  numbering: ListNumbering | undefined;
  private readonly log: ContentLog;
  private readonly element: HtmlElement;
  private readonly parent: OpenBox | undefined;
  private readonly display: Display;
  private readonly columnCount: number | null;
  private readonly start: ContentPosition;
  private readonly isInTable: boolean;
  private containsTable = false;
  private readonly cells: TableCell[] = [];
  private readonly rows: TableRow[];
  private looseItemLevels: Map<Box, number> | undefined;

  static createRoot(log: ContentLog): OpenBox {
    return new OpenBox(log, ROOT_ELEMENT, undefined);
  }

  private constructor(log: ContentLog, element: HtmlElement, parent: OpenBox | undefined) {
    this.log = log;
    this.element = element;
    this.parent = parent;
    this.depth = parent ? parent.depth + 1 : 0;
    this.numbering = parent?.numbering;
    this.display = getDisplay(element, parent?.columnCount ?? null);
    this.columnCount = countColumns(element);
    this.isInTable = this.display === 'row' || (parent?.isInTable ?? false);
    this.rows = this.display === 'rowGroup' && parent ? parent.rows : [];
    const style = computeTextStyle(element, parent?.box.style ?? INITIAL_STYLE, this.display);
    this.box = createContainer(this.getInitialType(), style);
    if (this.box.type === 'block') log.endLine();
    this.start = log.getPosition();
  }

  openChild(element: HtmlElement): OpenBox {
    const child = new OpenBox(this.log, element, this);
    this.box.children.push(child.box);
    return child;
  }

  addText(text: string, style = this.box.style): void {
    if (style.hasZeroFontSize && text.trim() !== '') return;
    // Invisible text still takes up its space.
    const textBox: TextBox = { type: 'text', text: style.isInvisible ? ' ' : text, style };
    this.box.children.push(textBox);
    this.log.addText(textBox);
  }

  /** Adds text that is not the source's own, and whose spaces therefore collapse. */
  addAnnotation(text: string): void {
    if (text === '') return;
    this.addText(text, { ...this.box.style, preservesWhitespace: false, isStruck: false });
  }

  addBreak(type: 'lineBreak' | 'divider'): void {
    this.box.children.push({ type, style: this.box.style });
    if (type === 'divider') this.log.addMultilineContent();
    this.log.endLine();
  }

  startList(numbering: ListNumbering): void {
    this.numbering = numbering;
    if (this.box.type === 'block') this.box.type = 'list';
    this.box.markers = numbering.markers;
  }

  startItem(marker: string): void {
    this.box.type = 'item';
    this.box.marker = marker;
    this.log.addMultilineContent();
  }

  /** Starts an item that has no list element. `level` is 1 for the outermost. */
  startLooseItem(marker: string, level: number): void {
    this.startItem(marker);
    if (this.parent) (this.parent.looseItemLevels ??= new Map()).set(this.box, level);
  }

  close(): void {
    this.convertContentToText();
    this.layOutChildren();
    if (this.box.type === 'inline' || this.box.type === 'inlineBlock') this.placeInLine();
    else this.log.endLine();
    if (this.parent) this.registerTablePart(this.parent);
  }

  private getInitialType(): ContainerBox['type'] {
    if (this.display === 'inline') return 'inline';
    return this.display === 'inlineBlock' || this.display === 'cell' ? 'inlineBlock' : 'block';
  }

  private convertContentToText(): void {
    const { element, log, start } = this;
    const shift = this.box.type === 'block' ? undefined : getBaselineShift(element);
    // Labels and icons are shifted too, merely to align them.
    const isShiftedNumber = shift && /^\s*[-−]?\d+\s*$/.test(log.getText(start));
    const position = getScriptPosition(element) ?? (isShiftedNumber ? shift : undefined);
    if (position && !log.isMultiline(start)) {
      log.replaceText(start, formatScript(log.getText(start), position));
    }
    const { href } = element.attributes;
    if (element.name !== 'a' || !href) return;
    const label = log.getText(start);
    const isFootnote = href.includes('#') && this.parent && getScriptPosition(this.parent.element);
    const address = isFootnote ? undefined : findLinkAddress(href, label);
    // A space at the end of the label also separates the address from the text after it.
    if (address) this.addAnnotation(` (${address})${/\s$/.test(label) ? ' ' : ''}`);
  }

  private layOutChildren(): void {
    const { box, columnCount, rows } = this;
    if (this.looseItemLevels) groupLooseItems(box, this.looseItemLevels);
    if (rows.length > 0 || columnCount !== null || this.display === 'row') {
      box.children = box.children.filter((child) => !isBlankText(child));
    }
    if (columnCount !== null && this.display !== 'row') layOutGrid(box, columnCount, this.cells);
    if (rows.length === 0 || this.display === 'rowGroup') return;
    const { role } = this.element.attributes;
    const isPresentation = role === 'presentation' || role === 'none';
    layOutTable(rows, isPresentation || this.isInTable || this.containsTable);
    this.containsTable = true;
  }

  private placeInLine(): void {
    const { box, element, display, log, start } = this;
    if (box.markers?.length) {
      box.type = 'list';
    } else if (box.type === 'inlineBlock' && log.isMultiline(start)) {
      box.type = 'block';
    } else if (element.name === 'img' && log.isEmpty(start)) {
      box.gapAfter = display === 'cell' ? 'space' : 'margin';
    } else if (!this.isDropCap()) {
      if (box.type === 'inlineBlock') log.joinLines(start);
      box.gapBefore = getGap(element, display, 'left');
      box.gapAfter = getGap(element, display, 'right');
    }
  }

  private isDropCap(): boolean {
    const isFloated = this.element.declarations.get('float') === 'left';
    return isFloated && /^\P{L}?\p{Lu}$/u.test(this.log.getText(this.start));
  }

  private registerTablePart(parent: OpenBox): void {
    const { box, cells, containsTable, element, log, start } = this;
    parent.containsTable ||= containsTable;
    if (this.display === 'row') parent.rows.push({ box, cells, containsTable });
    if (this.display !== 'cell') return;
    parent.cells.push({
      box,
      columnSpan: parseSpan(element.attributes.colspan),
      rowSpan: parseSpan(element.attributes.rowspan),
      isEmpty: log.isEmpty(start),
      isMultiline: log.isMultiline(start),
    });
  }
}
