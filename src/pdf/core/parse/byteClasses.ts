// Lookup tables, indexed by byte, for the character classes of PDF syntax.

export const CHARACTERS = Array.from({ length: 256 }, (_, byte) => String.fromCharCode(byte));

function createByteClass(pattern: RegExp): boolean[] {
  return CHARACTERS.map((character) => pattern.test(character));
}

export const IS_WHITESPACE = createByteClass(/[\0\t\n\f\r ]/);
export const IS_REGULAR = createByteClass(/[^\0\t\n\f\r ()<>[\]{}/%]/);
export const IS_DIGIT = createByteClass(/\d/);
export const IS_NUMERIC = createByteClass(/[\d.+-]/);
