import { buildLabeledPdf, formatAnnotation } from './buildLabeledPdf';

function formatLines(...lines: string[]): string {
  return `BT/Latin 12 Tf 15 TL 72 690 Td${lines.map((line) => `(${line})'`).join('')}ET`;
}

/** Twelve pages labelled i, ii and 1 to 10, with contents, a web link and two cafés. */
export function buildSampleBook(): Uint8Array {
  return buildLabeledPdf({
    pageCount: 12,
    pageText: 'Sheet',
    catalog: `/Outlines<</First @preface>>/PageLabels<</Nums[0<</S/r>>2<</S/D>>]>>
      /Names<</Dests<</Names[(ferry)[@page9/Fit]]>>>>`,
    pages: {
      1: { entries: '/Annots[@webLink]' },
      5: {
        content: formatLines(
          'They met in the Caf\\351 by the water and talked of the har-',
          'bour until the lamps came on along the far side of the quay.',
        ),
      },
      9: { content: formatLines('The cafe was shut when the ferry came.') },
    },
    objects: {
      resources: '<</Font<</F @font/Latin @latinFont>>>>',
      latinFont: '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>',
      preface: '<</Title(Preface)/Dest[@page2/Fit]/Next @broken>>',
      broken: '<</Title(Broken)/Dest(missing)/Next @part>>',
      part: '<</Title(Part One)/First @harbour>>',
      harbour: '<</Title(The\\rHarbour)/A<</S/GoTo/D[@page5/Fit]>>/Next @ferry>>',
      ferry: '<</Title(The Ferry)/Dest(ferry)>>',
      webLink: formatAnnotation('Link', '/A<</S/URI/URI(https://example.org/errata)>>'),
    },
  });
}
