function createTagSet(names: string): ReadonlySet<string> {
  return new Set(names.trim().split(/\s+/));
}

/** Elements that start and end a line. */
export const BLOCK_TAGS = createTagSet(`
  address article aside blockquote body caption center dd details dialog div dl dt fieldset
  figcaption figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol
  option p pre section summary table td textarea th tr ul
`);

/** Elements whose content is not visible text. */
export const HIDDEN_TAGS = createTagSet(`
  audio canvas datalist iframe noembed noframes noscript object script style svg template title
  video xml
`);

const OTHER_TAGS = createTagSet(`
  a abbr b bdi bdo big br button cite code col colgroup del dfn em embed font head html i img input
  ins kbd label link mark meta picture q rp rt ruby s samp select small source span strike strong
  sub sup tbody tfoot thead time tt u var wbr
`);

/** Returns true for an HTML element whose content is parsed as markup and displayed. */
export function isContentTag(name: string): boolean {
  return name !== 'textarea' && (BLOCK_TAGS.has(name) || OTHER_TAGS.has(name));
}
