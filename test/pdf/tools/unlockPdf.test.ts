import { PDFName } from 'pdf-lib/cjs';

import { getDict, getStringBytes } from '../../../src/pdf/core/pdfObjects';
import { isUnreadablePdfError } from '../../../src/pdf/PdfError';
import { unlockPdf } from '../../../src/pdf/tools/unlockPdf';
import { appendRevision } from '../../support/appendRevision';
import { buildPdf, formatStream, replaceText, toText } from '../../support/buildPdf';
import {
  LOCKED_PDF_NAMES,
  OWNER_PASSWORD,
  readEncryptedPdf,
  USER_PASSWORD,
} from '../../support/encryptedPdfs';
import { readAllContent, readInfo } from '../../support/readPdf';
import { openDocument } from '../../support/rewritePdf';
import { createPdfInput, runTool } from '../../support/runTool';
import { readFeatures, TAGGED_REPORT_FEATURES } from '../../support/taggedReport';

async function unlockBytes(bytes: Uint8Array, password?: string): Promise<Uint8Array> {
  const input = createPdfInput(bytes, { password });
  return (await runTool((context) => unlockPdf(input, context))).output;
}

describe.each(LOCKED_PDF_NAMES)('unlockPdf on %s', (name) => {
  const input = readEncryptedPdf(name);
  let output: Uint8Array;
  beforeAll(async () => {
    output = await unlockBytes(input, USER_PASSWORD);
  });

  it('keeps every feature, and needs no password to read them', async () => {
    expect(await readFeatures(output)).toEqual(TAGGED_REPORT_FEATURES);
  });

  it('keeps the information dictionary, escaping its decrypted strings', async () => {
    expect(await readInfo(output)).toMatchObject({
      Title: 'Report',
      Producer: 'Typesetter',
      Subject: 'a)b(c\\d\re',
    });
  });

  it('keeps the XMP readable', () => {
    expect(readAllContent(output)).toContain('catalog XMP');
  });

  it("does not decrypt a signature's contents", async () => {
    const signature = getDict(getDict((await openDocument(output)).catalog, 'Perms'), 'UR3');
    expect(toText(getStringBytes(signature?.get(PDFName.Contents))!)).toBe('signature bytes');
  });

  it('leaves no encryption dictionary behind', () => {
    expect(readAllContent(output)).not.toMatch(/\/Encrypt|\/Standard/);
  });

  it('gives the same result for the owner password', async () => {
    expect(await unlockBytes(input, OWNER_PASSWORD)).toEqual(output);
  });

  it('accepts the password in decomposed form', async () => {
    expect(await unlockBytes(input, USER_PASSWORD.normalize('NFD'))).toEqual(output);
  });

  it('rejects a wrong password', async () => {
    await expect(unlockBytes(input, 'wrong')).rejects.toMatchObject({ code: 'incorrectPassword' });
  });

  it('asks for a missing password', async () => {
    await expect(unlockBytes(input)).rejects.toMatchObject({ code: 'passwordRequired' });
  });

  it('decrypts the file when its cross-reference sections have to be rebuilt', async () => {
    const damaged = replaceText(input, /startxref/g, 'xxxxxxxxx');
    expect(await unlockBytes(damaged, USER_PASSWORD)).toEqual(output);
  });
});

describe('unlockPdf', () => {
  const ownerOnlyPdf = readEncryptedPdf('owner-password-only');

  it('needs no password for a file that has only an owner password', async () => {
    expect(await readFeatures(await unlockBytes(ownerOnlyPdf))).toEqual(TAGGED_REPORT_FEATURES);
  });

  it('accepts a revision 4 password that PDFDocEncoding cannot encode', async () => {
    const output = await unlockBytes(readEncryptedPdf('utf8-password'), 'пароль');
    expect(await readFeatures(output)).toEqual(TAGGED_REPORT_FEATURES);
  });

  it('copies a stream with the Identity crypt filter, and drops that filter', async () => {
    const text = toText(ownerOnlyPdf);
    const xmpNumber = Number(/\/Metadata (\d+)/.exec(text)![1]);
    const input = appendRevision(ownerOnlyPdf, {
      objects: {
        [xmpNumber]: formatStream('identity', '/Filter[/Crypt]/DecodeParms[<</Name/Identity>>]'),
      },
      trailerEntries: /\/ID.*\/Encrypt \d+ 0 R/.exec(text)![0],
    });
    expect(toText(await unlockBytes(input))).toContain(
      '<</Filter[]/Length 8>>\nstream\nidentity\n',
    );
  });

  it('rejects a file that is not encrypted', async () => {
    await expect(unlockBytes(await buildPdf())).rejects.toMatchObject({ code: 'notLocked' });
  });

  it.each([
    ['another security handler', replaceText(ownerOnlyPdf, '/Standard', '/PubSec  ')],
    ['an unknown cipher', replaceText(ownerOnlyPdf, '/AESV2', '/AESV9')],
    ['a missing trailer', replaceText(ownerOnlyPdf, /trailer[^]*/, '')],
  ])('reports %s as unreadable, so that the image method is offered', async (_, input) => {
    expect(isUnreadablePdfError(await unlockBytes(input).catch((error) => error))).toBe(true);
  });
});
