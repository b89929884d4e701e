// Lookup tables, indexed by byte, for the character classes of PDF syntax.

/** Stands for the byte after the last one, and is in no class. */
export const END_OF_DATA = 256;

function createByteClass(pattern: RegExp): boolean[] {
  return Array.from(
    { length: END_OF_DATA + 1 },
    (_, byte) => byte !== END_OF_DATA && pattern.test(String.fromCharCode(byte)),
  );
}

export const IS_WHITESPACE = createByteClass(/[\0\t\n\f\r ]/);
export const IS_REGULAR = createByteClass(/[^\0\t\n\f\r ()<>[\]{}/%]/);
export const IS_DIGIT = createByteClass(/\d/);
export const IS_NUMERIC = createByteClass(/[\d.+-]/);
