import { PDFName } from 'pdf-lib/cjs';

import { getDict, getStringBytes } from '../../../src/pdf/core/pdfObjects';
import { protectPdf } from '../../../src/pdf/tools/protectPdf';
import { unlockPdf } from '../../../src/pdf/tools/unlockPdf';
import { buildLabeledPdf } from '../../support/buildLabeledPdf';
import { buildPdf, formatStream, toText } from '../../support/buildPdf';
import { readEncryptedPdf, USER_PASSWORD } from '../../support/encryptedPdfs';
import { readAllContent, readPageTexts, readPdf } from '../../support/readPdf';
import { openDocument } from '../../support/rewritePdf';
import { createPdfInput, runTool } from '../../support/runTool';
import { readFeatures, TAGGED_REPORT_FEATURES } from '../../support/taggedReport';

const PASSWORD = 'grüne Tür 7';
const STATEMENT = buildLabeledPdf({
  pageCount: 1,
  pageText: 'Secret balance',
  info: '/Title(Secret title)',
  catalog: '/Metadata @xmp',
  objects: { xmp: formatStream('<x:xmpmeta>Secret author', '/Type/Metadata') },
});

async function protectBytes(bytes: Uint8Array, password = PASSWORD, oldPassword?: string) {
  const input = createPdfInput(bytes, { password: oldPassword });
  return (await runTool((context) => protectPdf(input, { password }, context))).output;
}

describe('a protected file', () => {
  let output: Uint8Array;
  beforeAll(async () => {
    output = await protectBytes(STATEMENT);
  });

  it('opens with its password', async () => {
    expect(await readPageTexts(output, PASSWORD)).toEqual(['Secret balance 1']);
  });

  it('does not open without it', async () => {
    await expect(readPageTexts(output)).rejects.toMatchObject({ name: 'PasswordException' });
  });

  it('uses AES-256 at revision 6', () => {
    expect(toText(output)).toMatch(/\/V 5\/R 6.*\/CFM\/AESV3/);
  });

  it('shows none of its content, strings or metadata', () => {
    expect(readAllContent(output)).not.toContain('Secret');
  });

  it('has a key of its own', async () => {
    const readKey = (bytes: Uint8Array) => /\/UE<(\w{64})>/.exec(toText(bytes))![1];
    expect(readKey(await protectBytes(STATEMENT))).not.toBe(readKey(output));
  });
});

describe('a locked file that gets a new password', () => {
  let output: Uint8Array;
  let unlocked: Uint8Array;
  beforeAll(async () => {
    output = await protectBytes(readEncryptedPdf('r4-aes-128'), PASSWORD, USER_PASSWORD);
    const input = createPdfInput(output, { password: PASSWORD });
    unlocked = (await runTool((context) => unlockPdf(input, context))).output;
  });

  it('no longer opens with the old one', async () => {
    await expect(readPageTexts(output, USER_PASSWORD)).rejects.toMatchObject({
      name: 'PasswordException',
    });
  });

  it('keeps every feature', async () => {
    expect(await readFeatures(unlocked)).toEqual(TAGGED_REPORT_FEATURES);
  });

  it("leaves a signature's contents unencrypted", async () => {
    const signature = getDict(getDict((await openDocument(unlocked)).catalog, 'Perms'), 'UR3');
    expect(toText(getStringBytes(signature?.get(PDFName.Contents))!)).toBe('signature bytes');
  });
});

test.each([false, true])(
  'strings are encrypted once when useObjectStreams is %s',
  async (useObjectStreams) => {
    const input = await buildPdf({
      useObjectStreams,
      edit: (document) => document.setTitle('May'),
    });
    const { info } = await readPdf(
      await protectBytes(input),
      (document) => document.getMetadata(),
      PASSWORD,
    );
    expect(info).toMatchObject({ Title: 'May' });
  },
);

test('a password that SASLprep changes also opens the file in a reader that skips it', async () => {
  const password = '12 m² …';
  expect(await readPageTexts(await protectBytes(STATEMENT, password), password)).toHaveLength(1);
});

test('a stream with a leftover Identity crypt filter is encrypted like any other', async () => {
  const input = buildLabeledPdf({
    catalog: '/Metadata @xmp',
    objects: { xmp: formatStream('Secret', '/Filter/Crypt') },
  });
  expect(toText(await protectBytes(input))).not.toMatch(/Secret|\/Crypt/);
});

test('a password of only invisible characters is refused', async () => {
  await expect(protectBytes(STATEMENT, '\u200d')).rejects.toMatchObject({
    code: 'passwordRequired',
  });
});
