import { buildRawPdf, formatStream, toText } from './buildPdf';

interface SinglePageOptions {
  /** The page's entries, apart from /Type, /Parent and /Contents. */
  pageEntries?: string;
  content?: string;
  /** Numbered from 5. */
  objects?: readonly string[];
}

export function buildSinglePagePdf({
  pageEntries = '/MediaBox[0 0 400 600]',
  content = '',
  objects = [],
}: SinglePageOptions = {}): Uint8Array {
  return buildRawPdf([
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    `<</Type/Page/Parent 2 0 R/Contents 4 0 R${pageEntries}>>`,
    formatStream(content),
    ...objects,
  ]);
}

/** Builds a page of 300 by 200 points that one image fills. `objects` are numbered from 6. */
export function buildImagePdf(
  data: Uint8Array,
  imageEntries: string,
  objects: readonly string[] = [],
): Uint8Array {
  return buildSinglePagePdf({
    pageEntries: '/MediaBox[0 0 300 200]/Resources<</XObject<</Image 5 0 R>>>>',
    content: '300 0 0 200 0 0 cm /Image Do',
    objects: [formatStream(toText(data), `/Subtype/Image${imageEntries}`), ...objects],
  });
}
