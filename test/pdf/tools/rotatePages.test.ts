import { degrees, PDFName, PDFNumber } from 'pdf-lib/cjs';

import { rotatePages, type RotateOptions } from '../../../src/pdf/tools/rotatePages';
import { buildLabeledPdf } from '../../support/buildLabeledPdf';
import { buildPdf } from '../../support/buildPdf';
import { readEncryptedPdf } from '../../support/encryptedPdfs';
import { readInfo, readPages, readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';
import { readFeatures, TAGGED_REPORT, TAGGED_REPORT_FEATURES } from '../../support/taggedReport';

async function rotatePdf(bytes: Uint8Array, options: RotateOptions): Promise<Uint8Array> {
  return (await runTool((context) => rotatePages(createPdfInput(bytes), options, context))).output;
}

function readRotations(bytes: Uint8Array): Promise<number[]> {
  return readPages(bytes, (page) => page.rotate);
}

describe('rotatePages', () => {
  it.each([false, true])(
    'rotates only the given pages (object streams: %s)',
    async (useObjectStreams) => {
      const input = await buildPdf({ pageCount: 3, useObjectStreams });
      const output = await rotatePdf(input, { pageIndexes: [0, 2], angle: 90 });
      expect(await readRotations(output)).toEqual([90, 0, 90]);
      expect(await readPageTexts(output)).toEqual(['Page 1', 'Page 2', 'Page 3']);
    },
  );

  it.each([
    [270, 90],
    [-90, 90],
    [450, 270],
  ])('adds 180 degrees to an existing rotation of %d', async (rotation, expected) => {
    const input = await buildPdf({
      edit: (document) => document.getPage(0).setRotation(degrees(rotation)),
    });
    const output = await rotatePdf(input, { pageIndexes: [0], angle: 180 });
    expect(await readRotations(output)).toEqual([expected]);
  });

  it('adds to an inherited rotation, which the other pages keep', async () => {
    const input = await buildPdf({
      pageCount: 2,
      edit: (document) => document.catalog.Pages().set(PDFName.Rotate, PDFNumber.of(90)),
    });
    const output = await rotatePdf(input, { pageIndexes: [0], angle: 90 });
    expect(await readRotations(output)).toEqual([180, 90]);
  });

  it('rotates a page that is listed twice once', async () => {
    const output = await rotatePdf(await buildPdf(), { pageIndexes: [0, 0], angle: 90 });
    expect(await readRotations(output)).toEqual([90]);
  });

  it('keeps every other feature', async () => {
    const output = await rotatePdf(buildLabeledPdf(TAGGED_REPORT), { pageIndexes: [1], angle: 90 });
    expect(await readFeatures(output)).toEqual(TAGGED_REPORT_FEATURES);
    expect(await readInfo(output)).toMatchObject({ Title: 'Report', Producer: 'Typesetter' });
  });

  it('takes a locked file', async () => {
    const input = readEncryptedPdf('owner-password-only');
    const output = await rotatePdf(input, { pageIndexes: [0, 2], angle: 270 });
    expect(await readRotations(output)).toEqual([270, 0, 0]);
  });

  it('names a page that does not exist', async () => {
    const result = rotatePdf(await buildPdf({ pageCount: 2 }), { pageIndexes: [2], angle: 90 });
    await expect(result).rejects.toMatchObject({
      code: 'pageOutOfRange',
      params: { page: 3, pageCount: 2 },
    });
  });
});
