import { PDFDict, PDFDocument } from 'pdf-lib/cjs';

import { getArray, getDict } from '../../../src/pdf/core/pdfObjects';
import { formatAnnotation, formatFormXObject, type PdfSyntax } from '../../support/buildLabeledPdf';
import { formatStream } from '../../support/buildPdf';
import { readAnnotations, removeSecondPage } from '../../support/pageTools';
import { readAllContent, readPageTexts } from '../../support/readPdf';

describe('a removed page', () => {
  it.each<[string, PdfSyntax]>([
    ['an entry that the engine does not know', { catalog: '/Custom<</Target @page2>>' }],
    ['the old page tree', { catalog: '/Custom @pages' }],
    ['a thread of direct objects', { catalog: '/Threads[<</F<</P @page1/N<</P @page2>>>>>>]' }],
    ['a copy outside the page tree', { catalog: '/Custom<</Type/Page/Contents @content2>>' }],
    ['its name', { catalog: '/Names<</Pages<</Names[(Secret)@page2]>>>>' }],
    ['web capture records', { catalog: '/Names<</URLS<</Names[(Secret)<</O[@page2]>>]>>>>' }],
    [
      "an application's private copy of the document",
      {
        catalog: '/PieceInfo<</Editor<</Private(Secret)>>>>',
        pages: { 1: { entries: '/PieceInfo<</Illustrator<</Private(Secret)>>>>' } },
      },
    ],
    [
      'its own thread',
      {
        catalog: '/Threads[@thread]',
        objects: {
          thread: '<</F @bead/I<</Title(Secret)>>>>',
          bead: '<</T @thread/N @bead/V @bead/P @page2>>',
        },
      },
    ],
    [
      'a file that is attached to it',
      {
        pages: { 2: { entries: '/Annots[@clip]' } },
        objects: {
          clip: formatAnnotation('FileAttachment', '/FS<</EF<</F @file>>>>'),
          file: formatStream('Secret'),
        },
      },
    ],
    [
      "the catalog's copy of its stamp",
      {
        catalog: '/Names<</AP<</Names[(Inner)@artwork(Outer)@appearance]>>>>',
        pages: { 2: { entries: `/Annots[${formatAnnotation('Stamp', '/AP<</N @appearance>>')}]` } },
        objects: {
          appearance: formatFormXObject(
            '/FRM Do',
            '/Name/Secret/Resources<</XObject<</FRM @artwork>>>>',
          ),
          artwork: formatFormXObject('(Secret)Tj'),
        },
      },
    ],
  ])('does not survive through %s', async (_description, syntax) => {
    expect(readAllContent(await removeSecondPage(syntax))).not.toMatch(/Secret|Page 2/);
  });

  it('loses its XMP thumbnail while the rest of the XMP stays', async () => {
    const output = await removeSecondPage({
      catalog: '/Metadata @xmp',
      objects: {
        xmp: formatStream(`<xmp:Thumbnails/><xmp:PageInfo><xmpGImg:image>Secret</xmpGImg:image>
          </xmp:PageInfo><dc:title>Report</dc:title>`),
      },
    });
    expect(readAllContent(output)).toContain('<dc:title>Report</dc:title>');
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it("loses its comment and the comment's popup, while a reply on a kept page stays", async () => {
    const output = await removeSecondPage({
      pages: { 1: { entries: '/Annots[@reply @popup]' }, 2: { entries: '/Annots[@comment]' } },
      objects: {
        comment: formatAnnotation('Text', '/Contents(Secret)/Popup @popup'),
        popup: formatAnnotation('Popup', '/Parent @comment/Contents(Secret)'),
        reply: formatAnnotation('Text', '/Contents(Agreed)/IRT @comment'),
      },
    });
    expect(await readAnnotations(output)).toMatchObject([{ contentsObj: { str: 'Agreed' } }]);
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('does not take along an annotation that a kept page lists too', async () => {
    const output = await removeSecondPage({
      pages: { 1: { entries: '/Annots[@note]' }, 2: { entries: '/Annots[@note]' } },
      objects: { note: formatAnnotation('Text', '/Contents(Shared)/P @page2') },
    });
    expect(await readAnnotations(output)).toMatchObject([{ contentsObj: { str: 'Shared' } }]);
  });

  it('does not take along a named appearance that it does not use', async () => {
    const output = await removeSecondPage({
      catalog: '/Names<</AP<</Names[(Icon)@icon]>>>>',
      objects: { icon: formatFormXObject('(Tick)Tj') },
    });
    expect(readAllContent(output)).toContain('(Tick)Tj');
  });

  it('does not take along a content stream that a kept page shares', async () => {
    const output = await removeSecondPage({ objects: { content3: '[@content2]' } });
    expect(await readPageTexts(output)).toEqual(['Page 1', 'Page 2']);
  });

  it('is unlinked from a thread that continues on kept pages', async () => {
    const output = await removeSecondPage({
      catalog: '/Threads[@thread]',
      objects: {
        thread: '<</F @bead2>>',
        bead2: '<</T @thread/V @bead1/N @bead3/P @page2>>',
        bead3: '<</V @bead2/N @bead1/P @page3>>',
        bead1: '<</V @bead3/N @bead2/P @page1>>',
      },
    });
    // pdf.js does not read threads.
    const document = await PDFDocument.load(output);
    const firstBead = getDict(getArray(document.catalog, 'Threads')?.lookup(0, PDFDict), 'F');
    const secondBead = getDict(firstBead, 'N');
    expect(getDict(firstBead, 'P')).toBe(document.getPage(1).node);
    expect(getDict(secondBead, 'P')).toBe(document.getPage(0).node);
    expect(getDict(secondBead, 'N')).toBe(firstBead);
    expect(getDict(firstBead, 'V')).toBe(secondBead);
  });
});
