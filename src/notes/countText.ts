export interface TextCounts {
  wordCount: number;
  characterCount: number;
}

const WORD = /\S+/g;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts runs of non-whitespace, and code points including spaces and line breaks. */
export function countText(bodyText: string): TextCounts {
  return {
    wordCount: bodyText.match(WORD)?.length ?? 0,
    characterCount: bodyText.length - (bodyText.match(SURROGATE_PAIR)?.length ?? 0),
  };
}
