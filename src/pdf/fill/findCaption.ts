import { getWordBounds, type PageWord, type Rectangle } from '../text/pageLayout';

/** Words that follow each other closely on one line. */
interface Phrase extends Rectangle {
  text: string;
}

// In points.
const MAX_WORD_GAP = 7;
const MAX_ADJACENT_GAP = 24;
const MAX_GAP_ABOVE = 8;
const MAX_OVERLAP = 5;

function isOnSameLine(first: Rectangle, second: Rectangle): boolean {
  const middle = (first.top + first.bottom) / 2;
  return middle > second.top && middle < second.bottom;
}

/** Leaves out dot leaders and bare numbers. */
export function listPhrases(words: readonly PageWord[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (const word of words) {
    if (word.angle !== 0 || /^[._…]+$/.test(word.text)) continue;
    const bounds = getWordBounds(word);
    const phrase = phrases.at(-1);
    if (
      phrase &&
      isOnSameLine(bounds, phrase) &&
      Math.abs(bounds.left - phrase.right) < MAX_WORD_GAP
    ) {
      phrase.text += ` ${word.text}`;
      phrase.right = bounds.right;
    } else {
      phrases.push({ ...bounds, text: word.text });
    }
  }
  return phrases.filter(({ text }) => /\p{L}{2}/u.test(text));
}

function findNearestText(
  phrases: readonly Phrase[],
  getGap: (phrase: Phrase) => number,
  maxGap: number,
): string | undefined {
  const candidates = phrases.filter(
    (phrase) => getGap(phrase) > -MAX_OVERLAP && getGap(phrase) < maxGap,
  );
  return candidates.sort((first, second) => getGap(first) - getGap(second))[0]?.text;
}

/** A button's caption usually follows it, and any other field's stands before or above it. */
export function findCaption(
  phrases: readonly Phrase[],
  field: Rectangle,
  isButton: boolean,
): string | undefined {
  const row = phrases.filter((phrase) => isOnSameLine(phrase, field));
  const column = phrases.filter(({ left, right }) => left < field.right && right > field.left);
  const getGapBefore = ({ right }: Phrase): number => field.left - right;
  return (
    findNearestText(isButton ? row : [], ({ left }) => left - field.right, MAX_ADJACENT_GAP) ??
    findNearestText(row, getGapBefore, MAX_ADJACENT_GAP) ??
    findNearestText(column, ({ bottom }) => field.top - bottom, MAX_GAP_ABOVE) ??
    findNearestText(row, getGapBefore, Infinity)
  );
}
