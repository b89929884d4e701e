import { PdfError } from '../pdf/PdfError';
import { toggleMember } from '../utils/toggleMember';
import { JobError } from './JobError';
import { normalizeNumericText, type ParseResult } from './typedValues';

// Hyphens, dashes, the minus sign, and the range marks of East Asian keyboards.
const DASHES = /\s*[-\u2010-\u2015\u2212~\u301c\u30fc]+\s*/g;
const SEPARATORS = /[\s,;\u060c\u061b\u3001]+/;
const PAGE_RANGE = /^(?:\d+-?|\d*-\d+)$/;

export function listPageIndexes(pageCount: number): number[] {
  return Array.from({ length: pageCount }, (_, pageIndex) => pageIndex);
}

function splitRanges(text: string): string[] {
  return normalizeNumericText(text)
    .replace(DASHES, '-')
    .split(SEPARATORS)
    .filter((range) => range !== '');
}

function parsePageRange(range: string, pageCount: number): ParseResult<number[]> {
  if (!PAGE_RANGE.test(range)) {
    return { value: [], error: new JobError('pageRangeMalformed', { range }) };
  }
  const bounds = range.split('-');
  const firstPage = Number(bounds[0] || 1);
  const lastPage = Number(bounds.at(-1) || pageCount);
  if (firstPage === 0 || lastPage === 0) return { value: [], error: new JobError('pageZero') };
  if (bounds[1] && firstPage > lastPage) {
    return { value: [], error: new JobError('pageRangeReversed', { range }) };
  }
  const page = Math.max(firstPage, lastPage);
  if (page > pageCount) {
    return { value: [], error: new PdfError('pageOutOfRange', { page, pageCount }) };
  }
  const length = lastPage - firstPage + 1;
  return { value: Array.from({ length }, (_, offset) => firstPage - 1 + offset) };
}

/**
 * Parses 1-based ranges such as `1-3, 7, 9-`. The value holds the sorted, distinct page indexes of
 * all valid ranges, and the error describes the first invalid range.
 */
export function parsePageRanges(text: string, pageCount: number): ParseResult<number[]> {
  const results = splitRanges(text).map((range) => parsePageRange(range, pageCount));
  const pageIndexes = new Set(results.flatMap(({ value }) => value));
  return {
    value: [...pageIndexes].sort((first, second) => first - second),
    error: results.find(({ error }) => error)?.error,
  };
}

/** The inverse of `parsePageRanges`. */
export function formatPageRanges(pageIndexes: Iterable<number>): string {
  const ranges: { first: number; last: number }[] = [];
  for (const pageIndex of [...pageIndexes].sort((first, second) => first - second)) {
    const range = ranges.at(-1);
    if (range?.last === pageIndex) range.last++;
    else ranges.push({ first: pageIndex + 1, last: pageIndex + 1 });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(', ');
}

/** Adds a page to the ranges in `text`, or removes it. Invalid ranges stay, to be corrected. */
export function togglePageInRanges(text: string, pageIndex: number, pageCount: number): string {
  const pageIndexes = toggleMember(new Set(parsePageRanges(text, pageCount).value), pageIndex);
  const invalidRanges = splitRanges(text).filter((range) => parsePageRange(range, pageCount).error);
  return [formatPageRanges(pageIndexes), ...invalidRanges].filter((part) => part !== '').join(', ');
}
