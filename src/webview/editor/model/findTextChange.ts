/** `text` replaces the old text from `start` up to, but not including, `end`. */
interface TextChange {
  start: number;
  end: number;
  text: string;
}

function isLowSurrogate(text: string, offset: number): boolean {
  return /[\udc00-\udfff]/.test(text.charAt(offset));
}

/** `caretOffset` is the caret in `newText`: it locates an edit among repeated characters. */
export function findTextChange(oldText: string, newText: string, caretOffset: number): TextChange {
  let start = 0;
  let oldEnd = oldText.length;
  let newEnd = newText.length;
  function trimCommonSuffix(minNewEnd: number): void {
    while (oldEnd > start && newEnd > minNewEnd && oldText[oldEnd - 1] === newText[newEnd - 1]) {
      oldEnd -= 1;
      newEnd -= 1;
    }
  }
  trimCommonSuffix(caretOffset);
  while (start < Math.min(oldEnd, newEnd) && oldText[start] === newText[start]) start += 1;
  // Autocorrect can change a word that ends before the caret.
  trimCommonSuffix(start);
  // Two different emoji can share a surrogate, and a pair must stay in one run.
  if (start > 0 && isLowSurrogate(oldText, start)) start -= 1;
  if (isLowSurrogate(oldText, oldEnd)) {
    oldEnd += 1;
    newEnd += 1;
  }
  return { start, end: oldEnd, text: newText.slice(start, newEnd) };
}
