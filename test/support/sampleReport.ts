import { formatAnnotation, type PdfSyntax } from './buildLabeledPdf';
import { formatStream } from './buildPdf';

/** Three pages with one or two of each structure that the page tools have to keep. */
export const SAMPLE_REPORT: PdfSyntax = {
  info: '/Title(Report)/Producer(Typesetter)',
  catalog: `
    /Outlines @outline
    /Names<</Dests<</Names[(end)[@page3/Fit](start)[@page1/Fit]]>>
      /EmbeddedFiles<</Names[(data.txt)<</Type/Filespec/F(data.txt)/EF<</F @attachment>>>>]>>>>
    /AcroForm<</Fields[@nameField @dateField]>>
    /OCProperties<</OCGs[@layer]/D<</OFF[@layer]/Order[@layer]>>>>
    /PageLabels<</Nums[0<</S/r>>1<</S/D/P(A-)/St 7>>]>>`,
  pages: {
    1: { entries: '/Annots[@endLink @nameField]' },
    3: { entries: '/Annots[@startLink @dateField]/Rotate 90' },
  },
  objects: {
    outline: '<</First @startItem/Last @endItem/Count 2>>',
    startItem: '<</Title(Start)/Parent @outline/Next @endItem/Dest(start)>>',
    endItem: '<</Title(End)/Parent @outline/Prev @startItem/A<</S/GoTo/D[@page3/Fit]>>>>',
    endLink: formatAnnotation('Link', '/A<</S/GoTo/D(end)>>'),
    startLink: formatAnnotation('Link', '/Dest[@page1/Fit]'),
    nameField: formatAnnotation('Widget', '/FT/Tx/T(name)/V(Ada)'),
    dateField: formatAnnotation('Widget', '/FT/Tx/T(date)/V(1 May)'),
    attachment: formatStream('attached text'),
    layer: '<</Type/OCG/Name(Draft)>>',
  },
};
