import type { PdfSyntax } from './buildLabeledPdf';
import { formatStream } from './buildPdf';

/** A PDF as LibreOffice exports it with its source document, plus one ordinary attachment. */
export const HYBRID_PDF: PdfSyntax = {
  catalog:
    '/AF[@sourceSpec]/Names<</EmbeddedFiles<</Names[(Original.odt)@sourceSpec(Terms)@spec]>>>>',
  objects: {
    sourceSpec: '<</Desc(Embedded original document of this PDF file)/EF<</F @source>>>>',
    source: formatStream('SECRET'),
    spec: '<</F(Terms.txt)/EF<</F @file>>>>',
    file: formatStream('Terms of sale'),
  },
};
