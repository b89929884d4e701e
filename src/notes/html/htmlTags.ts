function createTagSet(names: string): ReadonlySet<string> {
  return new Set(names.trim().split(/\s+/));
}

/** Elements that start and end a line. */
export const BLOCK_TAGS = createTagSet(`
  address article aside blockquote body caption center dd details dialog div dl dt fieldset
  figcaption figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main menu nav ol
  option p pre section summary table textarea tr ul
`);

/** Elements whose content is not visible text. */
export const HIDDEN_TAGS = createTagSet(`
  audio canvas datalist iframe noembed noframes noscript object script style svg template title
  video xml
`);
