import { PDFName, type PDFRef } from 'pdf-lib/cjs';

import { openPdf } from '../../../src/pdf/core/openPdf';
import { writePdf } from '../../../src/pdf/core/writePdf';
import { appendRevision } from '../../support/appendRevision';
import { buildRawPdf, formatStream, replaceText, toBytes, toText } from '../../support/buildPdf';
import { readAllContent, readInfo, readPages, readPageTexts } from '../../support/readPdf';
import { openDocument, rewritePdf } from '../../support/rewritePdf';
import { runTool } from '../../support/runTool';

const PAGES = 2;
const PAGE = 3;
const CONTENT = 4;
const FONT = 5;
const EXTRA = 6;
const RESOURCES = '/Resources<</Font<</F 5 0 R>>>>';

function formatText(text: string): string {
  return `BT/F 9 Tf 9 9 Td(${text})Tj ET`;
}

function formatPage(entries = `/MediaBox[0 0 200 100]${RESOURCES}`): string {
  return `<</Type/Page/Parent 2 0 R/Contents 4 0 R${entries}>>`;
}

/** Builds one page that shows "original", with the objects in `overrides` replaced or added. */
function buildFile(overrides: Record<number, string> = {}): Uint8Array {
  return buildRawPdf(
    Object.values({
      1: '<</Type/Catalog/Pages 2 0 R/Extra 6 0 R>>',
      [PAGES]: '<</Type/Pages/Kids[3 0 R]/Count 1>>',
      [PAGE]: formatPage(),
      [CONTENT]: formatStream(formatText('original')),
      [FONT]: '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
      [EXTRA]: '(extra value)',
      ...overrides,
    }),
  );
}

async function readRewrittenTexts(bytes: Uint8Array): Promise<string[]> {
  return readPageTexts(await rewritePdf(bytes));
}

describe('openPdf with incremental updates', () => {
  const updatedContent = formatStream(formatText('updated'));

  it.each(['table', 'stream', 'hybrid'] as const)(
    'drops a superseded object (%s)',
    async (xrefType) => {
      const input = appendRevision(buildFile(), {
        objects: { [CONTENT]: updatedContent },
        xrefType,
      });
      const output = await rewritePdf(input);
      expect(await readPageTexts(output)).toEqual(['updated']);
      expect(readAllContent(output)).not.toContain('original');
    },
  );

  it.each(['table', 'stream'] as const)(
    'drops a freed object that is still referenced (%s)',
    async (xrefType) => {
      const input = appendRevision(buildFile(), { objects: { [EXTRA]: null }, xrefType });
      expect(readAllContent(await rewritePdf(input))).not.toContain('extra value');
    },
  );

  it('does not resolve a reference to an earlier generation', async () => {
    const input = appendRevision(buildFile(), { objects: { [EXTRA]: '(reused)' }, generation: 1 });
    expect(readAllContent(await rewritePdf(input))).not.toMatch(/extra value|reused/);
  });

  it.each(['stream', 'hybrid'] as const)('reads compressed objects (%s)', async (xrefType) => {
    const input = appendRevision(buildFile(), {
      compressedObjects: { [EXTRA]: '(new)' },
      xrefType,
    });
    expect(readAllContent(await rewritePdf(input))).toContain('(new)');
  });

  it('ignores a later definition that no cross-reference section lists', async () => {
    const input = buildFile({ [EXTRA]: `null\nendobj\n4 0 obj\n${updatedContent}` });
    expect(await readRewrittenTexts(input)).toEqual(['original']);
  });

  it('does not revive an information dictionary that the last update dropped', async () => {
    const original = replaceText(buildFile({ 7: '<</Title(Old)>>' }), '/Root', '/Info 7 0 R/Root');
    expect(await readInfo(await rewritePdf(appendRevision(original, {})))).not.toHaveProperty(
      'Title',
    );
  });

  it('keeps an update that was cut off after its trailer', async () => {
    const updated = appendRevision(buildFile(), { objects: { [CONTENT]: updatedContent } });
    const input = replaceText(updated, /startxref\s\d+\s%%EOF\s$/, '');
    expect(await readRewrittenTexts(input)).toEqual(['updated']);
  });

  it('does not fall back to the previous revision when an update is cut short', async () => {
    const objects = { [PAGES]: '<</Type/Pages/Kids[3 0 R 7 0 R]/Count 2>>', 7: formatPage() };
    const updated = appendRevision(buildFile(), { objects: { 1: '<</Pages 2 0 R>>', ...objects } });
    const input = updated.slice(0, toText(updated).lastIndexOf('2 0 obj'));
    await expect(openDocument(input)).rejects.toMatchObject({ code: 'damagedPages' });
  });

  it('takes the last definition, compressed or not, when it rebuilds the sections', async () => {
    const compressedObjects = { [EXTRA]: '[7 0 R(second)]', 7: '(superseded)' };
    const second = appendRevision(buildFile(), { compressedObjects, xrefType: 'stream' });
    const third = appendRevision(second, { objects: { 7: '(third)' }, xrefType: 'stream' });
    const content = readAllContent(await rewritePdf(replaceText(third, /startxref/g, '')));
    expect(content).toMatch(/\(second\)[^]*\(third\)/);
    expect(content).not.toMatch(/superseded|extra value/);
  });
});

describe('openPdf with a malformed file structure', () => {
  it.each<[string, string | RegExp, string]>([
    ['text before the header', /^/, 'HTTP/1.1 200 OK\r\n\r\n'],
    ['padding after the end', /$/, '\0'.repeat(10_000)],
    ['shifted offsets', '1 0 obj', '% inserted\n1 0 obj'],
    ['line ends converted to CR LF', /\n/g, '\r\n'],
    ['a table numbered from 1', 'xref\n0 7', 'xref\n1 7'],
    ['a startxref past the end', /startxref\n/, 'startxref\n99'],
    ['a /Prev that is a cycle', /(>>\nstartxref\n(\d+))/, '/Prev $2$1'],
    ['a /Root that is not the catalog', '/Root 1 0 R', '/Root 5 0 R'],
    ['no cross-reference table', /xref[^]*trailer/, 'trailer'],
    ['no endobj keywords', /endobj/g, '      '],
    ['an entry in use at offset 0', /\d{10}( 00000 n \ntrailer)/, '0000000000$1'],
  ])('reads a file with %s', async (_, pattern, replacement) => {
    expect(await readRewrittenTexts(replaceText(buildFile(), pattern, replacement))).toEqual([
      'original',
    ]);
  });

  it('reads the pages when an unrelated object is malformed', async () => {
    expect(await readRewrittenTexts(buildFile({ [EXTRA]: '<</A(open' }))).toEqual(['original']);
  });

  it('reads an object that is longer than the read buffer', async () => {
    const array = `[1${' 123456789'.repeat(30_000)}]`;
    expect(toText(await rewritePdf(buildFile({ [EXTRA]: array })))).toContain(array);
  });

  it.each(['', '<html>Sign in</html>', '%PDF-1.7\n', '%PDF-1.7\n1 0 obj 5 endobj'])(
    'rejects %j as unreadable',
    async (text) => {
      await expect(openDocument(toBytes(text))).rejects.toMatchObject({ code: 'unreadable' });
    },
  );

  it('does not report a failed read as a malformed file', async () => {
    const readError = new Error('read failed');
    const input = { name: 'a.pdf', source: { size: 9, read: () => Promise.reject(readError) } };
    await expect(runTool((context) => openPdf(input, context))).rejects.toBe(readError);
  });
});

describe('openPdf with object streams', () => {
  function buildCompressedFile(compressedObjects: Record<number, string>): Uint8Array {
    return appendRevision(buildFile(), { compressedObjects, xrefType: 'stream' });
  }

  it('keeps no parsed copy of an object that is only written', async () => {
    const document = await openDocument(buildCompressedFile({ [EXTRA]: '<</S/Tag>>' }));
    await runTool((context) => writePdf(document, context));
    const ref = document.catalog.get(PDFName.of('Extra')) as PDFRef;
    expect(document.context.isDeferred(ref)).toBe(true);
  });

  it('reads a compressed object that takes several steps to parse', async () => {
    const array = `[${' 123'.repeat(5000)} ]`;
    const { catalog } = await openDocument(buildCompressedFile({ [EXTRA]: array }));
    expect(catalog.lookup(PDFName.of('Extra'))?.toString()).toBe(array);
  });

  it('writes a malformed compressed object as null', async () => {
    const output = await rewritePdf(buildCompressedFile({ [EXTRA]: '<</A(open' }));
    expect((await openDocument(output)).catalog.lookup(PDFName.of('Extra'))).toBeUndefined();
  });

  it('refuses a file whose compressed font is malformed', async () => {
    const input = buildCompressedFile({ [FONT]: '<</Type/Font/Name(open' });
    await expect(openDocument(input)).rejects.toMatchObject({ code: 'damagedPages' });
  });
});

describe('openPdf with stream lengths', () => {
  const nestedPdf = toText(buildFile({ [CONTENT]: formatStream(formatText('attached')) }));

  it.each([
    ['indirect', '7 0 R', 'a endstream b'],
    ['too short', '2', 'abcdef'],
    ['too long', '99999', 'abcdef'],
    ['negative', '-1', 'abcdef'],
    ['a reference to the stream itself', '6 0 R', 'abcdef'],
    ['wrong for a long stream', '1', 's'.repeat(100_000)],
    ['wrong for an uncompressed PDF attachment', '1', nestedPdf],
  ])('copies the data exactly when /Length is %s', async (_, length, data) => {
    const stream = `<</Length ${length}>>\nstream\r\n${data}\r\nendstream`;
    const output = await rewritePdf(buildFile({ [EXTRA]: stream, 7: String(data.length) }));
    expect(toText(output)).toContain(formatStream(data));
  });

  it('accepts a correct /Length when the endstream keyword is missing', async () => {
    const output = await rewritePdf(buildFile({ [EXTRA]: '<</Length 3>>stream\nabc' }));
    expect(toText(output)).toContain(formatStream('abc'));
  });

  it('does not extend an unterminated stream over the next object', async () => {
    const input = buildFile({ [EXTRA]: '<</Length 1>>stream\nabc', 7: '(unreachable endstream)' });
    expect(toText(await rewritePdf(input))).not.toContain('unreachable');
  });

  it("does not take an attachment's objects for its own when it rebuilds the sections", async () => {
    const input = replaceText(buildFile({ [EXTRA]: formatStream(nestedPdf) }), /\d+\n%%EOF\n$/, '');
    expect(await readRewrittenTexts(input)).toEqual(['original']);
  });
});

describe('openPdf with page trees', () => {
  it('keeps inherited attributes, with the nearest ancestor winning', async () => {
    const output = await rewritePdf(
      buildFile({
        [PAGES]: `<</Type/Pages/Kids[7 0 R]/Count 1/MediaBox[0 0 9 9]/Rotate 90${RESOURCES}>>`,
        [PAGE]: formatPage('/Rotate null'),
        7: '<</Type/Pages/Kids[3 0 R]/Count 1/MediaBox[0 0 300 400]>>',
      }),
    );
    expect(await readPages(output, ({ view, rotate }) => ({ view, rotate }))).toEqual([
      { view: [0, 0, 300, 400], rotate: 90 },
    ]);
  });

  it.each([
    ['a page that is listed twice', '/Kids[3 0 R 3 0 R]/Count 2'],
    ['a page that is a direct object', `/Kids[3 0 R${formatPage()}]/Count 2`],
    ['a page without a /Type', `/Kids[3 0 R${formatPage().replace('/Type/Page', '')}]/Count 2`],
    ['a null kid that /Count leaves out', '/Kids[3 0 R null 3 0 R]/Count 2'],
    ['an empty node', '/Kids[3 0 R<</Type/Pages/Count 0>>3 0 R]/Count 2'],
    ['a /Count that is too low', '/Kids[3 0 R 3 0 R]/Count 1'],
  ])('lists both pages of a tree with %s', async (_, entries) => {
    const input = buildFile({ [PAGES]: `<</Type/Pages${entries}>>` });
    expect(await readRewrittenTexts(input)).toEqual(['original', 'original']);
  });

  it('reads a file whose page tree is a single page', async () => {
    const input = buildFile({ [PAGES]: formatPage().replace('/Parent 2 0 R', '') });
    expect(await readRewrittenTexts(input)).toEqual(['original']);
  });

  it.each([
    ['a missing page', buildFile({ [PAGES]: '<</Type/Pages/Kids[3 0 R 9 0 R]/Count 2>>' })],
    ['fewer pages than /Count', buildFile({ [PAGES]: '<</Type/Pages/Kids[3 0 R]/Count 2>>' })],
    ['a kid that is not a page', buildFile({ [PAGES]: '<</Kids[3 0 R 5 0 R]/Count 2>>' })],
    ['a cycle', buildFile({ [PAGES]: '<</Type/Pages/Kids[3 0 R 2 0 R]/Count 1>>' })],
    ['a malformed page', buildFile({ [PAGE]: '<</Type/Page/Title(open' })],
    ['malformed page content', buildFile({ [CONTENT]: '<</Length(>>stream\nendstream' })],
    ['lost page content', replaceText(buildFile(), /4 0 obj[^]*?endobj/, '')],
    ['a lost font', replaceText(buildFile(), /5 0 obj[^]*?endobj/, '')],
  ])('refuses a file with %s', async (_, input) => {
    await expect(openDocument(input)).rejects.toMatchObject({ code: 'damagedPages' });
  });
});

describe('openPdf at its limits', () => {
  function buildNestedFile(depth: number): Uint8Array {
    return buildFile({ [EXTRA]: '['.repeat(depth) + ']'.repeat(depth) });
  }

  it('reads 512 levels of nesting', async () => {
    expect(toText(await rewritePdf(buildNestedFile(512)))).toContain('['.repeat(512));
  });

  it('refuses 513 levels of nesting', async () => {
    await expect(openDocument(buildNestedFile(513))).rejects.toMatchObject({
      code: 'nestingTooDeep',
      params: { maxDepth: 512 },
    });
  });

  it('refuses an object stream that inflates to more than 32 MB', async () => {
    const compressedObjects = { [EXTRA]: `1${' '.repeat(32 * 1024 * 1024)}` };
    const input = appendRevision(buildFile(), { compressedObjects, xrefType: 'stream' });
    await expect(openDocument(input)).rejects.toMatchObject({
      code: 'streamTooLarge',
      params: { maxMegabytes: 32 },
    });
  });
});
