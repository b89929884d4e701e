import { deflateSync } from 'node:zlib';

import { PDFName } from 'pdf-lib/cjs';

import { mergePdfs } from '../../../src/pdf/tools/mergePdfs';
import { buildLabeledPdf, formatAnnotation } from '../../support/buildLabeledPdf';
import { buildPdf, formatStream, toBytes, toText } from '../../support/buildPdf';
import {
  mergeDocuments,
  readAttachments,
  readBookmarks,
  readFieldValues,
  readLayers,
  readLinkTargets,
  readNamedDestinations,
  readPageLabels,
} from '../../support/pageTools';
import { readAllContent, readPageTexts, readPdf } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';
import { SAMPLE_REPORT } from '../../support/sampleReport';

function createLinkPages(destination: string) {
  return { 1: { entries: `/Annots[${formatAnnotation('Link', `/Dest${destination}`)}]` } };
}

describe('mergePdfs of one file twice', () => {
  let output: Uint8Array;

  beforeAll(async () => {
    const input = createPdfInput(buildLabeledPdf(SAMPLE_REPORT));
    ({ output } = await runTool((context) => mergePdfs([input, input], context)));
  });

  it('keeps the bookmarks of each copy on its pages', async () => {
    expect(await readBookmarks(output)).toEqual(['Start: 1', 'End: 3', 'Start: 4', 'End: 6']);
  });

  it('keeps the links of each copy within it', async () => {
    expect(await readLinkTargets(output)).toEqual([3, 1, 6, 4]);
  });

  it('renames the destinations of the second copy', async () => {
    expect(await readNamedDestinations(output)).toEqual({ start: 1, end: 3, start_2: 4, end_2: 6 });
  });

  it('renames the fields of the second copy', async () => {
    expect(Object.keys(await readFieldValues(output))).toEqual([
      'name',
      'date',
      'name_2',
      'date_2',
    ]);
  });

  it('keeps both attachments', async () => {
    expect(Object.values(await readAttachments(output))).toEqual([
      'attached text',
      'attached text',
    ]);
  });

  it('keeps the page labels', async () => {
    expect(await readPageLabels(output)).toEqual(['i', 'A-7', 'A-8', 'i', 'A-7', 'A-8']);
  });
});

describe('mergePdfs', () => {
  it('writes the pages of the inputs in order', async () => {
    const output = await mergeDocuments({ pageCount: 2, pageText: 'B' }, { pageText: 'A' });
    expect(await readPageTexts(output)).toEqual(['B 1', 'B 2', 'A 1', 'A 2', 'A 3']);
  });

  it("keeps the first input's title and producer", async () => {
    const output = await mergeDocuments(SAMPLE_REPORT, { info: '/Title(Other)' });
    const { info } = await readPdf(output, (document) => document.getMetadata());
    expect(info).toMatchObject({ Title: 'Report', Producer: 'Typesetter' });
  });

  it('has the highest version of its inputs', async () => {
    const output = await mergeDocuments({}, { catalog: '/Version/2.0' });
    const { info } = await readPdf(output, (document) => document.getMetadata());
    expect(info).toMatchObject({ PDFFormatVersion: '2.0' });
  });

  it('labels the pages of an input without labels by their position', async () => {
    const output = await mergeDocuments({ pageCount: 1 }, SAMPLE_REPORT, { pageCount: 2 });
    expect(await readPageLabels(output)).toEqual(['1', 'i', 'A-7', 'A-8', '5', '6']);
  });

  it('keeps a name in the Dests dictionary apart from the same name in a name tree', async () => {
    const output = await mergeDocuments(SAMPLE_REPORT, {
      catalog: '/Dests<</end[@page2/Fit]>>',
      pages: createLinkPages('/end'),
    });
    expect(await readLinkTargets(output)).toEqual([3, 1, 5]);
  });

  it('keeps UTF-16 destination names apart', async () => {
    const syntax = {
      catalog: '/Names<</Dests<</Names[<FEFF7AE0>[@page2/Fit]]>>>>',
      pages: createLinkPages('<FEFF7AE0>'),
    };
    expect(await readLinkTargets(await mergeDocuments(syntax, syntax))).toEqual([2, 5]);
  });

  it("does not resolve an undefined name to another input's destination", async () => {
    const output = await mergeDocuments({ pages: createLinkPages('(end)') }, SAMPLE_REPORT);
    expect(await readLinkTargets(output)).toEqual([undefined, 6, 4]);
  });

  it('keeps the target of a link that gives a page index', async () => {
    const output = await mergeDocuments({}, { pages: createLinkPages('[1/Fit]') });
    expect(await readLinkTargets(output)).toEqual([5]);
  });

  it('keeps the bookmarks that follow an outline with a cycle', async () => {
    const cyclicOutline = {
      catalog: '/Outlines<</First @item>>',
      objects: { item: '<</Title(Loop)/Dest[@page2/Fit]/Next @item/First @item>>' },
    };
    const output = await mergeDocuments(cyclicOutline, SAMPLE_REPORT);
    expect(await readBookmarks(output)).toEqual(['Loop: 2', 'Start: 4', 'End: 6']);
  });

  it('keeps the state of layers when the inputs have different base states', async () => {
    const output = await mergeDocuments(SAMPLE_REPORT, {
      catalog: '/OCProperties<</OCGs[@grid @map]/D<</BaseState/OFF/ON[@map]>>>>',
      objects: { grid: '<</Type/OCG/Name(Grid)>>', map: '<</Type/OCG/Name(Map)>>' },
    });
    expect(await readLayers(output)).toEqual([
      ['Draft', false],
      ['Grid', false],
      ['Map', true],
    ]);
  });

  it("drops the first input's conformance claims and keeps the rest of its XMP", async () => {
    const xml = '<rdf:Description pdfaid:part="1"><pdfuaid:part>1</pdfuaid:part><dc:title>Report';
    const output = await mergeDocuments(
      { catalog: '/Metadata @xmp', objects: { xmp: formatStream(xml) } },
      {},
    );
    expect(readAllContent(output)).toContain('<rdf:Description><dc:title>Report');
  });

  it('rejects an input that is not a PDF', async () => {
    const inputs = [buildLabeledPdf(), toBytes('<html>')].map((bytes) => createPdfInput(bytes));
    await expect(runTool((context) => mergePdfs(inputs, context))).rejects.toMatchObject({
      code: 'unreadable',
    });
  });
});

describe('an error after the inputs are open names the file', () => {
  const form = '/AcroForm<</Fields[@field]>>';
  const field = '<</FT/Tx/T(name)>>';
  const intactInput = createPdfInput(buildLabeledPdf({ catalog: form, objects: { field } }));
  const oversizedStream = formatStream(
    toText(deflateSync(new Uint8Array(33 * 1024 * 1024))),
    '/Filter/FlateDecode',
  );

  function mergeWithIntactInput(bytes: Uint8Array, index: number) {
    const inputs = [intactInput];
    inputs.splice(index, 0, createPdfInput(bytes, { name: 'faulty.pdf' }));
    return runTool((context) => mergePdfs(inputs, context));
  }

  it.each([
    ['joined', 'Annots'],
    ['compared', 'Group'],
    ['written', 'PieceInfo'],
  ])('with an object that proves too deep as it is %s', async (_step, key) => {
    const bytes = await buildPdf({
      useObjectStreams: true,
      edit(document) {
        let array = document.context.obj([]);
        for (let depth = 0; depth < 600; depth++) array = document.context.obj([array]);
        document.getPage(0).node.set(PDFName.of(key), document.context.register(array));
      },
    });

    await expect(mergeWithIntactInput(bytes, 1)).rejects.toMatchObject({
      code: 'nestingTooDeep',
      params: { fileName: 'faulty.pdf' },
    });
  });

  it.each([
    ['script', `${form}/OpenAction<</S/JavaScript/JS @oversizedStream>>`, 1],
    ['XMP stream', '/Metadata @oversizedStream', 0],
  ])('with an oversized %s', async (_kind, catalog, index) => {
    const bytes = buildLabeledPdf({ catalog, objects: { field, oversizedStream } });

    await expect(mergeWithIntactInput(bytes, index)).rejects.toMatchObject({
      code: 'streamTooLarge',
      params: { fileName: 'faulty.pdf' },
    });
  });
});
