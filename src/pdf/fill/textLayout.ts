// The screen and the engine both draw from these layouts, so the preview wraps as the result does.
import type { Size } from '../pageSizes';
import type {
  CharacterWidths,
  FieldValue,
  FormField,
  FormWidget,
  TextAlignment,
} from './fillModel';

/** One line, to be aligned within the span from `left` that is `width` wide. */
export interface TextRun {
  text: string;
  left: number;
  width: number;
  /** The middle of the line, from the top of the box. */
  centerY: number;
  isHighlighted?: boolean;
}

export interface TextLayout {
  size: Size;
  fontSize: number;
  alignment: TextAlignment;
  runs: TextRun[];
}

type Arrangement = Pick<TextLayout, 'fontSize' | 'runs'>;
type TextBox = Pick<FormWidget, 'size' | 'fontSize'>;

export const LINE_HEIGHT_EM = 1.15;
/** How much of a line's free space lies before it. */
export const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };
const PADDING = 2;
const AUTOMATIC_FONT_SIZE = 12;
const SHRINK_FACTOR = 0.93;
const AVERAGE_WIDTH_EM = 0.6;
const FULL_WIDTH =
  '\\u1100-\\u11ff\\u2e80-\\ud7a3\\uf900-\\ufaff\\uff00-\\uff60\\u{1f000}-\\u{3ffff}';
const FULL_WIDTH_PATTERN = new RegExp(`[${FULL_WIDTH}]`, 'u');
// A line may break after spaces, and on either side of a full-width character.
const WORD_PATTERN = new RegExp(`(?:[${FULL_WIDTH}]\\p{M}*|[^ ${FULL_WIDTH}]+) *| +`, 'gu');

/** Composes accents, which Helvetica has only precomposed. Control characters become spaces. */
export function splitLines(text: string): string[] {
  return text
    .normalize('NFC')
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => line.replace(/\p{Cc}/gu, ' '));
}

function splitCharacters(text: string): string[] {
  return text.match(/\P{M}\p{M}*/gu) ?? [];
}

function estimateWidth(character: string, widths: CharacterWidths): number {
  if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0;
  if (FULL_WIDTH_PATTERN.test(character)) return 1;
  return widths[character.normalize('NFD').charAt(0)] ?? AVERAGE_WIDTH_EM;
}

/** In ems. It is exact for Helvetica's characters, and an estimate for all others. */
export function measureLine(line: string, widths: CharacterWidths): number {
  let width = 0;
  for (const character of line) width += widths[character] ?? estimateWidth(character, widths);
  return width;
}

export function wrapLine(line: string, maxWidthEm: number, widths: CharacterWidths): string[] {
  const units = (line.match(WORD_PATTERN) ?? []).flatMap((word) =>
    measureLine(word.trimEnd(), widths) > maxWidthEm ? splitCharacters(word) : word,
  );
  const lines = [''];
  let lineWidth = 0;
  for (const unit of units) {
    if (lineWidth > 0 && lineWidth + measureLine(unit.trimEnd(), widths) > maxWidthEm) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += unit;
    lineWidth += measureLine(unit, widths);
  }
  return lines.map((text) => text.trimEnd());
}

function getInnerSpan({ width }: Size): Pick<TextRun, 'left' | 'width'> {
  const left = Math.min(PADDING, width / 8);
  return { left, width: width - 2 * left };
}

function getMaxFontSize({ fontSize, size }: TextBox): number {
  return Math.min(fontSize || AUTOMATIC_FONT_SIZE, size.height / LINE_HEIGHT_EM);
}

function stackLines(lines: readonly string[], fontSize: number, size: Size): TextRun[] {
  const lineHeight = fontSize * LINE_HEIGHT_EM;
  const top = Math.min(PADDING, (size.height - lines.length * lineHeight) / 2);
  return lines.map((text, index) => ({
    text,
    ...getInnerSpan(size),
    centerY: top + (index + 0.5) * lineHeight,
  }));
}

function arrangeLine(text: string, box: TextBox, widths: CharacterWidths): Arrangement {
  const span = getInnerSpan(box.size);
  return {
    fontSize: Math.min(getMaxFontSize(box), span.width / measureLine(text, widths)),
    runs: [{ text, ...span, centerY: box.size.height / 2 }],
  };
}

function arrangeParagraphs(text: string, box: TextBox, widths: CharacterWidths): Arrangement {
  const paragraphs = splitLines(text.trimEnd());
  const { width } = getInnerSpan(box.size);
  for (let fontSize = getMaxFontSize(box); ; fontSize *= SHRINK_FACTOR) {
    const lines = paragraphs.flatMap((paragraph) => wrapLine(paragraph, width / fontSize, widths));
    if (lines.length === 1 || lines.length * fontSize * LINE_HEIGHT_EM <= box.size.height) {
      return { fontSize, runs: stackLines(lines, fontSize, box.size) };
    }
  }
}

function arrangeCells(text: string, cellCount: number, box: TextBox): Arrangement {
  const characters = splitCharacters(text);
  const width = box.size.width / Math.max(cellCount, characters.length);
  return {
    fontSize: getMaxFontSize(box),
    runs: characters.map((character, index) => ({
      text: character,
      left: index * width,
      width,
      centerY: box.size.height / 2,
    })),
  };
}

/** Scrolls to the chosen entries, or shows only them if they lie too far apart. */
function arrangeList({ options }: FormField, value: FieldValue, box: TextBox): Arrangement {
  const maxFontSize = getMaxFontSize(box);
  const rowCount = Math.max(1, Math.floor(box.size.height / (maxFontSize * LINE_HEIGHT_EM)));
  const chosenOptions = options.filter((option) => value.includes(option.value));
  const endIndex = Math.max(
    rowCount,
    options.findLastIndex((option) => value.includes(option.value)) + 1,
  );
  const visibleOptions = options.slice(endIndex - rowCount, endIndex);
  const rows = chosenOptions.every((option) => visibleOptions.includes(option))
    ? visibleOptions
    : chosenOptions;
  const fontSize = Math.min(maxFontSize, box.size.height / (rows.length * LINE_HEIGHT_EM));
  const labels = rows.map(({ label }) => splitLines(label).join(' '));
  return {
    fontSize,
    runs: stackLines(labels, fontSize, box.size).map((run, index) => ({
      ...run,
      isHighlighted: chosenOptions.includes(rows[index]!),
    })),
  };
}

/** Returns `value` as a reader shows it: a list's entry has a label apart from its value. */
export function formatFieldValue({ options }: FormField, value: FieldValue): string {
  return value
    .map((entry) => options.find((option) => option.value === entry)?.label ?? entry)
    .join(', ');
}

/** Text that would not fit is made smaller, because a reader prints only what fits. */
export function layOutFieldText(
  field: FormField,
  widget: FormWidget,
  value: FieldValue,
  widths: CharacterWidths,
): TextLayout {
  const { size, alignment } = widget;
  const text = formatFieldValue(field, value);
  const line = splitLines(text).join(' ');
  switch (field.kind) {
    case 'multiline':
      return { size, alignment, ...arrangeParagraphs(text, widget, widths) };
    case 'list':
      return { size, alignment, ...arrangeList(field, value, widget) };
    case 'comb': {
      const cellCount = field.maxLength ?? 1;
      const freeCellCount = Math.max(0, cellCount - splitCharacters(line).length);
      const indent = Math.floor(freeCellCount * ALIGNMENT_FRACTIONS[alignment]);
      const { fontSize, runs } = arrangeCells(line, cellCount, widget);
      const indentedRuns = runs.map((run) => ({ ...run, left: run.left + indent * run.width }));
      return { size, alignment: 'center', fontSize, runs: indentedRuns };
    }
    default:
      return { size, alignment, ...arrangeLine(line, widget, widths) };
  }
}

/** Lays out a `TextItem` whose box has `size`. */
export function layOutItemText(lines: readonly string[], size: Size): TextLayout {
  const lineHeight = size.height / lines.length;
  return {
    size,
    fontSize: lineHeight / LINE_HEIGHT_EM,
    alignment: 'left',
    runs: lines.map((line, index) => ({
      text: line,
      left: 0,
      width: size.width,
      centerY: (index + 0.5) * lineHeight,
    })),
  };
}
