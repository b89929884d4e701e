import { TEXT_SIZES, type TextSize } from './noteTree';

/** The class of the element that contains a note's body. */
export const NOTE_BODY_CLASS = 'deckle-note';

/** Multiples of the editor font size. */
export const TEXT_SIZE_SCALES: Record<TextSize, number> = {
  small: 0.85,
  normal: 1,
  large: 1.25,
  heading: 1.5,
};

/** A multiple of the font size. */
export const LINE_HEIGHT = 1.5;
/** A multiple of the font size. */
export const PARAGRAPH_SPACING = 0.4;

export function getSizeClass(size: TextSize): string {
  return `size-${size}`;
}

export const SIZE_RULES = TEXT_SIZES.map(
  (size) => `.${getSizeClass(size)} { font-size: ${TEXT_SIZE_SCALES[size]}rem; }`,
).join('\n');

// A paragraph that starts away from its item's marker.
const DETACHED_PARAGRAPH =
  'p:first-child:is([style*="center"], [style*="right"], :dir(rtl)[style*="left"])';

// Indents are capped at a share of the width, so that the deepest list still has room for words.
// The marker of an aligned item is drawn as the start of its text.
const LIST_RULES = `
.${NOTE_BODY_CLASS} ul, .${NOTE_BODY_CLASS} ol { margin: 0; padding: 0; }
.${NOTE_BODY_CLASS} li { margin-inline-start: 2.25em; }
.${NOTE_BODY_CLASS} li li { margin-inline-start: min(2.25em, 8%); }
.${NOTE_BODY_CLASS} li li li li li { margin-inline-start: min(2.25em, 3.5%); }
.${NOTE_BODY_CLASS} li:has(> ${DETACHED_PARAGRAPH}) { list-style-type: none; }
.${NOTE_BODY_CLASS} ul > li > ${DETACHED_PARAGRAPH}::before { content: "\\2022\\2002"; }
.${NOTE_BODY_CLASS} ol > li > ${DETACHED_PARAGRAPH}::before { content: counter(list-item) ". "; }`;

/**
 * Shared by the editor, the HTML export and the PDF. Each document sets the editor font size on `html`:
 * sizes are in rem so that nested spans do not compound.
 */
export const NOTE_STYLESHEET = `
.${NOTE_BODY_CLASS} {
  font-size: 1rem;
  line-height: ${LINE_HEIGHT};
  white-space: pre-wrap;
  overflow-wrap: break-word;
  tab-size: 4;
}
.${NOTE_BODY_CLASS}, .${NOTE_BODY_CLASS} p, .${NOTE_BODY_CLASS} div, .${NOTE_BODY_CLASS} li {
  unicode-bidi: plaintext;
}
.${NOTE_BODY_CLASS} p { margin: 0 0 ${PARAGRAPH_SPACING}rem; }
.${NOTE_BODY_CLASS} li p { margin-bottom: ${PARAGRAPH_SPACING / 2}rem; }
${LIST_RULES}
.${NOTE_BODY_CLASS} hr { margin: 0.75em 0; border: 0; border-top: 1px solid; color: inherit; opacity: 0.3; }
${SIZE_RULES}
`;
