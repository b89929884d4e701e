import { addPageNumbers, type PageNumberOptions } from '../../../src/pdf/tools/addPageNumbers';
import { buildPdf } from '../../support/buildPdf';
import { readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

test.each<[PageNumberOptions, string[]]>([
  [{ format: 'n', startNumber: 1 }, ['Page 1 1', 'Page 2 2']],
  [{ format: 'n / total', startNumber: 1 }, ['Page 1 1 / 2', 'Page 2 2 / 2']],
  [{ format: 'n / total', startNumber: 9 }, ['Page 1 9 / 10', 'Page 2 10 / 10']],
  [{ format: 'n / total', startNumber: 3, lastNumber: 40 }, ['Page 1 3 / 40', 'Page 2 4 / 40']],
])('numbers the pages with %j', async (options, expectedTexts) => {
  const input = createPdfInput(await buildPdf({ pageCount: 2 }));

  const { output } = await runTool((context) => addPageNumbers(input, options, context));

  expect(await readPageTexts(output)).toEqual(expectedTexts);
});
