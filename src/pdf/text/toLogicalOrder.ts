// The letters of the Hebrew, Arabic, Syriac, Thaana and N'Ko blocks.
const RTL_LETTER = /(?=\p{L})[\u0590-\u08ff]/u;

interface TextItem {
  text: string;
}

type Predicate = (item: TextItem) => boolean;

export function isRightToLeft({ text }: TextItem): boolean {
  return RTL_LETTER.test(text);
}

/** A run extends from a member to the last member before the next opposite item. */
function reverseRuns<Item extends TextItem>(
  items: readonly Item[],
  isMember: Predicate,
  isOpposite: Predicate,
): Item[] {
  const output: Item[] = [];
  let run: Item[] = [];
  let neutralItems: Item[] = [];
  for (const item of items) {
    if (isMember(item)) {
      run.push(...neutralItems, item);
      neutralItems = [];
    } else if (run.length > 0 && !isOpposite(item)) {
      neutralItems.push(item);
    } else {
      output.push(...run.reverse(), ...neutralItems, item);
      run = [];
      neutralItems = [];
    }
  }
  return output.concat(run.reverse(), neutralItems);
}

/**
 * Reorders glyphs or words, given from left to right, as they are read. An item that matches
 * `leftToRightPattern` keeps its order with its neighbours inside right-to-left text.
 */
export function toLogicalOrder<Item extends TextItem>(
  items: Item[],
  leftToRightPattern: RegExp,
): Item[] {
  const rightToLeftCount = items.filter(isRightToLeft).length;
  if (rightToLeftCount === 0) return items;
  const isLeftToRight: Predicate = (item) =>
    !isRightToLeft(item) && leftToRightPattern.test(item.text);
  return rightToLeftCount >= items.filter(isLeftToRight).length
    ? reverseRuns(items.toReversed(), isLeftToRight, isRightToLeft)
    : reverseRuns(items, isRightToLeft, isLeftToRight);
}
