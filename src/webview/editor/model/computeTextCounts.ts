import { countText, type TextCounts } from '../../../notes/countText';
import { getLineText, type Line } from './lines';

const countsByLine = new WeakMap<Line, TextCounts>();

/** Equals `countText` of the body text, but recounts only the lines that have changed. */
export function computeTextCounts(lines: readonly Line[]): TextCounts {
  const paragraphs = lines.filter((line) => line.type === 'paragraph');
  const lineBreakCount = paragraphs.length - 1;
  const totals = { wordCount: 0, characterCount: lineBreakCount };
  for (const line of paragraphs) {
    const counts = countsByLine.get(line) ?? countText(getLineText(line));
    countsByLine.set(line, counts);
    totals.wordCount += counts.wordCount;
    totals.characterCount += counts.characterCount;
  }
  return totals;
}
