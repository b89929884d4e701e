import { computeStyle, hasClass, type HtmlElement } from '../html/elementStyle';
import { BLOCK_TAGS, HIDDEN_TAGS } from '../html/htmlTags';
import { NOTE_BODY_CLASS } from '../noteStylesheet';
import type { Gap, TextStyle } from './boxes';
import type { ScriptPosition } from './characterMaps';
import { parseValue } from './css/parseCss';

/** How an element is placed among its siblings. A `cell` stands beside them, and apart from them. */
export type Display = 'inline' | 'inlineBlock' | 'block' | 'cell' | 'row' | 'rowGroup';

const TABLE_DISPLAYS = new Map<string | undefined, Display>([
  ...['td', 'th', 'table-cell'].map((name) => [name, 'cell'] as const),
  ...['tr', 'table-row'].map((name) => [name, 'row'] as const),
  ...['thead', 'tbody', 'tfoot'].map((name) => [name, 'rowGroup'] as const),
  ...['header', 'row', 'footer'].map((name) => [`table-${name}-group`, 'rowGroup'] as const),
]);
const PREFORMATTED_TAGS = new Set(['pre', 'textarea']);
const CELL_ROLE = /^(?:cell|gridcell|columnheader|rowheader)$/;
const LIST_TYPE_ATTRIBUTES = new Map<string | undefined, string>([
  ['a', 'lower-alpha'],
  ['A', 'upper-alpha'],
  ['i', 'lower-roman'],
  ['I', 'upper-roman'],
]);

const PIXELS_PER_UNIT = new Map(
  Object.entries({ em: 16, rem: 16, ch: 8, ex: 8, pt: 4 / 3, in: 96, cm: 37.8, mm: 3.78 }),
);
const MIN_GAP_PIXELS = 3;
const OFF_SCREEN_PIXELS = -999;
const EMPTY_CLIP = /^rect\((?:[01](?:px)?[ ,]*){4}\)|^inset\((?:50|100)%\)/;

/** Returns the length in pixels, or NaN if it is not set. */
function readLength({ declarations }: HtmlElement, property: string): number {
  const value = declarations.get(property);
  if (value === undefined) return NaN;
  return Number.parseFloat(value) * (PIXELS_PER_UNIT.get(value.replace(/^[-\d.]+/, '')) ?? 1);
}

/** Detects the ways in which sites keep text for screen readers only. */
function isClippedAway(element: HtmlElement): boolean {
  const { declarations } = element;
  const isCollapsed =
    declarations.get('overflow') === 'hidden' &&
    ['width', 'height', 'max-width', 'max-height'].some((name) => readLength(element, name) <= 1);
  return (
    isCollapsed ||
    (declarations.get('opacity') === '0' && isOutOfFlow(element)) ||
    ['clip', 'clip-path'].some((name) => EMPTY_CLIP.test(declarations.get(name) ?? '')) ||
    ['left', 'top', 'text-indent'].some((name) => readLength(element, name) <= OFF_SCREEN_PIXELS)
  );
}

/** A saved page can hide its root until a script has run. */
function isRoot({ name }: HtmlElement): boolean {
  return name === 'html' || name === 'body';
}

export function isHidden(element: HtmlElement): boolean {
  const { name, attributes, declarations } = element;
  if (isRoot(element)) return false;
  if (HIDDEN_TAGS.has(name)) return true;
  // A section that is hidden until found is folded, like a closed `details` element.
  if ('hidden' in attributes && attributes.hidden !== 'until-found') return true;
  return (
    declarations.size > 0 && (declarations.get('display') === 'none' || isClippedAway(element))
  );
}

function isOutOfFlow({ declarations }: HtmlElement): boolean {
  const position = declarations.get('position');
  const isFloated = (declarations.get('float') ?? 'none') !== 'none';
  return isFloated || position === 'absolute' || position === 'fixed';
}

/** `parentColumnCount` is the result of `countColumns` for the element's parent. */
export function getDisplay(element: HtmlElement, parentColumnCount: number | null): Display {
  const { name, attributes, declarations } = element;
  if (attributes.role === 'row') return 'row';
  if (attributes.role && CELL_ROLE.test(attributes.role)) return 'cell';
  if (parentColumnCount !== null) return parentColumnCount === 1 ? 'block' : 'cell';
  const display = declarations.get('display');
  const tableDisplay = TABLE_DISPLAYS.get(display ?? name);
  if (tableDisplay) return tableDisplay;
  if (display?.includes('inline-')) return 'inlineBlock';
  const isBlock =
    display === undefined
      ? BLOCK_TAGS.has(name)
      : /block|box|flex|flow|grid|list|table/.test(display);
  if (isBlock) return 'block';
  return isOutOfFlow(element) ? 'inlineBlock' : 'inline';
}

function countGridColumns(template: string): number {
  return parseValue(template).reduce((total, track) => {
    if (track.type === 'Brackets') return total;
    if (track.type !== 'Function' || track.name !== 'repeat') return total + 1;
    const [count, , ...repeatedTracks] = track.children.toArray();
    return total + (count?.type === 'Number' ? Number(count.value) : 1) * repeatedTracks.length;
  }, 0);
}

/** Returns how many children share a line in a flex or grid container, or null for any other. */
export function countColumns({ declarations }: HtmlElement): number | null {
  const display = declarations.get('display');
  if (display?.endsWith('flex')) {
    return declarations.get('flex-direction')?.includes('column') ? 1 : Infinity;
  }
  if (!display?.endsWith('grid')) return null;
  if (declarations.get('grid-auto-flow')?.includes('column')) return Infinity;
  return Math.max(1, countGridColumns(declarations.get('grid-template-columns') ?? ''));
}

/** Returns the space that a browser leaves on one side of an inline element. */
export function getGap(element: HtmlElement, display: Display, side: 'left' | 'right'): Gap {
  if (display === 'cell') return 'space';
  const { name, declarations } = element;
  if (declarations.size === 0) return 'none';
  // Inline code and highlights are padded even in the middle of a word.
  const properties = /^(?:code|kbd|mark|tt)$/.test(name)
    ? []
    : [`margin-${side}`, `padding-${side}`];
  if (display === 'inlineBlock') properties.push('width', 'min-width');
  const hasGap = properties.some((property) => readLength(element, property) >= MIN_GAP_PIXELS);
  return hasGap || isOutOfFlow(element) ? 'margin' : 'none';
}

export function getScriptPosition({ name, declarations }: HtmlElement): ScriptPosition | undefined {
  // Stylesheets commonly reset the `vertical-align` of these two, and offset them instead.
  if (name === 'sup') return 'super';
  if (name === 'sub') return 'sub';
  const alignment = declarations.get('vertical-align');
  return alignment === 'super' || alignment === 'sub' ? alignment : undefined;
}

/** Word's raised text, and the cents of a shop's price, are moved off the baseline by a length. */
export function getBaselineShift(element: HtmlElement): ScriptPosition | undefined {
  const isRelative = element.declarations.get('position') === 'relative';
  const rise = isRelative ? -readLength(element, 'top') : readLength(element, 'vertical-align');
  if (rise >= MIN_GAP_PIXELS) return 'super';
  return rise <= -MIN_GAP_PIXELS ? 'sub' : undefined;
}

function readInheritedValue({ declarations }: HtmlElement, property: string): string | undefined {
  const value = declarations.get(property);
  return value === 'inherit' || value === 'unset' ? undefined : value;
}

function readPreservesWhitespace(element: HtmlElement): boolean | undefined {
  const value =
    readInheritedValue(element, 'white-space-collapse') ??
    readInheritedValue(element, 'white-space');
  if (value !== undefined) return value.startsWith('pre') || value === 'break-spaces';
  return PREFORMATTED_TAGS.has(element.name) || hasClass(element, NOTE_BODY_CLASS)
    ? true
    : undefined;
}

export function computeTextStyle(
  element: HtmlElement,
  parent: TextStyle,
  display: Display,
): TextStyle {
  const { attributes, declarations } = element;
  const isBlock = display !== 'inline' && display !== 'inlineBlock';
  const visibility = isRoot(element) ? undefined : readInheritedValue(element, 'visibility');
  const fontSize = readInheritedValue(element, 'font-size');
  const { marks, alignment } = computeStyle(element, parent, isBlock);
  return {
    marks,
    alignment,
    preservesWhitespace: readPreservesWhitespace(element) ?? parent.preservesWhitespace,
    // A site may show a deletion by colour alone.
    isStruck:
      parent.isStruck ||
      element.name === 'del' ||
      (declarations.get('text-decoration')?.includes('line-through') ?? false),
    isInvisible: visibility ? /hidden|collapse/.test(visibility) : parent.isInvisible,
    hasZeroFontSize: fontSize ? Number.parseFloat(fontSize) === 0 : parent.hasZeroFontSize,
    fontFamily:
      readInheritedValue(element, 'font-family') ??
      attributes.face?.toLowerCase() ??
      parent.fontFamily,
    listStyleType:
      LIST_TYPE_ATTRIBUTES.get(attributes.type) ??
      readInheritedValue(element, 'list-style-type') ??
      parent.listStyleType,
  };
}
