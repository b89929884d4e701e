// The operators are those of Type 2 charstrings (Adobe Technical Note 5177).
import { createView } from './fontTables';
import { readCompactInteger, SHORT_INTEGER, type CompactFont } from './readCompactFont';

const Operator = { CallLocal: 10, Return: 11, Escape: 12, EndChar: 14, CallGlobal: 29 };
const STEM_OPERATORS = [1, 3, 18, 23];
const MASK_OPERATORS = [19, 20];
/** Dot sections and curves. The other escaped operators compute, which could select a subroutine. */
const DRAWING_ESCAPES = [0, 34, 35, 36, 37];
const FIRST_OPERAND_BYTE = 32;
const FIXED_NUMBER = 255;
const MAX_CALL_DEPTH = 10;
const MAX_CALLS_PER_GLYPH = 1000;
const ACCENT_OPERAND_COUNT = 4;

/** The names of the printable ASCII characters have the string ids from 1, in order. */
export function getAsciiStringId(code: number): number {
  return code - 31;
}

/** Adds the glyph and its subroutines to `usedParts`. Returns the operands of its `endchar`. */
function traceGlyph(font: CompactFont, glyphId: number, usedParts: Set<Uint8Array>): number[] {
  const stack: number[] = [];
  let stemCount = 0;
  let callCount = 0;

  function callSubroutine(subroutines: readonly Uint8Array[], depth: number): boolean {
    const { length } = subroutines;
    const largeBias = length < 33_900 ? 1131 : 32_768;
    const subroutine = subroutines[(stack.pop() ?? NaN) + (length < 1240 ? 107 : largeBias)];
    if (!subroutine || depth > MAX_CALL_DEPTH || ++callCount > MAX_CALLS_PER_GLYPH)
      throw new RangeError(`invalid call in glyph ${glyphId}`);
    return tracePart(subroutine, depth);
  }

  /** Returns whether the glyph has ended. */
  function tracePart(part: Uint8Array, depth: number): boolean {
    usedParts.add(part);
    const view = createView(part);
    for (let offset = 0; offset < part.length; offset++) {
      const byte = part[offset]!;
      if (byte === Operator.EndChar || byte === Operator.Return) return byte === Operator.EndChar;
      if (byte >= FIRST_OPERAND_BYTE || byte === SHORT_INTEGER) {
        const [value, length] =
          byte === FIXED_NUMBER ? [view.getInt16(offset + 1), 5] : readCompactInteger(view, offset);
        stack.push(value);
        offset += length - 1;
      } else if (byte === Operator.CallLocal || byte === Operator.CallGlobal) {
        const subroutines =
          byte === Operator.CallLocal ? font.localSubroutines[glyphId]! : font.globalSubroutines;
        if (callSubroutine(subroutines, depth + 1)) return true;
      } else {
        const isMask = MASK_OPERATORS.includes(byte);
        if (isMask || STEM_OPERATORS.includes(byte)) stemCount += stack.length >> 1;
        if (isMask) offset += Math.ceil(stemCount / 8);
        if (byte === Operator.Escape && !DRAWING_ESCAPES.includes(view.getUint8(++offset))) {
          throw new RangeError(`arithmetic in glyph ${glyphId}`);
        }
        stack.length = 0;
      }
    }
    return false;
  }

  tracePart(font.charStrings[glyphId] ?? new Uint8Array(0), 0);
  return stack;
}

/**
 * Overwrites, in place, the outlines that `glyphIds` do not need. No offset changes, and the runs
 * of one byte deflate to almost nothing. Throws a `RangeError` if a glyph cannot be followed.
 */
export function subsetCompactFont(font: CompactFont, glyphIds: readonly number[]): void {
  const usedParts = new Set<Uint8Array>();
  const keptIds = new Set([0, ...glyphIds]);
  for (const glyphId of keptIds) {
    const operands = traceGlyph(font, glyphId, usedParts);
    // An accented letter ends with the standard codes of its letter and its accent.
    const codes = operands.length >= ACCENT_OPERAND_COUNT ? operands.slice(-2) : [];
    for (const code of codes) keptIds.add(font.charset.indexOf(getAsciiStringId(code)));
  }
  for (const part of font.charStrings) if (!usedParts.has(part)) part.fill(Operator.EndChar);
  for (const part of [font.globalSubroutines, ...new Set(font.localSubroutines)].flat()) {
    if (!usedParts.has(part)) part.fill(Operator.Return);
  }
}
