import { extractPages } from '../../../src/pdf/tools/extractPages';
import { buildLabeledPdf } from '../../support/buildLabeledPdf';
import { readAllContent, readPageTexts } from '../../support/readPdf';
import { createPdfInput, runTool } from '../../support/runTool';

test('the output holds only the chosen pages', async () => {
  const input = createPdfInput(buildLabeledPdf());

  const { output } = await runTool((context) =>
    extractPages(input, { pageIndexes: [0, 2] }, context),
  );

  expect(await readPageTexts(output)).toEqual(['Page 1', 'Page 3']);
  expect(readAllContent(output)).not.toContain('Page 2');
});
