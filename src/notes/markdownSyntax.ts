// Text that CommonMark would change, and that import therefore reads as typed.

/**
 * A TeX formula on one line. As in Pandoc, no space follows the opening `$` or precedes the closing
 * one, and neither is inside a word, so that prices are not a formula.
 */
export const INLINE_FORMULA = /\$(?![\s$*])(?:\\.|[^\\$`\n])*(?<!\s)\$(?![\p{L}\p{N}])/u;
