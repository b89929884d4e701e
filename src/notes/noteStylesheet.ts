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

export function getSizeClass(size: TextSize): string {
  return `size-${size}`;
}

const SIZE_RULES = TEXT_SIZES.map(
  (size) => `.${getSizeClass(size)} { font-size: ${TEXT_SIZE_SCALES[size]}rem; }`,
).join('\n');

/**
 * Shared by the editor, the HTML export and the PDF. The page sets the editor font size on `html`:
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
.${NOTE_BODY_CLASS} p { margin: 0; }
.${NOTE_BODY_CLASS} ul, .${NOTE_BODY_CLASS} ol { margin: 0; padding: 0; }
.${NOTE_BODY_CLASS} li { margin-inline-start: 2.25em; }
.${NOTE_BODY_CLASS} hr { margin: 0.75em 0; border: 0; border-top: 1px solid; color: inherit; opacity: 0.3; }
${SIZE_RULES}
`;
