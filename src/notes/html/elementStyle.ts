import { getSizeClass, TEXT_SIZE_SCALES } from '../noteStylesheet';
import { ALIGNMENTS, TEXT_SIZES, type Alignment, type Marks, type TextSize } from '../noteTree';

/** The part of an element's computed style that a note can represent. */
export interface ElementStyle {
  marks: Marks;
  alignment: Alignment | null;
}

/** CSS values by property, both in lower case. */
export type Declarations = ReadonlyMap<string, string>;

export interface HtmlElement {
  name: string;
  attributes: Readonly<Record<string, string | undefined>>;
  declarations: Declarations;
}

const BOLD_TAGS = new Set(['b', 'strong']);
const ITALIC_TAGS = new Set(['i', 'em']);
const MIN_BOLD_WEIGHT = 600;
const DEFAULT_FONT_ELEMENT_SIZE = 3;

const HEADING_SIZES = new Map<string, TextSize>([
  ['h1', 'heading'],
  ['h2', 'heading'],
  ['h3', 'large'],
  ['h4', 'large'],
  ['h5', 'large'],
  ['h6', 'large'],
]);

// Absolute lengths are left out: they say nothing about a size relative to the source's body text.
const CSS_FONT_SIZES = new Map<string | undefined, TextSize>([
  ['xx-small', 'small'],
  ['x-small', 'small'],
  ['small', 'small'],
  ['medium', 'normal'],
  ['large', 'large'],
  ['x-large', 'heading'],
  ['xx-large', 'heading'],
  ['xxx-large', 'heading'],
  // An editing engine inlines the value of a size class when it joins two paragraphs.
  ...TEXT_SIZES.map((size) => [`${TEXT_SIZE_SCALES[size]}rem`, size] as const),
]);

export const NO_DECLARATIONS: Declarations = new Map();

export function hasClass({ attributes }: HtmlElement, className: string): boolean {
  return attributes.class?.split(/\s+/).includes(className) ?? false;
}

// Each reader below returns undefined if the element inherits the value.

function readBold({ name, declarations }: HtmlElement): boolean | undefined {
  const weight = declarations.get('font-weight');
  if (weight === undefined) return BOLD_TAGS.has(name) ? true : undefined;
  if (weight === 'inherit') return undefined;
  return weight.includes('bold') || Number(weight) >= MIN_BOLD_WEIGHT;
}

function readItalic({ name, declarations }: HtmlElement): boolean | undefined {
  const fontStyle = declarations.get('font-style');
  if (fontStyle === undefined) return ITALIC_TAGS.has(name) ? true : undefined;
  if (fontStyle === 'inherit') return undefined;
  return fontStyle === 'italic' || fontStyle.startsWith('oblique');
}

/** Never false: in CSS a descendant cannot remove an underline. */
function readUnderline({ name, declarations }: HtmlElement): true | undefined {
  const decoration =
    declarations.get('text-decoration-line') ?? declarations.get('text-decoration');
  const isUnderlined = decoration === undefined ? name === 'u' : decoration.includes('underline');
  return isUnderlined ? true : undefined;
}

function parseFontElementSize(attribute: string): TextSize | undefined {
  const base = /^[+-]/.test(attribute) ? DEFAULT_FONT_ELEMENT_SIZE : 0;
  const step = base + Number.parseInt(attribute, 10) - DEFAULT_FONT_ELEMENT_SIZE;
  if (Number.isNaN(step)) return undefined;
  if (step < 0) return 'small';
  if (step === 0) return 'normal';
  return step === 1 ? 'large' : 'heading';
}

function readSize(element: HtmlElement): TextSize | undefined {
  const { name, attributes, declarations } = element;
  if (attributes.class) {
    const classSize = TEXT_SIZES.find((size) => hasClass(element, getSizeClass(size)));
    if (classSize) return classSize;
  }
  if (name === 'font' && attributes.size) return parseFontElementSize(attributes.size);
  return HEADING_SIZES.get(name) ?? CSS_FONT_SIZES.get(declarations.get('font-size'));
}

function readAlignment(element: HtmlElement): Alignment | null | undefined {
  const { name, attributes, declarations } = element;
  if (name === 'center') return 'center';
  // On a table, `align` positions the table and not its text.
  const attribute = name === 'table' ? undefined : attributes.align?.toLowerCase();
  const value = declarations.get('text-align') ?? attribute;
  if (value === undefined) return undefined;
  return value === 'start' ? null : ALIGNMENTS.find((alignment) => alignment === value);
}

export function computeStyle(
  element: HtmlElement,
  parent: ElementStyle,
  isBlock: boolean,
): ElementStyle {
  const alignment = isBlock ? readAlignment(element) : undefined;
  return {
    marks: {
      bold: readBold(element) ?? parent.marks.bold,
      italic: readItalic(element) ?? parent.marks.italic,
      underline: readUnderline(element) ?? parent.marks.underline,
      size: readSize(element) ?? parent.marks.size,
    },
    alignment: alignment === undefined ? parent.alignment : alignment,
  };
}
