import { PDFName, type PDFDict } from 'pdf-lib/cjs';

/** Copies the entries at `keys`, and returns `target`. */
export function copyEntries(source: PDFDict, target: PDFDict, keys: readonly string[]): PDFDict {
  for (const key of keys) {
    const name = PDFName.of(key);
    const value = source.get(name);
    if (value) target.set(name, value);
  }
  return target;
}
