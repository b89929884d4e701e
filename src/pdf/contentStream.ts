import type { PDFContext, PDFRef } from 'pdf-lib/cjs';

import { encodeLatin1 } from '../utils/latin1';

export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

// Five decimals keep JavaScript from printing an exponent, which PDF syntax does not allow.
const ROUNDING_FACTOR = 1e5;

export function formatNumber(value: number): string {
  return String(Math.round(value * ROUNDING_FACTOR) / ROUNDING_FACTOR);
}

export function formatNumbers(values: readonly number[]): string {
  return values.map(formatNumber).join(' ');
}

/** Returns the operator that multiplies the current transformation by `matrix`. */
export function formatTransform(matrix: Matrix): string {
  return `${formatNumbers(matrix)} cm`;
}

export function registerContent(context: PDFContext, operators: string): PDFRef {
  return context.register(context.stream(encodeLatin1(operators)));
}
