import { parseIntegerInRange } from '../optionRules';

/** Returns what is printed on the page, such as `iv`, or else its position. */
export function getPageLabel(pageLabels: readonly string[], pageIndex: number): string {
  return pageLabels[pageIndex]?.trim() || String(pageIndex + 1);
}

/** A label takes precedence over a position, because a book's index cites its labels. */
export function findPageNumber(
  typedText: string,
  pageLabels: readonly string[],
  pageCount: number,
): number | undefined {
  const text = typedText.trim();
  if (text === '') return undefined;
  const labels = pageLabels.map((label) => label.trim());
  const labelIndex = labels.includes(text)
    ? labels.indexOf(text)
    : labels.findIndex((label) => label.toLowerCase() === text.toLowerCase());
  if (labelIndex >= 0) return labelIndex + 1;
  const { value, error } = parseIntegerInRange(text, { min: 1, max: pageCount });
  return error ? undefined : value;
}
