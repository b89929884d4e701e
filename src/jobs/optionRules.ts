import { PdfError } from '../pdf/PdfError';
import { BYTES_PER_MEGABYTE } from '../utils/byteUnits';
import { JobError } from './JobError';
import type { InputFacts } from './jobInput';
import { listPageIndexes, parsePageRanges } from './pageRanges';
import { parseDecimal, parseInteger, parseLine, type ParseResult } from './typedValues';

const MAX_WATERMARK_LENGTH = 50;
const MAX_HEADER_FOOTER_LENGTH = 100;
export const OPACITY_PERCENT_RANGE = { min: 5, max: 100 };
export const START_NUMBER_RANGE = { min: 0, max: 999_999 };

export interface NumberRange {
  min: number;
  max: number;
}

function isInRange(value: number, { min, max }: NumberRange): boolean {
  return value >= min && value <= max;
}

/** NaN becomes `min`. */
export function clampToRange(value: number, { min, max }: NumberRange): number {
  return value >= min ? Math.min(value, max) : min;
}

export function getSplitPageRange(pageCount: number): NumberRange {
  return { min: 1, max: pageCount - 1 };
}

export function parseSplitPage(text: string, pageCount: number): ParseResult<number> {
  const value = parseInteger(text);
  const range = getSplitPageRange(pageCount);
  if (isInRange(value, range)) return { value };
  return { value, error: new JobError('splitPageOutOfRange', { max: range.max }) };
}

export function parseSelectedPages(text: string, pageCount: number): ParseResult<number[]> {
  const result = parsePageRanges(text, pageCount);
  if (result.error || result.value.length > 0) return result;
  return { value: [], error: new JobError('noPagesSelected') };
}

/** Blank text selects every page. */
export function parsePagesOrAll(text: string, pageCount: number): ParseResult<number[]> {
  return text.trim() ? parseSelectedPages(text, pageCount) : { value: listPageIndexes(pageCount) };
}

export function parseRemovedPages(text: string, pageCount: number): ParseResult<number[]> {
  const result = parseSelectedPages(text, pageCount);
  if (result.error || result.value.length < pageCount) return result;
  return { value: result.value, error: new JobError('allPagesRemoved') };
}

export function parseWatermarkText(text: string): ParseResult<string> {
  const result = parseLine(text, MAX_WATERMARK_LENGTH);
  return result.value ? result : { value: '', error: new JobError('watermarkTextRequired') };
}

export function parseHeaderFooterText(text: string): ParseResult<string> {
  return parseLine(text, MAX_HEADER_FOOTER_LENGTH);
}

export function findHeaderError(header: string, footer: string): Error | undefined {
  const { value, error } = parseHeaderFooterText(header);
  const hasText = value !== '' || parseHeaderFooterText(footer).value !== '';
  return hasText ? error : new JobError('headerOrFooterRequired');
}

export function parseOpacityPercent(text: string): ParseResult<number> {
  const value = parseDecimal(text, '%');
  if (isInRange(value, OPACITY_PERCENT_RANGE)) return { value };
  return { value, error: new JobError('numberOutOfRange', OPACITY_PERCENT_RANGE) };
}

export function parseIntegerInRange(text: string, range: NumberRange): ParseResult<number> {
  const value = parseInteger(text);
  if (isInRange(value, range)) return { value };
  return { value, error: new JobError('wholeNumberOutOfRange', { ...range }) };
}

export function parseStartNumber(text: string): ParseResult<number> {
  return parseIntegerInRange(text, START_NUMBER_RANGE);
}

/** `text` is in megabytes, and the value is in bytes. */
export function parseTargetSize(text: string): ParseResult<number> {
  const value = Math.round(parseDecimal(text, 'MB') * BYTES_PER_MEGABYTE);
  return value > 0 ? { value } : { value, error: new JobError('targetSizeInvalid') };
}

export function findTargetSizeError(text: string, inputBytes: number): Error | undefined {
  const { value, error } = parseTargetSize(text);
  return error ?? (value >= inputBytes ? new JobError('targetAlreadyMet') : undefined);
}

export function findUnlockMethodError(
  method: 'text' | 'images',
  { isRenderOnly, placeholder }: InputFacts,
): Error | undefined {
  if (method === 'images') return placeholder && new PdfError(placeholder);
  return isRenderOnly ? new JobError('keepTextUnavailable') : undefined;
}

export function findPageOrderError(
  pageIndexes: readonly number[],
  pageCount: number,
): Error | undefined {
  const listedIndexes = new Set(pageIndexes);
  const hasEveryPage = listPageIndexes(pageCount).every((index) => listedIndexes.has(index));
  if (!hasEveryPage || pageIndexes.length !== pageCount) return new JobError('pageOrderInvalid');
  const isUnchanged = pageIndexes.every((pageIndex, position) => pageIndex === position);
  return isUnchanged ? new JobError('pageOrderUnchanged') : undefined;
}
