import { buildRawPdf, formatStream } from './buildPdf';

interface PageSyntax {
  /** Added to the page dictionary. */
  entries?: string;
  /** Appended to the page's content stream. */
  content?: string;
}

/** Literal PDF syntax in which `@label` is a reference. Pages are `@page1`, `@page2` and so on. */
export interface PdfSyntax {
  pageCount?: number;
  /** Page n shows this text and n. */
  pageText?: string;
  catalog?: string;
  info?: string;
  /** Added to the resources that all pages inherit, which hold Helvetica as `/F`. */
  resources?: string;
  pages?: Record<number, PageSyntax>;
  objects?: Record<string, string>;
}

export function buildLabeledPdf(syntax: PdfSyntax = {}): Uint8Array {
  const { pageCount = 3, pageText = 'Page', catalog = '', info = '', resources = '' } = syntax;
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  const kids = pageNumbers.map((pageNumber) => `@page${pageNumber}`).join('');
  const bodyByLabel: Record<string, string> = {
    catalog: `<</Type/Catalog/Pages @pages ${catalog}>>`,
    info: `<<${info}>>`,
    font: '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    resources: `<</Font<</F @font>>${resources}>>`,
    pages: `<</Type/Pages/Count ${pageCount}/Kids[${kids}]/MediaBox[0 0 595 842]/Resources @resources>>`,
  };
  for (const pageNumber of pageNumbers) {
    const { entries = '', content = '' } = syntax.pages?.[pageNumber] ?? {};
    bodyByLabel[`page${pageNumber}`] =
      `<</Type/Page/Parent @pages/Contents @content${pageNumber} ${entries}>>`;
    bodyByLabel[`content${pageNumber}`] = formatStream(
      `/P<</MCID 0>>BDC BT/F 18 Tf 72 720 Td(${pageText} ${pageNumber})Tj ET EMC ${content}`,
    );
  }
  Object.assign(bodyByLabel, syntax.objects);

  const numberByLabel = new Map(Object.keys(bodyByLabel).map((label, index) => [label, index + 1]));
  function resolveLabels(text: string): string {
    return text.replace(/@(\w+)/g, (_match, label: string) => {
      if (!numberByLabel.has(label)) throw new Error(`no object has the label ${label}`);
      return ` ${numberByLabel.get(label)} 0 R`;
    });
  }
  return buildRawPdf(Object.values(bodyByLabel).map(resolveLabels), resolveLabels('/Info @info'));
}

export function formatAnnotation(subtype: string, entries: string): string {
  return `<</Type/Annot/Subtype/${subtype}/Rect[72 600 272 620]${entries}>>`;
}

export function formatFormXObject(content: string, entries = ''): string {
  return formatStream(content, `/Subtype/Form/BBox[0 0 595 842]${entries}`);
}

/** Returns objects labeled `${prefix}0` to `${prefix}${count - 1}`. */
export function generateObjects(
  prefix: string,
  count: number,
  formatBody: (index: number) => string,
): Record<string, string> {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [`${prefix}${index}`, formatBody(index)]),
  );
}
