import { JobError } from './JobError';

/** The meaning of a form value. If `error` is set, `value` is only a best effort. */
export interface ParseResult<Value> {
  value: Value;
  error?: Error;
}

const FORMAT_CHARACTERS = /\p{Cf}/gu;
// Arabic-Indic, Persian, Devanagari and Bengali digits, which NFKC leaves unchanged.
const LOCAL_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;
const LOCAL_ZERO_CODES = [0x0660, 0x06f0, 0x0966, 0x09e6];
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:[ ,.'’]\d{3})+$/;
const DECIMAL_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - LOCAL_ZERO_CODES.findLast((zeroCode) => zeroCode <= code)!);
}

/** Maps full-width forms, local digits and typographic spaces to ASCII, and trims the result. */
export function normalizeNumericText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(LOCAL_DIGITS, toAsciiDigit)
    .trim();
}

/** Accepts a decimal point or comma, and a trailing `unit`. Returns NaN for anything else. */
export function parseDecimal(text: string, unit = ''): number {
  const digits = normalizeNumericText(text).replace(new RegExp(`\\s*${unit}$`, 'i'), '');
  return DECIMAL_NUMBER.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

/** Accepts thousands separators. Returns NaN for anything but a non-negative integer. */
export function parseInteger(text: string): number {
  const digits = normalizeNumericText(text);
  const value = parseDecimal(GROUPED_INTEGER.test(digits) ? digits.replace(/\D/g, '') : digits);
  return Number.isInteger(value) ? value : NaN;
}

/** Returns `text` as one trimmed line. `maxLength` counts code points. */
export function parseLine(text: string, maxLength: number): ParseResult<string> {
  const line = text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]/gu, ' ')
    .trim();
  const isBlank = line.replace(FORMAT_CHARACTERS, '').trim() === '';
  if (isBlank) return { value: '' };
  const { length } = [...line];
  if (length <= maxLength) return { value: line };
  return { value: line, error: new JobError('textTooLong', { maxLength, length }) };
}
