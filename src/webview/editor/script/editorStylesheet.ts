import { getSizeClass, NOTE_STYLESHEET, TEXT_SIZE_SCALES } from '../../../notes/noteStylesheet';
import { TEXT_SIZES } from '../../../notes/noteTree';

// Sizes the text that an input method is composing. See previewPendingMarks.
const SIZE_PREVIEW_RULES = TEXT_SIZES.map(
  (size) =>
    `font[face="${getSizeClass(size)}"] { font-family: inherit; font-size: ${TEXT_SIZE_SCALES[size]}rem; }`,
).join('\n');

/** Follows pell's own rules. `#editor` scrolls, so that the highlights move with the text. */
export const EDITOR_STYLESHEET = `
${NOTE_STYLESHEET}
${SIZE_PREVIEW_RULES}
html { -webkit-text-size-adjust: none; --match: #fef08a; --current-match: #fb923c; }
html[data-scheme="dark"] { color-scheme: dark; --match: #5c4a12; --current-match: #c2410c; }
#editor { overflow: hidden auto; overscroll-behavior: contain; }
#content {
  position: relative;
  height: auto;
  min-height: 100%;
  padding: 4px 16px 32px;
  overflow: visible;
  font-family: 'Inter Variable', system-ui, sans-serif;
  font-variant-ligatures: no-contextual;
}
/* A keystroke then lays out and paints its own section only. */
#content > div { contain: layout; }
@supports (overflow-clip-margin: 16px) {
  /* The margin keeps a wide list number and stacked accents from being clipped. */
  #content > div { contain: layout paint; overflow-clip-margin: 16px; }
}
/* Without scroll anchoring, the text would jump when a section above it gets its real height. */
@supports (overflow-anchor: auto) {
  /* Select all needs both ends of the note laid out. */
  #content.long > .skippable:not(:first-child, :last-child) { content-visibility: auto; }
}
#content [data-ltr] { direction: ltr; unicode-bidi: isolate; }
#content.blank::before {
  content: attr(aria-placeholder);
  position: absolute;
  color: var(--placeholder);
  pointer-events: none;
}
/* A box does not move with the text, so scroll anchoring must not follow it. */
#highlights { position: relative; overflow-anchor: none; }
#highlights mark { position: absolute; border-radius: 2px; background: var(--match); }
#highlights .current { background: var(--current-match); box-shadow: 0 0 0 2px var(--current-match); }
`;
