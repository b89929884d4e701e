import { encodeScanRange } from '../../../src/pdf/image/jpegScanRange';
import { convertImagesToPdf } from '../../../src/pdf/tools/convertImagesToPdf';
import { concatBytes } from '../../../src/utils/byteStreams';
import { buildJpeg, createQuadrants } from '../../support/buildImages';
import { toBytes } from '../../support/buildPdf';
import { createPdfInput, runTool } from '../../support/runTool';

const JPEG = buildJpeg(createQuadrants());

async function convertPhoto(photo: Uint8Array, locateJpegScan?: () => Promise<Uint8Array>) {
  const input = { ...createPdfInput(photo), convertToJpeg: jest.fn(), locateJpegScan };
  const read = jest.spyOn(input.source, 'read');
  const { output } = await runTool((context) =>
    convertImagesToPdf([input], { pageSize: 'a4', quality: 'original' }, context),
  );
  return { output, read };
}

test('a located scan gives the same PDF as reading the whole photo', async () => {
  const photo = concatBytes([JPEG, toBytes('a trailing video')]);

  const { output } = await convertPhoto(photo, async () => encodeScanRange(photo));

  expect(output).toEqual((await convertPhoto(photo)).output);
});

test('the engine does not read the whole of a photo whose scan is located', async () => {
  const { read } = await convertPhoto(JPEG, async () => encodeScanRange(JPEG));

  expect(read).not.toHaveBeenCalledWith(0, JPEG.length);
});

test('a truncated photo has no scan range', () => {
  expect(encodeScanRange(JPEG.slice(0, -20))).toHaveLength(0);
});
