import { inspectPdf, type PdfInspection } from '../../src/pdf/inspectPdf';
import { unlockPdf } from '../../src/pdf/tools/unlockPdf';
import { buildLabeledPdf, formatAnnotation, generateObjects } from '../support/buildLabeledPdf';
import { buildPdf, formatStream, replaceText, toBytes } from '../support/buildPdf';
import { readEncryptedPdf, USER_PASSWORD } from '../support/encryptedPdfs';
import { readPageTexts } from '../support/readPdf';
import { createPdfInput, runTool } from '../support/runTool';

function inspectBytes(bytes: Uint8Array, password?: string): Promise<PdfInspection> {
  return inspectPdf(createPdfInput(bytes, { password }));
}

function buildSignatureForm(fieldEntries: string): Uint8Array {
  return buildLabeledPdf({
    catalog: '/AcroForm<</Fields[<</T(group)/Kids[@field]>>]>>',
    objects: { field: formatAnnotation('Widget', `/FT/Sig/T(signature)${fieldEntries}`) },
  });
}

describe('inspectPdf', () => {
  const lockedPdf = readEncryptedPdf('r6-aes-256-linearized');

  it.each([false, true])(
    'describes a plain file (object streams: %s)',
    async (useObjectStreams) => {
      const inspection = await inspectBytes(await buildPdf({ pageCount: 4, useObjectStreams }));
      expect(inspection).toMatchObject({ lock: 'none', pageCount: 4, isSigned: false });
    },
  );

  it.each([
    ['a nested page tree', '/Count 3/Kids[@page1 @node]'],
    ['a /Count that is too low', '/Count 1/Kids[@page1 @page2 @page3]'],
    ['a /Count that counts only the direct kids', '/Count 2/Kids[@page1 @node]'],
  ])('counts the pages of %s', async (_, rootEntries) => {
    const pages = `<</Type/Pages${rootEntries}>>`;
    const node = '<</Type/Pages/Count 2/Kids[@page2 @page3]>>';
    const inspection = await inspectBytes(buildLabeledPdf({ objects: { pages, node } }));
    expect(inspection).toMatchObject({ pageCount: 3 });
  });

  it('counts the pages of a file with broken offsets', async () => {
    const damaged = replaceText(buildLabeledPdf(), '1 0 obj', '% inserted\n1 0 obj');
    expect(await inspectBytes(damaged)).toMatchObject({ pageCount: 3 });
  });

  it('reads only a small part of a large file', async () => {
    const objects = generateObjects('content', 1001, () => formatStream(' '.repeat(20_000)));
    const input = createPdfInput(buildLabeledPdf({ pageCount: 1000, objects }));
    const read = jest.spyOn(input.source, 'read');
    expect(await inspectPdf(input)).toMatchObject({ pageCount: 1000 });
    const readByteCount = read.mock.calls.reduce((total, [, length]) => total + length, 0);
    expect(readByteCount).toBeLessThan(input.source.size / 50);
  });

  it('counts a tree of many nodes without reading the pages of each', async () => {
    const nodeNumbers = Array.from({ length: 50 }, (_, index) => index + 1);
    const objects = generateObjects('content', 101, () => formatStream(' '.repeat(100_000)));
    objects.pages = `<</Type/Pages/Count 100/Kids[${nodeNumbers.map((n) => `@node${n}`).join('')}]>>`;
    for (const n of nodeNumbers) {
      objects[`node${n}`] = `<</Type/Pages/Count 2/Kids[@page${2 * n - 1} @page${2 * n}]>>`;
    }
    const input = createPdfInput(buildLabeledPdf({ pageCount: 100, objects }));
    const read = jest.spyOn(input.source, 'read');

    expect(await inspectPdf(input)).toMatchObject({ pageCount: 100 });
    expect(read.mock.calls.length).toBeLessThan(10);
  });

  it('reports a file that needs a password', async () => {
    expect(await inspectBytes(lockedPdf)).toEqual({ lock: 'needsPassword' });
  });

  it('reports a locked file that opens without a password', async () => {
    const inspection = await inspectBytes(readEncryptedPdf('owner-password-only'));
    expect(inspection).toMatchObject({ lock: 'opensWithoutPassword', pageCount: 3 });
  });

  it('rejects a wrong password', async () => {
    await expect(inspectBytes(lockedPdf, 'x')).rejects.toMatchObject({ code: 'incorrectPassword' });
  });

  it('returns a key that a tool can use instead of the password', async () => {
    const inspection = await inspectBytes(lockedPdf, USER_PASSWORD);
    if (inspection.lock !== 'openedWithPassword') throw new Error(`lock is ${inspection.lock}`);
    const input = createPdfInput(lockedPdf, { encryptionKey: inspection.encryptionKey });
    const { output } = await runTool((context) => unlockPdf(input, context));
    expect(await readPageTexts(output)).toEqual(['Page 1', 'Page 2', 'Page 3']);
  });

  it.each([
    ['a signed field', buildSignatureForm('/V<</ByteRange[0 1 2 3]/Contents<00>>>'), true],
    ['an empty signature field', buildSignatureForm(''), false],
    ['a usage-rights signature', buildLabeledPdf({ catalog: '/Perms<</UR3<<>>>>' }), true],
  ])('tells whether %s is a signature', async (_, bytes, isSigned) => {
    expect(await inspectBytes(bytes)).toMatchObject({ isSigned });
  });

  it('rejects a file that is not a PDF', async () => {
    await expect(inspectBytes(toBytes('<html>'))).rejects.toMatchObject({ code: 'unreadable' });
  });
});
