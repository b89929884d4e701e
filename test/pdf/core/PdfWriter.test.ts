import { PDFName, PDFNull, type PDFRef } from 'pdf-lib/cjs';

import { editPdf } from '../../../src/pdf/core/editPdf';
import { openPdf } from '../../../src/pdf/core/openPdf';
import { setPages } from '../../../src/pdf/core/pageTree';
import { PdfWriter } from '../../../src/pdf/core/PdfWriter';
import { writePdf } from '../../../src/pdf/core/writePdf';
import { withRangeCopy } from '../../../src/utils/byteStreams';
import { buildLabeledPdf, generateObjects } from '../../support/buildLabeledPdf';
import { buildPdf, formatStream, toText } from '../../support/buildPdf';
import { readAllContent, readPageTexts } from '../../support/readPdf';
import { openDocument, rewritePdf } from '../../support/rewritePdf';
import { createPdfInput, runTool } from '../../support/runTool';

describe('PdfWriter', () => {
  it('leaves out unreachable objects', async () => {
    const output = await rewritePdf(buildLabeledPdf({ objects: { orphan: '(unreachable)' } }));
    expect(readAllContent(output)).not.toContain('unreachable');
  });

  it('writes a cross-reference table whose offsets are exact', async () => {
    const text = toText(await rewritePdf(buildLabeledPdf({ info: '/Title(\xe4\xf6\xfc)' })));
    const table = text.slice(Number(/startxref\n(\d+)/.exec(text)![1]));
    const listedOffsets = Array.from(table.matchAll(/(\d{10}) 00000 n \n/g), (row) =>
      Number(row[1]),
    );
    expect(table).toMatch(/^xref\n0 12\n/);
    expect(listedOffsets).toEqual(
      Array.from({ length: 11 }, (_, index) => text.indexOf(`\n${index + 1} 0 obj`) + 1),
    );
  });

  it.each([false, true])(
    'uses object streams only if the input does (%s)',
    async (useObjectStreams) => {
      const output = await rewritePdf(await buildPdf({ useObjectStreams }));
      expect(toText(output).includes('/ObjStm')).toBe(useObjectStreams);
    },
  );

  it('writes a file of several object streams without enlarging it', async () => {
    const input = await buildPdf({ pageCount: 300, useObjectStreams: true });
    const output = await rewritePdf(input);
    expect((await readPageTexts(output)).at(-1)).toBe('Page 300');
    expect(output.length).toBeLessThan(input.length * 1.05);
  });

  it('writes inherited resources once', async () => {
    const pages = '<</Type/Pages/Count 3/Kids[@page1 @page2 @page3]/Resources<</Shared 1>>>>';
    const output = await rewritePdf(buildLabeledPdf({ objects: { pages } }));
    expect(toText(output).match(/Shared/g)).toHaveLength(1);
  });

  it('writes the pages of several inputs that share one context', async () => {
    const { output } = await runTool(async (context) => {
      const first = await openDocument(buildLabeledPdf({ pageCount: 1, pageText: 'First' }));
      const secondInput = createPdfInput(buildLabeledPdf({ pageCount: 1, pageText: 'Second' }));
      const second = await openPdf(secondInput, context, first.context);
      setPages(first, [...second.pages, ...first.pages]);
      await writePdf(first, context);
    });
    expect(await readPageTexts(output)).toEqual(['Second 1', 'First 1']);
  });

  it('never leaves out a listed page or the catalog', async () => {
    const document = await openDocument(buildLabeledPdf({ pageCount: 1 }));
    const refs = [document.catalogRef, document.pages[0]!.ref];
    const replacements = new Map(refs.map((ref) => [ref, PDFNull]));
    const { output } = await runTool((context) => writePdf(document, context, { replacements }));
    expect(await readPageTexts(output)).toEqual(['Page 1']);
  });

  it('writes a flushed object once and frees it', async () => {
    const document = await openDocument(buildLabeledPdf());
    const ref = document.context.register(document.context.stream('flushed data'));
    const { output } = await runTool(async (context) => {
      const writer = new PdfWriter(document, await context.createOutput(), context);
      await writer.flushObject(ref);
      document.catalog.set(PDFName.of('Flushed'), ref);
      await writer.finish();
    });
    expect(document.context.lookup(ref)).toBeUndefined();
    expect(toText(output).match(/flushed data|\/Flushed 1 0 R/g)).toHaveLength(2);
  });

  it('holds only one large stream in memory at a time', async () => {
    const streamLength = 1_000_000;
    const objects = generateObjects('content', 11, () => formatStream(' '.repeat(streamLength)));
    const input = createPdfInput(buildLabeledPdf({ pageCount: 10, objects }));
    let writtenLength = 0;
    let maxPendingLength = 0;
    await runTool(async (context) => {
      const document = await openPdf(input, context);
      const read = jest.spyOn(input.source, 'read');
      async function write(chunk: Uint8Array): Promise<void> {
        const readLength = read.mock.calls.reduce((total, [, length]) => total + length, 0);
        maxPendingLength = Math.max(maxPendingLength, readLength - writtenLength);
        writtenLength += chunk.length;
      }
      await new PdfWriter(document, withRangeCopy({ write }), context).finish();
    });
    expect(maxPendingLength).toBeLessThanOrEqual(streamLength);
  });

  it('keeps a page tree node that a tool took for something to leave out', async () => {
    const document = await openDocument(buildLabeledPdf({ pageCount: 1 }));
    const rootRef = document.catalog.get(PDFName.of('Pages')) as PDFRef;
    const replacements = new Map([[rootRef, PDFNull]]);
    const { output } = await runTool((context) => writePdf(document, context, { replacements }));
    expect(await readPageTexts(output)).toEqual(['Page 1']);
  });

  it('reports progress that rises in steps to 1', async () => {
    const input = createPdfInput(buildLabeledPdf());
    const { progress } = await runTool((context) => editPdf(input, context, async () => {}));
    expect(progress).toEqual([...progress].sort((first, second) => first - second));
    expect(new Set(progress).size).toBeGreaterThan(15);
    expect(progress.at(-1)).toBe(1);
  });

  it('has the sink copy a large unchanged stream, without reading it', async () => {
    const streamLength = 1024 * 1024;
    const objects = { large: formatStream('x'.repeat(streamLength)) };
    const input = createPdfInput(buildLabeledPdf({ catalog: '/Large @large', objects }));
    const read = jest.spyOn(input.source, 'read');
    const sink = { write: jest.fn(), copyRange: jest.fn() };
    const context = { reportProgress: () => {} };
    await new PdfWriter(await openPdf(input, context), sink, context).finish();
    expect(sink.copyRange.mock.calls).toEqual([[input.source, expect.any(Number), streamLength]]);
    expect(read.mock.calls.every(([, length]) => length < streamLength)).toBe(true);
  });
});
